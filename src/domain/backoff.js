const MIN_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;

/** Doubles from 1 s to 30 s. `failureCount` starts at 1. */
export function computeBackoffDelay(failureCount) {
  return Math.min(MIN_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
}
