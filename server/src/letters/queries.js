import { buildKeyset, buildPage } from '../database/pagination.js';
import { buildInsertValues, includeIf, sql } from '../database/sql.js';
import { buildFileSummary } from '../files/queries.js';

/** The reason for a withdrawal is for the care team, so it is not selected for a patient. */
function buildLetterColumns(actor, { omitBody = false } = {}) {
  return sql`
    id, patient_id, author_id, author_name, team_name, kind, title, has_attachment, sent_at, read_at, withdrawn_at,
    ${buildFileSummary(sql`letters.file_id`)} AS file,
    CASE WHEN has_attachment THEN '/api/v1/letters/' || id || '/pdf' END AS file_url
    ${includeIf(!omitBody, sql`, body`)}
    ${includeIf(
      actor.role === 'clinician',
      sql`, withdrawal_reason, (SELECT display_name FROM users WHERE users.id = withdrawn_by) AS withdrawn_by_name`,
    )}`;
}

/** Returns null when the id is already stored. */
export function insertLetter(database, actor, letter) {
  return database.queryRow(sql`
    INSERT INTO letters ${buildInsertValues(letter)} ON CONFLICT (id) DO NOTHING RETURNING ${buildLetterColumns(actor)}`);
}

export function findLetter(database, actor, letterId) {
  return database.queryRow(sql`SELECT ${buildLetterColumns(actor)} FROM letters WHERE id = ${letterId}`);
}

export async function countUnreadLetters(database, patientId) {
  const { unreadCount } = await database.queryRow(sql`
    SELECT count(*) AS unread_count FROM letters
    WHERE patient_id = ${patientId} AND read_at IS NULL AND withdrawn_at IS NULL`);

  return unreadCount;
}

export async function listLetters(database, actor, patientId, query) {
  const keyset = buildKeyset({ columns: [sql`sent_at`, sql`id`], isDescending: true }, query);
  const rows = await database.queryRows(sql`
    SELECT ${buildLetterColumns(actor, query)} FROM letters
    WHERE patient_id = ${patientId} ${includeIf(actor.role === 'patient', sql`AND withdrawn_at IS NULL`)}
      ${keyset.condition}
    ${keyset.orderAndLimit}`);

  return buildPage(rows, query, (letter) => [letter.sentAt, letter.id]);
}

/** Returns null when the letter is already read. */
export function markLetterRead(database, letterId, now) {
  return database.queryRow(
    sql`UPDATE letters SET read_at = ${now} WHERE id = ${letterId} AND read_at IS NULL RETURNING id`,
  );
}

/** Returns null when the letter is already withdrawn. */
export function withdrawLetter(database, actor, { letterId, now, reason }) {
  return database.queryRow(sql`
    UPDATE letters SET withdrawn_at = ${now}, withdrawn_by = ${actor.id}, withdrawal_reason = ${reason}
    WHERE id = ${letterId} AND withdrawn_at IS NULL RETURNING id`);
}

/** The author's name, and the first of the patient's teams that the author belongs to. */
export async function findSender(database, actor, patient) {
  const teamId = patient.teamIds.find((id) => actor.teamIds.includes(id));
  const team = await database.queryRow(sql`SELECT name, phone FROM care_teams WHERE id = ${teamId}`);

  return { authorName: actor.displayName, teamId, teamName: team.name, teamPhone: team.phone };
}

export function upsertDevice(database, device) {
  return database.queryRow(sql`
    INSERT INTO devices ${buildInsertValues(device)}
    ON CONFLICT (login_id) DO UPDATE SET push_interest_id = excluded.push_interest_id, platform = excluded.platform
    RETURNING user_id, push_interest_id, platform`);
}
