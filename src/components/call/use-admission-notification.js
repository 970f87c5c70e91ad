import { useEffect } from 'react';

import { useIsForeground } from '../../hooks/use-is-foreground';
import { useServices } from '../../hooks/use-runtime';
import { t } from '../../i18n';
import { ROUTES } from '../../navigation/routes';

const NOTIFICATION_ID = 'video-visit-admission';

/** Notifies a patient who is admitted while another app is in front. The notification goes when they return. */
export function useAdmissionNotification(call, appointmentId) {
  const { notifications } = useServices();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (isForeground || call.getState().phase !== 'waiting') {
      return undefined;
    }

    const unsubscribe = call.subscribe(() => {
      if (call.getState().phase === 'connecting') {
        const data = { params: { appointmentId }, route: ROUTES.videoVisit };

        unsubscribe();
        notifications
          .display({ channel: 'updates', data, id: NOTIFICATION_ID, title: t('call.admissionNotification') })
          .catch(() => {});
      }
    });

    return () => {
      unsubscribe();
      notifications.cancel(NOTIFICATION_ID).catch(() => {});
    };
  }, [appointmentId, call, isForeground, notifications]);
}
