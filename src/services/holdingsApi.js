import { api } from './api';

/** @typedef {import('./api').Schemas['HoldingList']} HoldingList */

const holdingsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getHoldings: build.query({ query: () => ({ url: '/holdings' }), providesTags: ['Ledger'] }),
  }),
});

export const {
  useQuery: useGetHoldingsQuery,
  useQueryState: useHoldingsState,
  useQuerySubscription: useHoldingsSubscription,
} = holdingsApi.endpoints.getHoldings;
