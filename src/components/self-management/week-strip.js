import moment from 'moment';
import { StyleSheet, View } from 'react-native';

import { Icon, Row, Stack, Text } from '..';
import { computeGoalPercentage, isTargetMet, listWeekProgress } from '../../domain/goals';
import { t } from '../../i18n';
import { colors, radii } from '../../theme';

function DayMarker({ day, isToday }) {
  return (
    <Stack align="center" gap="xs">
      <View style={[styles.marker, isTargetMet(day) && styles.metMarker]}>
        {isTargetMet(day) ? (
          <Icon color="onPrimary" name="check" size={18} />
        ) : (
          <View style={[styles.level, { height: `${computeGoalPercentage(day)}%` }]} />
        )}
      </View>
      <Text
        color={isToday ? 'primary' : 'textSecondary'}
        maxFontSizeMultiplier={1.2}
        variant={isToday ? 'chip' : 'caption'}
      >
        {moment(day.date).format('ddd')}
      </Text>
    </Stack>
  );
}

/** The last seven days: a tick where the target was met, otherwise a circle filled as far as the day's total. */
export function WeekStrip({ goal, today }) {
  const days = listWeekProgress(goal, today);

  return (
    <Stack gap="sm">
      <Row aria-hidden justify="space-between" style={styles.days}>
        {days.map((day) => (
          <DayMarker key={day.date} day={day} isToday={day.date === today} />
        ))}
      </Row>
      <Text variant="detail">{t('selfManagement.goals.week', { count: days.filter(isTargetMet).length })}</Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  days: { maxWidth: 420 },
  level: { backgroundColor: colors.onPrimarySecondary, bottom: 0, position: 'absolute', width: '100%' },
  marker: {
    alignItems: 'center',
    borderColor: colors.outline,
    borderRadius: radii.round,
    borderWidth: 1,
    height: 28,
    justifyContent: 'center',
    overflow: 'hidden',
    width: 28,
  },
  metMarker: { backgroundColor: colors.success, borderColor: colors.success },
});
