import { api } from './api';

/** @typedef {import('./api').Schemas['Funding']} Funding */

const fundingsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getFunding: build.query({
      query: (fundingId) => ({ url: `/fundings/${encodeURIComponent(fundingId)}` }),
    }),
  }),
});

/** @returns {import('./moneyActions').MoneyRequest} */
export const createFundingRequest = (amountAud) => ({
  kind: 'funding',
  url: '/fundings',
  data: { amountAud },
});

export const { useGetFundingQuery } = fundingsApi;
export const { useQueryState: useGetFundingState } = fundingsApi.endpoints.getFunding;
