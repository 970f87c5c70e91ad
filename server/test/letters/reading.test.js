import { expect, test } from 'vitest';

import { insertLetterCopies } from '../../dev/letter-copies.js';
import { sql } from '../../src/database/sql.js';
import { HOUR_MS } from '../../src/time.js';
import { createGroupWithLetter, listLetters } from '../support/letters.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

const listLetterPaths = ({ id }) => [`/letters/${id}`, `/letters/${id}/pdf`];
const getStatuses = (user, paths) => Promise.all(paths.map(async (path) => (await user.api.get(path)).status));

test('leaves a letter unread when it is fetched for offline reading', async () => {
  const { letter, patient } = await createGroupWithLetter(server);

  await getStatuses(patient, listLetterPaths(letter));

  expect((await listLetters(patient)).unreadCount).toBe(1);
});

test('shows the clinician the time of the first read', async () => {
  const { clinician, letter, patient } = await createGroupWithLetter(server);
  const { readAt } = await patient.strictApi.post(`/letters/${letter.id}/read`);

  server.clock.advanceTime(HOUR_MS);
  await patient.strictApi.post(`/letters/${letter.id}/read`);

  expect(await listLetters(clinician, patient)).toMatchObject({ items: [{ readAt }], unreadCount: 0 });
});

test('does not let a clinician mark a letter read, or a patient withdraw it', async () => {
  const { clinician, letter, patient } = await createGroupWithLetter(server);

  expect((await clinician.api.post(`/letters/${letter.id}/read`)).status).toBe(403);
  expect((await patient.api.post(`/letters/${letter.id}/withdraw`)).status).toBe(403);
});

test('hides a letter from another patient and another team', async () => {
  const { letter, team } = await createGroupWithLetter(server);
  const { clinician: outsider } = await server.createCareGroup();
  const otherPatient = await server.createPatient(team);

  expect(await getStatuses(otherPatient, listLetterPaths(letter))).toEqual([404, 404]);
  expect(await getStatuses(outsider, listLetterPaths(letter))).toEqual([404, 404]);
  expect((await otherPatient.api.post(`/letters/${letter.id}/read`)).status).toBe(404);
  expect((await outsider.api.post(`/letters/${letter.id}/withdraw`)).status).toBe(404);
});

test('takes a withdrawn letter away from the patient', async () => {
  const { clinician, letter, patient } = await createGroupWithLetter(server);

  await clinician.strictApi.post(`/letters/${letter.id}/withdraw`);

  expect(await listLetters(patient)).toMatchObject({ items: [], unreadCount: 0 });
  expect(await getStatuses(patient, listLetterPaths(letter))).toEqual([410, 410]);
});

test('keeps a withdrawn letter and its first reason for the care team', async () => {
  const { clinician, letter } = await createGroupWithLetter(server);

  await clinician.strictApi.post(`/letters/${letter.id}/withdraw`, { reason: 'Wrong date' });
  await clinician.strictApi.post(`/letters/${letter.id}/withdraw`, { reason: 'Repeated' });

  expect(await clinician.strictApi.get(`/letters/${letter.id}`)).toMatchObject({
    body: letter.body,
    withdrawalReason: 'Wrong date',
    withdrawnByName: 'Dr Amara Okafor',
  });
});

test("audits a send, a read, a clinician's view and a withdrawal", async () => {
  const { clinician, letter, patient } = await createGroupWithLetter(server);

  await patient.strictApi.post(`/letters/${letter.id}/read`);
  await clinician.strictApi.get(`/letters/${letter.id}/pdf`);
  await clinician.strictApi.post(`/letters/${letter.id}/withdraw`);

  const rows = await server.database.queryRows(
    sql`SELECT action FROM audit_events WHERE patient_id = ${patient.id} ORDER BY id`,
  );

  expect(rows.map(({ action }) => action)).toEqual([
    'letters.sent',
    'letters.read',
    'letters.viewed',
    'letters.withdrawn',
  ]);
});

test('pages 1,000 letters newest first, and counts the unread ones on every page', async () => {
  const { letter, patient } = await createGroupWithLetter(server);
  const path = `/patients/${patient.id}/letters?limit=500&omitBody=true`;

  await insertLetterCopies(server.database, letter, 999);

  const firstPage = await patient.strictApi.get(path);
  const lastPage = await patient.strictApi.get(`${path}&cursor=${firstPage.nextCursor}`);
  const sentTimes = [...firstPage.items, ...lastPage.items].map(({ sentAt }) => sentAt);

  expect(sentTimes).toEqual([...new Set(sentTimes)].sort().reverse());
  expect(sentTimes).toHaveLength(1_000);
  expect([firstPage.unreadCount, lastPage.unreadCount, lastPage.nextCursor]).toEqual([1_000, 1_000, null]);
  expect(firstPage.items[0]).not.toHaveProperty('body');
});
