import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { createLocalMedia } from '../../call/local-media';
import { Button, Screen, Stack, Text } from '../../components';
import { MicrophoneCheck } from '../../components/call/microphone-check';
import { PermissionHint } from '../../components/call/permission-hint';
import { SelfPreview } from '../../components/call/self-preview';
import { StatusCard } from '../../components/call/status-card';
import { isDeviceBlocked } from '../../domain/video-visits';
import { useObservableState } from '../../hooks/use-observable-state';
import { useRuntime } from '../../hooks/use-runtime';
import { t } from '../../i18n';
import { sizes } from '../../theme';

const INACTIVE_ICONS = { camera: 'video-off', microphone: 'microphone-off' };

/** For a device that is not on. `PermissionHint` covers a blocked one. */
function InactiveDevice({ device, status }) {
  return isDeviceBlocked(status) ? null : (
    <StatusCard
      icon={INACTIVE_ICONS[device]}
      message={t(status === 'pending' ? 'call.deviceCheck.pending' : 'call.deviceCheck.switchedOff')}
      title={t(`call.controls.${device}.name`)}
      tone="neutral"
    />
  );
}

function DeviceCheck() {
  const { appLock, services } = useRuntime();
  const [media] = useState(() => createLocalMedia(services, { appLock, hasPreview: Boolean(services.CameraPreview) }));
  const { camera, microphone } = useObservableState(media);

  useEffect(() => {
    media.start();
    return media.stop;
  }, [media]);

  return (
    <Stack gap="md" style={[styles.content, styles.body]}>
      <SelfPreview media={media} />
      <PermissionHint media={media} />
      {microphone === 'on' ? (
        <MicrophoneCheck onFailure={media.handleMicrophoneError} />
      ) : (
        <InactiveDevice device="microphone" status={microphone} />
      )}
      {camera === 'on' ? (
        <StatusCard icon="video" message={t('call.deviceCheck.cameraOn')} title={t('call.controls.camera.name')} />
      ) : (
        <InactiveDevice device="camera" status={camera} />
      )}
      <Text align="center" variant="detail">
        {t('call.deviceCheck.privacy')}
      </Text>
    </Stack>
  );
}

export function DeviceCheckScreen({ navigation }) {
  // A covered screen releases the camera and microphone.
  const isFocused = useIsFocused();

  return (
    <Screen
      bodyProps={{ canRefresh: false }}
      footer={<Button label={t('common.done')} style={styles.content} onPress={navigation.goBack} />}
      title={t('call.deviceCheck.title')}
    >
      {isFocused ? <DeviceCheck /> : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1 },
  content: { maxWidth: sizes.formWidth },
});
