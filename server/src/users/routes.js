import { sharesTeam } from '../access/rules.js';
import { announceCancellations, cancelUserAppointments } from '../appointments/revocation.js';
import { recordAuditEvent } from '../audit/record.js';
import { endUserLogins } from '../auth/logins.js';
import { errors } from '../errors/index.js';
import { deliverInvitation } from '../invitations/invitation-email.js';
import { issueInvitation, revokeOpenInvitation } from '../invitations/invitations.js';
import { assertTeamsHaveAdmin, findCurrentUser, lockTeams, lockUser, updateUser } from './queries.js';
import { parseUserDetails } from './rules.js';

/** Any clinician manages their teams' patients; only an admin manages clinicians. */
async function lockManagedUser(transaction, actor, userId) {
  const user = await lockUser(transaction, userId);

  if (!user || !sharesTeam(actor, user)) {
    throw errors.notFound('the user does not exist or is outside the scope of this user');
  }
  if (user.role === 'clinician' && !actor.isAdmin) {
    throw errors.forbidden('only an admin manages a clinician');
  }
  return user;
}

async function auditIfPatient(transaction, user, event) {
  if (user.role === 'patient') {
    await recordAuditEvent(transaction, { ...event, patientId: user.id });
  }
}

export function createUserRoutes(context) {
  const { clock, database, events } = context;

  return {
    async getCurrentUser({ actor }, response) {
      response.json(await findCurrentUser(database, actor.id));
    },

    async updateCurrentUser({ actor, body }, response) {
      const now = clock.now();
      const { notifiesAppointments, notifiesLetters, notifiesReminders } = body;
      const changes = { ...parseUserDetails(body, now), notifiesAppointments, notifiesLetters, notifiesReminders };
      const user = await database.runTransaction(async (transaction) => {
        await updateUser(transaction, actor.id, changes);
        await auditIfPatient(transaction, actor, { action: 'details.updated', actor, now });
        return findCurrentUser(transaction, actor.id);
      });

      events.publishUserUpdate(user);
      response.json(user);
    },

    async resendInvitation({ actor, params }, response) {
      const now = clock.now();
      const { invitation, user } = await database.runTransaction(async (transaction) => {
        const invitee = await lockManagedUser(transaction, actor, params.userId);

        if (invitee.status === 'active') {
          throw errors.userAlreadyActive(`user ${invitee.id} has status active`);
        }
        await auditIfPatient(transaction, invitee, { action: 'details.invited', actor, now });
        return {
          invitation: await issueInvitation(transaction, { createdBy: actor.id, now, userId: invitee.id }),
          user: await updateUser(transaction, invitee.id, { status: 'invited' }),
        };
      });

      response.json({ invitation: await deliverInvitation(context, invitation, user), user });
    },

    async revokeUser({ actor, params }, response) {
      const now = clock.now();
      const { appointments, revokedUser } = await database.runTransaction(async (transaction) => {
        const user = await lockManagedUser(transaction, actor, params.userId);
        const updatedUser = await updateUser(transaction, user.id, { passwordHash: null, status: 'revoked' });

        if (user.isAdmin) {
          await lockTeams(transaction, user.teamIds);
          await assertTeamsHaveAdmin(transaction, user.teamIds);
        }
        await revokeOpenInvitation(transaction, user.id, now);
        await endUserLogins(transaction, { userId: user.id });
        await auditIfPatient(transaction, user, { action: 'details.revoked', actor, now });
        return {
          appointments: await cancelUserAppointments(transaction, { actor, now, userId: user.id }),
          revokedUser: updatedUser,
        };
      });

      events.closeSockets({ userId: revokedUser.id });
      events.publishUserUpdate(revokedUser);
      announceCancellations(context, appointments);
      response.json(revokedUser);
    },
  };
}
