import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { useRuntime } from '../../hooks/use-runtime';
import { useUser } from '../../hooks/use-user';
import { buildReminderNotifications } from '../../notifications/reminder-notifications';
import { createReminderScheduler } from '../../notifications/reminder-scheduler';
import { useListOwnAppointmentsQuery } from '../../store/api/appointment-api';
import { selectAppointments, selectAreAppointmentsLoaded } from '../../store/appointments-slice';
import { selectClockOffset } from '../../store/clock-slice';
import { selectIsQueueLoaded } from '../../store/queue-slice';
import { selectUser } from '../../store/session-slice';

// Until both are loaded an empty list means "unknown", and reconciling would cancel valid reminders.
const selectCanReconcile = (state) => selectAreAppointmentsLoaded(state) && selectIsQueueLoaded(state);

/** Keeps the cached appointments current, and the phone's reminders in step with them. */
export function AppointmentsSync() {
  const { getNow, services, store } = useRuntime();
  const { id: patientId, notifiesReminders } = useUser();
  const [scheduler] = useState(() => createReminderScheduler(services.notifications));
  const appointments = useSelector(selectAppointments);
  const canReconcile = useSelector(selectCanReconcile);
  const clockOffsetMs = useSelector(selectClockOffset);

  useListOwnAppointmentsQuery(patientId);

  useEffect(() => {
    function reconcileReminders() {
      if (!notifiesReminders) {
        scheduler.reconcile([]);
      } else if (canReconcile) {
        scheduler.reconcile(buildReminderNotifications(appointments, { clockOffsetMs, now: getNow() }));
      }
    }

    reconcileReminders();
    return services.appState.subscribe((state) => state === 'active' && reconcileReminders());
  }, [appointments, canReconcile, clockOffsetMs, getNow, notifiesReminders, scheduler, services]);

  useEffect(
    () => () => {
      // Android also unmounts the app when it destroys the activity, and the reminders must survive that.
      if (selectUser(store.getState())?.id !== patientId) {
        scheduler.cancelAll();
      }
    },
    [patientId, scheduler, store],
  );

  return null;
}
