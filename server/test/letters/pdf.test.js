import fc from 'fast-check';
import { expect, test } from 'vitest';

import { renderLetterPdf } from '../../src/letters/letter-pdf.js';
import { buildLetter, createGroupWithLetter, extractPages, postLetter } from '../support/letters.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

const LETTERHEAD = {
  authorName: 'Dr Amara Okafor',
  recipient: { displayName: 'Margaret Hughes', dob: '1949-03-02', patientIdentifier: '9990000018' },
  sentAt: new Date('2027-06-14T23:30Z'),
  teamName: 'Riverside care team',
  teamPhone: '020 7946 0123',
};

const renderPdf = (fields) => renderLetterPdf({ ...LETTERHEAD, ...buildLetter(fields) }, 'Europe/London');
const renderPages = async (fields) => extractPages(await renderPdf(fields));

test.each([
  'Riverside care team Telephone 020 7946 0123',
  'Margaret Hughes Born 2 March 1949 NHS number 999 000 0018',
  'Letter · 15 June 2027 Your two-week review Your wound is healing well. Dr Amara Okafor',
])('prints "%s"', async (expectedText) => {
  expect(await renderPages()).toEqual([expect.stringContaining(expectedText)]);
});

test.each(['Siân Łukasz Nguyễn Şahin Ōtani', 'Γιώργος Людмила', 'SpO₂ ≥ 94%, 5 μg → ½ ✓', '<b>(a)\\ & {{b}}</b>'])(
  'keeps the characters of "%s"',
  async (body) => {
    const [page] = await renderPages({ body });

    expect(page).toContain(body);
    expect(page).not.toContain('cannot show');
  },
);

test('keeps a letter searchable after an earlier PDF used it only as part of an accented letter', async () => {
  await renderPdf({ body: 'Ẍ' });

  expect((await renderPages({ body: 'X-ray' }))[0]).toContain('X-ray');
});

test.each(['林伟', 'שלום'])('marks and explains the characters of "%s", which it cannot print', async (name) => {
  const [page] = await renderPages({ body: `Dear ${name},` });

  expect(page).toContain(`Dear ${'\ufffd'.repeat(name.length)},`);
  expect(page).toContain('marks a character that this PDF cannot show');
});

test('prints every line of a long letter, and identifies the patient on every page', async () => {
  const lines = Array.from({ length: 200 }, (_value, index) => `Step ${index} ≥ done.`);
  const pages = await renderPages({ body: lines.join('\n') });

  expect(pages.join(' ').match(/Step \d+ ≥ done\./g)).toEqual(lines);
  pages.forEach((page, index) =>
    expect(page).toContain(`Margaret Hughes · NHS number 999 000 0018 · Page ${index + 1} of ${pages.length}`),
  );
});

test('prints all of 50,000 characters without a space', async () => {
  const pages = await renderPages({ body: 'z'.repeat(50_000) });

  expect(pages.join('').match(/z/g)).toHaveLength(50_000);
});

test('renders any text', async () => {
  const devanagariArbitrary = fc.integer({ max: 0x97f, min: 0x900 }).map((code) => String.fromCodePoint(code));
  const textArbitrary = fc.oneof(
    fc.string({ maxLength: 200, size: 'max', unit: 'grapheme' }),
    fc.string({ maxLength: 100, size: 'max', unit: devanagariArbitrary }),
  );

  await fc.assert(
    fc.asyncProperty(textArbitrary, async (body) => {
      expect((await renderPdf({ body })).toString('latin1', 0, 5)).toBe('%PDF-');
    }),
    { numRuns: 20, seed: 5 },
  );
});

test("keeps a sent letter's PDF when the patient's name changes", async () => {
  const { letter, patient } = await createGroupWithLetter(server);

  await patient.strictApi.patch('/users/current', { displayName: 'Margaret Jones' });

  expect((await extractPages(await patient.strictApi.get(`/letters/${letter.id}/pdf`)))[0]).toContain(
    'Margaret Hughes',
  );
});

test('names the download after a title with a slash and quotes', async () => {
  const group = await server.createCareGroup();
  const { body: letter } = await postLetter(group, { title: 'Plan 1/2 "knee"' });
  const { headers } = await group.patient.api.get(`/letters/${letter.id}/pdf`);

  expect(headers['content-disposition']).toBe('attachment; filename="Plan 1-2 -knee-.pdf"');
});
