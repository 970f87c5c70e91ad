import { CardList, ListRow, Text } from '..';
import { formatDayAndTime } from '../../domain/dates';
import { useNow } from '../../hooks/use-now';
import { t } from '../../i18n';

/** When a letter was sent, read and withdrawn. */
export function DeliveryCard({ letter: { readAt, sentAt, withdrawalReason, withdrawnAt, withdrawnByName } }) {
  const now = useNow();
  const unreadTitle = t(withdrawnAt ? 'letters.status.notRead' : 'letters.status.unread');

  return (
    <CardList>
      <ListRow icon="send-outline" subtitle={formatDayAndTime(sentAt, now)} title={t('letters.status.sent')} />
      {readAt ? (
        <ListRow
          icon="check-all"
          subtitle={formatDayAndTime(readAt, now)}
          title={t('letters.status.read')}
          tone="success"
        />
      ) : (
        <ListRow icon="email-outline" title={unreadTitle} tone="neutral" />
      )}
      {withdrawnAt ? (
        <ListRow
          icon="undo-variant"
          subtitle={`${formatDayAndTime(withdrawnAt, now)}\n${withdrawnByName}`}
          title={t('letters.status.withdrawn')}
          tone="neutral"
        >
          {withdrawalReason ? (
            <Text variant="detail">{t('letters.withdraw.givenReason', { reason: withdrawalReason })}</Text>
          ) : null}
        </ListRow>
      ) : null}
    </CardList>
  );
}
