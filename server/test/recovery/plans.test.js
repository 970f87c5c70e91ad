import { describe, expect, test } from 'vitest';

import { assignPlan, buildMilestones, createTemplate, listPlans, tickMilestone } from '../support/recovery.js';
import { setUpTestServer } from '../support/test-server.js';
import { openAuthenticatedSocket } from '../support/test-socket.js';

const server = setUpTestServer();

const TICK_TIME = '2026-03-02T09:00:00.000Z';

async function createRecoveringPatient(fields) {
  const group = await server.createCareGroup();

  return { ...group, plan: await assignPlan(group, fields) };
}

function editPlan(clinician, { id, milestones, procedureDate, procedureName, version }, editMilestones = (all) => all) {
  const definitions = milestones.map(({ completedAt: _completedAt, ...definition }) => definition);

  return clinician.api.put(`/recovery-plans/${id}`, {
    milestones: editMilestones(definitions),
    procedureDate,
    procedureName,
    version,
  });
}

const endPlan = (clinician, { id }) => clinician.api.post(`/recovery-plans/${id}/end`);

describe('assignment', () => {
  test('orders milestones by day, with preparation first', async () => {
    const milestones = [7, -3, 0].map((dayOffset) => ({ dayOffset, title: 'Step' }));
    const { plan } = await createRecoveringPatient({ milestones });

    expect(plan.milestones.map(({ dayOffset }) => dayOffset)).toEqual([-3, 0, 7]);
  });

  test('keeps the procedure date as a calendar date', async () => {
    const { plan } = await createRecoveringPatient({ procedureDate: '2027-06-01' });

    expect(plan.procedureDate).toBe('2027-06-01');
  });

  test('stores one plan when two are assigned at once', async () => {
    const group = await server.createCareGroup();
    const template = await createTemplate(group);

    await Promise.allSettled([assignPlan(group, { template }), assignPlan(group, { template })]);

    expect(await listPlans(group.patient)).toHaveLength(1);
  });

  test('allows a new plan once the active one has ended, and keeps the old one', async () => {
    const group = await createRecoveringPatient();

    await endPlan(group.clinician, group.plan);

    const newPlan = await assignPlan(group);

    expect(await listPlans(group.patient, group.patient, '?isActive=true')).toEqual([newPlan]);
    expect(await listPlans(group.clinician, group.patient)).toHaveLength(2);
  });

  test('is unaffected by deleting its template', async () => {
    const group = await server.createCareGroup();
    const template = await createTemplate(group);
    const plan = await assignPlan(group, { template });

    await group.clinician.strictApi.delete(`/recovery-templates/${template.id}`);

    expect(await listPlans(group.patient)).toEqual([plan]);
  });

  test("refuses another team's template", async () => {
    const template = await createTemplate(await server.createCareGroup());

    await expect(assignPlan(await server.createCareGroup(), { template })).rejects.toThrow('404');
  });
});

describe('tick', () => {
  test('keeps the time at which it was queued', async () => {
    const { patient, plan } = await createRecoveringPatient();

    expect((await tickMilestone(patient, plan, 0, TICK_TIME)).body.milestones[0].completedAt).toBe(TICK_TIME);
  });

  test('stores a future time as the time of receipt', async () => {
    const { patient, plan } = await createRecoveringPatient();

    server.clock.setTime(TICK_TIME);

    const { body } = await tickMilestone(patient, plan, 0, '2099-01-01T00:00:00Z');

    expect(body.milestones[0].completedAt).toBe(TICK_TIME);
  });

  test('is reversible', async () => {
    const { patient, plan } = await createRecoveringPatient();

    await tickMilestone(patient, plan, 0);

    expect((await tickMilestone(patient, plan, 0, null)).body).toEqual(plan);
  });

  test('sends no second event for a replay', async () => {
    const { clinician, patient, plan, team } = await createRecoveringPatient();
    const socket = await openAuthenticatedSocket(server, clinician);

    await tickMilestone(patient, plan, 0);
    await tickMilestone(patient, plan, 0);
    await createTemplate({ clinician, team });
    await socket.waitForFrame('library.updated');

    expect(socket.listFrames('recovery.updated')).toHaveLength(1);
  });

  test('of a removed milestone is refused with the cause', async () => {
    const { clinician, patient, plan } = await createRecoveringPatient();

    await editPlan(clinician, plan, (milestones) => milestones.slice(1));

    expect((await tickMilestone(patient, plan, 0)).body.code).toBe('milestone_removed');
  });

  test('is refused for another patient', async () => {
    const { plan, team } = await createRecoveringPatient();

    expect((await tickMilestone(await server.createPatient(team), plan, 0)).status).toBe(404);
  });
});

describe('edit', () => {
  test('keeps a tick that arrived while the form was open', async () => {
    const { clinician, patient, plan } = await createRecoveringPatient();

    await tickMilestone(patient, plan, 0, TICK_TIME);

    const { body } = await editPlan(clinician, plan, ([first, second]) => [
      { ...first, dayOffset: 30, title: 'Moved' },
      second,
      { dayOffset: 1, title: 'Added' },
    ]);

    expect(body.milestones.map(({ completedAt, title }) => [title, completedAt])).toEqual([
      ['Added', null],
      ['Step 2', null],
      ['Moved', TICK_TIME],
    ]);
  });

  test('refuses a stale version', async () => {
    const { clinician, plan } = await createRecoveringPatient();

    await editPlan(clinician, plan);

    expect((await editPlan(clinician, plan)).body.code).toBe('recovery_plan_changed');
  });

  test("refuses the id of another plan's milestone", async () => {
    const { plan: otherPlan } = await createRecoveringPatient();
    const { clinician, plan } = await createRecoveringPatient();

    expect((await editPlan(clinician, { ...plan, milestones: otherPlan.milestones })).status).toBe(400);
  });

  test('refuses more than 100 milestones and names the limit', async () => {
    const { clinician, plan } = await createRecoveringPatient();

    expect((await editPlan(clinician, plan, () => buildMilestones(101))).body.fields.milestones).toContain('100');
  });

  test('refuses an ended plan', async () => {
    const { clinician, plan } = await createRecoveringPatient();

    await endPlan(clinician, plan);

    expect((await editPlan(clinician, plan)).body.code).toBe('recovery_plan_ended');
  });

  test('of a template refuses a stale version', async () => {
    const group = await server.createCareGroup();
    const { id, milestones, version } = await createTemplate(group);
    const renameTemplate = (procedureName) =>
      group.clinician.api.put(`/recovery-templates/${id}`, { milestones, procedureName, version });

    expect((await renameTemplate('First')).body.procedureName).toBe('First');
    expect((await renameTemplate('Second')).status).toBe(409);
  });
});
