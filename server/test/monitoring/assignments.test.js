import { expect, test } from 'vitest';

import {
  assignMeasure,
  createMonitoredPatient,
  listAssignments,
  saveReading,
  updateAssignment,
} from '../support/monitoring.js';
import { setUpTestServer } from '../support/test-server.js';

const CUSTOM_MEASURE = { label: 'Peak flow', maxValue: 800, minValue: 50, type: 'custom', unit: 'L/min' };

const server = setUpTestServer();

function postAssignment({ clinician, patient }, fields) {
  return clinician.api.post(`/patients/${patient.id}/measure-assignments`, { frequency: 'daily', ...fields });
}

test('sends the unit, ranges and precision with an assignment', async () => {
  const { assignment } = await createMonitoredPatient(server, { type: 'bp' });

  expect(assignment).toMatchObject({
    active: true,
    decimalPlaces: 0,
    diastolicMaxValue: 160,
    diastolicMinValue: 30,
    maxValue: 260,
    minValue: 60,
    unit: 'mmHg',
  });
});

test('lists the seven measure types', async () => {
  const { clinician } = await server.createCareGroup();

  const { items } = await clinician.strictApi.get('/measure-types');

  expect(items.map((item) => item.type)).toEqual(['bp', 'weight', 'pain', 'spo2', 'glucose', 'temperature', 'custom']);
});

test.each([
  ['another unit for a built-in type', { type: 'weight', unit: 'lb' }, 'unit'],
  ['equal thresholds', { highAlert: 80, lowAlert: 80, type: 'weight' }, 'lowAlert'],
  ['a threshold outside the range', { highAlert: 1600, type: 'bp' }, 'highAlert'],
  ['reversed diastolic thresholds', { diastolicHighAlert: 50, diastolicLowAlert: 90, type: 'bp' }, 'diastolicLowAlert'],
  ['a diastolic threshold for weight', { diastolicHighAlert: 90, type: 'weight' }, 'diastolicHighAlert'],
  ['a custom measure with an empty range', { ...CUSTOM_MEASURE, maxValue: 50 }, 'maxValue'],
  ...['label', 'unit', 'minValue', 'maxValue'].map((field) => [
    `a custom measure without ${field}`,
    { ...CUSTOM_MEASURE, [field]: undefined },
    field,
  ]),
])('refuses %s', async (_name, fields, expectedField) => {
  const group = await server.createCareGroup();

  const response = await postAssignment(group, fields);

  expect(response).toMatchObject({ body: { fields: { [expectedField]: expect.any(String) } }, status: 422 });
  expect(await listAssignments(group.patient)).toEqual([]);
});

test('creates one assignment when a built-in type is assigned twice at once', async () => {
  const group = await server.createCareGroup();

  const responses = await Promise.all([1, 2].map(() => postAssignment(group, { type: 'weight' })));

  expect(responses.map((response) => response.status).sort()).toEqual([201, 409]);
});

test('allows several custom measures', async () => {
  const group = await createMonitoredPatient(server, CUSTOM_MEASURE);

  expect((await postAssignment(group, { ...CUSTOM_MEASURE, label: 'Fluid intake' })).status).toBe(201);
});

test('lists a deactivated assignment after the one that replaces it', async () => {
  const group = await createMonitoredPatient(server);

  await updateAssignment(group, { active: false });
  const replacement = await assignMeasure(group, { type: 'weight' });

  expect(await listAssignments(group.patient)).toMatchObject([
    { active: true, id: replacement.id },
    { active: false, id: group.assignment.id },
  ]);
});

test('refuses to reactivate an assignment that has been replaced', async () => {
  const group = await createMonitoredPatient(server);

  await updateAssignment(group, { active: false });
  await assignMeasure(group, { type: 'weight' });

  expect((await updateAssignment(group, { active: true })).status).toBe(409);
});

test('accepts and flags a late reading for a deactivated assignment', async () => {
  const group = await createMonitoredPatient(server, { highAlert: 70, type: 'weight' });

  await updateAssignment(group, { active: false });

  expect(await saveReading(group)).toMatchObject({ flag: 'high' });
});

test('removes a threshold that is set to null and keeps one that is omitted', async () => {
  const group = await createMonitoredPatient(server, { highAlert: 90, lowAlert: 60, type: 'weight' });

  expect((await updateAssignment(group, { lowAlert: null })).body).toMatchObject({ highAlert: 90, lowAlert: null });
});

test('refuses a threshold that conflicts with a stored one', async () => {
  const group = await createMonitoredPatient(server, { highAlert: 90, type: 'weight' });

  expect((await updateAssignment(group, { lowAlert: 95 })).status).toBe(422);
  expect(await listAssignments(group.patient)).toMatchObject([{ lowAlert: null }]);
});

test("hides an assignment from another team's clinician", async () => {
  const { assignment } = await createMonitoredPatient(server);
  const { clinician } = await server.createCareGroup();

  expect((await updateAssignment({ assignment, clinician }, { active: false })).status).toBe(404);
});
