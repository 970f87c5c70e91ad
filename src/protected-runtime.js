import { createRuntime } from './runtime';
import { createAppLock } from './session/app-lock';
import { createIdleMonitor } from './session/idle-monitor';

// A letter that opened behind the lock would be marked as read without having been seen.
function deferNotificationTaps({ notifications, ...services }, appLock) {
  const subscribeToTaps = (listener) =>
    notifications.subscribeToTaps((data) => appLock.runWhenUnlocked(() => listener(data)));

  return { ...services, notifications: { ...notifications, subscribeToTaps } };
}

/** Adds what protects an unattended device: `appLock` on a phone or tablet, and `idleMonitor` in a browser. */
export function createProtectedRuntime(services) {
  const runtime = createRuntime(services);
  const appLock = services.deviceAuthentication ? createAppLock(runtime) : null;
  const idleMonitor = services.activity ? createIdleMonitor(runtime) : null;

  function start() {
    const stopFunctions = [appLock?.start(), idleMonitor?.start(), runtime.start()];

    return () => stopFunctions.forEach((stop) => stop?.());
  }

  return {
    ...runtime,
    appLock,
    idleMonitor,
    services: appLock ? deferNotificationTaps(services, appLock) : services,
    start,
  };
}
