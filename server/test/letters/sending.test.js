import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';

import { createSamplePdf, postFile, uploadSamplePdf } from '../../dev/sample-pdf.js';
import { buildLetter, createGroupWithLetter, listLetters, postLetter } from '../support/letters.js';
import { setUpTestServer } from '../support/test-server.js';
import { openAuthenticatedSocket } from '../support/test-socket.js';

const server = setUpTestServer();

test('lists a sent letter as unread, with its author', async () => {
  const { patient } = await createGroupWithLetter(server);

  expect(await listLetters(patient)).toMatchObject({
    items: [{ ...buildLetter(), authorName: 'Dr Amara Okafor', fileUrl: null, readAt: null }],
    unreadCount: 1,
  });
});

test("sends only ids to the patient's socket", async () => {
  const group = await server.createCareGroup();
  const socket = await openAuthenticatedSocket(server, group.patient);
  const { body: letter } = await postLetter(group);

  expect(await socket.waitForFrame('letter.sent')).toEqual({
    letterId: letter.id,
    patientId: group.patient.id,
    type: 'letter.sent',
  });
});

test('emails the patient a sentence without the title or text', async () => {
  const { patient } = await createGroupWithLetter(server);
  const message = await vi.waitUntil(() => server.mailer.listMessagesTo(patient.email)[0], { timeout: 15_000 });

  expect(message.subject).toBe('You have a new letter');
  expect(message.text).not.toMatch(/review|wound/);
});

test('stores one letter and publishes one event for concurrent sends with one id', async () => {
  const group = await server.createCareGroup();
  const socket = await openAuthenticatedSocket(server, group.patient);
  const fields = { fileId: (await uploadSamplePdf(group.clinician)).id, id: randomUUID() };
  const responses = await Promise.all([postLetter(group, fields), postLetter(group, fields)]);

  await group.patient.strictApi.post(`/letters/${fields.id}/read`);
  await socket.waitForFrame('letter.read');

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 201]);
  expect((await listLetters(group.patient)).items).toHaveLength(1);
  expect(socket.listFrames('letter.sent')).toHaveLength(1);
});

test('refuses other text under the id of a sent letter', async () => {
  const { letter, ...group } = await createGroupWithLetter(server);

  expect((await postLetter(group, { body: 'Edited.', id: letter.id })).body.code).toBe('letter_already_sent');
});

test("refuses the id of another patient's letter", async () => {
  const { letter } = await createGroupWithLetter(server);

  expect((await postLetter(await server.createCareGroup(), { id: letter.id })).body.code).toBe('id_conflict');
});

test('serves an attachment unchanged as the PDF of a letter without text', async () => {
  const group = await server.createCareGroup();
  const pdf = await createSamplePdf();
  const { body: file } = await postFile(group.clinician, pdf);
  const { body: letter } = await postLetter(group, { body: undefined, fileId: file.id });

  expect(letter).toMatchObject({ body: '', file, hasAttachment: true });
  expect(await group.patient.strictApi.get(letter.fileUrl.replace('/api/v1', ''))).toEqual(pdf);
});

test("refuses another team's upload", async () => {
  const file = await uploadSamplePdf((await server.createCareGroup()).clinician);

  expect((await postLetter(await server.createCareGroup(), { fileId: file.id })).body.code).toBe('file_unavailable');
});

test("refuses the PDF of another patient's letter as an attachment", async () => {
  const { clinician, letter, team } = await createGroupWithLetter(server);
  const patient = await server.createPatient(team);

  expect((await postLetter({ clinician, patient }, { fileId: letter.file.id })).body.code).toBe('file_unavailable');
});

test.each([
  ['a blank body', { body: ' \n' }, { body: 'Write the letter or attach a PDF' }],
  ['a body over the limit', { body: 'a'.repeat(50_001) }, { body: 'Use 50,000 characters or fewer' }],
  ['a title of control characters', { title: '\0' }, { title: 'Enter a title' }],
])('refuses %s', async (_description, fields, expectedFields) => {
  expect((await postLetter(await server.createCareGroup(), fields)).body.fields).toEqual(expectedFields);
});

test('stores pasted line breaks as new lines', async () => {
  const { letter } = await createGroupWithLetter(server, { body: ' One\r\nTwo\vThree\u2028Four\0 ', title: 'A\nB' });

  expect(letter).toMatchObject({ body: 'One\nTwo\nThree\nFour', title: 'A B' });
});

test('refuses a letter to a revoked patient', async () => {
  const group = await server.createCareGroup();

  await group.clinician.strictApi.post(`/users/${group.patient.id}/revoke`);

  expect((await postLetter(group)).body.code).toBe('letter_recipient_revoked');
});

test('stores nothing for a preview', async () => {
  const { clinician, patient } = await server.createCareGroup();
  const { type } = await clinician.api.post(`/patients/${patient.id}/letter-previews`, buildLetter());

  expect(type).toBe('application/pdf');
  expect((await listLetters(clinician, patient)).items).toEqual([]);
});
