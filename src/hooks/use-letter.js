import { useCallback, useEffect, useState } from 'react';

import { buildFileName, PDF_MIME_TYPE } from '../domain/files';
import { useGetLetterQuery } from '../store/api/letter-api';
import { useRuntime } from './use-runtime';

/** One letter, from the API or else from its stored copy. Pass the result to `LetterState`. */
export function useLetter(letterId) {
  const { letterCache } = useRuntime();
  const query = useGetLetterQuery(letterId);
  const [copy, setCopy] = useState(null);
  const loadPdf = useCallback(() => letterCache.loadPdf(letterId), [letterCache, letterId]);

  useEffect(() => {
    let isCurrent = true;

    letterCache.readLetter(letterId).then((letter) => isCurrent && setCopy({ letter, letterId }));
    return () => {
      isCurrent = false;
    };
  }, [letterCache, letterId]);

  const isCopyLoaded = copy?.letterId === letterId;
  const isRemoved = Boolean(query.currentData?.isRemoved);
  const isAvailable = !isRemoved && query.error?.kind !== 'refusal';
  const letter = isAvailable ? (query.currentData ?? (isCopyLoaded ? copy.letter : null)) : null;

  return {
    isCopyLoaded,
    isRemoved,
    letter,
    loadFile: async () => ({
      bytes: await loadPdf(),
      mimeType: PDF_MIME_TYPE,
      name: buildFileName(letter.title, 'pdf'),
    }),
    loadPdf,
    query,
  };
}
