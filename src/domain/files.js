export const PDF_MIME_TYPE = 'application/pdf';
export const MAX_PDF_BYTES = 10 * 1024 * 1024;

// A character takes up to 4 bytes, and file systems allow 255 bytes.
const MAX_BASE_NAME_LENGTH = 56;

/** A name that every file system accepts: `buildFileName('Plan 1/2', 'pdf')` is "Plan 1-2.pdf". */
export function buildFileName(title, extension) {
  const safeTitle = title
    .replace(/[\\/:*?"<>|]/g, '-')
    .replace(/[\p{Cc}\s]+/gu, ' ')
    .replace(/^[. ]+/, '');
  const baseName = [...safeTitle]
    .slice(0, MAX_BASE_NAME_LENGTH)
    .join('')
    .replace(/[. ]+$/, '');

  return `${baseName || 'Document'}.${extension}`;
}

/** "Plan (2).pdf" for `copyNumber` 2; the name itself for 1. */
export function addCopyNumber(fileName, copyNumber) {
  return copyNumber === 1 ? fileName : fileName.replace(/(\.[^.]*)?$/, ` (${copyNumber})$1`);
}

/** "240 kB", "2.4 MB" */
export function formatFileSize(byteCount) {
  const kilobytes = Math.ceil(byteCount / 1024);

  return kilobytes < 1000 ? `${kilobytes} kB` : `${Math.ceil((kilobytes / 1024) * 10) / 10} MB`;
}
