import { captureScreen, test } from '../support/capture.js';
import { getVisibleText } from '../support/fixtures.js';

test('sign in', async ({ openPhone, openTablet }) => {
  const phone = await openPhone();

  await captureScreen(phone, 'auth/sign-in');
  await phone.getByRole('button', { name: 'Sign in' }).click();
  await captureScreen(phone, 'auth/sign-in-errors');
  await captureScreen(await openTablet(), 'auth/sign-in');
});

test('more', async ({ openPhone, sample }) => {
  const phone = await openPhone(sample.patients.margaret);

  await phone.getByRole('tab', { name: 'More' }).click();
  await captureScreen(phone, 'core/more');
});

test('patients', async ({ openTablet, sample }) => {
  const tablet = await openTablet(sample.clinicians.amara, { path: '/patients' });

  await getVisibleText(tablet, 'Margaret Hughes').waitFor();
  await captureScreen(tablet, 'core/patients');
  await tablet.getByRole('button', { name: /Margaret Hughes/ }).click();
  await tablet.getByRole('tab', { name: 'Readings' }).waitFor();
  await captureScreen(tablet, 'core/patient-detail');
});
