import { Row, Stack, Text } from '..';
import { formatDayAndTime, formatInlineDayAndTime } from '../../domain/dates';
import { isReceivedLate } from '../../domain/reading-review';
import { useNow } from '../../hooks/use-now';
import { t } from '../../i18n';
import { ReadingChips } from '../monitoring/reading-chips';
import { ReadingValue } from '../monitoring/reading-value';

/** A reading's value, flag, times and notes, as a clinician sees them in the list and in its dialogs. */
export function ReadingSummary({ assignment, reading, style }) {
  const { enteredInErrorReason, note, reviewNote, syncedAt, takenAt } = reading;
  const now = useNow();
  const times = [
    formatDayAndTime(takenAt, now),
    isReceivedLate(reading) && t('readingsReview.list.received', { time: formatInlineDayAndTime(syncedAt, now) }),
  ];
  const lines = [
    times.filter(Boolean).join(' · '),
    note && t('readingsReview.list.patientNote', { note }),
    enteredInErrorReason && t('readingsReview.list.errorReason', { reason: enteredInErrorReason }),
    reviewNote && t('readingsReview.list.reviewNote', { note: reviewNote }),
  ];

  return (
    <Stack style={style}>
      <Row wrap gap="xs">
        <ReadingValue assignment={assignment} reading={reading} variant="strong" />
        <ReadingChips reading={reading} />
      </Row>
      <Text variant="detail">{lines.filter(Boolean).join('\n')}</Text>
    </Stack>
  );
}
