import { expect, test, vi } from 'vitest';

import { MINUTE_MS } from '../../src/time.js';
import { useFakeTimers } from '../support/instances.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer({ environment: { RATE_LIMIT_PER_MINUTE: '2' } });

const getCurrentUser = (user) => user.api.get('/users/current');

async function createLimitedGroup() {
  const group = await server.createCareGroup();

  useFakeTimers('Date', 'setTimeout', 'clearTimeout');
  await group.patient.strictApi.get('/users/current');
  await group.patient.strictApi.get('/users/current');
  return group;
}

test('answers 429 with Retry-After past the limit', async () => {
  const { patient } = await createLimitedGroup();

  vi.advanceTimersByTime(15_000);

  expect(await getCurrentUser(patient)).toMatchObject({
    body: { code: 'rate_limited' },
    headers: { 'retry-after': '45' },
    status: 429,
  });
});

test('counts each user separately', async () => {
  const { clinician } = await createLimitedGroup();

  expect((await getCurrentUser(clinician)).status).toBe(200);
});

test('accepts requests again after a minute', async () => {
  const { patient } = await createLimitedGroup();

  vi.advanceTimersByTime(MINUTE_MS);

  expect((await getCurrentUser(patient)).status).toBe(200);
});
