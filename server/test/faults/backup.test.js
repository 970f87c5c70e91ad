import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';

import { createDatabaseIfMissing } from '../../dev/postgres.js';
import { connectUser, dropDatabaseAfterTest, startProcessInstance } from '../support/instances.js';
import {
  buildReading,
  createMonitoredPatient,
  postReading,
  reviewReadings,
  saveReading,
} from '../support/monitoring.js';
import { generateTestDatabaseUrl } from '../support/test-database.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

async function copyThroughDump(sourceUrl, targetUrl) {
  const runProgram = promisify(execFile);
  const dump = await runProgram('pg_dump', ['--format=custom', sourceUrl], {
    encoding: 'buffer',
    maxBuffer: 10_000_000,
  });
  const restorePromise = runProgram('pg_restore', ['--exit-on-error', '--no-owner', `--dbname=${targetUrl}`]);

  restorePromise.child.stdin.end(dump.stdout);
  await restorePromise;
}

test('serves the same records, and accepts new ones, from a dump restored into an empty database', async () => {
  const group = await createMonitoredPatient(server, { highAlert: 70, type: 'weight' });
  const { clinician, patient } = group;
  const restoredUrl = dropDatabaseAfterTest(generateTestDatabaseUrl());

  await reviewReadings(group, [await saveReading(group, { note: 'After Siân’s visit' })], 'Phoned');
  await createDatabaseIfMissing(restoredUrl);
  await copyThroughDump(server.databaseUrl, restoredUrl);

  const instance = await startProcessInstance(restoredUrl);

  for (const path of ['/patients', `/patients/${patient.id}/measure-assignments`, `/patients/${patient.id}/readings`]) {
    expect(await connectUser(instance, clinician).strictApi.get(path)).toEqual(await clinician.strictApi.get(path));
  }
  expect((await postReading(connectUser(instance, patient), buildReading(group.assignment))).status).toBe(201);
});
