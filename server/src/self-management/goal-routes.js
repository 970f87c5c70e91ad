import { authorizePatientAccess } from '../access/authorization.js';
import { lockOpenRecord } from '../access/record-lock.js';
import { recordAuditEvent } from '../audit/record.js';
import { errors } from '../errors/index.js';
import {
  countActiveGoals,
  findGoal,
  findGoalEntry,
  findGoalSettings,
  insertGoal,
  listGoalEntries,
  listGoals,
  updateEntryTargets,
  updateGoal,
  upsertGoalEntry,
} from './goal-queries.js';
import { assertDecimalPlaces, assertEntryDate, MAX_ACTIVE_GOAL_COUNT, parseGoal } from './rules.js';

async function assertWithinGoalLimit(transaction, patientId) {
  if ((await countActiveGoals(transaction, patientId)) > MAX_ACTIVE_GOAL_COUNT) {
    throw errors.goalLimitReached(`the patient already has ${MAX_ACTIVE_GOAL_COUNT} active goals`);
  }
}

export function createGoalRoutes({ clock, config, database, events }) {
  const publishChange = (patient, goalId) => events.publishToRecord(patient, { goalId, type: 'goal.updated' });

  function recordAction(executor, action, { actor, patient }) {
    return recordAuditEvent(executor, { action, actor, now: clock.now(), patientId: patient.id });
  }

  async function authorizeGoalAccess(actor, goalId) {
    const goal = await findGoalSettings(database, goalId);

    return { goal, patient: await authorizePatientAccess(database, actor, goal?.patientId) };
  }

  return {
    async createGoal({ actor, body, patient }, response) {
      const content = { ...parseGoal(body), patientId: patient.id };
      const columns = { ...content, createdAt: clock.now(), createdBy: actor.id, id: body.id };
      const insertedGoal = await database.runTransaction(async (transaction) => {
        await lockOpenRecord(transaction, patient.id);

        const goal = await insertGoal(transaction, columns);

        if (goal) {
          await assertWithinGoalLimit(transaction, patient.id);
          await recordAction(transaction, 'self_management.created', { actor, patient });
        }
        return goal;
      });

      if (insertedGoal) {
        publishChange(patient, insertedGoal.id);
        response.status(201).json(insertedGoal);
        return;
      }

      const storedGoal = await findGoal(database, body.id);

      if (Object.entries(content).some(([key, value]) => storedGoal[key] !== value)) {
        throw errors.idConflict(`id ${body.id} belongs to a goal with other values`);
      }
      response.json(storedGoal);
    },

    async listGoals({ patient, query }, response) {
      response.json(await listGoals(database, patient.id, query));
    },

    async updateGoal({ actor, body: { active, label, target }, params: { goalId } }, response) {
      const { goal, patient } = await authorizeGoalAccess(actor, goalId);

      if (actor.role === 'patient' && goal.createdBy !== actor.id) {
        throw errors.goalSetByTeam(`goalId ${goalId} was created by a clinician`);
      }

      const updatedGoal = await database.runTransaction(async (transaction) => {
        const { timeZone } = await lockOpenRecord(transaction, patient.id);

        if (target !== undefined) {
          const fromDate = clock.now().toLocaleDateString('sv-SE', { timeZone: timeZone ?? config.clinicTimeZone });

          assertDecimalPlaces('target', target, goal.decimalPlaces);
          await updateEntryTargets(transaction, { fromDate, goalId, target });
        }

        const changedGoal = await updateGoal(transaction, goalId, { active, label: label?.trim(), target });

        await assertWithinGoalLimit(transaction, patient.id);
        await recordAction(transaction, 'self_management.updated', { actor, patient });
        return changedGoal;
      });

      publishChange(patient, updatedGoal.id);
      response.json(updatedGoal);
    },

    // An ended goal still accepts an entry, which may have been queued before it ended.
    async saveGoalEntry({ actor, body: { enteredOffline = false, value }, params: { date, goalId } }, response) {
      const { goal, patient } = await authorizeGoalAccess(actor, goalId);

      assertEntryDate(date, clock.now());
      assertDecimalPlaces('value', value, goal.decimalPlaces);

      const { change, entry } = await database.runTransaction(async (transaction) => {
        const upsert = await upsertGoalEntry(transaction, { date, enteredOffline, goalId, target: goal.target, value });

        if (upsert) {
          await recordAction(transaction, 'self_management.updated', { actor, patient });
        }
        return { change: upsert, entry: await findGoalEntry(transaction, { date, goalId }) };
      });

      if (change) {
        publishChange(patient, goalId);
      }
      response.status(change?.isInserted ? 201 : 200).json(entry);
    },

    async listGoalEntries({ actor, params: { goalId }, query }, response) {
      const { patient } = await authorizeGoalAccess(actor, goalId);

      if (actor.role === 'clinician') {
        await recordAction(database, 'self_management.viewed', { actor, patient });
      }
      response.json(await listGoalEntries(database, goalId, query));
    },
  };
}
