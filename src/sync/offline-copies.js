import { selectSession } from '../store/session-slice';
import { createChunkedStorage } from './chunked-storage';
import { fetchBytes } from './file-requests';

const SIGNED_OUT_RECORDS = [];

/**
 * Keeps encrypted copies of the responses of the API paths that `listPaths(records)` returns, and of no others, so a
 * record that leaves the list is erased, as is everything at sign-out. `selectRecords(state)` returns a persisted
 * array, or null until it has loaded. `onErase` runs after a copy is erased and at sign-out.
 */
export function createOfflineCopies({ listPaths, namespace, onErase, selectRecords, session, storage, store }) {
  const copies = createChunkedStorage(storage, namespace);
  let records = null;
  let offlinePaths = [];
  let prefetchPromise = Promise.resolve();

  function selectOfflineRecords(state) {
    const { status, user } = selectSession(state);

    if (status === 'signedOut') {
      return SIGNED_OUT_RECORDS;
    }
    return user?.role === 'patient' ? selectRecords(state) : null;
  }

  async function prefetchCopy(path) {
    try {
      const bytes = await fetchBytes(session, { path });

      if (offlinePaths.includes(path)) {
        await copies.setItem(path, bytes);
      }
    } catch (error) {
      // One record's failure does not hold up the others.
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
    const isSignedOut = records === SIGNED_OUT_RECORDS;

    if ((await copies.eraseOtherItems(paths)) || isSignedOut) {
      await onErase?.();
    }
  }

  // Every fetch of the list replaces `records`, which retries whatever failed here.
  function handleStateChange() {
    const nextRecords = selectOfflineRecords(store.getState());

    if (nextRecords === records) {
      return;
    }

    const paths = nextRecords ? listPaths(nextRecords) : [];

    records = nextRecords;
    offlinePaths = paths;
    if (records) {
      eraseOtherCopies(paths).catch(() => {});
      prefetchPromise = prefetchPromise.then(() => prefetchCopies(paths)).catch(() => {});
    }
  }

  const readCopy = async (path) => (offlinePaths.includes(path) ? copies.getItem(path).catch(() => null) : null);

  return {
    /** Resolves to the stored bytes of `path`, or else fetches them. */
    loadBytes: async (path) => (await readCopy(path)) ?? fetchBytes(session, { path }),
    /** Resolves to the stored bytes of `path`, or null. */
    readCopy,
    /** Returns the function that stops it. */
    start: () => store.subscribe(handleStateChange),
  };
}
