import { countDaysBetween, formatDay, formatTime } from '../domain/dates';
import { planReminders } from '../domain/reminders';
import { t } from '../i18n';
import { ROUTES } from '../navigation/routes';

export const REMINDER_CHANNEL = 'reminders';
export const REMINDER_ID_PREFIX = 'reminder:';

const BODY_KEYS_BY_DAY_COUNT = { 0: 'bodyToday', 1: 'bodyTomorrow' };

// The text can appear on a locked phone, so it names no clinician, place or condition.
function formatBody(start, reminderTime) {
  const key = BODY_KEYS_BY_DAY_COUNT[countDaysBetween(reminderTime, start)] ?? 'bodyLater';

  return t(`appointments.reminders.${key}`, { day: formatDay(start, reminderTime), time: formatTime(start) });
}

/** `now` is the server's time. The phone fires a notification by its own clock, which is `clockOffsetMs` behind. */
export function buildReminderNotifications(appointments, { clockOffsetMs, now }) {
  return planReminders(appointments, now).map(({ appointment, offsetMin, time }) => ({
    body: formatBody(appointment.start, time),
    channel: REMINDER_CHANNEL,
    data: { params: { appointmentId: appointment.id }, route: ROUTES.appointmentDetail },
    id: `${REMINDER_ID_PREFIX}${appointment.id}:${offsetMin}`,
    timestamp: time - clockOffsetMs,
    title: t('appointments.reminders.title'),
  }));
}
