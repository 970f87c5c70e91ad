import { expect, test } from 'vitest';

import { sql } from '../../src/database/sql.js';
import { exportBundle, exportCsvRows, requestExport } from '../support/export.js';
import { createMonitoredPatient, reviewReadings, saveReading } from '../support/monitoring.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

test.each(['patient', 'clinician'])('audits an export by the %s', async (role) => {
  const group = await createMonitoredPatient(server);
  const { patient } = group;

  await requestExport(group[role], patient, 'format=csv');

  expect((await patient.strictApi.get(`/patients/${patient.id}/audit-events`)).items[0]).toMatchObject({
    action: 'readings.exported',
    actorId: group[role].id,
  });
});

test.each(['csv', 'fhir'])("leaves review notes out of a clinician's %s export", async (format) => {
  const group = await createMonitoredPatient(server);

  await reviewReadings(group, [await saveReading(group, { note: 'After breakfast' })], 'Suspect poor adherence');

  const { text } = await requestExport(group.clinician, group.patient, `format=${format}`);

  expect(text).toContain('After breakfast');
  expect(text).not.toContain('adherence');
});

test('exports each of 2,500 readings once when their times tie across batches', async () => {
  const { assignment, patient } = await createMonitoredPatient(server);

  await server.database.queryRow(sql`
    INSERT INTO readings (id, patient_id, assignment_id, value1, taken_at, flag, entered_offline, synced_at)
    SELECT gen_random_uuid(), ${patient.id}, ${assignment.id}, 20 + n / 10.0,
      timestamptz '2020-01-01T00:00Z' + n / 7 * interval '1 day', 'none', false, now()
    FROM generate_series(1, 2500) AS n`);

  const values = (await exportCsvRows(patient)).map((row) => row.Value);

  expect([values.length, new Set(values).size]).toEqual([2_500, 2_500]);
  expect((await exportBundle(patient)).entry).toHaveLength(2_501);
});

test('exports only readings taken since from', async () => {
  const group = await createMonitoredPatient(server);

  await saveReading(group, { takenAt: '2025-02-28T23:59:59Z', value1: 70 });
  await saveReading(group, { takenAt: '2025-03-01T00:00:00Z', value1: 71 });

  expect(await exportCsvRows(group.patient, 'from=2025-03-01T00:00:00Z')).toMatchObject([{ Value: '71' }]);
});

test.each(['', 'format=xml', 'format=csv&from=yesterday'])('refuses the query "%s" with 400', async (queryString) => {
  const { patient } = await server.createCareGroup();

  expect((await requestExport(patient, patient, queryString)).status).toBe(400);
});

test.each(['clinician', 'patient'])("answers 404 to another team's %s", async (role) => {
  const { patient } = await server.createCareGroup();
  const otherGroup = await server.createCareGroup();

  expect((await requestExport(otherGroup[role], patient, 'format=csv')).status).toBe(404);
});
