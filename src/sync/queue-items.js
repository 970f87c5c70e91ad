/**
 * @typedef {object} QueueItem
 * @property {string} id
 * @property {string} kind Selects the item in `createPendingItemsSelector` and `matchItemSent`.
 * @property {{ method: string, path: string, body?: object }} request Must be idempotent.
 * @property {object} [meta] Whatever else a screen needs to show the item before it is sent.
 * @property {string} [replaceKey] A newer item with the same key replaces this one.
 * @property {boolean} [isDisposable] Dropped when refused. Without a `summary` it never moves to "Not sent".
 * @property {number[]} [obsoleteStatuses] Dropped when refused with one of these HTTP statuses, and kept for any other.
 * @property {{ title: string, detail?: string }} [summary] Its values, as "Not sent" shows them.
 * @property {{ name: string, params: object }} [correctionRoute] Opened by "Correct", with `failedItemId` added.
 * @property {string} createdAt
 * @property {number} [serverErrorCount]
 * @property {{ message: string, canRetry: boolean }} [failure] Set while the item is in "Not sent".
 */

export function appendItem(items, newItem, replacedItemId) {
  const isReplaced = (item) =>
    item.id === replacedItemId || (newItem.replaceKey !== undefined && item.replaceKey === newItem.replaceKey);

  return [...items.filter((item) => !isReplaced(item)), newItem];
}

export function removeItem(items, itemId) {
  return items.filter((item) => item.id !== itemId);
}

export function changeItem(items, itemId, changes) {
  return items.map((item) => (item.id === itemId ? { ...item, ...changes } : item));
}

/** Sets `enteredOffline` in each request body that has the field. */
export function markEnteredOffline(items) {
  return items.map((item) =>
    item.request?.body?.enteredOffline === false
      ? { ...item, request: { ...item.request, body: { ...item.request.body, enteredOffline: true } } }
      : item,
  );
}
