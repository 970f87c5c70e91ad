import { createSelector, createSlice } from '@reduxjs/toolkit';

import { signedOut } from './session-slice';

const initialState = { isLoaded: false, items: [], sentCount: 0 };

/** A read-only copy of the signed-in user's offline queue, which `sync/offline-queue.js` stores. */
const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    queueChanged(state, { payload: items }) {
      state.isLoaded = true;
      state.items = items;
    },
    /** Payload `{ item, record }`. Cache slices store `record`; the item leaves the queue just afterwards. */
    queueItemSent(state) {
      state.sentCount += 1;
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const queueReducer = queueSlice.reducer;
export const { queueChanged, queueItemSent } = queueSlice.actions;

const selectItems = (state) => state.queue.items;

export const selectIsQueueLoaded = (state) => state.queue.isLoaded;
export const selectSentCount = (state) => state.queue.sentCount;
export const selectPendingItems = createSelector(selectItems, (items) => items.filter((item) => !item.failure));
export const selectFailedItems = createSelector(selectItems, (items) => items.filter((item) => item.failure));

/** Returns a selector of the pending items of one kind, oldest first. */
export function createPendingItemsSelector(kind) {
  return createSelector(selectPendingItems, (items) => items.filter((item) => item.kind === kind));
}

/** Returns a matcher of the `queueItemSent` actions of one kind. */
export function matchItemSent(kind) {
  return (action) => queueItemSent.match(action) && action.payload.item.kind === kind;
}
