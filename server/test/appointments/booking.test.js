import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/time.js';
import { bookAppointment, buildBooking, createBookedPatient } from '../support/appointments.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

function postBooking({ clinician, patient }, fields) {
  return clinician.api.post(`/patients/${patient.id}/appointments`, buildBooking(server, clinician, fields));
}

async function listIds(patient, query = '') {
  const page = await patient.strictApi.get(`/patients/${patient.id}/appointments${query}`);

  return page.items.map((appointment) => appointment.id);
}

test('sends the change deadline and join window with a video appointment', async () => {
  server.clock.setTime('2027-03-01T09:00:00Z');

  const response = await postBooking(await server.createCareGroup(), { start: '2027-03-28T09:00:00+01:00' });

  expect(response.status).toBe(201);
  expect(response.body).toMatchObject({
    changeDeadlineAt: '2027-03-27T08:00:00.000Z',
    clinicianName: 'Dr Amara Okafor',
    hasJoined: false,
    joinClosesAt: '2027-03-28T08:20:00.000Z',
    joinOpensAt: '2027-03-28T07:50:00.000Z',
    status: 'booked',
    videoRoom: expect.any(String),
  });
});

test('sends no room or join window with a phone appointment', async () => {
  const { appointment } = await createBookedPatient(server, { mode: 'phone' });

  expect(appointment).toMatchObject({ joinClosesAt: null, joinOpensAt: null, videoRoom: null });
});

test('trims the location and stores blank notes as null', async () => {
  const { appointment } = await createBookedPatient(server, { location: ' Room 4 ', mode: 'in_person', notes: ' ' });

  expect(appointment).toMatchObject({ location: 'Room 4', notes: null });
});

test('stores one appointment when a booking is posted twice', async () => {
  const group = await server.createCareGroup();
  const booking = buildBooking(server, group.clinician, { id: randomUUID() });
  const responses = await Promise.all([postBooking(group, booking), postBooking(group, booking)]);

  expect(responses.map((response) => response.status).sort()).toEqual([200, 201]);
  expect(await listIds(group.patient)).toEqual([booking.id]);
});

test("refuses the id of another patient's appointment", async () => {
  const { appointment } = await createBookedPatient(server);
  const response = await postBooking(await server.createCareGroup(), { id: appointment.id });

  expect(response.body.code).toBe('id_conflict');
});

test.each([
  ['has ended', { leadMs: -HOUR_MS }, 'start'],
  ['is 6 years ahead', { leadMs: 6 * 365 * DAY_MS }, 'start'],
  ['lasts 0 minutes', { durationMin: 0 }, 'durationMin'],
  ['has an unknown clinician', { clinicianId: randomUUID() }, 'clinicianId'],
])('names the field of a booking that %s', async (_description, fields, expectedField) => {
  const response = await postBooking(await server.createCareGroup(), fields);

  expect(Object.keys(response.body.fields)).toEqual([expectedField]);
});

test('accepts a booking that started a minute ago', async () => {
  const response = await postBooking(await server.createCareGroup(), { leadMs: -MINUTE_MS });

  expect(response.status).toBe(201);
});

test('refuses a clinician of another team', async () => {
  const { clinician: outsider } = await server.createCareGroup();
  const response = await postBooking(await server.createCareGroup(), { clinicianId: outsider.id });

  expect(response.body.code).toBe('clinician_not_bookable');
});

test('refuses a revoked patient', async () => {
  const group = await server.createCareGroup();

  await group.clinician.strictApi.post(`/users/${group.patient.id}/revoke`);

  expect((await postBooking(group)).body.code).toBe('patient_not_bookable');
});

test('lists upcoming appointments soonest first and past ones latest first', async () => {
  const group = await server.createCareGroup();
  const ids = [];

  for (const dayCount of [1, 2, 5, 6]) {
    ids.push((await bookAppointment(server, group, { leadMs: dayCount * DAY_MS })).id);
  }
  server.clock.advanceTime(3 * DAY_MS);
  await server.runJobs();

  expect(await listIds(group.patient, '?period=upcoming')).toEqual([ids[2], ids[3]]);
  expect(await listIds(group.patient, '?period=past')).toEqual([ids[1], ids[0]]);
});

test('lists a cancelled appointment as upcoming until its start', async () => {
  const { appointment, path, patient } = await createBookedPatient(server);

  await patient.strictApi.post(`${path}/cancel`);
  expect(await listIds(patient, '?period=upcoming')).toEqual([appointment.id]);

  server.clock.setTime(appointment.start);
  expect(await listIds(patient, '?period=past')).toEqual([appointment.id]);
});

test('pages through appointments that share a start', async () => {
  const { appointment, ...group } = await createBookedPatient(server);
  const other = await bookAppointment(server, group, { start: appointment.start });
  const firstPage = await group.patient.strictApi.get(`/patients/${group.patient.id}/appointments?limit=1`);
  const secondPageIds = await listIds(group.patient, `?limit=1&cursor=${firstPage.nextCursor}`);

  expect([firstPage.items[0].id, ...secondPageIds]).toEqual([appointment.id, other.id].sort());
});

test("offers only the active clinicians of the patient's team", async () => {
  const { clinician, patient, team } = await server.createCareGroup();

  await server.createClinician(team, { status: 'revoked' });
  await server.createCareGroup();

  const { items } = await clinician.strictApi.get(`/patients/${patient.id}/clinicians`);

  expect(items).toEqual([{ displayName: clinician.displayName, id: clinician.id }]);
});

test("lists the times of a clinician's open appointments in a period", async () => {
  server.clock.setTime('2027-03-01T09:00:00Z');

  const { appointment, ...group } = await createBookedPatient(server, { start: '2027-03-09T23:50:00Z' });
  const cancelled = await bookAppointment(server, group, { start: '2027-03-10T10:00:00Z' });

  await bookAppointment(server, group, { start: '2027-03-11T00:00:00Z' });
  await group.clinician.strictApi.post(`/appointments/${cancelled.id}/cancel`);

  const { items } = await group.clinician.strictApi.get(
    `/patients/${group.patient.id}/clinicians/${group.clinician.id}/busy-periods?${new URLSearchParams({
      from: '2027-03-10T00:00:00Z',
      to: '2027-03-11T00:00:00Z',
    })}`,
  );

  expect(items).toEqual([{ appointmentId: appointment.id, end: '2027-03-10T00:10:00.000Z', start: appointment.start }]);
});
