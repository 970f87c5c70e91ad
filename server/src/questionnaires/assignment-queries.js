import { buildKeyset, buildPage } from '../database/pagination.js';
import { buildAssignments, buildInsertValues, empty, includeIf, sql } from '../database/sql.js';
import { addMilliseconds } from '../time.js';
import { GRACE_PERIOD_MS } from './assignment-rules.js';

const COLUMNS = sql`
  id, patient_id, questionnaire_id, questionnaire_version, title, scored, questions, due_at, status, answers,
  entered_offline, score, submitted_at, read_at, created_at,
  (SELECT display_name FROM users WHERE users.id = read_by) AS read_by_name`;

const SORT_TIME = sql`coalesce(submitted_at, due_at)`;

/** Returns null when the id is already stored. */
export function insertAssignment(database, columns) {
  return database.queryRow(
    sql`INSERT INTO questionnaire_assignments ${buildInsertValues(columns)}
      ON CONFLICT (id) DO NOTHING RETURNING ${COLUMNS}`,
  );
}

export function findAssignment(database, assignmentId, { shouldLock = false } = {}) {
  return database.queryRow(sql`
    SELECT ${COLUMNS} FROM questionnaire_assignments WHERE id = ${assignmentId}
    ${includeIf(shouldLock, sql`FOR UPDATE`)}`);
}

export function updateAssignment(database, assignmentId, columns) {
  return database.queryRow(sql`
    UPDATE questionnaire_assignments SET ${buildAssignments(columns)} WHERE id = ${assignmentId} RETURNING ${COLUMNS}`);
}

export function deleteAssignment(database, assignmentId) {
  return database.queryRow(sql`DELETE FROM questionnaire_assignments WHERE id = ${assignmentId}`);
}

function buildOpenCondition(isOpen, now) {
  const condition = sql`status <> 'submitted' AND ${SORT_TIME} >= ${addMilliseconds(now, -GRACE_PERIOD_MS)}`;

  if (isOpen === undefined) {
    return empty;
  }
  return isOpen ? sql`AND ${condition}` : sql`AND NOT (${condition})`;
}

async function listPage(database, { columns, condition, patientId }, query) {
  const keyset = buildKeyset({ columns: [SORT_TIME, sql`id`], isDescending: true }, query);
  const rows = await database.queryRows(sql`
    SELECT ${columns} FROM questionnaire_assignments
    WHERE patient_id = ${patientId} ${condition} ${keyset.condition}
    ${keyset.orderAndLimit}`);

  return buildPage(rows, query, ({ dueAt, id, submittedAt }) => [submittedAt ?? dueAt, id]);
}

export function listAssignments(database, { now, patientId }, query) {
  return listPage(database, { columns: COLUMNS, condition: buildOpenCondition(query.isOpen, now), patientId }, query);
}

export function listScores(database, patientId, query) {
  const columns = sql`id, questionnaire_id, questionnaire_version, title, score, submitted_at`;

  return listPage(database, { columns, condition: sql`AND score IS NOT NULL`, patientId }, query);
}
