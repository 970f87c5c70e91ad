import uuid from 'react-native-uuid';

import { t } from '../i18n';
import { createMutex } from '../session/create-mutex';
import { DecryptionError } from '../session/device-persistence';

const QUEUE_VERSION = 1;

function buildUnreadableItem() {
  return {
    createdAt: new Date().toISOString(),
    failure: { canRetry: false, message: t('sync.unreadableMessage') },
    id: uuid.v4(),
    kind: 'unreadable',
    summary: { title: t('sync.unreadableTitle') },
  };
}

/** Returns `updateItems(userId, update)`: an atomic read, change and write of one user's stored queue. */
export function createQueueStorage({ onChange, storage }) {
  const runExclusive = createMutex();

  async function readItems(key) {
    try {
      return JSON.parse(await storage.getItem(key))?.items ?? [];
    } catch (error) {
      if (!(error instanceof DecryptionError)) {
        throw error;
      }
      // Corrupt data must not stop new readings from being saved, and the patient is told about the loss.
      await storage.archiveItem(key);
      return [buildUnreadableItem()];
    }
  }

  return function updateItems(userId, update) {
    const key = `queue:${userId}`;

    return runExclusive(async () => {
      const items = update(await readItems(key));

      await storage.setItem(key, JSON.stringify({ items, version: QUEUE_VERSION }));
      onChange(userId, items);
    });
  };
}
