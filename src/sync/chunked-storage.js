import { Buffer } from 'buffer';

import { createMutex } from '../session/create-mutex';
import { DecryptionError } from '../session/device-persistence';

// Encryption blocks the JavaScript thread, for about 50 ms at this size.
const CHUNK_BYTES = 96 * 1024;

/** Stores byte arrays of any size in `storage`, which encrypts each value and cannot list its keys. */
export function createChunkedStorage(storage, namespace) {
  const runExclusive = createMutex();
  const indexKey = `${namespace}:index`;
  // `{ [key]: { chunkCount, isComplete } }`. An entry is stored before its chunks, so that all of them can be erased.
  let index = null;

  const listChunkKeys = (key) =>
    Array.from({ length: index[key].chunkCount }, (_value, chunkIndex) => `${namespace}:${key}:${chunkIndex}`);

  function readValue(storageKey) {
    return storage.getItem(storageKey).catch((error) => {
      if (!(error instanceof DecryptionError)) {
        throw error;
      }
      return null;
    });
  }

  function runWithIndex(task) {
    return runExclusive(async () => {
      index ??= JSON.parse(await readValue(indexKey)) ?? {};
      return task();
    });
  }

  async function saveIndex(nextIndex) {
    await (Object.keys(nextIndex).length > 0
      ? storage.setItem(indexKey, JSON.stringify(nextIndex))
      : storage.removeItem(indexKey));
    index = nextIndex;
  }

  async function eraseItems(keys) {
    for (const chunkKey of keys.flatMap(listChunkKeys)) {
      await storage.removeItem(chunkKey);
    }
    await saveIndex(Object.fromEntries(Object.entries(index).filter(([key]) => !keys.includes(key))));
  }

  async function readItem(key) {
    const chunks = [];

    for (const chunkKey of listChunkKeys(key)) {
      const value = await readValue(chunkKey);

      if (value === null) {
        await eraseItems([key]);
        return null;
      }
      chunks.push(Buffer.from(value, 'base64'));
    }
    return new Uint8Array(Buffer.concat(chunks));
  }

  async function writeItem(key, bytes) {
    const chunkCount = Math.ceil(bytes.length / CHUNK_BYTES);

    await saveIndex({ ...index, [key]: { chunkCount, isComplete: false } });
    try {
      for (const [chunkIndex, chunkKey] of listChunkKeys(key).entries()) {
        const chunk = bytes.subarray(chunkIndex * CHUNK_BYTES, (chunkIndex + 1) * CHUNK_BYTES);

        await storage.setItem(chunkKey, Buffer.from(chunk).toString('base64'));
      }
    } catch (error) {
      // The space is needed for the offline queue when the disk is full.
      await eraseItems([key]);
      throw error;
    }
    await saveIndex({ ...index, [key]: { chunkCount, isComplete: true } });
  }

  return {
    /** Erases every item outside `keptKeys`, and resolves to whether there was one. */
    eraseOtherItems: (keptKeys) =>
      runWithIndex(async () => {
        const keys = Object.keys(index).filter((key) => !keptKeys.includes(key));

        if (keys.length > 0) {
          await eraseItems(keys);
        }
        return keys.length > 0;
      }),
    /** Resolves to null for an absent, incomplete or corrupt item. */
    getItem: (key) => runWithIndex(() => (index[key]?.isComplete ? readItem(key) : null)),
    hasItem: (key) => runWithIndex(() => Boolean(index[key]?.isComplete)),
    setItem: (key, bytes) => runWithIndex(() => writeItem(key, bytes)),
  };
}
