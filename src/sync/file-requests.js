import { PDF_MIME_TYPE } from '../domain/files';

// 10 MB takes about 80 s at 1 Mbit/s.
const FILE_TIMEOUT_MS = 120_000;

/** Resolves to the whole body of `request` (`{ path, params? }`) as a Uint8Array. */
export async function fetchBytes(session, request) {
  const body = await session.sendRequest({ responseType: 'arrayBuffer', timeoutMs: FILE_TIMEOUT_MS, ...request });

  return new Uint8Array(body);
}

/** Resolves to the stored file's `{ id, fileName, byteCount }`. */
export function uploadPdf(session, teamId, { bytes, name }) {
  return session.sendRequest({
    body: bytes,
    contentType: PDF_MIME_TYPE,
    method: 'POST',
    params: { fileName: name },
    path: `/teams/${teamId}/files`,
    timeoutMs: FILE_TIMEOUT_MS,
  });
}
