import { randomUUID } from 'node:crypto';

import { errors } from '../errors/index.js';

function parseMilestone({ dayOffset, guidance, title }) {
  return { dayOffset, guidance: guidance?.trim() ?? '', title: title.trim() };
}

/** Returns a template's milestones in day order; those of one day keep their order. */
export function parseTemplateMilestones(milestones) {
  return milestones.map(parseMilestone).sort((first, second) => first.dayOffset - second.dayOffset);
}

/** A milestone with the id of one of `storedMilestones` is an edit of it, and one without an id is new. */
export function parsePlanMilestones(milestones, storedMilestones = []) {
  const unusedIds = new Set(storedMilestones.map(({ id }) => id));

  return milestones.map((milestone, sortIndex) => {
    const id = milestone.id?.toLowerCase();

    if (id && !unusedIds.delete(id)) {
      throw errors.requestInvalid(`milestones.${sortIndex}.id ${id} is repeated or is not a milestone of this plan`);
    }
    return { ...parseMilestone(milestone), id: id ?? randomUUID(), sortIndex };
  });
}

export function assertEditable(plan, expectedVersion = plan.version) {
  if (plan.endedAt) {
    throw errors.recoveryPlanEnded(`planId ${plan.id} ended at ${plan.endedAt}`);
  }
  if (expectedVersion !== plan.version) {
    throw errors.recoveryPlanChanged(`version ${expectedVersion} is not the stored version ${plan.version}`);
  }
}

/** A time in the future is the phone's clock error, and becomes the time of receipt. */
export function resolveCompletedAt(completedAt, now) {
  if (completedAt === null) {
    return null;
  }
  return Date.parse(completedAt) < now.getTime() ? new Date(completedAt) : now;
}
