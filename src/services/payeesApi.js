import { api } from './api';

/** @typedef {import('./api').Schemas['Payee']} Payee */

const payeesApi = api.injectEndpoints({
  endpoints: (build) => ({
    getPayee: build.query({
      query: (identifier) => ({ url: `/payees/${encodeURIComponent(identifier)}` }),
    }),
  }),
});

export const { useGetPayeeQuery, useLazyGetPayeeQuery } = payeesApi;
