import { defineError } from './api-error.js';

export const recoveryErrors = {
  milestoneRemoved: defineError(404, 'milestone_removed', 'This milestone is no longer in the recovery plan.'),
  recoveryPlanChanged: defineError(
    409,
    'recovery_plan_changed',
    'Someone else changed this plan while you were editing. Open it again to see their version.',
  ),
  recoveryPlanEnded: defineError(409, 'recovery_plan_ended', 'This plan has ended, so it cannot be changed.'),
  recoveryPlanExists: defineError(
    409,
    'recovery_plan_exists',
    'This patient already has a recovery plan. End it before assigning another.',
  ),
};
