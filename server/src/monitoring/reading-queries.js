import { buildAuditInsert } from '../audit/record.js';
import { buildKeyset, queryPageJson } from '../database/pagination.js';
import { buildInsertValues, formatInstant, includeIf, sql } from '../database/sql.js';

const RECENT_READING_COUNT = 8;

// Each column has its API name and form, so that PostgreSQL can serialise a reading.
const PATIENT_COLUMNS = sql`
  readings.id, readings.patient_id AS "patientId", assignment_id AS "assignmentId", value1, value2, note, flag,
  readings.low_alert AS "lowAlert", readings.high_alert AS "highAlert",
  readings.diastolic_low_alert AS "diastolicLowAlert", readings.diastolic_high_alert AS "diastolicHighAlert",
  entered_offline AS "enteredOffline", entered_in_error_reason AS "enteredInErrorReason",
  ${formatInstant(sql`taken_at`)} AS "takenAt",
  ${formatInstant(sql`synced_at`)} AS "syncedAt",
  ${formatInstant(sql`reviewed_at`)} AS "reviewedAt",
  ${formatInstant(sql`entered_in_error_at`)} AS "enteredInErrorAt",
  CASE WHEN reviewed_by IS NOT NULL THEN (SELECT display_name FROM users WHERE users.id = reviewed_by) END
    AS "reviewedByName"`;
const CLINICIAN_COLUMNS = sql`${PATIENT_COLUMNS}, review_note AS "reviewNote"`;

/** The review note is for the care team, so it is not selected for a patient. */
const getReadingColumns = (actor) => (actor.role === 'clinician' ? CLINICIAN_COLUMNS : PATIENT_COLUMNS);

/** Stores the reading and its audit row in one statement. Returns null when the id is already stored. */
export async function insertReading(database, actor, reading) {
  const auditEvent = { action: 'readings.created', actor, now: reading.syncedAt, patientId: reading.patientId };
  const row = await database.queryRow(sql`
    WITH inserted AS (
        INSERT INTO readings ${buildInsertValues(reading)} ON CONFLICT (id) DO NOTHING
        RETURNING ${getReadingColumns(actor)}),
      audit AS (${buildAuditInsert(auditEvent)} FROM inserted)
    SELECT to_json(inserted) AS reading FROM inserted`);

  return row?.reading ?? null;
}

export function findReading(database, actor, readingId) {
  return database.queryRow(sql`SELECT ${getReadingColumns(actor)} FROM readings WHERE id = ${readingId}`);
}

/** Returns the page as JSON text. */
export function listReadingsAsJson(database, actor, patientId, query) {
  const keyColumns = [sql`taken_at`, sql`id`];
  const keyset = buildKeyset({ columns: keyColumns, isDescending: true }, query);
  const rows = sql`
    SELECT * FROM readings
    WHERE patient_id = ${patientId}
      ${includeIf(query.assignmentId, sql`AND assignment_id = ${query.assignmentId}`)}
      ${includeIf(query.from, sql`AND taken_at >= ${query.from}`)}
      ${includeIf(query.to, sql`AND taken_at <= ${query.to}`)}
      ${includeIf(query.needsReview, sql`AND flag <> 'none' AND reviewed_at IS NULL`)}
      ${keyset.condition}
    ${keyset.orderAndLimit}`;
  const itemColumns = getReadingColumns(actor);

  return queryPageJson(database, { itemColumns, keyColumns, rows, tableAlias: sql`readings` }, query);
}

/** The latest readings of each of the patient's assignments, newest first, without those entered in error. */
export function listRecentReadings(database, actor, patientId) {
  return database.queryRows(sql`
    SELECT recent.* FROM measure_assignments, LATERAL (
      SELECT ${getReadingColumns(actor)} FROM readings
      WHERE assignment_id = measure_assignments.id AND entered_in_error_at IS NULL
      ORDER BY taken_at DESC, id DESC LIMIT ${RECENT_READING_COUNT}) AS recent
    WHERE measure_assignments.patient_id = ${patientId} ORDER BY recent."takenAt" DESC, recent.id DESC`);
}

/** The first review keeps its time and reviewer. A later, different note is appended, so that no note is lost. */
export function reviewReadings(database, actor, { note, now, patientId, readingIds }) {
  return database.queryRows(sql`
    UPDATE readings SET
      reviewed_at = coalesce(reviewed_at, ${now}),
      reviewed_by = coalesce(reviewed_by, ${actor.id}),
      review_note = CASE
        WHEN ${note}::text IS NULL OR strpos(chr(10) || review_note || chr(10), ${`\n${note}\n`}) > 0 THEN review_note
        ELSE concat_ws(chr(10), review_note, ${note}::text) END
    WHERE patient_id = ${patientId} AND id = ANY (${readingIds})
    RETURNING ${getReadingColumns(actor)}`);
}

/** Returns null when the reading is already marked. */
export function markReadingInError(database, actor, { now, readingId, reason }) {
  return database.queryRow(sql`
    UPDATE readings SET entered_in_error_at = ${now}, entered_in_error_reason = ${reason}
    WHERE id = ${readingId} AND entered_in_error_at IS NULL
    RETURNING ${getReadingColumns(actor)}`);
}
