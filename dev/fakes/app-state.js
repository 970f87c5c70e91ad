import { createEmitter } from './emitter';

export function createFakeAppState() {
  const { emit, subscribe } = createEmitter();
  let state = 'active';

  function setState(nextState) {
    state = nextState;
    emit(state);
  }

  return {
    actions: { 'Send to background': () => setState('background'), 'Bring to foreground': () => setState('active') },
    describeState: () => [`App state: ${state}`],
    services: { appState: { getState: () => state, subscribe } },
    setState,
  };
}
