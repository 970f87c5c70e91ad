import { PDF_MIME_TYPE } from '../../../domain/files';

// Safari reads the address after the click has returned.
const REVOKE_DELAY_MS = 60_000;

function pickPdf() {
  const input = Object.assign(document.createElement('input'), { accept: `${PDF_MIME_TYPE},.pdf`, type: 'file' });

  return new Promise((resolve) => {
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const [file] = input.files;

      resolve({
        byteCount: file.size,
        name: file.name,
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      });
    };
    input.click();
  });
}

async function saveFile({ bytes, mimeType, name }) {
  const url = URL.createObjectURL(new Blob([bytes], { type: mimeType }));

  Object.assign(document.createElement('a'), { download: name, href: url }).click();
  setTimeout(() => URL.revokeObjectURL(url), REVOKE_DELAY_MS);
  return { location: 'browser', name };
}

/** The clinician view downloads and does not share. */
export const files = { pickPdf, saveFile };
