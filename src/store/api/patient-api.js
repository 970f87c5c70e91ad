import { api, buildPagedQuery } from './api';
import { buildChangeTags, buildQueryTags } from './tags';

/** @typedef {import('./schema').components['schemas']['InvitedUser']} InvitedUser */

const patientApi = api.injectEndpoints({
  endpoints: (build) => ({
    getPatient: build.query({
      providesTags: (_patient, _error, patientId) => buildQueryTags(['user'], patientId),
      query: (patientId) => ({ path: `/patients/${encodeURIComponent(patientId)}` }),
    }),
    invitePatient: build.mutation({
      invalidatesTags: buildChangeTags('user'),
      query: (body) => ({ body, method: 'POST', path: '/patients' }),
    }),
    listPatients: build.infiniteQuery({
      ...buildPagedQuery((params) => ({ params, path: '/patients' })),
      providesTags: buildQueryTags(['user']),
    }),
    resendInvitation: build.mutation({
      invalidatesTags: buildChangeTags('user'),
      query: (userId) => ({ method: 'POST', path: `/users/${userId}/resend-invitation` }),
    }),
    revokeUser: build.mutation({
      invalidatesTags: [...buildChangeTags('user'), ...buildChangeTags('appointment')],
      query: (userId) => ({ method: 'POST', path: `/users/${userId}/revoke` }),
    }),
    updatePatient: build.mutation({
      invalidatesTags: (_patient, _error, { patientId }) => buildChangeTags('user', patientId),
      query: ({ patientId, ...body }) => ({ body, method: 'PATCH', path: `/patients/${patientId}` }),
    }),
  }),
});

export const {
  useGetPatientQuery,
  useInvitePatientMutation,
  useListPatientsInfiniteQuery,
  useResendInvitationMutation,
  useRevokeUserMutation,
  useUpdatePatientMutation,
} = patientApi;
