import { Buffer } from 'buffer';

import { selectLetters } from '../store/letters-slice';
import { selectSession } from '../store/session-slice';
import { createChunkedStorage } from './chunked-storage';
import { fetchBytes } from './file-requests';

const MAX_STORED_PDF_BYTES = 25 * 1024 * 1024;
const NO_LETTERS = [];

// The API path of a letter or PDF is also its storage key.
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

/** The letters that belong on this device, or null while that is unknown. */
function selectOfflineLetters(state) {
  const { status, user } = selectSession(state);
  const { isLoaded, items } = selectLetters(state);

  if (status === 'signedOut' || user?.role === 'clinician') {
    return NO_LETTERS;
  }
  return user && isLoaded ? items : null;
}

/** Keeps encrypted copies of exactly the letters in the persisted inbox, so a withdrawal or sign-out erases them. */
export function createLetterCache({ files, session, storage, store }) {
  const copies = createChunkedStorage(storage, 'letter-copies');
  let letters = null;
  let offlinePaths = [];
  let prefetchPromise = Promise.resolve();

  async function prefetchCopy(path) {
    try {
      const bytes = await fetchBytes(session, { path });

      if (offlinePaths.includes(path)) {
        await copies.setItem(path, bytes);
      }
    } catch (error) {
      // One letter's failure does not hold up the others.
      if (error.kind !== 'refusal' && error.status !== 500) {
        throw error;
      }
    }
  }

  async function prefetchCopies(paths) {
    for (const path of paths) {
      if (!(await copies.hasItem(path)) && paths === offlinePaths) {
        await prefetchCopy(path);
      }
    }
  }

  async function eraseOtherCopies(paths) {
    if ((await copies.eraseOtherItems(paths)) || paths.length === 0) {
      await files.eraseSharedFiles?.();
    }
  }

  // Every fetch of the inbox replaces `letters`, which retries whatever failed here.
  function handleStateChange() {
    const nextLetters = selectOfflineLetters(store.getState());

    if (nextLetters !== letters) {
      const paths = listOfflinePaths(nextLetters ?? NO_LETTERS);

      letters = nextLetters;
      offlinePaths = paths;
      if (letters) {
        eraseOtherCopies(paths).catch(() => {});
        prefetchPromise = prefetchPromise.then(() => prefetchCopies(paths)).catch(() => {});
      }
    }
  }

  const readCopy = async (path) => (offlinePaths.includes(path) ? copies.getItem(path).catch(() => null) : null);

  return {
    /** Resolves to the PDF's bytes, from the stored copy when there is one. */
    loadPdf: async (letterId) =>
      (await readCopy(getPdfPath(letterId))) ?? fetchBytes(session, { path: getPdfPath(letterId) }),

    /** Resolves to the stored letter, or null. */
    async readLetter(letterId) {
      const bytes = await readCopy(getLetterPath(letterId));

      return bytes && JSON.parse(Buffer.from(bytes).toString());
    },

    /** Returns the function that stops it. */
    start: () => store.subscribe(handleStateChange),
  };
}
