import { expect, test } from 'vitest';

import { sql } from '../../src/database/sql.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

const listDevices = ({ id }) =>
  server.database.queryRows(sql`SELECT push_interest_id, platform FROM devices WHERE user_id = ${id}`);

test('keeps the latest device of a login', async () => {
  const { patient } = await server.createCareGroup();

  await patient.strictApi.post('/devices', { platform: 'ios', pushInterestId: 'first' });
  await patient.strictApi.post('/devices', { platform: 'ios', pushInterestId: 'second' });

  expect(await listDevices(patient)).toEqual([{ platform: 'ios', pushInterestId: 'second' }]);
});

test('deletes the device at sign-out', async () => {
  const { patient } = await server.createCareGroup();

  await patient.strictApi.post('/devices', { platform: 'android', pushInterestId: 'first' });
  await patient.strictApi.post('/auth/sign-out', { refreshToken: patient.refreshToken });

  expect(await listDevices(patient)).toEqual([]);
});
