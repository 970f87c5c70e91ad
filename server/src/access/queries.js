import { buildActorSelect } from '../auth/logins.js';
import { sql } from '../database/sql.js';

const ID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

// Authorisation precedes validation, so `patientId` can be any text.
function buildPatientColumn(patientId) {
  return sql`(
    SELECT json_build_object('id', id, 'status', status, 'teamIds', team_ids) FROM users
    WHERE id = ${ID_PATTERN.test(patientId) ? patientId : null} AND role = 'patient') AS patient`;
}

export async function findPatientScope(database, patientId) {
  return (await database.queryRow(sql`SELECT ${buildPatientColumn(patientId)}`)).patient;
}

/** Returns `{ actor, patient }` in one round trip, or null when the token is not valid. `patient` can be null. */
export function findActorAndPatient(database, { accessToken, now, patientId }) {
  return database.queryRow(
    sql`SELECT actor, ${buildPatientColumn(patientId)} FROM (${buildActorSelect(accessToken, now)}) AS login`,
  );
}
