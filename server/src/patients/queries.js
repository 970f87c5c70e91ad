import { buildKeyset, buildPage } from '../database/pagination.js';
import { empty, includeIf, sql } from '../database/sql.js';
import { removeSeparators } from '../typed-text.js';
import { INVITATION_COLUMNS, INVITATION_JOIN, USER_COLUMNS } from '../users/queries.js';

// Ignores case, accents and apostrophes, and treats a hyphen or comma as a space.
const foldName = (text) => sql`translate(lower(unaccent(${text})), '-,''.', '  ')`;

function buildSearchCondition(search) {
  const digits = removeSeparators(search);

  if (!search) {
    return empty;
  }
  if (/^\d{4}-\d\d-\d\d$/.test(search)) {
    return sql`AND dob = ${search}`;
  }
  if (/^\d+$/.test(digits)) {
    return sql`AND strpos(patient_identifier, ${digits}) > 0`;
  }
  return sql`AND NOT EXISTS (
    SELECT FROM regexp_split_to_table(${foldName(sql`${search}::text`)}, '[[:space:]]+') AS word
    WHERE strpos(${foldName(sql`display_name`)}, word) = 0)`;
}

export async function listPatients(database, teamIds, query) {
  const keyset = buildKeyset({ columns: [sql`display_name`, sql`users.id`] }, query);
  const rows = await database.queryRows(sql`
    SELECT ${USER_COLUMNS}, ${INVITATION_COLUMNS} FROM users ${INVITATION_JOIN}
    WHERE role = 'patient' AND team_ids && ${teamIds}
      ${includeIf(query.status, sql`AND status = ${query.status}`)}
      ${buildSearchCondition(query.search?.trim() ?? '')} ${keyset.condition}
    ${keyset.orderAndLimit}`);

  return buildPage(rows, query, (patient) => [patient.displayName, patient.id]);
}
