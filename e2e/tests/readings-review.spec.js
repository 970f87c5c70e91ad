import { readFile } from 'node:fs/promises';

import { HOUR_MS } from '../../server/src/time.js';
import {
  assignMeasure,
  listAssignments,
  listReadings,
  updateAssignment,
} from '../../server/test/support/monitoring.js';
import { callFake, expect, getVisibleText, test } from '../support/fixtures.js';
import { getButton } from '../support/locators.js';
import { createBpGroup, saveBp } from '../support/readings-review.js';

const openRecord = (openTablet, { clinician, patient }, suffix = '') =>
  openTablet(clinician, { path: `/patients/${patient.id}${suffix}` });

test('"Review all shown" leaves out a flag that arrives while its dialog is open', async ({ openTablet, server }) => {
  const group = await createBpGroup(server);

  await saveBp(group, '168/92', { ageMs: HOUR_MS });
  await saveBp(group, '172/95');

  const tablet = await openRecord(openTablet, group);

  await getButton(tablet, /^Review all shown/).click();
  await saveBp(group, '190/105');
  await expect(tablet.getByText('Needs review (3)')).toBeAttached();
  await getButton(tablet.getByRole('dialog'), 'Mark as reviewed').click();

  await expect(getButton(tablet, /^Mark as reviewed: 190\/105/)).toBeVisible();
  expect((await listReadings(group.patient)).filter(({ reviewedAt }) => !reviewedAt)).toMatchObject([{ value1: 190 }]);
});

test("a previous patient's late response is discarded", async ({ openTablet, server }) => {
  const group = await createBpGroup(server);
  const nextPatient = await server.createPatient(group.team, { displayName: 'Wei Lin' });
  const nextGroup = { ...group, patient: nextPatient };

  await saveBp(group, '172/95');
  await saveBp({ ...nextGroup, assignment: await assignMeasure(nextGroup, { type: 'bp' }) }, '121/74');

  const tablet = await openTablet(group.clinician);
  const delayedRoutes = [];

  await tablet.route(new RegExp(`${group.patient.id}/readings`), (route) => delayedRoutes.push(route));
  await getButton(tablet, /^Review: Margaret Hughes/).click();
  await expect.poll(() => delayedRoutes.length).toBeGreaterThan(0);
  await tablet.getByRole('link', { name: /^Worklist/ }).click();
  await tablet.getByRole('searchbox').fill('wei');
  await getButton(tablet, /Wei Lin/).click();
  await getButton(tablet, /^Review: 121\/74/).waitFor();
  for (const route of delayedRoutes) {
    await route.continue();
    await (await route.request().response()).finished();
  }

  await expect(getButton(tablet, /^Review: 121\/74/)).toBeVisible();
  await expect(getVisibleText(tablet, '172/95')).toHaveCount(0);
});

test('assigning asks for every threshold or "No alert"', async ({ openTablet, server }) => {
  const group = await server.createCareGroup();
  const tablet = await openRecord(openTablet, group);

  await getButton(tablet, 'Assign measure').click();
  await tablet.getByRole('radio', { name: 'Weight' }).click();
  await tablet.getByRole('textbox', { name: 'Alert below' }).fill('65');
  await tablet.getByRole('radio', { name: 'Blood pressure' }).click();
  await tablet.getByRole('radio', { name: 'Twice a day' }).click();
  await tablet.getByRole('textbox', { name: 'Systolic above' }).fill('160');
  await getButton(tablet, 'Assign measure').click();
  await expect(getVisibleText(tablet, 'Enter a value or choose No alert')).toHaveCount(3);

  await tablet.getByRole('textbox', { name: 'Diastolic above' }).fill('100');
  await tablet.getByRole('checkbox', { name: 'No alert: Systolic below' }).click();
  await tablet.getByRole('checkbox', { name: 'No alert: Diastolic below' }).click();
  await getButton(tablet, 'Assign measure').click();

  await expect(tablet.getByRole('tab', { name: /Blood pressure/, selected: true })).toBeVisible();
  expect(await listAssignments(group.patient)).toMatchObject([
    { diastolicHighAlert: 100, diastolicLowAlert: null, frequency: 'twice_daily', highAlert: 160, lowAlert: null },
  ]);
});

test('a custom measure is assigned, then deactivated', async ({ openTablet, server }) => {
  const group = await server.createCareGroup();
  const tablet = await openRecord(openTablet, group, '/measure');
  const texts = { 'Alert below': '300,5', Highest: '900', Lowest: '50', Name: 'Peak flow', Unit: 'L/min' };

  await tablet.getByRole('radio', { name: 'Custom' }).click();
  for (const [name, text] of Object.entries(texts)) {
    await tablet.getByRole('textbox', { name }).fill(text);
  }
  await tablet.getByRole('checkbox', { name: 'No alert: Alert above' }).click();
  await getButton(tablet, 'Assign measure').click();
  await getButton(tablet, 'Deactivate').click();
  await getButton(tablet.getByRole('dialog'), 'Deactivate').click();

  await expect(getButton(tablet, 'Reactivate')).toBeVisible();
  expect(await listAssignments(group.patient)).toMatchObject([{ active: false, label: 'Peak flow', lowAlert: 300.5 }]);
});

test("editing keeps a colleague's change to another field", async ({ openTablet, server }) => {
  const group = await createBpGroup(server);
  const tablet = await openRecord(openTablet, group);

  await getButton(tablet, 'Edit alert range').click();
  await tablet.getByRole('textbox', { name: 'Systolic above' }).fill('150');
  await tablet.getByRole('radio', { name: 'Once a week' }).click();
  await updateAssignment(group, { lowAlert: 90 });
  await getButton(tablet, 'Save').click();

  await expect(getVisibleText(tablet, 'Alert above 150')).toBeVisible();
  expect(await listAssignments(group.patient)).toMatchObject([{ frequency: 'weekly', highAlert: 150, lowAlert: 90 }]);
});

test('a flag marked as entered in error still needs review', async ({ openTablet, server }) => {
  const group = await createBpGroup(server);

  await saveBp(group, '218/76');

  const tablet = await openRecord(openTablet, group);

  await getButton(tablet, /^Details: 218\/76/).click();
  await getButton(tablet, 'Entered in error').click();
  await tablet.getByRole('textbox', { name: 'Reason' }).fill('Meant 118');
  await getButton(tablet, 'Mark as entered in error').click();

  await expect(getVisibleText(tablet, 'Reason: Meant 118')).toBeVisible();
  await expect(getButton(tablet, /^Mark as reviewed: 218\/76/)).toBeVisible();
});

test("a clinician downloads the readings, and the patient's log shows it", async ({
  openPhone,
  openTablet,
  server,
}) => {
  const group = await createBpGroup(server);

  await saveBp(group, '172/95');

  const tablet = await openRecord(openTablet, group, '/export');

  await tablet.getByRole('radio', { name: /FHIR/ }).click();

  const [download] = await Promise.all([tablet.waitForEvent('download'), getButton(tablet, 'Download').click()]);

  expect(download.suggestedFilename()).toMatch(/^Readings \d{4}-\d\d-\d\d Margaret Hughes\.json$/);
  expect(JSON.parse(await readFile(await download.path(), 'utf8')).entry).toHaveLength(2);

  const phone = await openPhone(group.patient);

  await phone.getByRole('tab', { name: 'More' }).click();
  await getButton(phone, /^Settings/).click();
  await getButton(phone, 'Who has seen my record').click();
  await expect(getVisibleText(phone, 'Exported readings').locator('..')).toContainText('Dr Amara Okafor');
});

test('a patient shares their readings as a spreadsheet', async ({ openPhone, server }) => {
  const { patient } = await createBpGroup(server);
  const phone = await openPhone(patient);

  await phone.getByRole('tab', { name: 'More' }).click();
  await getButton(phone, /^Settings/).click();
  await getButton(phone, 'Export my readings').click();
  await getButton(phone, 'Share').click();

  await expect
    .poll(() => callFake(phone, 'documents', 'listSharedFiles'))
    .toMatchObject([{ mimeType: 'text/csv', name: expect.stringMatching(/^Readings \d{4}-\d\d-\d\d\.csv$/) }]);
});
