import { useCallback, useEffect, useState } from 'react';

import { ErrorState, LoadingState, ScrollBody } from '..';
import { useServices } from '../../hooks/use-runtime';

/** Fills its parent with the PDF that `loadBytes()` resolves to. `loadBytes` must keep its identity across renders. */
export function PdfDocument({ loadBytes, title }) {
  const { PdfView } = useServices();
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState(null);
  const showError = useCallback((error) => setResult({ error }), []);

  useEffect(() => {
    let isCurrent = true;

    loadBytes().then(
      (bytes) => isCurrent && setResult({ bytes }),
      (error) => isCurrent && setResult({ error }),
    );
    return () => {
      isCurrent = false;
      setResult(null);
    };
  }, [attemptCount, loadBytes]);

  if (result?.error) {
    return (
      <ScrollBody canRefresh={false}>
        <ErrorState error={result.error} onRetry={() => setAttemptCount(attemptCount + 1)} />
      </ScrollBody>
    );
  }
  return result ? <PdfView bytes={result.bytes} title={title} onError={showError} /> : <LoadingState />;
}
