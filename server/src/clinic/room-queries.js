import { randomUUID } from 'node:crypto';

import { IS_OPEN } from '../appointments/queries.js';
import { buildInsertValues, includeIf, sql } from '../database/sql.js';
import { errors } from '../errors/index.js';
import { addMilliseconds } from '../time.js';
import { OCCUPANCY_TIMEOUT_MS, PRESENCE_TIMEOUT_MS } from './rules.js';

/** Joins a participant to its appointment while the room is open. Closing a room therefore needs no write here. */
export const IN_OPEN_ROOM = sql`appointments.id = room_participants.appointment_id
  AND appointments.start = room_participants.appointment_start AND appointments.mode = 'video' AND ${IS_OPEN}`;

function buildParticipantColumn(role, now) {
  return sql`(
    SELECT json_build_object('userId', user_id, 'displayName', display_name, 'sessionId', session_id,
      'joinedAt', to_char(joined_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
      'camera', camera, 'microphone', microphone,
      'presence', CASE WHEN has_left THEN 'left' WHEN present_until > ${now} THEN 'present' ELSE 'away' END)
    FROM room_participants JOIN users ON users.id = user_id
    WHERE ${IN_OPEN_ROOM} AND room_participants.role = ${role})`;
}

/** A Room of openapi.yaml as one JSON column, for a query over `appointments`. */
export function buildRoomColumn(now) {
  return sql`json_build_object(
    'appointmentId', appointments.id,
    'status', CASE WHEN ${IS_OPEN} THEN 'open' ELSE appointments.status END,
    'clinicianName', (SELECT display_name FROM users WHERE id = appointments.clinician_id),
    'delayMin', coalesce(
      (SELECT delay_min FROM clinic_delays WHERE clinician_id = appointments.clinician_id AND expires_at > ${now}), 0),
    'patient', ${buildParticipantColumn('patient', now)},
    'clinician', ${buildParticipantColumn('clinician', now)})`;
}

export async function findRoom(database, appointmentId, now) {
  const row = await database.queryRow(
    sql`SELECT ${buildRoomColumn(now)} AS room FROM appointments WHERE id = ${appointmentId}`,
  );

  return row.room;
}

/** Keeps the appointment from being marked missed. */
export async function markRoomOccupied(database, appointmentId, now) {
  await database.queryRow(sql`
    UPDATE appointments SET room_occupied_until = ${addMilliseconds(now, OCCUPANCY_TIMEOUT_MS)}
    WHERE id = ${appointmentId}`);
}

function convertUniqueViolation(error) {
  if (error.constraint === 'room_participants_clinician_key') {
    throw errors.alreadyInCall('the clinician is present in another room');
  }
  throw error;
}

/** Also ends a clinician's admission to any other room that has closed or in which they are no longer present. */
async function deleteReplacedParticipants(transaction, { actor, appointment, now }) {
  await transaction.queryRow(sql`
    DELETE FROM room_participants
    WHERE (appointment_id = ${appointment.id} AND role = ${actor.role})
      OR (user_id = ${actor.id} AND role = 'clinician'
        AND (present_until <= ${now} OR NOT EXISTS (SELECT FROM appointments WHERE ${IN_OPEN_ROOM})))`);
}

/** A user who returns keeps their media state and, unless they left, their joining time. Returns the session id. */
export async function replaceParticipant(transaction, { actor, appointment, now, room }) {
  const previousEntry = room[actor.role]?.userId === actor.id ? room[actor.role] : null;
  const columns = {
    appointmentId: appointment.id,
    appointmentStart: appointment.start,
    camera: previousEntry?.camera,
    joinedAt: previousEntry && previousEntry.presence !== 'left' ? previousEntry.joinedAt : now,
    loginId: actor.loginId,
    microphone: previousEntry?.microphone,
    presentUntil: addMilliseconds(now, PRESENCE_TIMEOUT_MS),
    role: actor.role,
    sessionId: randomUUID(),
    userId: actor.id,
  };

  await deleteReplacedParticipants(transaction, { actor, appointment, now });
  await transaction
    .queryRow(sql`INSERT INTO room_participants ${buildInsertValues(columns)}`)
    .catch(convertUniqueViolation);
  return columns.sessionId;
}

/** Matches the actor's own entry. Without `sessionId` any session of the same login matches. */
function buildSessionCondition({ actor, appointmentId, sessionId }) {
  return sql`room_participants.appointment_id = ${appointmentId} AND room_participants.login_id = ${actor.loginId}
    AND NOT room_participants.has_left ${includeIf(sessionId, sql`AND room_participants.session_id = ${sessionId}`)}`;
}

/** Returns `{ hasChanged }`, or null when the session is no longer in the room. */
export function renewPresence(database, session, { camera, microphone, now }) {
  return database.queryRow(sql`
    UPDATE room_participants
    SET camera = ${camera}, microphone = ${microphone}, present_until = ${addMilliseconds(now, PRESENCE_TIMEOUT_MS)}
    FROM appointments, room_participants AS previous
    WHERE ${buildSessionCondition(session)} AND ${IN_OPEN_ROOM}
      AND previous.appointment_id = appointments.id AND previous.role = room_participants.role
    RETURNING previous.camera <> ${camera} OR previous.microphone <> ${microphone} OR previous.present_until <= ${now}
      AS has_changed`);
}

/** A clinician's departure withdraws the admission. Returns the patient's `{ id, teamIds }`, or null if no match. */
export function removeParticipant(database, session) {
  const change =
    session.actor.role === 'clinician'
      ? sql`DELETE FROM room_participants USING`
      : sql`UPDATE room_participants SET has_left = true FROM`;

  return database.queryRow(sql`
    ${change} appointments JOIN users ON users.id = appointments.patient_id
    WHERE appointments.id = room_participants.appointment_id AND ${buildSessionCondition(session)}
    RETURNING users.id, users.team_ids`);
}

/** The other participant, while both are in an open room and still share a care team. */
export function findRecipient(database, session) {
  return database.queryRow(sql`
    SELECT recipient.user_id, recipient.login_id, recipient.session_id
    FROM room_participants
      JOIN appointments ON ${IN_OPEN_ROOM}
      JOIN room_participants AS recipient ON recipient.appointment_id = appointments.id
        AND recipient.appointment_start = appointments.start AND recipient.role <> room_participants.role
      JOIN users ON users.id = recipient.user_id
    WHERE ${buildSessionCondition(session)} AND NOT recipient.has_left AND users.team_ids && ${session.actor.teamIds}`);
}

/** A visit stays open after a transfer when it is booked with another of the patient's teams. */
export async function deleteOutOfTeamAdmissions(transaction, patient) {
  await transaction.queryRow(sql`
    DELETE FROM room_participants USING appointments, users
    WHERE appointments.id = appointment_id AND appointments.patient_id = ${patient.id}
      AND users.id = user_id AND NOT users.team_ids && ${patient.teamIds}::uuid[]`);
}

export async function deleteClosedRooms({ database }) {
  await database.queryRow(
    sql`DELETE FROM room_participants WHERE NOT EXISTS (SELECT FROM appointments WHERE ${IN_OPEN_ROOM})`,
  );
}
