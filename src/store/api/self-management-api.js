import { api, buildPagedQuery } from './api';
import { buildChangeTags, buildQueryTags } from './tags';

/** @typedef {import('./schema').components['schemas']['DiaryEntry']} DiaryEntry */
/** @typedef {import('./schema').components['schemas']['Goal']} Goal */

const RECENT_DIARY_ENTRY_COUNT = 100;

const buildDiaryRequest = ({ patientId, ...params }) => ({ params, path: `/patients/${patientId}/diary-entries` });
const getGoalChangeTags = (goal) => (goal ? buildChangeTags('goal', goal.patientId) : []);

export const selfManagementApi = api.injectEndpoints({
  endpoints: (build) => ({
    createGoal: build.mutation({
      invalidatesTags: getGoalChangeTags,
      query: ({ patientId, ...body }) => ({ body, method: 'POST', path: `/patients/${patientId}/goals` }),
    }),
    listGoals: build.query({
      providesTags: (_result, _error, patientId) => buildQueryTags(['goal'], patientId),
      query: (patientId) => ({ includesAllPages: true, path: `/patients/${patientId}/goals` }),
    }),
    listOlderDiaryEntries: build.infiniteQuery({
      ...buildPagedQuery(buildDiaryRequest),
      providesTags: (_result, _error, { patientId }) => buildQueryTags(['diary'], patientId),
    }),
    listOlderGoalEntries: build.infiniteQuery({
      ...buildPagedQuery(({ goalId, to }) => ({ params: { to }, path: `/goals/${goalId}/entries` })),
      providesTags: (_result, _error, { patientId }) => buildQueryTags(['goal'], patientId),
    }),
    listRecentDiaryEntries: build.query({
      providesTags: (_result, _error, patientId) => buildQueryTags(['diary'], patientId),
      query: (patientId) => buildDiaryRequest({ limit: RECENT_DIARY_ENTRY_COUNT, patientId }),
    }),
    updateGoal: build.mutation({
      invalidatesTags: getGoalChangeTags,
      query: ({ goalId, ...body }) => ({ body, method: 'PATCH', path: `/goals/${goalId}` }),
    }),
  }),
});

export const {
  useCreateGoalMutation,
  useListGoalsQuery,
  useListOlderDiaryEntriesInfiniteQuery,
  useListOlderGoalEntriesInfiniteQuery,
  useListRecentDiaryEntriesQuery,
  useUpdateGoalMutation,
} = selfManagementApi;
