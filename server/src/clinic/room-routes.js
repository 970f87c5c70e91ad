import { authorizePatientAccess } from '../access/authorization.js';
import { findAppointment, lockAppointment, updateAppointment } from '../appointments/queries.js';
import { recordAuditEvent } from '../audit/record.js';
import { buildIceServers } from './ice-servers.js';
import { findRoom, markRoomOccupied, renewPresence, replaceParticipant } from './room-queries.js';
import { assertCanAdmit, assertCanJoin } from './rules.js';

export function createRoomRoutes({ clock, config, database, events }) {
  async function authorizeRoomAccess({ actor, params }) {
    const appointment = await findAppointment(database, params.appointmentId);
    const patient = await authorizePatientAccess(database, actor, appointment?.patientId);

    return { appointmentId: appointment.id, patient };
  }

  function createEntryHandler({ action, assertCanEnter, eventType }) {
    return async (request, response) => {
      const { actor } = request;
      const { appointmentId, patient } = await authorizeRoomAccess(request);
      const now = clock.now();
      const { isFirstEntry, sessionId } = await database.runTransaction(async (transaction) => {
        const appointment = await lockAppointment(transaction, appointmentId);
        const entry = { actor, appointment, now, room: await findRoom(transaction, appointmentId, now) };

        assertCanEnter(entry);
        if (!appointment.hasJoined) {
          await updateAppointment(transaction, appointmentId, { firstJoinedAt: now });
        }
        await markRoomOccupied(transaction, appointmentId, now);
        await recordAuditEvent(transaction, { action, actor, now, patientId: patient.id });
        return { isFirstEntry: !appointment.hasJoined, sessionId: await replaceParticipant(transaction, entry) };
      });

      events.publishToRecord(patient, { appointmentId, type: eventType });
      if (isFirstEntry) {
        events.publishToRecord(patient, { appointmentId, type: 'appointment.updated' });
      }
      response.json({
        iceServers: buildIceServers(config, actor.id, now),
        room: await findRoom(database, appointmentId, now),
        sessionId,
      });
    };
  }

  return {
    joinRoom: createEntryHandler({
      action: 'appointments.joined',
      assertCanEnter: assertCanJoin,
      eventType: 'room.updated',
    }),

    admitPatient: createEntryHandler({
      action: 'appointments.admitted',
      assertCanEnter: assertCanAdmit,
      eventType: 'room.admitted',
    }),

    async reportPresence(request, response) {
      const { actor, body } = request;
      const { camera, microphone, sessionId } = body;
      const { appointmentId, patient } = await authorizeRoomAccess(request);
      const now = clock.now();
      const renewal = await renewPresence(database, { actor, appointmentId, sessionId }, { camera, microphone, now });

      if (renewal) {
        await markRoomOccupied(database, appointmentId, now);
      }
      if (renewal?.hasChanged) {
        events.publishToRecord(patient, { appointmentId, type: 'room.updated' });
      }
      response.json({
        iceServers: renewal ? buildIceServers(config, actor.id, now) : [],
        room: await findRoom(database, appointmentId, now),
        sessionId,
      });
    },
  };
}
