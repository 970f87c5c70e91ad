import { storedFiles, writeFile } from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';
import { render, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import Pdf from 'react-native-pdf';
import Share from 'react-native-share';

import { createDocumentServices } from '.';
import { buildFileName } from '../../../domain/files';

jest.mock('@dr.pogodin/react-native-fs', () => {
  const contents = new Map();

  return {
    CachesDirectoryPath: '/caches',
    DocumentDirectoryPath: '/documents',
    exists: async (path) => contents.has(path),
    mkdir: async () => {},
    moveFile: async (source, target) => contents.set(target, contents.get(source)).delete(source),
    readFile: async (path) => contents.get(path),
    storedFiles: contents,
    unlink: async (path) =>
      [...contents.keys()].filter((key) => key.startsWith(path)).map((key) => contents.delete(key)),
    writeFile: jest.fn(async (path, content) => contents.set(path, content)),
  };
});
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
  types: { pdf: 'application/pdf' },
}));
jest.mock('react-native-pdf', () => jest.fn(() => null));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const CANCELLATION = Object.assign(new Error('cancelled'), { code: 'OPERATION_CANCELED' });

const { files, PdfView } = createDocumentServices();

const encode = (text) => Buffer.from(text).toString('base64');
const readUri = (uri) => storedFiles.get(decodeURIComponent(new URL(uri).pathname));
const buildFile = (text, title = 'Plan 1/2') => ({
  bytes: new Uint8Array(Buffer.from(text)),
  mimeType: 'application/pdf',
  name: buildFileName(title, 'pdf'),
});

beforeEach(() => storedFiles.clear());

describe('saving on iOS', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  test('keeps two letters titled "Plan 1/2" as two files in Documents', async () => {
    await files.saveFile(buildFile('first'));

    expect(await files.saveFile(buildFile('second'))).toEqual({ location: 'filesApp', name: 'Plan 1-2 (2).pdf' });
    expect(Object.fromEntries(storedFiles)).toEqual({
      '/documents/Plan 1-2 (2).pdf': encode('second'),
      '/documents/Plan 1-2.pdf': encode('first'),
    });
  });

  test('leaves no partial file when the write fails', async () => {
    writeFile.mockImplementationOnce(async (path) => {
      storedFiles.set(path, 'partial');
      throw new Error('disk full');
    });

    await expect(files.saveFile(buildFile('first'))).rejects.toThrow('disk full');
    expect(storedFiles.size).toBe(0);
  });
});

describe('saving on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  test("hands the bytes to the system's dialog, and reports the name that it chose", async () => {
    let exportedContent;

    saveDocuments.mockImplementationOnce(async ({ sourceUris }) => {
      exportedContent = readUri(sourceUris[0]);
      return [{ error: null, name: 'Plan (1).pdf' }];
    });

    expect(await files.saveFile(buildFile('first'))).toEqual({ location: 'chosenDirectory', name: 'Plan (1).pdf' });
    expect([exportedContent, storedFiles.size]).toEqual([encode('first'), 0]);
  });

  test('resolves to null and keeps no copy when the dialog is cancelled', async () => {
    saveDocuments.mockRejectedValueOnce(CANCELLATION);

    expect([await files.saveFile(buildFile('first')), storedFiles.size]).toEqual([null, 0]);
  });

  test('rejects when the system reports a failed write', async () => {
    saveDocuments.mockResolvedValueOnce([{ error: 'no space', name: null }]);

    await expect(files.saveFile(buildFile('first'))).rejects.toThrow('no space');
  });
});

test('shares a file whose name has # and % from the cache directory', async () => {
  await files.shareFile(buildFile('first', 'Plan #2: 50% done'));

  const [{ url }] = Share.open.mock.lastCall;

  expect([url, readUri(url)]).toEqual([expect.stringMatching(/^file:\/\/\/caches\//), encode('first')]);
});

test('erases a shared file at the next start', async () => {
  await files.shareFile(buildFile('first'));
  createDocumentServices();

  expect(storedFiles.size).toBe(0);
});

test('reads a picked PDF through a copy that it then erases', async () => {
  pick.mockResolvedValueOnce([{ name: 'Scan.pdf', size: 4, uri: 'content://scan' }]);
  keepLocalCopy.mockResolvedValueOnce([{ localUri: 'file:///caches/a%20b/upload.pdf', status: 'success' }]);
  storedFiles.set('/caches/a b/upload.pdf', encode('scan'));

  const bytes = await (await files.pickPdf()).readBytes();

  expect([Buffer.from(bytes).toString(), storedFiles.size]).toEqual(['scan', 0]);
});

test('resolves to null when the picker is cancelled', async () => {
  pick.mockRejectedValueOnce(CANCELLATION);

  expect(await files.pickPdf()).toBeNull();
});

test('keeps a PDF on disk only while it is shown', async () => {
  const view = await render(<PdfView bytes={buildFile('first').bytes} title="Plan" onError={jest.fn()} />);

  await waitFor(() => expect(Pdf).toHaveBeenCalled());

  const [{ source, trustAllCerts }] = Pdf.mock.lastCall;

  expect([readUri(source.uri), trustAllCerts]).toEqual([encode('first'), false]);
  await view.unmount();
  await waitFor(() => expect(storedFiles.size).toBe(0));
});
