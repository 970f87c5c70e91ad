import { Platform } from 'react-native';
import { check, openSettings, PERMISSIONS, request, RESULTS } from 'react-native-permissions';

const PERMISSIONS_BY_PLATFORM = {
  android: { camera: PERMISSIONS.ANDROID.CAMERA, microphone: PERMISSIONS.ANDROID.RECORD_AUDIO },
  ios: { camera: PERMISSIONS.IOS.CAMERA, microphone: PERMISSIONS.IOS.MICROPHONE },
};
const ACCESS_BY_RESULT = { [RESULTS.GRANTED]: 'granted', [RESULTS.UNAVAILABLE]: 'unavailable' };

const getPermission = (device) => PERMISSIONS_BY_PLATFORM[Platform.OS][device];

export const mediaPermissions = {
  isGranted: async (device) => (await check(getPermission(device))) === RESULTS.GRANTED,
  openSettings: () => openSettings('application'),
  // Android rejects a request made while the app has no activity.
  request: (device) =>
    request(getPermission(device)).then(
      (result) => ACCESS_BY_RESULT[result] ?? 'denied',
      () => 'denied',
    ),
};
