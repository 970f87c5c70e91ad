import { addCopyNumber, buildFileName, formatFileSize, MAX_PDF_BYTES } from './files';

test.each([
  ['Plan 1/2', 'Plan 1-2.pdf'],
  ['../Siân: "knee"?\n', '-Siân- -knee--.pdf'],
  ['...', 'Document.pdf'],
])('names the title %j %s', (title, expectedName) => {
  expect(buildFileName(title, 'pdf')).toBe(expectedName);
});

test('keeps the name of a long title within 255 bytes', () => {
  expect(Buffer.byteLength(addCopyNumber(buildFileName('😀'.repeat(200), 'pdf'), 100))).toBeLessThanOrEqual(255);
});

test('puts a copy number before the extension', () => {
  expect(addCopyNumber('Week 1.5.pdf', 2)).toBe('Week 1.5 (2).pdf');
});

test.each([
  [300, '1 kB'],
  [MAX_PDF_BYTES, '10 MB'],
  [MAX_PDF_BYTES + 1, '10.1 MB'],
])('formats %i bytes as %s', (byteCount, expectedText) => {
  expect(formatFileSize(byteCount)).toBe(expectedText);
});
