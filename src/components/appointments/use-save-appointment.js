import { useState } from 'react';
import uuid from 'react-native-uuid';

import { findOverlaps, getBookingDays } from '../../domain/appointments';
import { useFeedback } from '../../hooks/use-feedback';
import { t } from '../../i18n';
import {
  useCreateAppointmentMutation,
  useLazyListBusyPeriodsQuery,
  useUpdateAppointmentMutation,
} from '../../store/api/appointment-api';
import { formatPeriod } from './clinician-day';

/** Returns `saveAppointment(booking)`, which resolves to false when the clinician backs out of an overlap. */
export function useSaveAppointment({ appointment, clinicians, patientId }) {
  const { confirm } = useFeedback();
  // Edits are measured against what the form opened with, so they never undo a colleague's change to another field.
  const [originalAppointment] = useState(appointment);
  const [appointmentId] = useState(() => appointment?.id ?? uuid.v4());
  const [listBusyPeriods] = useLazyListBusyPeriodsQuery();
  const [createAppointment] = useCreateAppointmentMutation();
  const [updateAppointment] = useUpdateAppointmentMutation();

  async function confirmOverlaps(booking) {
    const { clinicianId } = booking;
    const { items } = await listBusyPeriods({ clinicianId, patientId, ...getBookingDays(booking) }).unwrap();
    const overlaps = findOverlaps(items, booking).filter((period) => period.appointmentId !== appointmentId);

    return (
      overlaps.length === 0 ||
      confirm({
        cancelLabel: t('appointments.form.overlapCancel'),
        confirmLabel: t('appointments.form.overlapConfirm'),
        message: t('appointments.form.overlapMessage', {
          name: clinicians.find(({ id }) => id === clinicianId)?.displayName,
          periods: overlaps.map(formatPeriod).join(', '),
        }),
        title: t('appointments.form.overlapTitle'),
      })
    );
  }

  async function bookAppointment(booking) {
    try {
      return await createAppointment({ ...booking, id: appointmentId, patientId }).unwrap();
    } catch (error) {
      // An earlier attempt was stored although its response was lost, and the form has been edited since.
      if (error.code === 'id_conflict') {
        return updateAppointment({ ...booking, appointmentId }).unwrap();
      }
      throw error;
    }
  }

  return async function saveAppointment(booking) {
    const changes = Object.fromEntries(
      Object.entries(booking).filter(([key, value]) => value !== originalAppointment?.[key]),
    );

    if ((changes.clinicianId || changes.durationMin || changes.start) && !(await confirmOverlaps(booking))) {
      return false;
    }
    if (!originalAppointment) {
      return bookAppointment(booking);
    }
    return Object.keys(changes).length > 0 ? updateAppointment({ ...changes, appointmentId }).unwrap() : appointment;
  };
}
