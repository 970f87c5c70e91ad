import { selectStoredResources } from '../store/resources-slice';
import { createOfflineCopies } from './offline-copies';

const MAX_STORED_PDF_BYTES = 25 * 1024 * 1024;

/** The path changes when the file is replaced, so a stored copy is never out of date. */
export function getResourcePdfPath({ file, id }) {
  return `/resources/${id}/pdf?fileId=${file.id}`;
}

/** As many of the PDFs as fit, latest assignment first. */
function listOfflinePaths(resources) {
  let freeByteCount = MAX_STORED_PDF_BYTES;

  return resources
    .filter(({ file }) => {
      const isStored = file !== null && file.byteCount <= freeByteCount;

      freeByteCount -= isStored ? file.byteCount : 0;
      return isStored;
    })
    .map(getResourcePdfPath);
}

/** Offline copies of the patient's PDF resources. Articles are in the persisted slice. */
export function createResourceCache(dependencies) {
  return createOfflineCopies({
    ...dependencies,
    listPaths: listOfflinePaths,
    namespace: 'resource-copies',
    selectRecords: selectStoredResources,
  });
}
