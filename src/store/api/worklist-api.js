import { api, buildPagedQuery } from './api';
import { buildQueryTags } from './tags';

/** @typedef {import('./schema').components['schemas']['WorklistItem']} WorklistItem */

/** Readings go missing with no event, and polling also bounds the delay when the socket is down. */
export const WORKLIST_POLLING = { pollingInterval: 60_000 };

const PAGE_SIZE = 100;
const WORKLIST_TAGS = buildQueryTags(['appointment', 'measure', 'questionnaire', 'reading', 'team', 'user']);

const worklistApi = api.injectEndpoints({
  endpoints: (build) => ({
    countWorklistItems: build.query({
      providesTags: WORKLIST_TAGS,
      query: () => ({ path: '/worklist/counts' }),
      transformResponse: ({ items }) => Object.fromEntries(items.map(({ count, kind }) => [kind, count])),
    }),
    listWorklistItems: build.infiniteQuery({
      ...buildPagedQuery(({ kind }) => ({ params: { kind, limit: PAGE_SIZE }, path: '/worklist' })),
      providesTags: WORKLIST_TAGS,
    }),
  }),
});

export function dropLaterWorklistPages(filter) {
  return worklistApi.util.updateQueryData('listWorklistItems', filter, ({ pageParams, pages }) => {
    pageParams.splice(1);
    pages.splice(1);
  });
}

export const { useCountWorklistItemsQuery, useListWorklistItemsInfiniteQuery } = worklistApi;
