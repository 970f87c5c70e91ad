import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

const WAIT_TIMEOUT_S = 20;

/** Fakes the clock and the app's timers, and leaves real what sockets need. */
export function installFakeTimers() {
  jest.useFakeTimers({
    doNotFake: ['hrtime', 'nextTick', 'performance', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
  });
}

/** Lets real I/O run until `condition` holds. With `stepMs`, each poll also advances the fake clock. */
export async function waitUntil(condition, { stepMs = 0 } = {}) {
  const deadline = process.uptime() + WAIT_TIMEOUT_S;

  while (!condition()) {
    if (process.uptime() > deadline) {
      throw new Error(`condition not met within ${WAIT_TIMEOUT_S} s: ${condition}`);
    }
    if (stepMs > 0) {
      jest.advanceTimersByTime(stepMs);
    }
    await yieldToEventLoop();
  }
}

export function createDeferred() {
  const deferred = {};

  deferred.promise = new Promise((resolve) => {
    deferred.resolve = resolve;
  });
  return deferred;
}
