import { afterAll, afterEach, beforeAll, inject } from 'vitest';

import { startLocalServer } from '../../dev/local-server.js';
import { dropDatabase } from '../../dev/postgres.js';
import { createTestDatabase } from './test-database.js';

/** Runs one server on a database of its own for the calling test file. The result is filled in before the tests. */
export function setUpTestServer(options) {
  const server = {};

  beforeAll(async () => {
    Object.assign(server, await startLocalServer(await createTestDatabase(inject('templateDatabaseUrl')), options));
  });
  afterEach(() => server.clock.reset());
  afterAll(async () => {
    await server.stop();
    await dropDatabase(server.databaseUrl);
  });

  return server;
}
