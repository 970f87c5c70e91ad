import { DAY_MS, MINUTE_MS } from '../../server/src/time.js';
import { bookAppointment } from '../../server/test/support/appointments.js';
import { enterStart, openAppointment, pressButton } from '../support/appointments.js';
import { captureScreen, failRequests, stallRequests, test } from '../support/capture.js';
import { callFake, getVisibleText } from '../support/fixtures.js';

const LIST_PATTERN = /\/api\/v1\/patients\/[^/]+\/appointments/;

const capture = (page, name) => captureScreen(page, `appointments/${name}`);
const selectTab = (page, name) => page.getByRole('tab', { name }).click();

test('patient lists and details', async ({ openPhone, sample, server }) => {
  await server.runJobs();

  const phone = await openPhone(sample.patients.margaret);

  await getVisibleText(phone, 'Next appointment').scrollIntoViewIfNeeded();
  await capture(phone, 'home');
  await selectTab(phone, 'Appointments');
  await capture(phone, 'upcoming');
  await openAppointment(phone, /Video/);
  await capture(phone, 'detail-video');
  await pressButton(phone, 'Cancel appointment');
  await capture(phone, 'late-change');
  await pressButton(phone, 'Close');
  await pressButton(phone, 'Back');
  await openAppointment(phone, /In person/);
  await phone.getByRole('checkbox', { name: '1 day' }).click();
  await phone.getByRole('checkbox', { name: '1 hour' }).click();
  await capture(phone, 'detail-in-person');
  await pressButton(phone, 'Cancel appointment');
  await capture(phone, 'cancel');
  await callFake(phone, 'network', 'setOffline', true);
  await pressButton(phone, 'Yes, cancel');
  await capture(phone, 'cancel-offline');
  await pressButton(phone, 'Close');
  await callFake(phone, 'network', 'setOffline', false);
  await pressButton(phone, 'Back');
  await selectTab(phone, 'Past');
  await capture(phone, 'past');
  await pressButton(phone, /Cancelled/);
  await capture(phone, 'detail-cancelled');
});

test('patient request with long content', async ({ openPhone, server }) => {
  const group = await server.createCareGroup();
  const host = await server.createClinician(group.team, {
    displayName: 'Professor Alexandra Featherstonehaugh-Smythe',
  });
  const { id } = await bookAppointment(server, group, { clinicianId: host.id, leadMs: 400 * DAY_MS, mode: 'phone' });
  const phone = await openPhone(group.patient);

  await callFake(phone, 'notifications', 'setPermission', 'denied');
  await openAppointment(phone);
  await phone.getByRole('checkbox', { name: '1 week' }).click();
  await getVisibleText(phone, 'Open settings').scrollIntoViewIfNeeded();
  await capture(phone, 'detail-denied');
  await pressButton(phone, 'Request reschedule');
  await pressButton(phone, 'Send request');
  await capture(phone, 'reschedule-error');
  await phone.getByRole('textbox').fill('I am away that week. Any afternoon after it would suit.');
  await pressButton(phone, 'Send request');
  await getVisibleText(phone, 'You asked for a different time').scrollIntoViewIfNeeded();
  await capture(phone, 'detail-requested');
  await group.clinician.strictApi.post(`/appointments/${id}/decline-reschedule`);
  await getVisibleText(phone, 'could not move').waitFor();
  await capture(phone, 'detail-declined');
});

test('patient list states', async ({ openPhone, sample }) => {
  const states = { empty: undefined, error: failRequests, loading: stallRequests };

  for (const [name, interceptRequests] of Object.entries(states)) {
    const phone = await openPhone(sample.patients.noah, { prepare: (page) => interceptRequests?.(page, LIST_PATTERN) });

    await capture(phone, `home-${name}`);
    await selectTab(phone, 'Appointments');
    await capture(phone, name);
  }
});

test('clinician', async ({ openTablet, sample: { clinicians, patients } }) => {
  const getTabPath = (patient) => `/patients/${patient.id}?tab=appointments`;
  const tablet = await openTablet(clinicians.amara, { path: getTabPath(patients.margaret) });

  await pressButton(tablet, /^Cancel,/);
  await capture(tablet, 'clinician-cancel');
  await pressButton(tablet, 'Go back');
  await capture(tablet, 'clinician-upcoming');
  await selectTab(tablet, 'Past');
  await capture(tablet, 'clinician-past');
  await pressButton(tablet, /^Book appointment/);
  await tablet.getByRole('radio', { name: 'In person' }).click();
  await pressButton(tablet, /^Book appointment/);
  await capture(tablet, 'clinician-form-errors');
  await tablet.getByRole('radio', { name: 'Video' }).click();
  await enterStart(tablet, Date.now() + 40 * MINUTE_MS);
  await getVisibleText(tablet, 'Overlaps').first().waitFor();
  await capture(tablet, 'clinician-form');
  await pressButton(tablet, /^Book appointment/);
  await capture(tablet, 'clinician-overlap');
  await tablet.goto(getTabPath(patients.grace));
  await getVisibleText(tablet, 'My daughter').waitFor();
  await capture(tablet, 'clinician-request');
  await pressButton(tablet, /^Rebook/);
  await getVisibleText(tablet, 'This appointment').waitFor();
  await capture(tablet, 'clinician-rebook');
  await tablet.goto(getTabPath(patients.noah));
  await getVisibleText(tablet, 'No appointments booked').waitFor();
  await capture(tablet, 'clinician-empty');
});
