import { api } from './api';

const estimatesApi = api.injectEndpoints({
  endpoints: (build) => ({
    getEstimate: build.query({ query: (params) => ({ url: '/estimates', params }) }),
    getRates: build.query({ query: (countryCode) => ({ url: '/rates', params: { countryCode } }) }),
  }),
});

export const { useGetEstimateQuery, useGetRatesQuery } = estimatesApi;
