import { buildPdfName } from './rules.js';

/** Answers with a PDF. Authorise the record that owns it first. `fileName` may be any text, such as a title. */
export function sendPdf(response, { content, fileName }) {
  response.attachment(buildPdfName(fileName)).type('application/pdf').send(content);
}
