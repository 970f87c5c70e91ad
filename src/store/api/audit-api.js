import { api, buildPagedQuery } from './api';
import { buildQueryTags } from './tags';

/** @typedef {import('./schema').components['schemas']['AuditEntry']} AuditEntry */

const auditApi = api.injectEndpoints({
  endpoints: (build) => ({
    listAuditEvents: build.infiniteQuery({
      ...buildPagedQuery(({ patientId, ...params }) => ({ params, path: `/patients/${patientId}/audit-events` })),
      // A view sends no event, so a cached log would be out of date when the screen is opened again.
      keepUnusedDataFor: 0,
      providesTags: (_result, _error, { patientId }) => buildQueryTags(['audit'], patientId),
    }),
  }),
});

export const { useListAuditEventsInfiniteQuery } = auditApi;
