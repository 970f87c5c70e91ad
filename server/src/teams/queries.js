import { buildKeyset, buildPage } from '../database/pagination.js';
import { buildAssignments, sql } from '../database/sql.js';
import { INVITATION_COLUMNS, INVITATION_JOIN, USER_COLUMNS } from '../users/queries.js';

export async function listTeams(database, query) {
  const keyset = buildKeyset({ columns: [sql`name`, sql`id`] }, query);
  const rows = await database.queryRows(
    sql`SELECT * FROM care_teams WHERE true ${keyset.condition} ${keyset.orderAndLimit}`,
  );

  return buildPage(rows, query, (team) => [team.name, team.id]);
}

export function listTeamsById(database, teamIds) {
  return database.queryRows(sql`SELECT * FROM care_teams WHERE id = ANY (${teamIds}) ORDER BY name, id`);
}

export function updateTeam(database, teamId, columns) {
  return database.queryRow(sql`UPDATE care_teams SET ${buildAssignments(columns)} WHERE id = ${teamId} RETURNING *`);
}

export async function listClinicians(database, teamId, query) {
  const keyset = buildKeyset({ columns: [sql`display_name`, sql`users.id`] }, query);
  const rows = await database.queryRows(sql`
    SELECT ${USER_COLUMNS}, ${INVITATION_COLUMNS} FROM users ${INVITATION_JOIN}
    WHERE role = 'clinician' AND team_ids @> ARRAY[${teamId}::uuid] ${keyset.condition} ${keyset.orderAndLimit}`);

  return buildPage(rows, query, (clinician) => [clinician.displayName, clinician.id]);
}

export async function hasActiveClinician(database, teamId) {
  const clinician = await database.queryRow(sql`
    SELECT id FROM users WHERE team_ids @> ARRAY[${teamId}::uuid] AND role = 'clinician' AND status = 'active' LIMIT 1`);

  return clinician !== null;
}
