import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../server/src/time.js';
import { bookAppointment, createBookedPatient } from '../../server/test/support/appointments.js';
import { enterStart, openAppointment, pressButton } from '../support/appointments.js';
import { callFake, expect, getVisibleText, test } from '../support/fixtures.js';

const getTabPath = (patient) => `/patients/${patient.id}?tab=appointments`;
const getStatusChip = (page, label) => getVisibleText(page, label, { exact: true });
const getPhoneDialog = (phone) => phone.getByRole('dialog', { name: 'Please phone your clinic' });

test('acceptance check 9: late cancel, "Please phone your clinic" shows with the number', async ({
  openPhone,
  server,
}) => {
  const { path, patient, team } = await createBookedPatient(server, { leadMs: 12 * HOUR_MS });
  const phone = await openPhone(patient);

  await openAppointment(phone);
  await pressButton(phone, 'Cancel appointment');

  await expect(getPhoneDialog(phone)).toContainText(team.phone);
  expect((await patient.strictApi.get(path)).status).toBe('booked');
});

test('a deadline that passes while the Cancel dialog is open asks the patient to phone', async ({
  openPhone,
  server,
}) => {
  const { path, patient } = await createBookedPatient(server, { leadMs: DAY_MS + 5 * MINUTE_MS });
  const phone = await openPhone(patient);

  await openAppointment(phone);
  await pressButton(phone, 'Cancel appointment');
  await phone.getByRole('dialog', { name: 'Cancel this appointment?' }).waitFor();
  server.clock.advanceTime(6 * MINUTE_MS);
  await pressButton(phone, 'Yes, cancel');

  await expect(getPhoneDialog(phone)).toBeVisible();
  expect((await patient.strictApi.get(path)).status).toBe('booked');
});

test('offline, cancel and reschedule need a connection and the reason is kept', async ({ openPhone, server }) => {
  const { path, patient } = await createBookedPatient(server);
  const phone = await openPhone(patient);

  await openAppointment(phone);
  await callFake(phone, 'network', 'setOffline', true);
  await pressButton(phone, 'Cancel appointment');
  await pressButton(phone, 'Yes, cancel');
  await expect(phone.getByRole('dialog', { name: 'Connection needed' })).toBeVisible();
  await pressButton(phone, 'Close');
  await pressButton(phone, 'Request reschedule');
  await phone.getByRole('textbox').fill('I am away that week');
  await pressButton(phone, 'Send request');
  await expect(getVisibleText(phone, 'Connection needed')).toBeVisible();
  await callFake(phone, 'network', 'setOffline', false);
  await pressButton(phone, 'Retry');

  await expect(getVisibleText(phone, 'This appointment still stands')).toBeVisible();
  expect((await patient.strictApi.get(path)).rescheduleReason).toBe('I am away that week');
});

test('a booking reaches Home, and its confirmation and completion reach the other side', async ({
  openPhone,
  openTablet,
  server,
}) => {
  const { clinician, patient } = await server.createCareGroup();
  const phone = await openPhone(patient);
  const tablet = await openTablet(clinician, { path: getTabPath(patient) });

  await expect(getVisibleText(phone, 'No appointments booked')).toBeVisible();
  await pressButton(tablet, 'Book appointment');
  await enterStart(tablet, Date.now() + 40 * DAY_MS);
  await tablet.getByRole('radio', { name: 'In person' }).click();
  await tablet.getByRole('textbox', { name: 'Where' }).fill('Outpatients, Level 2');
  await pressButton(tablet, 'Book appointment');
  await pressButton(phone, /In person, Booked/);
  await expect(getVisibleText(phone, 'Outpatients, Level 2')).toBeVisible();
  await pressButton(phone, 'Confirm appointment');
  await expect(getStatusChip(tablet, 'Confirmed')).toBeVisible();
  await pressButton(tablet, /^Mark completed,/);
  await tablet.getByRole('dialog').getByRole('button', { name: 'Mark completed' }).click();

  await expect(getStatusChip(phone, 'Completed')).toBeVisible();
});

test('rebooking warns about an overlap, then answers the request', async ({ openTablet, server }) => {
  const { appointment, clinician, path, patient, team } = await createBookedPatient(server);
  const otherGroup = { clinician, patient: await server.createPatient(team) };
  const otherAppointment = await bookAppointment(server, otherGroup, { leadMs: 5 * DAY_MS });

  await patient.strictApi.post(`${path}/request-reschedule`, { reason: 'I am away that day' });

  const tablet = await openTablet(clinician, {
    path: `/patients/${patient.id}/appointment?appointmentId=${appointment.id}`,
  });

  await expect(getVisibleText(tablet, 'I am away that day')).toBeVisible();
  await enterStart(tablet, otherAppointment.start);
  await pressButton(tablet, 'Save changes');
  await tablet.getByRole('dialog', { name: 'This overlaps another appointment' }).waitFor();
  expect((await patient.strictApi.get(path)).start).toBe(appointment.start);
  await pressButton(tablet, 'Book anyway');
  await getVisibleText(tablet, 'Appointment updated').waitFor();

  expect(await patient.strictApi.get(path)).toMatchObject({
    start: `${otherAppointment.start.slice(0, 16)}:00.000Z`,
    status: 'booked',
  });
});

test('a booking that is edited after its response was lost is stored once', async ({ openTablet, server }) => {
  const { clinician, patient } = await server.createCareGroup();
  const tablet = await openTablet(clinician, { path: `/patients/${patient.id}/appointment` });

  await tablet.route(/\/api\/v1\/patients\/[^/]+\/appointments$/, (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await enterStart(tablet, Date.now() + 3 * DAY_MS);
  await pressButton(tablet, 'Book appointment');
  await getVisibleText(tablet, 'Connection needed').waitFor();
  await tablet.getByRole('radio', { name: 'Phone' }).click();
  await pressButton(tablet, 'Book appointment');
  await getVisibleText(tablet, 'Appointment booked').waitFor();

  expect((await patient.strictApi.get(`/patients/${patient.id}/appointments`)).items).toMatchObject([
    { mode: 'phone' },
  ]);
});

test('a request declined on the form is explained to the patient', async ({ openPhone, openTablet, server }) => {
  const { clinician, path, patient } = await createBookedPatient(server);

  await patient.strictApi.post(`${path}/request-reschedule`, { reason: 'I am away that day' });

  const phone = await openPhone(patient);
  const tablet = await openTablet(clinician, { path: getTabPath(patient) });

  await openAppointment(phone);
  await pressButton(tablet, /^Rebook/);
  await tablet.getByLabel('Date and time').waitFor();
  await pressButton(tablet, /^Decline request/);
  await tablet.getByRole('dialog').getByRole('button', { name: 'Decline' }).click();

  await expect(getVisibleText(tablet, 'Reschedule request declined')).toBeVisible();
  await expect(getVisibleText(phone, 'Your team could not move this appointment')).toBeVisible();
});

test('a detail left open follows the join window', async ({ openPhone, server }) => {
  const { patient } = await createBookedPatient(server, { leadMs: 15 * MINUTE_MS });
  const phone = await openPhone(patient, { prepare: (page) => page.clock.install() });
  const joinButton = phone.getByRole('button', { name: /^Join/ }).filter({ visible: true });

  async function advanceTime(milliseconds) {
    server.clock.advanceTime(milliseconds);
    await phone.clock.fastForward(milliseconds);
  }

  await openAppointment(phone);
  await expect(joinButton).toBeDisabled();
  await advanceTime(6 * MINUTE_MS);
  await expect(joinButton).toBeEnabled();
  await advanceTime(30 * MINUTE_MS);

  await expect(joinButton).toBeHidden();
});
