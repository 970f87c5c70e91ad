import { buildKeyset, buildPage } from '../database/pagination.js';
import { buildAssignments, buildInsertValues, includeIf, sql } from '../database/sql.js';

const SUMMARY_COLUMNS = sql`id, team_id, title, scored, version, updated_at,
  jsonb_array_length(questions) AS question_count`;
const COLUMNS = sql`${SUMMARY_COLUMNS}, questions`;

export function insertQuestionnaire(database, columns) {
  return database.queryRow(sql`INSERT INTO questionnaires ${buildInsertValues(columns)} RETURNING ${COLUMNS}`);
}

/** Returns null when `expectedVersion` is given and is no longer the stored version. */
export function updateQuestionnaire(database, { expectedVersion, questionnaireId }, columns) {
  return database.queryRow(sql`
    UPDATE questionnaires SET ${buildAssignments(columns)}, version = version + 1
    WHERE id = ${questionnaireId} ${includeIf(expectedVersion, sql`AND version = ${expectedVersion}`)}
    RETURNING ${COLUMNS}`);
}

/** The row stays, because it groups the scores of its assignments. */
export function removeQuestionnaire(database, questionnaireId, now) {
  return database.queryRow(sql`UPDATE questionnaires SET removed_at = ${now} WHERE id = ${questionnaireId}`);
}

export function findQuestionnaire(database, questionnaireId) {
  return database.queryRow(
    sql`SELECT ${COLUMNS} FROM questionnaires WHERE id = ${questionnaireId} AND removed_at IS NULL`,
  );
}

export async function listQuestionnaires(database, teamIds, query) {
  const keyset = buildKeyset({ columns: [sql`title`, sql`id`] }, query);
  const rows = await database.queryRows(sql`
    SELECT ${SUMMARY_COLUMNS} FROM questionnaires
    WHERE team_id = ANY (${teamIds}) AND removed_at IS NULL ${keyset.condition}
    ${keyset.orderAndLimit}`);

  return buildPage(rows, query, ({ id, title }) => [title, id]);
}
