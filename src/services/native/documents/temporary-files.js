import { CachesDirectoryPath, mkdir, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { Buffer } from 'buffer';
import uuid from 'react-native-uuid';

// `purpose` is viewing or exporting.
const getDirectory = (purpose) => `${CachesDirectoryPath}/documents-${purpose}`;

/** `unlink` is recursive, and rejects when the path does not exist. */
export function erasePath(path) {
  return unlink(path).catch(() => {});
}

export function eraseTemporaryFiles(purpose) {
  return erasePath(getDirectory(purpose));
}

/** Resolves to `{ erase, path, uri }`. Each file has a directory of its own, so that it keeps its name. */
export async function writeTemporaryFile(purpose, { bytes, name }) {
  const directory = `${getDirectory(purpose)}/${uuid.v4()}`;
  const path = `${directory}/${name}`;
  const erase = () => erasePath(directory);

  try {
    await mkdir(directory);
    await writeFile(path, Buffer.from(bytes).toString('base64'), 'base64');
  } catch (error) {
    await erase();
    throw error;
  }
  return { erase, path, uri: `file://${path.split('/').map(encodeURIComponent).join('/')}` };
}
