import { expect, test } from 'vitest';

import { createDatabaseIfMissing } from '../../dev/postgres.js';
import { startDatabaseProxy } from '../support/database-proxy.js';
import { dropDatabaseAfterTest, runScript } from '../support/instances.js';
import { generateTestDatabaseUrl } from '../support/test-database.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

const runServer = (environment) => runScript(['src/main.js'], { DATABASE_URL: server.databaseUrl, ...environment });

test('names every missing or invalid setting', async () => {
  const { exitCode, stderr } = await runServer({
    CLINIC_TIME_ZONE: 'London',
    PORT: 'eighty',
    SMTP_URL: 'https://user:secret@127.0.0.1',
    TURN_SECRET: '',
    WEB_BUILD_DIRECTORY: 'missing',
  });

  expect(exitCode).toBe(1);
  expect(stderr.match(/\b[A-Z_]+(?= (must|is))/g)).toEqual([
    'CLINIC_TIME_ZONE',
    'PORT',
    'SMTP_URL',
    'TURN_SECRET',
    'WEB_BUILD_DIRECTORY',
  ]);
  expect(stderr).not.toContain('secret');
});

test('refuses an unreachable database', async () => {
  const proxy = await startDatabaseProxy(server.databaseUrl);

  proxy.dropConnections();

  expect(await runServer({ DATABASE_URL: proxy.databaseUrl })).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('Cannot connect to the database at DATABASE_URL'),
  });
});

test('refuses a database with pending migrations', async () => {
  const databaseUrl = dropDatabaseAfterTest(generateTestDatabaseUrl());

  await createDatabaseIfMissing(databaseUrl);

  expect(await runServer({ DATABASE_URL: databaseUrl })).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/pending migrations: 001_accounts, 002_monitoring.*npm run migrate/),
  });
});

test('refuses a port that is in use', async () => {
  expect(await runServer({ PORT: String(server.port) })).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('address already in use'),
  });
});
