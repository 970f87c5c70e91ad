import { userUpdated } from '../session-slice';
import { api } from './api';
import { buildQueryTags } from './tags';

/** @typedef {import('./schema').components['schemas']['User']} User */

async function storeCurrentUser(_argument, { dispatch, queryFulfilled }) {
  const result = await queryFulfilled.catch(() => null);

  if (result) {
    dispatch(userUpdated(result.data));
  }
}

const userApi = api.injectEndpoints({
  endpoints: (build) => ({
    getCurrentUser: build.query({
      onQueryStarted: storeCurrentUser,
      providesTags: (user) => buildQueryTags(['team', 'user'], user?.id),
      query: () => ({ path: '/users/current' }),
    }),
    updateCurrentUser: build.mutation({
      onQueryStarted: storeCurrentUser,
      query: (body) => ({ body, method: 'PATCH', path: '/users/current' }),
    }),
  }),
});

export const { useGetCurrentUserQuery, useUpdateCurrentUserMutation } = userApi;
