import moment from 'moment';
import { StyleSheet } from 'react-native';

import { Chip, Row, Stack, Text } from '..';
import { formatShortStart, formatStart, isAppointmentOpen } from '../../domain/appointments';
import { formatFullDate } from '../../domain/dates';
import { useLayout } from '../../hooks/use-layout';
import { t } from '../../i18n';
import { colors, radii, spacing } from '../../theme';

export const MODE_ICONS = { in_person: 'map-marker', video: 'video', phone: 'phone' };

// With less room, as with large text on a small phone, the text goes below the tile.
const MIN_TEXT_WIDTH = 150;

const STATUS_CHIPS = {
  booked: { icon: 'calendar-blank-outline', tone: 'neutral' },
  cancelled: { icon: 'close', tone: 'neutral' },
  completed: { icon: 'check-all', tone: 'success' },
  confirmed: { icon: 'check', tone: 'success' },
  missed: { icon: 'calendar-alert', tone: 'warning' },
  reschedule_requested: { icon: 'calendar-clock', tone: 'warning' },
};

function DateTile({ date, isActive, now }) {
  const textProps = { color: isActive ? 'onPrimary' : 'textSecondary', maxFontSizeMultiplier: 1.3 };

  return (
    <Stack
      accessible
      align="center"
      aria-label={formatFullDate(date)}
      role="img"
      style={[styles.tile, !isActive && styles.inactiveTile]}
    >
      <Text variant="chip" {...textProps}>
        {moment(date).format('MMM').toUpperCase()}
      </Text>
      <Text variant="question" {...textProps}>
        {moment(date).format('D')}
      </Text>
      {moment(date).isSame(now, 'year') ? null : (
        <Text variant="caption" {...textProps}>
          {moment(date).format('YYYY')}
        </Text>
      )}
    </Stack>
  );
}

/** What `AppointmentSummary` shows, for a screen reader. */
export function describeAppointment({ clinicianName, mode, start, status }, now) {
  return [
    formatStart(start, now),
    t('appointments.with', { name: clinicianName }),
    t(`appointments.modes.${mode}`),
    t(`appointments.statuses.${status}`),
  ].join(', ');
}

/** Date tile, time, clinician, mode and status. `isDetailed` adds the length; `children` follow the chips. */
export function AppointmentSummary({ appointment, children, isDetailed = false, now, style, trailing }) {
  const { clinicianName: name, durationMin, mode, start, status } = appointment;
  const { fontScale } = useLayout();
  const isOpen = isAppointmentOpen(appointment);

  return (
    <Row wrap align="flex-start" gap="md" style={style}>
      <DateTile date={start} isActive={isOpen} now={now} />
      <Stack gap="sm" style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <Row align="flex-start">
          <Stack fill>
            <Text variant={isDetailed ? 'heading' : 'strong'}>{formatShortStart(start, now)}</Text>
            <Text variant="detail">
              {isDetailed
                ? t('appointments.durationWith', { count: durationMin, name })
                : t('appointments.with', { name })}
            </Text>
          </Stack>
          {trailing}
        </Row>
        <Row wrap gap="xs">
          <Chip icon={MODE_ICONS[mode]} label={t(`appointments.modes.${mode}`)} tone={isOpen ? 'primary' : 'neutral'} />
          <Chip label={t(`appointments.statuses.${status}`)} {...STATUS_CHIPS[status]} />
        </Row>
        {children}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  inactiveTile: { backgroundColor: colors.neutralContainer },
  text: { flexGrow: 1, flexShrink: 1 },
  tile: { backgroundColor: colors.primary, borderRadius: radii.field, minWidth: 58, padding: spacing.sm },
});
