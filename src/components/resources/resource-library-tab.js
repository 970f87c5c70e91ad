import { useNavigation } from '@react-navigation/native';

import { Button, PagedList } from '..';
import { formatDate } from '../../domain/dates';
import { useNow } from '../../hooks/use-now';
import { t } from '../../i18n';
import { ROUTES } from '../../navigation/routes';
import { ResourceRow } from './resource-row';
import { useLibrarySearch } from './use-library-search';

export function AddResourceButton({ teamId }) {
  const navigation = useNavigation();

  return (
    <Button
      isCompact
      icon="plus"
      label={t('resources.library.add')}
      onPress={() => navigation.navigate(ROUTES.resourceForm, { teamId })}
    />
  );
}

function ResourceLibrary({ teamId }) {
  const now = useNow();
  const { emptyState, query, searchField } = useLibrarySearch(teamId);

  return (
    <PagedList
      empty={emptyState}
      header={searchField}
      query={query}
      renderItem={(resource) => (
        <ResourceRow note={t('resources.updated', { date: formatDate(resource.updatedAt, now) })} resource={resource} />
      )}
    />
  );
}

export const resourceLibraryTab = { Action: AddResourceButton, Content: ResourceLibrary };
