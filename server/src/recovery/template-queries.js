import { buildKeyset, buildPage } from '../database/pagination.js';
import { buildAssignments, buildInsertValues, includeIf, sql } from '../database/sql.js';

const SUMMARY_COLUMNS = sql`id, team_id, procedure_name, version, updated_at,
  jsonb_array_length(milestones) AS milestone_count, (milestones -> -1 ->> 'dayOffset')::integer AS last_day_offset`;
const COLUMNS = sql`${SUMMARY_COLUMNS}, milestones`;

export function insertTemplate(database, columns) {
  return database.queryRow(sql`INSERT INTO recovery_templates ${buildInsertValues(columns)} RETURNING ${COLUMNS}`);
}

/** Returns null when `expectedVersion` is given and is no longer the stored version. */
export function updateTemplate(database, { expectedVersion, templateId }, columns) {
  return database.queryRow(sql`
    UPDATE recovery_templates SET ${buildAssignments(columns)}, version = version + 1
    WHERE id = ${templateId} ${includeIf(expectedVersion, sql`AND version = ${expectedVersion}`)}
    RETURNING ${COLUMNS}`);
}

export function deleteTemplate(database, templateId) {
  return database.queryRow(sql`DELETE FROM recovery_templates WHERE id = ${templateId}`);
}

export function findTemplate(database, templateId) {
  return database.queryRow(sql`SELECT ${COLUMNS} FROM recovery_templates WHERE id = ${templateId}`);
}

export async function listTemplates(database, teamIds, query) {
  const keyset = buildKeyset({ columns: [sql`procedure_name`, sql`id`] }, query);
  const rows = await database.queryRows(sql`
    SELECT ${SUMMARY_COLUMNS} FROM recovery_templates WHERE team_id = ANY (${teamIds}) ${keyset.condition}
    ${keyset.orderAndLimit}`);

  return buildPage(rows, query, ({ id, procedureName }) => [procedureName, id]);
}
