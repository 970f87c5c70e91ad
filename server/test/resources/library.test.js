import { expect, test } from 'vitest';

import { uploadSamplePdf } from '../../dev/sample-pdf.js';
import { findFile } from '../../src/files/queries.js';
import { createAssignedResource, createResource, listOwnItems, postResource } from '../support/self-management.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

async function createPdfResource(group) {
  return createResource(group, { fileId: (await uploadSamplePdf(group.clinician)).id, kind: 'pdf' });
}

test('stores a video address without the spaces pasted around it', async () => {
  const group = await server.createCareGroup();

  const resource = await createResource(group, { fileUrl: ' HTTPS://example.org/knee bends.mp4\n', kind: 'video' });

  expect(resource.fileUrl).toBe('https://example.org/knee%20bends.mp4');
});

test.each([
  ['an article without text', { body: ' ' }, 'body'],
  ['a PDF without a file', { kind: 'pdf' }, 'fileId'],
  ['a video without an address', { kind: 'video' }, 'fileUrl'],
  ['a video over HTTP', { fileUrl: 'http://example.org/a.mp4', kind: 'video' }, 'fileUrl'],
  ['a video address without a scheme', { fileUrl: 'example.org/a.mp4', kind: 'video' }, 'fileUrl'],
  ['a video address with credentials', { fileUrl: 'https://me:secret@example.org/a.mp4', kind: 'video' }, 'fileUrl'],
  ['a YouTube page', { fileUrl: 'https://www.youtube.com/watch?v=abc', kind: 'video' }, 'fileUrl'],
  ['an article of 50,001 characters', { body: 'a'.repeat(50_001) }, 'body'],
])('refuses %s beside its field', async (_name, content, field) => {
  const { body } = await postResource(await server.createCareGroup(), content);

  expect(Object.keys(body.fields)).toEqual([field]);
});

test('lets a clinician who is not an admin read the library but not change it', async () => {
  const group = await server.createCareGroup();
  const clinician = await server.createClinician(group.team);
  const { id } = await createResource(group);

  const responses = [
    await clinician.api.get(`/resources/${id}`),
    await postResource({ ...group, clinician }),
    await clinician.api.put(`/resources/${id}`, { body: 'New', title: 'New' }),
    await clinician.api.delete(`/resources/${id}`),
  ];

  expect(responses.map(({ status }) => status)).toEqual([200, 403, 403, 403]);
});

test("hides a resource from another team's admin", async () => {
  const group = await server.createCareGroup();
  const { clinician } = await server.createCareGroup();
  const { id } = await createPdfResource(group);

  const responses = [
    await clinician.api.get(`/resources/${id}`),
    await clinician.api.get(`/resources/${id}/pdf`),
    await clinician.api.get(`/resources?teamId=${group.team.id}`),
    await postResource({ ...group, clinician }),
    await clinician.api.put(`/resources/${id}`, { title: 'New' }),
    await clinician.api.delete(`/resources/${id}`),
  ];

  expect(responses.map(({ status }) => status)).toEqual([404, 404, 404, 404, 404, 404]);
});

test('pages the library by title, ignoring case', async () => {
  const group = await server.createCareGroup();

  await Promise.all(['Sleep', 'ice packs', 'Crutches'].map((title) => createResource(group, { title })));
  const firstPage = await group.clinician.strictApi.get('/resources?limit=2');
  const secondPage = await group.clinician.strictApi.get(`/resources?limit=2&cursor=${firstPage.nextCursor}`);

  expect([...firstPage.items, ...secondPage.items].map(({ title }) => title)).toEqual([
    'Crutches',
    'ice packs',
    'Sleep',
  ]);
});

test('searches titles for literal text', async () => {
  const group = await server.createCareGroup();

  await Promise.all(['Back to 100% Strength', '100 steps'].map((title) => createResource(group, { title })));
  const { items } = await group.clinician.strictApi.get(`/resources?search=${encodeURIComponent('100% s')}`);

  expect(items).toMatchObject([{ title: 'Back to 100% Strength' }]);
});

test('shows an edit to the patients who have the resource', async () => {
  const group = await server.createCareGroup();
  const { id } = await createAssignedResource(group);

  await group.clinician.strictApi.put(`/resources/${id}`, { body: 'Use ice.', title: 'Swelling' });

  expect(await listOwnItems(group.patient, 'resources')).toMatchObject([{ version: 2 }]);
  expect((await group.patient.strictApi.get(`/resources/${id}`)).body).toBe('Use ice.');
});

test("refuses an edit that would overwrite a colleague's", async () => {
  const group = await server.createCareGroup();
  const { id, version } = await createResource(group);

  await group.clinician.strictApi.put(`/resources/${id}`, { body: 'First', title: 'Swelling', version });
  const response = await group.clinician.api.put(`/resources/${id}`, { body: 'Second', title: 'Swelling', version });

  expect(response.body.code).toBe('resource_changed');
});

test('keeps the PDF when only the title changes', async () => {
  const group = await server.createCareGroup();
  const { file, id } = await createPdfResource(group);

  const resource = await group.clinician.strictApi.put(`/resources/${id}`, { fileId: file.id, title: 'Stairs' });

  expect(resource).toMatchObject({ file, title: 'Stairs' });
});

test('deletes the PDF that an edit replaces', async () => {
  const group = await server.createCareGroup();
  const { file, id } = await createPdfResource(group);
  const newFile = await uploadSamplePdf(group.clinician, 'Second edition');

  const resource = await group.clinician.strictApi.put(`/resources/${id}`, { fileId: newFile.id, title: 'Stairs' });

  expect(resource.file).toEqual(newFile);
  expect((await group.clinician.api.get(`/resources/${id}/pdf?fileId=${file.id}`)).status).toBe(404);
  expect(await findFile(server.database, file.id)).toBeNull();
});

test('withdraws a deleted resource from its patients and deletes its PDF', async () => {
  const group = await server.createCareGroup();
  const file = await uploadSamplePdf(group.clinician);
  const { id } = await createAssignedResource(group, { fileId: file.id, kind: 'pdf' });

  await group.clinician.strictApi.delete(`/resources/${id}`);

  expect(await listOwnItems(group.patient, 'resources')).toEqual([]);
  expect(await findFile(server.database, file.id)).toBeNull();
});
