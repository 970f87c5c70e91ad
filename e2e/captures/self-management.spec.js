import { createAssignedResource, createGoal, putDiaryEntry } from '../../server/test/support/self-management.js';
import { captureScreen, failRequests, stallRequests, test } from '../support/capture.js';
import { callFake, getVisibleText } from '../support/fixtures.js';
import { getButton, getField } from '../support/locators.js';
import { choosePdf, openSelfManagement, routeVideo } from '../support/self-management.js';

const LIST_PATTERN = /\/(resources|goals|diary-entries)(\?|$)/;
const PDF_DRAW_DELAY_MS = 4_000;
const LONG_TEXT = 'Walk to the end of the garden and back again without stopping, using one crutch on level ground';

const capture = (page, name) => captureScreen(page, `self-management/${name}`);
const getRecordPath = (patient) => `/patients/${patient.id}?tab=self-management`;

async function captureBehindButton(page, buttonName, name) {
  await getButton(page, buttonName).click();
  await capture(page, name);
  await getButton(page, 'Back').click();
}

// The browser's PDF viewer gives the page no event when it has drawn.
async function capturePdf(page) {
  await getButton(page, /^Using stairs/).click();
  await page.waitForTimeout(PDF_DRAW_DELAY_MS);
  await capture(page, 'pdf');
  await getButton(page, 'Back').click();
}

async function captureSections(phone, state) {
  await openSelfManagement(phone, 'Guides');
  for (const section of ['Guides', 'Goals', 'Diary']) {
    await phone.getByRole('tab', { name: section }).click();
    await capture(phone, `${section.toLowerCase()}-${state}`);
  }
}

test('patient', async ({ openPhone, sample }) => {
  const phone = await openPhone(sample.patients.margaret);

  await routeVideo(phone, { isAvailable: false });
  await getButton(phone, /^Drink water/).scrollIntoViewIfNeeded();
  await capture(phone, 'home');
  await captureSections(phone, 'filled');
  await captureBehindButton(phone, /Stiff first thing/, 'diary-form-edit');
  await getButton(phone, 'Add an entry').click();
  await getButton(phone, 'Save entry').click();
  await capture(phone, 'diary-form-errors');
  await getButton(phone, 'Back').click();
  await phone.getByRole('tab', { name: 'Guides' }).click();
  await captureBehindButton(phone, /^Managing swelling/, 'article');
  await capturePdf(phone);
  await getButton(phone, /^Knee exercises for/).click();
  await capture(phone, 'video');
  await captureBehindButton(phone, 'Play video', 'video-error');
  await phone.getByRole('tab', { name: 'Goals' }).click();
  await captureBehindButton(phone, 'History: Daily steps', 'goal');
  await captureBehindButton(phone, 'History: Drink water', 'goal-own');
  await captureBehindButton(phone, 'Record progress: Daily steps', 'goal-entry-form');
  await captureBehindButton(phone, 'Add a goal', 'goal-form');
  await callFake(phone, 'network', 'setOffline', true);
  await getButton(phone, 'Add 1: Knee exercises').click();
  await capture(phone, 'goals-offline');
});

test('patient states', async ({ openPhone, sample }) => {
  const { noah } = sample.patients;

  await captureSections(await openPhone(noah), 'empty');
  await captureSections(await openPhone(noah, { prepare: (page) => stallRequests(page, LIST_PATTERN) }), 'loading');
  await captureSections(await openPhone(noah, { prepare: (page) => failRequests(page, LIST_PATTERN) }), 'error');
});

test('long content', async ({ openPhone, openTablet, server }) => {
  const group = await server.createCareGroup();

  await createAssignedResource(group, { title: LONG_TEXT });
  await createGoal(group, { label: LONG_TEXT, target: 1_000_000, unit: 'repetitions on each side' });

  const { body: editedEntry } = await putDiaryEntry(group.patient);
  const { body: removedEntry } = await putDiaryEntry(group.patient, { date: '2026-03-08' });
  const longEntry = { severity: 10, symptoms: ['Pain', LONG_TEXT], text: `${LONG_TEXT}. `.repeat(20) };

  await putDiaryEntry(group.patient, longEntry, editedEntry.id);
  await group.patient.strictApi.delete(`/patients/${group.patient.id}/diary-entries/${removedEntry.id}`);
  await captureSections(await openPhone(group.patient), 'long');

  const tablet = await openTablet(group.clinician, { path: getRecordPath(group.patient) });

  await getVisibleText(tablet, 'Not opened').waitFor();
  await capture(tablet, 'record-long');
  await getButton(tablet, 'Open diary').click();
  await getButton(tablet, 'Show 1 earlier version').click();
  await capture(tablet, 'diary-revisions');
});

test('guide states', async ({ openPhone, server }) => {
  const group = await server.createCareGroup();
  const { id } = await createAssignedResource(group);
  const phone = await openPhone(group.patient, { prepare: (page) => failRequests(page, /\/resources\/[\w-]+(\?|$)/) });

  await openSelfManagement(phone, 'Guides');
  await getButton(phone, /^Swelling/).click();
  await getButton(phone, 'Retry').waitFor();
  await capture(phone, 'guide-error');
  await group.clinician.strictApi.delete(`/resources/${id}`);
  await getVisibleText(phone, 'no longer available').waitFor();
  await capture(phone, 'guide-removed');
});

test('record', async ({ openTablet, sample }) => {
  const tablet = await openTablet(sample.clinicians.amara, { path: getRecordPath(sample.patients.margaret) });

  await getVisibleText(tablet, 'Daily steps').waitFor();
  await capture(tablet, 'record');
  await captureBehindButton(tablet, 'History: Daily steps', 'goal');
  await captureBehindButton(tablet, 'Set a goal', 'goal-form');
  await captureBehindButton(tablet, 'Open diary', 'diary');
  await captureBehindButton(tablet, 'Assign resources', 'assign');
  await getButton(tablet, /^Remove Managing/).click();
  await capture(tablet, 'unassign');
  await tablet.goto(getRecordPath(sample.patients.noah));
  await getVisibleText(tablet, 'Nothing assigned').waitFor();
  await capture(tablet, 'record-empty');
  await failRequests(tablet, LIST_PATTERN);
  await tablet.reload();
  await getButton(tablet, 'Retry').first().waitFor();
  await capture(tablet, 'record-error');
});

test('library', async ({ openTablet, sample, server }) => {
  const tablet = await openTablet(sample.clinicians.amara, { path: '/library' });

  await getButton(tablet, /^Using stairs/).waitFor();
  await capture(tablet, 'library');
  await capturePdf(tablet);
  await getButton(tablet, /^Managing swelling/).click();
  await capture(tablet, 'article');
  await captureBehindButton(tablet, 'Edit', 'resource-form-article');

  const emptyTablet = await openTablet((await server.createCareGroup()).clinician, { path: '/library' });

  await getVisibleText(emptyTablet, 'No resources yet').waitFor();
  await capture(emptyTablet, 'library-empty');
  await getButton(emptyTablet, 'Add resource').click();
  await emptyTablet.getByRole('radio', { name: 'PDF' }).click();
  await getField(emptyTablet, 'Title').fill('Using stairs with crutches');
  await choosePdf(emptyTablet, 'Stairs.pdf', Buffer.from('A renamed text file'));
  await emptyTablet.getByRole('alert').waitFor();
  await capture(emptyTablet, 'resource-form-refused-file');
});
