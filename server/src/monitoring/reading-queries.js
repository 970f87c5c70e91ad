import { buildAuditInsert } from '../audit/record.js';
import { buildKeyset, buildPage } from '../database/pagination.js';
import { buildInsertValues, includeIf, sql } from '../database/sql.js';

const RECENT_READING_COUNT = 8;

/** The review note is for the care team, so it is not selected for a patient. */
function buildReadingColumns(actor) {
  return sql`
    readings.id, readings.patient_id, readings.assignment_id, value1, value2, taken_at, note, flag,
    readings.low_alert, readings.high_alert, readings.diastolic_low_alert, readings.diastolic_high_alert,
    entered_offline, synced_at, reviewed_at, entered_in_error_at, entered_in_error_reason,
    (SELECT display_name FROM users WHERE users.id = reviewed_by) AS reviewed_by_name
    ${includeIf(actor.role === 'clinician', sql`, review_note`)}`;
}

/** Stores the reading and its audit row in one statement. Returns null when the id is already stored. */
export function insertReading(database, actor, reading) {
  const auditEvent = { action: 'readings.created', actor, now: reading.syncedAt, patientId: reading.patientId };

  return database.queryRow(sql`
    WITH inserted AS (INSERT INTO readings ${buildInsertValues(reading)} ON CONFLICT (id) DO NOTHING RETURNING *),
      audit AS (${buildAuditInsert(auditEvent)} FROM inserted)
    SELECT ${buildReadingColumns(actor)} FROM inserted AS readings`);
}

export function findReading(database, actor, readingId) {
  return database.queryRow(sql`SELECT ${buildReadingColumns(actor)} FROM readings WHERE id = ${readingId}`);
}

export async function listReadings(database, actor, patientId, query) {
  const keyset = buildKeyset({ columns: [sql`taken_at`, sql`id`], isDescending: true }, query);
  const rows = await database.queryRows(sql`
    SELECT ${buildReadingColumns(actor)} FROM readings
    WHERE patient_id = ${patientId}
      ${includeIf(query.assignmentId, sql`AND assignment_id = ${query.assignmentId}`)}
      ${includeIf(query.from, sql`AND taken_at >= ${query.from}`)}
      ${includeIf(query.to, sql`AND taken_at <= ${query.to}`)}
      ${includeIf(query.needsReview, sql`AND flag <> 'none' AND reviewed_at IS NULL`)}
      ${keyset.condition}
    ${keyset.orderAndLimit}`);

  return buildPage(rows, query, (reading) => [reading.takenAt, reading.id]);
}

/** The latest readings of each of the patient's assignments, newest first, without those entered in error. */
export function listRecentReadings(database, actor, patientId) {
  return database.queryRows(sql`
    SELECT recent.* FROM measure_assignments, LATERAL (
      SELECT ${buildReadingColumns(actor)} FROM readings
      WHERE assignment_id = measure_assignments.id AND entered_in_error_at IS NULL
      ORDER BY taken_at DESC, id DESC LIMIT ${RECENT_READING_COUNT}) AS recent
    WHERE measure_assignments.patient_id = ${patientId} ORDER BY recent.taken_at DESC, recent.id DESC`);
}

/** The first review keeps its time and reviewer. A later, different note is appended, so that no note is lost. */
export function reviewReadings(database, actor, { note, now, patientId, readingIds }) {
  return database.queryRows(sql`
    UPDATE readings SET
      reviewed_at = coalesce(reviewed_at, ${now}),
      reviewed_by = coalesce(reviewed_by, ${actor.id}),
      review_note = CASE WHEN ${note}::text IS NULL OR strpos(review_note, ${note}) > 0 THEN review_note
        ELSE concat_ws(chr(10), review_note, ${note}::text) END
    WHERE patient_id = ${patientId} AND id = ANY (${readingIds})
    RETURNING ${buildReadingColumns(actor)}`);
}

/** Returns null when the reading is already marked. */
export function markReadingInError(database, actor, { now, readingId, reason }) {
  return database.queryRow(sql`
    UPDATE readings SET entered_in_error_at = ${now}, entered_in_error_reason = ${reason}
    WHERE id = ${readingId} AND entered_in_error_at IS NULL
    RETURNING ${buildReadingColumns(actor)}`);
}
