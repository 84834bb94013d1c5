import { api, definePagedQuery } from './api';

/** @typedef {import('./api').Schemas['Activity']} Activity */

const activityApi = api.injectEndpoints({
  endpoints: (build) => ({
    getActivity: definePagedQuery(build, { url: '/activity', providesTags: ['Ledger'] }),
  }),
});

export const { useGetActivityInfiniteQuery } = activityApi;
