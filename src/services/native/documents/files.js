import { DocumentDirectoryPath, exists, moveFile, readFile } from '@dr.pogodin/react-native-fs';
import { errorCodes, keepLocalCopy, pick, saveDocuments, types } from '@react-native-documents/picker';
import { Buffer } from 'buffer';
import { Platform } from 'react-native';
import Share from 'react-native-share';

import { addCopyNumber } from '../../../domain/files';
import { erasePath, eraseTemporaryFiles, writeTemporaryFile } from './temporary-files';

function ignoreCancellation(error) {
  if (error.code !== errorCodes.OPERATION_CANCELED) {
    throw error;
  }
  return null;
}

// A picked address may be a content:// or cloud file, so it is read through a local copy.
async function readPickedFile(uri) {
  const [copy] = await keepLocalCopy({ destination: 'cachesDirectory', files: [{ fileName: 'upload.pdf', uri }] });

  if (copy.status !== 'success') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }

  const path = decodeURIComponent(copy.localUri.replace('file://', ''));

  try {
    return new Uint8Array(Buffer.from(await readFile(path, 'base64'), 'base64'));
  } finally {
    await erasePath(path);
  }
}

/** Resolves to `{ byteCount, name, readBytes }`, or null when the user cancels. */
async function pickPdf() {
  const [file] = (await pick({ type: [types.pdf] }).catch(ignoreCancellation)) ?? [];

  return file ? { byteCount: file.size, name: file.name, readBytes: () => readPickedFile(file.uri) } : null;
}

async function moveToDocuments({ path }, { name }) {
  let copyNumber = 1;
  const getUniqueName = () => addCopyNumber(name, copyNumber);

  while (await exists(`${DocumentDirectoryPath}/${getUniqueName()}`)) {
    copyNumber += 1;
  }
  await moveFile(path, `${DocumentDirectoryPath}/${getUniqueName()}`);
  return { location: 'filesApp', name: getUniqueName() };
}

// The app has no storage permission on Android, so the system's dialog chooses the directory and a free name.
async function copyToChosenDirectory({ uri }, { mimeType, name }) {
  const [savedFile] = await saveDocuments({ fileName: name, mimeType, sourceUris: [uri] });

  if (savedFile.error) {
    throw new Error(`saveDocuments failed: ${savedFile.error}`);
  }
  return { location: 'chosenDirectory', name: savedFile.name ?? name };
}

/** Resolves to `{ location, name }`, or null when the user cancels. Never replaces an earlier download. */
async function saveFile(file) {
  const temporaryFile = await writeTemporaryFile('exporting', file);
  const exportFile = Platform.OS === 'ios' ? moveToDocuments : copyToChosenDirectory;

  return exportFile(temporaryFile, file).catch(ignoreCancellation).finally(temporaryFile.erase);
}

// The receiving app reads the file after `open` has resolved, so it stays until `eraseSharedFiles` or the next start.
async function shareFile(file) {
  const { uri } = await writeTemporaryFile('exporting', file);

  await Share.open({ failOnCancel: false, type: file.mimeType, url: uri });
}

export const files = { eraseSharedFiles: () => eraseTemporaryFiles('exporting'), pickPdf, saveFile, shareFile };
