import { expect, test } from 'vitest';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/time.js';
import { updateUser } from '../../src/users/queries.js';
import { bookAppointment } from '../support/appointments.js';
import { assignMeasure, createMonitoredPatient, saveReading } from '../support/monitoring.js';
import { assignQuestionnaire, submitAnswers } from '../support/questionnaires.js';
import { setUpTestServer } from '../support/test-server.js';
import { getWorklistCounts, listPages, listWorklistItems } from '../support/worklist.js';

const server = setUpTestServer();

const createGroup = () => createMonitoredPatient(server, { highAlert: 70, type: 'weight' });

async function submitQuestionnaire(group) {
  const assignment = await assignQuestionnaire(group);

  await submitAnswers(group.patient, assignment, [3]);
  return assignment;
}

async function requestReschedule(group) {
  const appointment = await bookAppointment(server, group, { leadMs: 10 * DAY_MS });

  await group.patient.strictApi.post(`/appointments/${appointment.id}/request-reschedule`, { reason: 'No transport' });
  return appointment;
}

/** Three flags received at one instant, and one item of each other kind. */
async function createGroupWithEveryKind() {
  const group = await createGroup();

  await requestReschedule(group);
  await submitQuestionnaire(group);
  await assignMeasure(group, { type: 'pain' });
  server.clock.advanceTime(3 * DAY_MS);
  for (const value1 of [71, 72, 73]) {
    await saveReading(group, { takenAt: server.clock.now().toISOString(), value1 });
  }
  return group;
}

test('lists submitted answers until they are read', async () => {
  const group = await createGroup();
  const { id } = await submitQuestionnaire(group);

  await assignQuestionnaire(group);
  expect(await listWorklistItems(group.clinician)).toMatchObject([
    { kind: 'unread_answers', questionnaireAssignment: { id, score: 3, title: 'Weekly check-in' } },
  ]);

  await group.clinician.strictApi.post(`/questionnaire-assignments/${id}/mark-read`);
  expect(await listWorklistItems(group.clinician)).toEqual([]);
});

test('lists a reschedule request until it is resolved', async () => {
  const group = await createGroup();
  const { id, start } = await requestReschedule(group);

  expect(await listWorklistItems(group.clinician)).toMatchObject([
    { appointment: { id, rescheduleReason: 'No transport', start }, kind: 'reschedule_request' },
  ]);

  await group.clinician.strictApi.post(`/appointments/${id}/cancel`);
  expect(await listWorklistItems(group.clinician)).toEqual([]);
});

test('pages through every item once, flags first', async () => {
  const { clinician } = await createGroupWithEveryKind();
  const pages = await listPages(clinician, '/worklist?limit=2');

  expect(pages.map((items) => items.map(({ kind }) => kind))).toEqual([
    ['flagged_reading', 'flagged_reading'],
    ['flagged_reading', 'missing_readings'],
    ['unread_answers', 'reschedule_request'],
  ]);
  expect(new Set(pages.flat().map(({ id }) => id)).size).toBe(6);
});

test('counts every item of each kind', async () => {
  const { clinician } = await createGroupWithEveryKind();

  expect(await getWorklistCounts(clinician)).toEqual({
    flagged_reading: 3,
    missing_readings: 1,
    reschedule_request: 1,
    unread_answers: 1,
  });
});

test.each(['missing_readings', 'unread_answers', 'reschedule_request'])('filters by kind %s', async (kind) => {
  const { clinician } = await createGroupWithEveryKind();

  expect(await listWorklistItems(clinician, `kind=${kind}`)).toMatchObject([{ kind }]);
});

test("lists and counts nothing of another team's", async () => {
  await createGroupWithEveryKind();

  const clinician = await server.createClinician(await server.createTeam());

  expect(await listWorklistItems(clinician)).toEqual([]);
  expect(Object.values(await getWorklistCounts(clinician))).toEqual([0, 0, 0, 0]);
});

test("spans the clinician's teams and lists a shared patient once", async () => {
  const groups = [await createGroup(), await createGroup()];
  const teamIds = groups.map(({ team }) => team.id);

  await Promise.all(groups.map((group) => saveReading(group)));
  await updateUser(server.database, groups[0].clinician.id, { teamIds });
  await updateUser(server.database, groups[0].patient.id, { teamIds });

  expect(await listWorklistItems(groups[0].clinician)).toHaveLength(2);
});

test('audits a listed patient once an hour', async () => {
  const group = await createGroup();
  const { clinician, patient } = group;

  await saveReading(group);
  for (const intervalMs of [0, MINUTE_MS, HOUR_MS]) {
    server.clock.advanceTime(intervalMs);
    await listWorklistItems(clinician);
  }

  expect((await patient.strictApi.get(`/patients/${patient.id}/audit-events`)).items[0]).toMatchObject({
    action: 'readings.listed',
    actorId: clinician.id,
    count: 2,
  });
});

test.each(['kind=other', 'cursor=x', `cursor=${Buffer.from('["a","b","c"]').toString('base64url')}`])(
  'refuses %s with 400',
  async (queryString) => {
    const { clinician } = await createGroup();

    expect((await clinician.api.get(`/worklist?${queryString}`)).status).toBe(400);
  },
);
