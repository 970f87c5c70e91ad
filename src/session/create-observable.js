/** A value for `useSyncExternalStore`. */
export function createObservable(initialValue) {
  const listeners = new Set();
  let value = initialValue;

  return {
    getValue: () => value,
    setValue(nextValue) {
      value = nextValue;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
