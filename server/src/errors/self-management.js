import { defineError, defineFieldError } from './api-error.js';

export const selfManagementErrors = {
  entryDateInFuture: defineFieldError(422, 'entry_date_in_future', 'date', 'Choose today or an earlier day'),
  goalLimitReached: defineError(422, 'goal_limit_reached', 'You can have up to 20 goals at a time. End one first.'),
  goalSetByTeam: defineError(403, 'goal_set_by_team', 'Your care team set this goal. Ask them to change it.'),
  recordClosed: defineError(409, 'record_closed', 'This patient’s access has been revoked. Invite them again first.'),
  resourceChanged: defineError(
    409,
    'resource_changed',
    'A colleague has changed this resource. Copy your changes, then open it again.',
  ),
  resourceLimitReached: defineError(
    422,
    'resource_limit_reached',
    'A patient can have up to 50 resources. Remove some first.',
  ),
  resourceUnavailable: defineError(404, 'resource_unavailable', 'One of these is no longer in the library.'),
};
