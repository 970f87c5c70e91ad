import { callFake } from './fixtures.js';

export function pressButton(page, name) {
  return page.getByRole('button', { name }).filter({ visible: true }).first().click();
}

/** Opens the patient's first upcoming appointment, or the first whose label matches `labelPattern`. */
export async function openAppointment(phone, labelPattern = /, With /) {
  await phone.getByRole('tab', { name: 'Appointments' }).click();
  await pressButton(phone, labelPattern);
  await phone.getByRole('heading', { exact: true, name: 'Appointment' }).waitFor();
}

export async function listReminderTimes(phone) {
  const reminders = await callFake(phone, 'notifications', 'listScheduled');

  return reminders.map(({ timestamp }) => timestamp);
}

/** Fills the booking form's date and time with `instant`. */
export function enterStart(tablet, instant) {
  const localTime = new Date(instant).toLocaleString('sv');

  return tablet.getByLabel('Date and time').fill(localTime.slice(0, 16).replace(' ', 'T'));
}
