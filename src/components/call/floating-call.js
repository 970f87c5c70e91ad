import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { getFirstName } from '../../domain/people';
import { useClinicianCall } from '../../hooks/use-clinician-call';
import { useObservableState } from '../../hooks/use-observable-state';
import { t } from '../../i18n';
import { openTab, ROUTES } from '../../navigation/routes';
import { colors, radii, shadows, spacing } from '../../theme';
import { Row, Stack } from '../layout';
import { Text } from '../text';
import { CallButton } from './call-button';
import { CallTimer, RemoteVideo } from './call-parts';
import { isClinicShown } from './clinic-route';
import { MediaControls } from './media-controls';
import { describeRemoteVideo, listAudioWarnings } from './remote-status';
import { VideoBackdrop, VideoScrim } from './video-backdrop';

// Clears a screen's header and its footer.
const VERTICAL_OFFSET = 96;
const CORNERS = [
  { bottom: VERTICAL_OFFSET, left: spacing.xl },
  { left: spacing.xl, top: VERTICAL_OFFSET },
  { right: spacing.xl, top: VERTICAL_OFFSET },
  { bottom: VERTICAL_OFFSET, right: spacing.xl },
];

function CallTile({ call, corner, onMove, onOpen, visit }) {
  const { phase, room } = useObservableState(call);
  const { microphone: localMicrophone } = useObservableState(call.media);
  const { displayName } = visit.patient;
  const context = { localMicrophone, name: getFirstName(displayName), phase, remote: room.patient };
  const status = describeRemoteVideo(context);

  return (
    <VideoBackdrop
      aria-label={t('call.floating.label', { name: displayName })}
      role="region"
      style={[styles.tile, corner]}
    >
      {status ? null : <RemoteVideo fit="contain" link={call.link} />}
      <VideoScrim />
      <Row gap="sm" justify="space-between">
        <Text color="onPrimary" maxFontSizeMultiplier={1.4} numberOfLines={1} variant="label">
          {displayName}
        </Text>
        <Stack>
          <CallTimer call={call} />
        </Stack>
      </Row>
      <Stack align="center" aria-live="polite" gap="xs">
        {[status?.message, ...listAudioWarnings(context)].filter(Boolean).map((message) => (
          <Text key={message} align="center" color="onPrimary" style={styles.message} variant="chip">
            {message}
          </Text>
        ))}
      </Stack>
      <Row gap="sm" justify="center">
        <MediaControls isCompact media={call.media} />
        <CallButton isCompact icon="arrow-all" label={t('call.floating.move')} onPress={onMove} />
        <CallButton isCompact icon="arrow-expand" label={t('call.floating.open')} onPress={onOpen} />
      </Row>
    </VideoBackdrop>
  );
}

/** The clinician's call, over every screen except Clinic. */
export function FloatingCall({ navigation, state }) {
  const { activeCall } = useClinicianCall();
  const [cornerIndex, setCornerIndex] = useState(0);

  return activeCall && !isClinicShown(state) ? (
    <CallTile
      {...activeCall}
      corner={CORNERS[cornerIndex]}
      onMove={() => setCornerIndex((cornerIndex + 1) % CORNERS.length)}
      onOpen={() => openTab(navigation, ROUTES.clinic)}
    />
  ) : null;
}

const styles = StyleSheet.create({
  message: { backgroundColor: colors.offlineBanner, borderRadius: radii.small, padding: spacing.xs },
  tile: {
    borderRadius: radii.card,
    boxShadow: shadows.floating,
    gap: spacing.sm,
    justifyContent: 'space-between',
    minHeight: 220,
    padding: spacing.md,
    position: 'absolute',
    width: 264,
  },
});
