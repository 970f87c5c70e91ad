import { MINUTE_MS, SECOND_MS } from '../domain/dates';
import { clinicApi, useGetClinicQuery } from '../store/api/clinic-api';

const OCCUPIED_POLLING_INTERVAL_MS = 10 * SECOND_MS;

const isOccupied = ({ room }) => room.patient?.presence === 'present' || room.clinician?.presence === 'present';

/** The day's clinic. A lapsed presence and midnight publish no event, so the query also polls. */
export function useClinic() {
  const { data } = clinicApi.endpoints.getClinic.useQueryState();
  const pollingInterval = data?.visits.some(isOccupied) ? OCCUPIED_POLLING_INTERVAL_MS : MINUTE_MS;

  return useGetClinicQuery(undefined, { pollingInterval });
}
