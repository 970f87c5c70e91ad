import { buildKeyset, buildPage } from '../database/pagination.js';
import { buildAssignments, buildInsertValues, includeIf, sql } from '../database/sql.js';

const RECENT_ENTRY_COUNT = 90;

const ENTRY_COLUMNS = sql`date, value, target, entered_offline AS "enteredOffline"`;
const GOAL_COLUMNS = sql`id, patient_id, label, target, unit, decimal_places, active, created_by, created_at,
  (SELECT display_name FROM users WHERE users.id = created_by) AS created_by_name,
  (SELECT date FROM goal_entries WHERE goal_id = goals.id
    ORDER BY date DESC OFFSET ${RECENT_ENTRY_COUNT} LIMIT 1) AS older_entries_date,
  (SELECT coalesce(json_agg(entry ORDER BY date DESC), '[]') FROM (
    SELECT ${ENTRY_COLUMNS} FROM goal_entries WHERE goal_id = goals.id
    ORDER BY date DESC LIMIT ${RECENT_ENTRY_COUNT}) AS entry) AS entries`;

/** Returns null when the id is already stored. */
export function insertGoal(database, columns) {
  return database.queryRow(
    sql`INSERT INTO goals ${buildInsertValues(columns)} ON CONFLICT (id) DO NOTHING RETURNING ${GOAL_COLUMNS}`,
  );
}

export function updateGoal(database, goalId, columns) {
  return database.queryRow(
    sql`UPDATE goals SET ${buildAssignments(columns)} WHERE id = ${goalId} RETURNING ${GOAL_COLUMNS}`,
  );
}

export function findGoal(database, goalId) {
  return database.queryRow(sql`SELECT ${GOAL_COLUMNS} FROM goals WHERE id = ${goalId}`);
}

/** The goal's own columns, without the entries. */
export function findGoalSettings(database, goalId) {
  return database.queryRow(sql`SELECT patient_id, target, decimal_places, created_by FROM goals WHERE id = ${goalId}`);
}

export async function countActiveGoals(database, patientId) {
  return (await database.queryRow(sql`SELECT count(*) FROM goals WHERE patient_id = ${patientId} AND active`)).count;
}

/** An ended goal is listed only when it has entries. */
export async function listGoals(database, patientId, query) {
  const keyset = buildKeyset({ columns: [sql`created_at`, sql`id`] }, query);
  const rows = await database.queryRows(sql`
    SELECT ${GOAL_COLUMNS} FROM goals
    WHERE patient_id = ${patientId} AND (active OR EXISTS (SELECT FROM goal_entries WHERE goal_id = goals.id))
      ${keyset.condition}
    ${keyset.orderAndLimit}`);

  return buildPage(rows, query, ({ createdAt, id }) => [createdAt, id]);
}

export async function updateEntryTargets(database, { fromDate, goalId, target }) {
  await database.queryRow(
    sql`UPDATE goal_entries SET target = ${target} WHERE goal_id = ${goalId} AND date >= ${fromDate}`,
  );
}

/** Returns `{ isInserted }`, or null when that date already has this value. */
export function upsertGoalEntry(database, entry) {
  return database.queryRow(sql`
    INSERT INTO goal_entries ${buildInsertValues(entry)}
    ON CONFLICT (goal_id, date) DO UPDATE SET value = excluded.value, entered_offline = excluded.entered_offline
      WHERE goal_entries.value <> excluded.value
    RETURNING xmax = 0 AS is_inserted`);
}

export function findGoalEntry(database, { date, goalId }) {
  return database.queryRow(sql`SELECT ${ENTRY_COLUMNS} FROM goal_entries WHERE goal_id = ${goalId} AND date = ${date}`);
}

export async function listGoalEntries(database, goalId, query) {
  const keyset = buildKeyset({ columns: [sql`date`], isDescending: true }, query);
  const rows = await database.queryRows(sql`
    SELECT ${ENTRY_COLUMNS} FROM goal_entries
    WHERE goal_id = ${goalId} ${includeIf(query.to, sql`AND date <= ${query.to}`)} ${keyset.condition}
    ${keyset.orderAndLimit}`);

  return buildPage(rows, query, ({ date }) => [date]);
}
