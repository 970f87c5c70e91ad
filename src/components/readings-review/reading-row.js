import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Chip, IconButton, Row } from '..';
import { formatShortDate, formatTime } from '../../domain/dates';
import { getShortName } from '../../domain/people';
import { formatReadingWithUnit, isFlagged } from '../../domain/readings';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { ReadingSummary } from './reading-summary';

/** `onOpenDialog` receives the `dialog` of `ReadingDialogs`. */
export const ReadingRow = memo(function ReadingRow({ assignment, onOpenDialog, reading }) {
  const reviewLabel = t(`readingsReview.list.${isFlagged(reading) ? 'markReviewed' : 'review'}`);
  const openDialog = (name) => onOpenDialog({ assignment, name, readings: [reading] });
  const describeAction = (action) =>
    t('readingsReview.list.actionLabel', {
      action,
      time: `${formatShortDate(reading.takenAt)} ${formatTime(reading.takenAt)}`,
      value: formatReadingWithUnit(reading, assignment),
    });

  return (
    <Row gap="xs" style={styles.row}>
      <Row fill wrap gap="sm">
        <ReadingSummary assignment={assignment} reading={reading} style={styles.summary} />
        {reading.reviewedAt ? (
          <Chip
            icon="check-all"
            label={t('readingsReview.list.reviewedBy', { name: getShortName(reading.reviewedByName) })}
            tone="success"
          />
        ) : (
          <Button
            isCompact
            accessibilityLabel={describeAction(reviewLabel)}
            label={reviewLabel}
            variant={isFlagged(reading) ? 'primary' : 'text'}
            onPress={() => openDialog('review')}
          />
        )}
      </Row>
      <IconButton
        color="textSecondary"
        icon="dots-vertical"
        label={describeAction(t('readingsReview.list.details'))}
        onPress={() => openDialog('details')}
      />
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { marginRight: -spacing.md, paddingVertical: spacing.md },
  summary: { flexBasis: 220, flexGrow: 1, flexShrink: 1 },
});
