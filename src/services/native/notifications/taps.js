import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

import { createTapBuffer } from '../../../notifications/tap-buffer';

/** Listens from now, because the tap that starts the app is reported before any screen is mounted. */
export function createTapSubscriber() {
  const taps = createTapBuffer();
  const reportedPayloads = new Set();

  function reportTap(notification) {
    // The notification of a call in progress has no payload.
    const payload = notification?.data?.payload;

    if (payload && !reportedPayloads.has(payload)) {
      reportedPayloads.add(payload);
      taps.emit(JSON.parse(payload).data);
    }
  }

  async function handleEvent({ detail, type }) {
    if (type === EventType.PRESS) {
      reportTap(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return function subscribeToTaps(listener) {
    // Android reports the launching tap here, once it has an activity, and sometimes also as an event.
    if (Platform.OS === 'android') {
      notifee.getInitialNotification().then((initial) => reportTap(initial?.notification));
    }
    return taps.subscribe(listener);
  };
}
