import { useEffect } from 'react';

import { useServices } from '../hooks/use-runtime';

/** Opens the screen that a tapped notification names, including the tap that started the app. */
export function NotificationTapHandler({ navigation }) {
  const { notifications } = useServices();

  useEffect(
    () => notifications.subscribeToTaps(({ params, route }) => navigation.navigate(route, params)),
    [navigation, notifications],
  );

  return null;
}
