import { createSelector, createSlice } from '@reduxjs/toolkit';

import { t } from '../i18n';
import { recoveryApi } from './api/recovery-api';
import { createPendingItemsSelector, matchItemSent } from './queue-slice';

const TICK_KIND = 'milestoneTick';

const recoverySlice = createSlice({
  name: 'recovery',
  initialState: { plan: null },
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addMatcher(recoveryApi.endpoints.getActiveRecoveryPlan.matchFulfilled, (state, { payload: plan }) => {
        state.plan = plan;
      })
      .addMatcher(matchItemSent(TICK_KIND), (state, { payload: { record } }) => {
        if (state.plan?.id === record.id) {
          state.plan = record.endedAt ? null : record;
        }
      }),
});

export const recoveryReducer = recoverySlice.reducer;

/** The queue item that ticks a milestone, or unticks it when `completedAt` is null. */
export function buildTickItem(planId, { id, title }, completedAt) {
  return {
    kind: TICK_KIND,
    meta: { milestoneId: id },
    replaceKey: `${TICK_KIND}:${id}`,
    request: { body: { completedAt }, method: 'PUT', path: `/recovery-plans/${planId}/milestones/${id}/completion` },
    summary: { detail: t(completedAt ? 'recovery.markedDone' : 'recovery.markedNotDone'), title },
  };
}

/** The active plan with the queued ticks applied and marked `isPending`, or null. */
export const selectRecoveryPlan = createSelector(
  [(state) => state.cache.recovery.plan, createPendingItemsSelector(TICK_KIND)],
  (plan, tickItems) => {
    const ticks = new Map(tickItems.map(({ meta, request }) => [meta.milestoneId, request.body]));
    const applyTick = (milestone) =>
      ticks.has(milestone.id) ? { ...milestone, ...ticks.get(milestone.id), isPending: true } : milestone;

    return plan && { ...plan, milestones: plan.milestones.map(applyTick) };
  },
);
