import { readFile } from 'node:fs/promises';

import { insertLetterCopies } from '../../server/dev/letter-copies.js';
import { uploadSamplePdf } from '../../server/dev/sample-pdf.js';
import { sql } from '../../server/src/database/sql.js';
import { buildLetter, createGroupWithLetter, listLetters, postLetter } from '../../server/test/support/letters.js';
import { failRequests } from '../support/capture.js';
import { callFake, expect, getVisibleText, test } from '../support/fixtures.js';
import {
  chooseFile,
  confirmSend,
  countStoredCopies,
  fillLetter,
  getLetterFormPath,
  getLettersTabPath,
  openLetters,
} from '../support/letters.js';
import { getButton } from '../support/locators.js';
import { leaveApp, MINUTE_MS } from '../support/settings.js';

const { body: BODY, title: TITLE } = buildLetter();

test('acceptance check 11: new letter, unread until opened', async ({ openPhone, openTablet, server }) => {
  const { clinician, patient } = await createGroupWithLetter(server, { title: 'Earlier letter' });
  const phone = await openPhone(patient);
  const tablet = await openTablet(clinician, { path: getLettersTabPath(patient) });

  await getButton(tablet, 'Write a letter').click();
  await fillLetter(tablet, buildLetter());
  await getButton(tablet, 'Preview').click();
  await getButton(tablet, 'Send letter').click();
  await expect(tablet.getByRole('dialog')).toContainText(/Margaret Hughes2 Mar 1949 · 999 \d{3} \d{4}/);
  await getButton(tablet, 'Send').dblclick();
  await expect(getButton(tablet, new RegExp(TITLE))).toContainText('Not read yet');

  await expect(getButton(phone, /^Letters/)).toContainText('2 unread');
  await openLetters(phone, `^Unread, ${TITLE}`);
  await expect(getVisibleText(phone, BODY)).toBeVisible();
  await getButton(phone, 'Back').click();
  await expect(getButton(phone, new RegExp(`^${TITLE}`))).toBeVisible();
  await getButton(phone, 'Back').click();
  await expect(getButton(phone, /^Letters/)).toContainText('1 unread');
  await expect(getButton(tablet, new RegExp(TITLE)).getByText('Read', { exact: true })).toBeVisible();
});

test('announces a letter without its content, and opens it on a tap', async ({ openPhone, server }) => {
  const group = await server.createCareGroup();
  const phone = await openPhone(group.patient);
  const listDevices = () => server.database.queryRows(sql`SELECT FROM devices WHERE user_id = ${group.patient.id}`);

  await expect.poll(listDevices).toHaveLength(1);
  await callFake(phone, 'push', 'sendPush');
  await postLetter(group);
  await expect.poll(() => callFake(phone, 'notifications', 'listDisplayed')).toHaveLength(2);

  const [, notification] = await callFake(phone, 'notifications', 'listDisplayed');

  expect([notification.title, notification.body]).toEqual(['You have a new letter', undefined]);
  await callFake(phone, 'notifications', 'tapNotification');
  await expect(getVisibleText(phone, BODY)).toBeVisible();
});

test('shows no notification when letter notifications are off', async ({ openPhone, server }) => {
  const group = await server.createCareGroup();

  await group.patient.strictApi.patch('/users/current', { notifiesLetters: false });

  const phone = await openPhone(group.patient);

  await callFake(phone, 'notifications', 'setPermission', 'granted');
  await expect(getButton(phone, /^Letters/)).toContainText('No letters');
  await postLetter(group);
  await callFake(phone, 'push', 'sendPush');
  await expect(getButton(phone, /^Letters/)).toContainText('1 unread');

  expect(await callFake(phone, 'notifications', 'listDisplayed')).toEqual([]);
});

test('leaves a letter that loads behind the lock unread until the unlock', async ({ openPhone, server }) => {
  const { letter, patient } = await createGroupWithLetter(server);
  const letterPattern = `**/letters/${letter.id}`;
  const phone = await openPhone(patient, { prepare: (page) => failRequests(page, letterPattern) });
  const getUnreadCount = async () => (await listLetters(patient)).unreadCount;

  await openLetters(phone, TITLE);
  await getButton(phone, 'Retry').waitFor();
  await leaveApp(phone, 5 * MINUTE_MS);
  await phone.unroute(letterPattern);
  await callFake(phone, 'appState', 'setState', 'active');
  await phone.getByText(BODY).waitFor({ state: 'attached' });
  expect(await getUnreadCount()).toBe(1);

  await getButton(phone, 'Unlock with phone passcode').click();
  await expect.poll(getUnreadCount).toBe(0);
});

test('finds a letter on open when registration and the socket fail', async ({ openPhone, server }) => {
  const group = await server.createCareGroup();
  const phone = await openPhone(group.patient, {
    async prepare(page) {
      await page.addInitScript(() => localStorage.setItem('isPushFailing', 'true'));
      await page.routeWebSocket(/realtime/, () => {});
    },
  });

  await expect(getButton(phone, /^Letters/)).toContainText('No letters');
  await postLetter(group);
  await openLetters(phone);
  await expect(getButton(phone, new RegExp(`^Unread, ${TITLE}`))).toBeVisible();
});

test('reads and shares an unopened letter after an offline cold start', async ({ openPhone, server }) => {
  const group = await server.createCareGroup();
  const file = await uploadSamplePdf(group.clinician, 'Knee exercises');

  await postLetter(group, { fileId: file.id });

  const phone = await openPhone(group.patient);

  await expect.poll(() => countStoredCopies(phone)).toBe(2);
  await phone.waitForFunction(() => localStorage.getItem('storage:persist:letters')?.length > 500);
  await callFake(phone, 'network', 'setOffline', true);
  await phone.reload();
  await openLetters(phone, TITLE);
  await expect(getVisibleText(phone, BODY)).toBeVisible();
  await getButton(phone, /Knee exercises\.pdf/).click();
  await expect(phone.getByTitle(TITLE)).toHaveAttribute('src', /^blob:/);
  await getButton(phone, 'Share').click();
  await expect
    .poll(() => callFake(phone, 'documents', 'listSharedFiles'))
    .toEqual([{ byteCount: file.byteCount, mimeType: 'application/pdf', name: `${TITLE}.pdf` }]);

  await callFake(phone, 'network', 'setOffline', false);
  await expect.poll(async () => (await listLetters(group.patient)).unreadCount).toBe(0);
});

test('removes an open letter and its copies when it is withdrawn', async ({ openPhone, openTablet, server }) => {
  const { clinician, letter, patient } = await createGroupWithLetter(server);
  const phone = await openPhone(patient);

  await openLetters(phone, TITLE);
  await expect.poll(() => countStoredCopies(phone)).toBe(2);

  const tablet = await openTablet(clinician, { path: `/patients/${patient.id}/letters/${letter.id}` });

  await getButton(tablet, 'Withdraw').click();
  await tablet.getByRole('textbox', { name: 'Reason' }).fill('Wrong date');
  await getButton(tablet, 'Withdraw letter').click();
  await expect(getVisibleText(tablet, 'Reason: Wrong date')).toBeVisible();
  await expect(getVisibleText(phone, 'This letter was withdrawn')).toBeVisible();
  await expect(phone.getByText(BODY)).toHaveCount(0);
  await expect.poll(() => countStoredCopies(phone)).toBe(0);
});

test('offers Retry and saves nothing when a download gets 500', async ({ openPhone, server }) => {
  const { letter, patient } = await createGroupWithLetter(server, { title: 'Plan 1/2' });
  const phone = await openPhone(patient, { prepare: (page) => failRequests(page, /\/pdf$/) });
  const downloads = [];

  phone.on('download', (download) => downloads.push(download));
  await openLetters(phone, 'Plan 1/2');
  await getButton(phone, 'Download').click();
  await expect(phone.getByRole('dialog')).toContainText('Something went wrong');
  await phone.unroute(/\/pdf$/);
  await getButton(phone, 'Retry').click();
  await expect.poll(() => downloads.map((download) => download.suggestedFilename())).toEqual(['Plan 1-2.pdf']);

  expect(await readFile(await downloads[0].path())).toEqual(await patient.strictApi.get(`/letters/${letter.id}/pdf`));
});

test('keeps the form through refused files, then sends an attachment', async ({ openTablet, server }) => {
  const { clinician, patient } = await server.createCareGroup();
  const tablet = await openTablet(clinician, { path: getLetterFormPath(patient) });

  await fillLetter(tablet, buildLetter());
  await chooseFile(tablet, { buffer: Buffer.from('PK a Word document') });
  await expect(tablet.getByRole('alert')).toContainText('This file is not a PDF');
  await chooseFile(tablet, { buffer: Buffer.alloc(11 * 1024 * 1024) });
  await expect(tablet.getByRole('alert')).toContainText('This file is 11 MB. Choose a PDF of up to 10 MB.');
  await chooseFile(tablet);
  await getVisibleText(tablet, '2 kB').waitFor();
  await getButton(tablet, 'Preview').click();
  await confirmSend(tablet);
  await getVisibleText(tablet, 'Sent to Margaret Hughes').waitFor();

  expect((await listLetters(patient)).items).toMatchObject([
    { ...buildLetter(), file: { fileName: 'Knee exercises.pdf' } },
  ]);
});

test('sends one letter when the first response is lost', async ({ openTablet, server }) => {
  const { clinician, patient } = await server.createCareGroup();
  const tablet = await openTablet(clinician, { path: getLetterFormPath(patient) });

  await fillLetter(tablet, buildLetter());
  await getButton(tablet, 'Preview').click();
  await tablet.route(/\/letters$/, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await confirmSend(tablet);
  await expect(tablet.getByRole('alert')).toContainText('Connection needed');
  await confirmSend(tablet);
  await getVisibleText(tablet, 'Sent to Margaret Hughes').waitFor();

  expect((await listLetters(patient)).items).toHaveLength(1);
});

test('counts 1,000 unread letters, and reads one from a later page', async ({ openPhone, server }) => {
  const { letter, patient } = await createGroupWithLetter(server);

  await insertLetterCopies(server.database, letter, 999);

  const phone = await openPhone(patient);
  // The first page ends at letter 49. A role query would compute the accessible name of every rendered row.
  const olderRow = phone.getByText(/^Letter ([5-9]\d|\d{3})$/);

  await expect(getButton(phone, /^Letters/)).toContainText('1000 unread');
  await openLetters(phone);
  await phone.mouse.move(200, 400);
  await expect(async () => {
    await phone.mouse.wheel(0, 1_000);
    expect(await olderRow.count()).toBeGreaterThan(0);
  }).toPass({ intervals: [50], timeout: 30_000 });
  await olderRow.first().click();
  await expect(getVisibleText(phone, BODY)).toBeVisible();
  await getButton(phone, 'Back').click();
  await getButton(phone, 'Back').click();
  await expect(getButton(phone, /^Letters/)).toContainText('999 unread');
});
