import { createBookedPatient } from '../../server/test/support/appointments.js';
import { createMonitoredPatient } from '../../server/test/support/monitoring.js';
import { callFake, expect, getVisibleText, signIn, test } from '../support/fixtures.js';
import { getButton, getField } from '../support/locators.js';
import {
  confirmSignOut,
  enrolBiometrics,
  getLockHeading,
  leaveAndReturn,
  leaveApp,
  MINUTE_MS,
  openSettings,
} from '../support/settings.js';

const unlockWithPasscode = (phone) => getButton(phone, 'Unlock with phone passcode').click();

/** Runs in the page, and sets `wasTextDrawn` as soon as an element with `text` can be seen. */
function watchForDrawnText(text) {
  const isDrawn = (element) =>
    element.childElementCount === 0 &&
    element.textContent.includes(text) &&
    element.checkVisibility({ opacityProperty: true });

  new MutationObserver(() => {
    window.wasTextDrawn ||= [...document.querySelectorAll('#root *')].some(isDrawn);
  }).observe(document, { attributes: true, childList: true, subtree: true });
}

test('stays unlocked after 4:59 in the background, and locks at 5:00 with the half-typed note kept', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone((await createMonitoredPatient(server)).patient);
  const note = phone.getByRole('textbox', { name: /^Note/ });

  await getButton(phone, /^Add Weight/i).click();
  await note.fill('Felt dizzy aft');
  await leaveAndReturn(phone, 5 * MINUTE_MS - 1_000);
  await note.press('End');
  await expect(getLockHeading(phone)).toBeHidden();

  await leaveAndReturn(phone, 5 * MINUTE_MS);
  await expect(getLockHeading(phone)).toBeVisible();
  await expect(note).toHaveCount(0);
  await phone.locator('textarea').focus();
  await phone.keyboard.type('typed-behind-the-lock');

  await callFake(phone, 'network', 'setOffline', true);
  await unlockWithPasscode(phone);
  await expect(note).toHaveValue('Felt dizzy aft');
});

test('a reminder that is tapped while locked opens its appointment once, after the unlock', async ({
  openPhone,
  server,
}) => {
  const { path, patient } = await createBookedPatient(server);

  await patient.strictApi.put(`${path}/reminders`, { offsetsMin: [60] });

  const phone = await openPhone();
  const heading = phone.getByRole('heading', { exact: true, name: 'Appointment' });

  await callFake(phone, 'notifications', 'setPermission', 'granted');
  await signIn(phone, patient);
  await expect.poll(() => callFake(phone, 'notifications', 'listScheduled')).toHaveLength(1);
  await leaveAndReturn(phone);
  await callFake(phone, 'notifications', 'tapNotification');
  await expect(getLockHeading(phone)).toBeVisible();
  await expect(heading).toHaveCount(0);

  await unlockWithPasscode(phone);
  await expect(heading).toBeVisible();
  await phone.clock.setSystemTime(Date.now() + 6 * MINUTE_MS);
  await getButton(phone, 'Back').click();
  await expect(heading).toHaveCount(0);
  await expect(phone.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a restart after 5 minutes draws no record, and offers Help and the password', async ({ openPhone, server }) => {
  const { patient } = await server.createCareGroup();
  const phone = await openPhone(patient);

  await leaveApp(phone, 5 * MINUTE_MS);
  await phone.addInitScript(watchForDrawnText, 'Margaret');
  await phone.reload();
  await callFake(phone, 'network', 'setOffline', true);
  await getButton(phone, 'Help').click();
  await expect(getVisibleText(phone, '020 7946 0123')).toBeVisible();
  await getButton(phone, 'Back').click();

  await getButton(phone, 'Use your Nearwell password').click();
  await getField(phone, 'Nearwell password').fill('wrong-password-1');
  await getButton(phone, 'Unlock').click();
  await expect(getVisibleText(phone, 'Connection needed')).toBeVisible();
  await callFake(phone, 'network', 'setOffline', false);
  await getButton(phone, 'Unlock').click();
  await expect(getVisibleText(phone, 'That is not your password')).toBeVisible();
  expect(await phone.evaluate(() => window.wasTextDrawn)).toBe(false);

  await getField(phone, 'Nearwell password').fill(patient.password);
  await getButton(phone, 'Unlock').click();
  await expect.poll(() => phone.evaluate(() => window.wasTextDrawn)).toBe(true);
});

test('biometric unlock is offered once, works offline and is cleared by sign-out', async ({ openPhone, server }) => {
  const { patient } = await server.createCareGroup();
  const phone = await openPhone();
  const biometricSwitch = phone.getByRole('switch', { name: 'Unlock with Face ID' });

  await enrolBiometrics(phone);
  await signIn(phone, patient);
  await getButton(phone, 'Turn on').click();
  await expect(phone.getByRole('dialog')).toBeHidden();
  await phone.reload();
  await openSettings(phone);
  await expect(biometricSwitch).toBeChecked();

  await getButton(phone, 'Sign out').click();
  await callFake(phone, 'network', 'setOffline', true);
  await callFake(phone, 'security', 'updateSettings', { promptResult: 'failed' });
  await leaveAndReturn(phone);
  await expect(getVisibleText(phone, 'We could not confirm it was you')).toBeVisible();
  await expect(phone.getByRole('dialog')).toHaveCount(0);
  await callFake(phone, 'security', 'updateSettings', { promptResult: 'passed' });
  await getButton(phone, 'Unlock with Face ID').click();

  await confirmSignOut(phone);
  await callFake(phone, 'network', 'setOffline', false);
  await signIn(phone, patient);
  await getButton(phone, 'Not now').click();
  await openSettings(phone);
  await expect(biometricSwitch).not.toBeChecked();
});

test('time in the foreground does not lock, before or after a restart', async ({ openPhone, server }) => {
  const phone = await openPhone((await server.createCareGroup()).patient);

  await phone.clock.setSystemTime(Date.now() + 60 * MINUTE_MS);
  await phone.getByRole('tab', { name: 'More' }).click();
  await phone.reload();

  await expect(phone.getByRole('tab', { name: 'More' })).toBeVisible();
});

test('the clinician view warns after 14 idle minutes and signs out after 15', async ({ openTablet, server }) => {
  const tablet = await openTablet((await server.createCareGroup()).clinician, {
    prepare: (page) => page.clock.install(),
  });

  await tablet.clock.fastForward(14 * MINUTE_MS + 1_000);
  await getButton(tablet, 'Stay signed in').click();
  await tablet.clock.fastForward(13 * MINUTE_MS);
  await expect(tablet.getByRole('navigation', { name: 'Main' })).toBeVisible();

  await tablet.clock.fastForward(2 * MINUTE_MS);
  await expect(getVisibleText(tablet, 'You were signed out after 15 minutes without activity.')).toBeVisible();
  await expect.poll(() => tablet.context().cookies()).toEqual([]);
});

test('a tab that is reopened after 15 minutes is signed out before it requests a record', async ({
  openTablet,
  server,
}) => {
  const tablet = await openTablet((await server.createCareGroup()).clinician);
  const requestedPaths = [];

  await tablet.goto('about:blank');
  await tablet.clock.setSystemTime(Date.now() + 16 * MINUTE_MS);
  tablet.on('request', (request) => requestedPaths.push(...(request.url().match(/(?<=\/api\/v1).*/) ?? [])));
  await tablet.goto('/patients');

  await expect(getVisibleText(tablet, 'You were signed out after 15 minutes without activity.')).toBeVisible();
  expect(requestedPaths.filter((path) => !path.startsWith('/auth/'))).toEqual([]);
});
