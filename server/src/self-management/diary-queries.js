import { buildKeyset, buildPage } from '../database/pagination.js';
import { buildInsertValues, includeIf, sql } from '../database/sql.js';

const COLUMNS = sql`id, patient_id, date, symptoms, severity, text, entered_offline, synced_at, edited_at`;
const MAX_LISTED_REVISION_COUNT = 10;
const HISTORY_COLUMNS = sql`removed_at,
  (SELECT coalesce(json_agg(to_jsonb(revision) - 'id' ORDER BY id DESC), '[]') FROM (
    SELECT id, date, symptoms, severity, text, replaced_at AS "replacedAt" FROM diary_revisions
    WHERE patient_id = diary_entries.patient_id AND entry_id = diary_entries.id
    ORDER BY id DESC LIMIT ${MAX_LISTED_REVISION_COUNT}) AS revision) AS revisions`;

/** Copies the stored values of `entry.id`, if there are any and `entry` changes them. */
export function insertDiaryRevision(transaction, { date, id, patientId, severity, symptoms, syncedAt, text }) {
  return transaction.queryRow(sql`
    INSERT INTO diary_revisions (patient_id, entry_id, date, symptoms, severity, text, replaced_at)
    SELECT patient_id, id, date, symptoms, severity, text, ${syncedAt} FROM diary_entries
    WHERE patient_id = ${patientId} AND id = ${id}
      AND (date, symptoms, severity, text) <> (${date}, ${symptoms}, ${severity}, ${text})
    FOR UPDATE`);
}

/** Returns `{ isInserted }`, or null when the stored entry already has these values. Restores a removed entry. */
export function upsertDiaryEntry(database, entry) {
  return database.queryRow(sql`
    INSERT INTO diary_entries AS stored ${buildInsertValues(entry)}
    ON CONFLICT (patient_id, id) DO UPDATE
      SET (date, symptoms, severity, text, edited_at, removed_at) =
        (excluded.date, excluded.symptoms, excluded.severity, excluded.text, excluded.synced_at, NULL)
      WHERE (stored.date, stored.symptoms, stored.severity, stored.text, stored.removed_at) IS DISTINCT FROM
        (excluded.date, excluded.symptoms, excluded.severity, excluded.text, NULL)
    RETURNING edited_at IS NULL AS is_inserted`);
}

export function findDiaryEntry(database, { id, patientId }) {
  return database.queryRow(sql`SELECT ${COLUMNS} FROM diary_entries WHERE patient_id = ${patientId} AND id = ${id}`);
}

/** The row stays, because a clinician may have acted on it. Returns null when there was nothing to remove. */
export function removeDiaryEntry(database, { id, now, patientId }) {
  return database.queryRow(sql`
    UPDATE diary_entries SET removed_at = ${now} WHERE patient_id = ${patientId} AND id = ${id} AND removed_at IS NULL
    RETURNING id`);
}

/** `includesHistory` adds the removed entries, and to each entry its `removedAt` and latest `revisions`. */
export async function listDiaryEntries(database, { includesHistory, patientId }, query) {
  const keyset = buildKeyset({ columns: [sql`date`, sql`synced_at`, sql`id`], isDescending: true }, query);
  const rows = await database.queryRows(sql`
    SELECT ${COLUMNS} ${includeIf(includesHistory, sql`, ${HISTORY_COLUMNS}`)} FROM diary_entries
    WHERE patient_id = ${patientId} ${includeIf(!includesHistory, sql`AND removed_at IS NULL`)}
      ${includeIf(query.to, sql`AND date <= ${query.to}`)} ${keyset.condition}
    ${keyset.orderAndLimit}`);

  return buildPage(rows, query, ({ date, id, syncedAt }) => [date, syncedAt, id]);
}
