import { expect, test } from 'vitest';

import { uploadSamplePdf } from '../../dev/sample-pdf.js';
import { failAuditInserts } from '../support/audit-faults.js';
import { assignResources, createAssignedResource, createResource, listOwnItems } from '../support/self-management.js';
import { setUpTestServer } from '../support/test-server.js';
import { openAuthenticatedSocket } from '../support/test-socket.js';

const server = setUpTestServer();

test('serves a PDF to a patient only while it is assigned', async () => {
  const group = await server.createCareGroup();
  const resource = await createResource(group, { fileId: (await uploadSamplePdf(group.clinician)).id, kind: 'pdf' });
  const getStatus = async () => (await group.patient.api.get(`/resources/${resource.id}/pdf`)).status;
  const statuses = [await getStatus()];

  await assignResources(group, [resource]);
  statuses.push(await getStatus());
  await group.clinician.strictApi.delete(`/patients/${group.patient.id}/resources/${resource.id}`);
  statuses.push(await getStatus());

  expect(statuses).toEqual([404, 200, 404]);
});

test('hides a resource from another patient of the same team', async () => {
  const group = await server.createCareGroup();
  const { id } = await createAssignedResource(group);

  const response = await (await server.createPatient(group.team)).api.get(`/resources/${id}`);

  expect(response.status).toBe(404);
});

test('keeps the first opening time through a replay and a repeated assignment', async () => {
  const group = await server.createCareGroup();
  const resource = await createAssignedResource(group);
  const path = `/patients/${group.patient.id}/resources/${resource.id}/mark-opened`;

  await group.patient.strictApi.post(path);
  const [{ openedAt }] = await listOwnItems(group.patient, 'resources');
  server.clock.advanceTime(60_000);
  await group.patient.strictApi.post(path);
  await assignResources(group, [resource, resource]);

  expect(openedAt).not.toBeNull();
  expect(await listOwnItems(group.patient, 'resources')).toMatchObject([{ openedAt }]);
});

test("assigns nothing when one resource is another team's", async () => {
  const group = await server.createCareGroup();
  const resources = [await createResource(group), await createResource(await server.createCareGroup())];

  expect((await assignResources(group, resources)).status).toBe(404);
  expect(await listOwnItems(group.patient, 'resources')).toEqual([]);
});

test('refuses a 51st resource', async () => {
  const group = await server.createCareGroup();
  const [resource, ...otherResources] = await Promise.all(Array.from({ length: 51 }, () => createResource(group)));

  await assignResources(group, otherResources);

  expect((await assignResources(group, [resource])).body.code).toBe('resource_limit_reached');
  expect(await listOwnItems(group.patient, 'resources')).toHaveLength(50);
});

test('refuses a revoked patient', async () => {
  const group = await server.createCareGroup();

  await group.clinician.strictApi.post(`/users/${group.patient.id}/revoke`);

  expect((await assignResources(group, [await createResource(group)])).status).toBe(409);
});

test('assigns nothing when the audit row cannot be stored', async () => {
  const group = await server.createCareGroup();
  const resource = await createResource(group);

  await failAuditInserts(server);
  await assignResources(group, [resource]);

  expect(await listOwnItems(group.patient, 'resources')).toEqual([]);
});

test('tells the patient when one of their resources is edited', async () => {
  const group = await server.createCareGroup();
  const { id } = await createAssignedResource(group);
  const socket = await openAuthenticatedSocket(server, group.patient);

  await group.clinician.strictApi.put(`/resources/${id}`, { body: 'Use ice.', title: 'Swelling' });

  expect(await socket.waitForFrame('resource.updated')).toMatchObject({ patientId: group.patient.id });
});

test('lists a word count instead of the body', async () => {
  const group = await server.createCareGroup();

  await createAssignedResource(group, { body: 'Rest with\n\nyour leg raised.' });
  const [resource] = await listOwnItems(group.patient, 'resources');

  expect(resource).not.toHaveProperty('body');
  expect(resource.wordCount).toBe(5);
});

test('serves an article of 50,000 three-byte characters whole', async () => {
  const group = await server.createCareGroup();
  const body = '痛'.repeat(50_000);
  const { id, version } = await createAssignedResource(group, { body });

  expect((await group.patient.strictApi.get(`/resources/${id}?version=${version}`)).body).toBe(body);
});
