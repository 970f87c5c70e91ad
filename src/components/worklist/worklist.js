import { useState } from 'react';
import { useSelector } from 'react-redux';

import { Button, EmptyState, Notice, PagedList, Row, Stack, Text } from '..';
import { useLayout } from '../../hooks/use-layout';
import { t } from '../../i18n';
import {
  useCountWorklistItemsQuery,
  useListWorklistItemsInfiniteQuery,
  WORKLIST_POLLING,
} from '../../store/api/worklist-api';
import { selectConnection } from '../../store/connection-slice';
import { spacing } from '../../theme';
import { WorklistCounts } from './worklist-counts';
import { WorklistRow } from './worklist-row';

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

export function Worklist() {
  const { gutter } = useLayout();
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

  // The counts and the notice stay in view, so that a new flag is seen however far the list is scrolled.
  return (
    <>
      <Stack gap="md" style={{ paddingBottom: kind ? spacing.xs : spacing.lg, paddingHorizontal: gutter }}>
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
      </Stack>
      <PagedList key={kind} empty={empty} query={query} renderItem={renderItem} />
    </>
  );
}
