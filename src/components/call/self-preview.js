import { StyleSheet, useWindowDimensions } from 'react-native';

import { useObservableState } from '../../hooks/use-observable-state';
import { useServices } from '../../hooks/use-runtime';
import { useUser } from '../../hooks/use-user';
import { t } from '../../i18n';
import { radii, spacing } from '../../theme';
import { Avatar } from '../avatar';
import { Row, Stack } from '../layout';
import { Text } from '../text';
import { MediaControls } from './media-controls';
import { VideoBackdrop, VideoScrim } from './video-backdrop';

const HEIGHT_SHARE = 0.38;

/** The user's own picture and switches, before a call. */
export function SelfPreview({ media }) {
  const { CameraPreview, VideoTrackView } = useServices();
  const { displayName } = useUser();
  const { height } = useWindowDimensions();
  const { camera, cameraOwner, facing, videoTrack } = useObservableState(media);

  return (
    <VideoBackdrop style={[styles.frame, { minHeight: height * HEIGHT_SHARE }]}>
      {camera === 'on' && cameraOwner !== 'call' ? (
        <CameraPreview
          facing={facing}
          isActive={cameraOwner === 'preview'}
          onError={media.handlePreviewError}
          onStopped={media.handlePreviewStopped}
        />
      ) : null}
      {videoTrack ? <VideoTrackView fit="cover" isMirrored={facing === 'front'} track={videoTrack} /> : null}
      {camera === 'on' ? <VideoScrim /> : null}
      <Stack align="center" gap="sm" justify="center" style={styles.placeholder}>
        {camera === 'on' ? null : (
          <>
            <Avatar name={displayName} size={88} textVariant="value" />
            <Text align="center" color="onPrimary">
              {t(camera === 'pending' ? 'call.preview.pending' : 'call.preview.off')}
            </Text>
          </>
        )}
      </Stack>
      <Row align="flex-start" justify="center">
        <MediaControls media={media} />
      </Row>
    </VideoBackdrop>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.card, flexGrow: 1, paddingBottom: spacing.md },
  placeholder: { flexGrow: 1, padding: spacing.lg },
});
