import { assertAppointmentOpen, assertBeforeChangeDeadline, validateStart } from './rules.js';

// Each function returns the columns to write, or null when the appointment is already in the requested state.

const NO_RESCHEDULE_REQUEST = { rescheduleDeclinedAt: null, rescheduleReason: null, rescheduleRequestedAt: null };

/** Confirming also withdraws a reschedule request. */
export function planConfirmation(appointment, { now }) {
  assertAppointmentOpen(appointment);
  return appointment.status === 'confirmed'
    ? null
    : { ...NO_RESCHEDULE_REQUEST, confirmedAt: now, status: 'confirmed' };
}

export function planCancellation(appointment, { actor, now }) {
  if (appointment.status === 'cancelled') {
    return null;
  }
  assertAppointmentOpen(appointment);
  if (actor.role === 'patient') {
    assertBeforeChangeDeadline(appointment, now);
  }
  return { cancelledBy: actor.role, status: 'cancelled' };
}

export function planRescheduleRequest(appointment, { body, now }) {
  const rescheduleReason = body.reason.trim();

  if (appointment.status === 'reschedule_requested' && appointment.rescheduleReason === rescheduleReason) {
    return null;
  }
  assertAppointmentOpen(appointment);
  assertBeforeChangeDeadline(appointment, now);
  return {
    rescheduleDeclinedAt: null,
    rescheduleReason,
    rescheduleRequestedAt: appointment.status === 'reschedule_requested' ? undefined : now,
    status: 'reschedule_requested',
  };
}

export function planRescheduleDecline(appointment, { now }) {
  assertAppointmentOpen(appointment);
  return appointment.status === 'reschedule_requested'
    ? { rescheduleDeclinedAt: now, status: appointment.confirmedAt ? 'confirmed' : 'booked' }
    : null;
}

/** From any status, because a patient can attend an appointment that was cancelled or marked missed. */
export function planCompletion(appointment) {
  return appointment.status === 'completed' ? null : { cancelledBy: null, status: 'completed' };
}

/** A new start or mode is a move: it answers a reschedule request and needs confirming again. */
export function planEdit(appointment, booking, now) {
  assertAppointmentOpen(appointment);

  const changes = Object.fromEntries(
    Object.entries(booking).filter(([key, value]) => value !== undefined && value !== appointment[key]),
  );

  if (changes.start) {
    validateStart({ ...appointment, ...changes }, now);
  }
  if (changes.start || changes.mode) {
    const roomColumns = { firstJoinedAt: null, roomOccupiedUntil: null };

    return { ...changes, ...NO_RESCHEDULE_REQUEST, ...roomColumns, confirmedAt: null, status: 'booked' };
  }
  return Object.keys(changes).length > 0 ? changes : null;
}
