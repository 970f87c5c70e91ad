import { combineReducers } from '@reduxjs/toolkit';

import { appendItem } from '../sync/queue-items';
import { buildDiaryEntryItem, buildDiaryRemovalItem, buildGoalEntryItem } from '../sync/self-management-items';
import { queueChanged, queueItemSent, queueReducer } from './queue-slice';
import { selectOwnDiary, selectOwnGoals, selfManagementReducer } from './self-management-slice';

const DATE = '2027-03-10';
const GOAL_ENTRY = { date: DATE, target: 2_000, value: 900 };
const GOAL = { entries: [GOAL_ENTRY], id: 'goal', label: 'Steps', target: 3_000, unit: 'steps' };
const DIARY_ENTRY = { date: DATE, id: 'entry', severity: 4, symptoms: [], syncedAt: `${DATE}T08:00:00.000Z`, text: '' };

const reducer = combineReducers({
  cache: combineReducers({ selfManagement: selfManagementReducer }),
  queue: queueReducer,
});

function receiveList(endpointName, items) {
  const meta = { arg: { endpointName }, requestId: 'request', requestStatus: 'fulfilled' };

  return { meta, payload: { items }, type: 'api/executeQuery/fulfilled' };
}

/** The result of `selector` after each of `actions`, which follow `initialAction`. */
function listSelections(selector, initialAction, actions) {
  return actions.map((_action, index) =>
    selector([initialAction, ...actions.slice(0, index + 1)].reduce(reducer, undefined)),
  );
}

const listSendActions = (item, record) => [queueChanged([item]), queueItemSent({ item, record }), queueChanged([])];

test("an edit replaces the date's goal entry, with its target, in every state while it is sent", () => {
  const record = { ...GOAL_ENTRY, value: 2_100 };
  const actions = listSendActions(buildGoalEntryItem(GOAL, record), record);

  const selections = listSelections(selectOwnGoals, receiveList('listGoals', [GOAL]), actions);

  expect(selections.map(([goal]) => goal.entries)).toMatchObject([[record], [record], [record]]);
});

test('a refused goal entry does not count', () => {
  const item = { ...buildGoalEntryItem(GOAL, { date: DATE, value: 5 }), failure: { message: 'Refused' } };

  const [goals] = listSelections(selectOwnGoals, receiveList('listGoals', [GOAL]), [queueChanged([item])]);

  expect(goals).toEqual([GOAL]);
});

test('a diary entry appears exactly once in every state while it is sent and refetched', () => {
  const [queueAction, ...sendActions] = listSendActions(buildDiaryEntryItem('patient', DIARY_ENTRY), DIARY_ENTRY);
  const actions = [queueAction, receiveList('listRecentDiaryEntries', [DIARY_ENTRY]), ...sendActions];

  const selections = listSelections(selectOwnDiary, receiveList('listRecentDiaryEntries', []), actions);

  expect(selections.map(({ entries }) => entries.length)).toEqual([1, 1, 1, 1]);
});

test('a deleted diary entry stays hidden in every state while the deletion is sent', () => {
  const actions = listSendActions(buildDiaryRemovalItem('patient', DIARY_ENTRY), null);

  const selections = listSelections(selectOwnDiary, receiveList('listRecentDiaryEntries', [DIARY_ENTRY]), actions);

  expect(selections.map(({ entries }) => entries)).toEqual([[], [], []]);
});

test('a diary entry that is deleted before it was sent is never sent', () => {
  const items = appendItem(
    [{ ...buildDiaryEntryItem('patient', DIARY_ENTRY), id: 'item' }],
    buildDiaryRemovalItem('patient', DIARY_ENTRY),
  );

  expect(items.map(({ request }) => request.method)).toEqual(['DELETE']);
});
