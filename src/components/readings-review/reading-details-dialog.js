import { Button, Card, Dialog, Stack, Text } from '..';
import { formatDayAndTime } from '../../domain/dates';
import { isEnteredInError, listThresholds } from '../../domain/readings';
import { useNow } from '../../hooks/use-now';
import { t } from '../../i18n';
import { ReadingSummary } from './reading-summary';

function listFacts(reading, assignment, now) {
  const received = formatDayAndTime(reading.syncedAt, now);
  const alerts = listThresholds(reading, assignment.type).map(({ label }) => label);

  return Object.entries({
    received: reading.enteredOffline ? t('readingsReview.details.receivedOffline', { time: received }) : received,
    alerts: alerts.join(' · ') || t('readingsReview.noAlerts'),
    reviewed: reading.reviewedAt
      ? `${formatDayAndTime(reading.reviewedAt, now)} · ${reading.reviewedByName}`
      : t('readingsReview.details.notReviewed'),
  });
}

export function ReadingDetailsDialog({ assignment, onClose, onSwitch, readings: [reading] }) {
  const now = useNow();
  const actions = (
    <>
      {isEnteredInError(reading) ? null : (
        <Button label={t('monitoring.inError.status')} variant="dangerText" onPress={() => onSwitch('inError')} />
      )}
      <Button
        label={t(reading.reviewedAt ? 'readingsReview.details.addNote' : 'readingsReview.list.review')}
        variant="text"
        onPress={() => onSwitch('review')}
      />
      <Button label={t('common.close')} onPress={onClose} />
    </>
  );

  return (
    <Dialog actions={actions} title={assignment.label} onDismiss={onClose}>
      <Card>
        <ReadingSummary assignment={assignment} reading={reading} />
      </Card>
      {listFacts(reading, assignment, now).map(([name, value]) => (
        <Stack key={name}>
          <Text variant="detail">{t(`readingsReview.details.${name}`)}</Text>
          <Text>{value}</Text>
        </Stack>
      ))}
    </Dialog>
  );
}
