import { useSyncExternalStore } from 'react';

import { useRuntime } from './use-runtime';

/** The state of `session/app-lock.js`. Only where the runtime has an `appLock`, which a browser does not. */
export function useLockState() {
  const { getValue, subscribe } = useRuntime().appLock.state;

  return useSyncExternalStore(subscribe, getValue);
}
