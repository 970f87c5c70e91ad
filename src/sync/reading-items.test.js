import { randomUUID } from 'node:crypto';

import { failures } from '../../dev/fake-server';
import { setUpSignedInPhone } from '../../dev/testing/signed-in-phone';
import { waitUntil } from '../../dev/testing/timing';
import { monitoringApi } from '../store/api/monitoring-api';
import { selectMeasures } from '../store/monitoring-slice';
import { selectIsQueueLoaded } from '../store/queue-slice';
import { buildReadingItem } from './reading-items';

const context = setUpSignedInPhone();

function fetchMeasures({ patient, phone }) {
  const { listMeasureAssignments, listReadingsToCache } = monitoringApi.endpoints;

  return Promise.all([
    phone.runtime.store.dispatch(listMeasureAssignments.initiate(patient.id, { forceRefetch: true })),
    phone.runtime.store.dispatch(listReadingsToCache.initiate({ patientId: patient.id }, { forceRefetch: true })),
  ]);
}

/** Adds the length of the list of readings to `readingCounts` now and after every action. */
function recordReadingCounts(phone, readingCounts) {
  const recordCount = () => readingCounts.add(phone.select(selectMeasures)[0].readings.length);

  recordCount();
  phone.runtime.store.subscribe(recordCount);
}

test('a reading is listed once in every state through a lost response, a refetch and a restart', async () => {
  const { patient, phone, server } = context;
  const assignment = server.addAssignment(patient);
  const reading = { id: randomUUID(), takenAt: new Date().toISOString(), value1: 72.4 };
  const readingCounts = new Set();
  await fetchMeasures(context);
  server.failNext('createReading', failures.lostResponse(), failures.noResponse());

  await phone.runtime.queue.enqueue(buildReadingItem(reading, assignment));
  recordReadingCounts(phone, readingCounts);
  await waitUntil(() => server.listReadings(patient).length === 1);
  await fetchMeasures(context);
  await waitUntil(() => server.listRequests('createReading').length === 2, { stepMs: 20 });
  await phone.launch();
  await waitUntil(() => phone.select(selectIsQueueLoaded));
  recordReadingCounts(phone, readingCounts);
  await Promise.all([phone.waitUntilSent(), fetchMeasures(context)]);

  expect([...readingCounts]).toEqual([1]);
  expect(server.listReadings(patient)).toHaveLength(1);
});
