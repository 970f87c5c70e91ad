import { MEDIA_DEVICES } from '../../call/local-media';
import { isDeviceBlocked } from '../../domain/video-visits';
import { useObservableState } from '../../hooks/use-observable-state';
import { useServices } from '../../hooks/use-runtime';
import { t } from '../../i18n';
import { Button } from '../button';
import { Notice } from '../notice';

/** Null when neither `camera` nor `microphone` of `statuses` is blocked. */
export function describeBlockedDevices(statuses, { openSettings }) {
  const devices = MEDIA_DEVICES.filter((device) => isDeviceBlocked(statuses[device]));

  if (devices.length === 0) {
    return null;
  }

  const key = devices.length > 1 ? 'both' : devices[0];
  const isDenied = devices.some((device) => statuses[device] === 'denied');
  const deniedKey = openSettings ? 'allowInSettings' : 'allowInBrowser';

  return {
    canOpenSettings: isDenied && Boolean(openSettings),
    devices,
    effect: t(`call.hints.effect.${key}`),
    remedy: t(`call.hints.${isDenied ? deniedKey : 'unavailable'}`, { device: t(`call.hints.device.${key}`) }),
    title: t(`call.hints.title.${key}`),
  };
}

/** Says which device is blocked and how to fix it. Before the call it also says what works without it. */
export function PermissionHint({ isInCall = false, media }) {
  const { mediaPermissions } = useServices();
  const hint = describeBlockedDevices(useObservableState(media), mediaPermissions);

  if (!hint) {
    return null;
  }

  async function retryDevices() {
    for (const device of hint.devices) {
      await media.toggle(device);
    }
  }

  return (
    <Notice
      isAlert
      icon="cog-outline"
      message={isInCall ? hint.remedy : `${hint.effect} ${hint.remedy}`}
      title={hint.title}
    >
      <Button
        label={t(hint.canOpenSettings ? 'call.hints.openSettings' : 'call.hints.tryAgain')}
        variant="link"
        onPress={hint.canOpenSettings ? mediaPermissions.openSettings : retryDevices}
      />
    </Notice>
  );
}
