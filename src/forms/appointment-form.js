import moment from 'moment';
import * as v from 'valibot';

import { getEndTime } from '../domain/appointments';
import { t } from '../i18n';
import { buildOptionalTextSchema, buildRequiredTextSchema, dateTimeSchema } from './schemas';

const NEW_APPOINTMENT = { durationMin: 20, location: null, mode: 'video', notes: null, start: null };

export function buildAppointmentValues(appointment, defaultClinicianId) {
  const {
    clinicianId = defaultClinicianId,
    durationMin,
    location,
    mode,
    notes,
    start,
  } = appointment ?? NEW_APPOINTMENT;

  return {
    clinicianId,
    durationMin,
    location: location ?? '',
    mode,
    notes: notes ?? '',
    start: start && new Date(start),
  };
}

/** Outputs the API's fields. `storedStart`, the start of the appointment being edited, is valid even in the past. */
export function buildAppointmentSchema({ getNow, storedStart }) {
  // A phone's picker keeps the seconds of the time that it was opened with.
  const toInstant = (date) =>
    date.toISOString() === storedStart ? storedStart : moment(date).startOf('minute').toISOString();

  const commonEntries = {
    clinicianId: v.string(),
    durationMin: v.number(),
    notes: buildOptionalTextSchema(),
    start: v.pipe(dateTimeSchema, v.transform(toInstant)),
  };

  return v.pipe(
    v.variant('mode', [
      v.object({
        ...commonEntries,
        location: buildRequiredTextSchema(t('appointments.form.locationRequired')),
        mode: v.literal('in_person'),
      }),
      v.object({ ...commonEntries, mode: v.picklist(['video', 'phone']) }),
    ]),
    v.forward(
      v.check(
        (booking) => booking.start === storedStart || getEndTime(booking) > getNow(),
        t('appointments.form.startInPast'),
      ),
      ['start'],
    ),
    v.transform((booking) => ({ location: null, ...booking })),
  );
}
