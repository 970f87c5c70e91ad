import { listResetCodes, NEW_PASSWORD, postSignIn } from '../../server/test/support/accounts.js';
import { createBookedPatient } from '../../server/test/support/appointments.js';
import { createMonitoredPatient, listReadings } from '../../server/test/support/monitoring.js';
import { callFake, expect, getVisibleText, signIn, test } from '../support/fixtures.js';
import { getButton, getField } from '../support/locators.js';
import { saveReading } from '../support/monitoring.js';
import { confirmSignOut, leaveAndReturn, openSettings } from '../support/settings.js';

test('a patient edits their name and phone, but not their date of birth', async ({ openPhone, server }) => {
  const { patient } = await server.createCareGroup();
  const phone = await openPhone(patient);

  await openSettings(phone);
  await getButton(phone, 'Edit your details').click();
  await expect(phone.getByRole('textbox')).toHaveCount(2);
  await getField(phone, 'Name').fill(' Maggie  Hughes ');
  await getField(phone, 'Phone (optional)').fill('ring my daughter');
  await getButton(phone, 'Save').click();
  await expect(getVisibleText(phone, 'Enter a phone number like 07700 900123')).toBeVisible();
  await getField(phone, 'Phone (optional)').fill('07700 900123');
  await getButton(phone, 'Save').click();

  await expect(phone.getByRole('heading', { name: 'Maggie Hughes' })).toBeVisible();
  expect(await patient.strictApi.get('/users/current')).toMatchObject({ phone: '07700 900123' });
});

test('the reminders switch removes scheduled reminders, and springs back offline', async ({ openPhone, server }) => {
  const { path, patient } = await createBookedPatient(server);

  await patient.strictApi.put(`${path}/reminders`, { offsetsMin: [60] });

  const phone = await openPhone();
  const reminderSwitch = phone.getByRole('switch', { name: 'Appointment reminders' });
  const listReminders = () => callFake(phone, 'notifications', 'listScheduled');

  await callFake(phone, 'notifications', 'setPermission', 'denied');
  await signIn(phone, patient);
  await openSettings(phone);
  await getButton(phone, 'Allow notifications').click();
  await leaveAndReturn(phone, 0);
  await expect.poll(listReminders).toHaveLength(1);
  await reminderSwitch.click();
  await expect.poll(listReminders).toHaveLength(0);

  await callFake(phone, 'network', 'setOffline', true);
  await reminderSwitch.click();
  await getButton(phone, 'Close').click();
  await expect(reminderSwitch).not.toBeChecked();
});

test('sign-out warns about an unsent reading, which is sent at the next sign-in', async ({ openPhone, server }) => {
  const { patient } = await createMonitoredPatient(server);
  const phone = await openPhone(patient);

  await getButton(phone, /^Add Weight/i).click();
  await callFake(phone, 'network', 'setOffline', true);
  await saveReading(phone, ['72.4']);
  await getVisibleText(phone, 'Waiting to send').first().waitFor();
  await phone.reload();
  await openSettings(phone);
  await getButton(phone, 'Sign out').click();
  await expect(phone.getByRole('dialog', { name: '1 item has not been sent' })).toBeVisible();
  await confirmSignOut(phone);

  await callFake(phone, 'network', 'setOffline', false);
  await signIn(phone, patient);
  await expect.poll(() => listReadings(patient)).toHaveLength(1);
});

test('a clinician changes their password, which signs their other browser out', async ({ openTablet, server }) => {
  const { clinician } = await server.createCareGroup();
  const otherTablet = await openTablet(clinician);
  const tablet = await openTablet(clinician, { path: '/settings' });

  await getButton(tablet, 'Change password').click();
  await getField(tablet, 'Current password').fill(clinician.password);
  await getField(tablet, 'New password').fill(NEW_PASSWORD);
  await getField(tablet, 'New password').press('Enter');

  await expect(getVisibleText(tablet, 'Your password has been changed')).toBeVisible();
  await expect(getVisibleText(otherTablet, 'You have been signed out')).toBeVisible();
  await tablet.reload();
  await expect(tablet.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('a throttled patient resets their password with the emailed code and signs in', async ({ openPhone, server }) => {
  const { patient } = await server.createCareGroup();
  const phone = await openPhone();

  await Promise.all(Array.from({ length: 10 }, () => postSignIn(server, { ...patient, password: 'wrong-password-1' })));
  await getField(phone, 'Email').fill(patient.email);
  await getField(phone, 'Password').fill(patient.password);
  await getButton(phone, 'Sign in').click();
  await expect(getVisibleText(phone, 'Too many attempts. Please try again in 15 minutes.')).toBeVisible();

  await getButton(phone, 'Forgot your password?').click();
  await getField(phone, 'Email').fill(` ${patient.email.toUpperCase()} `);
  await getButton(phone, 'Email me a code').click();
  await getField(phone, 'New password').fill(NEW_PASSWORD);
  await expect.poll(() => listResetCodes(server, patient)).toHaveLength(1);
  await getField(phone, 'Code from the email').fill(listResetCodes(server, patient)[0].toLowerCase());
  await getButton(phone, 'Set password').click();
  await expect(getVisibleText(phone, 'Password changed')).toBeVisible();
  await signIn(phone, { ...patient, password: NEW_PASSWORD });
});

test('signing out in one tab signs the other out', async ({ openTablet, server }) => {
  const tablet = await openTablet((await server.createCareGroup()).clinician, { path: '/settings' });
  const otherTab = await tablet.context().newPage();

  await otherTab.goto('/patients');
  await getVisibleText(otherTab, 'Margaret Hughes').waitFor();
  await getButton(tablet, 'Sign out').click();
  await confirmSignOut(tablet);

  await expect(getButton(otherTab, 'Sign in')).toBeVisible();
});
