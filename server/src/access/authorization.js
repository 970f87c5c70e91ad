import { sql } from '../database/sql.js';
import { errors } from '../errors/index.js';
import { canAccessPatient } from './rules.js';

const ID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

async function findPatientScope(database, actor, patientId) {
  if (actor.role === 'patient' && actor.id === patientId) {
    return { id: actor.id, status: 'active', teamIds: actor.teamIds };
  }
  if (!ID_PATTERN.test(patientId)) {
    return null;
  }
  return database.queryRow(sql`SELECT id, status, team_ids FROM users WHERE id = ${patientId} AND role = 'patient'`);
}

/**
 * Returns the patient's `{ id, status, teamIds }`, or throws 404 when the patient is outside the actor's scope.
 * Pass `record?.patientId` for a record found by its own id: a missing record then gets the same 404.
 */
export async function authorizePatientAccess(database, actor, patientId) {
  const patient = await findPatientScope(database, actor, patientId);

  if (!patient || !canAccessPatient(actor, patient)) {
    throw errors.notFound('the record does not exist or is outside the scope of this user');
  }
  return patient;
}

/** Throws 404 unless the actor belongs to the team. Pass `record?.teamId` for a record found by its own id. */
export function authorizeTeamAccess(actor, teamId) {
  if (!actor.teamIds.includes(teamId?.toLowerCase())) {
    throw errors.notFound('the record does not exist or belongs to a team that this user is not in');
  }
}
