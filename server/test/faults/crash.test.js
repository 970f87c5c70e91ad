import { expect, test } from 'vitest';

import { sql } from '../../src/database/sql.js';
import { connectUser, startProcessInstance } from '../support/instances.js';
import { buildReading, createMonitoredPatient, listReadings, postReading } from '../support/monitoring.js';
import { setUpTestServer } from '../support/test-server.js';

const WRITER_COUNT = 8;
const ACKNOWLEDGED_COUNT_BEFORE_KILL = 40;

const server = setUpTestServer();

async function writeUntilKilled({ assignment, patient }) {
  const instance = await startProcessInstance(server.databaseUrl);
  const sentReadings = [];
  const acknowledgedIds = [];

  async function runWriter() {
    for (;;) {
      const reading = buildReading(assignment);

      sentReadings.push(reading);
      if ((await postReading(connectUser(instance, patient), reading).catch(() => null))?.status !== 201) {
        return;
      }
      if (acknowledgedIds.push(reading.id) === ACKNOWLEDGED_COUNT_BEFORE_KILL) {
        await instance.stop('SIGKILL');
      }
    }
  }

  await Promise.all(Array.from({ length: WRITER_COUNT }, runWriter));
  return { acknowledgedIds, sentReadings };
}

const listSortedIds = (readings) => readings.map((reading) => reading.id).sort();

test('keeps every acknowledged reading when the process is killed during writes', async () => {
  const group = await createMonitoredPatient(server);

  const { acknowledgedIds } = await writeUntilKilled(group);

  expect(acknowledgedIds.length).toBeGreaterThanOrEqual(ACKNOWLEDGED_COUNT_BEFORE_KILL);
  expect(listSortedIds(await listReadings(group.patient))).toEqual(expect.arrayContaining(acknowledgedIds));
});

test('stores and audits each reading once when all are retried after a kill', async () => {
  const group = await createMonitoredPatient(server);
  const { sentReadings } = await writeUntilKilled(group);

  await Promise.all(sentReadings.map((reading) => postReading(group.patient, reading)));

  expect(listSortedIds(await listReadings(group.patient))).toEqual(listSortedIds(sentReadings));
  expect(
    await server.database.queryRows(
      sql`SELECT id FROM audit_events WHERE patient_id = ${group.patient.id} AND action = 'readings.created'`,
    ),
  ).toHaveLength(sentReadings.length);
});
