import { authorizePatientAccess } from '../access/authorization.js';
import { recordAuditEvent } from '../audit/record.js';
import { sendNeutralEmail } from '../notifications/neutral-email.js';
import { publishAppointmentUpdate } from './events.js';
import { assertClinicianBookable } from './participants.js';
import { findAppointment, lockAppointment, updateAppointment } from './queries.js';
import { parseBooking } from './rules.js';
import {
  planCancellation,
  planCompletion,
  planConfirmation,
  planEdit,
  planRescheduleDecline,
  planRescheduleRequest,
} from './transitions.js';

async function planClinicianEdit(appointment, { body, now, patient, transaction }) {
  const columns = planEdit(appointment, parseBooking(body), now);

  if (columns?.clinicianId) {
    await assertClinicianBookable(transaction, columns.clinicianId, patient);
  }
  return columns;
}

export function createChangeRoutes(context) {
  const { clock, database, events } = context;

  async function authorizeAppointmentAccess({ actor, params }) {
    const appointment = await findAppointment(database, params.appointmentId);

    return authorizePatientAccess(database, actor, appointment?.patientId);
  }

  /** `planChange` sees the locked row. With `sendsEmail`, a clinician's change is emailed to the patient. */
  function createChangeHandler(action, planChange, { sendsEmail = false } = {}) {
    return async (request, response) => {
      const { actor, body, params } = request;
      const patient = await authorizeAppointmentAccess(request);
      const { appointment, isChanged } = await database.runTransaction(async (transaction) => {
        const storedAppointment = await lockAppointment(transaction, params.appointmentId);
        const now = clock.now();
        const columns = await planChange(storedAppointment, { actor, body, now, patient, transaction });

        if (!columns) {
          return { appointment: storedAppointment, isChanged: false };
        }
        await recordAuditEvent(transaction, { action, actor, now, patientId: patient.id });
        return { appointment: await updateAppointment(transaction, storedAppointment.id, columns), isChanged: true };
      });

      if (isChanged) {
        publishAppointmentUpdate(events, { ...appointment, teamIds: patient.teamIds });
      }
      if (isChanged && sendsEmail && actor.role === 'clinician') {
        sendNeutralEmail(context, patient.id, 'appointment');
      }
      response.json(appointment);
    };
  }

  return {
    cancelAppointment: createChangeHandler('appointments.cancelled', planCancellation, { sendsEmail: true }),
    completeAppointment: createChangeHandler('appointments.completed', planCompletion),
    confirmAppointment: createChangeHandler('appointments.confirmed', planConfirmation),
    declineReschedule: createChangeHandler('appointments.declined', planRescheduleDecline, { sendsEmail: true }),
    requestReschedule: createChangeHandler('appointments.requested', planRescheduleRequest),
    updateAppointment: createChangeHandler('appointments.updated', planClinicianEdit, { sendsEmail: true }),

    // Accepted in any status, because the app may send it from its offline queue after a cancellation.
    async setAppointmentReminders(request, response) {
      const patient = await authorizeAppointmentAccess(request);
      const reminderOffsetsMin = request.body.offsetsMin.toSorted((left, right) => right - left);
      const appointment = await updateAppointment(database, request.params.appointmentId, { reminderOffsetsMin });

      events.publishToUser(
        { userId: patient.id },
        { appointmentId: appointment.id, patientId: patient.id, type: 'appointment.updated' },
      );
      response.json(appointment);
    },
  };
}
