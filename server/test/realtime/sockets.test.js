import { once } from 'node:events';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { endUserLogins } from '../../src/auth/logins.js';
import { startLocalInstance, useFakeTimers } from '../support/instances.js';
import { createMonitoredPatient, saveReading } from '../support/monitoring.js';
import { setUpTestServer } from '../support/test-server.js';
import { openAuthenticatedSocket, openSocket } from '../support/test-socket.js';

const PING_INTERVAL_MS = 25_000;

const server = setUpTestServer();

/** Runs `misbehave` beside a healthy socket. Returns its result once the healthy socket has received a later event. */
async function runBesideHealthySocket(misbehave) {
  const group = await createMonitoredPatient(server);
  const healthySocket = await openAuthenticatedSocket(server, group.clinician);
  const result = await misbehave(group.patient);

  await saveReading(group);
  await healthySocket.waitForFrame('reading.created');
  return result;
}

async function openSocketWithFakeIntervals() {
  const { patient } = await server.createCareGroup();

  useFakeTimers('setInterval', 'clearInterval');
  return { patient, ...(await openAuthenticatedSocket(await startLocalInstance(server.databaseUrl), patient)) };
}

describe('authentication', () => {
  test('closes a socket that has not authenticated within 5 s', async () => {
    const closeCode = await runBesideHealthySocket(async () => {
      useFakeTimers('setTimeout', 'clearTimeout');

      const socket = await openSocket(server);

      vi.advanceTimersByTime(5_000);
      return socket.waitForClose();
    });

    expect(closeCode).toBe(4401);
  });

  test.each([
    { accessToken: 'unknown', type: 'authenticate' },
    { accessToken: 7, type: 'authenticate' },
    { type: 'offer' },
  ])('closes a socket whose first frame is %j', async (frame) => {
    const socket = await openSocket(server);

    socket.send(frame);

    expect(await socket.waitForClose()).toBe(4401);
  });

  test('closes a socket whose user is revoked while its token is being checked', async () => {
    const { clinician, patient } = await server.createCareGroup();
    const { queryRow } = server.database;
    const socket = await openSocket(server);
    const spy = vi.spyOn(server.database, 'queryRow').mockImplementationOnce(async (statement) => {
      const row = await queryRow(statement);

      await clinician.strictApi.post(`/users/${patient.id}/revoke`);
      return row;
    });

    onTestFinished(() => spy.mockRestore());
    socket.send({ accessToken: patient.accessToken, type: 'authenticate' });

    expect(await socket.waitForClose()).toBe(4401);
    expect(socket.frames).toEqual([]);
  });

  test('closes a socket whose login ended without an event, at the next ping', async () => {
    const { patient, waitForClose } = await openSocketWithFakeIntervals();

    await endUserLogins(server.database, { userId: patient.id });
    vi.advanceTimersByTime(PING_INTERVAL_MS);

    expect(await waitForClose()).toBe(4401);
  });
});

describe('misbehaving clients', () => {
  test.each([
    ['text that is not JSON', 'hello', 1008],
    ['JSON null', 'null', 1008],
    ['a frame without a type', '{}', 1008],
    ['invalid UTF-8', Buffer.from([0xff, 0xfe]), 1007],
    ['a frame over 64 kB', JSON.stringify({ payload: 'a'.repeat(66_000), type: 'offer' }), 1009],
  ])('closes only the socket that sends %s', async (_name, data, expectedCode) => {
    const closeCode = await runBesideHealthySocket(async (patient) => {
      const { socket, waitForClose } = await openAuthenticatedSocket(server, patient);

      socket.send(data, { binary: false });
      return waitForClose();
    });

    expect(closeCode).toBe(expectedCode);
  });

  test('drops only the socket that does not read', async () => {
    const closeCode = await runBesideHealthySocket(async (patient) => {
      const { socket, waitForClose } = await openAuthenticatedSocket(server, patient);

      socket.pause();
      // 12 MB exceeds the kernel's socket buffers and the server's own limit.
      for (let index = 0; index < 200; index += 1) {
        server.context.events.publishToUser({ userId: patient.id }, { payload: 'a'.repeat(60_000), type: 'offer' });
      }
      socket.resume();
      return waitForClose();
    });

    expect(closeCode).toBe(1006);
  });
});

describe('ping', () => {
  test('sends a ping frame after 25 s', async () => {
    const { waitForFrame } = await openSocketWithFakeIntervals();

    vi.advanceTimersByTime(PING_INTERVAL_MS);

    expect(await waitForFrame('ping')).toEqual({ type: 'ping' });
  });

  test('keeps a socket that answers pings', async () => {
    const { socket, waitForFrame } = await openSocketWithFakeIntervals();

    vi.advanceTimersByTime(PING_INTERVAL_MS);
    await waitForFrame('ping');
    // The server has read the client's pong once it answers a later ping.
    socket.ping();
    await once(socket, 'pong');
    vi.advanceTimersByTime(PING_INTERVAL_MS);

    expect(await waitForFrame('ping', 1)).toEqual({ type: 'ping' });
  });

  test('drops a socket that has not answered the previous ping', async () => {
    const { waitForClose } = await openSocketWithFakeIntervals();

    vi.advanceTimersByTime(2 * PING_INTERVAL_MS);

    expect(await waitForClose()).toBe(1006);
  });
});
