import { randomUUID } from 'node:crypto';

import { failures } from '../../dev/fake-server';
import { enqueueReading, setUpSignedInPhone } from '../../dev/testing/signed-in-phone';
import { createDeferred, waitUntil } from '../../dev/testing/timing';
import { monitoringApi } from '../store/api/monitoring-api';

const context = setUpSignedInPhone();
const { server } = context;
const { listMeasureAssignments, listReadingsToCache } = monitoringApi.endpoints;

const dispatch = (action) => context.phone.runtime.store.dispatch(action);
const getFilter = () => ({ patientId: context.patient.id });
const subscribeToReadings = () => dispatch(listReadingsToCache.initiate(getFilter()));
const getReadingsQuery = () => context.phone.select(listReadingsToCache.select(getFilter()));
const countListRequests = () => server.listRequests('listReadings').length;

/** Resolves once the app has handled the event, and so has started any refetch that it causes. */
async function deliverEvent(event) {
  const delivery = createDeferred();
  const unsubscribe = context.phone.runtime.realtime.subscribe(delivery.resolve);

  server.sendEvent({ patientId: context.patient.id, ...event });
  await delivery.promise;
  unsubscribe();
  await jest.advanceTimersByTimeAsync(0);
}

test('a request that hangs does not delay the refetch of another query', async () => {
  await subscribeToReadings();
  server.failNext('listMeasureAssignments', failures.noResponse());
  dispatch(listMeasureAssignments.initiate(context.patient.id));
  await waitUntil(() => server.listRequests('listMeasureAssignments').length === 1);

  await deliverEvent({ readingId: randomUUID(), type: 'reading.created' });

  expect(getReadingsQuery().status).toBe('pending');
});

test('an event that arrives during the first request of a query refetches it afterwards', async () => {
  const staleResponse = createDeferred();
  server.failNext('listReadings', failures.delayedResponse(staleResponse.promise));
  subscribeToReadings();
  await waitUntil(() => countListRequests() === 1);

  await deliverEvent({ readingId: randomUUID(), type: 'reading.created' });
  staleResponse.resolve();
  await waitUntil(() => countListRequests() > 1);

  expect(countListRequests()).toBe(2);
});

test('the event of a reading that this phone sent causes no refetch', async () => {
  await subscribeToReadings();
  await enqueueReading(context.phone, 71);
  await context.phone.waitUntilSent();
  const { requestId } = getReadingsQuery();

  await deliverEvent({ readingId: server.listReadings(context.patient)[0].id, type: 'reading.created' });

  expect(getReadingsQuery().requestId).toBe(requestId);
});

test.each([
  ['retries a query that got no response', failures.lostResponse(), true],
  ['retries a query that got 503', failures.apiError(503), true],
  ['does not retry a refused query', failures.apiError(404), false],
])('a ping %s', async (_description, failure, isRetried) => {
  server.failNext('listReadings', failure);
  const { requestId } = await subscribeToReadings();

  await deliverEvent({ type: 'ping' });

  expect(getReadingsQuery().requestId !== requestId).toBe(isRetried);
});
