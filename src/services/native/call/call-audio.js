import notifee, { AndroidForegroundServiceType, AndroidImportance } from '@notifee/react-native';
import { Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { PERMISSIONS, request } from 'react-native-permissions';

import { t } from '../../../i18n';

const NOTIFICATION_ID = 'video-visit';
const BLUETOOTH_PERMISSION_API_LEVEL = 31;

// Android stops the app if a type is listed without its permission.
function listServiceTypes({ hasCamera, hasMicrophone }) {
  return [
    AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK,
    ...(hasMicrophone ? [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE] : []),
    ...(hasCamera ? [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_CAMERA] : []),
  ];
}

async function startForegroundService(permissions) {
  const channelId = await notifee.createChannel({
    id: NOTIFICATION_ID,
    importance: AndroidImportance.LOW,
    name: t('call.notification.channel'),
  });

  await notifee.displayNotification({
    android: {
      asForegroundService: true,
      channelId,
      foregroundServiceTypes: listServiceTypes(permissions),
      ongoing: true,
      pressAction: { id: 'default' },
      smallIcon: 'ic_notification',
    },
    body: t('call.notification.body'),
    id: NOTIFICATION_ID,
    title: t('call.notification.title'),
  });
}

/** Routes a call's sound, keeps the screen awake and, on Android, keeps the call running in the background. */
export function createCallAudio() {
  const isAndroid = Platform.OS === 'android';
  let taskPromise = Promise.resolve();
  let isStarted = false;
  let isSpeakerOn = true;
  let remoteTrack = null;

  // In order, so that a stop never overtakes a start. The call works in the foreground even if a task fails.
  function enqueueTask(task) {
    taskPromise = taskPromise.then(task).catch((error) => console.warn('call audio task failed', error));
    return taskPromise;
  }

  // Null selects the default route of a video call: a connected headset, otherwise the speaker.
  const applyRoute = () => InCallManager.setForceSpeakerphoneOn(isSpeakerOn ? null : false);

  if (isAndroid) {
    // The service runs until stopForegroundService.
    notifee.registerForegroundService(() => new Promise(() => {}));
  }

  return {
    isSpeakerOn: () => isSpeakerOn,

    /** WebRTC plays the track itself, and can reset the route when it starts to. */
    setRemoteTrack(track) {
      if (track && track !== remoteTrack) {
        enqueueTask(applyRoute);
      }
      remoteTrack = track;
    },

    setSpeakerOn(value) {
      isSpeakerOn = value;
      return enqueueTask(applyRoute);
    },

    /** Called again when a permission changes. */
    start: (permissions) =>
      enqueueTask(async () => {
        if (!isStarted) {
          if (isAndroid && Platform.Version >= BLUETOOTH_PERMISSION_API_LEVEL) {
            await request(PERMISSIONS.ANDROID.BLUETOOTH_CONNECT);
          }
          InCallManager.start({ media: 'video' });
          isStarted = true;
        }
        if (isAndroid) {
          await startForegroundService(permissions);
        }
      }),

    stop: () =>
      enqueueTask(async () => {
        if (isStarted) {
          isStarted = false;
          isSpeakerOn = true;
          InCallManager.stop();
          if (isAndroid) {
            await notifee.stopForegroundService();
          }
        }
      }),
  };
}
