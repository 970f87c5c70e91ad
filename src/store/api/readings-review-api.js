import { api } from './api';
import { buildChangeTags } from './tags';

/** @typedef {import('./schema').components['schemas']['MeasureDefinition']} MeasureDefinition */

const getChangeTags =
  (topic) =>
  (_result, _error, { patientId }) =>
    buildChangeTags(topic, patientId);

const readingsReviewApi = api.injectEndpoints({
  endpoints: (build) => ({
    createMeasureAssignment: build.mutation({
      invalidatesTags: getChangeTags('measure'),
      query: ({ patientId, ...body }) => ({ body, method: 'POST', path: `/patients/${patientId}/measure-assignments` }),
    }),
    listMeasureTypes: build.query({ query: () => ({ path: '/measure-types' }) }),
    reviewReadings: build.mutation({
      invalidatesTags: getChangeTags('reading'),
      query: ({ patientId, ...body }) => ({ body, method: 'POST', path: `/patients/${patientId}/reading-reviews` }),
    }),
    updateMeasureAssignment: build.mutation({
      invalidatesTags: getChangeTags('measure'),
      query: ({ assignmentId, changes }) => ({
        body: changes,
        method: 'PATCH',
        path: `/measure-assignments/${assignmentId}`,
      }),
    }),
  }),
});

export const {
  useCreateMeasureAssignmentMutation,
  useListMeasureTypesQuery,
  useReviewReadingsMutation,
  useUpdateMeasureAssignmentMutation,
} = readingsReviewApi;
