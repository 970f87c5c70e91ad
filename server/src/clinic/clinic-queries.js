import { sql } from '../database/sql.js';
import { PATIENT_SUMMARY } from '../users/queries.js';
import { buildRoomColumn, IN_OPEN_ROOM } from './room-queries.js';

const MAX_VISIT_COUNT = 500;

/** The instant at which the clinic's day `dayOffset` days from `now` begins. */
function buildDayStart({ now, timeZone }, dayOffset) {
  return sql`((date_trunc('day', ${now}::timestamptz AT TIME ZONE ${timeZone}) + make_interval(days => ${dayOffset}))
    AT TIME ZONE ${timeZone})`;
}

/** The day's video visits, and those of an adjacent day whose room is in use around midnight. */
export function listVisits(database, teamIds, clinicTime) {
  return database.queryRows(sql`
    SELECT appointments.id, clinician_id, start, duration_min, ${PATIENT_SUMMARY} AS patient,
      patients.phone AS patient_phone, ${buildRoomColumn(clinicTime.now)} AS room
    FROM appointments JOIN users AS patients ON patients.id = patient_id
    WHERE mode = 'video' AND appointments.status <> 'cancelled' AND patients.team_ids && ${teamIds}
      AND start >= ${buildDayStart(clinicTime, -1)} AND start < ${buildDayStart(clinicTime, 2)}
      AND ((start >= ${buildDayStart(clinicTime, 0)} AND start < ${buildDayStart(clinicTime, 1)})
        OR EXISTS (SELECT FROM room_participants WHERE ${IN_OPEN_ROOM}))
    ORDER BY start, appointments.id LIMIT ${MAX_VISIT_COUNT}`);
}

export async function findDelayMin(database, clinicianId, now) {
  const delay = await database.queryRow(
    sql`SELECT delay_min FROM clinic_delays WHERE clinician_id = ${clinicianId} AND expires_at > ${now}`,
  );

  return delay?.delayMin ?? 0;
}

/** The delay lasts until the end of the clinic's day. */
export async function saveDelay(database, { clinicianId, delayMin }, clinicTime) {
  await database.queryRow(sql`
    INSERT INTO clinic_delays (clinician_id, delay_min, expires_at)
    VALUES (${clinicianId}, ${delayMin}, ${buildDayStart(clinicTime, 1)})
    ON CONFLICT (clinician_id) DO UPDATE SET delay_min = excluded.delay_min, expires_at = excluded.expires_at`);
}

export function listWaitingPatients(database, clinicianId) {
  return database.queryRows(sql`
    SELECT appointment_id, user_id FROM room_participants JOIN appointments ON ${IN_OPEN_ROOM}
    WHERE clinician_id = ${clinicianId} AND role = 'patient' AND NOT has_left`);
}
