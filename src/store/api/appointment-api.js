import { api, buildPagedQuery } from './api';
import { buildChangeTags, buildQueryTags } from './tags';

/** @typedef {import('./schema').components['schemas']['Appointment']} Appointment */

const CACHED_PAST_COUNT = 20;

const buildPatientPath = (patientId) => `/patients/${encodeURIComponent(patientId)}`;
const buildAppointmentPath = (appointmentId) => `/appointments/${encodeURIComponent(appointmentId)}`;

// Also after a refusal, which means that the appointment on screen is out of date.
const buildInvalidatedTags = (appointment) => buildChangeTags('appointment', appointment?.patientId);

/** Every upcoming appointment and the latest past ones. In this order, one that closes meanwhile is not lost. */
async function fetchOwnAppointments(patientId, _api, _options, runBaseQuery) {
  const path = `${buildPatientPath(patientId)}/appointments`;
  const upcoming = await runBaseQuery({ includesAllPages: true, params: { period: 'upcoming' }, path });
  const past = upcoming.error
    ? upcoming
    : await runBaseQuery({ params: { limit: CACHED_PAST_COUNT, period: 'past' }, path });

  return past.error ? past : { data: [...upcoming.data.items, ...past.data.items] };
}

export const appointmentApi = api.injectEndpoints({
  endpoints(build) {
    const buildAction = (action) =>
      build.mutation({
        invalidatesTags: buildInvalidatedTags,
        query: ({ appointmentId, ...body }) => ({
          body,
          method: 'POST',
          path: `${buildAppointmentPath(appointmentId)}/${action}`,
        }),
      });

    return {
      cancelAppointment: buildAction('cancel'),
      completeAppointment: buildAction('complete'),
      confirmAppointment: buildAction('confirm'),
      createAppointment: build.mutation({
        invalidatesTags: buildInvalidatedTags,
        query: ({ patientId, ...body }) => ({
          body,
          method: 'POST',
          path: `${buildPatientPath(patientId)}/appointments`,
        }),
      }),
      declineReschedule: buildAction('decline-reschedule'),
      getAppointment: build.query({
        providesTags: (appointment) => buildQueryTags(['appointment'], appointment?.patientId),
        query: (appointmentId) => ({ path: buildAppointmentPath(appointmentId) }),
      }),
      listAppointments: build.infiniteQuery({
        ...buildPagedQuery(({ patientId, period }) => ({
          params: { period },
          path: `${buildPatientPath(patientId)}/appointments`,
        })),
        providesTags: (_pages, _error, { patientId }) => buildQueryTags(['appointment'], patientId),
      }),
      listBookableClinicians: build.query({
        providesTags: buildQueryTags(['team', 'user']),
        query: (patientId) => ({ path: `${buildPatientPath(patientId)}/clinicians` }),
      }),
      listBusyPeriods: build.query({
        providesTags: buildQueryTags(['appointment']),
        query: ({ clinicianId, patientId, ...params }) => ({
          params,
          path: `${buildPatientPath(patientId)}/clinicians/${clinicianId}/busy-periods`,
        }),
      }),
      listOwnAppointments: build.query({
        providesTags: (_appointments, _error, patientId) => buildQueryTags(['appointment'], patientId),
        queryFn: fetchOwnAppointments,
      }),
      requestReschedule: buildAction('request-reschedule'),
      updateAppointment: build.mutation({
        invalidatesTags: buildInvalidatedTags,
        query: ({ appointmentId, ...body }) => ({ body, method: 'PATCH', path: buildAppointmentPath(appointmentId) }),
      }),
    };
  },
});

export const {
  useCancelAppointmentMutation,
  useCompleteAppointmentMutation,
  useConfirmAppointmentMutation,
  useCreateAppointmentMutation,
  useGetAppointmentQuery,
  useLazyListBusyPeriodsQuery,
  useListAppointmentsInfiniteQuery,
  useListBookableCliniciansQuery,
  useListBusyPeriodsQuery,
  useListOwnAppointmentsQuery,
  useRequestRescheduleMutation,
  useUpdateAppointmentMutation,
} = appointmentApi;
