import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { Button, EmptyState, Notice, PagedList, Row, Stack, Text } from '..';
import { useLayout } from '../../hooks/use-layout';
import { t } from '../../i18n';
import {
  dropLaterWorklistPages,
  useCountWorklistItemsQuery,
  useListWorklistItemsInfiniteQuery,
  WORKLIST_POLLING,
} from '../../store/api/worklist-api';
import { selectConnection } from '../../store/connection-slice';
import { spacing } from '../../theme';
import { GettingStarted } from '../team/getting-started';
import { WorklistCounts } from './worklist-counts';
import { WorklistRow } from './worklist-row';

const TOP_OFFSET_LIMIT = 400;

const renderItem = (item) => <WorklistRow item={item} />;

function NotLiveNotice() {
  const { isOffline, realtimeStatus } = useSelector(selectConnection);

  return isOffline || realtimeStatus === 'disconnected' ? (
    <Notice
      icon="access-point-off"
      message={t('worklist.notLiveMessage')}
      title={t('worklist.notLiveTitle')}
      tone="error"
    />
  ) : null;
}

/** A refetch requests each loaded page in turn. New flags appear at the top, so there only the first page is kept. */
function ItemList({ kind, query, ...props }) {
  const dispatch = useDispatch();
  const [isAtTop, setIsAtTop] = useState(true);
  const hasLaterPages = query.currentData?.pages.length > 1;

  function handleScroll({ nativeEvent: { contentOffset, layoutMeasurement } }) {
    // On the web a scroll's last event can arrive after the screen is covered, with height and offset 0.
    if (layoutMeasurement.height > 0) {
      setIsAtTop(contentOffset.y < TOP_OFFSET_LIMIT);
    }
  }

  useEffect(() => {
    if (isAtTop && hasLaterPages) {
      dispatch(dropLaterWorklistPages({ kind }));
    }
  }, [dispatch, hasLaterPages, isAtTop, kind]);

  return <PagedList query={query} renderItem={renderItem} onScroll={handleScroll} {...props} />;
}

export function Worklist() {
  const { gutter, isShort } = useLayout();
  const [kind, setKind] = useState();
  const countQuery = useCountWorklistItemsQuery(undefined, WORKLIST_POLLING);
  const itemQuery = useListWorklistItemsInfiniteQuery({ kind }, WORKLIST_POLLING);
  // The list's Retry also reloads the counts.
  const query = { ...itemQuery, refetch: () => Promise.all([countQuery.refetch(), itemQuery.refetch()]) };
  const empty = (
    <EmptyState
      icon="check"
      message={kind ? null : t('worklist.emptyMessage')}
      title={t(kind ? `worklist.emptyTitles.${kind}` : 'worklist.emptyTitle')}
      tone="success"
    />
  );
  const summary = (
    <>
      <NotLiveNotice />
      <Stack gap="xs">
        <WorklistCounts query={countQuery} selectedKind={kind} onChange={setKind} />
        {kind ? (
          <Row wrap gap="md">
            <Text variant="detail">{t('worklist.filteredBy', { kind: t(`worklist.kinds.${kind}`) })}</Text>
            <Button isCompact label={t('worklist.showAll')} variant="link" onPress={() => setKind(undefined)} />
          </Row>
        ) : null}
      </Stack>
    </>
  );

  // Where there is room the summary stays in view, so that a new flag is seen however far the list is scrolled.
  return (
    <>
      {isShort ? null : (
        <Stack gap="md" style={{ paddingBottom: kind ? spacing.xs : spacing.lg, paddingHorizontal: gutter }}>
          {summary}
        </Stack>
      )}
      <ItemList
        key={kind}
        empty={kind ? empty : <GettingStarted>{empty}</GettingStarted>}
        header={isShort ? summary : null}
        kind={kind}
        query={query}
      />
    </>
  );
}
