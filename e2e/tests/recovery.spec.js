import { assignPlan, buildMilestones, listPlans, tickMilestone } from '../../server/test/support/recovery.js';
import { callFake, expect, getVisibleText, test } from '../support/fixtures.js';
import { clickButton } from '../support/locators.js';
import { fillField } from '../support/questionnaires.js';

const getRecoveryTab = (phone) => phone.getByRole('tab', { name: 'Recovery' });
const getMilestone = (phone, name) => phone.getByRole('checkbox', { exact: true, name });

test('acceptance check 12: recovery progress, 4 of 8 shows 50% on Recovery and Home', async ({ openPhone, server }) => {
  server.clock.setTime('2026-03-10T10:00Z');

  const group = await server.createCareGroup();

  await assignPlan(group, { milestones: buildMilestones(8), procedureDate: '2026-03-10' });

  const phone = await openPhone(group.patient);

  await getRecoveryTab(phone).click();
  await clickButton(phone, 'Mark as done');
  for (const name of ['Step 2', 'Step 3', 'Step 4']) {
    await getMilestone(phone, name).click();
  }
  await expect(getVisibleText(phone, '4 of 8 milestones done')).toBeVisible();
  await expect(getVisibleText(phone, '50%')).toBeVisible();

  await phone.getByRole('tab', { name: 'Home' }).click();
  await expect(getVisibleText(phone, 'Your knee replacement is today')).toBeVisible();
  await expect(getVisibleText(phone, '50%')).toBeVisible();
});

test('the plan stays readable after an offline cold start, and its ticks are sent later', async ({
  openPhone,
  server,
}) => {
  const group = await server.createCareGroup();

  await assignPlan(group);

  const phone = await openPhone(group.patient);

  await getRecoveryTab(phone).click();
  await callFake(phone, 'network', 'setOffline', true);
  await getMilestone(phone, 'Step 1').click();
  await getMilestone(phone, 'Step 3').click();
  await expect(getMilestone(phone, 'Step 3')).toBeChecked();
  await getMilestone(phone, 'Step 3').click();
  await expect(getMilestone(phone, 'Step 3')).not.toBeChecked();
  await callFake(phone, 'appState', 'setState', 'background');
  await phone.reload();
  await getRecoveryTab(phone).click();
  // A return to the foreground refetches everything, as pull to refresh does.
  await callFake(phone, 'appState', 'setState', 'active');

  await expect(getVisibleText(phone, 'Guidance for step 2')).toBeVisible();
  await expect(getVisibleText(phone, 'Day 0 · Waiting to send')).toBeVisible();
  await expect(phone.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);

  await callFake(phone, 'network', 'setOffline', false);
  await expect(getVisibleText(phone, 'Waiting to send')).toHaveCount(0);

  const [{ milestones }] = await listPlans(group.patient);

  expect(milestones.map(({ completedAt }) => Boolean(completedAt))).toEqual([true, false, false]);
});

test('a plan made from an empty library shows the Recovery tab until it ends', async ({
  openPhone,
  openTablet,
  server,
}) => {
  const { clinician, patient } = await server.createCareGroup();
  const phone = await openPhone(patient);
  const tablet = await openTablet(clinician, { path: '/library?tab=recovery-plans' });
  const secondMilestone = tablet.getByRole('group', { name: 'Milestone 2' });

  await clickButton(tablet, 'New template');
  await fillField(tablet, 'Procedure', 'Hernia repair');
  await fillField(tablet, 'Day', '5');
  await fillField(tablet, 'Title', 'Remove the dressing');
  await clickButton(tablet, 'Add milestone');
  await fillField(secondMilestone, 'Day', '-2');
  await fillField(secondMilestone, 'Title', 'Arrange a lift');
  await clickButton(tablet, 'Save template');
  await expect(getVisibleText(tablet, '2 milestones · up to day 5')).toBeVisible();
  await expect(getRecoveryTab(phone)).toHaveCount(0);

  await tablet.goto(`/patients/${patient.id}?tab=recovery`);
  await clickButton(tablet, 'Assign plan');
  await tablet.getByRole('radio', { name: /Hernia repair/ }).click();
  await tablet.getByLabel('Procedure date').fill(new Date().toLocaleDateString('en-CA'));
  await clickButton(tablet, 'Assign plan');
  await getRecoveryTab(phone).click();
  await getMilestone(phone, 'Arrange a lift').click();
  await expect(getVisibleText(tablet, '1 of 2 milestones done')).toBeVisible();

  await clickButton(tablet, 'End plan');
  await clickButton(tablet.getByRole('dialog'), 'End plan');
  await expect(getRecoveryTab(phone)).toHaveCount(0);
  await expect(phone.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});

test('editing a plan keeps a tick made while the form is open', async ({ openTablet, server }) => {
  const group = await server.createCareGroup();
  const plan = await assignPlan(group);
  const tablet = await openTablet(group.clinician, { path: `/patients/${group.patient.id}?tab=recovery` });

  await clickButton(tablet, 'Edit plan');
  await fillField(tablet.getByRole('group', { name: 'Milestone 2' }), 'Title', 'Renamed');
  await tickMilestone(group.patient, plan, 1);
  await clickButton(tablet, 'Remove milestone 1');
  await clickButton(tablet, 'Remove');
  await clickButton(tablet, 'Save plan');
  await expect(getVisibleText(tablet, '1 of 2 milestones done')).toBeVisible();

  expect((await listPlans(group.patient))[0].milestones).toMatchObject([
    { completedAt: expect.any(String), title: 'Renamed' },
    { completedAt: null, title: 'Step 3' },
  ]);
});
