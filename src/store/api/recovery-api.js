import { api } from './api';
import { buildChangeTags, buildQueryTags } from './tags';

/** @typedef {import('./schema').components['schemas']['RecoveryPlan']} RecoveryPlan */
/** @typedef {import('./schema').components['schemas']['RecoveryTemplate']} RecoveryTemplate */

const buildPlansPath = (patientId) => `/patients/${encodeURIComponent(patientId)}/recovery-plans`;
const buildTemplatePath = (templateId) => `/recovery-templates/${encodeURIComponent(templateId)}`;
const getRecordTags = (_result, _error, patientId) => buildQueryTags(['recovery'], patientId);
const getChangeTags = (_result, _error, { patientId }) => buildChangeTags('recovery', patientId);
const getItems = ({ items }) => items;

export const recoveryApi = api.injectEndpoints({
  endpoints: (build) => ({
    assignRecoveryPlan: build.mutation({
      invalidatesTags: getChangeTags,
      query: ({ patientId, ...body }) => ({ body, method: 'POST', path: buildPlansPath(patientId) }),
    }),
    deleteRecoveryTemplate: build.mutation({
      invalidatesTags: buildChangeTags('library'),
      query: (templateId) => ({ method: 'DELETE', path: buildTemplatePath(templateId) }),
    }),
    endRecoveryPlan: build.mutation({
      invalidatesTags: getChangeTags,
      query: ({ id }) => ({ method: 'POST', path: `/recovery-plans/${id}/end` }),
    }),
    getActiveRecoveryPlan: build.query({
      providesTags: getRecordTags,
      query: (patientId) => ({ params: { isActive: true }, path: buildPlansPath(patientId) }),
      transformResponse: ({ items }) => items[0] ?? null,
    }),
    getRecoveryTemplate: build.query({
      providesTags: buildQueryTags(['library']),
      query: (templateId) => ({ path: buildTemplatePath(templateId) }),
    }),
    listRecoveryPlans: build.query({
      providesTags: getRecordTags,
      query: (patientId) => ({ includesAllPages: true, path: buildPlansPath(patientId) }),
      transformResponse: getItems,
    }),
    listRecoveryTemplates: build.query({
      providesTags: buildQueryTags(['library']),
      query: (teamId) => ({ includesAllPages: true, params: { teamId }, path: '/recovery-templates' }),
      transformResponse: getItems,
    }),
    saveRecoveryTemplate: build.mutation({
      invalidatesTags: buildChangeTags('library'),
      query: ({ id, ...body }) =>
        id
          ? { body, method: 'PUT', path: buildTemplatePath(id) }
          : { body, method: 'POST', path: '/recovery-templates' },
    }),
    updateRecoveryPlan: build.mutation({
      invalidatesTags: getChangeTags,
      query: ({ id, patientId: _patientId, ...body }) => ({ body, method: 'PUT', path: `/recovery-plans/${id}` }),
    }),
  }),
});

export const {
  useAssignRecoveryPlanMutation,
  useDeleteRecoveryTemplateMutation,
  useEndRecoveryPlanMutation,
  useGetActiveRecoveryPlanQuery,
  useGetRecoveryTemplateQuery,
  useListRecoveryPlansQuery,
  useListRecoveryTemplatesQuery,
  useSaveRecoveryTemplateMutation,
  useUpdateRecoveryPlanMutation,
} = recoveryApi;
