import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { useGetLatestLettersQuery, useListLettersInfiniteQuery } from '../store/api/letter-api';
import { selectLetters, selectReadLetterIds } from '../store/letters-slice';
import { useUser } from './use-user';

// The API's order: by `sentAt`, then by `id`.
const getSortKey = ({ id, sentAt }) => `${sentAt}${id}`;

/** The patient's letters: the persisted first page, followed by the older pages that `olderQuery` has fetched. */
export function useInbox() {
  const patientId = useUser().id;
  const { hasOlderLetters, isLoaded, items } = useSelector(selectLetters);
  const readIds = useSelector(selectReadLetterIds);
  // Fetching on open finds a letter whose push never arrived.
  const query = useGetLatestLettersQuery(patientId, { refetchOnMountOrArgChange: true });
  const olderQuery = useListLettersInfiniteQuery(patientId, { skip: !hasOlderLetters });
  const pages = olderQuery.currentData?.pages;

  const letters = useMemo(() => {
    const isOlder = (letter) => items.length > 0 && getSortKey(letter) < getSortKey(items.at(-1));
    const olderLetters = pages?.flatMap((page) => page.items).filter(isOlder) ?? [];

    return [...items, ...olderLetters].map((letter) => ({
      ...letter,
      isUnread: !letter.readAt && !readIds.has(letter.id),
    }));
  }, [items, pages, readIds]);

  return { hasMore: hasOlderLetters && (!pages || olderQuery.hasNextPage), isLoaded, letters, olderQuery, query };
}
