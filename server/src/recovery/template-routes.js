import { authorizeTeamAccess, authorizeTeamFilter } from '../access/authorization.js';
import { errors } from '../errors/index.js';
import { parseTemplateMilestones } from './rules.js';
import { deleteTemplate, findTemplate, insertTemplate, listTemplates, updateTemplate } from './template-queries.js';

function buildColumns({ milestones, procedureName }, now) {
  return {
    milestones: JSON.stringify(parseTemplateMilestones(milestones)),
    procedureName: procedureName.trim(),
    updatedAt: now,
  };
}

export async function findAuthorizedTemplate(database, actor, templateId) {
  const template = await findTemplate(database, templateId);

  authorizeTeamAccess(actor, template?.teamId);
  return template;
}

export function createTemplateRoutes({ clock, database, events }) {
  const publishChange = ({ teamId }) => events.publishToTeams([teamId], { type: 'library.updated' });

  return {
    async createRecoveryTemplate({ actor, body }, response) {
      authorizeTeamAccess(actor, body.teamId);

      const template = await insertTemplate(database, { ...buildColumns(body, clock.now()), teamId: body.teamId });

      publishChange(template);
      response.status(201).json(template);
    },

    async listRecoveryTemplates({ actor, query }, response) {
      response.json(await listTemplates(database, authorizeTeamFilter(actor, query.teamId), query));
    },

    async getRecoveryTemplate({ actor, params }, response) {
      response.json(await findAuthorizedTemplate(database, actor, params.templateId));
    },

    async updateRecoveryTemplate({ actor, body, params: { templateId } }, response) {
      await findAuthorizedTemplate(database, actor, templateId);

      const target = { expectedVersion: body.version, templateId };
      const template = await updateTemplate(database, target, buildColumns(body, clock.now()));

      if (!template) {
        throw errors.recoveryPlanChanged(`version ${body.version} is not the stored version`);
      }
      publishChange(template);
      response.json(template);
    },

    async deleteRecoveryTemplate({ actor, params }, response) {
      const template = await findAuthorizedTemplate(database, actor, params.templateId);

      await deleteTemplate(database, template.id);
      publishChange(template);
      response.status(204).end();
    },
  };
}
