import { createObservable } from '../session/create-observable';

/** An observable object. `setState` merges, and notifies only when a value differs. */
export function createObservableState(initialState) {
  const { getValue: getState, setValue, subscribe } = createObservable(initialState);

  function setState(changes) {
    if (Object.entries(changes).some(([key, value]) => getState()[key] !== value)) {
      setValue({ ...getState(), ...changes });
    }
  }

  return { getState, setState, subscribe };
}
