import { insertLetterCopies } from '../../server/dev/letter-copies.js';
import { createGroupWithLetter } from '../../server/test/support/letters.js';
import { captureScreen, failRequests, stallRequests, test } from '../support/capture.js';
import { callFake, getVisibleText } from '../support/fixtures.js';
import { chooseFile, fillLetter, getLetterFormPath, getLettersTabPath, openLetters } from '../support/letters.js';
import { getButton } from '../support/locators.js';

const LIST_PATTERN = /\/letters\?/;
const PDF_RENDER_DELAY_MS = 2_500;

async function capturePdf(page, name) {
  await page.locator('iframe').waitFor();
  await page.waitForTimeout(PDF_RENDER_DELAY_MS);
  await captureScreen(page, name);
}

test('inbox and viewer', async ({ openPhone, sample }) => {
  const phone = await openPhone(sample.patients.margaret);

  await openLetters(phone);
  await getVisibleText(phone, 'Your knee care plan').waitFor();
  await captureScreen(phone, 'letters/inbox');
  await getButton(phone, /Your two-week review/).click();
  await getButton(phone, 'Download').waitFor();
  await captureScreen(phone, 'letters/letter');
  await getButton(phone, /View as PDF/).click();
  await capturePdf(phone, 'letters/pdf');
  await getButton(phone, 'Back').click();
  await getButton(phone, 'Back').click();
  await callFake(phone, 'network', 'setOffline', true);
  await getButton(phone, /Your knee care plan/).click();
  await getButton(phone, 'Download').waitFor();
  await captureScreen(phone, 'letters/attachment-offline');
});

test('inbox states', async ({ openPhone, sample }) => {
  const phone = await openPhone(sample.patients.noah, { prepare: (page) => failRequests(page, LIST_PATTERN) });

  await openLetters(phone);
  await getButton(phone, 'Retry').waitFor();
  await captureScreen(phone, 'letters/inbox-error');
  await phone.unroute(LIST_PATTERN);
  await getButton(phone, 'Retry').click();
  await getVisibleText(phone, 'No letters').waitFor();
  await captureScreen(phone, 'letters/inbox-empty');
});

test('long and withdrawn letters', async ({ openPhone, server }) => {
  const title = 'Results of your cardiopulmonary exercise test and what they mean for your rehabilitation programme';
  const { clinician, letter, patient } = await createGroupWithLetter(server, {
    body: `https://example.org/${'a'.repeat(90)}`,
    title,
  });

  await insertLetterCopies(server.database, letter, 10);

  const phone = await openPhone(patient, { prepare: (page) => stallRequests(page, /\/pdf$/) });

  await openLetters(phone);
  await captureScreen(phone, 'letters/inbox-long');
  await getButton(phone, /Results of/).click();
  await captureScreen(phone, 'letters/letter-long');
  await getButton(phone, /View as PDF/).click();
  await captureScreen(phone, 'letters/pdf-loading');
  await clinician.strictApi.post(`/letters/${letter.id}/withdraw`);
  await getVisibleText(phone, 'This letter was withdrawn').waitFor();
  await captureScreen(phone, 'letters/letter-withdrawn');
});

test('sent letters', async ({ openTablet, sample }) => {
  const tablet = await openTablet(sample.clinicians.amara, { path: getLettersTabPath(sample.patients.margaret) });

  await getButton(tablet, /Your two-week review/).click();
  await getButton(tablet, 'Withdraw').waitFor();
  await captureScreen(tablet, 'letters/sent-letter');
  await getButton(tablet, /View as PDF/).click();
  await capturePdf(tablet, 'letters/sent-pdf');
  await getButton(tablet, 'Back').click();
  await getButton(tablet, 'Back').click();
  await getButton(tablet, /New clinic opening hours/).click();
  await getButton(tablet, 'Withdraw').click();
  await tablet.getByRole('textbox', { name: 'Reason' }).fill('The opening hours have changed again');
  await captureScreen(tablet, 'letters/withdraw');
  await getButton(tablet, 'Withdraw letter').click();
  await getVisibleText(tablet, 'This letter was withdrawn').waitFor();
  await captureScreen(tablet, 'letters/sent-withdrawn');
  await getButton(tablet, 'Back').click();
  await captureScreen(tablet, 'letters/tab');
  await tablet.goto(getLettersTabPath(sample.patients.noah));
  await getVisibleText(tablet, 'No letters').waitFor();
  await captureScreen(tablet, 'letters/tab-empty');
});

test('writing a letter', async ({ openTablet, sample }) => {
  const tablet = await openTablet(sample.clinicians.amara, { path: getLetterFormPath(sample.patients.sian) });

  await getButton(tablet, 'Preview').click();
  await chooseFile(tablet, { buffer: Buffer.from('PK') });
  await getVisibleText(tablet, 'not a PDF').waitFor();
  await captureScreen(tablet, 'letters/form-errors');
  await fillLetter(tablet, {
    body: 'Dear Siân,\n\nThank you for your readings. Please phone us if the top number is ≥160 twice in a row.\n\nYours sincerely,',
    title: 'Your blood pressure review',
  });
  await getButton(tablet, 'Preview').click();
  await capturePdf(tablet, 'letters/preview');
  await getButton(tablet, 'Edit').click();
  await chooseFile(tablet);
  await getVisibleText(tablet, '2 kB').waitFor();
  await captureScreen(tablet, 'letters/form');
  await getButton(tablet, 'Preview').click();
  await getButton(tablet, 'Send letter').click();
  await capturePdf(tablet, 'letters/confirm');
});
