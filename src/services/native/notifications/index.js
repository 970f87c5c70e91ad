import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import { t } from '../../../i18n';
import { colors } from '../../../theme';
import { createTapSubscriber } from './taps';

/**
 * @typedef {object} LocalNotification
 * @property {string} id A notification with the same id is replaced.
 * @property {'reminders' | 'updates'} channel
 * @property {string} title
 * @property {string} [body]
 * @property {{ route: string, params?: object }} data The screen that a tap opens.
 */

const isAuthorized = ({ authorizationStatus }) => authorizationStatus >= AuthorizationStatus.AUTHORIZED;

async function prepareNotification({ body, channel, data, id, title }) {
  await notifee.createChannel({
    id: channel,
    importance: AndroidImportance.HIGH,
    name: t(`appointments.notificationChannels.${channel}`),
    sound: 'default',
  });

  return {
    android: {
      channelId: channel,
      color: colors.primary,
      pressAction: { id: 'default' },
      smallIcon: 'ic_notification',
    },
    body,
    // `createdAt` tells a second report of one tap from a tap on a later notification with the same id.
    data: { payload: JSON.stringify({ createdAt: Date.now(), data }) },
    id,
    ios: { sound: 'default' },
    title,
  };
}

async function buildTrigger(timestamp) {
  const { android } = await notifee.getNotificationSettings();
  const trigger = { timestamp, type: TriggerType.TIMESTAMP };

  // Without `alarmManager` notifee uses WorkManager, which needs no permission but can be late.
  return android.alarm === AndroidNotificationSetting.ENABLED
    ? { ...trigger, alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE } }
    : trigger;
}

export function createNotificationServices() {
  const notifications = {
    /** Removes a scheduled or displayed notification. */
    cancel: (id) => notifee.cancelNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),
    /** @param {LocalNotification} notification */
    display: async (notification) => notifee.displayNotification(await prepareNotification(notification)),
    /** Android can also block a single channel. */
    hasPermission: async (channel) =>
      isAuthorized(await notifee.getNotificationSettings()) && !(await notifee.isChannelBlocked(channel)),
    listScheduledIds: () => notifee.getTriggerNotificationIds(),
    openSettings: () => (Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings()),
    /** Prompts only while the system still allows a prompt. Resolves to a boolean. */
    requestPermission: async () => isAuthorized(await notifee.requestPermission()),
    /** @param {LocalNotification & { timestamp: number }} notification `timestamp` is by the device's clock. */
    schedule: async ({ timestamp, ...notification }) =>
      notifee.createTriggerNotification(await prepareNotification(notification), await buildTrigger(timestamp)),
    subscribeToTaps: createTapSubscriber(),
  };

  return { notifications };
}
