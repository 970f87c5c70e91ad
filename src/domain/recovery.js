import { countDaysBetween } from './dates';

const SHOWN_COMPLETED_COUNT = 2;
const MIN_HIDDEN_COUNT = 3;

/** The procedure date is day 0, and the days of preparation are negative. */
export function getRecoveryDay({ procedureDate }, now) {
  return countDaysBetween(procedureDate, now);
}

/** The percentage rounds down, so 100 means that every milestone is done. */
export function computeProgress({ milestones }) {
  const completedCount = milestones.filter(({ completedAt }) => completedAt).length;

  return { completedCount, percentage: Math.floor((completedCount * 100) / milestones.length) };
}

/** The open milestone to do next: the first of the latest day that has been reached, or else the first still ahead. */
export function findCurrentMilestone({ milestones }, day) {
  const openMilestones = milestones.filter(({ completedAt }) => !completedAt);
  const reachedDay = openMilestones.filter(({ dayOffset }) => dayOffset <= day).at(-1)?.dayOffset;

  return openMilestones.find(({ dayOffset }) => dayOffset === reachedDay) ?? openMilestones[0];
}

/** How many of the completed milestones that start the plan are folded away, so that the next one is in view. */
export function countEarlierMilestones({ milestones }) {
  const hiddenCount = milestones.findIndex(({ completedAt }) => !completedAt) - SHOWN_COMPLETED_COUNT;

  return hiddenCount >= MIN_HIDDEN_COUNT ? hiddenCount : 0;
}

/** "Knee replacement" as it reads inside a sentence. A name with more capitals, such as "ACL repair", is kept. */
export function toInlineName(procedureName) {
  const remainder = procedureName.slice(1);

  return remainder === remainder.toLowerCase() ? procedureName.toLowerCase() : procedureName;
}
