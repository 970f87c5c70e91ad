import { useEffect, useState } from 'react';

import { useServices } from './use-runtime';

/** `hasPermission` is null until it is read, and is read again on return from the phone's settings. */
export function useNotificationPermission(channel) {
  const { appState, notifications } = useServices();
  const [hasPermission, setHasPermission] = useState(null);

  useEffect(() => {
    const readPermission = () => notifications.hasPermission(channel).then(setHasPermission);

    readPermission();
    return appState.subscribe(readPermission);
  }, [appState, channel, notifications]);

  async function requestPermission() {
    const isGranted = (await notifications.requestPermission()) && (await notifications.hasPermission(channel));

    setHasPermission(isGranted);
    return isGranted;
  }

  // iOS lists the notification setting only after a first request, so the prompt comes first.
  async function enableNotifications() {
    if (!(await requestPermission())) {
      await notifications.openSettings();
    }
  }

  return { enableNotifications, hasPermission, requestPermission };
}
