import { api, buildPagedQuery } from './api';
import { buildChangeTags, buildQueryTags } from './tags';

/** @typedef {import('./schema').components['schemas']['Resource']} Resource */

const getLibraryChangeTags = () => [...buildChangeTags('library'), ...buildChangeTags('resource')];
const getAssignmentChangeTags = (_result, _error, { patientId }) => buildChangeTags('resource', patientId);

export const resourceApi = api.injectEndpoints({
  endpoints: (build) => ({
    assignResources: build.mutation({
      invalidatesTags: getAssignmentChangeTags,
      query: ({ patientId, ...body }) => ({ body, method: 'POST', path: `/patients/${patientId}/resources` }),
    }),
    createResource: build.mutation({
      invalidatesTags: getLibraryChangeTags,
      query: (body) => ({ body, method: 'POST', path: '/resources' }),
    }),
    getResource: build.query({
      providesTags: buildQueryTags(['library', 'resource']),
      query: (resourceId) => ({ path: `/resources/${encodeURIComponent(resourceId)}` }),
    }),
    listAssignedResources: build.query({
      providesTags: (_result, _error, patientId) => buildQueryTags(['resource'], patientId),
      query: (patientId) => ({ path: `/patients/${patientId}/resources` }),
    }),
    listResources: build.infiniteQuery({
      ...buildPagedQuery((params) => ({ params, path: '/resources' })),
      providesTags: buildQueryTags(['library']),
    }),
    removeResource: build.mutation({
      invalidatesTags: getLibraryChangeTags,
      query: (resourceId) => ({ method: 'DELETE', path: `/resources/${resourceId}` }),
    }),
    unassignResource: build.mutation({
      invalidatesTags: getAssignmentChangeTags,
      query: ({ patientId, resourceId }) => ({
        method: 'DELETE',
        path: `/patients/${patientId}/resources/${resourceId}`,
      }),
    }),
    updateResource: build.mutation({
      invalidatesTags: getLibraryChangeTags,
      query: ({ resourceId, ...body }) => ({ body, method: 'PUT', path: `/resources/${resourceId}` }),
    }),
  }),
});

export const {
  useAssignResourcesMutation,
  useCreateResourceMutation,
  useGetResourceQuery,
  useListAssignedResourcesQuery,
  useListResourcesInfiniteQuery,
  useRemoveResourceMutation,
  useUnassignResourceMutation,
  useUpdateResourceMutation,
} = resourceApi;
