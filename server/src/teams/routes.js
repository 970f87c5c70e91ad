import { authorizeTeamAccess } from '../access/authorization.js';
import { sharesTeam } from '../access/rules.js';
import { errors } from '../errors/index.js';
import { deliverInvitation } from '../invitations/invitation-email.js';
import { inviteUser } from '../invitations/invite-user.js';
import { assertTeamsHaveAdmin, lockTeams, lockUser, updateUser } from '../users/queries.js';
import { parseUserDetails } from '../users/rules.js';
import { listClinicians, listTeams, updateTeam } from './queries.js';

export function createTeamRoutes(context) {
  const { clock, database, events } = context;

  return {
    async listTeams({ query }, response) {
      response.json(await listTeams(database, query));
    },

    async updateTeam({ actor, body, params: { teamId } }, response) {
      authorizeTeamAccess(actor, teamId);

      const team = await updateTeam(database, teamId, {
        monitoringHours: body.monitoringHours?.trim(),
        name: body.name?.trim(),
        phone: parseUserDetails({ phone: body.phone }).phone,
      });

      events.publishToTeams([team.id], { type: 'team.updated' });
      response.json(team);
    },

    async listTeamClinicians({ actor, params: { teamId }, query }, response) {
      authorizeTeamAccess(actor, teamId);
      response.json(await listClinicians(database, teamId, query));
    },

    async inviteClinician({ actor, body, params: { teamId } }, response) {
      authorizeTeamAccess(actor, teamId);

      const now = clock.now();
      const columns = { ...parseUserDetails(body, now), isAdmin: body.isAdmin, role: 'clinician', teamId };
      const { invitation, user } = await database.runTransaction((transaction) =>
        inviteUser(transaction, columns, { createdBy: actor.id, isRetry: body.isRetry, now }),
      );

      response.status(201).json({ invitation: await deliverInvitation(context, invitation, user), user });
    },

    async updateClinician({ actor, body, params }, response) {
      const user = await database.runTransaction(async (transaction) => {
        const clinician = await lockUser(transaction, params.userId);

        if (clinician?.role !== 'clinician' || !sharesTeam(actor, clinician)) {
          throw errors.notFound('the clinician does not exist or shares no team with this user');
        }

        const updatedClinician = await updateUser(transaction, clinician.id, { isAdmin: body.isAdmin });

        await lockTeams(transaction, clinician.teamIds);
        await assertTeamsHaveAdmin(transaction, clinician.teamIds);
        return updatedClinician;
      });

      events.publishUserUpdate(user);
      response.json(user);
    },
  };
}
