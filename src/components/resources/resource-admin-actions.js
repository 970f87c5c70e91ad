import { useNavigation } from '@react-navigation/native';

import { Button, Row } from '..';
import { useAction } from '../../hooks/use-action';
import { useFeedback } from '../../hooks/use-feedback';
import { t } from '../../i18n';
import { ROUTES } from '../../navigation/routes';
import { useRemoveResourceMutation } from '../../store/api/resource-api';

export function ResourceAdminActions({ resource: { id, title } }) {
  const navigation = useNavigation();
  const { confirm, showToast } = useFeedback();
  const [removeResource] = useRemoveResourceMutation();

  const [deleteResource] = useAction(async () => {
    const isConfirmed = await confirm({
      confirmLabel: t('resources.library.delete'),
      isDestructive: true,
      message: t('resources.library.deleteMessage'),
      title: t('resources.library.deleteTitle', { title }),
    });

    if (isConfirmed) {
      await removeResource(id).unwrap();
      showToast(t('resources.library.deleted'));
      navigation.goBack();
    }
  });

  return (
    <Row gap="sm">
      <Button isCompact label={t('resources.library.delete')} variant="dangerText" onPress={deleteResource} />
      <Button
        isCompact
        icon="pencil-outline"
        label={t('common.edit')}
        variant="secondary"
        onPress={() => navigation.navigate(ROUTES.resourceForm, { resourceId: id })}
      />
    </Row>
  );
}
