import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import { sql } from '../../src/database/sql.js';
import { failAuditInserts } from '../support/audit-faults.js';
import { DIARY_ENTRY, listOwnItems, putDiaryEntry } from '../support/self-management.js';
import { setUpTestServer } from '../support/test-server.js';
import { openAuthenticatedSocket } from '../support/test-socket.js';

const server = setUpTestServer();

test('answers a replay with the stored entry and emits no second event', async () => {
  const { clinician, patient } = await server.createCareGroup();
  const socket = await openAuthenticatedSocket(server, clinician);
  const firstResponse = await putDiaryEntry(patient);

  const replayResponse = await putDiaryEntry(patient, { enteredOffline: true }, firstResponse.body.id);
  const { body: nextEntry } = await putDiaryEntry(patient);

  expect([firstResponse.status, replayResponse.status]).toEqual([201, 200]);
  expect(replayResponse.body).toEqual(firstResponse.body);
  expect(await socket.waitForFrame('diary.updated', 1)).toMatchObject({ entryId: nextEntry.id });
});

test('marks an edited entry', async () => {
  const { patient } = await server.createCareGroup();
  const { id } = (await putDiaryEntry(patient)).body;

  await putDiaryEntry(patient, { severity: 0 }, id);

  expect(await listOwnItems(patient, 'diary-entries')).toMatchObject([{ editedAt: expect.any(String), severity: 0 }]);
});

test('shows a clinician each earlier version once, latest first', async () => {
  const { clinician, patient } = await server.createCareGroup();
  const { id } = (await putDiaryEntry(patient, { severity: 9 })).body;

  for (const severity of [5, 5, 2]) {
    await putDiaryEntry(patient, { severity }, id);
  }

  expect((await clinician.strictApi.get(`/patients/${patient.id}/diary-entries`)).items).toMatchObject([
    { revisions: [{ severity: 5 }, { severity: 9 }], severity: 2 },
  ]);
});

test('shows a clinician a removed entry, marked as removed', async () => {
  const { clinician, patient } = await server.createCareGroup();
  const path = `/patients/${patient.id}/diary-entries`;

  await patient.strictApi.delete(`${path}/${(await putDiaryEntry(patient)).body.id}`);

  expect((await clinician.strictApi.get(path)).items).toMatchObject([
    { ...DIARY_ENTRY, removedAt: expect.any(String) },
  ]);
});

test("does not change another patient's entry with the same id", async () => {
  const { patient, team } = await server.createCareGroup();
  const { id } = (await putDiaryEntry(patient)).body;

  await putDiaryEntry(await server.createPatient(team), { text: 'Other' }, id);

  expect(await listOwnItems(patient, 'diary-entries')).toMatchObject([DIARY_ENTRY]);
});

test('hides a removed entry from the patient, and accepts the removal again', async () => {
  const { patient } = await server.createCareGroup();
  const path = `/patients/${patient.id}/diary-entries/${(await putDiaryEntry(patient)).body.id}`;

  await patient.strictApi.delete(path);

  expect((await patient.api.delete(path)).status).toBe(204);
  expect(await listOwnItems(patient, 'diary-entries')).toEqual([]);
});

test('stores symptoms as typed, without repeats', async () => {
  const { patient } = await server.createCareGroup();

  const { body } = await putDiaryEntry(patient, { symptoms: [' Pain', 'pain', '"Fuzzy", {head}', 'NULL'] });

  expect(body.symptoms).toEqual(['Pain', '"Fuzzy", {head}', 'NULL']);
});

test.each([
  ['severity 11', { severity: 11 }, 400],
  ['severity 2.5', { severity: 2.5 }, 400],
  ['5,001 characters', { text: 'a'.repeat(5001) }, 400],
  ['U+0000', { text: 'a\0b' }, 400],
  ['21 symptoms', { symptoms: Array.from({ length: 21 }, (_, index) => `Symptom ${index}`) }, 400],
  ['a future date', { date: '2999-01-01' }, 422],
])('refuses %s', async (_name, content, expectedStatus) => {
  const { patient } = await server.createCareGroup();

  expect((await putDiaryEntry(patient, content)).status).toBe(expectedStatus);
});

test('does not let a clinician write in the diary', async () => {
  const { clinician, patient } = await server.createCareGroup();

  const response = await clinician.api.put(`/patients/${patient.id}/diary-entries/${randomUUID()}`, DIARY_ENTRY);

  expect(response.status).toBe(403);
});

test('stores no entry when the audit row cannot be stored', async () => {
  const { patient } = await server.createCareGroup();

  await failAuditInserts(server);
  await putDiaryEntry(patient);

  expect(await listOwnItems(patient, 'diary-entries')).toEqual([]);
});

test('pages 1,000 entries that share dates, each once and latest first', async () => {
  const { clinician, patient } = await server.createCareGroup();
  const entries = [];
  let cursorParameter = '';

  await server.database.queryRow(sql`
    INSERT INTO diary_entries SELECT ${patient.id}, gen_random_uuid(), date '2026-01-01' + number % 7, '{}', 3, '', false,
      '2026-02-01' FROM generate_series(1, 1000) number`);
  do {
    const page = await clinician.strictApi.get(`/patients/${patient.id}/diary-entries?limit=150${cursorParameter}`);

    entries.push(...page.items);
    cursorParameter = page.nextCursor && `&cursor=${page.nextCursor}`;
  } while (cursorParameter);
  const dates = entries.map(({ date }) => date);

  expect([entries.length, new Set(entries.map(({ id }) => id)).size]).toEqual([1000, 1000]);
  expect(dates).toEqual(dates.toSorted().toReversed());
});
