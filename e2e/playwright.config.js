import { defineConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { delimiter, join } from 'node:path';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const candidates = process.env.PATH.split(delimiter).flatMap((directory) =>
    CHROMIUM_NAMES.map((name) => join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((path) => existsSync(path));

  if (!executablePath) {
    throw new Error(`None of ${CHROMIUM_NAMES.join(', ')} is on PATH. Install Chromium or set CHROMIUM_PATH.`);
  }
  return executablePath;
}

// Tests compute local times in the browser's zone.
process.env.TZ = 'Europe/London';

export default defineConfig({
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  globalSetup: './support/build-pages.js',
  outputDir: '../test-results',
  reporter: 'list',
  testDir: './tests',
  timeout: 90_000,
  use: {
    actionTimeout: 15_000,
    launchOptions: {
      args: ['--disable-background-networking', '--disable-gpu', '--use-fake-device-for-media-stream'],
      executablePath: findChromium(),
    },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
  },
  // More workers would starve the video calls of CPU, and exceed PostgreSQL's default of 100 connections.
  workers: availableParallelism() >= 4 ? 3 : 2,
});
