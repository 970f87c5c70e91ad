import { createFakeAppState } from '../../dev/fakes/app-state';
import { createFakeSecurityServices } from '../../dev/fakes/security';
import { MINUTE_MS, SECOND_MS } from '../domain/dates';
import { createMemoryStorage } from '../services/memory-storage';
import { createStore } from '../store/create-store';
import { signedIn, signedOut } from '../store/session-slice';
import { createAppLock } from './app-lock';
import { getDeviceUnlockMethod } from './unlock-method';

const USER = { id: 'patient-1', role: 'patient' };

let storage;
let security;
let app;

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const moveClock = (offsetMs) => jest.setSystemTime(Date.now() + offsetMs);
const getLockState = () => app.appLock.state.getValue();

/** Kills the running app without a background event, and starts another. */
function launchApp(appStateName = 'active') {
  const { services, setState } = createFakeAppState();
  const { store } = createStore({ storage });
  const { deviceAuthentication } = security.services;
  const appLock = createAppLock({ services: { ...services, deviceAuthentication, persistence: { storage } }, store });

  app?.stop();
  setState(appStateName);
  app = { appLock, setState, stop: appLock.start(), store };
}

async function restartApp(appStateName) {
  await flushPromises();
  launchApp(appStateName);
  app.store.dispatch(signedIn(USER));
  await flushPromises();
}

async function signInAgain() {
  app.store.dispatch(signedOut());
  app.store.dispatch(signedIn(USER));
  await flushPromises();
}

async function leaveAndReturn(durationMs) {
  app.setState('background');
  await jest.advanceTimersByTimeAsync(durationMs);
  app.setState('active');
  await flushPromises();
}

beforeEach(async () => {
  jest.useFakeTimers();
  storage = createMemoryStorage();
  security = createFakeSecurityServices({}, {});
  launchApp();
  await signInAgain();
});
afterEach(() => jest.useRealTimers());

test.each([
  [5 * MINUTE_MS - SECOND_MS, false],
  [5 * MINUTE_MS, true],
])('after %i ms in the background isLocked is %s', async (durationMs, isLocked) => {
  await leaveAndReturn(durationMs);

  expect(getLockState().isLocked).toBe(isLocked);
});

test('time in the foreground and earlier absences do not count', async () => {
  await leaveAndReturn(4 * MINUTE_MS);
  moveClock(60 * MINUTE_MS);
  await leaveAndReturn(4 * MINUTE_MS);

  expect(getLockState().isLocked).toBe(false);
});

test('the inactive state on the way back does not restart the timeout', async () => {
  app.setState('background');
  moveClock(5 * MINUTE_MS);
  app.setState('inactive');
  app.setState('active');

  expect(getLockState().isLocked).toBe(true);
});

test.each([
  [-MINUTE_MS, true],
  [-SECOND_MS, false],
])('after the clock moves by %i ms in the background isLocked is %s', (offsetMs, isLocked) => {
  app.setState('background');
  moveClock(offsetMs);
  app.setState('active');

  expect(getLockState().isLocked).toBe(isLocked);
});

test.each([
  [5 * MINUTE_MS - SECOND_MS, false],
  [5 * MINUTE_MS, true],
  [-MINUTE_MS, true],
])('after a restart %i ms later isLocked is %s', async (offsetMs, isLocked) => {
  app.setState('background');
  moveClock(offsetMs);
  await restartApp();

  expect(getLockState().isLocked).toBe(isLocked);
});

test.each([
  [0, false],
  [5 * MINUTE_MS, true],
])('%i ms after a crash in the foreground isLocked is %s', async (offsetMs, isLocked) => {
  await jest.advanceTimersByTimeAsync(20 * MINUTE_MS);
  moveClock(offsetMs);
  await restartApp();

  expect(getLockState().isLocked).toBe(isLocked);
});

test('a launch in the background does not restart the timeout', async () => {
  app.setState('background');
  moveClock(4 * MINUTE_MS);
  await restartApp('background');
  await leaveAndReturn(MINUTE_MS);

  expect(getLockState().isLocked).toBe(true);
});

test('a task that arrives just before the app locks runs once, at the unlock', () => {
  const task = jest.fn();

  app.setState('background');
  moveClock(5 * MINUTE_MS);
  app.appLock.runWhenUnlocked(task);
  app.setState('active');
  expect(task).not.toHaveBeenCalled();

  app.appLock.unlock();
  app.appLock.unlock();
  expect(task).toHaveBeenCalledTimes(1);
});

test('a deferred task does not run for the next user', async () => {
  const task = jest.fn();

  await leaveAndReturn(5 * MINUTE_MS);
  app.appLock.runWhenUnlocked(task);
  await signInAgain();
  app.appLock.unlock();

  expect(task).not.toHaveBeenCalled();
});

test('a restart does not unlock', async () => {
  await leaveAndReturn(5 * MINUTE_MS);
  await restartApp();

  expect(getLockState().isLocked).toBe(true);
});

test('an unlock survives a restart', async () => {
  await leaveAndReturn(5 * MINUTE_MS);
  app.appLock.unlock();
  await restartApp();

  expect(getLockState().isLocked).toBe(false);
});

test.each([
  ['missing', async () => null],
  ['unreadable', () => Promise.reject(new Error('read failed'))],
])('a restored login whose record is %s is locked', async (_name, getItem) => {
  storage.getItem = getItem;
  await restartApp();

  expect(getLockState().isLocked).toBe(true);
});

test('the state is unknown until storage answers', async () => {
  storage.getItem = () => new Promise(() => {});
  await restartApp();

  expect(getLockState()).toBeNull();
});

test('a sign-in after a sign-out from the lock starts unlocked, with biometrics cleared', async () => {
  app.appLock.setBiometrics('enabled');
  await leaveAndReturn(5 * MINUTE_MS);
  await signInAgain();

  expect(getLockState()).toMatchObject({ biometrics: 'unanswered', isLocked: false });
});

test.each([
  ['enabled', { biometryType: 'face' }, 'biometrics'],
  ['disabled', { biometryType: 'face' }, 'passcode'],
  ['enabled', { biometryType: null }, 'passcode'],
  ['disabled', { hasPasscode: false }, null],
])('with biometrics %s on a phone with %o the unlock method is %s', async (biometrics, settings, method) => {
  security.updateSettings(settings);
  app.appLock.setBiometrics(biometrics);
  await leaveAndReturn(5 * MINUTE_MS);

  expect(getDeviceUnlockMethod(getLockState())).toBe(method);
});

test('a passcode that is added behind the lock works only after the password has been used', async () => {
  security.updateSettings({ hasPasscode: false });
  await signInAgain();
  security.updateSettings({ hasPasscode: true });

  await leaveAndReturn(5 * MINUTE_MS);
  expect(getDeviceUnlockMethod(getLockState())).toBeNull();

  app.appLock.unlock();
  await leaveAndReturn(5 * MINUTE_MS);
  expect(getDeviceUnlockMethod(getLockState())).toBe('passcode');
});
