import { authorizeTeamAccess, authorizeTeamFilter } from '../access/authorization.js';
import { recordAuditEvent } from '../audit/record.js';
import { errors } from '../errors/index.js';
import { attachFile, deleteFile, findFile } from '../files/queries.js';
import { sendPdf } from '../files/send-pdf.js';
import { listAssignedPatients } from './assignment-queries.js';
import {
  deleteResource,
  findReadableResource,
  insertResource,
  listResources,
  lockResource,
  updateResource,
} from './library-queries.js';
import { parseResourceContent } from './rules.js';

async function requireReadableResource(database, actor, resourceId) {
  const resource = await findReadableResource(database, actor, resourceId);

  if (!resource) {
    throw errors.notFound('the resource does not exist or is outside the scope of this user');
  }
  return resource;
}

async function lockAuthorizedResource(transaction, actor, resourceId) {
  const resource = await lockResource(transaction, resourceId);

  authorizeTeamAccess(actor, resource?.teamId);
  return resource;
}

export function createLibraryRoutes({ clock, database, events }) {
  function publishChange({ teamId }, patients = []) {
    events.publishToTeams([teamId], { type: 'library.updated' });
    patients.forEach((patient) => events.publishToRecord(patient, { type: 'resource.updated' }));
  }

  return {
    async createResource({ actor, body }, response) {
      const { kind, teamId } = body;

      authorizeTeamAccess(actor, teamId);

      const content = parseResourceContent(kind, body);
      const resource = await database.runTransaction(async (transaction) => {
        if (content.fileId) {
          await attachFile(transaction, content.fileId, [teamId]);
        }
        return insertResource(transaction, { ...content, kind, teamId, updatedAt: clock.now() });
      });

      publishChange(resource);
      response.status(201).json(resource);
    },

    async listResources({ actor, query }, response) {
      response.json(await listResources(database, authorizeTeamFilter(actor, query.teamId), query));
    },

    async getResource({ actor, params }, response) {
      response.json(await requireReadableResource(database, actor, params.resourceId));
    },

    async getResourcePdf({ actor, params, query }, response) {
      const resource = await requireReadableResource(database, actor, params.resourceId);
      const fileId = resource.file?.id;
      const isCurrent = fileId && (query.fileId?.toLowerCase() ?? fileId) === fileId;
      const file = isCurrent && (await findFile(database, fileId));

      if (!file) {
        throw errors.notFound(`resourceId ${resource.id} has no PDF, or its PDF is not fileId ${query.fileId}`);
      }
      sendPdf(response, { content: file.content, fileName: resource.title });
    },

    async updateResource({ actor, body, params: { resourceId } }, response) {
      const resource = await database.runTransaction(async (transaction) => {
        const { fileId, kind, teamId, version } = await lockAuthorizedResource(transaction, actor, resourceId);

        if (body.version && body.version !== version) {
          throw errors.resourceChanged(`version ${body.version} is not the stored version ${version}`);
        }

        const content = parseResourceContent(kind, body);
        const isFileReplaced = content.fileId !== fileId;

        if (isFileReplaced) {
          await attachFile(transaction, content.fileId, [teamId]);
        }

        const updatedResource = await updateResource(transaction, resourceId, { ...content, updatedAt: clock.now() });

        if (isFileReplaced) {
          await deleteFile(transaction, fileId);
        }
        return updatedResource;
      });

      publishChange(resource, await listAssignedPatients(database, resourceId));
      response.json(resource);
    },

    async removeResource({ actor, params: { resourceId } }, response) {
      const auditEvent = { action: 'self_management.withdrawn', actor, now: clock.now() };
      const removal = await database.runTransaction(async (transaction) => {
        const resource = await lockAuthorizedResource(transaction, actor, resourceId);
        const patients = await listAssignedPatients(transaction, resourceId);

        await deleteResource(transaction, resourceId);
        await deleteFile(transaction, resource.fileId);
        for (const patient of patients) {
          await recordAuditEvent(transaction, { ...auditEvent, patientId: patient.id });
        }
        return { patients, resource };
      });

      publishChange(removal.resource, removal.patients);
      response.status(204).end();
    },
  };
}
