import { HOUR_MS, MINUTE_MS } from '../../server/src/time.js';
import {
  buildReading,
  createMonitoredPatient,
  listReadings,
  postReading,
} from '../../server/test/support/monitoring.js';
import { failRequests } from '../support/capture.js';
import { callFake, expect, getVisibleText, test } from '../support/fixtures.js';
import { getButton } from '../support/locators.js';
import {
  fillReading,
  insertReadingHistory,
  openMeasure,
  OUT_OF_RANGE_NOTICE,
  READINGS_URL_PATTERN,
  refuseReadings,
  saveDueReading,
  saveReading,
  waitForNotSentNotice,
  waitForText,
} from '../support/monitoring.js';

const BLOOD_PRESSURE = { highAlert: 160, type: 'bp' };
// For a test in which a saved reading completes the day's task, and so must not cross midnight.
const MORNING = '2027-06-15T08:00:00Z';

const setOffline = (phone, isOffline) => callFake(phone, 'network', 'setOffline', isOffline);
const expectText = (page, text) => expect(getVisibleText(page, text, { exact: true }).first()).toBeVisible();

async function openRecord(openTablet, { clinician, patient }) {
  const tablet = await openTablet(clinician, { path: `/patients/${patient.id}` });

  await expectText(tablet, 'Live');
  return tablet;
}

test('acceptance check 3: high reading, flagged for the patient and live for the clinician', async ({
  openPhone,
  openTablet,
  server,
}) => {
  const group = await createMonitoredPatient(server, BLOOD_PRESSURE);
  const tablet = await openRecord(openTablet, group);
  const phone = await openPhone(group.patient);

  await saveDueReading(phone, 'Blood pressure', ['172', '95']);

  await expectText(phone, OUT_OF_RANGE_NOTICE);
  await expectText(phone, 'High');
  await expect(getButton(phone, 'Call your care team')).toBeVisible();
  await expect(getVisibleText(tablet, '172/95').first()).toBeVisible();
  await expectText(tablet, 'High');
  expect(await listReadings(group.patient)).toMatchObject([{ enteredOffline: false, flag: 'high' }]);
});

test('acceptance check 4: invalid reading, refused with nothing stored or queued', async ({ openPhone, server }) => {
  const { patient } = await createMonitoredPatient(server, BLOOD_PRESSURE);
  const phone = await openPhone(patient);

  await saveDueReading(phone, 'Blood pressure', ['120', '130']);

  await expect(phone.getByRole('alert')).toContainText('The bottom number must be lower than the top number');
  await expect(phone.getByRole('textbox', { name: 'Bottom (diastolic)' })).toHaveValue('130');
  await getButton(phone, 'Back').click();
  await getButton(phone, 'Leave').click();
  await openMeasure(phone, 'Blood pressure');
  await expectText(phone, 'No readings yet – add your first');
  expect(await listReadings(patient)).toEqual([]);
});

test('acceptance check 5: offline reading, pending across a restart and then seen by the clinician', async ({
  openPhone,
  openTablet,
  server,
}) => {
  server.clock.setTime(MORNING);

  const group = await createMonitoredPatient(server);
  const tablet = await openRecord(openTablet, group);
  const phone = await openPhone(group.patient);

  await getButton(phone, 'Add Weight').click();
  await setOffline(phone, true);
  await saveReading(phone, ['72,4']);
  await expectText(phone, 'Your team has not received this yet.');
  await callFake(phone, 'appState', 'setState', 'background');
  await phone.reload();

  await expectText(phone, 'Offline – changes will send when connected');
  await expectText(phone, '1 reading is waiting to send');
  await phone.getByRole('tab', { name: 'Monitoring' }).click();
  await expect(getButton(phone, /^Weight/)).toContainText(/Waiting to send.*72\.4 kg/);
  expect(await listReadings(group.patient)).toEqual([]);

  await setOffline(phone, false);

  await expect(getButton(phone, /^Weight/)).toContainText('Sent');
  await expect(getVisibleText(tablet, '72.4').first()).toBeVisible();
  expect(await listReadings(group.patient)).toMatchObject([{ enteredOffline: true, value1: 72.4 }]);
});

test('a double tap on Save stores one reading, which becomes Seen on review', async ({ openPhone, server }) => {
  server.clock.setTime(MORNING);

  const { clinician, patient } = await createMonitoredPatient(server, { type: 'pain' });
  const phone = await openPhone(patient);
  const posts = [];

  phone.on('request', (request) => request.url().endsWith('/readings') && posts.push(request));
  await getButton(phone, 'Add Pain').click();
  await fillReading(phone, ['0']);
  await getButton(phone, 'Save reading').evaluate((button) => [button.click(), button.click()]);
  await expectText(phone, 'Sent');

  const readingIds = (await listReadings(patient)).map(({ id }) => id);

  await clinician.strictApi.post(`/patients/${patient.id}/reading-reviews`, { readingIds });
  await expectText(phone, 'Seen');
  await getButton(phone, 'Done').click();
  await expectText(phone, 'You are up to date');
  expect(posts).toHaveLength(1);
});

test('a refused reading stays in Not sent until it is corrected', async ({ openPhone, server }) => {
  const { patient } = await createMonitoredPatient(server, BLOOD_PRESSURE);
  const phone = await openPhone(patient);
  const acceptReadings = await refuseReadings(phone, 'This reading was refused');

  await saveDueReading(phone, 'Blood pressure', ['135', '85', 'After a walk']);
  await expectText(phone, 'Reading not sent');
  await acceptReadings();
  await phone.reload();

  await expectText(phone, '1 entry was not sent');
  await expect(getButton(phone, 'Add Blood pressure')).toBeVisible();
  await getButton(phone, 'See what was not sent').click();
  await expectText(phone, 'This reading was refused');
  await getButton(phone, 'Correct: Blood pressure 135/85 mmHg').click();
  await saveReading(phone, ['136']);
  await expectText(phone, 'Sent');
  await getButton(phone, 'Done').click();

  await expectText(phone, 'Nothing needs your attention');
  expect(await listReadings(patient)).toMatchObject([{ note: 'After a walk', value1: 136, value2: 85 }]);
});

test('of two readings that keep failing, one is retried and the other dismissed', async ({ openPhone, server }) => {
  const { patient } = await createMonitoredPatient(server);
  const phone = await openPhone(patient);
  const restoreRequests = await failRequests(phone, READINGS_URL_PATTERN);

  await openMeasure(phone, 'Weight');
  for (const weight of ['72.4', '72.9']) {
    await getButton(phone, 'Add reading').click();
    await saveReading(phone, [weight]);
    await getButton(phone, 'Done').click();
  }
  await getButton(phone, 'Back').click();
  await waitForNotSentNotice(phone, '2 entries were not sent');
  await restoreRequests();

  await getButton(phone, 'See what was not sent').click();
  await getButton(phone, 'Retry: Weight 72.9 kg').click();
  await getButton(phone, 'Dismiss: Weight 72.4 kg').click();
  await getButton(phone, 'Dismiss').click();

  await expectText(phone, 'Nothing is waiting to send.');
  expect(await listReadings(patient)).toMatchObject([{ value1: 72.9 }]);
});

test('Home shows a flag that the server raised with newer thresholds', async ({ openPhone, server }) => {
  server.clock.setTime(MORNING);

  const { assignment, clinician, patient } = await createMonitoredPatient(server, BLOOD_PRESSURE);
  const phone = await openPhone(patient);

  await getButton(phone, 'Add Blood pressure').click();
  await setOffline(phone, true);
  await clinician.strictApi.patch(`/measure-assignments/${assignment.id}`, { highAlert: 140 });
  await saveReading(phone, ['150', '85']);
  await getButton(phone, 'Done').click();
  await setOffline(phone, false);

  await expect(getButton(phone, 'Call your care team')).toBeVisible();
  await getButton(phone, 'View reading').click();
  await expectText(phone, 'High');
  await getButton(phone, 'Back').click();
  await expectText(phone, 'You are up to date');
  await expect(getVisibleText(phone, OUT_OF_RANGE_NOTICE)).toHaveCount(0);
});

test('a waiting reading can be marked as entered in error, which makes its task due again', async ({
  openPhone,
  server,
}) => {
  const { assignment, patient } = await createMonitoredPatient(server);

  await postReading(patient, buildReading(assignment, { takenAt: new Date(Date.now() - 48 * HOUR_MS).toISOString() }));

  const phone = await openPhone(patient);

  await getButton(phone, 'Add Weight').click();
  await setOffline(phone, true);
  await saveReading(phone, ['27.4']);
  await getButton(phone, 'Yes, save it').click();
  await getButton(phone, 'I entered this by mistake').click();
  await phone.getByRole('radio', { name: 'Something else' }).click();
  await phone.getByRole('textbox', { name: 'Reason' }).fill('Digits swapped');
  await getButton(phone, 'Mark as error').click();
  await getButton(phone, 'Done').click();
  await expect(getButton(phone, 'Add Weight')).toBeVisible();
  await setOffline(phone, false);

  await expect
    .poll(async () => (await listReadings(patient))[0])
    .toMatchObject({ enteredInErrorReason: 'Digits swapped', value1: 27.4 });
});

test('Home left open offline updates at noon and at midnight', async ({ openPhone, server }) => {
  const time = new Date('2027-06-15T10:58:00Z');

  server.clock.setTime(time);

  const { assignment, patient } = await createMonitoredPatient(server, { frequency: 'twice_daily', type: 'weight' });

  await postReading(patient, buildReading(assignment, { takenAt: '2027-06-14T23:30:00Z' }));

  const phone = await openPhone(patient, { prepare: (page) => page.clock.install({ time }) });

  await expectText(phone, 'Your next reading is due from 12pm.');
  await setOffline(phone, true);
  await phone.clock.fastForward(3 * MINUTE_MS);
  await expectText(phone, 'Afternoon or evening reading');
  await phone.clock.fastForward(12 * HOUR_MS);
  await expectText(phone, 'Morning reading');
  await expectText(phone, 'Wednesday 16 June');
});

test('"Now" is the server’s time on a phone that is 2 hours fast', async ({ openPhone, server }) => {
  const { patient } = await createMonitoredPatient(server);
  const phone = await openPhone(patient, { prepare: (page) => page.clock.install({ time: Date.now() + 2 * HOUR_MS }) });

  await saveDueReading(phone, 'Weight', ['72.4']);
  await expectText(phone, 'Sent');

  const [{ syncedAt, takenAt }] = await listReadings(patient);

  expect(Date.parse(syncedAt) - Date.parse(takenAt)).toBeLessThan(MINUTE_MS);
});

test('a failed load on Home is an error with Retry, not an empty list', async ({ openPhone, server }) => {
  const { patient } = await createMonitoredPatient(server);
  let restoreRequests;
  const phone = await openPhone(patient, {
    async prepare(page) {
      // A socket that connects would refetch, so Retry would not be the cause of the recovery.
      await page.routeWebSocket(/realtime/, () => {});
      restoreRequests = await failRequests(page, /measure-assignments/);
    },
  });

  await expectText(phone, 'We could not load your tasks');
  await expect(getVisibleText(phone, /up to date|No readings yet/)).toHaveCount(0);
  await restoreRequests();
  await getButton(phone, 'Retry').click();
  await expect(getButton(phone, 'Add Weight')).toBeVisible();
});

test('readings older than the cache load page by page and can be opened', async ({ openPhone, server }) => {
  const { assignment, patient } = await createMonitoredPatient(server, BLOOD_PRESSURE);

  await insertReadingHistory(server, assignment, { count: 120, intervalHours: 7 * 24 });
  await postReading(patient, buildReading(assignment, { takenAt: '2020-01-06T09:00:00Z', value1: 199, value2: 99 }));

  const phone = await openPhone(patient);

  await openMeasure(phone, 'Blood pressure');
  await waitForText(phone, 'Alert above 160');
  await phone.mouse.move(200, 600);
  await expect(async () => {
    await phone.mouse.wheel(0, 10_000);
    await expect(getButton(phone, /^199\/99/)).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });
  await getButton(phone, /^199\/99/).click();
  await expectText(phone, OUT_OF_RANGE_NOTICE);
});
