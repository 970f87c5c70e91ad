import { errors } from '../errors/index.js';
import { findPatientScope } from './queries.js';
import { canAccessPatient } from './rules.js';

/** Returns `patient`, or throws 404 when it is null or outside the actor's scope. */
export function requirePatientAccess(actor, patient) {
  if (!patient || !canAccessPatient(actor, patient)) {
    throw errors.notFound('the record does not exist or is outside the scope of this user');
  }
  return patient;
}

/**
 * Returns the patient's `{ id, status, teamIds }`, or throws 404 when the patient is outside the actor's scope.
 * Pass `record?.patientId` for a record found by its own id: a missing record then gets the same 404.
 */
export async function authorizePatientAccess(database, actor, patientId) {
  return requirePatientAccess(actor, await findPatientScope(database, patientId));
}

/** Throws 404 unless the actor belongs to the team. Pass `record?.teamId` for a record found by its own id. */
export function authorizeTeamAccess(actor, teamId) {
  if (!actor.teamIds.includes(teamId?.toLowerCase())) {
    throw errors.notFound('the record does not exist or belongs to a team that this user is not in');
  }
}

/** The teams that a list's optional `teamId` filter selects: that team, or else all of the actor's. */
export function authorizeTeamFilter(actor, teamId) {
  if (!teamId) {
    return actor.teamIds;
  }
  authorizeTeamAccess(actor, teamId);
  return [teamId];
}
