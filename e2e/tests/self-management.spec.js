import { createSamplePdf, uploadSamplePdf } from '../../server/dev/sample-pdf.js';
import { createAssignedResource, createGoal, listOwnItems } from '../../server/test/support/self-management.js';
import { callFake, expect, getVisibleText, test } from '../support/fixtures.js';
import { getButton, getField } from '../support/locators.js';
import {
  choosePdf,
  insertDiaryEntries,
  openSelfManagement,
  routeVideo,
  VIDEO_URL,
} from '../support/self-management.js';

const getRecordPath = (patient) => `/patients/${patient.id}?tab=self-management`;

// Goals and diary entries belong to a date, so no test may cross midnight.
test.beforeEach(({ server }) => server.clock.setTime('2026-03-10T10:00Z'));

async function startResource(tablet, kind, title) {
  await getButton(tablet, 'Add resource').click();
  await tablet.getByRole('radio', { name: kind }).click();
  await getField(tablet, 'Title').fill(title);
}

test('a clinician fills an empty library and assigns it, and the patient opens each kind', async ({
  openPhone,
  openTablet,
  server,
}) => {
  const { clinician, patient } = await server.createCareGroup();
  const phone = await openPhone(patient);
  const tablet = await openTablet(clinician, { path: '/library' });

  await startResource(tablet, 'Article', 'Swelling');
  await getField(tablet, 'Article').fill('# What helps\n- <b>Rest</b> with your leg raised');
  await getButton(tablet, 'Save resource').click();
  await startResource(tablet, 'Video', 'Knee bends');
  await getField(tablet, 'Video address').fill(VIDEO_URL);
  await getButton(tablet, 'Save resource').click();
  await startResource(tablet, 'PDF', 'Stairs');
  await choosePdf(tablet, 'Stairs.pdf', await createSamplePdf());
  await getVisibleText(tablet, /^\d+ kB$/).waitFor();
  await getButton(tablet, 'Save resource').click();
  await getButton(tablet, /^Stairs/).waitFor();
  await tablet.goto(getRecordPath(patient));
  await getButton(tablet, 'Assign resources').click();
  for (const title of ['Swelling', 'Knee bends', 'Stairs']) {
    await tablet.getByRole('checkbox', { name: title }).press('Space');
  }
  await getButton(tablet, 'Assign 3 resources').click();

  await getButton(phone, /3 new from your care team/).click();
  await getButton(phone, /^Swelling/).click();
  await expect(getVisibleText(phone, '<b>Rest</b> with your leg raised')).toBeVisible();
  await getButton(phone, 'Back').click();
  await getButton(phone, /^Knee bends/).click();
  await expect(getButton(phone, 'Play video')).toBeVisible();
  await getButton(phone, 'Back').click();
  await getButton(phone, /^Stairs/).click();
  await expect(phone.getByTitle('Stairs')).toBeVisible();
  await expect(getVisibleText(tablet, 'Opened', { exact: true })).toHaveCount(3);
});

test('a refused file or address keeps the rest of the resource form', async ({ openTablet, server }) => {
  const { clinician } = await server.createCareGroup();
  const tablet = await openTablet(clinician, { path: '/library' });

  await startResource(tablet, 'PDF', 'Stairs');
  await choosePdf(tablet, 'Stairs.pdf', Buffer.from('A renamed text file'));
  await expect(tablet.getByRole('alert')).toContainText('This file is not a PDF');
  await choosePdf(tablet, 'Scan.pdf', Buffer.alloc(10 * 1024 * 1024 + 1));
  await expect(tablet.getByRole('alert')).toContainText('10 MB');
  await tablet.getByRole('radio', { name: 'Video' }).click();
  await getField(tablet, 'Video address').fill('http://example.org/stairs.mp4');
  await getButton(tablet, 'Save resource').click();

  await expect(tablet.getByRole('alert')).toContainText('starting with https://');
  await expect(getField(tablet, 'Title')).toHaveValue('Stairs');
});

test('edits, withdrawals and deletions reach the patient live', async ({ openPhone, openTablet, server }) => {
  const group = await server.createCareGroup();

  await createGoal(group);
  await createAssignedResource(group, { title: 'Swelling' });
  await createAssignedResource(group, { title: 'Sleep' });

  const phone = await openPhone(group.patient);
  const tablet = await openTablet(group.clinician, { path: getRecordPath(group.patient) });

  await getButton(tablet, 'History: Daily steps').click();
  await getButton(tablet, 'Edit goal').click();
  await getField(tablet, 'Daily target').fill('3000');
  await getButton(tablet, 'Save goal').click();
  await expect(getVisibleText(phone, '0 of 3,000 steps')).toBeVisible();

  await openSelfManagement(phone, 'Guides');
  await getButton(phone, /^Swelling/).click();
  await getButton(tablet, 'Back').click();
  await getButton(tablet, /Remove Sleep/).click();
  await getButton(tablet.getByRole('dialog'), 'Remove').click();
  await getButton(tablet, /^Swelling/).click();
  await getButton(tablet, 'Edit').click();
  await getField(tablet, 'Article').fill('Use an ice pack.');
  await getButton(tablet, 'Save resource').click();
  await expect(getVisibleText(phone, 'Use an ice pack.')).toBeVisible();

  await getButton(tablet, 'Delete').click();
  await getButton(tablet.getByRole('dialog'), 'Delete').click();
  await expect(getVisibleText(phone, 'This guide is no longer available')).toBeVisible();
  await getButton(phone, 'Back').click();
  await expect(getVisibleText(phone, 'No guides yet')).toBeVisible();
});

test('a video can be retried, and pauses when covered or in the background', async ({ openPhone, server }) => {
  const group = await server.createCareGroup();

  await createAssignedResource(group, { fileUrl: VIDEO_URL, kind: 'video', title: 'Knee bends' });

  const phone = await openPhone(group.patient, { prepare: (page) => routeVideo(page, { isAvailable: false }) });
  const video = phone.locator('video');

  await openSelfManagement(phone, 'Guides');
  await getButton(phone, /^Knee bends/).click();
  await getButton(phone, 'Play video').click();
  await expect(phone.getByRole('alert')).toContainText('This video could not be played');
  await routeVideo(phone, { isAvailable: true });
  await getButton(phone, 'Retry').click();
  await expect(video).toHaveJSProperty('paused', false);

  await callFake(phone, 'appState', 'setState', 'background');
  await callFake(phone, 'appState', 'setState', 'active');
  await expect(video).toHaveJSProperty('paused', true);
  await video.evaluate((element) => element.play());
  await getButton(phone, 'Help').click();
  await expect(video).toHaveJSProperty('paused', true);
});

test('an article and a PDF that were never opened are readable after an offline restart', async ({
  openPhone,
  server,
}) => {
  const group = await server.createCareGroup();
  const file = await uploadSamplePdf(group.clinician);

  await createAssignedResource(group, { body: 'Rest with your leg raised.', title: 'Swelling' });
  await createAssignedResource(group, { fileId: file.id, kind: 'pdf', title: 'Stairs' });

  const phone = await openPhone(group.patient);

  await phone.waitForFunction(() => Object.keys(localStorage).some((key) => /resource-copies:.*pdf.*:0$/.test(key)));
  await callFake(phone, 'appState', 'setState', 'background');
  await callFake(phone, 'network', 'setOffline', true);
  await openSelfManagement(phone, 'Guides');
  await phone.reload();
  await openSelfManagement(phone, 'Guides');
  await getButton(phone, /^Swelling/).click();
  await expect(getVisibleText(phone, 'Rest with your leg raised.')).toBeVisible();
  await getButton(phone, 'Back').click();
  await getButton(phone, /^Stairs/).click();
  await expect(phone.getByTitle('Stairs')).toBeVisible();
});

test("a goal's offline entry and its correction reach the clinician as one entry", async ({
  openPhone,
  openTablet,
  server,
}) => {
  const { clinician, patient } = await server.createCareGroup();
  const phone = await openPhone(patient);
  const tablet = await openTablet(clinician, { path: getRecordPath(patient) });

  await getButton(tablet, 'Set a goal').click();
  await getButton(tablet, 'Daily steps').click();
  await getField(tablet, 'Daily target').fill('10,000');
  await getButton(tablet, 'Save goal').click();
  await getVisibleText(phone, '0 of 10,000 steps').waitFor();
  await callFake(phone, 'network', 'setOffline', true);
  for (const total of ['3200', '10,250']) {
    await getButton(phone, /^Daily steps/).click();
    await getField(phone, /Total for the day/).fill(total);
    await getButton(phone, 'Save').click();
  }
  await expect(getVisibleText(phone, '10,250 of 10,000 steps · Target met · Waiting to send')).toBeVisible();
  await callFake(phone, 'network', 'setOffline', false);

  await expect(getVisibleText(tablet, '10,250')).toBeVisible();
  expect(await listOwnItems(patient, 'goals')).toMatchObject([{ entries: [{ enteredOffline: true, value: 10_250 }] }]);
});

test('a patient creates, counts, ends and restarts their own goal', async ({ openPhone, server }) => {
  const { patient } = await server.createCareGroup();
  const phone = await openPhone(patient);

  await openSelfManagement(phone, 'Goals');
  await getButton(phone, 'Add a goal').click();
  await getField(phone, 'Name of the goal').fill('Drink water');
  await getField(phone, 'Daily target').fill('1');
  await getField(phone, 'Unit').fill('litre');
  await getButton(phone, 'Save goal').click();
  await getButton(phone, 'Add 1: Drink water').click();
  await getVisibleText(phone, 'Target met').waitFor();
  await getButton(phone, 'Record progress: Drink water').click();
  await phone.getByRole('radio', { name: 'Yesterday' }).click();
  await expect(getField(phone, /Total for the day/)).toHaveValue('');
  await getField(phone, /Total for the day/).fill('2');
  await getButton(phone, 'Save').click();
  await getButton(phone, 'History: Drink water').click();
  await getButton(phone, 'End goal').click();
  await getButton(phone.getByRole('dialog'), 'End goal').click();
  await getButton(phone, /^Drink water/).click();
  await getButton(phone, 'Start again').click();

  await expect(getVisibleText(phone, 'Met on 2 of the last 7 days')).toBeVisible();
});

test('an offline diary entry reaches the clinician, and so do its edit and deletion', async ({
  openPhone,
  openTablet,
  server,
}) => {
  const { clinician, patient } = await server.createCareGroup();
  const phone = await openPhone(patient);
  const tablet = await openTablet(clinician, { path: getRecordPath(patient) });

  await openSelfManagement(phone, 'Diary');
  await callFake(phone, 'network', 'setOffline', true);
  await getButton(phone, 'Add an entry').click();
  await expect(getVisibleText(phone, 'not read straight away')).toBeVisible();
  await phone.getByRole('checkbox', { name: 'Swelling' }).click();
  await getField(phone, /Other symptoms/).fill('Itching');
  await getField(phone, /Notes/).fill('Worse after lunch');
  await getButton(phone, 'Save entry').click();
  await expect(phone.getByText('Choose a number from 0 to 10')).toBeInViewport();
  await phone.getByRole('radio', { exact: true, name: '0' }).click();
  await getButton(phone, 'Save entry').click();
  await expect(getVisibleText(phone, 'Waiting to send')).toBeVisible();
  await callFake(phone, 'network', 'setOffline', false);
  await expect(getVisibleText(tablet, 'Swelling, Itching')).toBeVisible();

  await getButton(phone, /Swelling, Itching/).click();
  await phone.getByRole('checkbox', { name: 'Itching' }).click();
  await getButton(phone, 'Save entry').click();
  await expect(getVisibleText(tablet, 'Today · Edited')).toBeVisible();
  await getButton(tablet, 'Show 1 earlier version').click();
  await expect(getVisibleText(tablet, 'Swelling, Itching')).toBeVisible();

  await getButton(phone, /Swelling/).click();
  await getField(phone, /Notes/).fill('Not mine');
  await getButton(phone, 'Delete entry').click();
  await getButton(phone.getByRole('dialog'), 'Delete entry').click();
  await expect(getVisibleText(phone, 'No diary entries yet')).toBeVisible();
  await expect(getVisibleText(tablet, 'Deleted by the patient')).toBeVisible();
});

test('refused goal and diary entries are corrected from "Not sent"', async ({ openPhone, server }) => {
  const group = await server.createCareGroup();

  await createGoal(group);

  const phone = await openPhone(group.patient);
  const entryPattern = /entries\/[\w-]+$/;

  await phone.route(entryPattern, (route) =>
    route.continue({ postData: { ...route.request().postDataJSON(), unknownField: true } }),
  );
  await getButton(phone, /^Daily steps/).click();
  await getField(phone, /Total for the day/).fill('1200');
  await getButton(phone, 'Save').click();
  await openSelfManagement(phone, 'Diary');
  await getButton(phone, 'Add an entry').click();
  await phone.getByRole('radio', { name: '4' }).click();
  await getField(phone, /Notes/).fill('Stiff this morning');
  await getButton(phone, 'Save entry').click();
  await getButton(phone, 'Back').click();
  await getButton(phone, /^Not sent/).click();
  await getButton(phone, /^Correct: Diary/).waitFor();
  await phone.unroute(entryPattern);
  await getButton(phone, /^Correct: Diary/).click();
  await getButton(phone, 'Save entry').click();
  await getButton(phone, /^Correct: Daily steps/).click();
  await getButton(phone, 'Save').click();

  await expect(getButton(phone, /^Correct/)).toHaveCount(0);
  await expect.poll(() => listOwnItems(group.patient, 'goals')).toMatchObject([{ entries: [{ value: 1200 }] }]);
  expect(await listOwnItems(group.patient, 'diary-entries')).toMatchObject([
    { severity: 4, text: 'Stiff this morning' },
  ]);
});

test('a diary of 1,000 entries is fetched a page at a time', async ({ openTablet, server }) => {
  const { clinician, patient } = await server.createCareGroup();

  await insertDiaryEntries(server, patient, 1_000);

  const tablet = await openTablet(clinician, { path: `/patients/${patient.id}/diary` });
  const pageUrls = new Set();

  tablet.on('request', (request) => request.url().includes('diary-entries?') && pageUrls.add(request.url()));
  await getVisibleText(tablet, 'Entry 1', { exact: true }).hover();
  await expect(async () => {
    await tablet.mouse.wheel(0, 1_500);
    expect(await tablet.getByText(/^Entry 1[6-9]\d$/).count()).toBeGreaterThan(0);
  }).toPass({ intervals: [50] });

  expect(pageUrls.size).toBeLessThanOrEqual(4);
});
