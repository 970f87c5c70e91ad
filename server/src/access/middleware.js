import { createViewRecorder } from '../audit/record.js';
import { errors } from '../errors/index.js';
import { requirePatientAccess } from './authorization.js';
import { findActorAndPatient } from './queries.js';
import { getRoleCheck } from './rules.js';

/**
 * Sets `request.actor`, applies `limitUserRate`, enforces the operation's `x-access` and, on a `{patientId}` path, sets
 * `request.patient`.
 */
export function createAccessGuard({ clock, database, limitUserRate }, { operationId, 'x-access': access }) {
  if (access === 'public') {
    return [];
  }

  const hasRequiredRole = getRoleCheck(access);

  if (!hasRequiredRole) {
    throw new Error(`operationId ${operationId} has an unknown x-access value: ${access}`);
  }

  return async (request, _response, next) => {
    const accessToken = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const { patientId } = request.params;
    const scope = accessToken && (await findActorAndPatient(database, { accessToken, now: clock.now(), patientId }));

    if (!scope) {
      throw errors.unauthenticated('the Authorization header has no valid access token');
    }
    request.actor = scope.actor;
    await limitUserRate(scope.actor.id);
    if (patientId) {
      request.patient = requirePatientAccess(scope.actor, scope.patient);
    }
    if (!hasRequiredRole(scope.actor)) {
      throw errors.forbidden(`${operationId} requires x-access ${access}`);
    }
    next();
  };
}

/** Records a clinician's view of `request.patient` before any of the record is sent. */
export function createViewAuditor({ clock, database }, action) {
  const recordView = createViewRecorder(database);

  return async ({ actor, patient }, _response, next) => {
    if (actor.role === 'clinician') {
      await recordView({ action, actor, now: clock.now(), patientId: patient.id });
    }
    next();
  };
}
