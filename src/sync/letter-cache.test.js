import { randomUUID } from 'node:crypto';

import { failures } from '../../dev/fake-server';
import { buildError } from '../../dev/fake-server/handlers';
import { enqueueReading, setUpSignedInPhone } from '../../dev/testing/signed-in-phone';
import { waitUntil } from '../../dev/testing/timing';
import { refetchAll } from '../store/api/api';
import { letterApi } from '../store/api/letter-api';
import { buildReadMark, selectLetters, selectUnreadLetterCount } from '../store/letters-slice';

const context = setUpSignedInPhone();

const PDF_TEXT = '%PDF-1.7 scan of the knee';

// The store reports a query's result at the next animation frame.
const notifySubscribers = () => jest.advanceTimersByTime(20);
const sendPdf = ({ response }) => response.type('application/pdf').end(PDF_TEXT);
const listCopyKeys = () => [...context.phone.storedValues.keys()].filter((key) => key.includes('letter-copies:/'));
const loadPdfText = async ({ id }) => Buffer.from(await context.phone.runtime.letterCache.loadPdf(id)).toString();

function buildLetter(byteCount = PDF_TEXT.length) {
  return {
    authorId: randomUUID(),
    authorName: 'Dr Amara Okafor',
    body: 'Your wound is healing well.',
    file: { byteCount, fileName: 'Review.pdf', id: randomUUID() },
    fileUrl: null,
    hasAttachment: false,
    id: randomUUID(),
    kind: 'letter',
    patientId: context.patient.id,
    readAt: null,
    sentAt: new Date().toISOString(),
    teamName: 'Riverside care team',
    title: 'Your two-week review',
    withdrawnAt: null,
  };
}

/** Serves `letters` and fetches the inbox. `respondWithPdf` answers each request for a PDF. */
async function receiveLetters(letters, respondWithPdf = sendPdf) {
  const { patient, phone, server } = context;
  const findLetter = (params) => letters.find(({ id }) => id === params.letterId);
  const countUnread = () => letters.filter(({ readAt }) => !readAt).length;

  server.setHandler('listLetters', () => ({
    body: { items: letters.map(({ body, ...summary }) => summary), nextCursor: null, unreadCount: countUnread() },
  }));
  server.setHandler('getLetter', (_tables, { params }) => ({ body: findLetter(params) }));
  server.setHandler('markLetterRead', (_tables, { params }) => {
    findLetter(params).readAt = new Date().toISOString();
    return { body: { ...findLetter(params), unreadCount: countUnread() } };
  });
  server.failNext('getLetterPdf', ...letters.map(() => respondWithPdf));
  await phone.runtime.store.dispatch(letterApi.endpoints.getLatestLetters.initiate(patient.id, { forceRefetch: true }));
  notifySubscribers();
}

/** Resolves to the letters once they are stored. */
async function storeLetters(letterCount) {
  const letters = Array.from({ length: letterCount }, () => buildLetter());

  await receiveLetters(letters);
  await waitUntil(() => listCopyKeys().length === letterCount * 2);
  await context.phone.runtime.letterCache.readLetter(letters[0].id);
  await waitUntil(() => context.phone.storedValues.get('persist:letters')?.length > 500, { stepMs: 50 });
  return letters;
}

describe('offline copies', () => {
  test('keeps text and PDF readable through an offline cold start and a refresh', async () => {
    const { patient, phone } = context;
    const [letter] = await storeLetters(1);

    phone.fakes.network.setOffline(true);
    await phone.launch();
    phone.runtime.store.dispatch(letterApi.endpoints.getLatestLetters.initiate(patient.id));
    await phone.runtime.store.dispatch(refetchAll());

    expect(await phone.runtime.letterCache.readLetter(letter.id)).toEqual(letter);
    expect(await loadPdfText(letter)).toBe(PDF_TEXT);
  });

  test('stores no readable text', async () => {
    await storeLetters(1);

    const values = [...context.phone.storedValues.values()];
    const decodedValues = values.map((value) => Buffer.from(value, 'base64').toString());

    expect([...values, ...decodedValues].join()).not.toMatch(/wound|review|%PDF|JVBERi/);
  });

  test('erases only the letter that has left the inbox', async () => {
    const [, keptLetter] = await storeLetters(2);

    await receiveLetters([keptLetter]);
    await waitUntil(() => listCopyKeys().length === 2);

    expect(listCopyKeys()).toEqual([expect.stringContaining(keptLetter.id), expect.stringContaining(keptLetter.id)]);
  });

  test('erases a letter that turns out to be withdrawn when it is opened', async () => {
    const { phone, server } = context;
    const [letter] = await storeLetters(1);

    server.setHandler('getLetter', () => buildError(410, 'letter_withdrawn'));
    await phone.runtime.store.dispatch(letterApi.endpoints.getLetter.initiate(letter.id));
    notifySubscribers();
    await waitUntil(() => listCopyKeys().length === 0);

    expect(phone.select(selectLetters)).toMatchObject({ items: [], unreadCount: 0 });
  });

  test('does not store a PDF that arrives after its withdrawal', async () => {
    const laterLetter = buildLetter();
    let finishDownload;

    await receiveLetters([buildLetter()], (request) => {
      finishDownload = () => sendPdf(request);
    });
    await waitUntil(() => finishDownload);
    await receiveLetters([laterLetter]);
    finishDownload();
    await waitUntil(() => listCopyKeys().some((key) => key.includes(`${laterLetter.id}/pdf`)));

    expect(listCopyKeys()).toHaveLength(2);
  });

  test('erases every copy and shared file at sign-out', async () => {
    const { phone } = context;

    await storeLetters(2);
    await phone.runtime.services.files.shareFile({ bytes: new Uint8Array(1), name: 'Review.pdf' });
    await phone.runtime.session.signOut();
    await waitUntil(() => phone.fakes.documents.listSharedFiles().length === 0);

    expect(listCopyKeys()).toEqual([]);
  });

  test('prefetches at most 25 MB of PDFs, and the text of every letter', async () => {
    const letters = [10, 10, 10, 1].map((megabytes) => buildLetter(megabytes * 1024 * 1024));

    await receiveLetters(letters);
    await waitUntil(() => listCopyKeys().length === 7);

    expect(listCopyKeys().filter((key) => key.includes(letters[2].id))).toEqual([expect.not.stringContaining('pdf')]);
  });

  test('keeps the queue, and fetches again, when the letter cache is corrupt', async () => {
    const { phone, server } = context;
    const [letter] = await storeLetters(1);

    phone.fakes.network.setOffline(true);
    await enqueueReading(phone, 72.4);
    listCopyKeys().forEach((key) => phone.storedValues.set(key, 'corrupt'));
    await phone.launch();

    expect(await phone.runtime.letterCache.readLetter(letter.id)).toBeNull();
    await waitUntil(() => phone.listPendingItems().length === 1);
    server.failNext('getLetterPdf', sendPdf);
    phone.fakes.network.setOffline(false);
    expect(await loadPdfText(letter)).toBe(PDF_TEXT);
  });
});

describe('downloads', () => {
  test('loads two PDFs with an expired token', async () => {
    context.server.failNext('getLetterPdf', sendPdf, sendPdf);
    context.server.expireAccessTokens();

    expect(await Promise.all([buildLetter(), buildLetter()].map(loadPdfText))).toEqual([PDF_TEXT, PDF_TEXT]);
  });

  test("does not take a captive portal's page for a PDF", async () => {
    context.server.failNext('getLetterPdf', failures.captivePortal(200));

    await expect(loadPdfText(buildLetter())).rejects.toMatchObject({ kind: 'network' });
  });
});

describe('unread count', () => {
  test('drops by one at once, and stays there through a lost response and a refetch', async () => {
    const { phone, server } = context;
    const letters = await storeLetters(3);
    const counts = new Set();

    server.failNext('markLetterRead', failures.lostResponse());
    await phone.runtime.queue.enqueue(buildReadMark(letters[0].id));
    phone.runtime.store.subscribe(() => counts.add(phone.select(selectUnreadLetterCount)));
    await waitUntil(() => letters[0].readAt);
    await receiveLetters(letters);
    await phone.waitUntilSent();

    expect([...counts]).toEqual([2]);
  });
});
