import { randomBytes } from 'node:crypto';

import { createMemoryStorage } from '../services/memory-storage';
import { createChunkedStorage } from './chunked-storage';

const BYTES = new Uint8Array(randomBytes(250_000));

/** A storage whose writes go to `handleExcessWrite` once it holds `capacity` values. */
function createLimitedStorage(values, capacity, handleExcessWrite) {
  const storage = createMemoryStorage(values);

  return {
    ...storage,
    setItem: (key, value) => (values.size < capacity ? storage.setItem(key, value) : handleExcessWrite()),
  };
}

const openItems = (values) => createChunkedStorage(createMemoryStorage(values), 'test');

test('returns an item of several chunks after a restart', async () => {
  const values = new Map();

  await openItems(values).setItem('item', BYTES);

  expect(Buffer.compare(await openItems(values).getItem('item'), BYTES)).toBe(0);
});

test('leaves nothing behind when the disk fills up during a write', async () => {
  const values = new Map();
  const storage = createLimitedStorage(values, 2, () => Promise.reject(new Error('disk full')));

  await expect(createChunkedStorage(storage, 'test').setItem('item', BYTES)).rejects.toThrow('disk full');
  expect(values.size).toBe(0);
});

test('hides, and can erase, an item whose write the app did not survive', async () => {
  const values = new Map();

  await new Promise((resolve) => {
    const storage = createLimitedStorage(values, 2, () => new Promise(() => resolve()));

    createChunkedStorage(storage, 'test').setItem('item', BYTES);
  });

  expect(await openItems(values).getItem('item')).toBeNull();
  await openItems(values).eraseOtherItems([]);
  expect(values.size).toBe(0);
});
