import { api, buildPagedQuery } from './api';
import { buildChangeTags, buildQueryTags } from './tags';

/** @typedef {import('./schema').components['schemas']['MeasureAssignment']} MeasureAssignment */
/** @typedef {import('./schema').components['schemas']['Reading']} Reading */

const buildReadingsRequest = ({ patientId, ...params }) => ({ params, path: `/patients/${patientId}/readings` });
const getReadingTags = (_result, _error, { patientId }) => buildQueryTags(['reading'], patientId);
const buildRangeQuery = () => ({
  providesTags: getReadingTags,
  query: (filter) => ({ ...buildReadingsRequest(filter), includesAllPages: true }),
});

export const monitoringApi = api.injectEndpoints({
  endpoints: (build) => ({
    listMeasureAssignments: build.query({
      providesTags: (_result, _error, patientId) => buildQueryTags(['measure', 'reading'], patientId),
      query: (patientId) => ({ path: `/patients/${patientId}/measure-assignments` }),
    }),
    listReadings: build.infiniteQuery({ ...buildPagedQuery(buildReadingsRequest), providesTags: getReadingTags }),
    listReadingsInRange: build.query(buildRangeQuery()),
    // A separate endpoint, because its response replaces the readings in the patient's cache.
    listReadingsToCache: build.query(buildRangeQuery()),
    markReadingInError: build.mutation({
      invalidatesTags: (reading) => (reading ? buildChangeTags('reading', reading.patientId) : []),
      query: ({ readingId, reason }) => ({
        body: { reason },
        method: 'POST',
        path: `/readings/${readingId}/mark-entered-in-error`,
      }),
    }),
  }),
});

export const {
  useListMeasureAssignmentsQuery,
  useListReadingsInfiniteQuery,
  useListReadingsInRangeQuery,
  useListReadingsToCacheQuery,
  useMarkReadingInErrorMutation,
} = monitoringApi;
