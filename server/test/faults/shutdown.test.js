import { expect, test } from 'vitest';

import { sql } from '../../src/database/sql.js';
import { startDatabaseProxy } from '../support/database-proxy.js';
import { connectUser, startProcessInstance, waitUntil } from '../support/instances.js';
import { buildReading, createMonitoredPatient, postReading } from '../support/monitoring.js';
import { setUpTestServer } from '../support/test-server.js';
import { openAuthenticatedSocket } from '../support/test-socket.js';

const server = setUpTestServer();

const findBlockedStatement = () =>
  server.database.queryRow(sql`SELECT pid FROM pg_locks WHERE relation = 'readings'::regclass AND NOT granted
    AND database = (SELECT oid FROM pg_database WHERE datname = current_database())`);

test('on SIGTERM, closes sockets, finishes the request in flight and exits with 0', async () => {
  const { assignment, clinician, patient } = await createMonitoredPatient(server);
  const instance = await startProcessInstance(server.databaseUrl);
  const socket = await openAuthenticatedSocket(instance, clinician);
  const otherInstanceSocket = await openAuthenticatedSocket(server, clinician);
  const reading = buildReading(assignment);
  let responsePromise;
  let exitCodePromise;

  await server.database.runTransaction(async (transaction) => {
    await transaction.queryRow(sql`LOCK TABLE readings`);
    responsePromise = postReading(connectUser(instance, patient), reading);
    await waitUntil(findBlockedStatement);
    exitCodePromise = instance.stop('SIGTERM');
    expect(await socket.waitForClose()).toBe(1012);
  });

  expect((await responsePromise).status).toBe(201);
  expect(await exitCodePromise).toBe(0);
  expect(await otherInstanceSocket.waitForFrame('reading.created')).toMatchObject({ readingId: reading.id });
});

test('exits with 0 on SIGTERM while the database is down', async () => {
  const proxy = await startDatabaseProxy(server.databaseUrl);
  const instance = await startProcessInstance(proxy.databaseUrl);

  proxy.dropConnections();
  await waitUntil(async () => (await fetch(`${instance.url}/api/v1/health`)).status === 503);

  expect(await instance.stop('SIGTERM')).toBe(0);
});
