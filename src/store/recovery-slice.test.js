import { combineReducers } from '@reduxjs/toolkit';

import { buildFulfilledAction } from '../../dev/testing/api-actions';
import { queueChanged, queueItemSent, queueReducer } from './queue-slice';
import { buildTickItem, recoveryReducer, selectRecoveryPlan } from './recovery-slice';

const TICK_TIME = '2027-03-10T09:00:00.000Z';
const MILESTONE = { completedAt: null, id: 'walk', title: 'Walk outside' };
const PLAN = { endedAt: null, id: 'knee', milestones: [MILESTONE] };
const TICKED_PLAN = { ...PLAN, milestones: [{ ...MILESTONE, completedAt: TICK_TIME }] };
const TICK_ITEM = buildTickItem(PLAN.id, MILESTONE, TICK_TIME);

const reducer = combineReducers({ cache: combineReducers({ recovery: recoveryReducer }), queue: queueReducer });

const receivePlan = (plan) => buildFulfilledAction('executeQuery', 'getActiveRecoveryPlan', plan);
const getPlan = (...actions) => selectRecoveryPlan([receivePlan(PLAN), ...actions].reduce(reducer, undefined));

test('a queued tick survives a refetch that does not have it yet', () => {
  expect(getPlan(queueChanged([TICK_ITEM]), receivePlan(PLAN)).milestones).toMatchObject([
    { completedAt: TICK_TIME, isPending: true },
  ]);
});

test('a sent tick stays after it leaves the queue', () => {
  expect(getPlan(queueItemSent({ item: TICK_ITEM, record: TICKED_PLAN }), queueChanged([]))).toEqual(TICKED_PLAN);
});

test('a refused tick does not count as progress', () => {
  expect(getPlan(queueChanged([{ ...TICK_ITEM, failure: { canRetry: false } }]))).toEqual(PLAN);
});

test('the response to a late tick does not replace a newer plan', () => {
  const newPlan = { ...PLAN, id: 'hip' };
  const endedPlan = { ...TICKED_PLAN, endedAt: TICK_TIME };

  expect(getPlan(receivePlan(newPlan), queueItemSent({ item: TICK_ITEM, record: endedPlan }))).toEqual(newPlan);
});
