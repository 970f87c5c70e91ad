import { expect, test } from 'vitest';

import { runStatement } from '../../dev/postgres.js';
import { sql } from '../../src/database/sql.js';
import { createLogger } from '../../src/logger.js';
import { failAuditInserts } from '../support/audit-faults.js';
import {
  buildReading,
  createMonitoredPatient,
  listAssignments,
  listReadings,
  markReadingInError,
  postReading,
  reviewReadings,
  saveReading,
  updateAssignment,
} from '../support/monitoring.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer({ logger: createLogger({ level: 'silent' }) });

function listAuditRows(patient) {
  return server.database.queryRows(sql`
    SELECT action, actor_id, occurred_at FROM audit_events
    WHERE patient_id = ${patient.id} ORDER BY id`);
}

test('records each change with its actor', async () => {
  const group = await createMonitoredPatient(server);
  const { clinician, patient } = group;
  const reading = await saveReading(group);

  await reviewReadings(group, [reading]);
  await markReadingInError(patient, reading);
  await updateAssignment(group, { active: false });

  expect(await listAuditRows(patient)).toMatchObject([
    { action: 'readings.assigned', actorId: clinician.id },
    { action: 'readings.created', actorId: patient.id },
    { action: 'readings.reviewed', actorId: clinician.id },
    { action: 'readings.corrected', actorId: patient.id },
    { action: 'readings.reassigned', actorId: clinician.id },
  ]);
});

test('records every one of many concurrent views for its own clinician and patient', async () => {
  const groups = [await server.createCareGroup(), await server.createCareGroup()];
  const occurredAt = '2027-06-14T09:00:00.123Z';

  server.clock.setTime(occurredAt);
  await Promise.all(
    Array.from({ length: 20 }, (_, index) => listReadings(groups[index % 2].clinician, groups[index % 2].patient)),
  );

  for (const { clinician, patient } of groups) {
    expect(await listAuditRows(patient)).toEqual(
      Array(10).fill({ action: 'readings.viewed', actorId: clinician.id, occurredAt }),
    );
  }
});

test("records neither the patient's own view nor a refused one", async () => {
  const { patient } = await server.createCareGroup();
  const { clinician: otherClinician } = await server.createCareGroup();

  await listReadings(patient);

  expect((await otherClinician.api.get(`/patients/${patient.id}/readings`)).status).toBe(404);
  expect(await listAuditRows(patient)).toEqual([]);
});

test('shows no readings while the view cannot be recorded, and recovers', async () => {
  const { clinician, patient } = await server.createCareGroup();
  const getReadings = () => clinician.api.get(`/patients/${patient.id}/readings`);
  const removeFault = await failAuditInserts(server);

  expect((await getReadings()).status).toBe(503);
  await removeFault();

  expect((await getReadings()).status).toBe(200);
  expect(await listAuditRows(patient)).toHaveLength(1);
});

test('commits no change without its audit row', async () => {
  const group = await createMonitoredPatient(server);
  const reading = await saveReading(group);
  const expectedAssignments = await listAssignments(group.patient);

  await failAuditInserts(server);
  const responses = [
    await postReading(group.patient, buildReading(group.assignment)),
    await reviewReadings(group, [reading]),
    await markReadingInError(group.patient, reading),
    await updateAssignment(group, { active: false }),
  ];

  expect(responses.map((response) => response.status)).toEqual([503, 503, 503, 503]);
  expect(await listAssignments(group.patient)).toEqual(expectedAssignments);
});

test.each(["UPDATE audit_events SET action = ''", 'DELETE FROM audit_events', 'TRUNCATE audit_events'])(
  'refuses %s',
  async (statement) => {
    await expect(runStatement(server.databaseUrl, statement)).rejects.toThrow('append-only');
  },
);
