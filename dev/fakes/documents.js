import { View } from 'react-native';

function FakePdfView({ title }) {
  return <View aria-label={title} role="document" />;
}

/** Adds a share sheet to the browser's file services. Without a browser, it also stands in for those. */
export function createFakeDocumentServices({ files, PdfView = FakePdfView }) {
  const savedFiles = [];
  let sharedFiles = [];
  let nextPickedFile = null;

  const fakeFiles = {
    async eraseSharedFiles() {
      sharedFiles = [];
    },
    pickPdf: async () => nextPickedFile,
    async saveFile(file) {
      savedFiles.push(file);
      return { location: 'chosenDirectory', name: file.name };
    },
    async shareFile(file) {
      sharedFiles.push(file);
    },
    ...files,
  };

  return {
    actions: {},
    describeState: () => sharedFiles.map(({ name }) => `Shared: ${name}`),
    listSharedFiles: () => sharedFiles.map(({ bytes, ...file }) => ({ ...file, byteCount: bytes.length })),
    savedFiles,
    services: { files: fakeFiles, PdfView },
    setPickedFile({ bytes, name }) {
      nextPickedFile = { byteCount: bytes.length, name, readBytes: async () => bytes };
    },
  };
}
