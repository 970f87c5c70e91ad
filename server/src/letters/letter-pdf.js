import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

import { hasUnsupportedCharacters, registerFonts, REPLACEMENT_CHARACTER, writeText } from './pdf-text.js';

const MARGINS = { bottom: 84, left: 64, right: 64, top: 72 };
const COLORS = { divider: '#DCE3EA', primary: '#0B5CAD', secondary: '#4E5F6F', text: '#16232F', warning: '#8A4300' };
const STYLES = {
  body: { color: COLORS.text, size: 11.5 },
  detail: { color: COLORS.secondary, size: 10 },
  footer: { color: COLORS.secondary, size: 8.5 },
  strong: { color: COLORS.text, size: 11.5, weight: 'bold' },
  team: { color: COLORS.primary, size: 16, weight: 'bold' },
  title: { color: COLORS.text, size: 17, weight: 'bold' },
  warning: { color: COLORS.warning, size: 10, weight: 'bold' },
};
const KIND_LABELS = { care_plan: 'Care plan', letter: 'Letter', update: 'Update' };
// The app's logo, on a 48-unit square.
const LOGO_PATH = 'M6 21 24 6l18 15v17a4 4 0 0 1-4 4H10a4 4 0 0 1-4-4zM13 30h6l3-7 5 12 3-5h5';
const LOGO_SIZE = 44;
const SIGNATURE_HEIGHT = 60;

const formatDate = (date, timeZone) => new Date(date).toLocaleDateString('en-GB', { dateStyle: 'long', timeZone });
const formatIdentifier = (identifier) => `NHS number ${identifier.replace(/^(\d{3})(\d{3})/, '$1 $2 ')}`;

function drawRule(document, y, { color = COLORS.divider, width = 0.75 } = {}) {
  document.moveTo(MARGINS.left, y).lineTo(document.page.width - MARGINS.right, y);
  document.lineWidth(width).stroke(color);
}

function drawLogo(document) {
  document.save().translate(MARGINS.left, 52).roundedRect(0, 0, LOGO_SIZE, LOGO_SIZE, 10).fill(COLORS.primary);
  document.translate(6, 6).scale((LOGO_SIZE - 12) / 48);
  document.path(LOGO_PATH).lineWidth(3.5).lineCap('round').lineJoin('round').stroke('white').restore();
}

function writeLetterhead(document, { teamName, teamPhone }) {
  drawLogo(document);
  Object.assign(document, { x: MARGINS.left + LOGO_SIZE + 14, y: 72 });
  writeText(document, teamName, STYLES.team);
  document.y -= 7;
  writeText(document, teamPhone ? `Telephone ${teamPhone}` : 'Sent with Nearwell', STYLES.detail);
  drawRule(document, document.y + 6, { color: COLORS.primary, width: 1.5 });
  Object.assign(document, { x: MARGINS.left, y: document.y + 40 });
}

function writeHeading(document, { kind, recipient, sentAt, title }, timeZone) {
  writeText(document, recipient.displayName, STYLES.strong);
  writeText(document, `Born ${formatDate(recipient.dob, 'UTC')}`, STYLES.detail);
  writeText(document, formatIdentifier(recipient.patientIdentifier), STYLES.detail);
  document.y += 22;
  writeText(document, `${KIND_LABELS[kind]} · ${formatDate(sentAt, timeZone)}`, STYLES.detail);
  document.y += 9;
  writeText(document, title, STYLES.title);
  document.y += 4;
}

function writeCharacterWarning(document, { authorName, body, recipient, teamName, title }) {
  if (hasUnsupportedCharacters([authorName, body, recipient.displayName, teamName, title].join(' '))) {
    const warning = `${REPLACEMENT_CHARACTER} marks a character that this PDF cannot show. The Nearwell app has the full text.`;

    writeText(document, warning, STYLES.warning);
    document.y += 12;
  }
}

function writeSignature(document, { authorName, teamName }) {
  if (document.y + SIGNATURE_HEIGHT > document.page.height - MARGINS.bottom) {
    document.addPage();
  } else {
    document.y += 18;
  }
  writeText(document, authorName, STYLES.strong);
  writeText(document, teamName, STYLES.detail);
}

// Every page identifies the patient, because printed pages get separated.
function writeFooters(document, { recipient }) {
  const { count: pageCount } = document.bufferedPageRange();

  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    const { height, margins } = document.switchToPage(pageIndex);
    const identity = `${recipient.displayName} · ${formatIdentifier(recipient.patientIdentifier)}`;

    // Text below the bottom margin would start a new page.
    margins.bottom = -height;
    drawRule(document, height - 72);
    Object.assign(document, { x: MARGINS.left, y: height - 57 });
    writeText(
      document,
      `Private and confidential · ${identity} · Page ${pageIndex + 1} of ${pageCount}`,
      STYLES.footer,
    );
    writeText(document, 'If you have a health concern, contact your healthcare provider directly.', STYLES.footer);
  }
}

/** `letter` is `{ kind, title, body, sentAt, recipient, authorName, teamName, teamPhone }`. Resolves to a Buffer. */
export function renderLetterPdf(letter, timeZone) {
  const document = new PDFDocument({
    bufferPages: true,
    displayTitle: true,
    font: null,
    info: { Author: letter.authorName, CreationDate: letter.sentAt, Creator: 'Nearwell', Title: letter.title },
    lang: 'en-GB',
    margins: MARGINS,
    size: 'A4',
  });

  registerFonts(document);
  writeLetterhead(document, letter);
  writeHeading(document, letter, timeZone);
  writeCharacterWarning(document, letter);
  writeText(document, letter.body, STYLES.body);
  writeSignature(document, letter);
  writeFooters(document, letter);
  document.end();

  return buffer(document);
}
