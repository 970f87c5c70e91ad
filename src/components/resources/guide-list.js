import { Chip, EmptyState, VirtualList } from '..';
import { useAssignedResources } from '../../hooks/use-self-management';
import { t } from '../../i18n';
import { ResourceRow } from './resource-row';

/** The patient's own resources. */
export function GuideList() {
  const { isLoaded, items, query } = useAssignedResources();

  return (
    <VirtualList
      empty={
        <EmptyState icon="book-open-outline" message={t('resources.emptyMessage')} title={t('resources.emptyTitle')} />
      }
      hasData={isLoaded}
      items={items}
      query={query}
      renderItem={(resource) => (
        <ResourceRow
          resource={resource}
          trailing={resource.openedAt ? null : <Chip label={t('resources.new')} tone="primary" />}
        />
      )}
    />
  );
}
