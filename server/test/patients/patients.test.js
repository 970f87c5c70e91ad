import { beforeAll, describe, expect, test } from 'vitest';

import { sql } from '../../src/database/sql.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

describe('patient list', () => {
  const NAMES = ["Declan O'Neill", 'Fatima Al-Rashid', 'Margaret Hughes', 'Siân Pritchard'];
  let clinician;

  async function listNames(query) {
    const { items } = await clinician.strictApi.get(`/patients?${query}`);

    return items.map((patient) => patient.displayName);
  }

  beforeAll(async () => {
    const team = await server.createTeam();

    clinician = await server.createClinician(team);
    for (const [index, displayName] of NAMES.entries()) {
      await server.createPatient(team, { displayName, dob: `195${index}-03-02` });
    }
    await server.createCareGroup();
  });

  test("lists only the patients of the clinician's teams, by name", async () => {
    expect(await listNames('')).toEqual(NAMES);
  });

  test('continues from nextCursor', async () => {
    const { nextCursor } = await clinician.strictApi.get('/patients?limit=3');

    expect(await listNames(`cursor=${nextCursor}`)).toEqual(['Siân Pritchard']);
  });

  test.each([
    ['o’neill', ["Declan O'Neill"]],
    ['oneill', ["Declan O'Neill"]],
    ['SIAN', ['Siân Pritchard']],
    ['hughes, marg', ['Margaret Hughes']],
    ['al rashid', ['Fatima Al-Rashid']],
    ['1952-03-02', ['Margaret Hughes']],
    ['999 000 0026', ['Fatima Al-Rashid']],
    ['%', []],
  ])('search %j finds %j', async (search, expectedNames) => {
    expect(await listNames(`search=${encodeURIComponent(search)}`)).toEqual(expectedNames);
  });
});

describe("correcting a patient's details", () => {
  test('changes only the given fields', async () => {
    const { clinician, patient } = await server.createCareGroup();

    expect(await clinician.strictApi.patch(`/patients/${patient.id}`, { dob: '1949-02-03' })).toMatchObject({
      displayName: patient.displayName,
      dob: '1949-02-03',
    });
  });

  test('reports a changed email to the previous address', async () => {
    const { clinician, patient } = await server.createCareGroup();

    await clinician.strictApi.patch(`/patients/${patient.id}`, { email: server.generateEmail() });

    expect(server.mailer.listMessagesTo(patient.email)).toHaveLength(1);
  });

  test('sends no notice when the email is unchanged', async () => {
    const { clinician, patient } = await server.createCareGroup();

    await clinician.strictApi.patch(`/patients/${patient.id}`, { email: patient.email.toUpperCase() });

    expect(server.mailer.listMessagesTo(patient.email)).toEqual([]);
  });

  test('records an audit event', async () => {
    const { clinician, patient } = await server.createCareGroup();

    await clinician.strictApi.patch(`/patients/${patient.id}`, { phone: '07700 900123' });

    expect(
      await server.database.queryRows(sql`SELECT actor_id, action FROM audit_events WHERE patient_id = ${patient.id}`),
    ).toEqual([{ action: 'details.updated', actorId: clinician.id }]);
  });

  test('a patient cannot change their own date of birth', async () => {
    const { patient } = await server.createCareGroup();

    expect((await patient.api.patch('/users/current', { dob: '1950-01-01' })).status).toBe(400);
  });
});
