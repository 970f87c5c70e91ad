import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { listWaitingVisits } from '../../domain/video-visits';
import { useClinicianCall } from '../../hooks/use-clinician-call';
import { t } from '../../i18n';
import { ROUTES } from '../../navigation/routes';
import { radii, spacing } from '../../theme';
import { IconCircle } from '../avatar';
import { Button } from '../button';
import { Stack } from '../layout';
import { Text } from '../text';
import { VideoBackdrop } from './video-backdrop';

/** Where the call appears, between visits. */
export function IdleStage({ style, visits }) {
  const navigation = useNavigation();
  const { startCall, startingVisitId } = useClinicianCall();
  const waitingVisits = listWaitingVisits(visits);
  const isAnyoneWaiting = waitingVisits.length > 0;
  const title = isAnyoneWaiting
    ? t('call.clinic.waitingTitle', { count: waitingVisits.length, name: waitingVisits[0].patient.displayName })
    : t('call.clinic.idleTitle');

  return (
    <VideoBackdrop style={[styles.stage, style]}>
      <IconCircle
        icon={isAnyoneWaiting ? 'account-clock' : 'video-outline'}
        size={72}
        tone={isAnyoneWaiting ? 'warning' : 'primary'}
      />
      <Stack aria-live="polite" gap="xs" role="status">
        <Text align="center" color="onPrimary" variant="heading">
          {title}
        </Text>
        <Text align="center" color="onPrimarySecondary" variant="detail">
          {t(isAnyoneWaiting ? 'call.clinic.waitingMessage' : 'call.clinic.idleMessage')}
        </Text>
      </Stack>
      {isAnyoneWaiting ? (
        <Button
          icon="video"
          isLoading={startingVisitId === waitingVisits[0].id}
          label={t('call.clinic.startVisit', { name: waitingVisits[0].patient.displayName })}
          onPress={() => startCall(waitingVisits[0])}
        />
      ) : null}
      <Button
        isCompact
        label={t('call.join.checkDevices')}
        variant="tonal"
        onPress={() => navigation.navigate(ROUTES.deviceCheck)}
      />
    </VideoBackdrop>
  );
}

const styles = StyleSheet.create({
  stage: {
    alignItems: 'center',
    borderRadius: radii.card,
    gap: spacing.lg,
    justifyContent: 'center',
    padding: spacing.xl,
  },
});
