const LAST_ACTIVITY_KEY = 'nearwell.lastActivityAt';
const INPUT_EVENT_TYPES = ['input', 'keydown', 'pointerdown', 'pointermove', 'wheel'];
const INPUT_THROTTLE_MS = 1_000;

/** The time is in local storage, which the tabs that share a login also share. */
const activity = {
  loadLastTime: () => Number(localStorage.getItem(LAST_ACTIVITY_KEY)),
  saveLastTime: (time) => localStorage.setItem(LAST_ACTIVITY_KEY, String(time)),
  subscribe(listener) {
    const controller = new AbortController();
    let lastInputTime = 0;

    function handleInput() {
      if (Math.abs(Date.now() - lastInputTime) >= INPUT_THROTTLE_MS) {
        lastInputTime = Date.now();
        listener();
      }
    }

    for (const type of INPUT_EVENT_TYPES) {
      window.addEventListener(type, handleInput, { capture: true, passive: true, signal: controller.signal });
    }
    return () => controller.abort();
  },
};

/** A browser signs out when idle instead of locking, and sends no crash reports. */
export function createSecurityServices() {
  return { activity };
}
