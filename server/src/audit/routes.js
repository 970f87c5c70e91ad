import { errors } from '../errors/index.js';
import { listAuditEntries } from './queries.js';
import { recordAuditEvent } from './record.js';

export function createAuditRoutes({ clock, database }) {
  return {
    async listAuditEvents({ actor, patient, query }, response) {
      if (actor.role === 'clinician') {
        if (!actor.isAdmin) {
          throw errors.forbidden('listAuditEvents requires the patient or an admin of their team');
        }
        // Not `x-audit`, which would also record a refused request as a view.
        await recordAuditEvent(database, {
          action: 'access_log.viewed',
          actor,
          now: clock.now(),
          patientId: patient.id,
        });
      }
      response.json(await listAuditEntries(database, patient.id, query));
    },
  };
}
