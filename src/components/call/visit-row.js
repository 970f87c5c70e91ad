import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { formatTime, SECOND_MS } from '../../domain/dates';
import { countWaitingMinutes, getVisitState, isDeviceBlocked } from '../../domain/video-visits';
import { useClinicianCall } from '../../hooks/use-clinician-call';
import { useLayout } from '../../hooks/use-layout';
import { useNow } from '../../hooks/use-now';
import { useUser } from '../../hooks/use-user';
import { t } from '../../i18n';
import { ROUTES } from '../../navigation/routes';
import { spacing } from '../../theme';
import { Button } from '../button';
import { Chip } from '../chip';
import { Row, Stack } from '../layout';
import { Text } from '../text';
import { Touchable } from '../touchable';

const TIME_COLUMN_WIDTH = 64;

const STATE_CHIPS = {
  away: { icon: 'wifi-off', tone: 'neutral' },
  completed: { icon: 'check', tone: 'success' },
  inCall: { icon: 'video', tone: 'primary' },
  left: { icon: 'exit-to-app', tone: 'neutral' },
  missed: { icon: 'calendar-remove', tone: 'neutral' },
  notArrived: { icon: 'clock-outline', tone: 'neutral' },
  waiting: { icon: 'account-clock', tone: 'warning' },
};

function WaitingChips({ visit }) {
  const count = countWaitingMinutes(visit, useNow(10 * SECOND_MS));
  const { camera, microphone } = visit.room.patient;

  return (
    <>
      <Chip {...STATE_CHIPS.waiting} label={t('call.clinic.states.waiting', { count })} />
      {isDeviceBlocked(microphone) ? <Chip icon="microphone-off" label={t('call.clinic.noMicrophone')} /> : null}
      {isDeviceBlocked(camera) ? <Chip icon="video-off" label={t('call.clinic.noCamera')} /> : null}
    </>
  );
}

function VisitAction({ state, visit }) {
  const { id: userId } = useUser();
  const { activeCall, startCall, startingVisitId } = useClinicianCall();
  const isOnOtherDevice = state === 'inCall' && visit.room.clinician.userId === userId;

  if (activeCall?.visit.id === visit.id || (state !== 'waiting' && !isOnOtherDevice)) {
    return null;
  }
  return (
    <Button
      isCompact
      accessibilityLabel={
        isOnOtherDevice ? undefined : t('call.clinic.admitPatient', { name: visit.patient.displayName })
      }
      disabled={activeCall !== null}
      isLoading={startingVisitId === visit.id}
      label={t(isOnOtherDevice ? 'call.clinic.continueHere' : 'call.clinic.admit')}
      style={styles.action}
      onPress={() => startCall(visit)}
    />
  );
}

export function VisitRow({ visit }) {
  const navigation = useNavigation();
  const { id: userId } = useUser();
  const { fontScale } = useLayout();
  const { clinicianId, patient, room, start } = visit;
  const state = getVisitState(visit);
  const host = state === 'inCall' ? room.clinician : { displayName: room.clinicianName, userId: clinicianId };

  return (
    <Row gap="sm">
      <Text style={[styles.time, { minWidth: TIME_COLUMN_WIDTH * fontScale }]} variant="label">
        {formatTime(start)}
      </Text>
      <Touchable
        accessibilityHint={t('call.clinic.openRecord')}
        role="link"
        style={styles.summary}
        onPress={() => navigation.navigate(ROUTES.patientDetail, { patientId: patient.id })}
      >
        <Stack>
          <Text variant="strong">{patient.displayName}</Text>
          {host.userId === userId ? null : (
            <Text variant="detail">{t('call.clinic.withClinician', { name: host.displayName })}</Text>
          )}
        </Stack>
        <Row wrap gap="xs">
          {state === 'waiting' ? (
            <WaitingChips visit={visit} />
          ) : (
            <Chip {...STATE_CHIPS[state]} label={t(`call.clinic.states.${state}`)} />
          )}
        </Row>
      </Touchable>
      <VisitAction state={state} visit={visit} />
    </Row>
  );
}

const styles = StyleSheet.create({
  action: { paddingHorizontal: spacing.md },
  summary: { flex: 1, gap: spacing.xs, paddingVertical: spacing.md },
  time: { flexShrink: 0 },
});
