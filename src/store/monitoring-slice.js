import { createSelector, createSlice, isAnyOf, original } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';

import { buildMeasure, compactReading } from '../domain/measures';
import { isFlagged } from '../domain/readings';
import { monitoringApi } from './api/monitoring-api';
import { createPendingItemsSelector, matchItemSent, selectFailedItems } from './queue-slice';

export const READING_KIND = 'reading';
export const ERROR_MARK_KIND = 'readingErrorMark';

const { listMeasureAssignments, listReadingsToCache } = monitoringApi.endpoints;

// An unchanged response keeps the same references, so it causes no render and no encrypted write.
function replaceField(state, name, value) {
  state[name] = copyWithStructuralSharing(original(state)[name], value);
}

const monitoringSlice = createSlice({
  name: 'monitoring',
  // `unseenFlagIds` are readings that the server flagged differently from the notice shown when they were saved.
  initialState: { assignments: [], hasAssignments: false, hasReadings: false, readings: [], unseenFlagIds: [] },
  reducers: {
    flagSeen(state, { payload: readingId }) {
      state.unseenFlagIds = state.unseenFlagIds.filter((id) => id !== readingId);
    },
  },
  extraReducers: (builder) =>
    builder
      .addMatcher(listMeasureAssignments.matchFulfilled, (state, { payload }) => {
        const assignments = payload.items.map((assignment) => ({
          ...assignment,
          recentReadings: assignment.recentReadings.map(compactReading),
        }));

        replaceField(state, 'assignments', assignments);
        state.hasAssignments = true;
      })
      .addMatcher(listReadingsToCache.matchFulfilled, (state, { payload }) => {
        replaceField(state, 'readings', payload.items.map(compactReading));
        state.hasReadings = true;
      })
      .addMatcher(isAnyOf(matchItemSent(READING_KIND), matchItemSent(ERROR_MARK_KIND)), (state, { payload }) => {
        const { record } = payload;

        state.readings = [compactReading(record), ...original(state).readings.filter(({ id }) => id !== record.id)];
      })
      .addMatcher(matchItemSent(READING_KIND), (state, { payload: { item, record } }) => {
        if (isFlagged(record) && record.flag !== item.meta.flag) {
          state.unseenFlagIds.push(record.id);
        }
      }),
});

export const monitoringReducer = monitoringSlice.reducer;
export const { flagSeen } = monitoringSlice.actions;

const selectAssignments = (state) => state.cache.monitoring.assignments;
const selectStoredReadings = (state) => state.cache.monitoring.readings;

export const selectHasAssignments = (state) => state.cache.monitoring.hasAssignments;
export const selectHasReadings = (state) => state.cache.monitoring.hasReadings;
export const selectUnseenFlagIds = (state) => state.cache.monitoring.unseenFlagIds;
export const selectPendingReadingItems = createPendingItemsSelector(READING_KIND);

/** Whether the reading is in the queue or the cache. */
export const selectIsReadingOnPhone = (state, readingId) =>
  selectPendingReadingItems(state).some(({ request }) => request.body.id === readingId) ||
  selectStoredReadings(state).some(({ id }) => id === readingId);

/** The arguments of `buildMeasure`. */
export const selectReadingSources = createSelector(
  [selectStoredReadings, selectPendingReadingItems, selectFailedItems, createPendingItemsSelector(ERROR_MARK_KIND)],
  (storedReadings, pendingItems, failedItems, errorMarkItems) => ({
    errorMarkItems,
    readingItems: [...pendingItems, ...failedItems.filter((item) => item.kind === READING_KIND)],
    storedReadings,
  }),
);

export const selectMeasures = createSelector([selectAssignments, selectReadingSources], (assignments, sources) =>
  assignments.map((assignment) => buildMeasure(assignment, sources)),
);
