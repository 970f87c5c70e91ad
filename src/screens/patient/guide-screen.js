import { useEffect, useRef, useState } from 'react';

import { EmptyState, LoadingState, QueryState, Screen } from '../../components';
import { ResourceView } from '../../components/resources/resource-view';
import { useRuntime } from '../../hooks/use-runtime';
import { useAssignedResources } from '../../hooks/use-self-management';
import { useUser } from '../../hooks/use-user';
import { t } from '../../i18n';
import { useGetResourceQuery } from '../../store/api/resource-api';
import { buildResourceOpenedItem } from '../../sync/self-management-items';

/** Queues the opened mark once the content is on screen. */
function LoadedGuide({ isUnopened, resource }) {
  const { queue } = useRuntime();
  const patientId = useUser().id;
  // Only the first opening is marked, so that a refused mark is not queued again without end.
  const isMarkedRef = useRef(false);

  useEffect(() => {
    if (isUnopened && !isMarkedRef.current) {
      isMarkedRef.current = true;
      // The guide stays readable when the mark cannot be stored; it is tried again at the next opening.
      queue.enqueue(buildResourceOpenedItem(patientId, resource.id)).catch(() => {});
    }
  }, [isUnopened, patientId, queue, resource.id]);

  return <ResourceView resource={resource} />;
}

/** Loads the content of an item of the patient's list, from the API or else from its stored copy. */
function GuideLoader({ summary: { id, openedAt, version } }) {
  const { resourceCache } = useRuntime();
  const query = useGetResourceQuery(id);
  // undefined while it is being read, and null when none is stored.
  const [copy, setCopy] = useState();
  const resource = query.currentData ?? copy;

  useEffect(() => {
    let isCurrent = true;

    resourceCache.readResource({ id, version }).then((storedCopy) => isCurrent && setCopy(storedCopy));
    return () => {
      isCurrent = false;
    };
  }, [id, resourceCache, version]);

  return resource ? (
    <LoadedGuide isUnopened={openedAt === null} resource={resource} />
  ) : (
    <Screen title={t('resources.guide')}>{copy === null ? <QueryState query={query} /> : <LoadingState />}</Screen>
  );
}

export function GuideScreen({ route: { params } }) {
  const { isLoaded, items, query } = useAssignedResources();
  const summary = items.find(({ id }) => id === params.resourceId);

  return summary ? (
    <GuideLoader key={summary.id} summary={summary} />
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
