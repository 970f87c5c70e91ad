import { useState } from 'react';

import { EmptyState, SearchField } from '..';
import { useDebouncedValue } from '../../hooks/use-debounced-value';
import { useUser } from '../../hooks/use-user';
import { t } from '../../i18n';
import { useListResourcesInfiniteQuery } from '../../store/api/resource-api';

const SEARCH_DELAY_MS = 250;

/** The paged `query` of a team's resources (all the user's teams by default), its `searchField` and `emptyState`. */
export function useLibrarySearch(teamId) {
  const { isAdmin } = useUser();
  const [text, setText] = useState('');
  const search = useDebouncedValue(text.trim(), SEARCH_DELAY_MS) || undefined;
  const query = useListResourcesInfiniteQuery({ search, teamId });
  const isLibraryEmpty = !search && !text && query.currentData?.pages[0].items.length === 0;

  return {
    emptyState: search ? (
      <EmptyState
        icon="magnify"
        message={t('resources.library.noMatchMessage')}
        title={t('resources.library.noMatchTitle')}
        tone="neutral"
      />
    ) : (
      <EmptyState
        icon="bookshelf"
        message={t(isAdmin ? 'resources.library.emptyMessage' : 'resources.library.emptyReaderMessage')}
        title={t('resources.library.emptyTitle')}
      />
    ),
    isLibraryEmpty,
    query,
    searchField: isLibraryEmpty ? null : (
      <SearchField label={t('resources.library.search')} value={text} onChangeText={setText} />
    ),
  };
}
