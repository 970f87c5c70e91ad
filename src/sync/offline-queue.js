import uuid from 'react-native-uuid';

import { computeBackoffDelay } from '../domain/backoff';
import { selectIsOffline } from '../store/connection-slice';
import { queueChanged, queueItemSent, selectIsQueueLoaded, selectPendingItems } from '../store/queue-slice';
import { appendItem, changeItem, markEnteredOffline, removeItem } from './queue-items';
import { createQueueStorage } from './queue-storage';

const MAX_SERVER_ERROR_COUNT = 5;

/** One FIFO queue per user, sent one request at a time. An item leaves only when the API accepts or refuses it. */
export function createOfflineQueue({ cache, sendRequest, storage, store }) {
  // The signed-in user's sending state: `{ userId, isSending, failureCount, retryTimer, isThrottled }`.
  let sender = null;

  const updateItems = createQueueStorage({
    onChange: (userId, items) => userId === sender?.userId && store.dispatch(queueChanged(items)),
    storage,
  });

  const isServerHealthy = () => sendRequest({ isPublic: true, path: '/health' }).then(Boolean, () => false);

  function failItem(userId, item, failure) {
    const isDropped = item.isDisposable && !(failure.canRetry && item.summary);

    return updateItems(userId, (items) =>
      isDropped ? removeItem(items, item.id) : changeItem(items, item.id, { failure }),
    );
  }

  /** Resolves when the item no longer blocks the queue, and rethrows `error` when it must be retried. */
  async function handleSendError(userId, item, error) {
    if (error.kind === 'refusal') {
      return item.obsoleteStatuses?.includes(error.status)
        ? updateItems(userId, (items) => removeItem(items, item.id))
        : failItem(userId, item, { canRetry: false, message: error.message });
    }

    const isItemFault = error.status === 500 && (await isServerHealthy());
    const serverErrorCount = (item.serverErrorCount ?? 0) + (isItemFault ? 1 : 0);

    if (serverErrorCount >= MAX_SERVER_ERROR_COUNT) {
      return failItem(userId, item, { canRetry: true, message: error.message });
    }
    await updateItems(userId, (items) => markEnteredOffline(changeItem(items, item.id, { serverErrorCount })));
    throw error;
  }

  async function sendItem(userId, item) {
    let record;

    try {
      record = await sendRequest(item.request);
    } catch (error) {
      return handleSendError(userId, item, error);
    }
    if (userId === sender?.userId) {
      // The record is in the stored cache before the item leaves the stored queue, so a restart shows one of them.
      store.dispatch(queueItemSent({ item, record }));
      await cache.flush();
    }
    return updateItems(userId, (items) => removeItem(items, item.id));
  }

  function scheduleRetry(currentSender, { retryAfterMs = 0 }) {
    currentSender.failureCount += 1;
    currentSender.isThrottled = retryAfterMs > 0;
    currentSender.retryTimer = setTimeout(
      () => {
        currentSender.isThrottled = false;
        sendPendingItems();
      },
      Math.max(retryAfterMs, computeBackoffDelay(currentSender.failureCount)),
    );
  }

  /** Starts sending now, cutting a backoff short unless the server asked for it. */
  async function sendPendingItems() {
    const currentSender = sender;
    const getNextItem = () => currentSender === sender && selectPendingItems(store.getState())[0];

    if (!currentSender || currentSender.isSending || currentSender.isThrottled) {
      return;
    }
    clearTimeout(currentSender.retryTimer);
    currentSender.isSending = true;
    try {
      if (!selectIsQueueLoaded(store.getState())) {
        await updateItems(currentSender.userId, markEnteredOffline);
      }
      for (let item = getNextItem(); item; item = getNextItem()) {
        await sendItem(currentSender.userId, item);
        currentSender.failureCount = 0;
      }
    } catch (error) {
      if (currentSender === sender) {
        scheduleRetry(currentSender, error);
      }
    } finally {
      currentSender.isSending = false;
    }
  }

  async function updateAndSend(update) {
    await updateItems(sender.userId, update);
    sendPendingItems();
  }

  return {
    dismissItem: (itemId) => updateAndSend((items) => removeItem(items, itemId)),

    /** Resolves once the item is on disk. `replacesItemId` removes the "Not sent" item that this one corrects. */
    enqueue({ replacesItemId, ...fields }) {
      const item = { createdAt: new Date().toISOString(), id: uuid.v4(), ...fields };
      const isDelayed = selectIsOffline(store.getState()) || sender.failureCount > 0;

      return updateAndSend((items) =>
        appendItem(items, isDelayed ? markEnteredOffline([item])[0] : item, replacesItemId),
      );
    },

    retryItem: (itemId) => updateAndSend((items) => changeItem(items, itemId, { failure: null, serverErrorCount: 0 })),

    sendPendingItems,

    start(userId) {
      sender = { failureCount: 0, isSending: false, isThrottled: false, retryTimer: null, userId };
      sendPendingItems();
    },

    stop() {
      clearTimeout(sender?.retryTimer);
      sender = null;
    },
  };
}
