import { StyleSheet } from 'react-native';

import { Card, Chip, Row, Stack, Text } from '..';
import { formatDayAndTime } from '../../domain/dates';
import { useLayout } from '../../hooks/use-layout';
import { useNow } from '../../hooks/use-now';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { FlagChip } from '../monitoring/flag-chip';
import { ReadingValue } from '../monitoring/reading-value';
import { DeactivatedChip } from './deactivated-chip';

function MeasureTab({ assignment, isSelected, onPress, style }) {
  const { active, label, recentReadings, unreviewedFlagCount } = assignment;
  const [lastReading] = recentReadings;
  const now = useNow();

  return (
    <Card aria-selected={isSelected} isSelected={isSelected} role="tab" style={style} onPress={onPress}>
      <Row wrap gap="xs" justify="space-between">
        <Text variant="strong">{label}</Text>
        {lastReading ? <FlagChip flag={lastReading.flag} /> : null}
      </Row>
      {lastReading ? <ReadingValue assignment={assignment} reading={lastReading} /> : null}
      <Text variant="detail">
        {lastReading ? formatDayAndTime(lastReading.takenAt, now) : t('readingsReview.noReadings')}
      </Text>
      {unreviewedFlagCount > 0 || !active ? (
        <Row wrap gap="xs" style={styles.statuses}>
          {unreviewedFlagCount > 0 ? (
            <Chip icon="flag" label={t('readingsReview.flagCount', { count: unreviewedFlagCount })} tone="warning" />
          ) : null}
          {active ? null : <DeactivatedChip />}
        </Row>
      ) : null}
    </Card>
  );
}

export function MeasureSelector({ assignments, onSelect, selectedId }) {
  const { isWide } = useLayout();

  return (
    <Stack aria-label={t('readingsReview.measures')} gap="md" role="tablist" style={isWide ? null : styles.grid}>
      {assignments.map((assignment) => (
        <MeasureTab
          key={assignment.id}
          assignment={assignment}
          isSelected={assignment.id === selectedId}
          style={isWide ? null : styles.gridCell}
          onPress={() => onSelect(assignment.id)}
        />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  gridCell: { flexBasis: 200, flexGrow: 1, flexShrink: 1 },
  statuses: { marginTop: spacing.sm },
});
