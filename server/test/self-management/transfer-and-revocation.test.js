import { expect, test } from 'vitest';

import { assignQuestionnaire, createQuestionnaire } from '../support/questionnaires.js';
import { assignPlan, createTemplate } from '../support/recovery.js';
import { createAssignedResource, createGoal, putDiaryEntry } from '../support/self-management.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

const LIST_NAMES = ['questionnaire-assignments', 'recovery-plans', 'resources', 'goals', 'diary-entries'];

async function createTransferredPatient() {
  const group = await server.createCareGroup();
  const { clinician: newClinician, team } = await server.createCareGroup();
  const resource = await createAssignedResource(group);

  await Promise.all([assignQuestionnaire(group), assignPlan(group), createGoal(group), putDiaryEntry(group.patient)]);
  await group.clinician.strictApi.post(`/patients/${group.patient.id}/transfer`, { teamId: team.id });
  return { ...group, newClinician, resource };
}

test.each(['patient', 'newClinician'])('a transfer keeps every list for the %s', async (role) => {
  const { patient, [role]: user } = await createTransferredPatient();

  const pages = await Promise.all(LIST_NAMES.map((name) => user.strictApi.get(`/patients/${patient.id}/${name}`)));

  expect(pages.map(({ items }) => items.length)).toEqual([1, 1, 1, 1, 1]);
});

test("the new team can read, and cannot edit, a resource from the previous team's library", async () => {
  const { newClinician, resource } = await createTransferredPatient();
  const path = `/resources/${resource.id}`;

  expect((await newClinician.api.get(path)).status).toBe(200);
  expect((await newClinician.api.put(path, { body: 'Use ice.', title: 'Swelling' })).status).toBe(404);
});

test.each([
  [
    'questionnaire-assignments',
    async (group) => ({ dueAt: new Date().toISOString(), questionnaireId: (await createQuestionnaire(group)).id }),
  ],
  ['recovery-plans', async (group) => ({ procedureDate: '2026-03-09', templateId: (await createTemplate(group)).id })],
])('refuses to add to the %s of a revoked patient', async (listName, createBody) => {
  const group = await server.createCareGroup();

  await group.clinician.strictApi.post(`/users/${group.patient.id}/revoke`);
  const response = await group.clinician.api.post(`/patients/${group.patient.id}/${listName}`, await createBody(group));

  expect(response.body.code).toBe('record_closed');
});
