import { DAY_MS } from '../../server/src/time.js';
import {
  assignMeasure,
  buildReading,
  createMonitoredPatient,
  postReading,
} from '../../server/test/support/monitoring.js';
import { assignQuestionnaire } from '../../server/test/support/questionnaires.js';
import { assignPlan } from '../../server/test/support/recovery.js';
import { createGoal } from '../../server/test/support/self-management.js';
import { captureScreen, failRequests, stallRequests, test } from '../support/capture.js';
import { callFake } from '../support/fixtures.js';
import { getButton } from '../support/locators.js';
import {
  fillReading,
  openMeasure,
  refuseReadings,
  saveDueReading,
  saveReading,
  waitForNotSentNotice,
  waitForText,
} from '../support/monitoring.js';
import { openSelfManagement } from '../support/self-management.js';

const ASSIGNMENTS_URL_PATTERN = /measure-assignments/;

const openTab = (phone, name) => phone.getByRole('tab', { name }).click();

test('with history', async ({ openPhone, sample }) => {
  const phone = await openPhone(sample.patients.margaret);

  await getButton(phone, 'Add Weight').waitFor();
  await captureScreen(phone, 'monitoring/home');
  await getButton(phone, /^Daily steps/).evaluate((row) => row.scrollIntoView());
  await captureScreen(phone, 'monitoring/home-goals');
  await getButton(phone, /^Recovery plan/).click();
  await phone.getByRole('tab', { name: 'Recovery', selected: true }).waitFor();
  await openTab(phone, 'Monitoring');
  await captureScreen(phone, 'monitoring/measures');
  await openMeasure(phone, 'Blood pressure');
  await captureScreen(phone, 'monitoring/measure-detail');
  await phone.getByRole('tab', { name: '90 days' }).click();
  await phone.getByRole('img', { name: /chart/ }).click({ position: { x: 278, y: 40 } });
  await captureScreen(phone, 'monitoring/measure-detail-selection');
  await getButton(phone, /^163\/93/).click();
  await captureScreen(phone, 'monitoring/reading-seen');
  await getButton(phone, 'Back').click();
  await getButton(phone, 'Add reading').click();
  await fillReading(phone, ['172', '95']);
  await captureScreen(phone, 'monitoring/add-reading');
  await getButton(phone, /Change the time/).click();
  await saveReading(phone, ['270', '9o']);
  await captureScreen(phone, 'monitoring/add-reading-errors');
  await getButton(phone, 'I took it just now').click();
  await callFake(phone, 'network', 'setOffline', true);
  await saveReading(phone, ['174', '95']);
  await waitForText(phone, 'Reading saved');
  await captureScreen(phone, 'monitoring/saved-flagged-offline');
  await getButton(phone, 'Done').click();
  await phone.getByRole('tab', { name: '7 days' }).click();
  await captureScreen(phone, 'monitoring/measure-detail-offline');
  await getButton(phone, /^174\/95/).click();
  await getButton(phone, 'I entered this by mistake').click();
  await getButton(phone, 'Mark as error').click();
  await captureScreen(phone, 'monitoring/error-mark-dialog');
  await phone.getByRole('radio', { name: 'I typed the wrong number' }).click();
  await getButton(phone, 'Mark as error').click();
  await captureScreen(phone, 'monitoring/reading-in-error');
  await getButton(phone, 'Back').click();
  await captureScreen(phone, 'monitoring/measure-detail-in-error');
  await getButton(phone, 'Back').click();
  await openTab(phone, 'Home');
  await saveDueReading(phone, 'Weight', ['82,4']);
  await captureScreen(phone, 'monitoring/weight-confirmation');
  await getButton(phone, 'Yes, save it').click();
  await getButton(phone, 'Done').click();
  await captureScreen(phone, 'monitoring/home-offline');
  await openTab(phone, 'Monitoring');
  await captureScreen(phone, 'monitoring/measures-offline');
});

test('new patient', async ({ openPhone, server }) => {
  const group = await server.createCareGroup();
  const phone = await openPhone(group.patient);

  await waitForText(phone, 'No readings yet');
  await captureScreen(phone, 'monitoring/home-empty');
  await openTab(phone, 'Monitoring');
  await captureScreen(phone, 'monitoring/measures-empty');
  await assignMeasure(group, { lowAlert: 92, type: 'spo2' });
  await openMeasure(phone, 'Oxygen level');
  await captureScreen(phone, 'monitoring/measure-detail-empty');
  await getButton(phone, 'Add reading').click();
  await saveReading(phone, ['96']);
  await waitForText(phone, 'This is now in your record');
  await captureScreen(phone, 'monitoring/saved');
  await getButton(phone, 'Done').click();
  await captureScreen(phone, 'monitoring/measure-detail-one-point');
});

test('long content', async ({ openPhone, server }) => {
  const team = await server.createTeam();
  const patient = await server.createPatient(team, { displayName: 'Oluwadamilola-Christiana Featherstonehaugh' });
  const group = { clinician: await server.createClinician(team), patient };
  const label = 'Drain output from the left surgical site over the last 24 hours';
  const limits = { highAlert: 1000, maxValue: 100_000, minValue: 0 };
  const custom = await assignMeasure(group, { ...limits, label, type: 'custom', unit: 'millilitres per day' });
  const glucose = await assignMeasure(group, { type: 'glucose' });
  const takenAt = new Date(Date.now() - 2 * DAY_MS).toISOString();

  await postReading(patient, buildReading(custom, { takenAt, value1: 950 }));
  await postReading(
    patient,
    buildReading(custom, { note: 'Emptied twice overnight. '.repeat(8), takenAt, value1: 12_345.67 }),
  );
  await postReading(patient, buildReading(glucose, { value1: 6 }));
  await group.clinician.strictApi.patch(`/measure-assignments/${glucose.id}`, { active: false });

  const phone = await openPhone(patient);

  await waitForText(phone, label);
  await captureScreen(phone, 'monitoring/home-long');
  await openTab(phone, 'Monitoring');
  await captureScreen(phone, 'monitoring/measures-long');
  await openMeasure(phone, 'Drain');
  await captureScreen(phone, 'monitoring/measure-detail-long');
  await getButton(phone, /^12345/).click();
  await captureScreen(phone, 'monitoring/reading-long');
});

test('old readings and a late flag', async ({ openPhone, server }) => {
  const { assignment, clinician, patient } = await createMonitoredPatient(server, { type: 'glucose' });
  const takenAt = new Date(Date.now() - 85 * DAY_MS).toISOString();

  await postReading(patient, buildReading(assignment, { takenAt, value1: 6.2 }));

  const phone = await openPhone(patient);

  await openMeasure(phone, 'Glucose');
  await waitForText(phone, 'No readings in the last 30 days');
  await captureScreen(phone, 'monitoring/measure-detail-empty-period');
  await callFake(phone, 'network', 'setOffline', true);
  await clinician.strictApi.patch(`/measure-assignments/${assignment.id}`, { lowAlert: 4 });
  await getButton(phone, 'Add reading').click();
  await saveReading(phone, ['2,8']);
  await getButton(phone, 'Done').click();
  await callFake(phone, 'network', 'setOffline', false);
  await phone.getByRole('tab', { name: '90 days' }).click();
  await waitForText(phone, 'Alert below 4');
  await captureScreen(phone, 'monitoring/measure-detail-gap');
  await getButton(phone, 'Back').click();
  await openTab(phone, 'Home');
  await captureScreen(phone, 'monitoring/home-late-flag');
});

test('not sent', async ({ openPhone, server }) => {
  const { patient } = await createMonitoredPatient(server, { highAlert: 160, type: 'bp' });
  const phone = await openPhone(patient);

  await refuseReadings(phone, 'The time cannot be in the future');
  await saveDueReading(phone, 'Blood pressure', ['172', '95']);
  await waitForText(phone, 'Reading not sent');
  await captureScreen(phone, 'monitoring/saved-refused');
  await getButton(phone, 'Done').click();
  await captureScreen(phone, 'monitoring/home-not-sent');
  await getButton(phone, 'See what was not sent').click();
  await captureScreen(phone, 'monitoring/not-sent');
  await getButton(phone, /^Dismiss:/).click();
  await captureScreen(phone, 'monitoring/not-sent-dismiss');
  await getButton(phone, 'Dismiss').click();
  await captureScreen(phone, 'monitoring/not-sent-empty');
});

test('not sent, with every kind of entry', async ({ openPhone, server }) => {
  const group = await server.createCareGroup();

  await Promise.all([assignPlan(group), assignQuestionnaire(group), createGoal(group)]);

  const phone = await openPhone(group.patient);

  await failRequests(phone, /\/(draft|completion|entries\/.*|diary-entries\/.*)$/);
  await getButton(phone, 'Start Weekly check-in').click();
  await phone.getByRole('radio', { name: '4' }).click();
  await getButton(phone, 'Back').first().click();
  await getButton(phone, /^Daily steps/).click();
  await phone.getByRole('textbox').fill('1,800');
  await getButton(phone, 'Save').click();
  await openTab(phone, 'Recovery');
  await phone.getByRole('checkbox', { exact: true, name: 'Step 1' }).click();
  await openSelfManagement(phone, 'Diary');
  await getButton(phone, /^Add/).click();
  await phone.getByRole('radio', { name: '6' }).click();
  await phone.getByRole('checkbox', { name: 'Swelling' }).click();
  await getButton(phone, /^Save/).click();
  await getButton(phone, 'Back').click();
  await openTab(phone, 'Home');
  await waitForNotSentNotice(phone, '4 entries were not sent');
  await getButton(phone, 'See what was not sent').click();
  await captureScreen(phone, 'monitoring/not-sent-kinds');
});

for (const [state, interceptRequests] of Object.entries({ error: failRequests, loading: stallRequests })) {
  test(state, async ({ openPhone, server }) => {
    const { patient } = await createMonitoredPatient(server);
    const phone = await openPhone(patient, { prepare: (page) => interceptRequests(page, ASSIGNMENTS_URL_PATTERN) });

    await captureScreen(phone, `monitoring/home-${state}`);
    await openTab(phone, 'Monitoring');
    await captureScreen(phone, `monitoring/measures-${state}`);
  });
}
