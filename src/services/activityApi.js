import { api, definePagedQuery } from './api';

const activityApi = api.injectEndpoints({
  endpoints: (build) => ({
    listActivity: definePagedQuery(build, { url: '/activity', providesTags: ['Ledger'] }),
  }),
});

export const { useListActivityInfiniteQuery } = activityApi;
