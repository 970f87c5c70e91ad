import { lockOpenRecord } from '../access/record-lock.js';
import { recordAuditEvent } from '../audit/record.js';
import { errors } from '../errors/index.js';
import {
  deleteAssignment,
  insertAssignments,
  listAssignedResources,
  lockLibraryResources,
  markAssignmentOpened,
} from './assignment-queries.js';
import { MAX_ASSIGNED_RESOURCE_COUNT } from './rules.js';

export function createAssignmentRoutes({ clock, database, events }) {
  const publishChange = (patient) => events.publishToRecord(patient, { type: 'resource.updated' });

  /** `changeAssignment` resolves to null when there was nothing to change, which makes the handler idempotent. */
  function createChangeHandler(changeAssignment, action) {
    return async ({ actor, params: { resourceId }, patient }, response) => {
      const change = { action, actor, now: clock.now(), patientId: patient.id, resourceId };
      const isChanged = await database.runTransaction(async (transaction) => {
        const assignment = await changeAssignment(transaction, change);

        if (assignment) {
          await recordAuditEvent(transaction, change);
        }
        return assignment !== null;
      });

      if (isChanged) {
        publishChange(patient);
      }
      response.status(204).end();
    };
  }

  return {
    async assignResources({ actor, body, patient }, response) {
      const resourceIds = [...new Set(body.resourceIds.map((id) => id.toLowerCase()))];
      const change = { actor, now: clock.now(), patientId: patient.id };
      const items = await database.runTransaction(async (transaction) => {
        await lockOpenRecord(transaction, patient.id);
        if ((await lockLibraryResources(transaction, resourceIds, actor.teamIds)).length < resourceIds.length) {
          throw errors.resourceUnavailable('resourceIds contains an id that is not in a library of this user');
        }
        if ((await insertAssignments(transaction, { ...change, resourceIds })).length > 0) {
          await recordAuditEvent(transaction, { ...change, action: 'self_management.assigned' });
        }

        const resources = await listAssignedResources(transaction, patient.id);

        if (resources.length > MAX_ASSIGNED_RESOURCE_COUNT) {
          throw errors.resourceLimitReached(`${resources.length} resources exceed ${MAX_ASSIGNED_RESOURCE_COUNT}`);
        }
        return resources;
      });

      publishChange(patient);
      response.status(201).json({ items, nextCursor: null });
    },

    async listAssignedResources({ patient }, response) {
      response.json({ items: await listAssignedResources(database, patient.id), nextCursor: null });
    },

    markResourceOpened: createChangeHandler(markAssignmentOpened, 'self_management.opened'),
    unassignResource: createChangeHandler(deleteAssignment, 'self_management.withdrawn'),
  };
}
