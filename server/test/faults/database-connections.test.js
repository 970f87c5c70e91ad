import { once } from 'node:events';
import { describe, expect, test, vi } from 'vitest';

import { sql } from '../../src/database/sql.js';
import { createLogger } from '../../src/logger.js';
import { failAuditInserts } from '../support/audit-faults.js';
import { startDatabaseProxy } from '../support/database-proxy.js';
import {
  connectUser,
  startLocalInstance,
  startProcessInstance,
  useFakeTimers,
  waitUntil,
} from '../support/instances.js';
import {
  buildReading,
  createMonitoredPatient,
  listReadings,
  postReading,
  reviewReadings,
  saveReading,
} from '../support/monitoring.js';
import { setUpTestServer } from '../support/test-server.js';
import { openAuthenticatedSocket, openSocket } from '../support/test-socket.js';

const server = setUpTestServer({ logger: createLogger({ level: 'silent' }) });

async function startBehindProxy(startInstance) {
  const group = await createMonitoredPatient(server);
  const proxy = await startDatabaseProxy(server.databaseUrl);
  const instance = await startInstance(proxy.databaseUrl);

  return { group, instance, proxy };
}

/** Reconnects as the app does, until the instance accepts the socket. */
function reconnectSocket(instance, user) {
  return waitUntil(async () => {
    const socket = await openSocket(instance);

    socket.send({ accessToken: user.accessToken, type: 'authenticate' });
    await Promise.race([once(socket.socket, 'message'), socket.waitForClose()]);
    return socket.frames.length > 0 && socket;
  });
}

describe('dropped connections', () => {
  test('answers 503 during the outage and stores the retry after it', async () => {
    const { group, instance, proxy } = await startBehindProxy(startProcessInstance);
    const patient = connectUser(instance, group.patient);
    const reading = buildReading(group.assignment);

    await listReadings(patient);
    proxy.dropConnections();
    expect(await postReading(patient, reading)).toMatchObject({ body: { code: 'unavailable' }, status: 503 });
    expect((await patient.api.get('/health')).status).toBe(503);
    proxy.acceptConnections();

    expect((await postReading(patient, reading)).status).toBe(201);
  });

  test('closes sockets so that clients refetch, then delivers events from other instances again', async () => {
    const { group, instance, proxy } = await startBehindProxy(startProcessInstance);
    const socket = await openAuthenticatedSocket(instance, group.clinician);

    proxy.dropConnections();
    expect(await socket.waitForClose()).toBe(1012);
    proxy.acceptConnections();

    const newSocket = await reconnectSocket(instance, group.clinician);
    const reading = await saveReading(group);

    expect(await newSocket.waitForFrame('reading.created')).toMatchObject({ readingId: reading.id });
  });

  test('closes a new socket while events from other instances cannot arrive', async () => {
    const { instance, proxy } = await startBehindProxy(startLocalInstance);

    proxy.dropConnections();
    await waitUntil(() => !instance.context.events.isConnected());

    expect(await (await openSocket(instance)).waitForClose()).toBe(1012);
  });

  test("makes other instances' clients refetch after an event could not be sent to them", async () => {
    const { group, instance, proxy } = await startBehindProxy(startLocalInstance);
    const socket = await openAuthenticatedSocket(server, group.clinician);

    proxy.dropConnections();
    instance.context.events.publishToRecord(group.patient, { type: 'reading.created' });
    proxy.acceptConnections();

    expect(await socket.waitForClose()).toBe(1012);
  });

  test('rolls back and recovers when the connection of a transaction is terminated', async () => {
    const team = await server.createTeam({ name: 'Before' });

    const transactionPromise = server.database.runTransaction(async (transaction) => {
      await transaction.queryRow(sql`UPDATE care_teams SET name = 'After' WHERE id = ${team.id}`);
      await transaction.queryRow(sql`SELECT pg_terminate_backend(pg_backend_pid())`);
    });

    await expect(transactionPromise).rejects.toMatchObject({ code: '57P01' });
    expect(await server.database.queryRow(sql`SELECT * FROM care_teams WHERE id = ${team.id}`)).toEqual(team);
  });
});

describe('connections that stop answering', () => {
  test('answers 503 after the query timeout and replaces the connection', async () => {
    const { instance, proxy } = await startBehindProxy(startLocalInstance);

    await instance.strictApi.get('/health');
    useFakeTimers('setTimeout', 'clearTimeout');
    proxy.stallConnections();

    const responsePromise = instance.api.get('/health');

    await waitUntil(proxy.getStalledByteCount);
    vi.advanceTimersByTime(10_000);

    expect((await responsePromise).status).toBe(503);
    expect((await instance.api.get('/health')).status).toBe(200);
  });

  test('closes sockets when the heartbeat of the listener times out', async () => {
    useFakeTimers('setInterval', 'clearInterval', 'setTimeout', 'clearTimeout');

    const { group, instance, proxy } = await startBehindProxy(startLocalInstance);
    const socket = await openAuthenticatedSocket(instance, group.clinician);

    proxy.stallConnections();
    await vi.advanceTimersByTimeAsync(20_000);

    expect(await socket.waitForClose()).toBe(1012);
  });
});

describe('failed transactions', () => {
  test('answers 503 to the victim of a deadlock', async () => {
    const group = await createMonitoredPatient(server);
    const reading = await saveReading(group);

    await failAuditInserts(server, '40P01');

    expect((await reviewReadings(group, [reading])).status).toBe(503);
  });

  test('does not report a commit when the callback caught a failed statement', async () => {
    const transactionPromise = server.database.runTransaction((transaction) =>
      transaction.queryRow(sql`SELECT 1 / 0`).catch(() => null),
    );

    await expect(transactionPromise).rejects.toThrow('ROLLBACK');
  });
});
