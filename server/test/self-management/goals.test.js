import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import { sql } from '../../src/database/sql.js';
import { createGoal, listOwnItems, STEPS_GOAL } from '../support/self-management.js';
import { setUpTestServer } from '../support/test-server.js';
import { openAuthenticatedSocket } from '../support/test-socket.js';

const server = setUpTestServer();

async function createGroupWithGoal(content) {
  const group = await server.createCareGroup();
  const goal = await createGoal(group, content);
  const putEntry = (date, value) => group.patient.api.put(`/goals/${goal.id}/entries/${date}`, { value });

  return { ...group, goal, putEntry };
}

test('lets a patient create and change their own goal', async () => {
  const { patient } = await server.createCareGroup();
  const { id } = await patient.strictApi.post(`/patients/${patient.id}/goals`, STEPS_GOAL);

  const goal = await patient.strictApi.patch(`/goals/${id}`, { target: 3000 });

  expect(goal).toMatchObject({ createdBy: patient.id, target: 3000 });
});

test("refuses a patient's change to a goal that a clinician set", async () => {
  const { goal, patient } = await createGroupWithGoal();

  expect((await patient.api.patch(`/goals/${goal.id}`, { active: false })).body.code).toBe('goal_set_by_team');
});

test('stores one goal when its creation is replayed', async () => {
  const group = await createGroupWithGoal({ id: randomUUID() });

  await createGoal(group, { id: group.goal.id });

  expect(await listOwnItems(group.patient, 'goals')).toHaveLength(1);
});

test("does not return another patient's goal for its id", async () => {
  const { goal } = await createGroupWithGoal();
  const { patient } = await server.createCareGroup();

  expect((await patient.api.post(`/patients/${patient.id}/goals`, { ...STEPS_GOAL, id: goal.id })).status).toBe(409);
});

test('hides a goal from users outside the record', async () => {
  const { goal, team } = await createGroupWithGoal();
  const { clinician } = await server.createCareGroup();
  const patient = await server.createPatient(team);

  const responses = [
    await clinician.api.patch(`/goals/${goal.id}`, { target: 1 }),
    await clinician.api.get(`/goals/${goal.id}/entries`),
    await patient.api.put(`/goals/${goal.id}/entries/2026-03-09`, { value: 1 }),
  ];

  expect(responses.map(({ status }) => status)).toEqual([404, 404, 404]);
});

test('allows 20 active goals when 21 are created at once', async () => {
  const group = await server.createCareGroup();

  await Promise.allSettled(Array.from({ length: 21 }, () => createGoal(group)));

  expect(await listOwnItems(group.patient, 'goals')).toHaveLength(20);
});

test('replaces the entry of a date', async () => {
  const { patient, putEntry } = await createGroupWithGoal();

  const statuses = [(await putEntry('2026-03-09', 1200)).status, (await putEntry('2026-03-09', 0)).status];

  expect(statuses).toEqual([201, 200]);
  expect(await listOwnItems(patient, 'goals')).toMatchObject([{ entries: [{ date: '2026-03-09', value: 0 }] }]);
});

test('emits no event for a replayed entry', async () => {
  const { clinician, patient, putEntry } = await createGroupWithGoal();
  const socket = await openAuthenticatedSocket(server, clinician);

  await putEntry('2026-03-09', 1200);
  await putEntry('2026-03-09', 1200);
  await patient.strictApi.patch('/users/current', { phone: '07700 900123' });
  await socket.waitForFrame('user.updated');

  expect(socket.listFrames('goal.updated')).toHaveLength(1);
});

test.each([
  ['a future date', '2999-01-01', 1, 422],
  ['a date that does not exist', '2026-02-30', 1, 400],
  ['a mistyped year', '0226-03-09', 1, 400],
  ['a negative value', '2026-03-09', -1, 400],
  ['a fraction of a step', '2026-03-09', 10.5, 422],
  ['a value over 1,000,000', '2026-03-09', 1e21, 400],
])('refuses %s', async (_name, date, value, expectedStatus) => {
  const { putEntry } = await createGroupWithGoal();

  expect((await putEntry(date, value)).status).toBe(expectedStatus);
});

test('accepts decimals when the target has them', async () => {
  const { putEntry } = await createGroupWithGoal({ target: 1.5, unit: 'km' });

  expect((await putEntry('2026-03-09', 0.29)).body.value).toBe(0.29);
});

test("applies a new target from the patient's today and keeps it out of earlier days", async () => {
  const { clinician, goal, putEntry } = await createGroupWithGoal();

  server.clock.setTime(new Date('2027-06-14T23:30Z'));
  await putEntry('2027-06-14', 2100);
  await putEntry('2027-06-15', 100);
  const { entries } = await clinician.strictApi.patch(`/goals/${goal.id}`, { target: 3000 });

  expect(entries.map(({ target }) => target)).toEqual([3000, 2000]);
});

test('lists an ended goal once a late entry arrives for it', async () => {
  const { clinician, goal, patient, putEntry } = await createGroupWithGoal();

  await clinician.strictApi.patch(`/goals/${goal.id}`, { active: false });
  const goalsBeforeEntry = await listOwnItems(patient, 'goals');
  await putEntry('2026-03-09', 1200);

  expect(goalsBeforeEntry).toEqual([]);
  expect(await listOwnItems(patient, 'goals')).toMatchObject([{ active: false, entries: [{ value: 1200 }] }]);
});

test('sends the latest 90 entries with a goal and pages the rest', async () => {
  const { goal, patient } = await createGroupWithGoal();

  await server.database.queryRow(sql`
    INSERT INTO goal_entries SELECT ${goal.id}, date '2026-01-01' + day, day, 2000, false FROM generate_series(0, 99) day`);
  const [{ entries, olderEntriesDate }] = await listOwnItems(patient, 'goals');
  const { items } = await patient.strictApi.get(`/goals/${goal.id}/entries?to=${olderEntriesDate}`);

  expect([entries.length, entries[0].value, items.length]).toEqual([90, 99, 10]);
});
