import { combineReducers } from '@reduxjs/toolkit';

import { buildFulfilledAction } from '../../dev/testing/api-actions';
import {
  buildDraftItem,
  questionnairesReducer,
  selectAreOpenQuestionnairesLoaded,
  selectQuestionnaireAssignments,
} from './questionnaires-slice';
import { queueChanged, queueItemSent, queueReducer } from './queue-slice';

const PENDING = { answers: {}, id: 'first', status: 'pending' };
const DRAFT = { ...PENDING, answers: { pain: 3 }, status: 'draft' };
const SUBMITTED = { ...PENDING, answers: { pain: 4 }, status: 'submitted' };
const DRAFT_ITEM = buildDraftItem(DRAFT, DRAFT.answers);

const reducer = combineReducers({
  cache: combineReducers({ questionnaires: questionnairesReducer }),
  queue: queueReducer,
});

const receiveOpen = (assignments) => buildFulfilledAction('executeQuery', 'listOpenQuestionnaires', assignments);
const receiveSubmission = () => buildFulfilledAction('executeMutation', 'submitQuestionnaire', SUBMITTED);
const listAssignments = (...actions) =>
  selectQuestionnaireAssignments([receiveOpen([PENDING]), ...actions].reduce(reducer, undefined));

test('a queued draft survives a refetch that does not have it yet', () => {
  expect(listAssignments(queueChanged([DRAFT_ITEM]), receiveOpen([PENDING]))).toEqual([DRAFT]);
});

test('a draft that could not be sent still fills the form', () => {
  expect(listAssignments(queueChanged([{ ...DRAFT_ITEM, failure: { canRetry: true } }]))).toEqual([DRAFT]);
});

test('a sent draft stays after it leaves the queue', () => {
  expect(listAssignments(queueItemSent({ item: DRAFT_ITEM, record: DRAFT }), queueChanged([]))).toEqual([DRAFT]);
});

test('a draft is never applied to another assignment', () => {
  const other = { ...PENDING, id: 'second' };

  expect(listAssignments(receiveOpen([PENDING, other]), queueChanged([DRAFT_ITEM]))).toEqual([DRAFT, other]);
});

test.each([
  ['a queued draft', queueChanged([DRAFT_ITEM])],
  ['the late response to a draft', queueItemSent({ item: DRAFT_ITEM, record: DRAFT })],
  ['a stale list', receiveOpen([DRAFT])],
])('%s does not reopen submitted answers', (_description, action) => {
  expect(listAssignments(receiveSubmission(), action)).toEqual([SUBMITTED]);
});

test('nothing counts as loaded before the queue has been read', () => {
  expect(selectAreOpenQuestionnairesLoaded(reducer(undefined, receiveOpen([PENDING])))).toBe(false);
});
