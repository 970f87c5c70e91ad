import { api } from './api';
import { buildChangeTags, buildQueryTags } from './tags';

/** @typedef {import('./schema').components['schemas']['ClinicVisit']} ClinicVisit */
/** @typedef {import('./schema').components['schemas']['Room']} Room */

export const clinicApi = api.injectEndpoints({
  endpoints: (build) => ({
    getClinic: build.query({
      providesTags: buildQueryTags(['appointment', 'room', 'user']),
      query: () => ({ path: '/clinic' }),
    }),
    setClinicDelay: build.mutation({
      invalidatesTags: buildChangeTags('room'),
      query: (delayMin) => ({ body: { delayMin }, method: 'PUT', path: '/clinic/delay' }),
    }),
  }),
});

export const { useGetClinicQuery, useSetClinicDelayMutation } = clinicApi;
