import { expect, onTestFinished, test } from 'vitest';

import { runStatement } from '../../dev/postgres.js';
import { createLogger } from '../../src/logger.js';
import { failAuditInserts } from '../support/audit-faults.js';
import { requestExport } from '../support/export.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer({ logger: createLogger({ level: 'silent' }) });

test('sends no file when the export cannot be audited', async () => {
  const { patient } = await server.createCareGroup();

  await failAuditInserts(server);

  expect((await requestExport(patient, patient, 'format=csv')).status).toBe(503);
});

test('fails the download when a batch cannot be read', async () => {
  const { patient } = await server.createCareGroup();

  await runStatement(server.databaseUrl, 'ALTER TABLE readings RENAME TO hidden_readings');
  onTestFinished(() => runStatement(server.databaseUrl, 'ALTER TABLE hidden_readings RENAME TO readings'));

  await expect(requestExport(patient, patient, 'format=csv')).rejects.toMatchObject({ code: 'ECONNRESET' });
});
