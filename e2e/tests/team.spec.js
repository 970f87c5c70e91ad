import { activateAccount, readInvitationEmail } from '../support/activation.js';
import { expect, getVisibleText, test } from '../support/fixtures.js';

const clickDialogButton = (page, name) => page.getByRole('dialog').getByRole('button', { name }).click();

test('an admin invites a clinician, who activates in the browser', async ({ openTablet, server }) => {
  const email = server.generateEmail();
  const adminTablet = await openTablet((await server.createCareGroup()).clinician, { path: '/team' });
  await adminTablet.getByRole('button', { name: 'Invite clinician' }).click();
  await adminTablet.getByRole('textbox', { name: 'Full name' }).fill('Priya Nair');
  await adminTablet.getByRole('textbox', { name: 'Email' }).fill(email);
  await adminTablet.getByRole('button', { name: 'Send invitation' }).click();
  await clickDialogButton(adminTablet, 'Done');

  await activateAccount(await openTablet(), readInvitationEmail(server, email));

  await expect(
    adminTablet.getByRole('group', { name: 'Priya Nair' }).getByRole('button', { name: 'Make admin' }),
  ).toBeVisible();
});

test("a promoted clinician's open view gains Team", async ({ openTablet, server }) => {
  const { clinician, team } = await server.createCareGroup();
  const colleagueTablet = await openTablet(await server.createClinician(team, { displayName: 'James Whitfield' }));
  const adminTablet = await openTablet(clinician, { path: '/team' });

  await adminTablet.getByRole('button', { name: 'Make admin' }).click();
  await clickDialogButton(adminTablet, 'Make admin');

  await expect(colleagueTablet.getByRole('link', { name: 'Team' })).toBeVisible();
});

test("a new team's phone number and hours reach the patient's Help", async ({ openPhone, openTablet, server }) => {
  const team = await server.createTeam({ monitoringHours: null, phone: null });
  const tablet = await openTablet(await server.createClinician(team, { isAdmin: true }), { path: '/team' });
  await tablet.getByRole('button', { name: 'Add team details' }).click();
  await tablet.getByRole('textbox', { name: 'Phone' }).fill('020 7946 0999');
  await tablet.getByRole('textbox', { name: 'Monitoring hours' }).fill('Every day, 8am to 8pm');
  await clickDialogButton(tablet, 'Save');
  await tablet.getByRole('button', { name: 'Edit details' }).waitFor();

  const phone = await openPhone(await server.createPatient(team));
  await phone.getByRole('button', { name: 'Help' }).click();

  await expect(getVisibleText(phone, '020 7946 0999')).toBeVisible();
  await expect(getVisibleText(phone, 'Every day, 8am to 8pm')).toBeVisible();
});

test("a transferred patient leaves the admin's list", async ({ openTablet, server }) => {
  const { clinician, patient } = await server.createCareGroup();
  await server.createClinician(await server.createTeam({ name: 'Hillside cardiology' }));
  const tablet = await openTablet(clinician, { path: `/patients/${patient.id}/account` });

  await tablet.getByRole('button', { name: 'Transfer' }).click();
  await tablet.getByRole('radio', { name: /Hillside cardiology/ }).click();
  await clickDialogButton(tablet, 'Transfer patient');

  await expect(getVisibleText(tablet, 'No patients yet')).toBeVisible();
});
