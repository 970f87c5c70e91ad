import { authorizePatientAccess } from '../access/authorization.js';
import { sharesTeam } from '../access/rules.js';
import { recordAuditEvent } from '../audit/record.js';
import { errors } from '../errors/index.js';
import { sendNeutralEmail } from '../notifications/neutral-email.js';
import { findUser } from '../users/queries.js';
import { publishAppointmentUpdate } from './events.js';
import { assertClinicianBookable, assertPatientBookable } from './participants.js';
import {
  findAppointment,
  insertAppointment,
  listAppointments,
  listBookableClinicians,
  listBusyPeriods,
} from './queries.js';
import { parseBooking, validateStart } from './rules.js';

export function createBookingRoutes(context) {
  const { clock, database, events } = context;

  async function findReplayedBooking(appointmentId, booking) {
    const appointment = await findAppointment(database, appointmentId);

    if (Object.entries(booking).some(([key, value]) => value !== undefined && value !== appointment[key])) {
      throw errors.idConflict(`id ${appointmentId} belongs to an appointment with other values`);
    }
    return appointment;
  }

  return {
    async createAppointment({ actor, body, patient }, response) {
      const now = clock.now();
      const booking = { ...parseBooking(body), patientId: patient.id };

      validateStart(booking, now);

      const appointment = await database.runTransaction(async (transaction) => {
        await assertPatientBookable(transaction, patient.id);
        await assertClinicianBookable(transaction, booking.clinicianId, patient);

        const insertedAppointment = await insertAppointment(transaction, { ...booking, createdAt: now, id: body.id });

        if (insertedAppointment) {
          await recordAuditEvent(transaction, { action: 'appointments.booked', actor, now, patientId: patient.id });
        }
        return insertedAppointment;
      });

      if (!appointment) {
        response.json(await findReplayedBooking(body.id, booking));
        return;
      }
      publishAppointmentUpdate(events, { ...appointment, teamIds: patient.teamIds });
      sendNeutralEmail(context, patient.id, 'appointment');
      response.status(201).json(appointment);
    },

    async listAppointments({ patient, query }, response) {
      response.json(await listAppointments(database, patient.id, query, clock.now()));
    },

    async getAppointment({ actor, params }, response) {
      const appointment = await findAppointment(database, params.appointmentId);
      const { id: patientId } = await authorizePatientAccess(database, actor, appointment?.patientId);

      if (actor.role === 'clinician') {
        await recordAuditEvent(database, { action: 'appointments.viewed', actor, now: clock.now(), patientId });
      }
      response.json(appointment);
    },

    async listBookableClinicians({ patient }, response) {
      response.json({ items: await listBookableClinicians(database, patient.teamIds), nextCursor: null });
    },

    async listBusyPeriods({ params, patient, query }, response) {
      const clinician = await findUser(database, params.clinicianId);

      if (clinician?.role !== 'clinician' || !sharesTeam(clinician, patient)) {
        throw errors.notFound("the clinician does not exist or is outside the patient's teams");
      }
      response.json({ items: await listBusyPeriods(database, clinician.id, query), nextCursor: null });
    },
  };
}
