import { recordAuditEvent } from '../audit/record.js';
import { findActor } from '../auth/logins.js';
import { errors } from '../errors/index.js';
import { authorizePatientAccess } from './authorization.js';
import { getRoleCheck } from './rules.js';

/** Sets `request.actor`, enforces the operation's `x-access` and, on a `{patientId}` path, sets `request.patient`. */
export function createAccessGuard({ clock, database }, { operationId, 'x-access': access }) {
  if (access === 'public') {
    return [];
  }

  const hasRequiredRole = getRoleCheck(access);

  if (!hasRequiredRole) {
    throw new Error(`operationId ${operationId} has an unknown x-access value: ${access}`);
  }

  return async (request, _response, next) => {
    const accessToken = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const actor = accessToken && (await findActor(database, accessToken, clock.now()));

    if (!actor) {
      throw errors.unauthenticated('the Authorization header has no valid access token');
    }
    request.actor = actor;
    if (request.params.patientId) {
      request.patient = await authorizePatientAccess(database, actor, request.params.patientId);
    }
    if (!hasRequiredRole(actor)) {
      throw errors.forbidden(`${operationId} requires x-access ${access}`);
    }
    next();
  };
}

/** Records a clinician's view of `request.patient` before any of the record is sent. */
export function createViewAuditor({ clock, database }, action) {
  return async ({ actor, patient }, _response, next) => {
    if (actor.role === 'clinician') {
      await recordAuditEvent(database, { action, actor, now: clock.now(), patientId: patient.id });
    }
    next();
  };
}
