import { failures } from '../dev/fake-server';
import { enqueueReading, setUpSignedInPhone } from '../dev/testing/signed-in-phone';
import { createDeferred, waitUntil } from '../dev/testing/timing';
import { HOUR_MS } from './domain/dates';
import { monitoringApi } from './store/api/monitoring-api';
import { selectConnection, selectIsOffline } from './store/connection-slice';

const context = setUpSignedInPhone();
const { server } = context;

const getRealtimeStatus = () => context.phone.select(selectConnection).realtimeStatus;
const requestUser = () => context.phone.runtime.session.sendRequest({ path: '/users/current' });
const countListRequests = () => server.listRequests('listReadings').length;

function subscribeToReadings() {
  const { endpoints } = monitoringApi;

  return context.phone.runtime.store.dispatch(
    endpoints.listReadingsInRange.initiate({ patientId: context.patient.id }),
  );
}

async function dropSocket() {
  server.dropSockets();
  await waitUntil(() => getRealtimeStatus() === 'disconnected');
}

describe('session', () => {
  test('starts signed in without a connection', async () => {
    context.phone.fakes.network.setOffline(true);

    await context.phone.launch();

    expect(context.phone.getSession().user).toEqual(context.patient);
  });

  test.each([
    ['503', failures.apiError(503)],
    ["a captive portal's 403", failures.captivePortal(403)],
    ['a lost response', failures.lostResponse()],
  ])('stays signed in when the refresh gets %s', async (_description, failure) => {
    server.expireAccessTokens();
    server.failNext('refreshSession', failure);

    await requestUser().catch(() => {});

    expect(context.phone.getSession().status).toBe('signedIn');
  });

  test('stays signed in when the refresh times out', async () => {
    server.expireAccessTokens();
    server.failNext('refreshSession', failures.noResponse());
    const errorPromise = requestUser().catch((error) => error);
    await waitUntil(() => server.listRequests('refreshSession').length === 1);

    jest.advanceTimersByTime(15_000);

    expect([(await errorPromise).kind, context.phone.getSession().status]).toEqual(['timeout', 'signedIn']);
  });

  test('shares one refresh between concurrent requests', async () => {
    server.expireAccessTokens();

    await Promise.all([requestUser(), requestUser(), requestUser()]);

    expect(server.listRequests('refreshSession')).toHaveLength(1);
  });

  test('discards a response that arrives after sign-out', async () => {
    const response = createDeferred();
    server.failNext('getCurrentUser', failures.delayedResponse(response.promise));
    const errorPromise = requestUser().catch((error) => error);

    await context.phone.runtime.session.signOut();
    response.resolve();

    expect((await errorPromise).kind).toBe('discarded');
  });

  test('opens the stored login on Retry after an unreadable keychain', async () => {
    const { getItem } = context.phone.secureStorage;
    let isReadable = false;
    context.phone.secureStorage.getItem = (key) => (isReadable ? getItem(key) : Promise.reject(new Error('locked')));
    await context.phone.launch();
    const statusWhileUnreadable = context.phone.getSession().status;

    isReadable = true;
    await context.phone.runtime.session.start();

    expect([statusWhileUnreadable, context.phone.getSession().status]).toEqual(['unavailable', 'signedIn']);
  });

  test("erases a previous install's login from the keychain", async () => {
    context.phone.kill();
    context.phone.storedValues.clear();

    await context.phone.launch();

    expect(context.phone.getSession().status).toBe('signedOut');
  });
});

describe('connectivity and time', () => {
  test('a successful request clears the offline state that a failed one set', async () => {
    server.failNext('getCurrentUser', failures.captivePortal(200));
    await requestUser().catch(() => {});
    const wasOffline = context.phone.select(selectIsOffline);

    await requestUser();

    expect([wasOffline, context.phone.select(selectIsOffline)]).toEqual([true, false]);
  });

  test("now is the server's time on a phone that is 2 hours fast", async () => {
    server.setClockOffset(-2 * HOUR_MS);

    await requestUser();

    expect(context.phone.runtime.getNow()).toBe(Date.now() - 2 * HOUR_MS);
  });
});

describe('realtime', () => {
  test('refetches a query after an event of its topic', async () => {
    await subscribeToReadings();

    server.sendEvent({ patientId: context.patient.id, type: 'reading.reviewed' });
    await waitUntil(() => countListRequests() > 1);

    expect(countListRequests()).toBe(2);
  });

  test('refetches a query after a reconnect', async () => {
    await subscribeToReadings();
    await dropSocket();

    jest.advanceTimersByTime(1_000);
    await waitUntil(() => countListRequests() > 1);

    expect(getRealtimeStatus()).toBe('live');
  });

  test('disconnects after 60 s without a frame', () => {
    jest.advanceTimersByTime(60_000);

    expect(getRealtimeStatus()).toBe('disconnected');
  });

  test('opens no socket after a sign-out during backoff', async () => {
    await dropSocket();

    await context.phone.runtime.session.signOut();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(context.phone.sockets).toHaveLength(1);
  });

  test('reconnects at once when the network returns during a 30 s backoff', async () => {
    context.phone.fakes.network.setOffline(true);
    await waitUntil(() => getRealtimeStatus() === 'disconnected');
    await jest.advanceTimersByTimeAsync(65_000);
    const onlineTime = Date.now();

    context.phone.fakes.network.setOffline(false);
    await waitUntil(() => getRealtimeStatus() === 'live');

    expect(context.phone.select(selectConnection).lastLiveAt).toBe(onlineTime);
  });
});

test('a list requested before a queued item was sent still contains that item', async () => {
  const staleResponse = createDeferred();
  server.failNext('listReadings', failures.delayedResponse(staleResponse.promise));
  const resultPromise = subscribeToReadings();
  await waitUntil(() => countListRequests() === 1);

  await enqueueReading(context.phone, 71);
  await waitUntil(() => context.phone.listPendingItems().length === 0);
  staleResponse.resolve();

  expect((await resultPromise).data.items).toMatchObject([{ value1: 71 }]);
});
