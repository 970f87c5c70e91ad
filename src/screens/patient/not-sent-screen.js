import { useSelector } from 'react-redux';

import { CareTeamContact, EmptyState, Screen, Text, VirtualList } from '../../components';
import { FailedItemCard } from '../../components/sync/failed-item-card';
import { t } from '../../i18n';
import { selectFailedItems, selectPendingItems } from '../../store/queue-slice';

function NoFailuresState() {
  const count = useSelector(selectPendingItems).length;

  return count > 0 ? (
    <EmptyState icon="clock-outline" message={t('sync.pendingMessage', { count })} title={t('sync.emptyTitle')} />
  ) : (
    <EmptyState
      icon="cloud-check-outline"
      message={t('sync.emptyMessage')}
      title={t('sync.emptyTitle')}
      tone="success"
    />
  );
}

export function NotSentScreen() {
  const items = useSelector(selectFailedItems);
  const hasItems = items.length > 0;

  return (
    <Screen isScrollable={false} title={t('navigation.notSent')}>
      <VirtualList
        hasSeparateItems
        empty={<NoFailuresState />}
        footer={hasItems ? <CareTeamContact /> : null}
        header={hasItems ? <Text variant="detail">{t('sync.introduction')}</Text> : null}
        items={items}
        renderItem={(item) => <FailedItemCard item={item} />}
      />
    </Screen>
  );
}
