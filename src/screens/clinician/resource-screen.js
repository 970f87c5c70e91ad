import { QueryState, Screen } from '../../components';
import { ResourceAdminActions } from '../../components/resources/resource-admin-actions';
import { ResourceView } from '../../components/resources/resource-view';
import { useUser } from '../../hooks/use-user';
import { t } from '../../i18n';
import { useGetResourceQuery } from '../../store/api/resource-api';

export function ResourceScreen({ route }) {
  const { isAdmin, teamIds } = useUser();
  const query = useGetResourceQuery(route.params.resourceId);
  const resource = query.error?.kind === 'refusal' ? undefined : query.currentData;

  return resource ? (
    <ResourceView
      actions={isAdmin && teamIds.includes(resource.teamId) ? <ResourceAdminActions resource={resource} /> : null}
      resource={resource}
    />
  ) : (
    <Screen title={t('resources.resource')}>
      <QueryState query={query} />
    </Screen>
  );
}
