import { buildAssignments, buildInsertValues, sql } from '../database/sql.js';
import { errors } from '../errors/index.js';

export const USER_COLUMNS = sql`
  users.id, users.role, users.status, users.email, users.display_name, users.dob, users.phone,
  users.patient_identifier, users.team_ids, users.is_admin, users.time_zone, users.created_at`;

/** The open invitation's expiry and email status, for a query over `users`. */
export const INVITATION_COLUMNS = sql`invitations.expires_at AS invitation_expires_at,
  invitations.email_status AS invitation_email_status`;

export const INVITATION_JOIN = sql`
  LEFT JOIN invitations ON invitations.user_id = users.id AND used_at IS NULL AND revoked_at IS NULL`;

/** A PatientSummary of openapi.yaml as one JSON column, for a query that joins `users AS patients`. */
export const PATIENT_SUMMARY = sql`json_build_object('id', patients.id, 'displayName', patients.display_name,
  'dob', patients.dob, 'patientIdentifier', patients.patient_identifier, 'status', patients.status)`;

function convertUniqueViolation(error) {
  if (error.constraint === 'users_email_key') {
    throw errors.emailTaken('email belongs to another user');
  }
  if (error.constraint === 'users_patient_identifier_key') {
    throw errors.identifierTaken('patientIdentifier belongs to another patient');
  }
  throw error;
}

export function insertTeam(database, team) {
  return database.queryRow(sql`INSERT INTO care_teams ${buildInsertValues(team)} RETURNING *`);
}

export function insertUser(database, { teamId, ...columns }, now) {
  const values = buildInsertValues({ ...columns, createdAt: now, teamIds: [teamId] });

  return database.queryRow(sql`INSERT INTO users ${values} RETURNING ${USER_COLUMNS}`).catch(convertUniqueViolation);
}

export function updateUser(database, userId, columns) {
  return database
    .queryRow(sql`UPDATE users SET ${buildAssignments(columns)} WHERE id = ${userId} RETURNING ${USER_COLUMNS}`)
    .catch(convertUniqueViolation);
}

export function findUser(database, userId) {
  return database.queryRow(
    sql`SELECT ${USER_COLUMNS}, ${INVITATION_COLUMNS} FROM users ${INVITATION_JOIN} WHERE users.id = ${userId}`,
  );
}

export function lockUser(transaction, userId) {
  return transaction.queryRow(sql`SELECT ${USER_COLUMNS} FROM users WHERE id = ${userId} FOR NO KEY UPDATE`);
}

export function lockInvitedUser(transaction, email) {
  return transaction.queryRow(
    sql`SELECT ${USER_COLUMNS} FROM users WHERE email = ${email} AND status = 'invited' FOR NO KEY UPDATE`,
  );
}

/** The user as they see themselves: with their teams and notification settings. */
export function findCurrentUser(database, userId) {
  return database.queryRow(sql`
    SELECT ${USER_COLUMNS}, notifies_letters, notifies_appointments, notifies_reminders,
      (SELECT json_agg(json_build_object('id', id, 'name', name, 'phone', phone, 'monitoringHours', monitoring_hours)
          ORDER BY array_position(users.team_ids, id))
        FROM care_teams WHERE id = ANY (users.team_ids)) AS teams
    FROM users WHERE id = ${userId}`);
}

export function findCredentials(database, email) {
  return database.queryRow(sql`SELECT id, role, password_hash FROM users WHERE email = ${email} AND status = 'active'`);
}

/** Serialises changes to these teams' admins; call it before the change and `assertTeamsHaveAdmin` after. */
export async function lockTeams(transaction, teamIds) {
  await transaction.queryRows(sql`SELECT FROM care_teams WHERE id = ANY (${teamIds}) ORDER BY id FOR NO KEY UPDATE`);
}

export async function assertTeamsHaveAdmin(transaction, teamIds) {
  const team = await transaction.queryRow(sql`
    SELECT id FROM care_teams
    WHERE id = ANY (${teamIds})
      AND NOT EXISTS (SELECT FROM users WHERE team_ids @> ARRAY[care_teams.id] AND is_admin AND status = 'active')`);

  if (team) {
    throw errors.lastAdmin(`team ${team.id} would have no active admin`);
  }
}
