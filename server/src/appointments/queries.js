import { buildKeyset, buildPage } from '../database/pagination.js';
import { buildAssignments, buildInsertValues, empty, sql } from '../database/sql.js';
import { CHANGE_NOTICE_MIN, JOIN_LEAD_MIN, MISSED_GRACE_MIN } from './rules.js';

const END_TIME = sql`(appointments.start + make_interval(mins => appointments.duration_min))`;

/** Spelt out, because PostgreSQL matches appointments_open_index only against literals. */
export const IS_OPEN = sql`appointments.status IN ('booked', 'confirmed', 'reschedule_requested')`;

/** An Appointment of openapi.yaml, for a query over `appointments`. It needs no join. */
const APPOINTMENT_COLUMNS = sql`
  appointments.id, appointments.patient_id, appointments.clinician_id, appointments.start, appointments.duration_min,
  appointments.mode, appointments.status, appointments.location, appointments.notes, appointments.reminder_offsets_min,
  appointments.confirmed_at, appointments.reschedule_reason, appointments.reschedule_requested_at,
  appointments.reschedule_declined_at, appointments.cancelled_by,
  (SELECT display_name FROM users AS hosts WHERE hosts.id = appointments.clinician_id) AS clinician_name,
  appointments.start - make_interval(mins => ${CHANGE_NOTICE_MIN}) AS change_deadline_at,
  CASE WHEN appointments.mode = 'video' THEN appointments.start - make_interval(mins => ${JOIN_LEAD_MIN}) END
    AS join_opens_at,
  CASE WHEN appointments.mode = 'video' THEN ${END_TIME} END AS join_closes_at,
  CASE WHEN appointments.mode = 'video' THEN appointments.id::text END AS video_room,
  appointments.first_joined_at IS NOT NULL AS has_joined`;

const CHANGED_APPOINTMENT_COLUMNS = sql`appointments.id, appointments.patient_id,
  (SELECT team_ids FROM users WHERE users.id = appointments.patient_id) AS team_ids`;

export function findAppointment(database, appointmentId) {
  return database.queryRow(sql`SELECT ${APPOINTMENT_COLUMNS} FROM appointments WHERE id = ${appointmentId}`);
}

export function lockAppointment(transaction, appointmentId) {
  return transaction.queryRow(
    sql`SELECT ${APPOINTMENT_COLUMNS} FROM appointments WHERE id = ${appointmentId} FOR NO KEY UPDATE`,
  );
}

/** Returns null when `columns.id` exists already. */
export function insertAppointment(database, columns) {
  return database.queryRow(sql`
    INSERT INTO appointments ${buildInsertValues(columns)} ON CONFLICT (id) DO NOTHING
    RETURNING ${APPOINTMENT_COLUMNS}`);
}

export function updateAppointment(database, appointmentId, columns) {
  return database.queryRow(
    sql`UPDATE appointments SET ${buildAssignments(columns)} WHERE id = ${appointmentId} RETURNING ${APPOINTMENT_COLUMNS}`,
  );
}

export async function listAppointments(database, patientId, query, now) {
  // A cancelled appointment stays upcoming until its start, so that the patient sees the cancellation.
  const isUpcoming = sql`(${IS_OPEN} OR (status = 'cancelled' AND start > ${now}))`;
  const periodCondition = { past: sql`AND NOT ${isUpcoming}`, upcoming: sql`AND ${isUpcoming}` }[query.period] ?? empty;
  const keyset = buildKeyset({ columns: [sql`start`, sql`id`], isDescending: query.period === 'past' }, query);
  const rows = await database.queryRows(sql`
    SELECT ${APPOINTMENT_COLUMNS} FROM appointments
    WHERE patient_id = ${patientId} ${periodCondition} ${keyset.condition} ${keyset.orderAndLimit}`);

  return buildPage(rows, query, (appointment) => [appointment.start, appointment.id]);
}

export function listBookableClinicians(database, teamIds) {
  return database.queryRows(sql`
    SELECT id, display_name FROM users
    WHERE team_ids && ${teamIds}::uuid[] AND role = 'clinician' AND status = 'active' ORDER BY display_name, id`);
}

/** Times only: the appointments may belong to patients outside the caller's teams. */
export function listBusyPeriods(database, clinicianId, { from, to }) {
  return database.queryRows(sql`
    SELECT id AS appointment_id, start, ${END_TIME} AS end FROM appointments
    WHERE clinician_id = ${clinicianId} AND ${IS_OPEN} AND start < ${to} AND ${END_TIME} > ${from}
    ORDER BY start, id LIMIT 500`);
}

/** Returns `{ id, patientId, teamIds }` of each changed appointment. */
export function markMissedAppointments(database, now) {
  return database.queryRows(sql`
    UPDATE appointments SET status = 'missed'
    WHERE ${IS_OPEN} AND start < ${now} AND ${END_TIME} + make_interval(mins => ${MISSED_GRACE_MIN}) <= ${now}
      AND (room_occupied_until IS NULL OR room_occupied_until <= ${now})
    RETURNING ${CHANGED_APPOINTMENT_COLUMNS}`);
}

/** A video visit that the patient has joined can be rejoined after its end time, so it counts as unfinished. */
function cancelUnfinishedAppointments(database, condition, now) {
  return database.queryRows(sql`
    UPDATE appointments SET status = 'cancelled', cancelled_by = 'clinician'
    WHERE (${condition}) AND ${IS_OPEN} AND (${END_TIME} > ${now} OR first_joined_at IS NOT NULL)
    RETURNING ${CHANGED_APPOINTMENT_COLUMNS}`);
}

/** `userId` is a patient or a clinician. Returns `{ id, patientId, teamIds }` of each changed appointment. */
export function cancelAppointmentsOfUser(database, userId, now) {
  return cancelUnfinishedAppointments(database, sql`patient_id = ${userId} OR clinician_id = ${userId}`, now);
}

/** Those with a clinician in none of `patient.teamIds`. Returns the same rows as `cancelAppointmentsOfUser`. */
export function cancelOutOfTeamAppointments(database, patient, now) {
  const condition = sql`patient_id = ${patient.id}
    AND NOT (SELECT team_ids FROM users WHERE users.id = clinician_id) && ${patient.teamIds}::uuid[]`;

  return cancelUnfinishedAppointments(database, condition, now);
}
