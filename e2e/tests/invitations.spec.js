import { activateAccount, enterInvitation, enterNewPassword, submitPatientInvitation } from '../support/activation.js';
import { expect, getVisibleText, signIn, test } from '../support/fixtures.js';

/** The server handles the next matching request, but the page receives no response. */
function loseNextResponse(page, urlPattern) {
  return page.route(urlPattern, (route) => route.fetch().then(() => route.abort()), { times: 1 });
}

test('acceptance check 1: valid invite, activation opens Home with empty states', async ({ openPhone, server }) => {
  const { invitation } = await server.invitePatient((await server.createCareGroup()).clinician);
  const phone = await openPhone();

  await activateAccount(phone, { ...invitation, code: ` ${invitation.code.toLowerCase()} ` }, 'abcdefghi1');

  await expect(phone.getByRole('tab', { name: 'Home' })).toHaveAttribute('aria-selected', 'true');
  await expect(getVisibleText(phone, 'No appointments booked')).toBeVisible();
  await expect(phone.getByRole('tab', { name: 'Recovery' })).toBeHidden();
});

test('acceptance check 2: used invite, the code is no longer valid', async ({ openPhone, server }) => {
  const { invitation } = await server.invitePatient((await server.createCareGroup()).clinician);
  const { code, temporaryPassword } = invitation;
  await server.strictApi.post('/auth/activate', {
    code,
    newPassword: 'abcdefghi1',
    temporaryPassword,
    termsAccepted: true,
  });
  const phone = await openPhone();

  await enterInvitation(phone, invitation);

  await expect(phone.getByRole('alert')).toContainText('Invitation no longer valid – ask your care team to resend');
});

test('activation refuses a password without a digit', async ({ openPhone, server }) => {
  const { invitation } = await server.invitePatient((await server.createCareGroup()).clinician);
  const phone = await openPhone();

  await enterInvitation(phone, invitation);
  await enterNewPassword(phone, 'abcdefghijkl');

  await expect(phone.getByRole('alert')).toContainText('Use at least 10 characters, including a number');
});

test('an activation retried after a lost response leads to Sign in', async ({ openPhone, server }) => {
  const { invitation } = await server.invitePatient((await server.createCareGroup()).clinician);
  const phone = await openPhone();

  await enterInvitation(phone, invitation);
  await enterNewPassword(phone, 'marigold77');
  await phone.getByRole('checkbox').click();
  await loseNextResponse(phone, /auth\/activate$/);
  await phone.getByRole('button', { name: 'Finish setting up' }).click();
  await phone.getByRole('button', { name: 'Retry' }).click();

  await expect(phone.getByRole('alert')).toContainText('Sign in with your email address and new password');
});

test("a new team's first invitation is shown when retried after a lost response", async ({ openTablet, server }) => {
  const tablet = await openTablet(await server.createClinician(await server.createTeam()));

  await tablet.getByRole('button', { name: 'Invite patient' }).click();
  await loseNextResponse(tablet, /v1\/patients$/);
  await submitPatientInvitation(tablet, {
    dob: '2/3/1949',
    email: server.generateEmail(),
    name: 'Ann Lee',
    patientIdentifier: server.generateIdentifier(),
  });
  await tablet.getByRole('button', { name: 'Retry' }).click();

  await expect(tablet.getByRole('dialog')).toHaveAccessibleName('Invitation for Ann Lee');
});

test('a wrong NHS number is reported beside its field and the form keeps its input', async ({ openTablet, server }) => {
  const tablet = await openTablet((await server.createCareGroup()).clinician, { path: '/patients/invite' });

  await submitPatientInvitation(tablet, {
    dob: '2/3/1949',
    email: 'a@example.org',
    name: 'Ann Lee',
    patientIdentifier: '999 000 0019',
  });

  await expect(tablet.getByRole('alert')).toContainText('This is not a valid NHS number');
  await expect(tablet.getByRole('textbox', { name: 'Full name' })).toHaveValue('Ann Lee');
});

test("revoking signs the patient's open app out", async ({ openPhone, openTablet, server }) => {
  const { clinician, patient } = await server.createCareGroup();
  const phone = await openPhone(patient);
  const tablet = await openTablet(clinician, { path: `/patients/${patient.id}/account` });

  await tablet.getByRole('button', { name: 'Revoke access' }).click();
  await tablet.getByRole('dialog').getByRole('button', { name: 'Revoke access' }).click();

  await expect(getVisibleText(phone, 'You have been signed out')).toBeVisible();
});

test('resending shows a new code', async ({ openTablet, server }) => {
  const { clinician } = await server.createCareGroup();
  const { user } = await server.invitePatient(clinician);
  const tablet = await openTablet(clinician, { path: `/patients/${user.id}/account` });

  await tablet.getByRole('button', { name: 'Resend invitation' }).click();
  await tablet.getByRole('button', { name: 'Send invitation', exact: true }).click();

  await expect(tablet.getByRole('dialog')).toContainText(`We have emailed this to ${user.email}`);
});

test("a clinician corrects a date of birth without undoing the patient's own change", async ({
  openTablet,
  server,
}) => {
  const { clinician, patient } = await server.createCareGroup();
  const tablet = await openTablet(clinician, { path: `/patients/${patient.id}/account` });

  await tablet.getByRole('button', { name: 'Edit details' }).click();
  await tablet.getByRole('textbox', { name: 'Date of birth' }).fill('3rd Feb 1949');
  await patient.strictApi.patch('/users/current', { phone: '07700 900456' });
  await tablet.getByRole('button', { name: 'Save details' }).click();

  await expect(getVisibleText(tablet, /Born 3 February 1949/)).toBeVisible();
  await expect(getVisibleText(tablet, '07700 900456')).toBeVisible();
});

test('patient search accepts a date of birth as typed', async ({ openTablet, server }) => {
  const { clinician, team } = await server.createCareGroup();
  await server.createPatient(team, { displayName: 'Wei Lin', dob: '1970-04-04' });
  const tablet = await openTablet(clinician, { path: '/patients' });

  await tablet.getByRole('searchbox').fill('4/4/1970');

  await expect(tablet.getByRole('button', { name: /999 / })).toHaveText([/Wei Lin/]);
});

test("the browser's Back button returns through the clinician's screens", async ({ openTablet, server }) => {
  const { clinician, patient } = await server.createCareGroup();
  const tablet = await openTablet(clinician);

  await tablet.getByRole('link', { name: 'Patients' }).click();
  await tablet.getByRole('button', { name: /Margaret Hughes/ }).click();
  await expect(tablet).toHaveURL(`/patients/${patient.id}`);
  await tablet.goBack();
  await expect(tablet.getByRole('heading', { name: 'Patients' })).toBeVisible();
  await tablet.goBack();

  await expect(tablet.getByRole('heading', { name: 'Worklist' })).toBeVisible();
});

test('signing in at the address of a screen opens that screen', async ({ openTablet, server }) => {
  const { clinician, patient } = await server.createCareGroup();
  const tablet = await openTablet(undefined, { path: `/patients/${patient.id}` });

  await signIn(tablet, clinician);

  await expect(tablet.getByRole('heading', { name: 'Margaret Hughes' })).toBeVisible();
});
