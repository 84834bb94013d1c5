import { api } from './api';

const holdingsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getHoldings: build.query({ query: () => ({ url: '/holdings' }), providesTags: ['Ledger'] }),
    getPortfolio: build.query({
      query: (range) => ({ url: '/portfolio', params: { range } }),
      providesTags: ['Ledger'],
    }),
  }),
});

const { getHoldings, getPortfolio } = holdingsApi.endpoints;

export const selectHoldingsResult = getHoldings.select();
export const { useQuery: useGetHoldingsQuery, useQuerySubscription: useHoldingsSubscription } =
  getHoldings;
export const {
  useQuery: useGetPortfolioQuery,
  useQueryState: usePortfolioState,
  useQuerySubscription: usePortfolioSubscription,
} = getPortfolio;
