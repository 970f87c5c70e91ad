const ROLE_CHECKS = {
  admin: (actor) => actor.isAdmin,
  clinician: (actor) => actor.role === 'clinician',
  patient: (actor) => actor.role === 'patient',
  user: () => true,
};

/** Returns the predicate for an `x-access` value of openapi.yaml, or undefined for an unknown value. */
export function getRoleCheck(access) {
  return ROLE_CHECKS[access];
}

export function sharesTeam(actor, user) {
  return actor.teamIds.some((teamId) => user.teamIds.includes(teamId));
}

/** The one authorisation check for a patient's record: REST, files and WebSocket events. */
export function canAccessPatient(actor, patient) {
  return actor.role === 'patient' ? actor.id === patient.id : sharesTeam(actor, patient);
}
