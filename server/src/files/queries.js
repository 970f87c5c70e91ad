import { buildInsertValues, sql } from '../database/sql.js';
import { errors } from '../errors/index.js';
import { addMilliseconds, DAY_MS } from '../time.js';

/** A StoredFile of openapi.yaml as one JSON column, or null. `fileIdColumn` is SQL, such as sql`letters.file_id`. */
export function buildFileSummary(fileIdColumn) {
  return sql`(SELECT json_build_object('id', files.id, 'fileName', files.file_name,
    'byteCount', octet_length(files.content)) FROM files WHERE files.id = ${fileIdColumn})`;
}

export function insertFile(database, file) {
  return database.queryRow(sql`
    INSERT INTO files ${buildInsertValues(file)} RETURNING id, file_name, octet_length(content) AS byte_count`);
}

/** `{ content, fileName, isAttached, teamId }`, which `sendPdf` accepts. */
export function findFile(database, fileId) {
  return database.queryRow(sql`SELECT content, file_name, is_attached, team_id FROM files WHERE id = ${fileId}`);
}

/** Claims an unattached upload of one of `teamIds`. Call it in the transaction that stores the owning record. */
export async function attachFile(transaction, fileId, teamIds) {
  const file = await transaction.queryRow(sql`
    UPDATE files SET is_attached = true WHERE id = ${fileId} AND team_id = ANY (${teamIds}) AND NOT is_attached
    RETURNING id`);

  if (!file) {
    throw errors.fileUnavailable(`fileId ${fileId} is not an unattached upload of this team`);
  }
}

/** For a file that its record has replaced or no longer needs. */
export async function deleteFile(transaction, fileId) {
  await transaction.queryRow(sql`DELETE FROM files WHERE id = ${fileId}`);
}

export async function deleteAbandonedFiles({ clock, database }) {
  await database.queryRow(
    sql`DELETE FROM files WHERE NOT is_attached AND uploaded_at < ${addMilliseconds(clock.now(), -DAY_MS)}`,
  );
}
