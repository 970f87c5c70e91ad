import { StyleSheet } from 'react-native';

import { SECOND_MS } from '../../domain/dates';
import { formatCallDuration } from '../../domain/video-visits';
import { useNow } from '../../hooks/use-now';
import { useObservableState } from '../../hooks/use-observable-state';
import { useServices } from '../../hooks/use-runtime';
import { colors, radii, spacing } from '../../theme';
import { Icon } from '../icon';
import { Row } from '../layout';
import { Text } from '../text';
import { VideoBackdrop } from './video-backdrop';

/** The time since the admission, while connected. */
export function CallTimer({ call, prefix }) {
  const { phase, room } = useObservableState(call);
  const now = useNow(SECOND_MS);
  const duration =
    phase === 'connected' && room.clinician && formatCallDuration(now - Date.parse(room.clinician.joinedAt));

  return (
    <Text color="onPrimary" maxFontSizeMultiplier={1.4} style={styles.timer} variant="detail">
      {[prefix, duration].filter(Boolean).join(' · ')}
    </Text>
  );
}

export function SelfView({ media, size }) {
  const { VideoTrackView } = useServices();
  const { facing, videoTrack } = useObservableState(media);

  return (
    <VideoBackdrop aria-hidden style={[styles.selfView, size]}>
      {videoTrack ? (
        <VideoTrackView isOverlay fit="cover" isMirrored={facing === 'front'} track={videoTrack} />
      ) : (
        <Icon color="onPrimarySecondary" name="video-off" size={28} />
      )}
    </VideoBackdrop>
  );
}

export function RemoteVideo({ fit, link }) {
  const { VideoTrackView } = useServices();
  const { videoTrack } = useObservableState(link);

  return videoTrack ? <VideoTrackView fit={fit} testID="remote-video" track={videoTrack} /> : null;
}

export function AudioWarning({ message }) {
  return (
    <Row gap="sm" style={styles.warning}>
      <Icon color="onPrimary" name="microphone-off" size={18} />
      <Text color="onPrimary" maxFontSizeMultiplier={1.4} variant="label">
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  selfView: {
    alignItems: 'center',
    borderColor: colors.onPrimary,
    borderRadius: radii.field,
    borderWidth: 2,
    justifyContent: 'center',
  },
  timer: { fontVariant: ['tabular-nums'] },
  warning: {
    backgroundColor: colors.offlineBanner,
    borderRadius: radii.card,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});
