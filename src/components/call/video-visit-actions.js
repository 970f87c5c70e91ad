import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { countDaysBetween, formatTime, SECOND_MS } from '../../domain/dates';
import { getJoinState } from '../../domain/video-visits';
import { useNow } from '../../hooks/use-now';
import { t } from '../../i18n';
import { ROUTES } from '../../navigation/routes';
import { spacing } from '../../theme';
import { Button } from '../button';
import { CareTeamContact } from '../care-team-contact';
import { Stack } from '../layout';
import { Notice } from '../notice';

const CLOCK_INTERVAL_MS = 5 * SECOND_MS;

/** Join and the device check, for a video appointment. `isCompact` shows Join alone, and only on the day. */
export function VideoVisitActions({ appointment, isCompact = false }) {
  const navigation = useNavigation();
  const now = useNow(CLOCK_INTERVAL_MS);
  const joinState = getJoinState(appointment, now);
  const isOnLaterDay = joinState === 'early' && countDaysBetween(now, appointment.joinOpensAt) > 0;

  if (!joinState || (isCompact && (isOnLaterDay || joinState === 'late'))) {
    return null;
  }
  if (joinState === 'late') {
    return (
      <Stack gap="md">
        <Notice message={t('call.join.tooLateMessage')} title={t('call.join.tooLateTitle')} tone="warning" />
        <CareTeamContact />
      </Stack>
    );
  }

  const openLabel = t(appointment.hasJoined ? 'call.join.again' : 'call.join.now');

  return (
    <Stack gap="xs">
      <Button
        disabled={joinState === 'early'}
        icon="video"
        isCompact={isCompact}
        label={joinState === 'early' ? t('call.join.from', { time: formatTime(appointment.joinOpensAt) }) : openLabel}
        onPress={() => navigation.navigate(ROUTES.videoVisit, { appointmentId: appointment.id }, { pop: true })}
      />
      {isCompact ? null : (
        <Button
          isCompact
          label={t('call.join.checkDevices')}
          style={styles.checkButton}
          variant="text"
          onPress={() => navigation.navigate(ROUTES.deviceCheck)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  // The target extends into the card's padding, so that the label has equal space above and below.
  checkButton: { marginBottom: -spacing.md },
});
