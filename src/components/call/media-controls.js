import { useState } from 'react';

import { MEDIA_DEVICES } from '../../call/local-media';
import { isDeviceBlocked } from '../../domain/video-visits';
import { useFeedback } from '../../hooks/use-feedback';
import { useObservableState } from '../../hooks/use-observable-state';
import { useServices } from '../../hooks/use-runtime';
import { t } from '../../i18n';
import { CallButton } from './call-button';
import { describeBlockedDevices } from './permission-hint';

const DEVICE_ICONS = {
  camera: { off: 'video-off', on: 'video' },
  microphone: { off: 'microphone-off', on: 'microphone' },
};

/** The microphone and camera switches, and Flip where there is a second camera. */
export function MediaControls({ isCompact = false, media }) {
  const { mediaPermissions, webrtc } = useServices();
  const { confirm } = useFeedback();
  const mediaState = useObservableState(media);

  async function toggleDevice(device) {
    await media.toggle(device);

    const status = media.getState()[device];

    if (isDeviceBlocked(status)) {
      const { canOpenSettings, remedy, title } = describeBlockedDevices({ [device]: status }, mediaPermissions);
      const labels = canOpenSettings
        ? { cancelLabel: t('call.hints.notNow'), confirmLabel: t('call.hints.openSettings') }
        : { cancelLabel: null };

      if ((await confirm({ message: remedy, title, ...labels })) && canOpenSettings) {
        mediaPermissions.openSettings();
      }
    }
  }

  return (
    <>
      {MEDIA_DEVICES.map((device) => {
        const position = mediaState[device] === 'on' ? 'on' : 'off';

        return (
          <CallButton
            key={device}
            accessibilityLabel={t(`call.controls.${device}.name`)}
            icon={DEVICE_ICONS[device][position]}
            isCompact={isCompact}
            isOn={position === 'on'}
            label={t(`call.controls.${device}.${position}`)}
            onPress={() => toggleDevice(device)}
          />
        );
      })}
      {webrtc.canFlipCamera && !isCompact && !isDeviceBlocked(mediaState.camera) ? (
        <CallButton
          accessibilityLabel={t('call.controls.flipCamera')}
          icon="camera-flip"
          label={t('call.controls.flip')}
          onPress={media.flipCamera}
        />
      ) : null}
    </>
  );
}

/** Renders nothing where the system alone chooses the audio route. */
export function SpeakerControl() {
  const { callAudio } = useServices();
  const [isOn, setIsOn] = useState(callAudio.isSpeakerOn);

  function toggleSpeaker() {
    callAudio.setSpeakerOn(!isOn);
    setIsOn(!isOn);
  }

  return callAudio.setSpeakerOn ? (
    <CallButton
      icon={isOn ? 'volume-high' : 'volume-low'}
      isOn={isOn}
      label={t('call.controls.speaker')}
      onPress={toggleSpeaker}
    />
  ) : null;
}
