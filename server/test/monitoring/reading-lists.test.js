import { expect, test } from 'vitest';

import {
  assignMeasure,
  createMonitoredPatient,
  listAssignments,
  listReadings,
  reviewReadings,
  saveReading,
} from '../support/monitoring.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

const getPage = ({ patient }, query) =>
  patient.api.get(`/patients/${patient.id}/readings?${new URLSearchParams(query)}`);
const listValues = async (group, query) => (await getPage(group, query)).body.items.map((reading) => reading.value1);

/** Saves, for each day, a reading of that value taken on that day of June 2026. */
async function createGroupWithDays(days) {
  const group = await createMonitoredPatient(server, { highAlert: 2, type: 'pain' });

  for (const day of days) {
    await saveReading(group, { takenAt: `2026-06-0${day}T08:00:00.123Z`, value1: day });
  }
  return group;
}

test('returns an empty page for a patient with no readings', async () => {
  expect((await getPage(await createGroupWithDays([]))).body).toEqual({ items: [], nextCursor: null });
});

test('lists a reading exactly as its creation returned it', async () => {
  const group = await createMonitoredPatient(server);
  const reading = await saveReading(group);

  expect(await listReadings(group.patient)).toEqual([reading]);
});

test('pages through readings, latest first, without a gap or repeat where takenAt is equal', async () => {
  const group = await createGroupWithDays([2, 3, 2, 1, 2]);
  const pages = [(await getPage(group, { limit: 2 })).body];

  while (pages.at(-1).nextCursor) {
    pages.push((await getPage(group, { cursor: pages.at(-1).nextCursor, limit: 2 })).body);
  }

  expect(pages.map((page) => page.items.map((reading) => reading.value1))).toEqual([[3, 2], [2, 2], [1]]);
  expect(pages.flatMap((page) => page.items)).toEqual(await listReadings(group.patient));
});

test('has no nextCursor when the last page is full', async () => {
  expect((await getPage(await createGroupWithDays([1, 2]), { limit: 2 })).body.nextCursor).toBeNull();
});

test('does not shift the next page when a reading arrives', async () => {
  const group = await createGroupWithDays([1, 2, 3]);
  const { nextCursor } = (await getPage(group, { limit: 2 })).body;

  await saveReading(group, { value1: 9 });

  expect(await listValues(group, { cursor: nextCursor })).toEqual([1]);
});

test('includes both ends of a period', async () => {
  const group = await createGroupWithDays([1, 2, 3, 4]);

  expect(await listValues(group, { from: '2026-06-02T09:00:00.123+01:00', to: '2026-06-03T08:00:00.123Z' })).toEqual([
    3, 2,
  ]);
});

test('filters by assignment', async () => {
  const group = await createGroupWithDays([1]);

  await saveReading({ ...group, assignment: await assignMeasure(group, { type: 'weight' }) });

  expect(await listValues(group, { assignmentId: group.assignment.id })).toEqual([1]);
});

test('filters to flags that need review', async () => {
  const group = await createGroupWithDays([1, 3]);

  await reviewReadings(group, [await saveReading(group, { value1: 9 })]);

  expect(await listValues(group, { needsReview: true })).toEqual([3]);
});

test("sends an assignment's latest 8 readings with it", async () => {
  const { patient } = await createGroupWithDays([9, 1, 2, 3, 4, 5, 6, 7, 8]);

  const [{ recentReadings }] = await listAssignments(patient);

  expect(recentReadings.map((reading) => reading.value1)).toEqual([9, 8, 7, 6, 5, 4, 3, 2]);
});

test.each([
  { limit: 0 },
  { limit: 501 },
  { from: 'yesterday' },
  { cursor: 'not-a-cursor' },
  { cursor: Buffer.from('["a","b"]').toString('base64url') },
  { cursor: Buffer.from('"ab"').toString('base64url') },
])('refuses the query %j', async (query) => {
  expect((await getPage(await createGroupWithDays([]), query)).status).toBe(400);
});
