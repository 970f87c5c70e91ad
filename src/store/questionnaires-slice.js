import { createSelector, createSlice } from '@reduxjs/toolkit';

import { t } from '../i18n';
import { ROUTES } from '../navigation/routes';
import { questionnaireApi } from './api/questionnaire-api';
import { createPendingItemsSelector, matchItemSent, selectFailedItems, selectIsQueueLoaded } from './queue-slice';

const DRAFT_KIND = 'questionnaireDraft';

const { listClosedQuestionnaires, listOpenQuestionnaires, submitQuestionnaire } = questionnaireApi.endpoints;

/** Every open assignment, soonest due first, and the latest page of submitted and expired ones. */
const questionnairesSlice = createSlice({
  name: 'questionnaires',
  initialState: { closed: [], isClosedLoaded: false, isOpenLoaded: false, open: [] },
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addMatcher(listOpenQuestionnaires.matchFulfilled, (state, { payload: assignments }) => {
        state.isOpenLoaded = true;
        state.open = assignments;
      })
      .addMatcher(listClosedQuestionnaires.matchFulfilled, (state, { payload: { pages } }) => {
        state.closed = pages[0].items;
        state.isClosedLoaded = true;
      })
      .addMatcher(submitQuestionnaire.matchFulfilled, (state, { payload: assignment }) => {
        state.closed = [assignment, ...state.closed.filter(({ id }) => id !== assignment.id)];
        state.open = state.open.filter(({ id }) => id !== assignment.id);
      })
      .addMatcher(matchItemSent(DRAFT_KIND), (state, { payload: { record } }) => {
        state.open = state.open.map((assignment) => (assignment.id === record.id ? record : assignment));
      }),
});

export const questionnairesReducer = questionnairesSlice.reducer;

/** The queue item that saves a draft. It is dropped once the assignment is withdrawn, submitted or expired. */
export function buildDraftItem({ id: assignmentId, title }, answers) {
  return {
    correctionRoute: { name: ROUTES.questionnaireForm, params: { assignmentId } },
    kind: DRAFT_KIND,
    meta: { assignmentId },
    obsoleteStatuses: [404, 409],
    replaceKey: `${DRAFT_KIND}:${assignmentId}`,
    request: {
      body: { answers, enteredOffline: false },
      method: 'PUT',
      path: `/questionnaire-assignments/${assignmentId}/draft`,
    },
    summary: { detail: t('questionnaires.draftSummary'), title },
  };
}

const selectCache = (state) => state.cache.questionnaires;

/** Includes the queue, because a form opened without its queued draft would overwrite it. */
export const selectAreOpenQuestionnairesLoaded = (state) =>
  selectCache(state).isOpenLoaded && selectIsQueueLoaded(state);
export const selectAreClosedQuestionnairesLoaded = (state) => selectCache(state).isClosedLoaded;

/** Each cached assignment once, open ones first, with its unsent draft, whether that is queued or in "Not sent". */
export const selectQuestionnaireAssignments = createSelector(
  [selectCache, createPendingItemsSelector(DRAFT_KIND), selectFailedItems],
  ({ closed, open }, pendingItems, failedItems) => {
    const draftItems = [...failedItems.filter(({ kind }) => kind === DRAFT_KIND), ...pendingItems];
    const closedIds = new Set(closed.map(({ id }) => id));
    const drafts = new Map(draftItems.map(({ meta, request }) => [meta.assignmentId, request.body.answers]));
    const applyDraft = (assignment) =>
      drafts.has(assignment.id) ? { ...assignment, answers: drafts.get(assignment.id), status: 'draft' } : assignment;

    return [...open.filter(({ id }) => !closedIds.has(id)).map(applyDraft), ...closed];
  },
);

export const selectQuestionnaireAssignment = (state, assignmentId) =>
  selectQuestionnaireAssignments(state).find(({ id }) => id === assignmentId);
