import { useCallback } from 'react';

import { fetchBytes } from '../sync/file-requests';
import { useRuntime } from './use-runtime';

export function useResourcePdfLoader({ id }) {
  const { session } = useRuntime();

  return useCallback(() => fetchBytes(session, { path: `/resources/${id}/pdf` }), [id, session]);
}
