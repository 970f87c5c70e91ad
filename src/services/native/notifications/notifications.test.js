import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import { createNotificationServices } from '.';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const TIMESTAMP = Date.parse('2027-03-18T14:30:00Z');
const REMINDER = {
  channel: 'reminders',
  data: { params: { appointmentId: 'first' }, route: 'appointmentDetail' },
  id: 'reminder:first:60',
  title: 'Appointment reminder',
};

let notifications;

function mockSettings({ alarm = AndroidNotificationSetting.ENABLED, status = AuthorizationStatus.AUTHORIZED }) {
  notifee.getNotificationSettings.mockResolvedValueOnce({ android: { alarm }, authorizationStatus: status });
}

/** Displays REMINDER and returns it as notifee reports it in an event. */
async function displayReminder() {
  await notifications.display(REMINDER);
  return notifee.displayNotification.mock.lastCall[0];
}

function emitEvent(registerListener, notification, type = EventType.PRESS) {
  return registerListener.mock.lastCall[0]({ detail: { notification }, type });
}

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'ios';
  ({ notifications } = createNotificationServices());
});

test('schedules an exact alarm on a created channel, with an icon and a press action', async () => {
  mockSettings({});
  await notifications.schedule({ ...REMINDER, timestamp: TIMESTAMP });

  expect(notifee.createChannel).toHaveBeenCalledWith(
    expect.objectContaining({ id: 'reminders', name: 'Appointment reminders' }),
  );
  expect(notifee.createTriggerNotification.mock.lastCall).toMatchObject([
    {
      android: { channelId: 'reminders', pressAction: { id: 'default' }, smallIcon: 'ic_notification' },
      id: REMINDER.id,
    },
    { alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE }, timestamp: TIMESTAMP },
  ]);
});

test('omits alarmManager when exact alarms are denied', async () => {
  mockSettings({ alarm: AndroidNotificationSetting.DISABLED });
  await notifications.schedule({ ...REMINDER, timestamp: TIMESTAMP });

  expect(notifee.createTriggerNotification.mock.lastCall[1]).toStrictEqual({
    timestamp: TIMESTAMP,
    type: TriggerType.TIMESTAMP,
  });
});

test.each([
  ['NOT_DETERMINED', false],
  ['DENIED', false],
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
])('hasPermission with status %s is %s', async (statusName, expected) => {
  mockSettings({ status: AuthorizationStatus[statusName] });

  expect(await notifications.hasPermission('reminders')).toBe(expected);
});

test('has no permission for a blocked channel', async () => {
  mockSettings({});
  notifee.isChannelBlocked.mockResolvedValueOnce(true);

  expect(await notifications.hasPermission('reminders')).toBe(false);
});

test("opens the app's settings page on iOS, where notifee's call does nothing", async () => {
  await notifications.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('delivers a tap from before the first subscriber once', async () => {
  const listener = jest.fn();

  await emitEvent(notifee.onBackgroundEvent, await displayReminder());
  notifications.subscribeToTaps(listener)();
  notifications.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[REMINDER.data]]);
});

test('delivers once a launching tap that Android reports twice', async () => {
  const listener = jest.fn();
  const notification = await displayReminder();

  Platform.OS = 'android';
  notifee.getInitialNotification.mockResolvedValueOnce({ notification });
  notifications.subscribeToTaps(listener);
  await notifee.getInitialNotification.mock.results[0].value;
  expect(listener).toHaveBeenCalledTimes(1);

  await emitEvent(notifee.onForegroundEvent, notification);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('ignores a dismissal, and a tap on a notification that names no screen', async () => {
  const listener = jest.fn();

  notifications.subscribeToTaps(listener);
  await emitEvent(notifee.onForegroundEvent, await displayReminder(), EventType.DISMISSED);
  await emitEvent(notifee.onForegroundEvent, { id: 'call' });

  expect(listener).not.toHaveBeenCalled();
});
