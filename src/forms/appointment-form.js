import moment from 'moment';
import * as v from 'valibot';

import { getEndTime } from '../domain/appointments';
import { TEXT_LIMITS } from '../domain/limits';
import { t } from '../i18n';
import { buildOptionalTextSchema, dateTimeSchema } from './schemas';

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

  return v.pipe(
    v.object({
      clinicianId: v.pipe(v.string(), v.nonEmpty(t('appointments.form.clinicianRequired'))),
      durationMin: v.number(),
      location: buildOptionalTextSchema(TEXT_LIMITS.name),
      mode: v.string(),
      notes: buildOptionalTextSchema(),
      start: v.pipe(dateTimeSchema, v.transform(toInstant)),
    }),
    v.forward(
      v.partialCheck(
        [['location'], ['mode']],
        ({ location, mode }) => mode !== 'in_person' || Boolean(location),
        t('appointments.form.locationRequired'),
      ),
      ['location'],
    ),
    v.forward(
      v.partialCheck(
        [['durationMin'], ['start']],
        (booking) => booking.start === storedStart || getEndTime(booking) > getNow(),
        t('appointments.form.startInPast'),
      ),
      ['start'],
    ),
    v.transform((booking) => ({ ...booking, location: booking.mode === 'in_person' ? booking.location : null })),
  );
}
