import { addMilliseconds, DAY_MS, HOUR_MS } from '../../server/src/time.js';
import { createBookedPatient } from '../../server/test/support/appointments.js';
import { listReminderTimes, openAppointment, pressButton } from '../support/appointments.js';
import { callFake, expect, getVisibleText, signIn, test } from '../support/fixtures.js';
import { confirmSignOut, openSettings } from '../support/settings.js';

const chooseReminder = (phone, name) => phone.getByRole('checkbox', { name }).click();

function expectReminders(phone, start, offsetsMs) {
  return expect.poll(() => listReminderTimes(phone)).toEqual(offsetsMs.map((offset) => Date.parse(start) - offset));
}

/** A phone that shows an appointment 3 days away, with its 1-day reminder scheduled. */
async function openRemindedPhone({ openPhone, server }) {
  const booking = await createBookedPatient(server);
  const phone = await openPhone(booking.patient);

  await openAppointment(phone);
  await chooseReminder(phone, '1 day');
  await expectReminders(phone, booking.appointment.start, [DAY_MS]);
  return { ...booking, phone };
}

test('acceptance check 8: appointment reminders, none fires after cancelling', async ({ openPhone, server }) => {
  const { appointment, phone } = await openRemindedPhone({ openPhone, server });

  await chooseReminder(phone, '1 hour');
  await expectReminders(phone, appointment.start, [DAY_MS, HOUR_MS]);
  await pressButton(phone, 'Cancel appointment');
  await pressButton(phone, 'Yes, cancel');
  await expect(getVisibleText(phone, 'Cancelled', { exact: true })).toBeVisible();
  await expectReminders(phone, appointment.start, []);
  await phone.clock.setFixedTime(appointment.start);

  expect(await callFake(phone, 'notifications', 'listDisplayed')).toEqual([]);
});

test('a reminder chosen offline is scheduled, stored later, and follows a move', async ({ openPhone, server }) => {
  const { appointment, clinician, path, patient, phone } = await openRemindedPhone({ openPhone, server });
  const start = addMilliseconds(appointment.start, 2 * DAY_MS).toISOString();

  await callFake(phone, 'network', 'setOffline', true);
  await chooseReminder(phone, '1 hour');
  await expectReminders(phone, appointment.start, [DAY_MS, HOUR_MS]);
  await clinician.strictApi.patch(path, { start });
  await callFake(phone, 'network', 'setOffline', false);

  await expectReminders(phone, start, [DAY_MS, HOUR_MS]);
  await expect.poll(async () => (await patient.strictApi.get(path)).reminderOffsetsMin).toEqual([1440, 60]);
});

test('a reminder tapped with the app closed opens its appointment once', async ({ openPhone, server }) => {
  const { phone } = await openRemindedPhone({ openPhone, server });

  await callFake(phone, 'notifications', 'tapNotification', { isColdStart: true });
  await phone.reload();
  await expect(getVisibleText(phone, '20 minutes with Dr Amara Okafor')).toBeVisible();
  await pressButton(phone, 'Back');

  await expect(getVisibleText(phone, 'Next appointment')).toBeVisible();
});

test('denied notifications are explained, and allowing them schedules the reminder', async ({ openPhone, server }) => {
  const { appointment, patient } = await createBookedPatient(server);
  const phone = await openPhone(patient);
  const notice = getVisibleText(phone, 'Notifications are turned off');

  await callFake(phone, 'notifications', 'setPermission', 'denied');
  await openAppointment(phone);
  await chooseReminder(phone, '1 hour');
  await expect(notice).toBeVisible();
  await callFake(phone, 'notifications', 'setPermission', 'granted');
  await callFake(phone, 'appState', 'setState', 'active');

  await expect(notice).toBeHidden();
  await expectReminders(phone, appointment.start, [HOUR_MS]);
});

test('Sign out cancels the reminders, and signing in schedules them again', async ({ openPhone, server }) => {
  const { appointment, patient, phone } = await openRemindedPhone({ openPhone, server });

  await pressButton(phone, 'Back');
  await openSettings(phone);
  await pressButton(phone, 'Sign out');
  await confirmSignOut(phone);
  await expectReminders(phone, appointment.start, []);
  await signIn(phone, patient);

  await expectReminders(phone, appointment.start, [DAY_MS]);
});

test('reminders follow the setting, and end with the login', async ({ openPhone, server }) => {
  const { appointment, clinician, patient, phone } = await openRemindedPhone({ openPhone, server });

  await patient.strictApi.patch('/users/current', { notifiesReminders: false });
  await expect(getVisibleText(phone, 'Reminders are turned off')).toBeVisible();
  await expectReminders(phone, appointment.start, []);
  await patient.strictApi.patch('/users/current', { notifiesReminders: true });
  await expectReminders(phone, appointment.start, [DAY_MS]);
  await clinician.strictApi.post(`/users/${patient.id}/revoke`);

  await expect(phone.getByRole('button', { exact: true, name: 'Sign in' })).toBeVisible();
  await expectReminders(phone, appointment.start, []);
});
