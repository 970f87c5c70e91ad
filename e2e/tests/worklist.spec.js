import { DAY_MS, MINUTE_MS } from '../../server/src/time.js';
import { bookAppointment } from '../../server/test/support/appointments.js';
import { markReadingInError, updateAssignment } from '../../server/test/support/monitoring.js';
import { assignQuestionnaire, submitAnswers } from '../../server/test/support/questionnaires.js';
import { stallRequests } from '../support/capture.js';
import { expect, getVisibleText, test } from '../support/fixtures.js';
import { activateButton, pressTabUntilFocused } from '../support/keyboard.js';
import { insertReadingHistory } from '../support/monitoring.js';
import { createBpGroup, refuseSockets, saveBp } from '../support/readings-review.js';

test('a new flag appears without a reload, and leaves once it is reviewed', async ({ openTablet, server }) => {
  const group = await createBpGroup(server);
  const tablet = await openTablet(group.clinician);

  await expect(getVisibleText(tablet, 'Nothing needs your attention')).toBeVisible();
  await saveBp(group, '172/95');
  await expect(tablet.getByRole('checkbox', { name: '1 Outside range' })).toBeVisible();
  await tablet.getByRole('button', { name: 'Review: Margaret Hughes, 172/95 mmHg' }).click();
  await tablet.getByRole('button', { name: /^Mark as reviewed: 172\/95/ }).click();
  await tablet.getByRole('textbox', { name: 'Note' }).fill('Phoned, will recheck tonight');
  await tablet.getByRole('dialog').getByRole('button', { name: 'Mark as reviewed' }).click();

  await expect(getVisibleText(tablet, 'Reviewed by Dr Okafor')).toBeVisible();
  await expect(getVisibleText(tablet, 'Review note (team only): Phoned, will recheck tonight')).toBeVisible();
  await tablet.getByRole('link', { exact: true, name: 'Worklist' }).click();
  await expect(getVisibleText(tablet, 'Nothing needs your attention')).toBeVisible();
});

test('without a socket it says so, and a flag arrives within a minute', async ({ openTablet, server }) => {
  const group = await createBpGroup(server);
  const tablet = await openTablet(group.clinician, {
    prepare: (page) => Promise.all([refuseSockets(page), page.clock.install()]),
  });

  await expect(getVisibleText(tablet, 'This list may be out of date')).toBeVisible();
  await expect(getVisibleText(tablet, 'Nothing needs your attention')).toBeVisible();
  await saveBp(group, '172/95');
  await tablet.clock.fastForward(MINUTE_MS);

  await expect(getVisibleText(tablet, '172/95 mmHg')).toBeVisible();
  await expect(tablet.getByRole('link', { name: 'Worklist, 1 waiting' })).toBeVisible();
});

test.describe('a worklist of two pages, scrolled to its end', () => {
  const [FIRST_VALUE, LAST_VALUE] = ['121/71 mmHg', '140/78 mmHg'];
  let group;
  let tablet;

  async function scrollUntilVisible(distance, value) {
    await expect(async () => {
      await tablet.mouse.wheel(0, distance);
      await expect(getVisibleText(tablet, value)).toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [0] });
  }

  test.beforeEach(async ({ openTablet, server }) => {
    group = await createBpGroup(server);
    await insertReadingHistory(server, group.assignment, { count: 110, flag: 'high', intervalHours: 1 });
    tablet = await openTablet(group.clinician);
    await getVisibleText(tablet, FIRST_VALUE).hover();
    await scrollUntilVisible(10_000, LAST_VALUE);
  });

  test('needs only its first page to show a new flag once it is back at the top', async () => {
    await scrollUntilVisible(-10_000, FIRST_VALUE);
    await stallRequests(tablet, /worklist.*cursor=/);
    await saveBp(group, '172/95');

    await expect(getVisibleText(tablet, '172/95 mmHg')).toBeVisible();
  });

  test('keeps its scroll position while a flag is reviewed', async () => {
    await tablet.getByRole('button', { name: `Review: Margaret Hughes, ${LAST_VALUE}` }).click();
    await tablet.getByRole('button', { name: /^Mark as reviewed: 121\/71/ }).click();
    await tablet.getByRole('dialog').getByRole('button', { name: 'Mark as reviewed' }).click();
    await getVisibleText(tablet, 'Needs review (109)').waitFor();
    await tablet.getByRole('button', { name: 'Back' }).click();

    await expect(getVisibleText(tablet, LAST_VALUE)).toBeInViewport();
  });
});

test('an old flag that syncs late can be reviewed, whatever has changed since', async ({ openTablet, server }) => {
  const group = await createBpGroup(server);
  const { clinician, patient } = group;

  await insertReadingHistory(server, group.assignment, { count: 120, intervalHours: 12 });
  await markReadingInError(patient, await saveBp(group, '185/100', { ageMs: 200 * DAY_MS }));
  await updateAssignment(group, { active: false });
  await clinician.strictApi.post(`/users/${patient.id}/revoke`);

  const tablet = await openTablet(clinician);

  await expect(getVisibleText(tablet, /Blood pressure · taken \d+ \w+.* · received/)).toBeVisible();
  await tablet.getByRole('button', { name: /^Review: Margaret Hughes/ }).click();

  await expect(tablet.getByRole('tab', { name: /Blood pressure 121\/71.*1 to review/ })).toBeVisible();
  await expect(tablet.getByRole('button', { name: /^Mark as reviewed: 185\/100/ })).toBeInViewport();
});

test('the counts filter, and each row opens what it is about', async ({ openTablet, server }) => {
  const group = await createBpGroup(server);
  const appointment = await bookAppointment(server, group);
  const questionnaire = await assignQuestionnaire(group);

  await group.patient.strictApi.post(`/appointments/${appointment.id}/request-reschedule`, { reason: 'No transport' });
  await submitAnswers(group.patient, questionnaire, [3]);

  const tablet = await openTablet(group.clinician);

  await tablet.getByRole('checkbox', { name: '1 Reschedule requests' }).click();
  await expect(tablet.getByRole('button', { name: /^(Read|Rebook): / })).toHaveText(['Rebook']);
  await tablet.getByRole('button', { name: /^Rebook: / }).click();
  await expect(tablet).toHaveURL(new RegExp(appointment.id));
  await expect(getVisibleText(tablet, /No transport/)).toBeVisible();

  await tablet.goBack();
  await tablet.getByRole('button', { name: 'Show everything' }).click();
  await tablet.getByRole('button', { name: /^Read: / }).click();
  await expect(getVisibleText(tablet, 'How bad is your pain?')).toBeVisible();
});

test('a flag is reviewed by keyboard alone, and a failed save keeps the note', async ({ openTablet, server }) => {
  const group = await createBpGroup(server);

  await saveBp(group, '172/95');

  const tablet = await openTablet(group.clinician);
  const dialog = tablet.getByRole('dialog');

  await activateButton(tablet, /^Review: /);
  await activateButton(tablet, /^Mark as reviewed: /);
  await pressTabUntilFocused(dialog.getByRole('textbox'));
  await tablet.keyboard.type('Phoned');
  await tablet.route(/reading-reviews/, (route) => route.abort(), { times: 1 });
  await activateButton(dialog, 'Mark as reviewed');
  await activateButton(dialog, 'Retry');

  await expect(getVisibleText(tablet, 'Review note (team only): Phoned')).toBeVisible();
});
