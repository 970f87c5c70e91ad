import { insertUser, lockInvitedUser } from '../users/queries.js';
import { issueInvitation } from './invitations.js';

function hasColumns(user, { teamId, ...columns }) {
  return (
    user.teamIds.includes(teamId) &&
    Object.entries(columns).every(([name, value]) => value === undefined || user[name] === value)
  );
}

/**
 * Creates a user with `columns` and their invitation. With `isRetry`, an invited user who has exactly these columns was
 * created by an attempt whose response was lost, and gets a new invitation instead.
 */
export async function inviteUser(transaction, columns, { createdBy, isRetry, now }) {
  const invitedUser = isRetry ? await lockInvitedUser(transaction, columns.email) : null;
  const user =
    invitedUser && hasColumns(invitedUser, columns) ? invitedUser : await insertUser(transaction, columns, now);

  return { invitation: await issueInvitation(transaction, { createdBy, now, userId: user.id }), user };
}
