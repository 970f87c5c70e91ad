import { MINUTE_MS, SECOND_MS } from '../domain/dates';
import { createObservable } from './create-observable';
import { observeLogin } from './observe-login';

const IDLE_TIMEOUT_MS = 15 * MINUTE_MS;
const WARNING_DURATION_MS = MINUTE_MS;

/**
 * Signs an idle browser out. The last activity is a time that every tab shares, never a running timer, so a tab that
 * slept or was reopened reaches the same answer. `secondsLeft` is null outside the warning.
 */
export function createIdleMonitor({ services: { activity, appState }, session, store }) {
  const secondsLeft = createObservable(null);
  let isSignedIn = false;
  let isPaused = false;

  function recordActivity() {
    activity.saveLastTime(Date.now());
    secondsLeft.setValue(null);
  }

  function checkIdleTime() {
    if (!isSignedIn) {
      return;
    }

    const remainingMs = activity.loadLastTime() + IDLE_TIMEOUT_MS - Date.now();

    // More than the whole timeout remains only after the clock moved backwards.
    if (isPaused || remainingMs > IDLE_TIMEOUT_MS) {
      recordActivity();
    } else if (remainingMs <= 0) {
      session.signOut('idle');
    } else {
      secondsLeft.setValue(remainingMs <= WARNING_DURATION_MS ? Math.ceil(remainingMs / SECOND_MS) : null);
    }
  }

  // The input that wakes a computer arrives before any timer, and must not extend a login that has already timed out.
  function extendLogin() {
    checkIdleTime();
    if (isSignedIn) {
      recordActivity();
    }
  }

  // The warning stays until it is answered, so that the pointer can reach its buttons.
  function handleInput() {
    if (secondsLeft.getValue() === null) {
      extendLogin();
    }
  }

  function handleSignIn({ isRestored }) {
    isSignedIn = true;
    if (isRestored) {
      extendLogin();
    } else {
      recordActivity();
    }
  }

  function handleSignOut() {
    isSignedIn = false;
    secondsLeft.setValue(null);
  }

  /** Returns the function that stops the monitor. */
  function start() {
    const timer = setInterval(checkIdleTime, SECOND_MS);
    const unsubscribeFunctions = [
      activity.subscribe(handleInput),
      appState.subscribe(checkIdleTime),
      observeLogin(store, { onSignIn: handleSignIn, onSignOut: handleSignOut }),
    ];

    return () => {
      clearInterval(timer);
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    };
  }

  /** Counts as continuous activity, for every tab, until the returned function is called. */
  function pause() {
    isPaused = true;
    checkIdleTime();
    return () => {
      checkIdleTime();
      isPaused = false;
    };
  }

  return { extendLogin, pause, secondsLeft, start };
}
