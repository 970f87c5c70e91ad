import { useNavigation } from '@react-navigation/native';

import { useAction } from '../../hooks/use-action';
import { useFeedback } from '../../hooks/use-feedback';
import { useRuntime } from '../../hooks/use-runtime';
import { t } from '../../i18n';
import { Button } from '../button';
import { Card } from '../card';
import { Row, Stack } from '../layout';
import { Notice } from '../notice';
import { Text } from '../text';

/** A queue item of any kind that was not sent, with the actions that apply to it. */
export function FailedItemCard({ item: { correctionRoute, failure, id, summary } }) {
  const navigation = useNavigation();
  const { queue } = useRuntime();
  const { confirm, showToast } = useFeedback();
  const { detail, title = t('sync.untitled') } = summary ?? {};

  const [retryItem] = useAction(async () => {
    await queue.retryItem(id);
    showToast(t('sync.retrying'));
  });

  const [dismissItem] = useAction(async () => {
    const isConfirmed = await confirm({
      cancelLabel: t('sync.keep'),
      confirmLabel: t('sync.dismiss'),
      isDestructive: true,
      message: t('sync.dismissMessage', { title }),
      title: t('sync.dismissTitle'),
    });

    if (isConfirmed) {
      await queue.dismissItem(id);
    }
  });

  const correctItem = () => navigation.navigate(correctionRoute.name, { ...correctionRoute.params, failedItemId: id });
  const renderAction = (label, variant, onPress) => (
    <Button isCompact accessibilityLabel={`${label}: ${title}`} label={label} variant={variant} onPress={onPress} />
  );

  return (
    <Card gap="md">
      <Stack>
        <Text variant="strong">{title}</Text>
        {detail ? (
          <Text selectable variant="detail">
            {detail}
          </Text>
        ) : null}
      </Stack>
      <Notice message={failure.message} tone="error" />
      <Row wrap gap="sm">
        {failure.canRetry ? renderAction(t('common.retry'), 'primary', retryItem) : null}
        {correctionRoute ? renderAction(t('sync.correct'), failure.canRetry ? 'tonal' : 'primary', correctItem) : null}
        {renderAction(t('sync.dismiss'), 'dangerText', dismissItem)}
      </Row>
    </Card>
  );
}
