import { randomUUID } from 'node:crypto';

const ARTICLE = { body: 'Rest with your leg raised.', kind: 'article', title: 'Swelling' };
export const STEPS_GOAL = { label: 'Daily steps', target: 2000, unit: 'steps' };
export const DIARY_ENTRY = { date: '2026-03-09', severity: 4, symptoms: ['Pain'], text: 'Stiff this morning' };

export function postResource({ clinician, team }, content) {
  return clinician.api.post('/resources', { ...ARTICLE, teamId: team.id, ...content });
}

export async function createResource(group, content) {
  return (await postResource(group, content)).body;
}

export function assignResources({ clinician, patient }, resources) {
  return clinician.api.post(`/patients/${patient.id}/resources`, { resourceIds: resources.map(({ id }) => id) });
}

export async function createAssignedResource(group, content) {
  const resource = await createResource(group, content);

  await assignResources(group, [resource]);
  return resource;
}

export function createGoal({ clinician, patient }, content) {
  return clinician.strictApi.post(`/patients/${patient.id}/goals`, { ...STEPS_GOAL, ...content });
}

export function putDiaryEntry(patient, content, entryId = randomUUID()) {
  return patient.api.put(`/patients/${patient.id}/diary-entries/${entryId}`, { ...DIARY_ENTRY, ...content });
}

/** The first page of `listName` (resources, goals or diary-entries), as the patient sees it. */
export async function listOwnItems(patient, listName) {
  return (await patient.strictApi.get(`/patients/${patient.id}/${listName}`)).items;
}
