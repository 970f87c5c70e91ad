import { useNavigation } from '@react-navigation/native';

import { Button, CardList, Chip, IconButton, Row, Stack, Text } from '..';
import { formatDate } from '../../domain/dates';
import { useAction } from '../../hooks/use-action';
import { useFeedback } from '../../hooks/use-feedback';
import { useNow } from '../../hooks/use-now';
import { useAssignedResources } from '../../hooks/use-self-management';
import { t } from '../../i18n';
import { ROUTES } from '../../navigation/routes';
import { useUnassignResourceMutation } from '../../store/api/resource-api';
import { RecordSection } from '../self-management/record-section';
import { ResourceRow } from './resource-row';

function AssignedResourceRow({ patientId, resource }) {
  const { assignedAt, id, openedAt, title } = resource;
  const now = useNow();
  const { confirm, showToast } = useFeedback();
  const [unassignResource] = useUnassignResourceMutation();

  const [removeResource] = useAction(async () => {
    const isConfirmed = await confirm({
      confirmLabel: t('common.remove'),
      isDestructive: true,
      message: t('resources.assign.removeMessage'),
      title: t('resources.assign.removeTitle', { title }),
    });

    if (isConfirmed) {
      await unassignResource({ patientId, resourceId: id }).unwrap();
      showToast(t('resources.assign.removed'));
    }
  });

  return (
    <Row>
      <Stack fill>
        <ResourceRow resource={resource}>
          <Row wrap gap="sm">
            <Text variant="detail">{t('resources.assign.assignedOn', { date: formatDate(assignedAt, now) })}</Text>
            {openedAt ? (
              <Chip icon="check" label={t('resources.opened')} tone="success" />
            ) : (
              <Chip icon="eye-off-outline" label={t('resources.notOpened')} />
            )}
          </Row>
        </ResourceRow>
      </Stack>
      <IconButton
        color="textSecondary"
        icon="trash-can-outline"
        label={t('resources.assign.remove', { title })}
        onPress={removeResource}
      />
    </Row>
  );
}

export function AssignResourcesButton({ patient }) {
  const navigation = useNavigation();

  return (
    <Button
      isCompact
      icon="plus"
      label={t('resources.assign.title')}
      onPress={() => navigation.navigate(ROUTES.assignResources, { patientId: patient.id })}
    />
  );
}

/** A patient's resources, as their clinician sees them. */
export function AssignedResourcesSection({ patientId }) {
  const { items, query } = useAssignedResources(patientId);

  return (
    <RecordSection
      emptyMessage={t('resources.assign.empty')}
      isEmpty={items.length === 0}
      query={query}
      title={t('navigation.resources')}
    >
      <CardList>
        {items.map((resource) => (
          <AssignedResourceRow key={resource.id} patientId={patientId} resource={resource} />
        ))}
      </CardList>
    </RecordSection>
  );
}
