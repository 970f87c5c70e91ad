import { useSelector } from 'react-redux';

import { useGetAppointmentQuery } from '../store/api/appointment-api';
import { selectAppointment } from '../store/appointments-slice';

/** One of the patient's appointments from the cache. `query` loads an older one, which is not cached. */
export function useOwnAppointment(appointmentId) {
  const cachedAppointment = useSelector((state) => selectAppointment(state, appointmentId));
  const query = useGetAppointmentQuery(appointmentId, { skip: Boolean(cachedAppointment) });

  return { appointment: cachedAppointment ?? query.currentData, query };
}
