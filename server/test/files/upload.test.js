import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';

import { createSamplePdf, postFile, uploadSamplePdf } from '../../dev/sample-pdf.js';
import { attachFile, findFile } from '../../src/files/queries.js';
import { MAX_FILE_BYTES } from '../../src/files/rules.js';
import { DAY_MS } from '../../src/time.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();
const samplePdf = await createSamplePdf();

const buildPdfOfSize = (byteCount) =>
  Buffer.concat([samplePdf, Buffer.alloc(byteCount - samplePdf.length * 2), samplePdf]);

function startUpload(clinician, headers) {
  const upload = request(`${server.url}/api/v1/teams/${clinician.teamIds[0]}/files`, {
    headers: { Authorization: `Bearer ${clinician.accessToken}`, 'Content-Type': 'application/pdf', ...headers },
    method: 'POST',
  });

  onTestFinished(() => upload.destroy());
  return upload;
}

test('returns an upload unchanged to its team', async () => {
  const { clinician, team } = await server.createCareGroup();
  const colleague = await server.createClinician(team);
  const { body: file } = await postFile(clinician, samplePdf, 'Knee exercises.PDF');

  expect(file).toMatchObject({ byteCount: samplePdf.length, fileName: 'Knee exercises.pdf' });
  expect(await colleague.strictApi.get(`/files/${file.id}`)).toEqual(samplePdf);
});

test.each([
  ['leading bytes', Buffer.concat([Buffer.from('\ufeff\r\n'), samplePdf])],
  ['trailing padding', Buffer.concat([samplePdf, Buffer.alloc(4096)])],
  ['exactly 10 MB', buildPdfOfSize(MAX_FILE_BYTES)],
])('accepts a PDF with %s', async (_description, content) => {
  const { clinician } = await server.createCareGroup();

  expect((await postFile(clinician, content)).status).toBe(201);
});

test.each([
  ['a Word document named .pdf', Buffer.from('PK\x03\x04word/document.xml'), 'file_not_pdf'],
  ['an empty file', Buffer.alloc(0), 'file_not_pdf'],
  ['a truncated PDF', samplePdf.subarray(0, 500), 'file_incomplete'],
])('refuses %s', async (_description, content, code) => {
  const { clinician } = await server.createCareGroup();

  expect(await postFile(clinician, content)).toMatchObject({ body: { code }, status: 422 });
});

test.each(['application/json', 'image/png'])('refuses a body of type %s as not a PDF', async (type) => {
  const { clinician, team } = await server.createCareGroup();
  const { body } = await clinician.api.post(`/teams/${team.id}/files`, '{}', { 'Content-Type': type });

  expect(body.code).toBe('file_not_pdf');
});

test('refuses a declared length over 10 MB before the body is sent', async () => {
  const { clinician } = await server.createCareGroup();
  const upload = startUpload(clinician, { 'Content-Length': MAX_FILE_BYTES + 1 });

  upload.flushHeaders();
  const [response] = await once(upload, 'response');

  expect(await json(response)).toMatchObject({ code: 'file_too_large', message: expect.stringContaining('10 MB') });
});

test('refuses a chunked body over 10 MB', async () => {
  const { clinician } = await server.createCareGroup();
  const upload = startUpload(clinician, { 'Transfer-Encoding': 'chunked' });

  upload.end(buildPdfOfSize(MAX_FILE_BYTES + 1));
  const [response] = await once(upload, 'response');

  expect(await json(response)).toMatchObject({ code: 'file_too_large' });
});

test('stores a file name without path separators or line breaks', async () => {
  const { clinician } = await server.createCareGroup();

  expect((await postFile(clinician, samplePdf, 'Siân 1/2\r\n"B&B".pdf')).body.fileName).toBe('Siân 1-2 -B&B-.pdf');
});

test('hides an upload from another team and refuses an upload to that team', async () => {
  const { clinician } = await server.createCareGroup();
  const { clinician: outsider } = await server.createCareGroup();
  const file = await uploadSamplePdf(clinician);

  expect((await outsider.api.get(`/files/${file.id}`)).status).toBe(404);
  expect((await postFile({ ...outsider, teamIds: clinician.teamIds }, samplePdf)).status).toBe(404);
});

test('does not serve an attached file by its id', async () => {
  const { clinician } = await server.createCareGroup();
  const file = await uploadSamplePdf(clinician);

  await attachFile(server.database, file.id, clinician.teamIds);

  expect((await clinician.api.get(`/files/${file.id}`)).status).toBe(404);
});

test('deletes only unattached uploads that are older than a day', async () => {
  const { clinician } = await server.createCareGroup();
  const [attachedFile, abandonedFile] = [await uploadSamplePdf(clinician), await uploadSamplePdf(clinician)];

  await attachFile(server.database, attachedFile.id, clinician.teamIds);
  server.clock.advanceTime(DAY_MS + 1);
  const recentFile = await uploadSamplePdf(clinician);
  await server.runJobs();

  const files = await Promise.all(
    [attachedFile, abandonedFile, recentFile].map(({ id }) => findFile(server.database, id)),
  );

  expect(files.map(Boolean)).toEqual([true, false, true]);
});
