import moment from 'moment';

import { countDaysBetween, formatDay, formatRelativeDay, formatTime, MINUTE_MS } from './dates';

const OPEN_STATUSES = ['booked', 'confirmed', 'reschedule_requested'];

// Every `now` parameter is the server's time in milliseconds.

export function isAppointmentOpen({ status }) {
  return OPEN_STATUSES.includes(status);
}

export function getEndTime({ durationMin, start }) {
  return new Date(start).getTime() + durationMin * MINUTE_MS;
}

/** A cancelled appointment stays upcoming until its start, so that the patient sees the cancellation. */
export function isUpcoming(appointment, now) {
  return isAppointmentOpen(appointment) || (appointment.status === 'cancelled' && Date.parse(appointment.start) > now);
}

export function isPastChangeDeadline({ changeDeadlineAt }, now) {
  return now > Date.parse(changeDeadlineAt);
}

/** `appointments` is sorted by start. A video visit that overruns stays next, so that the patient can rejoin. */
export function findNextAppointment(appointments, now) {
  return appointments.find(
    (appointment) => isAppointmentOpen(appointment) && (appointment.hasJoined || getEndTime(appointment) >= now),
  );
}

/** The busy periods that share time with `booking`. One that ends as the booking starts does not. */
export function findOverlaps(periods, booking) {
  return periods.filter(
    ({ end, start }) => Date.parse(start) < getEndTime(booking) && Date.parse(end) > new Date(booking.start).getTime(),
  );
}

/** The local days that `booking` touches, as `{ from, to }` instants. */
export function getBookingDays(booking) {
  return {
    from: moment(booking.start).startOf('day').toISOString(),
    to: moment(getEndTime(booking) - 1)
      .endOf('day')
      .toISOString(),
  };
}

/** "Friday 19 March, 2:30pm" */
export function formatStart(start, now) {
  return `${formatDay(start, now)}, ${formatTime(start)}`;
}

/** "Tomorrow, 2:30pm" or "Friday, 2:30pm", beside a date tile. */
export function formatShortStart(start, now) {
  const isAdjacentDay = Math.abs(countDaysBetween(now, start)) <= 1;

  return `${isAdjacentDay ? formatRelativeDay(start, now) : moment(start).format('dddd')}, ${formatTime(start)}`;
}
