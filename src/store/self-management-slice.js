import { createSelector, createSlice, isAnyOf, original } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';

import { mergeDiaryEntries } from '../domain/diary';
import { mergeGoalEntries } from '../domain/goals';
import { selfManagementApi } from './api/self-management-api';
import { createPendingItemsSelector, matchItemSent } from './queue-slice';

export const DIARY_ENTRY_KIND = 'diaryEntry';
export const GOAL_ENTRY_KIND = 'goalEntry';

const { createGoal, listGoals, listRecentDiaryEntries, updateGoal } = selfManagementApi.endpoints;

// An unchanged response keeps the same references, so it causes no render and no encrypted write.
function createListReducer(name, selectList) {
  return (state, { payload }) => {
    state[name] = copyWithStructuralSharing(original(state)[name], selectList(payload));
  };
}

function storeGoal(state, { payload: goal }) {
  const index = state.goals?.findIndex(({ id }) => id === goal.id) ?? -1;

  if (index >= 0) {
    state.goals[index] = goal;
  } else {
    state.goals?.push(goal);
  }
}

function storeGoalEntry(state, { payload: { item, record } }) {
  const goal = state.goals?.find(({ id }) => id === item.meta.goalId);

  if (goal) {
    goal.entries = mergeGoalEntries([...original(goal).entries, record]);
  }
}

// `record` is null after a removal.
function storeDiaryEntry(state, { payload: { item, record } }) {
  if (state.diary) {
    const otherEntries = original(state.diary).entries.filter(({ id }) => id !== item.meta.entryId);

    state.diary.entries = record ? mergeDiaryEntries([...otherEntries, record]) : otherEntries;
  }
}

/** `olderEntriesDate` is the date where the entries that are not in this page start, or null when there are none. */
export function buildDiary({ items, nextCursor }) {
  return { entries: items, olderEntriesDate: nextCursor ? items.at(-1).date : null };
}

const selfManagementSlice = createSlice({
  name: 'selfManagement',
  // Each part is null until it has loaded.
  initialState: { diary: null, goals: null },
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addMatcher(
        listGoals.matchFulfilled,
        createListReducer('goals', ({ items }) => items),
      )
      .addMatcher(listRecentDiaryEntries.matchFulfilled, createListReducer('diary', buildDiary))
      .addMatcher(isAnyOf(createGoal.matchFulfilled, updateGoal.matchFulfilled), storeGoal)
      .addMatcher(matchItemSent(GOAL_ENTRY_KIND), storeGoalEntry)
      .addMatcher(matchItemSent(DIARY_ENTRY_KIND), storeDiaryEntry),
});

export const selfManagementReducer = selfManagementSlice.reducer;

/** The patient's goals with their queued entries (`isPending`), or null until loaded. */
export const selectOwnGoals = createSelector(
  [(state) => state.cache.selfManagement.goals, createPendingItemsSelector(GOAL_ENTRY_KIND)],
  (goals, pendingItems) =>
    goals?.map((goal) => {
      const pendingEntries = pendingItems
        .filter(({ meta }) => meta.goalId === goal.id)
        .map(({ meta: { date, target }, request }) => ({ ...request.body, date, isPending: true, target }));

      return pendingEntries.length > 0
        ? { ...goal, entries: mergeGoalEntries([...goal.entries, ...pendingEntries]) }
        : goal;
    }) ?? null,
);

/** The patient's recent diary with its queued entries (`isPending`) and the `removedIds` that are still queued. */
export const selectOwnDiary = createSelector(
  [(state) => state.cache.selfManagement.diary, createPendingItemsSelector(DIARY_ENTRY_KIND)],
  (diary, pendingItems) => {
    const removedIds = pendingItems.filter(({ request }) => !request.body).map(({ meta }) => meta.entryId);
    const pendingEntries = pendingItems
      .filter(({ request }) => request.body)
      .map(({ meta, request }) => ({ ...request.body, id: meta.entryId, isPending: true, syncedAt: meta.syncedAt }));
    const storedEntries = diary?.entries.filter(({ id }) => !removedIds.includes(id)) ?? [];

    return {
      entries: mergeDiaryEntries([...storedEntries, ...pendingEntries]),
      isLoaded: diary !== null,
      olderEntriesDate: diary?.olderEntriesDate ?? null,
      removedIds,
    };
  },
);
