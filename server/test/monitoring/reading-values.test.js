import { describe, expect, test } from 'vitest';

import { buildReading, createMonitoredPatient, listReadings, postReading } from '../support/monitoring.js';
import { setUpTestServer } from '../support/test-server.js';

const CUSTOM_MEASURE = { label: 'Peak flow', maxValue: 800, minValue: -5, type: 'custom', unit: 'L/min' };

const server = setUpTestServer();

async function postValues(type, fields) {
  const { assignment, patient } = await createMonitoredPatient(server, type === 'custom' ? CUSTOM_MEASURE : { type });
  const response = await postReading(patient, buildReading(assignment, fields));

  return { body: response.body, status: response.status, storedReadings: await listReadings(patient) };
}

describe.each([
  { above: 350.1, below: 19.9, max: 350, min: 20, precise: 72.4, tooPrecise: 72.45, type: 'weight' },
  { above: 11, below: -1, max: 10, min: 0, precise: 5, tooPrecise: 5.5, type: 'pain' },
  { above: 101, below: 49, max: 100, min: 50, precise: 97, tooPrecise: 97.5, type: 'spo2' },
  { above: 35.1, below: 0.9, max: 35, min: 1, precise: 2.8, tooPrecise: 2.85, type: 'glucose' },
  { above: 43.1, below: 32.9, max: 43, min: 33, precise: 36.6, tooPrecise: 36.65, type: 'temperature' },
  { above: 800.01, below: -5.01, max: 800, min: -5, precise: 1.15, tooPrecise: 1.155, type: 'custom' },
])('$type', ({ above, below, max, min, precise, tooPrecise, type }) => {
  test.each([min, precise, max])('stores %d exactly', async (value1) => {
    expect(await postValues(type, { value1 })).toMatchObject({ status: 201, storedReadings: [{ value1 }] });
  });

  test.each([below, above])('refuses %d with the range and the advice', async (value1) => {
    const message = `Enter a number from ${min} to ${max}. If this reading is correct, contact your healthcare provider or emergency services.`;

    expect(await postValues(type, { value1 })).toMatchObject({
      body: { fields: { value1: message } },
      status: 422,
      storedReadings: [],
    });
  });

  test(`refuses ${tooPrecise} instead of rounding it`, async () => {
    expect(await postValues(type, { value1: tooPrecise })).toMatchObject({ status: 422, storedReadings: [] });
  });
});

describe('blood pressure', () => {
  test.each([
    [260, 160],
    [60, 30],
  ])('stores %i/%i', async (value1, value2) => {
    expect((await postValues('bp', { value1, value2 })).storedReadings).toMatchObject([{ value1, value2 }]);
  });

  test.each([
    [261, 100, 'value1'],
    [59, 40, 'value1'],
    [120.5, 80, 'value1'],
    [200, 161, 'value2'],
    [120, 29, 'value2'],
    [120, 80.5, 'value2'],
    [100, 100, 'value2'],
    [120, 130, 'value2'],
    [120, null, 'value2'],
  ])('refuses %s/%s at %s', async (value1, value2, field) => {
    expect(await postValues('bp', { value1, value2 })).toMatchObject({
      body: { fields: { [field]: expect.any(String) } },
      status: 422,
      storedReadings: [],
    });
  });
});

test.each(['', '5', '12st', null, undefined, true])('refuses value1 %j without converting it', async (value1) => {
  expect(await postValues('pain', { value1 })).toMatchObject({
    body: { fields: { value1: expect.any(String) } },
    status: 400,
    storedReadings: [],
  });
});

test('refuses a second value for a measure that has one', async () => {
  expect(await postValues('weight', { value2: 60 })).toMatchObject({ status: 422, storedReadings: [] });
});

describe('note', () => {
  test.each([
    [' After "breakfast" \\ 😀\n<b>\'; -- ', 'After "breakfast" \\ 😀\n<b>\'; --'],
    ['  ', null],
  ])('stores %j as %j', async (note, expectedNote) => {
    expect((await postValues('weight', { note })).storedReadings).toMatchObject([{ note: expectedNote }]);
  });

  test('refuses more than 1,000 characters and names the limit', async () => {
    const { body } = await postValues('weight', { note: 'a'.repeat(1_001) });

    expect(body.fields).toEqual({ note: 'Use 1,000 characters or fewer' });
  });

  test('refuses U+0000, which PostgreSQL cannot store', async () => {
    expect(await postValues('weight', { note: 'a\u0000b' })).toMatchObject({ status: 400, storedReadings: [] });
  });
});

describe('takenAt', () => {
  const NOW = '2027-06-14T09:00:00.000Z';

  test.each([
    ['2027-06-14T09:30:00+01:00', '2027-06-14T08:30:00.000Z'],
    ['2027-06-14T08:59:59.007Z', '2027-06-14T08:59:59.007Z'],
    ['2027-06-14T09:05:00.000Z', NOW],
  ])('stores %s as %s', async (takenAt, expectedTakenAt) => {
    server.clock.setTime(NOW);

    expect((await postValues('weight', { takenAt })).body).toMatchObject({ syncedAt: NOW, takenAt: expectedTakenAt });
  });

  test.each([
    ['2027-06-14T09:05:00.001Z', 422],
    ['2027-02-30T09:00:00Z', 400],
    ['2027-06-14T08:00:00', 400],
  ])('refuses %s', async (takenAt, status) => {
    server.clock.setTime(NOW);

    expect(await postValues('weight', { takenAt })).toMatchObject({
      body: { fields: { takenAt: expect.any(String) } },
      status,
      storedReadings: [],
    });
  });
});
