import { api, buildPagedQuery } from './api';
import { buildChangeTags, buildQueryTags } from './tags';

/** @typedef {import('./schema').components['schemas']['Letter']} Letter */

const buildListRequest = (patientId) => ({ params: { omitBody: true }, path: `/patients/${patientId}/letters` });
const getListTags = (_result, _error, patientId) => buildQueryTags(['letter'], patientId);
const getChangeTags = (letter) => (letter ? buildChangeTags('letter', letter.patientId) : []);

export const letterApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** The first page alone, which `letters-slice.js` persists. */
    getLatestLetters: build.query({ providesTags: getListTags, query: buildListRequest }),
    getLetter: build.query({
      keepUnusedDataFor: 0,
      providesTags: (letter) => buildQueryTags(['letter'], letter?.patientId),
      // As data, a withdrawal replaces the cached letter; as an error it would leave the text in the cache.
      async queryFn(letterId, _api, _options, runQuery) {
        const result = await runQuery({ path: `/letters/${encodeURIComponent(letterId)}` });

        return result.error?.code === 'letter_withdrawn' ? { data: { id: letterId, isRemoved: true } } : result;
      },
    }),
    listLetters: build.infiniteQuery({ ...buildPagedQuery(buildListRequest), providesTags: getListTags }),
    sendLetter: build.mutation({
      invalidatesTags: getChangeTags,
      query: ({ patientId, ...body }) => ({ body, method: 'POST', path: `/patients/${patientId}/letters` }),
    }),
    withdrawLetter: build.mutation({
      invalidatesTags: getChangeTags,
      query: ({ letterId, reason }) => ({ body: { reason }, method: 'POST', path: `/letters/${letterId}/withdraw` }),
    }),
  }),
});

export const {
  useGetLatestLettersQuery,
  useGetLetterQuery,
  useListLettersInfiniteQuery,
  useSendLetterMutation,
  useWithdrawLetterMutation,
} = letterApi;
