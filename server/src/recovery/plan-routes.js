import { authorizePatientAccess } from '../access/authorization.js';
import { lockOpenRecord } from '../access/record-lock.js';
import { recordAuditEvent } from '../audit/record.js';
import { errors } from '../errors/index.js';
import {
  insertPlan,
  listPlans,
  lockPlan,
  replaceMilestones,
  setMilestoneCompletion,
  updatePlan,
} from './plan-queries.js';
import { assertEditable, parsePlanMilestones, resolveCompletedAt } from './rules.js';
import { findAuthorizedTemplate } from './template-routes.js';

export function createPlanRoutes({ clock, database, events }) {
  const publishChange = (patient, plan) =>
    events.publishToRecord(patient, { planId: plan.id, type: 'recovery.updated' });

  /** Runs `change(transaction, plan, now)` on the locked plan. It resolves to its audit action, or null for a replay. */
  async function changePlan({ actor, params: { planId } }, change) {
    const now = clock.now();
    const result = await database.runTransaction(async (transaction) => {
      const storedPlan = await lockPlan(transaction, planId);
      const patient = await authorizePatientAccess(transaction, actor, storedPlan?.patientId);
      const action = await change(transaction, storedPlan, now);

      if (!action) {
        return { plan: storedPlan };
      }
      await recordAuditEvent(transaction, { action, actor, now, patientId: patient.id });
      return { isChanged: true, patient, plan: await lockPlan(transaction, planId) };
    });

    if (result.isChanged) {
      publishChange(result.patient, result.plan);
    }
    return result.plan;
  }

  return {
    async createRecoveryPlan({ actor, body, patient }, response) {
      const now = clock.now();
      const template = await findAuthorizedTemplate(database, actor, body.templateId);
      const milestones = parsePlanMilestones(template.milestones);
      const plan = await database.runTransaction(async (transaction) => {
        await lockOpenRecord(transaction, patient.id);

        const planId = await insertPlan(transaction, {
          createdAt: now,
          patientId: patient.id,
          procedureDate: body.procedureDate,
          procedureName: template.procedureName,
        });

        await replaceMilestones(transaction, planId, milestones);
        await recordAuditEvent(transaction, { action: 'recovery.assigned', actor, now, patientId: patient.id });
        return lockPlan(transaction, planId);
      });

      publishChange(patient, plan);
      response.status(201).json(plan);
    },

    async listRecoveryPlans({ patient, query }, response) {
      response.json(await listPlans(database, patient.id, query));
    },

    async updateRecoveryPlan(request, response) {
      const { milestones, procedureDate, procedureName, version } = request.body;
      const editPlan = async (transaction, plan) => {
        assertEditable(plan, version);
        await replaceMilestones(transaction, plan.id, parsePlanMilestones(milestones, plan.milestones));
        await updatePlan(transaction, plan.id, { procedureDate, procedureName: procedureName.trim() });
        return 'recovery.edited';
      };

      response.json(await changePlan(request, editPlan));
    },

    async endRecoveryPlan(request, response) {
      const endPlan = async (transaction, plan, now) => {
        if (plan.endedAt) {
          return null;
        }
        await updatePlan(transaction, plan.id, { endedAt: now });
        return 'recovery.ended';
      };

      response.json(await changePlan(request, endPlan));
    },

    async setMilestoneCompletion(request, response) {
      const { completedAt } = request.body;
      const milestoneId = request.params.milestoneId.toLowerCase();
      const tickMilestone = async (transaction, plan, now) => {
        const milestone = plan.milestones.find(({ id }) => id === milestoneId);

        if (!milestone) {
          throw errors.milestoneRemoved(`milestoneId ${milestoneId} is not a milestone of planId ${plan.id}`);
        }
        if (Boolean(milestone.completedAt) === Boolean(completedAt)) {
          return null;
        }
        await setMilestoneCompletion(transaction, milestoneId, resolveCompletedAt(completedAt, now));
        return completedAt ? 'recovery.ticked' : 'recovery.unticked';
      };

      response.json(await changePlan(request, tickMilestone));
    },
  };
}
