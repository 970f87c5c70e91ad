import { DAY_MS } from '../../server/src/time.js';
import { assignMeasure, markReadingInError, updateAssignment } from '../../server/test/support/monitoring.js';
import { captureScreen, failRequests, stallRequests, test } from '../support/capture.js';
import { getVisibleText } from '../support/fixtures.js';
import { createBpGroup, refuseSockets, saveBp } from '../support/readings-review.js';

const pressButton = (page, name) => page.getByRole('button', { name }).first().click();

async function captureWhenShown(page, text, name) {
  await getVisibleText(page, text).first().waitFor();
  await captureScreen(page, `readings-review/${name}`);
}

test('worklist', async ({ openTablet, sample }) => {
  const tablet = await openTablet(sample.clinicians.amara);

  await captureWhenShown(tablet, '172/95 mmHg', 'worklist');
  await tablet.getByRole('checkbox', { name: /No recent readings/ }).click();
  await captureWhenShown(tablet, /no reading for/, 'worklist-filtered');
  await tablet.getByRole('searchbox').fill('ma');
  await captureWhenShown(tablet, 'Fatima Al-Rashid', 'worklist-search');
});

test('worklist states', async ({ openTablet, server }) => {
  const { clinician } = await server.createCareGroup();
  const tablet = await openTablet(clinician);

  await captureWhenShown(tablet, 'Nothing needs your attention', 'worklist-empty');

  const resumeRequests = await stallRequests(tablet, /v1\/worklist/);

  await tablet.reload();
  await captureWhenShown(tablet, 'Outside range', 'worklist-loading');
  await resumeRequests();
  await failRequests(tablet, /v1\/worklist/);
  await tablet.reload();
  await captureWhenShown(tablet, 'We could not load this', 'worklist-error');
});

test('long content, when not live', async ({ openTablet, server }) => {
  const group = await createBpGroup(server);
  const { clinician, team } = group;
  const patient = await server.createPatient(team, { displayName: 'Maximiliana Featherstonehaugh-Cholmondeley' });
  const label = 'Peak expiratory flow before the morning inhaler, best of three attempts';
  const customFields = { label, lowAlert: 300, maxValue: 900, minValue: 50, type: 'custom', unit: 'L/min' };
  const assignment = await assignMeasure({ clinician, patient }, customFields);

  await saveBp({ assignment, patient }, '245.25', { note: 'Tight chest since the early hours. '.repeat(12) });
  await saveBp(group, '128/78');
  await saveBp(group, '185/100', { ageMs: 3 * DAY_MS, enteredOffline: true });
  await markReadingInError(group.patient, await saveBp(group, '218/76', { ageMs: 1_000 }));
  await updateAssignment(group, { active: false });
  await clinician.strictApi.post(`/users/${group.patient.id}/revoke`);

  const tablet = await openTablet(clinician, { prepare: refuseSockets });

  await captureWhenShown(tablet, 'This list may be out of date', 'worklist-not-live');
  await pressButton(tablet, /^Review: Margaret/);
  await captureWhenShown(tablet, 'Needs review (2)', 'readings-revoked');
  await tablet.goto(`/patients/${patient.id}`);
  await captureWhenShown(tablet, 'Needs review (1)', 'readings-long');
});

test('readings', async ({ openTablet, sample }) => {
  const tablet = await openTablet(sample.clinicians.amara, { path: `/patients/${sample.patients.margaret.id}` });

  await captureWhenShown(tablet, 'Needs review (1)', 'readings');
  await pressButton(tablet, /^Mark as reviewed/);
  await captureWhenShown(tablet, 'Review this reading', 'review');
  await pressButton(tablet, 'Cancel');
  await pressButton(tablet, /^Review all shown/);
  await captureWhenShown(tablet, /Review \d+ readings/, 'review-all');
  await pressButton(tablet, 'Cancel');
  await pressButton(tablet, /^Details: 172/);
  await captureWhenShown(tablet, 'Alerts at the time', 'reading-details');
  await pressButton(tablet, 'Entered in error');
  await captureWhenShown(tablet, 'Mark as entered in error?', 'entered-in-error');
  await pressButton(tablet, 'Cancel');
  await pressButton(tablet, 'Deactivate');
  await captureWhenShown(tablet, 'Deactivate Blood pressure?', 'deactivate');
  await pressButton(tablet, 'Cancel');
  await pressButton(tablet, 'Edit alert range');
  await captureWhenShown(tablet, 'Systolic above', 'measure-edit');
});

for (const [state, interceptRequests] of Object.entries({ error: failRequests, loading: stallRequests })) {
  test(`readings and access log, ${state}`, async ({ openTablet, server }) => {
    const { clinician, patient } = await createBpGroup(server);
    const tablet = await openTablet(clinician, {
      path: `/patients/${patient.id}`,
      prepare: (page) => interceptRequests(page, /\/(readings|audit-events)\?/),
    });

    await captureWhenShown(tablet, 'Once a day', `readings-${state}`);
    await tablet.goto(`/patients/${patient.id}/access-log`);
    await captureWhenShown(tablet, 'Everyone', `access-log-${state}`);
  });
}

test('assigning', async ({ openTablet, server }) => {
  const { clinician, patient } = await server.createCareGroup();
  const tablet = await openTablet(clinician, { path: `/patients/${patient.id}` });

  await captureWhenShown(tablet, 'No measures assigned', 'readings-no-measures');
  await assignMeasure({ clinician, patient }, { type: 'weight' });
  await captureWhenShown(tablet, 'Readings appear here as soon as', 'readings-empty');
  await pressButton(tablet, 'Assign measure');
  await tablet.getByRole('radio', { name: 'Blood pressure' }).click();
  await captureWhenShown(tablet, 'Systolic above', 'measure-new');
  await tablet.getByRole('radio', { name: 'Custom' }).click();
  await pressButton(tablet, 'Assign measure');
  await captureWhenShown(tablet, 'Enter a unit', 'measure-custom-errors');
});

test("the clinician's export and access log", async ({ openTablet, sample }) => {
  const recordPath = `/patients/${sample.patients.margaret.id}`;
  const tablet = await openTablet(sample.clinicians.amara, { path: `${recordPath}/export` });

  await captureWhenShown(tablet, 'Spreadsheet (CSV)', 'export');
  await tablet.goto(`${recordPath}/access-log`);
  await captureWhenShown(tablet, 'Reviewed readings', 'access-log');
});

test("the patient's export and access log", async ({ openPhone, sample, server }) => {
  async function openFromSettings(patient, name) {
    const phone = await openPhone(patient);

    await phone.getByRole('tab', { name: 'More' }).click();
    await pressButton(phone, /^Settings/);
    await pressButton(phone, name);
    return phone;
  }

  const { margaret } = sample.patients;
  const { patient: newPatient } = await server.createCareGroup();

  await captureWhenShown(await openFromSettings(margaret, 'Export my readings'), 'Spreadsheet (CSV)', 'export');
  await captureWhenShown(await openFromSettings(margaret, 'Who has seen'), 'Reviewed readings', 'access-log');
  await captureWhenShown(await openFromSettings(newPatient, 'Who has seen'), 'Nothing to show yet', 'access-log-empty');
});
