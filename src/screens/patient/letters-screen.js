import { useEffect, useState } from 'react';

import { Button, EmptyState, LoadingState, Notice, Screen, VirtualList } from '../../components';
import { InboxRow } from '../../components/letters/inbox-row';
import { isConnectionError } from '../../errors/request-error';
import { useInbox } from '../../hooks/use-inbox';
import { useNow } from '../../hooks/use-now';
import { t } from '../../i18n';
import { ROUTES } from '../../navigation/routes';

function OlderLettersState({ query }) {
  return query.isError ? (
    <Notice message={t(isConnectionError(query.error) ? 'letters.olderOffline' : 'letters.olderFailed')} tone="neutral">
      <Button isCompact label={t('common.retry')} variant="link" onPress={query.refetch} />
    </Notice>
  ) : (
    <LoadingState />
  );
}

export function LettersScreen({ navigation }) {
  const now = useNow();
  const { hasMore, isLoaded, letters, olderQuery, query } = useInbox();
  const [endReachedCount, setEndReachedCount] = useState(null);
  const { fetchNextPage, hasNextPage, isError, isFetching } = olderQuery;
  const shouldFetchPage = endReachedCount === letters.length && hasNextPage && !isFetching && !isError;

  // The end can be reached during another fetch, which would ignore a request for the next page.
  useEffect(() => {
    if (shouldFetchPage) {
      fetchNextPage();
    }
  }, [fetchNextPage, shouldFetchPage]);

  const renderLetter = (letter) => (
    <InboxRow letter={letter} now={now} onPress={() => navigation.navigate(ROUTES.letter, { letterId: letter.id })} />
  );

  return (
    <Screen isScrollable={false} title={t('letters.title')}>
      <VirtualList
        empty={<EmptyState icon="email-outline" message={t('letters.emptyMessage')} title={t('letters.emptyTitle')} />}
        footer={hasMore ? <OlderLettersState query={olderQuery} /> : null}
        hasData={isLoaded}
        items={letters}
        query={query}
        renderItem={renderLetter}
        onEndReached={() => setEndReachedCount(letters.length)}
      />
    </Screen>
  );
}
