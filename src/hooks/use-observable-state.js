import { useSyncExternalStore } from 'react';

/** The current state of a call, of its `media` or of its `link`. */
export function useObservableState({ getState, subscribe }) {
  return useSyncExternalStore(subscribe, getState);
}
