import { createFakeAppState } from '../../dev/fakes/app-state';
import { createEmitter } from '../../dev/fakes/emitter';
import { MINUTE_MS, SECOND_MS } from '../domain/dates';
import { createMemoryStorage } from '../services/memory-storage';
import { createStore } from '../store/create-store';
import { selectSession, signedIn, signedOut } from '../store/session-slice';
import { createIdleMonitor } from './idle-monitor';

const SIGNED_IN = { status: 'signedIn' };
const SIGNED_OUT_AS_IDLE = { signOutReason: 'idle', status: 'signedOut' };

let lastActivityTime;
let tab;

const moveClock = (offsetMs) => jest.setSystemTime(Date.now() + offsetMs);

function openTab({ isRestored }) {
  const { emit, subscribe } = createEmitter();
  const { store } = createStore({ storage: createMemoryStorage() });
  const activity = {
    loadLastTime: () => lastActivityTime,
    saveLastTime: (time) => (lastActivityTime = time),
    subscribe,
  };
  const monitor = createIdleMonitor({
    services: { ...createFakeAppState().services, activity },
    session: { signOut: (reason) => store.dispatch(signedOut(reason)) },
    store,
  });
  const close = monitor.start();

  if (!isRestored) {
    store.dispatch(signedOut());
  }
  store.dispatch(signedIn({ id: 'clinician-1', role: 'clinician' }));

  return { close, getSession: () => selectSession(store.getState()), monitor, sendInput: emit };
}

beforeEach(() => {
  jest.useFakeTimers();
  lastActivityTime = 0;
  tab = openTab({ isRestored: false });
});
afterEach(() => jest.clearAllTimers());

test('warns for the last minute and signs out at 15 minutes', () => {
  jest.advanceTimersByTime(14 * MINUTE_MS - SECOND_MS);
  expect(tab.monitor.secondsLeft.getValue()).toBeNull();
  jest.advanceTimersByTime(MINUTE_MS);
  expect(tab.monitor.secondsLeft.getValue()).toBe(1);
  jest.advanceTimersByTime(SECOND_MS);
  expect(tab.getSession()).toMatchObject(SIGNED_OUT_AS_IDLE);
});

test('input restarts the timeout', () => {
  jest.advanceTimersByTime(10 * MINUTE_MS);
  tab.sendInput();
  jest.advanceTimersByTime(10 * MINUTE_MS);

  expect(tab.getSession()).toMatchObject(SIGNED_IN);
});

test('only an answer ends the warning', () => {
  jest.advanceTimersByTime(14 * MINUTE_MS);
  tab.sendInput();
  expect(tab.monitor.secondsLeft.getValue()).toBe(60);
  tab.monitor.extendLogin();
  jest.advanceTimersByTime(10 * MINUTE_MS);
  expect(tab.getSession()).toMatchObject(SIGNED_IN);
});

test('input in a second tab keeps the first signed in', () => {
  const secondTab = openTab({ isRestored: true });

  jest.advanceTimersByTime(10 * MINUTE_MS);
  secondTab.sendInput();
  jest.advanceTimersByTime(10 * MINUTE_MS);

  expect(tab.getSession()).toMatchObject(SIGNED_IN);
});

test('a call keeps every tab signed in, and the timeout starts when it ends', () => {
  const secondTab = openTab({ isRestored: true });
  const endCall = tab.monitor.pause();

  jest.advanceTimersByTime(40 * MINUTE_MS);
  endCall();
  jest.advanceTimersByTime(15 * MINUTE_MS - SECOND_MS);
  expect([tab.getSession(), secondTab.getSession()]).toMatchObject([SIGNED_IN, SIGNED_IN]);
  jest.advanceTimersByTime(SECOND_MS);
  expect(tab.getSession()).toMatchObject(SIGNED_OUT_AS_IDLE);
});

test('the input that wakes a sleeping tab signs it out', () => {
  moveClock(15 * MINUTE_MS);
  tab.sendInput();

  expect(tab.getSession()).toMatchObject(SIGNED_OUT_AS_IDLE);
});

test.each([
  [14 * MINUTE_MS, SIGNED_IN],
  [15 * MINUTE_MS, SIGNED_OUT_AS_IDLE],
])('a tab that is reopened after %i ms starts as %o', (offsetMs, expectedSession) => {
  tab.close();
  moveClock(offsetMs);

  expect(openTab({ isRestored: true }).getSession()).toMatchObject(expectedSession);
});

test('a clock that moves backwards does not lengthen the timeout', () => {
  moveClock(-60 * MINUTE_MS);
  jest.advanceTimersByTime(15 * MINUTE_MS + SECOND_MS);

  expect(tab.getSession()).toMatchObject(SIGNED_OUT_AS_IDLE);
});
