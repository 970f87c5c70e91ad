import { StyleSheet } from 'react-native';

import { formatDayAndTime } from '../../domain/dates';
import { isMeasureDue } from '../../domain/due-tasks';
import { getMeasureIcon } from '../../domain/readings';
import { useLayout } from '../../hooks/use-layout';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { IconCircle } from '../avatar';
import { Card } from '../card';
import { Sparkline } from '../charts/sparkline';
import { Chip } from '../chip';
import { Icon } from '../icon';
import { Row, Stack } from '../layout';
import { Text } from '../text';
import { DeliveryChip } from './delivery-chip';
import { FlagChip } from './flag-chip';
import { ReadingValue } from './reading-value';

const SPARKLINE_VALUE_COUNT = 8;
const NARROW_SPARKLINE_WIDTH = 64;

function LastReading({ measure: { assignment, lastReading, validReadings }, now }) {
  const { hasLargeText, isCramped } = useLayout();
  const values = validReadings.slice(0, SPARKLINE_VALUE_COUNT).map(({ value1 }) => value1);

  return (
    <Row gap="sm">
      <Stack fill>
        <ReadingValue assignment={assignment} reading={lastReading} />
        <Row wrap style={styles.wrappedLine}>
          <Text variant="detail">{formatDayAndTime(lastReading.takenAt, now)}</Text>
          <FlagChip flag={lastReading.flag} />
        </Row>
      </Stack>
      {hasLargeText ? null : (
        <Sparkline values={values.reverse()} width={isCramped ? NARROW_SPARKLINE_WIDTH : undefined} />
      )}
    </Row>
  );
}

export function MeasureCard({ measure, now, onPress }) {
  const { assignment, lastReading, validReadings } = measure;
  const { hasLargeText } = useLayout();
  const isDue = isMeasureDue(measure, now);
  // A backdated reading is not the last one, and the patient must still see that it is waiting.
  const statusReading = validReadings.find(({ queueItem }) => queueItem) ?? (isDue ? null : lastReading);

  return (
    <Card gap="sm" onPress={onPress}>
      <Row gap="md">
        {hasLargeText ? null : (
          <IconCircle icon={getMeasureIcon(assignment.type)} tone={assignment.active ? 'primary' : 'neutral'} />
        )}
        <Row fill wrap justify="space-between" style={styles.wrappedLine}>
          <Text variant="strong">{assignment.label}</Text>
          <Row wrap gap="xs" style={styles.chips}>
            {isDue ? <Chip icon="bell-outline" label={t('monitoring.due')} tone="primary" /> : null}
            {statusReading ? <DeliveryChip reading={statusReading} /> : null}
          </Row>
        </Row>
        <Icon color="outline" name="chevron-right" />
      </Row>
      {lastReading ? (
        <LastReading measure={measure} now={now} />
      ) : (
        <Text variant="detail">{t('monitoring.noReadings')}</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  chips: { flexShrink: 1 },
  wrappedLine: { columnGap: spacing.sm, rowGap: spacing.xs },
});
