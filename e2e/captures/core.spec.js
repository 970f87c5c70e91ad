import { enterInvitation, enterNewPassword, submitPatientInvitation } from '../support/activation.js';
import { captureScreen, failRequests, stallRequests, test } from '../support/capture.js';
import { getVisibleText } from '../support/fixtures.js';

const PATIENT_LIST_PATTERN = /\/api\/v1\/patients(\?|$)/;

test('sign in', async ({ openPhone, openTablet }) => {
  const phone = await openPhone();

  await captureScreen(phone, 'auth/sign-in');
  await phone.getByRole('button', { name: 'Sign in' }).click();
  await captureScreen(phone, 'auth/sign-in-errors');
  await captureScreen(await openTablet(), 'auth/sign-in');
});

test('activation', async ({ openPhone, sample }) => {
  const phone = await openPhone();

  await enterInvitation(phone, { ...sample.invitation, temporaryPassword: 'AAAA-BBBB-CCCC' });
  await phone.getByRole('alert').waitFor();
  await captureScreen(phone, 'auth/activation-invitation-error');
  await phone.getByRole('textbox', { name: 'Temporary password' }).fill(sample.invitation.temporaryPassword);
  await phone.getByRole('button', { name: 'Continue' }).click();
  await phone.getByLabel('New password').waitFor();
  await captureScreen(phone, 'auth/activation-password');
  await enterNewPassword(phone, 'marigold77');
  await captureScreen(phone, 'auth/activation-terms');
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
  await tablet.getByRole('searchbox').fill('Zebedee');
  await getVisibleText(tablet, 'No patient matches').waitFor();
  await captureScreen(tablet, 'core/patients-no-match');
  await stallRequests(tablet, PATIENT_LIST_PATTERN);
  await tablet.reload();
  await tablet.getByRole('searchbox').waitFor();
  await captureScreen(tablet, 'core/patients-loading');
  await failRequests(tablet, PATIENT_LIST_PATTERN);
  await tablet.reload();
  await tablet.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(tablet, 'core/patients-error');
});

test('invitation', async ({ openTablet, server }) => {
  const tablet = await openTablet(await server.createClinician(await server.createTeam()), { path: '/patients' });

  await getVisibleText(tablet, 'No patients yet').waitFor();
  await captureScreen(tablet, 'core/patients-empty');
  await tablet.getByRole('button', { name: 'Invite patient' }).click();
  await tablet.getByRole('button', { name: 'Send invitation' }).click();
  await captureScreen(tablet, 'core/invite-errors');
  await submitPatientInvitation(tablet, {
    dob: '2/3/1949',
    email: 'alexandra.featherstonehaugh@example.org',
    name: 'Alexandra Featherstonehaugh-Cholmondeley',
    patientIdentifier: server.generateIdentifier(),
  });
  await tablet.getByRole('dialog').waitFor();
  await captureScreen(tablet, 'core/invitation');
  await tablet.getByRole('button', { name: 'Done' }).click();
  await tablet.getByRole('tab', { name: 'Readings' }).waitFor();
  await captureScreen(tablet, 'core/patient-detail-invited');
  await tablet.getByRole('button', { name: 'Details and access' }).click();
  await captureScreen(tablet, 'core/patient-account');
  await tablet.getByRole('button', { name: 'Revoke access' }).click();
  await captureScreen(tablet, 'core/revoke');
  await tablet.keyboard.press('Escape');
  await tablet.getByRole('button', { name: 'Edit details' }).click();
  await captureScreen(tablet, 'core/edit-patient');
});

test('first steps', async ({ openTablet, server }) => {
  const team = await server.createTeam({ monitoringHours: null, phone: null });
  const tablet = await openTablet(await server.createClinician(team, { isAdmin: true }));

  await getVisibleText(tablet, 'Get your team started').waitFor();
  await captureScreen(tablet, 'core/first-steps');
  await tablet.goto('/unknown');
  await tablet.getByRole('heading', { name: 'Page not found' }).waitFor();
  await captureScreen(tablet, 'core/not-found');
});
