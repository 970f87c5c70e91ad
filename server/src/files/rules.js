import { errors } from '../errors/index.js';

export const MAX_FILE_BYTES = 10 * 1024 * 1024;

// PDF readers accept leading bytes before the header, and scanners pad the end of a file.
const HEADER_SEARCH_BYTES = 1024;
const TRAILER_SEARCH_BYTES = 64 * 1024;

export function assertIsPdf(content) {
  if (!Buffer.isBuffer(content) || !content.subarray(0, HEADER_SEARCH_BYTES).includes('%PDF-')) {
    throw errors.fileNotPdf(`request body has no %PDF- header in its first ${HEADER_SEARCH_BYTES} bytes`);
  }
  if (!content.subarray(-TRAILER_SEARCH_BYTES).includes('%%EOF')) {
    throw errors.fileIncomplete(`request body has no %%EOF marker in its last ${TRAILER_SEARCH_BYTES} bytes`);
  }
}

/** `title` as a file name that ends in .pdf and has no path separator or control character. */
export function buildPdfName(title) {
  const baseName = title
    .toWellFormed()
    .replace(/[\\/:*?"<>|]/g, '-')
    .replace(/[\p{Cc}\p{Bidi_Control}\s]+/gu, ' ')
    .trim()
    .replace(/\.pdf$/i, '');

  return `${baseName || 'Document'}.pdf`;
}
