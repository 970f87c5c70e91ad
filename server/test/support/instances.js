import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { onTestFinished, vi } from 'vitest';

import { createApiClients } from '../../dev/api-client.js';
import { startLocalServer } from '../../dev/local-server.js';
import { dropDatabase } from '../../dev/postgres.js';
import { SERVER_ENVIRONMENT, startServerProcess } from '../../dev/server-process.js';
import { createLogger } from '../../src/logger.js';

/** Runs the production entry point in its own process until the test ends. */
export async function startProcessInstance(databaseUrl, environment) {
  const instance = await startServerProcess({ DATABASE_URL: databaseUrl, ...environment });

  onTestFinished(() => instance.stop('SIGKILL'));
  return instance;
}

/** Runs a server in the test's process, where fake timers apply to it, until the test ends. */
export async function startLocalInstance(databaseUrl, options) {
  const instance = await startLocalServer(databaseUrl, { logger: createLogger({ level: 'silent' }), ...options });

  onTestFinished(() => instance.stop());
  return instance;
}

/** `user` with API clients that call `instance`. */
export function connectUser(instance, user) {
  return { ...user, ...createApiClients(instance.url, user.accessToken) };
}

/** Runs a script of the server to its end and resolves to `{ exitCode, stderr, stdout }`. */
export function runScript(commandLine, environment) {
  const options = {
    cwd: join(import.meta.dirname, '../..'),
    env: { ...process.env, ...SERVER_ENVIRONMENT, ...environment },
    timeout: 30_000,
  };

  return new Promise((resolve) => {
    execFile(process.execPath, commandLine, options, (error, stdout, stderr) =>
      resolve({ exitCode: error ? error.code : 0, stderr, stdout }),
    );
  });
}

export function dropDatabaseAfterTest(databaseUrl) {
  onTestFinished(() => dropDatabase(databaseUrl));
  return databaseUrl;
}

/** Fakes the named timer functions until the test ends. */
export function useFakeTimers(...toFake) {
  vi.useFakeTimers({ toFake });
  onTestFinished(() => vi.useRealTimers());
}

export function waitUntil(condition) {
  return vi.waitUntil(condition, { interval: 20, timeout: 30_000 });
}
