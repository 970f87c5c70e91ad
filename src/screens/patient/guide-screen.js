import { useEffect, useRef } from 'react';

import { EmptyState, QueryState, Screen } from '../../components';
import { ResourceView } from '../../components/resources/resource-view';
import { useRuntime } from '../../hooks/use-runtime';
import { useAssignedResources } from '../../hooks/use-self-management';
import { useUser } from '../../hooks/use-user';
import { t } from '../../i18n';
import { buildResourceOpenedItem } from '../../sync/self-management-items';

export function GuideScreen({ route: { params } }) {
  const { queue } = useRuntime();
  const patientId = useUser().id;
  const { isLoaded, items, query } = useAssignedResources();
  const resource = items.find(({ id }) => id === params.resourceId);
  const isUnopened = resource?.openedAt === null;
  // Only the first opening is marked, so that a refused mark is not queued again without end.
  const isMarkedRef = useRef(false);

  useEffect(() => {
    if (isUnopened && !isMarkedRef.current) {
      isMarkedRef.current = true;
      // The guide stays readable when the mark cannot be stored; it is tried again at the next opening.
      queue.enqueue(buildResourceOpenedItem(patientId, params.resourceId)).catch(() => {});
    }
  }, [isUnopened, params.resourceId, patientId, queue]);

  return resource ? (
    <ResourceView resource={resource} />
  ) : (
    <Screen title={t('resources.guide')}>
      <QueryState hasData={isLoaded} query={query}>
        <EmptyState
          icon="book-open-outline"
          message={t('resources.goneMessage')}
          title={t('resources.goneTitle')}
          tone="neutral"
        />
      </QueryState>
    </Screen>
  );
}
