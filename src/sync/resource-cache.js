import { Buffer } from 'buffer';

import { selectStoredResources } from '../store/resources-slice';
import { createOfflineCopies } from './offline-copies';

const MAX_STORED_PDF_BYTES = 25 * 1024 * 1024;

// Both paths change with their content, so a stored copy is never out of date.
const getResourcePath = ({ id, version }) => `/resources/${id}?version=${version}`;

export function getResourcePdfPath({ file, id }) {
  return `/resources/${id}/pdf?fileId=${file.id}`;
}

/** As many of the PDFs as fit, latest assignment first. */
function listPdfPaths(resources) {
  let freeByteCount = MAX_STORED_PDF_BYTES;

  return resources
    .filter(({ file }) => {
      const isStored = file !== null && file.byteCount <= freeByteCount;

      freeByteCount -= isStored ? file.byteCount : 0;
      return isStored;
    })
    .map(getResourcePdfPath);
}

/** Offline copies of the text of each of the patient's resources, and of their PDFs. */
export function createResourceCache(dependencies) {
  const { loadBytes, readCopy, start } = createOfflineCopies({
    ...dependencies,
    listPaths: (resources) => [...resources.map(getResourcePath), ...listPdfPaths(resources)],
    namespace: 'resource-copies',
    selectRecords: selectStoredResources,
  });

  return {
    loadBytes,
    /** Resolves to the stored resource with this `id` and `version`, or null. */
    async readResource(summary) {
      const bytes = await readCopy(getResourcePath(summary));

      return bytes && JSON.parse(Buffer.from(bytes).toString());
    },
    start,
  };
}
