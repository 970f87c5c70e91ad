import { createSamplePdf } from '../../server/dev/sample-pdf.js';
import { getButton } from './locators.js';

export const getLettersTabPath = (patient) => `/patients/${patient.id}?tab=letters`;
export const getLetterFormPath = (patient) => `/patients/${patient.id}/letters/new`;

/** From Home. With `title`, also opens that letter. */
export async function openLetters(phone, title) {
  await getButton(phone, /^Letters/).click();
  if (title) {
    await getButton(phone, new RegExp(title)).first().click();
  }
}

export async function fillLetter(tablet, { body, title }) {
  await tablet.getByRole('textbox', { name: 'Title' }).fill(title);
  await tablet.getByRole('textbox', { name: 'Text' }).fill(body);
}

export async function chooseFile(tablet, { buffer, name = 'Knee exercises.pdf' } = {}) {
  const chooserPromise = tablet.waitForEvent('filechooser');

  await getButton(tablet, 'Choose a PDF').click();
  await (
    await chooserPromise
  ).setFiles({ buffer: buffer ?? (await createSamplePdf()), mimeType: 'application/pdf', name });
}

/** From the preview. */
export async function confirmSend(tablet) {
  await getButton(tablet, 'Send letter').click();
  await getButton(tablet.getByRole('dialog'), 'Send').click();
}

/** The number of stored chunks: one for each small letter text and PDF. */
export function countStoredCopies(phone) {
  return phone.evaluate(
    () => Object.keys(localStorage).filter((key) => key.includes('letter-copies:/letters/')).length,
  );
}
