import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import { getPeriodStart, MAX_CHART_DAY_COUNT } from '../domain/chart-geometry';
import { buildMeasure, compactReading } from '../domain/measures';
import {
  useListMeasureAssignmentsQuery,
  useListReadingsInfiniteQuery,
  useListReadingsToCacheQuery,
} from '../store/api/monitoring-api';
import {
  selectHasAssignments,
  selectHasReadings,
  selectMeasures,
  selectReadingSources,
} from '../store/monitoring-slice';
import { useNow } from './use-now';
import { useUser } from './use-user';

const OLDER_PAGE_SIZE = 100;

/** The patient's measures from the cache and the queue. `query` is the request that refreshes the assignments. */
export function useMeasures() {
  return {
    isLoaded: useSelector(selectHasAssignments),
    measures: useSelector(selectMeasures),
    query: useListMeasureAssignmentsQuery(useUser().id),
  };
}

/** The state of the cached readings, which start at the instant `from`. */
export function useReadingCache() {
  const from = new Date(getPeriodStart(useNow(), MAX_CHART_DAY_COUNT)).toISOString();

  return {
    from,
    isLoaded: useSelector(selectHasReadings),
    query: useListReadingsToCacheQuery({ from, patientId: useUser().id }),
  };
}

/** Returns a function that asks for one more page. A request during a refetch would be ignored, so it is deferred. */
function useNextPageRequest({ currentData, fetchNextPage, hasNextPage, isError, isFetching }) {
  const pageCount = currentData?.pages.length ?? 0;
  const [requestedPageCount, setRequestedPageCount] = useState(0);
  const shouldFetch = pageCount < requestedPageCount && hasNextPage && !isFetching && !isError;

  useEffect(() => {
    if (shouldFetch) {
      fetchNextPage();
    }
  }, [fetchNextPage, pageCount, shouldFetch]);

  return () => setRequestedPageCount(pageCount + 1);
}

/** The cached readings of `assignment`, followed by the pages of older ones that `olderQuery` has loaded. */
export function useMeasureHistory(assignment, { skipsOlder = false } = {}) {
  const cache = useReadingCache();
  const sources = useSelector(selectReadingSources);
  const filter = {
    assignmentId: assignment.id,
    limit: OLDER_PAGE_SIZE,
    patientId: assignment.patientId,
    to: cache.from,
  };
  // Older pages without the cached days would leave an unmarked gap in the list.
  const olderQuery = useListReadingsInfiniteQuery(cache.isLoaded && !skipsOlder ? filter : skipToken);
  // `data` keeps the loaded pages on screen while `to` moves at midnight.
  const pages = olderQuery.data?.pages;

  const { readings } = useMemo(() => {
    const olderReadings = pages?.flatMap((page) => page.items.map(compactReading)) ?? [];

    return buildMeasure(assignment, { ...sources, storedReadings: [...sources.storedReadings, ...olderReadings] });
  }, [assignment, pages, sources]);

  return { cache, olderQuery, readings, requestNextPage: useNextPageRequest(olderQuery) };
}
