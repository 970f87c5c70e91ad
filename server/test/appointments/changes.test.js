import { expect, test } from 'vitest';

import { sql } from '../../src/database/sql.js';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../src/time.js';
import { createBookedPatient } from '../support/appointments.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();
const REQUEST = { reason: 'My daughter cannot drive me' };

const getNextDay = (appointment) => addMilliseconds(appointment.start, DAY_MS).toISOString();

test('lets a patient cancel with exactly 24 hours left', async () => {
  const { appointment, path, patient } = await createBookedPatient(server);

  server.clock.setTime(appointment.changeDeadlineAt);

  expect(await patient.strictApi.post(`${path}/cancel`)).toMatchObject({ cancelledBy: 'patient', status: 'cancelled' });
});

test.each([
  ['cancel', undefined],
  ['request-reschedule', REQUEST],
])('refuses %s with 23.5 elapsed hours left across the clock change', async (action, body) => {
  server.clock.setTime('2027-03-27T08:30:00Z');

  const { path, patient } = await createBookedPatient(server, { start: '2027-03-28T08:00:00Z' });
  const response = await patient.api.post(`${path}/${action}`, body);

  expect(response.status).toBe(409);
  expect(response.body.message).toBe('Please phone your clinic');
  expect((await patient.strictApi.get(path)).status).toBe('booked');
});

test('applies no deadline to confirming or to a clinician', async () => {
  const { clinician, path, patient } = await createBookedPatient(server, { leadMs: HOUR_MS });

  expect((await patient.strictApi.post(`${path}/confirm`)).status).toBe('confirmed');
  expect((await clinician.strictApi.post(`${path}/cancel`)).status).toBe('cancelled');
});

test('answers a repeated cancellation with 200 after the deadline', async () => {
  const { appointment, path, patient } = await createBookedPatient(server);

  await patient.strictApi.post(`${path}/cancel`);
  server.clock.setTime(appointment.start);

  expect((await patient.api.post(`${path}/cancel`)).status).toBe(200);
});

test('keeps the original time after a reschedule request', async () => {
  const { appointment, path, patient } = await createBookedPatient(server);

  expect(await patient.strictApi.post(`${path}/request-reschedule`, REQUEST)).toMatchObject({
    rescheduleReason: REQUEST.reason,
    start: appointment.start,
    status: 'reschedule_requested',
  });
});

test('refuses a blank reschedule reason', async () => {
  const { path, patient } = await createBookedPatient(server);

  expect((await patient.api.post(`${path}/request-reschedule`, { reason: '  ' })).status).toBe(400);
});

test('withdraws a reschedule request when the patient confirms', async () => {
  const { path, patient } = await createBookedPatient(server);

  await patient.strictApi.post(`${path}/request-reschedule`, REQUEST);

  expect(await patient.strictApi.post(`${path}/confirm`)).toMatchObject({
    rescheduleReason: null,
    status: 'confirmed',
  });
});

test('restores the confirmation when a request is declined', async () => {
  const { clinician, path, patient } = await createBookedPatient(server);

  await patient.strictApi.post(`${path}/confirm`);
  await patient.strictApi.post(`${path}/request-reschedule`, REQUEST);

  expect(await clinician.strictApi.post(`${path}/decline-reschedule`)).toMatchObject({
    rescheduleDeclinedAt: expect.any(String),
    status: 'confirmed',
  });
});

test('answers the request and keeps the reminders when the appointment moves', async () => {
  const { appointment, clinician, path, patient } = await createBookedPatient(server);

  await patient.strictApi.put(`${path}/reminders`, { offsetsMin: [60, 1440] });
  await patient.strictApi.post(`${path}/request-reschedule`, REQUEST);

  expect(await clinician.strictApi.patch(path, { start: getNextDay(appointment) })).toMatchObject({
    reminderOffsetsMin: [1440, 60],
    rescheduleReason: null,
    start: getNextDay(appointment),
    status: 'booked',
  });
});

test('clears the room columns when the appointment moves', async () => {
  const { appointment, clinician, path } = await createBookedPatient(server);
  const condition = sql`WHERE id = ${appointment.id}`;

  await server.database.queryRow(
    sql`UPDATE appointments SET first_joined_at = start, room_occupied_until = start ${condition}`,
  );
  await clinician.strictApi.patch(path, { start: getNextDay(appointment) });

  expect(
    await server.database.queryRow(sql`SELECT first_joined_at, room_occupied_until FROM appointments ${condition}`),
  ).toEqual({ firstJoinedAt: null, roomOccupiedUntil: null });
});

test('keeps the confirmation when only the notes change', async () => {
  const { appointment, clinician, path, patient } = await createBookedPatient(server);

  await patient.strictApi.post(`${path}/confirm`);

  expect(
    await clinician.strictApi.patch(path, { notes: 'Bring your tablets', start: appointment.start }),
  ).toMatchObject({
    notes: 'Bring your tablets',
    status: 'confirmed',
  });
});

test('refuses to hand an appointment to a clinician of another team', async () => {
  const { clinician, path } = await createBookedPatient(server);
  const { clinician: outsider } = await server.createCareGroup();

  expect((await clinician.api.patch(path, { clinicianId: outsider.id })).body.code).toBe('clinician_not_bookable');
});

test('refuses to confirm or move a cancelled appointment', async () => {
  const { appointment, clinician, path, patient } = await createBookedPatient(server);

  await patient.strictApi.post(`${path}/cancel`);

  const responses = [
    await patient.api.post(`${path}/confirm`),
    await clinician.api.patch(path, { start: getNextDay(appointment) }),
  ];

  expect(responses.map((response) => response.body.code)).toEqual(Array(2).fill('appointment_cancelled'));
});

test('completes a cancelled appointment', async () => {
  const { clinician, path, patient } = await createBookedPatient(server);

  await patient.strictApi.post(`${path}/cancel`);

  expect(await clinician.strictApi.post(`${path}/complete`)).toMatchObject({ cancelledBy: null, status: 'completed' });
});

test('keeps a completion that is concurrent with a cancellation', async () => {
  const { clinician, path, patient } = await createBookedPatient(server);

  await Promise.all([patient.api.post(`${path}/cancel`), clinician.strictApi.post(`${path}/complete`)]);

  expect(await patient.strictApi.get(path)).toMatchObject({ cancelledBy: null, status: 'completed' });
});

test.each([[[30]], [[60, 60]]])('refuses the reminder offsets %j', async (offsetsMin) => {
  const { path, patient } = await createBookedPatient(server);

  expect((await patient.api.put(`${path}/reminders`, { offsetsMin })).status).toBe(400);
});

test('answers 404 to a patient and a clinician of another team', async () => {
  const { path } = await createBookedPatient(server);
  const outsiders = await server.createCareGroup();
  const responses = [
    await outsiders.patient.api.get(path),
    await outsiders.patient.api.put(`${path}/reminders`, { offsetsMin: [] }),
    await outsiders.clinician.api.post(`${path}/cancel`),
  ];

  expect(responses.map((response) => response.status)).toEqual([404, 404, 404]);
});

test('audits each change once', async () => {
  const { clinician, path, patient } = await createBookedPatient(server);

  await patient.strictApi.post(`${path}/confirm`);
  await patient.strictApi.post(`${path}/confirm`);
  await clinician.strictApi.post(`${path}/complete`);

  const rows = await server.database.queryRows(
    sql`SELECT action FROM audit_events WHERE patient_id = ${patient.id} ORDER BY id`,
  );

  expect(rows.map((row) => row.action)).toEqual([
    'appointments.booked',
    'appointments.confirmed',
    'appointments.completed',
  ]);
});
