import { activateAccount, readInvitationEmail, submitPatientInvitation } from '../support/activation.js';
import { expect, getVisibleText, test } from '../support/fixtures.js';
import { getButton } from '../support/locators.js';
import { OUT_OF_RANGE_NOTICE, saveDueReading } from '../support/monitoring.js';

test("a newly invited patient's high reading appears on the clinician's open screen", async ({
  openPhone,
  openTablet,
  server,
}) => {
  const email = server.generateEmail();
  const tablet = await openTablet(await server.createClinician(await server.createTeam()), {
    path: '/patients/invite',
  });
  await submitPatientInvitation(tablet, {
    dob: '2 March 1949',
    email,
    name: 'Margaret Hughes',
    patientIdentifier: server.generateIdentifier(),
  });
  await getButton(tablet, 'Done').click();
  await getButton(tablet, 'Assign measure').first().click();
  await tablet.getByRole('radio', { name: 'Blood pressure' }).click();
  await tablet.getByRole('textbox', { name: 'Systolic above' }).fill('160');
  for (const threshold of ['Systolic below', 'Diastolic below', 'Diastolic above']) {
    await tablet.getByRole('checkbox', { name: `No alert: ${threshold}` }).click();
  }
  await getButton(tablet, 'Assign measure').click();
  const phone = await openPhone();
  await activateAccount(phone, readInvitationEmail(server, email));

  await saveDueReading(phone, 'Blood pressure', ['172', '95']);

  await expect(getVisibleText(phone, OUT_OF_RANGE_NOTICE)).toBeVisible();
  await expect(getVisibleText(tablet, 'Needs review (1)')).toBeVisible();
});

test('a request without a response offers Retry after 15 s', async ({ openPhone, server }) => {
  const { patient } = await server.createCareGroup();
  const phone = await openPhone(undefined, { prepare: (page) => page.clock.install() });
  await phone.route(/\/auth\/sign-in$/, () => {}, { times: 1 });
  await phone.getByRole('textbox', { name: 'Email' }).fill(patient.email);
  await phone.getByLabel('Password', { exact: true }).fill(patient.password);
  await Promise.all([phone.waitForRequest(/\/auth\/sign-in$/), getButton(phone, 'Sign in').click()]);

  await phone.clock.fastForward(15_000);
  await getButton(phone, 'Retry').click();

  await expect(phone.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a date of birth is the same calendar date in New York', async ({ openTablet, server }) => {
  const { clinician, patient } = await server.createCareGroup();

  const tablet = await openTablet(clinician, { path: `/patients/${patient.id}`, timezoneId: 'America/New_York' });

  await expect(getVisibleText(tablet, /Born 2 March 1949/)).toBeVisible();
});
