import { useEffect } from 'react';

import { useServices } from './use-runtime';

/** While `isEnabled`, a browser asks before the page is reloaded or closed. */
export function useUnloadWarning(isEnabled) {
  const { enableUnloadWarning } = useServices();

  useEffect(() => (isEnabled ? enableUnloadWarning?.() : undefined), [enableUnloadWarning, isEnabled]);
}
