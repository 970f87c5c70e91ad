import { authorizeTeamAccess } from '../access/authorization.js';
import { recordAuditEvent } from '../audit/record.js';
import { deliverInvitation } from '../invitations/invitation-email.js';
import { revokeOpenInvitation } from '../invitations/invitations.js';
import { inviteUser } from '../invitations/invite-user.js';
import { findUser, lockUser, updateUser } from '../users/queries.js';
import { parseUserDetails } from '../users/rules.js';
import { sendEmailChangeNotice } from './email-change-notice.js';
import { listPatients } from './queries.js';

export function createPatientRoutes(context) {
  const { clock, database, events } = context;

  return {
    async invitePatient({ actor, body }, response) {
      authorizeTeamAccess(actor, body.teamId);

      const now = clock.now();
      const columns = { ...parseUserDetails(body, now), role: 'patient', teamId: body.teamId };
      const { invitation, user } = await database.runTransaction(async (transaction) => {
        const result = await inviteUser(transaction, columns, { createdBy: actor.id, isRetry: body.isRetry, now });

        await recordAuditEvent(transaction, { action: 'details.invited', actor, now, patientId: result.user.id });
        return result;
      });

      response.status(201).json({ invitation: await deliverInvitation(context, invitation, user), user });
    },

    async listPatients({ actor, query }, response) {
      response.json(await listPatients(database, actor.teamIds, query));
    },

    async getPatient({ patient }, response) {
      response.json(await findUser(database, patient.id));
    },

    async updatePatient({ actor, body, patient }, response) {
      const now = clock.now();
      const details = parseUserDetails(body, now);
      const { previousEmail, user } = await database.runTransaction(async (transaction) => {
        const { email } = await lockUser(transaction, patient.id);
        const updatedUser = await updateUser(transaction, patient.id, details);

        if (updatedUser.email !== email) {
          // Whoever received the invitation at the previous address must not be able to use it.
          await revokeOpenInvitation(transaction, patient.id, now);
        }
        await recordAuditEvent(transaction, { action: 'details.updated', actor, now, patientId: patient.id });
        return { previousEmail: email, user: updatedUser };
      });

      if (user.email !== previousEmail) {
        sendEmailChangeNotice(context, previousEmail);
      }
      events.publishUserUpdate(user);
      response.json(user);
    },
  };
}
