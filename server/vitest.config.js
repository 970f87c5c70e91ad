import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

// A worker uses up to about 22 of PostgreSQL's default 100 connections.
const MAX_WORKER_COUNT = 4;

export default defineConfig({
  test: {
    globalSetup: './test/support/global-setup.js',
    hookTimeout: 60_000,
    include: ['test/**/*.test.js'],
    // Each file has its own server and database, so files can share a worker's loaded modules.
    isolate: false,
    maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
    testTimeout: 60_000,
  },
});
