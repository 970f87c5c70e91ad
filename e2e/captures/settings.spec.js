import { captureScreen, test } from '../support/capture.js';
import { callFake, signIn } from '../support/fixtures.js';
import { getButton, getField } from '../support/locators.js';
import { enrolBiometrics, leaveAndReturn, MINUTE_MS, openSettings } from '../support/settings.js';

const LONG_DETAILS = {
  displayName: 'Wilhelmina Featherstonehaugh-Cholmondeley',
  email: 'wilhelmina.featherstonehaugh.cholmondeley@example.org',
};

async function captureAfterPress(page, buttonName, name) {
  await getButton(page, buttonName).click();
  await captureScreen(page, `settings/${name}`);
}

test('patient settings', async ({ openPhone, sample }) => {
  const phone = await openPhone(sample.patients.margaret);

  await openSettings(phone);
  await captureScreen(phone, 'settings/settings');
  await getButton(phone, 'Who has seen my record').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'settings/settings-middle');
  await captureAfterPress(phone, 'Sign out', 'sign-out');
  await getButton(phone, 'Stay signed in').click();
  await captureAfterPress(phone, 'Edit your details', 'edit-profile');
  await getButton(phone, 'Back').click();
  await captureAfterPress(phone, 'Change password', 'change-password');
  await captureAfterPress(phone, 'Save new password', 'change-password-errors');
  await callFake(phone, 'network', 'setOffline', true);
  await captureAfterPress(phone, 'Help', 'help-offline');
  await captureAfterPress(phone, 'Why does Nearwell lock?', 'help-answer');
  await captureAfterPress(phone, 'Terms of use', 'terms');
  await getButton(phone, 'Back').click();
  await captureAfterPress(phone, 'Privacy notice', 'privacy-notice');
});

test('long details', async ({ openPhone, server }) => {
  const phone = await openPhone(await server.createPatient(await server.createTeam(), LONG_DETAILS));

  await openSettings(phone);
  await captureScreen(phone, 'settings/settings-long');
});

test('forgotten password', async ({ openPhone, openTablet }) => {
  const phone = await openPhone();

  await captureAfterPress(phone, 'Forgot your password?', 'forgot-password');
  await captureAfterPress(phone, 'I already have a code', 'reset-password-with-email');
  await getButton(phone, 'Back').click();
  await getField(phone, 'Email').fill(LONG_DETAILS.email);
  await getButton(phone, 'Email me a code').click();
  await getField(phone, 'Code from the email').waitFor();
  await captureScreen(phone, 'settings/reset-password');
  await captureAfterPress(phone, 'Set password', 'reset-password-errors');
  await captureAfterPress(await openTablet(), 'Forgot your password?', 'forgot-password');
});

test('lock', async ({ openPhone, sample }) => {
  const phone = await openPhone();

  await enrolBiometrics(phone);
  await signIn(phone, sample.patients.margaret);
  await getButton(phone, 'Turn on').waitFor();
  await captureScreen(phone, 'settings/biometric-offer');
  await getButton(phone, 'Turn on').click();
  await callFake(phone, 'appState', 'setState', 'inactive');
  await captureScreen(phone, 'settings/privacy-cover');
  await callFake(phone, 'appState', 'setState', 'active');
  await callFake(phone, 'security', 'updateSettings', { promptResult: 'cancelled' });
  await leaveAndReturn(phone);
  await captureScreen(phone, 'settings/lock');
  await callFake(phone, 'security', 'updateSettings', { promptResult: 'failed' });
  await captureAfterPress(phone, 'Unlock with Face ID', 'lock-failed');
  await captureAfterPress(phone, 'Use your Nearwell password', 'lock-password');
  await captureAfterPress(phone, 'Help', 'lock-help');
});

test('crash', async ({ browser, sample, server }) => {
  // React logs the error, which would fail a page from `openTablet`.
  const tablet = await browser.newPage({ baseURL: server.url });

  await tablet.goto('/');
  await signIn(tablet, sample.clinicians.amara);
  await tablet.route(/\/users\/current$/, async (route) => {
    const response = await route.fetch();

    await route.fulfill({ json: { ...(await response.json()), teams: null }, response });
  });
  await tablet.reload();
  await getButton(tablet, 'Reopen Nearwell').waitFor();
  await captureScreen(tablet, 'settings/crash');
  await tablet.close();
});

test('clinician settings', async ({ openTablet, sample }) => {
  const tablet = await openTablet(sample.clinicians.amara, { path: '/settings' });

  await getButton(tablet, 'Change password').waitFor();
  await captureScreen(tablet, 'settings/settings');
  await captureAfterPress(tablet, 'Edit your details', 'edit-profile');
  await getButton(tablet, 'Back').click();
  await captureAfterPress(tablet, 'Change password', 'change-password');
  await getButton(tablet, 'Back').click();
  await captureAfterPress(tablet, 'Help', 'help');
  await captureAfterPress(tablet, 'Privacy notice', 'privacy-notice');
  await tablet.clock.setSystemTime(Date.now() + 14 * MINUTE_MS + 10_000);
  await getButton(tablet, 'Stay signed in').waitFor();
  await captureScreen(tablet, 'settings/idle-warning');
});
