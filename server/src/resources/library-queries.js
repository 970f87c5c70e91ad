import { buildKeyset, buildPage } from '../database/pagination.js';
import { buildAssignments, buildInsertValues, includeIf, sql } from '../database/sql.js';
import { buildFileSummary } from '../files/queries.js';

export const SUMMARY_COLUMNS = sql`resources.id, resources.team_id, title, kind, word_count, version, updated_at,
  CASE kind WHEN 'pdf' THEN '/api/v1/resources/' || resources.id || '/pdf' ELSE video_url END AS file_url,
  ${buildFileSummary(sql`file_id`)} AS file`;

const RESOURCE_COLUMNS = sql`${SUMMARY_COLUMNS}, body`;

export function insertResource(database, columns) {
  return database.queryRow(sql`INSERT INTO resources ${buildInsertValues(columns)} RETURNING ${RESOURCE_COLUMNS}`);
}

export function updateResource(database, resourceId, columns) {
  return database.queryRow(sql`
    UPDATE resources SET ${buildAssignments(columns)}, version = version + 1 WHERE id = ${resourceId}
    RETURNING ${RESOURCE_COLUMNS}`);
}

export async function deleteResource(transaction, resourceId) {
  await transaction.queryRow(sql`DELETE FROM resource_assignments WHERE resource_id = ${resourceId}`);
  await transaction.queryRow(sql`DELETE FROM resources WHERE id = ${resourceId}`);
}

export function lockResource(transaction, resourceId) {
  return transaction.queryRow(
    sql`SELECT id, team_id, kind, file_id, version FROM resources WHERE id = ${resourceId} FOR UPDATE`,
  );
}

/** A patient reads what is assigned to them. A clinician reads their teams' libraries and what their patients have. */
export function findReadableResource(database, actor, resourceId) {
  const teamIds = actor.role === 'clinician' ? actor.teamIds : [];

  return database.queryRow(sql`
    SELECT ${RESOURCE_COLUMNS} FROM resources
    WHERE id = ${resourceId} AND (team_id = ANY (${teamIds}) OR EXISTS (
      SELECT FROM resource_assignments JOIN users ON users.id = patient_id
      WHERE resource_id = resources.id AND (patient_id = ${actor.id} OR users.team_ids && ${teamIds})))`);
}

export async function listResources(database, teamIds, query) {
  const search = query.search?.trim();
  const keyset = buildKeyset({ columns: [sql`lower(title)`, sql`id`] }, query);
  const rows = await database.queryRows(sql`
    SELECT ${SUMMARY_COLUMNS}, lower(title) AS sort_title FROM resources
    WHERE team_id = ANY (${teamIds})
      ${includeIf(search, sql`AND strpos(lower(title), lower(${search})) > 0`)} ${keyset.condition}
    ${keyset.orderAndLimit}`);
  const page = buildPage(rows, query, ({ id, sortTitle }) => [sortTitle, id]);

  return { ...page, items: page.items.map(({ sortTitle: _sortTitle, ...resource }) => resource) };
}
