import { useEffect, useEffectEvent, useRef } from 'react';

import { listArrivals } from '../../domain/video-visits';
import { useClinic } from '../../hooks/use-clinic';
import { useFeedback } from '../../hooks/use-feedback';
import { useIsInCall } from '../../hooks/use-is-in-call';
import { useUser } from '../../hooks/use-user';
import { t } from '../../i18n';
import { isClinicShown } from './clinic-route';

/** Tells a clinician who is on another screen, or in a call, that a patient has entered their waiting room. */
export function ArrivalAnnouncer({ state }) {
  const { id: userId } = useUser();
  const { showToast } = useFeedback();
  const isInCall = useIsInCall();
  const visits = useClinic().currentData?.visits;
  const previousVisitsRef = useRef(visits);

  const announceArrivals = useEffectEvent((previousVisits, currentVisits) => {
    const arrivals = listArrivals(previousVisits, currentVisits, userId);

    if (arrivals.length > 0 && (isInCall || !isClinicShown(state))) {
      showToast(t('call.clinic.arrival', { count: arrivals.length, name: arrivals[0].patient.displayName }));
    }
  });

  useEffect(() => {
    if (visits) {
      announceArrivals(previousVisitsRef.current ?? visits, visits);
      previousVisitsRef.current = visits;
    }
  }, [visits]);

  return null;
}
