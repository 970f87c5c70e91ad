import { callFake } from './fixtures.js';
import { getButton } from './locators.js';

export const MINUTE_MS = 60_000;

export const getLockHeading = (phone) => phone.getByRole('heading', { name: 'Nearwell is locked' });

export async function openSettings(phone) {
  await phone.getByRole('tab', { name: 'More' }).click();
  await getButton(phone, /^Settings/).click();
}

/** Stops the phone's clock and sends the app to the background. Resolves once the clock is `durationMs` later. */
export async function leaveApp(phone, durationMs) {
  const startTime = await phone.evaluate(() => Date.now());

  await phone.clock.setFixedTime(startTime);
  await callFake(phone, 'appState', 'setState', 'background');
  await phone.clock.setFixedTime(startTime + durationMs);
}

export async function leaveAndReturn(phone, durationMs = 5 * MINUTE_MS) {
  await leaveApp(phone, durationMs);
  await callFake(phone, 'appState', 'setState', 'active');
}

export async function enrolBiometrics(phone) {
  await callFake(phone, 'security', 'updateSettings', { biometryType: 'face' });
}

export async function confirmSignOut(page) {
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await getButton(page, 'Sign in').waitFor();
}
