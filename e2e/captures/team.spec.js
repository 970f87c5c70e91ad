import { captureScreen, failRequests, test } from '../support/capture.js';
import { getVisibleText } from '../support/fixtures.js';

test('team', async ({ openTablet, sample, server }) => {
  const admin = sample.clinicians.amara;
  await admin.strictApi.post(`/teams/${sample.team.id}/clinicians`, {
    displayName: 'Dr Tom Achterberg',
    email: server.generateEmail(),
  });
  const tablet = await openTablet(admin, { path: '/team' });

  await getVisibleText(tablet, 'Priya Nair').waitFor();
  await captureScreen(tablet, 'team/team');
  await tablet.getByRole('button', { name: 'Edit details' }).click();
  await captureScreen(tablet, 'team/details');
  await tablet.keyboard.press('Escape');
  await tablet.getByRole('button', { name: 'Invite clinician' }).click();
  await captureScreen(tablet, 'team/invite');
  await failRequests(tablet, /\/api\/v1\/teams\/.*\/clinicians/);
  await tablet.goto('/team');
  await tablet.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(tablet, 'team/team-error');
});

test('new team', async ({ openTablet, server }) => {
  const team = await server.createTeam({ monitoringHours: null, name: 'Northfield respiratory', phone: null });
  const tablet = await openTablet(await server.createClinician(team, { isAdmin: true }), { path: '/team' });

  await getVisibleText(tablet, '(you)').waitFor();
  await captureScreen(tablet, 'team/team-new');
});

test('patient teams', async ({ openTablet, sample, server }) => {
  await server.createTeam({ name: 'Hillside cardiology', phone: '020 7946 0456' });
  const tablet = await openTablet(sample.clinicians.amara, {
    path: `/patients/${sample.patients.margaret.id}/account`,
  });

  await tablet.getByRole('button', { name: 'Transfer' }).waitFor();
  await captureScreen(tablet, 'team/patient-account');
  await tablet.getByRole('button', { name: 'Transfer' }).click();
  await tablet.getByRole('radio', { name: /Hillside/ }).click();
  await captureScreen(tablet, 'team/transfer');
});
