import { api, buildPagedQuery } from './api';
import { buildChangeTags, buildQueryTags } from './tags';

/** @typedef {import('./schema').components['schemas']['CareTeam']} CareTeam */

const buildTeamChange = (action) => ({
  invalidatesTags: buildChangeTags('user'),
  query: ({ patientId, teamId }) => ({ body: { teamId }, method: 'POST', path: `/patients/${patientId}/${action}` }),
});

const teamApi = api.injectEndpoints({
  endpoints: (build) => ({
    addPatientToTeam: build.mutation(buildTeamChange('teams')),
    inviteClinician: build.mutation({
      invalidatesTags: buildChangeTags('user'),
      query: ({ teamId, ...body }) => ({ body, method: 'POST', path: `/teams/${teamId}/clinicians` }),
    }),
    listPatientTeams: build.query({
      providesTags: (_teams, _error, patientId) => buildQueryTags(['team', 'user'], patientId),
      query: (patientId) => ({ path: `/patients/${patientId}/teams` }),
    }),
    listTeamClinicians: build.infiniteQuery({
      ...buildPagedQuery((teamId) => ({ path: `/teams/${teamId}/clinicians` })),
      providesTags: buildQueryTags(['user']),
    }),
    listTeams: build.query({
      providesTags: buildQueryTags(['team']),
      query: () => ({ includesAllPages: true, path: '/teams' }),
    }),
    transferPatient: build.mutation(buildTeamChange('transfer')),
    updateClinician: build.mutation({
      invalidatesTags: buildChangeTags('user'),
      query: ({ userId, ...body }) => ({ body, method: 'PATCH', path: `/clinicians/${userId}` }),
    }),
    updateTeam: build.mutation({
      invalidatesTags: buildChangeTags('team'),
      query: ({ teamId, ...body }) => ({ body, method: 'PATCH', path: `/teams/${teamId}` }),
    }),
  }),
});

export const {
  useAddPatientToTeamMutation,
  useInviteClinicianMutation,
  useListPatientTeamsQuery,
  useListTeamCliniciansInfiniteQuery,
  useListTeamsQuery,
  useTransferPatientMutation,
  useUpdateClinicianMutation,
  useUpdateTeamMutation,
} = teamApi;
