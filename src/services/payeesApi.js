import { api } from './api';

const payeesApi = api.injectEndpoints({
  endpoints: (build) => ({
    getPayee: build.query({
      query: (identifier) => ({ url: `/payees/${encodeURIComponent(identifier)}` }),
    }),
  }),
});

export const { useGetPayeeQuery, useLazyGetPayeeQuery } = payeesApi;
