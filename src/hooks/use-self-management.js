import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import { useListAssignedResourcesQuery } from '../store/api/resource-api';
import { useListGoalsQuery, useListRecentDiaryEntriesQuery } from '../store/api/self-management-api';
import { selectOwnResources } from '../store/resources-slice';
import { buildDiary, selectOwnDiary, selectOwnGoals } from '../store/self-management-slice';
import { useUser } from './use-user';

// A patient reads the persisted slice and passes no `patientId`. A clinician reads the query for `patientId`.

function useRecordList(useQuery, selectOwnItems, patientId) {
  const user = useUser();
  const query = useQuery(patientId ?? user.id);
  const ownItems = useSelector(selectOwnItems);
  const items = user.role === 'patient' ? ownItems : query.currentData?.items;

  return { isLoaded: Boolean(items), items: items ?? [], query };
}

export function useAssignedResources(patientId) {
  return useRecordList(useListAssignedResourcesQuery, selectOwnResources, patientId);
}

export function useGoals(patientId) {
  return useRecordList(useListGoalsQuery, selectOwnGoals, patientId);
}

/** Returns `{ entries, isLoaded, olderEntriesDate, removedIds, query }`. */
export function useRecentDiary(patientId) {
  const user = useUser();
  const query = useListRecentDiaryEntriesQuery(patientId ?? user.id);
  const ownDiary = useSelector(selectOwnDiary);
  const page = query.currentData;
  const queryDiary = useMemo(
    () => ({ ...buildDiary(page ?? { items: [] }), isLoaded: Boolean(page), removedIds: [] }),
    [page],
  );

  return { ...(user.role === 'patient' ? ownDiary : queryDiary), query };
}

/** The pages of an infinite query that continue a list from the date `filter.to`. None is fetched before `loadMore`. */
export function useOlderEntries(useInfiniteQuery, filter) {
  const [isRequested, setIsRequested] = useState(false);
  const query = useInfiniteQuery(filter, { skip: !isRequested || !filter.to });
  const pages = filter.to ? query.currentData?.pages : undefined;
  const entries = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);
  const hasMore = Boolean(filter.to) && (!pages || query.hasNextPage);

  function loadMore() {
    if (!hasMore || query.isFetching) {
      return;
    }
    if (isRequested) {
      (pages ? query.fetchNextPage : query.refetch)();
    }
    setIsRequested(true);
  }

  return { entries, error: query.isError ? query.error : null, hasMore, isFetching: query.isFetching, loadMore };
}
