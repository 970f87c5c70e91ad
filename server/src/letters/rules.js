import { errors } from '../errors/index.js';

// Text pasted from a word processor has vertical tabs, form feeds and Unicode separators for its line breaks.
const LINE_BREAK_PATTERN = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;

function normalizeText(text) {
  return text
    .toWellFormed()
    .normalize('NFC')
    .replace(LINE_BREAK_PATTERN, '\n')
    .replace(/(?![\n\t])\p{Cc}/gu, '')
    .trim();
}

/** Validates and normalises what a clinician wrote. Returns `{ body, fileId, kind, title }`. */
export function parseLetterContent({ body = '', fileId, kind, title }) {
  const content = {
    body: normalizeText(body),
    fileId: fileId?.toLowerCase() ?? null,
    kind,
    title: normalizeText(title).replace(/\s+/g, ' '),
  };

  if (!content.title) {
    throw errors.fieldInvalid('title', 'Enter a title', 'title has only control characters');
  }
  if (!content.body && !content.fileId) {
    throw errors.fieldInvalid('body', 'Write the letter or attach a PDF', 'body is blank and fileId is absent');
  }
  return content;
}

export function isReplay(content, storedLetter) {
  const storedFileId = storedLetter.hasAttachment ? storedLetter.file.id : null;

  return (
    ['body', 'kind', 'title'].every((key) => content[key] === storedLetter[key]) && content.fileId === storedFileId
  );
}
