import { expect, getVisibleText, test } from '../support/fixtures.js';
import { activateButton, pressTabUntilFocused, typeInto } from '../support/keyboard.js';

test('a clinician signs in and invites a patient by keyboard alone', async ({ openTablet, server }) => {
  const { clinician } = await server.createCareGroup();
  const tablet = await openTablet();

  await typeInto(tablet.getByRole('textbox', { name: 'Email' }), clinician.email);
  await typeInto(tablet.getByLabel('Password', { exact: true }), clinician.password);
  await tablet.keyboard.press('Enter');
  await pressTabUntilFocused(tablet.getByRole('link', { name: 'Patients' }));
  await tablet.keyboard.press('Enter');
  await tablet.getByRole('heading', { name: 'Patients' }).waitFor();
  await tablet.keyboard.press('Tab');
  await expect(tablet.getByRole('button', { name: 'Invite patient' })).toBeFocused();
  await tablet.keyboard.press('Enter');
  await typeInto(tablet.getByRole('textbox', { name: 'Full name' }), 'Ann Lee');
  await typeInto(tablet.getByRole('textbox', { name: 'Date of birth' }), '2/3/1949');
  await expect(getVisibleText(tablet, '2 March 1949')).toBeVisible();
  await typeInto(tablet.getByRole('textbox', { exact: true, name: 'NHS number' }), server.generateIdentifier());
  await typeInto(tablet.getByRole('textbox', { name: 'Email' }), `ann.${clinician.email}`);
  await tablet.keyboard.press('Enter');
  await expect(tablet.getByRole('dialog')).toBeFocused();
  await activateButton(tablet, 'Done');

  await expect(tablet.getByRole('heading', { name: 'Ann Lee' })).toBeVisible();
});

test('the focus returns through a nested confirmation to the opening button', async ({ openTablet, server }) => {
  const { clinician } = await server.createCareGroup();
  const tablet = await openTablet(clinician, { path: '/team' });
  const nameField = tablet.getByRole('textbox', { name: 'Team name' });

  await activateButton(tablet, 'Edit details');
  await typeInto(nameField, 'Hillside');
  await tablet.keyboard.press('Escape');
  await expect(tablet.getByRole('dialog')).toHaveAccessibleName('Leave without saving?');
  await activateButton(tablet, 'Keep editing');
  await expect(nameField).toBeFocused();
  await tablet.keyboard.press('Escape');
  await activateButton(tablet, 'Leave');

  await expect(tablet.getByRole('button', { name: 'Edit details' })).toBeFocused();
});

test("the browser's Back and reload ask before discarding input", async ({ openTablet, server }) => {
  const tablet = await openTablet((await server.createCareGroup()).clinician, { path: '/patients' });
  const inviteButton = tablet.getByRole('button', { name: 'Invite patient' });
  const nameField = tablet.getByRole('textbox', { name: 'Full name' });

  await inviteButton.click();
  await nameField.fill('Ann Lee');
  await Promise.all([
    tablet.waitForEvent('dialog').then((dialog) => dialog.dismiss()),
    tablet.evaluate(() => window.location.reload()),
  ]);
  await tablet.goBack();
  await tablet.getByRole('button', { name: 'Keep editing' }).click();
  await expect(nameField).toHaveValue('Ann Lee');
  await expect(tablet).toHaveURL('/patients/invite');
  await tablet.goBack();
  await tablet.getByRole('button', { name: 'Leave' }).click();

  await expect(tablet).toHaveURL('/patients');
  await expect(inviteButton).toBeFocused();
});
