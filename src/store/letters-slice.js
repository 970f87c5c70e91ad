import { createSelector, createSlice } from '@reduxjs/toolkit';

import { letterApi } from './api/letter-api';
import { createPendingItemsSelector, matchItemSent } from './queue-slice';

const READ_MARK_KIND = 'letterRead';

/**
 * The first page of the inbox, without the letters' text, which `sync/letter-cache.js` stores. `unreadCount` covers
 * every page. `sentReadIds` are the read marks that the server accepted after that page was fetched.
 */
const lettersSlice = createSlice({
  name: 'letters',
  initialState: { hasOlderLetters: false, isLoaded: false, items: [], sentReadIds: [], unreadCount: 0 },
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addMatcher(letterApi.endpoints.getLatestLetters.matchFulfilled, (state, { payload }) => {
        const { items, nextCursor, unreadCount } = payload;

        Object.assign(state, {
          hasOlderLetters: nextCursor !== null,
          isLoaded: true,
          items,
          sentReadIds: [],
          unreadCount,
        });
      })
      .addMatcher(letterApi.endpoints.getLetter.matchFulfilled, (state, { payload: { id, isRemoved } }) => {
        const index = isRemoved ? state.items.findIndex((letter) => letter.id === id) : -1;

        if (index >= 0) {
          const [letter] = state.items.splice(index, 1);

          state.unreadCount -= letter.readAt || state.sentReadIds.includes(id) ? 0 : 1;
        }
      })
      .addMatcher(matchItemSent(READ_MARK_KIND), (state, { payload: { record } }) => {
        state.sentReadIds.push(record.id);
        state.unreadCount = record.unreadCount;
      }),
});

export const lettersReducer = lettersSlice.reducer;

export function buildReadMark(letterId) {
  return {
    isDisposable: true,
    kind: READ_MARK_KIND,
    meta: { letterId },
    replaceKey: `${READ_MARK_KIND}:${letterId}`,
    request: { method: 'POST', path: `/letters/${letterId}/read` },
  };
}

export const selectLetters = (state) => state.cache.letters;

const selectPendingReadIds = createSelector(createPendingItemsSelector(READ_MARK_KIND), (items) =>
  items.map(({ meta }) => meta.letterId),
);

const selectAcceptedReadIds = createSelector(selectLetters, ({ items, sentReadIds }) => [
  ...items.filter(({ readAt }) => readAt).map(({ id }) => id),
  ...sentReadIds,
]);

/** The letters that this device knows to be read, including marks that are still queued. */
export const selectReadLetterIds = createSelector(
  selectAcceptedReadIds,
  selectPendingReadIds,
  (acceptedIds, pendingIds) => new Set([...acceptedIds, ...pendingIds]),
);

export const selectUnreadLetterCount = createSelector(
  selectLetters,
  selectAcceptedReadIds,
  selectPendingReadIds,
  ({ unreadCount }, acceptedIds, pendingIds) =>
    Math.max(0, unreadCount - pendingIds.filter((id) => !acceptedIds.includes(id)).length),
);
