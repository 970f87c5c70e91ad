import notifee, { AndroidForegroundServiceType } from '@notifee/react-native';
import { Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { PERMISSIONS, request } from 'react-native-permissions';

import { createCallAudio } from './call-audio';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-incall-manager');

const { FOREGROUND_SERVICE_TYPE_CAMERA, FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK, FOREGROUND_SERVICE_TYPE_MICROPHONE } =
  AndroidForegroundServiceType;
const ALL_PERMISSIONS = { hasCamera: true, hasMicrophone: true };

function createOnPlatform(os, version = 34) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  return createCallAudio();
}

const getCallOrder = (mock) => mock.mock.invocationCallOrder[0];

beforeEach(() => jest.clearAllMocks());

test('lists only the foreground service types whose permission is granted, also after a later grant', async () => {
  const callAudio = createOnPlatform('android');

  await callAudio.start({ hasCamera: false, hasMicrophone: false });
  await callAudio.start(ALL_PERMISSIONS);

  expect(notifee.displayNotification.mock.calls.map(([{ android }]) => android.foregroundServiceTypes)).toEqual([
    [FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK],
    [FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK, FOREGROUND_SERVICE_TYPE_MICROPHONE, FOREGROUND_SERVICE_TYPE_CAMERA],
  ]);
});

test('requests Bluetooth before it starts the audio session on Android 12', async () => {
  await createOnPlatform('android', 31).start(ALL_PERMISSIONS);

  expect(request).toHaveBeenCalledWith(PERMISSIONS.ANDROID.BLUETOOTH_CONNECT);
  expect(getCallOrder(request)).toBeLessThan(getCallOrder(InCallManager.start));
});

test('stops the foreground service when stop is called during start', async () => {
  const callAudio = createOnPlatform('android');

  callAudio.start(ALL_PERMISSIONS);
  await callAudio.stop();

  expect(getCallOrder(notifee.displayNotification)).toBeLessThan(getCallOrder(notifee.stopForegroundService));
});

test('uses no notification and no Bluetooth permission on iOS', async () => {
  await createOnPlatform('ios').start(ALL_PERMISSIONS);

  expect(InCallManager.start).toHaveBeenCalledWith({ media: 'video' });
  expect([notifee.displayNotification.mock.calls, request.mock.calls]).toEqual([[], []]);
});

test('switches between the earpiece and the default route', async () => {
  const callAudio = createOnPlatform('ios');

  await callAudio.setSpeakerOn(false);
  await callAudio.setSpeakerOn(true);

  expect(InCallManager.setForceSpeakerphoneOn.mock.calls).toEqual([[false], [null]]);
});
