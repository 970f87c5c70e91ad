import { requirePatientAccess } from '../access/authorization.js';
import { announceCancellations, cancelTransferredAppointments } from '../appointments/revocation.js';
import { recordAuditEvent } from '../audit/record.js';
import { deleteOutOfTeamAdmissions } from '../clinic/room-queries.js';
import { errors } from '../errors/index.js';
import { lockUser, updateUser } from '../users/queries.js';
import { hasActiveClinician, listTeamsById } from './queries.js';

export function createPatientTeamRoutes(context) {
  const { clock, database, events } = context;

  /** Adds the patient to `body.teamId` and removes them from `removedTeamIds`. */
  async function changeTeams({ actor, body, patient }, { action, removedTeamIds }) {
    const now = clock.now();
    const teamId = body.teamId.toLowerCase();

    // The patient's flags would otherwise be on nobody's worklist.
    if (!(await hasActiveClinician(database, teamId))) {
      throw errors.teamUnstaffed(`teamId ${teamId} is not a team with an active clinician`);
    }

    const { appointments, user } = await database.runTransaction(async (transaction) => {
      const { teamIds } = requirePatientAccess(actor, await lockUser(transaction, patient.id));
      const keptTeamIds = teamIds.filter((id) => !removedTeamIds.includes(id));
      const updatedUser = await updateUser(transaction, patient.id, {
        teamIds: [...new Set([...keptTeamIds, teamId])],
      });

      await recordAuditEvent(transaction, { action, actor, now, patientId: patient.id });

      const cancelledAppointments = await cancelTransferredAppointments(transaction, {
        actor,
        now,
        patient: updatedUser,
      });

      await deleteOutOfTeamAdmissions(transaction, updatedUser);
      return { appointments: cancelledAppointments, user: updatedUser };
    });

    // The teams that lost the patient refetch too, which removes the record from their screens.
    events.publishToTeams([...new Set([...patient.teamIds, teamId])], { type: 'user.updated' });
    events.closeSockets({ userId: patient.id });
    announceCancellations(context, appointments);
    return user;
  }

  return {
    async listPatientTeams({ patient }, response) {
      response.json({ items: await listTeamsById(database, patient.teamIds), nextCursor: null });
    },

    async addPatientToTeam(request, response) {
      response.json(await changeTeams(request, { action: 'details.shared', removedTeamIds: [] }));
    },

    async transferPatient(request, response) {
      response.json(
        await changeTeams(request, { action: 'details.transferred', removedTeamIds: request.actor.teamIds }),
      );
    },
  };
}
