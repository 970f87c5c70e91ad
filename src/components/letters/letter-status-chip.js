import { Chip } from '..';
import { t } from '../../i18n';

export function LetterStatusChip({ letter: { readAt, withdrawnAt } }) {
  if (withdrawnAt) {
    return <Chip icon="undo-variant" label={t('letters.status.withdrawn')} />;
  }
  return readAt ? (
    <Chip icon="check-all" label={t('letters.status.read')} tone="success" />
  ) : (
    <Chip icon="email-outline" label={t('letters.status.unread')} tone="primary" />
  );
}
