/** State for `useSyncExternalStore`. `setState` merges, and notifies only when a value differs. */
export function createObservableState(initialState) {
  const listeners = new Set();
  let state = initialState;

  return {
    getState: () => state,
    setState(changes) {
      if (Object.entries(changes).some(([key, value]) => state[key] !== value)) {
        state = { ...state, ...changes };
        [...listeners].forEach((listener) => listener());
      }
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
