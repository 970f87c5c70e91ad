const SAVE_INTERVAL_MS = 600;

/**
 * Saves the first change at once, and the latest of a burst once per interval. `flush` saves a waiting change now.
 * `onStatusChange` receives saving, saved (only for the latest value) or failed; a failed value stays for `flush`.
 */
export function createAutosaver({ onStatusChange, save }) {
  let latestValue;
  let hasUnsavedValue = false;
  let timer = null;

  async function flush() {
    const value = latestValue;

    clearTimeout(timer);
    timer = null;
    if (!hasUnsavedValue) {
      return;
    }
    hasUnsavedValue = false;
    timer = setTimeout(flush, SAVE_INTERVAL_MS);
    try {
      await save(value);
      if (value === latestValue) {
        onStatusChange('saved');
      }
    } catch {
      if (value === latestValue) {
        clearTimeout(timer);
        timer = null;
        hasUnsavedValue = true;
        onStatusChange('failed');
      }
    }
  }

  function update(value) {
    latestValue = value;
    hasUnsavedValue = true;
    onStatusChange('saving');
    if (timer === null) {
      flush();
    }
  }

  return { flush, update };
}
