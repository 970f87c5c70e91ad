import { beforeEach, expect, test, vi } from 'vitest';

import { sql } from '../../src/database/sql.js';
import { createLogger } from '../../src/logger.js';
import { NEW_PASSWORD, postRefresh, postReset, postSignIn, requestResetCode, signIn } from '../support/accounts.js';
import { buildReading, createMonitoredPatient, postReading } from '../support/monitoring.js';
import { setUpTestServer } from '../support/test-server.js';

const NOTE = 'dizzy after breakfast';

const logLines = [];
const logger = createLogger({ destination: { write: (line) => logLines.push(line) }, level: 'trace' });
const server = setUpTestServer({ logger });

beforeEach(() => {
  logLines.length = 0;
  vi.restoreAllMocks();
});

const listLoggedValues = (values) => values.filter((value) => logLines.join('').includes(value));

test('requests leave no name, reading, search term, password or token in the log', async () => {
  const { assignment, clinician, patient } = await createMonitoredPatient(server);
  const session = await signIn(server, patient);
  const jsonHeaders = { 'Content-Type': 'application/json' };

  await postRefresh(server, session);
  await postSignIn(server, { ...patient, password: 'wrong-password-1' });
  await server.api.post('/auth/sign-in', `{"password":"${patient.password}" broken`, jsonHeaders);
  await postReading(patient, buildReading(assignment, { note: NOTE, value1: 83.7 }));
  await postReading(patient, buildReading(assignment, { note: NOTE, value1: 837.5 }));
  await clinician.api.get('/patients?search=Hughes');

  const code = await requestResetCode(server, patient);

  await postReset(server, patient, code);

  expect(logLines.join('')).toContain('/patients/:patientId/readings');
  expect(
    listLoggedValues([
      ...['Hughes', patient.email, patient.dob, patient.patientIdentifier, NOTE, '83.7', '837.5'],
      ...[patient.password, 'wrong-password-1', NEW_PASSWORD, code],
      ...[patient.accessToken, session.accessToken, session.refreshToken],
    ]),
  ).toEqual([]);
});

test('a database error that quotes the row is logged without it', async () => {
  const { assignment, patient } = await createMonitoredPatient(server);

  await server.database.queryRow(sql`ALTER TABLE readings ADD CHECK (value1 <> 91.3)`);

  const response = await postReading(patient, buildReading(assignment, { note: NOTE, value1: 91.3 }));

  expect(response.status).toBe(500);
  expect(logLines.join('')).toContain('"code":"23514"');
  expect(listLoggedValues([NOTE, '91.3'])).toEqual([]);
});

test("an error's message and properties are not logged", async () => {
  const { patient } = await server.createCareGroup();
  const message = `rejected ${patient.email}\nMargaret Hughes 172/95 ${patient.accessToken}`;

  vi.spyOn(server.mailer, 'sendMail').mockRejectedValue(Object.assign(new Error(message), { response: message }));
  await server.api.post('/auth/forgot-password', { email: patient.email });

  await expect.poll(() => logLines.join(''), { timeout: 15_000 }).toContain('password email failed');
  expect(listLoggedValues([patient.email, 'Hughes', '172/95', patient.accessToken])).toEqual([]);
});
