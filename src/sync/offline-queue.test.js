import { failures } from '../../dev/fake-server';
import { enqueueReading, restartApp, setUpSignedInPhone } from '../../dev/testing/signed-in-phone';
import { createDeferred, waitUntil } from '../../dev/testing/timing';
import { selectIsOffline } from '../store/connection-slice';

const context = setUpSignedInPhone();
const { server } = context;

const listStoredValues = (patient = context.patient) => server.listReadings(patient).map((reading) => reading.value1);
const countAttempts = () => server.listRequests('createReading').length;
const setOffline = (isOffline) => context.phone.fakes.network.setOffline(isOffline);

async function enqueueOffline(...values) {
  setOffline(true);
  for (const value of values) {
    await enqueueReading(context.phone, value);
  }
}

/** The failed attempt is recorded in the item just before its retry is scheduled. */
const waitForFirstFailure = () => waitUntil(() => context.phone.listPendingItems()[0]?.serverErrorCount !== undefined);

describe('sending', () => {
  test('sends items in order on reconnect', async () => {
    await enqueueOffline(71, 72, 73);

    setOffline(false);
    await context.phone.waitUntilSent();

    expect(listStoredValues()).toEqual([71, 72, 73]);
  });

  test('leaves enteredOffline false for an item sent at once', async () => {
    await enqueueReading(context.phone, 71);
    await waitUntil(() => listStoredValues().length === 1);

    expect(server.listReadings(context.patient)[0].enteredOffline).toBe(false);
  });

  test('sets enteredOffline for an item whose first attempt failed', async () => {
    server.failNext('createReading', failures.apiError(503));

    await enqueueReading(context.phone, 71);
    await context.phone.waitUntilSent();

    expect(server.listReadings(context.patient)[0].enteredOffline).toBe(true);
  });

  test('refreshes an expired access token once for three items', async () => {
    const firstResponse = createDeferred();
    server.failNext('createReading', failures.delayedResponse(firstResponse.promise));
    for (const value of [70, 71, 72, 73]) {
      await enqueueReading(context.phone, value);
    }
    await waitUntil(() => countAttempts() === 1);

    server.expireAccessTokens();
    firstResponse.resolve();
    await waitUntil(() => listStoredValues().length === 4);

    expect([server.listRequests('refreshSession').length, listStoredValues()]).toEqual([1, [70, 71, 72, 73]]);
  });

  test('stores one row when the response is lost', async () => {
    server.failNext('createReading', failures.lostResponse());

    await enqueueReading(context.phone, 71);
    await context.phone.waitUntilSent();

    expect(listStoredValues()).toEqual([71]);
  });

  test('replaces a queued item that has the same replaceKey', async () => {
    setOffline(true);

    await enqueueReading(context.phone, 71, { replaceKey: 'draft' });
    await enqueueReading(context.phone, 72, { replaceKey: 'draft' });

    expect(context.phone.listPendingItems().map((item) => item.request.body.value1)).toEqual([72]);
  });
});

describe('temporary failures', () => {
  test.each([
    ['503', failures.apiError(503)],
    ['408', failures.apiError(408)],
    ['429', failures.apiError(429)],
    ['HTML 200', failures.captivePortal(200)],
    ['HTML 403', failures.captivePortal(403)],
  ])('keeps an item through %s and a restart, then stores it once', async (_description, failure) => {
    server.failNext('createReading', failure);
    await enqueueReading(context.phone, 71);
    await waitForFirstFailure();

    await restartApp(context.phone);
    await context.phone.waitUntilSent();

    expect(listStoredValues()).toEqual([71]);
  });

  test('treats a request without a response for 15 s as offline', async () => {
    server.failNext('createReading', failures.noResponse());
    await enqueueReading(context.phone, 71);
    await waitUntil(() => countAttempts() === 1);

    jest.advanceTimersByTime(15_000);
    await waitForFirstFailure();

    expect(context.phone.select(selectIsOffline)).toBe(true);
  });

  test('waits for Retry-After even when the app returns to the foreground', async () => {
    server.failNext('createReading', failures.apiError(429, { headers: { 'Retry-After': '20' } }));
    const startTime = Date.now();
    await enqueueReading(context.phone, 71);
    await waitForFirstFailure();

    context.phone.fakes.appState.setState('active');
    await context.phone.waitUntilSent();

    expect(Date.parse(server.listReadings(context.patient)[0].syncedAt)).toBeGreaterThanOrEqual(startTime + 20_000);
  });
});

describe('"Not sent"', () => {
  async function refuseSecondOfThree(itemFields) {
    server.failNext(
      'createReading',
      failures.delayedResponse(Promise.resolve()),
      failures.apiError(422, { message: 'Too heavy' }),
    );
    await enqueueReading(context.phone, 71);
    await enqueueReading(context.phone, 72, itemFields);
    await enqueueReading(context.phone, 73);
    await waitUntil(() => context.phone.listPendingItems().length === 0);
  }

  async function failWithServerErrors() {
    server.failNext('createReading', ...Array(5).fill(failures.apiError(500)));
    await enqueueReading(context.phone, 71);
    await enqueueReading(context.phone, 72);
    await context.phone.waitUntilSent();
  }

  test('sends the items after a refused one', async () => {
    await refuseSecondOfThree();

    expect(listStoredValues()).toEqual([71, 73]);
  });

  test("keeps a refused item and the server's message across a restart", async () => {
    await refuseSecondOfThree();

    await restartApp(context.phone);

    expect(context.phone.listFailedItems()).toMatchObject([
      { failure: { message: 'Too heavy' }, request: { body: { value1: 72 } } },
    ]);
  });

  test('drops a refused disposable item', async () => {
    await refuseSecondOfThree({ isDisposable: true });

    expect(context.phone.listFailedItems()).toEqual([]);
  });

  test.each([
    [409, 0],
    [413, 1],
  ])('a draft refused with %i leaves %i items in "Not sent"', async (status, expectedCount) => {
    server.failNext('createReading', failures.apiError(status));

    await enqueueReading(context.phone, 71, { obsoleteStatuses: [404, 409] });
    await context.phone.waitUntilSent();

    expect(context.phone.listFailedItems()).toHaveLength(expectedCount);
  });

  test('removes a refused item when its correction is queued', async () => {
    await refuseSecondOfThree();

    await enqueueReading(context.phone, 74, { replacesItemId: context.phone.listFailedItems()[0].id });

    expect(context.phone.listFailedItems()).toEqual([]);
  });

  test('sends the next item after five 500 responses from a healthy server', async () => {
    await failWithServerErrors();

    expect(listStoredValues()).toEqual([72]);
  });

  test('keeps a draft after five 500 responses', async () => {
    server.failNext('createReading', ...Array(5).fill(failures.apiError(500)));

    await enqueueReading(context.phone, 71, { isDisposable: true, summary: { title: 'Draft' } });
    await context.phone.waitUntilSent();

    expect(context.phone.listFailedItems()).toHaveLength(1);
  });

  test('sends an item again on Retry', async () => {
    await failWithServerErrors();

    await context.phone.runtime.queue.retryItem(context.phone.listFailedItems()[0].id);
    await context.phone.waitUntilSent();

    expect(listStoredValues()).toEqual([72, 71]);
  });

  test('keeps an item pending through 500 responses while the health route fails', async () => {
    server.failNext('getHealth', ...Array(5).fill(failures.apiError(503)));

    await failWithServerErrors();

    expect(listStoredValues()).toEqual([71, 72]);
  });
});

describe('accounts', () => {
  async function switchToNewUser() {
    const otherPatient = server.addUser();

    await context.phone.runtime.session.signOut();
    setOffline(false);
    await context.phone.signIn(otherPatient);
    await context.phone.waitUntilSent();
  }

  test("never sends one user's items during another's login", async () => {
    await enqueueOffline(71);

    await switchToNewUser();

    expect(countAttempts()).toBe(0);
  });

  test("sends a user's items when they sign in again", async () => {
    await enqueueOffline(71);
    await switchToNewUser();

    await context.phone.runtime.session.signOut();
    await context.phone.signIn(context.patient);
    await context.phone.waitUntilSent();

    expect(listStoredValues()).toEqual([71]);
  });

  test('keeps an item when the refresh is refused', async () => {
    await enqueueOffline(71);
    server.expireAccessTokens();
    server.expireRefreshTokens();
    setOffline(false);
    await waitUntil(() => context.phone.getSession().status === 'signedOut', { stepMs: 20 });

    await context.phone.signIn(context.patient);
    await context.phone.waitUntilSent();

    expect(listStoredValues()).toEqual([71]);
  });
});
