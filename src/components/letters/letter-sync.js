import { useEffect, useRef } from 'react';
import { useDispatch } from 'react-redux';

import { useRuntime } from '../../hooks/use-runtime';
import { useUser } from '../../hooks/use-user';
import { buildLetterNotification, getLetterNotificationId } from '../../notifications/letter-notification';
import { api } from '../../store/api/api';
import { useGetLatestLettersQuery } from '../../store/api/letter-api';
import { buildChangeTags } from '../../store/api/tags';

/** Registers after a successful fetch, and after each later one until it works. The app does not depend on it. */
function usePushRegistration(fetchTimestamp) {
  const runtime = useRuntime();
  const registrationRef = useRef(null);

  useEffect(() => {
    if (fetchTimestamp) {
      registrationRef.current ??= runtime.services.push.register(runtime).catch(() => {
        registrationRef.current = null;
      });
    }
  }, [fetchTimestamp, runtime]);
}

function useLetterNotifications() {
  const runtime = useRuntime();
  const dispatch = useDispatch();
  const { notifiesLetters } = useUser();
  const { notifications, push } = runtime.services;

  useEffect(() => {
    if (notifiesLetters) {
      notifications.requestPermission().catch(() => {});
    }
    return push.onReceive(runtime, (message) => {
      dispatch(api.util.invalidateTags(buildChangeTags('letter')));
      if (notifiesLetters) {
        notifications.display(buildLetterNotification(message)).catch(() => {});
      }
    });
  }, [dispatch, notifications, notifiesLetters, push, runtime]);

  useEffect(
    () =>
      runtime.realtime.subscribe(({ letterId, type }) => {
        if (type === 'letter.read' || type === 'letter.withdrawn') {
          notifications.cancel(getLetterNotificationId(letterId)).catch(() => {});
        }
      }),
    [notifications, runtime],
  );
}

/** Keeps the patient's inbox fresh, and announces a new letter. */
export function LetterSync() {
  usePushRegistration(useGetLatestLettersQuery(useUser().id).fulfilledTimeStamp);
  useLetterNotifications();

  return null;
}
