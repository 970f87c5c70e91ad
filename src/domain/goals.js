import { addDays } from './dates';
import { formatNumber } from './format-number';

export const MAX_GOAL_VALUE = 1_000_000;
export const MAX_UNIT_LENGTH = 30;

const WEEK_DAY_COUNT = 7;
const MAX_COUNTER_TARGET = 12;

/** "2,000 steps" */
export function formatGoalAmount(value, { unit }) {
  return `${formatNumber(value)} ${unit}`;
}

export function isTargetMet({ target, value }) {
  return value >= target;
}

/** Rounds down, so that 100 always means that the target is met. */
export function computeGoalPercentage({ target, value }) {
  return Math.min(Math.floor((Math.round(value * 100) * 100) / Math.round(target * 100)), 100);
}

/** A goal that is counted one at a time, such as glasses of water. */
export function isCounterGoal({ decimalPlaces, target }) {
  return decimalPlaces === 0 && target <= MAX_COUNTER_TARGET;
}

export function findGoalEntry(goal, date) {
  return goal.entries.find((entry) => entry.date === date);
}

/** `{ target, value }` of `date`, with the value 0 when it has no entry. */
export function getGoalProgress(goal, date) {
  return findGoalEntry(goal, date) ?? { target: goal.target, value: 0 };
}

/** The seven days that end on `today`, oldest first, as `{ date, target, value }`. */
export function listWeekProgress(goal, today) {
  return Array.from({ length: WEEK_DAY_COUNT }, (_, index) => {
    const date = addDays(today, index + 1 - WEEK_DAY_COUNT);

    return { ...getGoalProgress(goal, date), date };
  });
}

/** One entry per date, latest first. A later element of `entries` replaces an earlier one of the same date. */
export function mergeGoalEntries(entries) {
  const entriesByDate = new Map(entries.map((entry) => [entry.date, entry]));

  return [...entriesByDate.values()].sort((left, right) => right.date.localeCompare(left.date));
}
