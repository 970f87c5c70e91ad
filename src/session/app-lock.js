import { MINUTE_MS, SECOND_MS } from '../domain/dates';
import { createMutex } from './create-mutex';
import { createObservable } from './create-observable';
import { observeLogin } from './observe-login';

const STORAGE_KEY = 'lock';
const LOCK_TIMEOUT_MS = 5 * MINUTE_MS;
// Network time corrections move the clock back by less than this.
const CLOCK_TOLERANCE_MS = 5 * SECOND_MS;
// A crash or a flat battery ends the app without a background event, so the foreground also records the time.
const HEARTBEAT_INTERVAL_MS = 30 * SECOND_MS;

/**
 * - `biometrics`: unanswered, enabled or disabled
 * - `isDeviceTrusted`: the phone had a passcode when the app was last unlocked. A passcode that was added behind the
 *   lock could be anyone's, so it does not unlock.
 * - `lastActiveAt`: by the device's clock, which a server response cannot move
 */
const DEFAULT_RECORD = { biometrics: 'unanswered', isDeviceTrusted: false, isLocked: true, lastActiveAt: 0 };
const NO_CAPABILITIES = { biometryType: null, canPromptPasscode: false, hasPasscode: false };

function hasTimedOut({ lastActiveAt }) {
  const elapsedMs = Date.now() - lastActiveAt;

  return elapsedMs >= LOCK_TIMEOUT_MS || elapsedMs < -CLOCK_TOLERANCE_MS;
}

/** Locks a phone's signed-in app. `state` holds the stored record and `capabilities`, or null while they are unknown. */
export function createAppLock({ services: { appState, deviceAuthentication, persistence }, store }) {
  const { storage } = persistence;
  const state = createObservable(null);
  const runStorageTask = createMutex();
  let isForeground = false;
  let loginCount = 0;
  let deferredTask = null;

  const readCapabilities = () => deviceAuthentication.getCapabilities().catch(() => NO_CAPABILITIES);
  const readRecord = () => runStorageTask(() => storage.getItem(STORAGE_KEY).then(JSON.parse)).catch(() => null);

  function saveState({ capabilities, ...record }) {
    if (!record.isLocked) {
      record.isDeviceTrusted = capabilities.hasPasscode;
    }
    state.setValue({ ...record, capabilities });
    // After a failed write the stored time is older, so a restart locks sooner.
    runStorageTask(() => storage.setItem(STORAGE_KEY, JSON.stringify(record))).catch(() => {});
  }

  function updateState(changes) {
    if (state.getValue()) {
      saveState({ ...state.getValue(), ...changes });
    }
  }

  function applyTimeout(record) {
    return {
      ...record,
      isLocked: record.isLocked || hasTimedOut(record),
      lastActiveAt: isForeground ? Date.now() : record.lastActiveAt,
    };
  }

  async function handleSignIn({ isRestored }) {
    const expectedLoginCount = loginCount;
    const [record, capabilities] = await Promise.all([
      isRestored ? readRecord() : { isLocked: false, lastActiveAt: Date.now() },
      readCapabilities(),
    ]);

    if (loginCount === expectedLoginCount) {
      saveState({ ...applyTimeout({ ...DEFAULT_RECORD, ...record }), capabilities });
    }
  }

  function handleSignOut() {
    loginCount += 1;
    deferredTask = null;
    state.setValue(null);
    runStorageTask(() => storage.removeItem(STORAGE_KEY)).catch(() => {});
  }

  function recordActivity() {
    if (isForeground) {
      updateState({ lastActiveAt: Date.now() });
    }
  }

  function handleAppState(appStateName) {
    const wasForeground = isForeground;

    recordActivity();
    isForeground = appStateName === 'active';
    if (isForeground && !wasForeground && state.getValue()) {
      updateState(applyTimeout(state.getValue()));
      readCapabilities().then((capabilities) => updateState({ capabilities }));
    }
  }

  /** Returns the function that stops the lock. */
  function start() {
    const heartbeatTimer = setInterval(recordActivity, HEARTBEAT_INTERVAL_MS);
    const unsubscribeFunctions = [
      appState.subscribe(handleAppState),
      observeLogin(store, { onSignIn: handleSignIn, onSignOut: handleSignOut }),
    ];

    isForeground = appState.getState() === 'active';
    return () => {
      clearInterval(heartbeatTimer);
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    };
  }

  /** Runs `task` now, or keeps the latest one for the unlock. A tap can arrive just before the foreground event. */
  function runWhenUnlocked(task) {
    const record = state.getValue();

    if (record.isLocked || (!isForeground && hasTimedOut(record))) {
      deferredTask = task;
    } else {
      task();
    }
  }

  /** Call it only once the user is verified. */
  function unlock() {
    updateState({ isLocked: false, lastActiveAt: Date.now() });
    deferredTask?.();
    deferredTask = null;
  }

  return {
    runWhenUnlocked,
    setBiometrics: (biometrics) => updateState({ biometrics }),
    start,
    state,
    unlock,
  };
}
