import { HOUR_MS } from './dates';
import { isFlagged } from './readings';

/** Whether a reading reached the server so long after it was taken that a clinician must see both times. */
export function isReceivedLate({ syncedAt, takenAt }) {
  return Date.parse(syncedAt) - Date.parse(takenAt) > HOUR_MS;
}

function needsReview(reading) {
  return isFlagged(reading) && !reading.reviewedAt;
}

/**
 * Splits the loaded `history` and the separately fetched `unreviewedFlags` into `flags`, however old, and
 * `otherReadings`. The two responses can differ in age: a review cannot be undone, so the reviewed copy is the newer.
 */
export function partitionReadings(history, unreviewedFlags) {
  const historyIds = new Set(history.map(({ id }) => id));
  const olderFlags = unreviewedFlags.filter(({ id }) => !historyIds.has(id));

  return {
    flags: [...history.filter(needsReview), ...olderFlags].sort((first, second) =>
      second.takenAt.localeCompare(first.takenAt),
    ),
    otherReadings: history.filter((reading) => !needsReview(reading)),
  };
}

/** The measure to open first: one with a flag to review, even when it is deactivated. */
export function chooseInitialAssignment(assignments) {
  return assignments.find(({ unreviewedFlagCount }) => unreviewedFlagCount > 0) ?? assignments[0];
}
