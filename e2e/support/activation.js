export async function enterInvitation(page, { code, temporaryPassword }) {
  await page.getByRole('button', { name: 'I have an invitation' }).click();
  await page.getByRole('textbox', { name: 'Invite code' }).fill(code);
  await page.getByRole('textbox', { name: 'Temporary password' }).fill(temporaryPassword);
  await page.getByRole('button', { name: 'Continue' }).click();
}

export async function enterNewPassword(page, password) {
  await page.getByLabel('New password').fill(password);
  await page.getByRole('button', { name: 'Continue' }).click();
}

export async function activateAccount(page, invitation, password = 'marigold77') {
  await enterInvitation(page, invitation);
  await enterNewPassword(page, password);
  await page.getByRole('checkbox', { name: 'I accept the terms of use' }).click();
  await page.getByRole('button', { name: 'Finish setting up' }).click();
  await page.getByLabel('Main', { exact: true }).waitFor();
}

export async function submitPatientInvitation(tablet, { dob, email, name, patientIdentifier }) {
  await tablet.getByRole('textbox', { exact: true, name: 'Full name' }).fill(name);
  await tablet.getByRole('textbox', { exact: true, name: 'Date of birth' }).fill(dob);
  await tablet.getByRole('textbox', { exact: true, name: 'NHS number' }).fill(patientIdentifier);
  await tablet.getByRole('textbox', { exact: true, name: 'Email' }).fill(email);
  await tablet.getByRole('button', { name: 'Send invitation' }).click();
}

/** The code and temporary password in the last email to `address`. */
export function readInvitationEmail(server, address) {
  const { text } = server.mailer.listMessagesTo(address).at(-1);

  return { code: text.match(/Invite code: (\S+)/)[1], temporaryPassword: text.match(/Temporary password: (\S+)/)[1] };
}
