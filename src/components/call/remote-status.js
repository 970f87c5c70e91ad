import { isDeviceBlocked } from '../../domain/video-visits';
import { t } from '../../i18n';

const CAMERA_KEYS = { denied: 'cameraBlocked', off: 'cameraOff', paused: 'cameraPaused', unavailable: 'cameraBlocked' };

/** What stands in for the other side's picture, or null while their video is shown. */
export function describeRemoteVideo({ name, phase, remote }) {
  if (phase === 'waiting') {
    return {
      detail: t('call.stage.remoteCanReturn'),
      message: t(remote?.presence === 'away' ? 'call.stage.remoteAway' : 'call.stage.remoteLeft', { name }),
    };
  }
  if (phase === 'ended') {
    return { message: t('call.stage.ended') };
  }
  if (phase === 'failed') {
    return { message: t('call.stage.failedTitle') };
  }
  if (phase !== 'connected') {
    return { isBusy: true, message: t(phase === 'reconnecting' ? 'call.stage.reconnecting' : 'call.stage.connecting') };
  }
  return remote?.camera in CAMERA_KEYS ? { message: t(`call.stage.${CAMERA_KEYS[remote.camera]}`, { name }) } : null;
}

/** Why one side cannot be heard. */
export function listAudioWarnings({ localMicrophone, name, phase, remote }) {
  const keys = [
    remote?.microphone === 'off' && 'microphoneOff',
    isDeviceBlocked(remote?.microphone) && 'microphoneBlocked',
    isDeviceBlocked(localMicrophone) && 'cannotBeHeard',
  ];

  return phase === 'connected' ? keys.filter(Boolean).map((key) => t(`call.stage.${key}`, { name })) : [];
}
