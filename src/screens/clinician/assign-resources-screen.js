import { useWatch } from 'react-hook-form';
import * as v from 'valibot';

import { Button, ChoiceField, FormScreen, QueryState, Stack } from '../../components';
import { AddResourceButton } from '../../components/resources/resource-library-tab';
import { describeResource } from '../../components/resources/resource-row';
import { useLibrarySearch } from '../../components/resources/use-library-search';
import { useAppForm } from '../../forms/use-app-form';
import { useFeedback } from '../../hooks/use-feedback';
import { useAssignedResources } from '../../hooks/use-self-management';
import { useUser } from '../../hooks/use-user';
import { t } from '../../i18n';
import { useAssignResourcesMutation } from '../../store/api/resource-api';

const schema = v.object({ resourceIds: v.pipe(v.array(v.string()), v.nonEmpty(t('resources.assign.required'))) });

function buildOption(resource, assignedResources) {
  const isAssigned = assignedResources.some(({ id }) => id === resource.id);

  return {
    description: describeResource(resource, isAssigned && t('resources.assign.alreadyAssigned')),
    disabled: isAssigned,
    label: resource.title,
    value: resource.id,
  };
}

export function AssignResourcesScreen({ navigation, route: { params } }) {
  const { patientId } = params;
  const { isAdmin } = useUser();
  const { showToast } = useFeedback();
  const [assignResources] = useAssignResourcesMutation();
  const assignedResources = useAssignedResources(patientId).items;
  const { emptyState, isLibraryEmpty, query, searchField } = useLibrarySearch();
  const resources = query.currentData?.pages.flatMap((page) => page.items) ?? [];
  const form = useAppForm({
    defaultValues: { resourceIds: [] },
    onSubmit: ({ resourceIds }) => assignResources({ patientId, resourceIds }).unwrap(),
    onSuccess() {
      showToast(t('resources.assign.done', { count: form.getValues('resourceIds').length }));
      navigation.goBack();
    },
    schema,
  });
  const count = useWatch({ control: form.control, name: 'resourceIds' }).length;

  return (
    <FormScreen
      form={form}
      patientId={patientId}
      submitLabel={t('resources.assign.submit', { count })}
      title={t('resources.assign.title')}
    >
      {searchField}
      <QueryState query={query}>
        {resources.length > 0 ? (
          <ChoiceField
            isMultiple
            control={form.control}
            label={t('resources.assign.choose')}
            name="resourceIds"
            options={resources
              .map((resource) => buildOption(resource, assignedResources))
              .sort((left, right) => left.disabled - right.disabled)}
          />
        ) : (
          emptyState
        )}
        {query.hasNextPage ? (
          <Button
            isLoading={query.isFetchingNextPage}
            label={t('resources.assign.showMore')}
            variant="text"
            onPress={query.fetchNextPage}
          />
        ) : null}
        {isLibraryEmpty && isAdmin ? (
          <Stack align="center">
            <AddResourceButton />
          </Stack>
        ) : null}
      </QueryState>
    </FormScreen>
  );
}
