import { buildKeyset, buildPage } from '../database/pagination.js';
import { buildAssignments, buildInsertValues, includeIf, sql } from '../database/sql.js';
import { errors } from '../errors/index.js';

async function attachMilestones(database, plans) {
  const milestones = await database.queryRows(sql`
    SELECT plan_id, id, day_offset, title, guidance, completed_at FROM recovery_milestones
    WHERE plan_id = ANY (${plans.map(({ id }) => id)}) ORDER BY day_offset, sort_index`);
  const plansById = new Map(plans.map((plan) => [plan.id, { ...plan, milestones: [] }]));

  for (const { planId, ...milestone } of milestones) {
    plansById.get(planId).milestones.push(milestone);
  }
  return [...plansById.values()];
}

export async function insertPlan(database, columns) {
  const plan = await database.queryRow(sql`
    INSERT INTO recovery_plans ${buildInsertValues(columns)}
    ON CONFLICT (patient_id) WHERE ended_at IS NULL DO NOTHING RETURNING id`);

  if (!plan) {
    throw errors.recoveryPlanExists(`patientId ${columns.patientId} has an active recovery plan`);
  }
  return plan.id;
}

export function updatePlan(database, planId, columns) {
  return database.queryRow(
    sql`UPDATE recovery_plans SET ${buildAssignments(columns)}, version = version + 1 WHERE id = ${planId}`,
  );
}

/** Locks the plan until the transaction ends, so that an edit and a tick apply one after the other. */
export async function lockPlan(transaction, planId) {
  const plans = await transaction.queryRows(sql`SELECT * FROM recovery_plans WHERE id = ${planId} FOR UPDATE`);

  return (await attachMilestones(transaction, plans))[0] ?? null;
}

export async function listPlans(database, patientId, query) {
  const keyset = buildKeyset({ columns: [sql`created_at`, sql`id`], isDescending: true }, query);
  const rows = await database.queryRows(sql`
    SELECT * FROM recovery_plans
    WHERE patient_id = ${patientId}
      ${includeIf(query.isActive !== undefined, sql`AND (ended_at IS NULL) = ${query.isActive}`)}
      ${keyset.condition}
    ${keyset.orderAndLimit}`);
  const { items, nextCursor } = buildPage(rows, query, ({ createdAt, id }) => [createdAt, id]);

  return { items: await attachMilestones(database, items), nextCursor };
}

/** Makes `milestones` the plan's milestones. completed_at is never written here, so an edit keeps every tick. */
export function replaceMilestones(database, planId, milestones) {
  const getValues = (key) => milestones.map((milestone) => milestone[key]);

  return database.queryRow(sql`
    WITH removed AS (DELETE FROM recovery_milestones WHERE plan_id = ${planId} AND id <> ALL (${getValues('id')}))
    INSERT INTO recovery_milestones (plan_id, id, sort_index, day_offset, title, guidance)
    SELECT ${planId}, * FROM unnest(
      ${getValues('id')}::uuid[], ${getValues('sortIndex')}::integer[], ${getValues('dayOffset')}::integer[],
      ${getValues('title')}::text[], ${getValues('guidance')}::text[])
    ON CONFLICT (id) DO UPDATE SET sort_index = excluded.sort_index, day_offset = excluded.day_offset,
      title = excluded.title, guidance = excluded.guidance`);
}

export function setMilestoneCompletion(database, milestoneId, completedAt) {
  return database.queryRow(sql`UPDATE recovery_milestones SET completed_at = ${completedAt} WHERE id = ${milestoneId}`);
}
