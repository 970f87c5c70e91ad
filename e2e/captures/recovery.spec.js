import { assignPlan, buildMilestones, tickMilestone } from '../../server/test/support/recovery.js';
import { captureScreen, failRequests, test } from '../support/capture.js';
import { callFake, getVisibleText } from '../support/fixtures.js';
import { clickButton } from '../support/locators.js';

const capture = (page, name) => captureScreen(page, `recovery/${name}`);

test('timeline', async ({ openPhone, sample }) => {
  const phone = await openPhone(sample.patients.margaret);

  await getVisibleText(phone, 'Day 16 after your knee replacement').waitFor();
  await capture(phone, 'home');
  await phone.getByRole('tab', { name: 'Recovery' }).click();
  await capture(phone, 'timeline');
  await callFake(phone, 'network', 'setOffline', true);
  await clickButton(phone, 'Mark as done');
  await capture(phone, 'ticked-offline');
});

test('long plan', async ({ openPhone, server }) => {
  const group = await server.createCareGroup();
  const milestones = buildMilestones(100).map((milestone) => ({
    ...milestone,
    title: `${milestone.title}: straighten, bend and lift your operated leg while lying on a firm surface`,
  }));
  const procedureName = 'Anterior cruciate ligament reconstruction with meniscal repair';
  const plan = await assignPlan(group, { milestones, procedureName });

  for (let index = 0; index < 20; index += 1) {
    await tickMilestone(group.patient, plan, index);
  }

  const phone = await openPhone(group.patient);

  await phone.getByRole('tab', { name: 'Recovery' }).click();
  await capture(phone, 'timeline-long');
});

test('record', async ({ openTablet, sample: { clinicians, patients } }) => {
  const tablet = await openTablet(clinicians.amara, { path: `/patients/${patients.margaret.id}?tab=recovery` });

  await getVisibleText(tablet, 'Six-week review').waitFor();
  await capture(tablet, 'record');
  await clickButton(tablet, 'Edit plan');
  await capture(tablet, 'edit-plan');
  await tablet.goto(`/patients/${patients.harold.id}?tab=recovery`);
  await clickButton(tablet, 'End plan');
  await capture(tablet, 'end-plan');
  await clickButton(tablet.getByRole('dialog'), 'End plan');
  await getVisibleText(tablet, 'No recovery plan').waitFor();
  await capture(tablet, 'record-empty');
  await clickButton(tablet, 'Assign plan');
  await tablet.getByRole('radio', { name: /Hip replacement/ }).click();
  await tablet.getByLabel('Procedure date').fill(new Date().toLocaleDateString('en-CA'));
  await capture(tablet, 'assign');
  await failRequests(tablet, /recovery-plans/);
  await tablet.goto(`/patients/${patients.margaret.id}?tab=recovery`);
  await getVisibleText(tablet, 'We could not load this').waitFor();
  await capture(tablet, 'record-error');
});

test('library', async ({ openTablet, sample }) => {
  const tablet = await openTablet(sample.clinicians.amara, { path: '/library?tab=recovery-plans' });

  await clickButton(tablet, 'View Knee replacement');
  await getVisibleText(tablet, 'Six-week review').waitFor();
  await capture(tablet, 'template');
  await clickButton(tablet, 'Close');
  await clickButton(tablet, 'New template');
  await clickButton(tablet, 'Save template');
  await capture(tablet, 'template-errors');
});
