import { errors } from '../errors/index.js';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../time.js';

export const CHANGE_NOTICE_MIN = 24 * 60;
export const JOIN_LEAD_MIN = 10;
export const MISSED_GRACE_MIN = 30;

const MAX_BOOKING_LEAD_MS = 5 * 365 * DAY_MS;
const OPEN_STATUSES = ['booked', 'confirmed', 'reschedule_requested'];

function isAppointmentOpen({ status }) {
  return OPEN_STATUSES.includes(status);
}

export function assertAppointmentOpen(appointment) {
  if (!isAppointmentOpen(appointment)) {
    const createError = appointment.status === 'cancelled' ? errors.appointmentCancelled : errors.appointmentEnded;

    throw createError(`appointment ${appointment.id} has status ${appointment.status}`);
  }
}

/** Both ends are inclusive. False for an appointment that is not by video. */
function isInJoinWindow({ joinClosesAt, joinOpensAt, mode }, now) {
  return mode === 'video' && now >= new Date(joinOpensAt) && now <= new Date(joinClosesAt);
}

/** The window governs first entry: a patient who has entered may rejoin while the appointment is open. */
export function canJoinAppointment(appointment, now) {
  return isAppointmentOpen(appointment) && (appointment.hasJoined || isInJoinWindow(appointment, now));
}

export function assertBeforeChangeDeadline({ changeDeadlineAt }, now) {
  if (now > new Date(changeDeadlineAt)) {
    throw errors.changeDeadlinePassed(`changeDeadlineAt ${changeDeadlineAt} is before ${now.toISOString()}`);
  }
}

/** A start just gone is accepted, so that a visit can be booked for now. */
export function validateStart({ durationMin, start }, now) {
  if (addMilliseconds(start, durationMin * MINUTE_MS) <= now) {
    throw errors.fieldInvalid('start', 'Choose a time in the future', `start ${start} plus durationMin is in the past`);
  }
  if (new Date(start) > addMilliseconds(now, MAX_BOOKING_LEAD_MS)) {
    throw errors.fieldInvalid('start', 'Choose a date within 5 years', `start ${start} is more than 5 years ahead`);
  }
}

const normalizeText = (text) => (text === undefined ? undefined : text?.trim() || null);

/** The columns that a booking or an edit sets. An absent field stays undefined. */
export function parseBooking({ clinicianId, durationMin, location, mode, notes, start }) {
  return {
    clinicianId: clinicianId?.toLowerCase(),
    durationMin,
    location: normalizeText(location),
    mode,
    notes: normalizeText(notes),
    start: start && new Date(start).toISOString(),
  };
}
