import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

/** A small, valid PDF with a heading and paragraphs. */
export function createSamplePdf(title = 'Sample document', paragraphs = []) {
  const document = new PDFDocument({ margin: 64, size: 'A4' });

  document.font('Helvetica-Bold').fontSize(22).text(title).font('Helvetica').fontSize(13);
  paragraphs.forEach((paragraph) => document.moveDown().text(paragraph, { lineGap: 4 }));
  document.end();
  return buffer(document);
}

/** Uploads `content` to the clinician's first team and resolves to the response. */
export function postFile(clinician, content, fileName = 'Document.pdf') {
  const path = `/teams/${clinician.teamIds[0]}/files?fileName=${encodeURIComponent(fileName)}`;

  return clinician.api.post(path, content, { 'Content-Type': 'application/pdf' });
}

/** Uploads a sample PDF and resolves to its `{ id, fileName, byteCount }`. */
export async function uploadSamplePdf(clinician, title = 'Sample document', paragraphs = []) {
  return (await postFile(clinician, await createSamplePdf(title, paragraphs), title)).body;
}
