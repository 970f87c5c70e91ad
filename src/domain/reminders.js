import { isAppointmentOpen } from './appointments';
import { MINUTE_MS } from './dates';

export const REMINDER_OFFSETS_MIN = [7 * 24 * 60, 24 * 60, 60];

// iOS keeps at most 64 pending notifications per app.
const MAX_SCHEDULED_COUNT = 50;

export function getReminderTime(appointment, offsetMin) {
  return Date.parse(appointment.start) - offsetMin * MINUTE_MS;
}

/** The reminders that should be scheduled at `now`, soonest first, as `{ appointment, offsetMin, time }`. */
export function planReminders(appointments, now) {
  return appointments
    .filter(isAppointmentOpen)
    .flatMap((appointment) =>
      appointment.reminderOffsetsMin.map((offsetMin) => ({
        appointment,
        offsetMin,
        time: getReminderTime(appointment, offsetMin),
      })),
    )
    .filter(({ time }) => time > now)
    .sort((left, right) => left.time - right.time)
    .slice(0, MAX_SCHEDULED_COUNT);
}
