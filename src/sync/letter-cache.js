import { Buffer } from 'buffer';

import { selectLetters } from '../store/letters-slice';
import { createOfflineCopies } from './offline-copies';

const MAX_STORED_PDF_BYTES = 25 * 1024 * 1024;

const getLetterPath = (letterId) => `/letters/${encodeURIComponent(letterId)}`;
const getPdfPath = (letterId) => `${getLetterPath(letterId)}/pdf`;

/** Every letter's text, then as many of the PDFs as fit, newest first. */
function listOfflinePaths(letters) {
  const paths = letters.map(({ id }) => getLetterPath(id));
  let byteCount = 0;

  for (const { file, id } of letters) {
    if (byteCount + file.byteCount <= MAX_STORED_PDF_BYTES) {
      byteCount += file.byteCount;
      paths.push(getPdfPath(id));
    }
  }
  return paths;
}

function selectInbox(state) {
  const { isLoaded, items } = selectLetters(state);

  return isLoaded ? items : null;
}

/** Offline copies of the letters in the persisted inbox. A withdrawal or sign-out also erases shared files. */
export function createLetterCache({ files, ...dependencies }) {
  const { loadBytes, readCopy, start } = createOfflineCopies({
    ...dependencies,
    listPaths: listOfflinePaths,
    namespace: 'letter-copies',
    onErase: files.eraseSharedFiles,
    selectRecords: selectInbox,
  });

  return {
    loadPdf: (letterId) => loadBytes(getPdfPath(letterId)),
    /** Resolves to the stored letter, or null. */
    async readLetter(letterId) {
      const bytes = await readCopy(getLetterPath(letterId));

      return bytes && JSON.parse(Buffer.from(bytes).toString());
    },
    start,
  };
}
