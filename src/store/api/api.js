import { createApi } from '@reduxjs/toolkit/query/react';

import { isRetryable } from '../../errors/request-error';
import { selectSentCount } from '../queue-slice';
import { TOPICS } from './tags';

const MAX_PAGE_SIZE = 500;

async function fetchAllPages(sendRequest, request) {
  const items = [];
  let cursor;

  do {
    const page = await sendRequest({ ...request, params: { ...request.params, cursor, limit: MAX_PAGE_SIZE } });

    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);

  return { items, nextCursor: null };
}

/** An endpoint's `query` returns `{ path, method?, params?, body?, isPublic?, includesAllPages? }`. */
async function runBaseQuery(request, { extra: { sendRequest }, getState, type }) {
  try {
    let data;
    let sentCount;

    // A response that was requested before a queued item was sent may lack that item, so it is requested again.
    do {
      sentCount = selectSentCount(getState());
      data = await (request.includesAllPages ? fetchAllPages(sendRequest, request) : sendRequest(request));
    } while (type === 'query' && sentCount !== selectSentCount(getState()));

    return { data };
  } catch ({ code, fields, kind, message, status }) {
    return { error: { code, fields, kind, message, status } };
  }
}

export const api = createApi({
  baseQuery: runBaseQuery,
  endpoints: () => ({}),
  // The default holds back every refetch, including the worklist's, while any one request is pending.
  invalidationBehavior: 'immediately',
  tagTypes: TOPICS,
});

export function selectHasRetryableQueryError(state) {
  return Object.values(state[api.reducerPath].queries).some(
    ({ error, status }) => status === 'rejected' && isRetryable(error),
  );
}

/** Options for `build.infiniteQuery` over a `{ items, nextCursor }` list. */
export function buildPagedQuery(buildRequest) {
  return {
    infiniteQueryOptions: { getNextPageParam: (page) => page.nextCursor, initialPageParam: '' },
    query({ pageParam, queryArg }) {
      const request = buildRequest(queryArg);

      return { ...request, params: { ...request.params, cursor: pageParam || undefined } };
    },
  };
}

/** Refetches every query that is on screen, and resolves when they have settled. */
export function refetchAll() {
  return async (dispatch) => {
    dispatch(api.util.invalidateTags(TOPICS));
    await Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  };
}
