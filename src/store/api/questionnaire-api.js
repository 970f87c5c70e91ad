import { api, buildPagedQuery } from './api';
import { buildChangeTags, buildQueryTags } from './tags';

/** @typedef {import('./schema').components['schemas']['Questionnaire']} Questionnaire */
/** @typedef {import('./schema').components['schemas']['QuestionnaireAssignment']} QuestionnaireAssignment */

// The first page is what a patient's phone keeps for offline use.
const CLOSED_PAGE_SIZE = 20;

const buildAssignmentsPath = (patientId) => `/patients/${encodeURIComponent(patientId)}/questionnaire-assignments`;
const buildAssignmentPath = (assignmentId) => `/questionnaire-assignments/${encodeURIComponent(assignmentId)}`;
const buildQuestionnairePath = (questionnaireId) => `/questionnaires/${encodeURIComponent(questionnaireId)}`;
const getRecordTags = (_result, _error, patientId) => buildQueryTags(['questionnaire'], patientId);
const getChangeTags = (_result, _error, { patientId }) => buildChangeTags('questionnaire', patientId);
const getItems = ({ items }) => items;

export const questionnaireApi = api.injectEndpoints({
  endpoints: (build) => ({
    assignQuestionnaire: build.mutation({
      invalidatesTags: getChangeTags,
      query: ({ patientId, ...body }) => ({ body, method: 'POST', path: buildAssignmentsPath(patientId) }),
    }),
    getQuestionnaire: build.query({
      providesTags: buildQueryTags(['library']),
      query: (questionnaireId) => ({ path: buildQuestionnairePath(questionnaireId) }),
    }),
    getQuestionnaireAssignment: build.query({
      providesTags: (assignment) => buildQueryTags(['questionnaire'], assignment?.patientId),
      query: (assignmentId) => ({ path: buildAssignmentPath(assignmentId) }),
    }),
    listClosedQuestionnaires: build.infiniteQuery({
      ...buildPagedQuery((patientId) => ({
        params: { isOpen: false, limit: CLOSED_PAGE_SIZE },
        path: buildAssignmentsPath(patientId),
      })),
      providesTags: getRecordTags,
    }),
    listOpenQuestionnaires: build.query({
      providesTags: getRecordTags,
      query: (patientId) => ({
        includesAllPages: true,
        params: { isOpen: true },
        path: buildAssignmentsPath(patientId),
      }),
      // Soonest due first.
      transformResponse: ({ items }) => items.reverse(),
    }),
    listQuestionnaires: build.query({
      providesTags: buildQueryTags(['library']),
      query: (teamId) => ({ includesAllPages: true, params: { teamId }, path: '/questionnaires' }),
      transformResponse: getItems,
    }),
    listQuestionnaireScores: build.query({
      providesTags: getRecordTags,
      query: (patientId) => ({ includesAllPages: true, path: `/patients/${patientId}/questionnaire-scores` }),
      transformResponse: getItems,
    }),
    markQuestionnaireRead: build.mutation({
      invalidatesTags: getChangeTags,
      query: ({ id }) => ({ method: 'POST', path: `${buildAssignmentPath(id)}/mark-read` }),
    }),
    previewQuestionnaireScore: build.query({
      query: (body) => ({ body, method: 'POST', path: '/questionnaire-score-previews' }),
    }),
    removeQuestionnaire: build.mutation({
      invalidatesTags: buildChangeTags('library'),
      query: (questionnaireId) => ({ method: 'DELETE', path: buildQuestionnairePath(questionnaireId) }),
    }),
    saveQuestionnaire: build.mutation({
      invalidatesTags: buildChangeTags('library'),
      query: ({ id, ...body }) =>
        id
          ? { body, method: 'PUT', path: buildQuestionnairePath(id) }
          : { body, method: 'POST', path: '/questionnaires' },
    }),
    submitQuestionnaire: build.mutation({
      invalidatesTags: getChangeTags,
      query: ({ answers, id }) => ({ body: { answers }, method: 'POST', path: `${buildAssignmentPath(id)}/submit` }),
    }),
    withdrawQuestionnaire: build.mutation({
      invalidatesTags: getChangeTags,
      query: ({ id }) => ({ method: 'DELETE', path: buildAssignmentPath(id) }),
    }),
  }),
});

export const {
  useAssignQuestionnaireMutation,
  useGetQuestionnaireAssignmentQuery,
  useGetQuestionnaireQuery,
  useListClosedQuestionnairesInfiniteQuery,
  useListOpenQuestionnairesQuery,
  useListQuestionnaireScoresQuery,
  useListQuestionnairesQuery,
  useMarkQuestionnaireReadMutation,
  usePreviewQuestionnaireScoreQuery,
  useRemoveQuestionnaireMutation,
  useSaveQuestionnaireMutation,
  useSubmitQuestionnaireMutation,
  useWithdrawQuestionnaireMutation,
} = questionnaireApi;
