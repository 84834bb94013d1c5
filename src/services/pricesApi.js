import { pricesReceived } from '../features/priceCacheSlice';
import { addDeadline } from '../utils/deadlines';
import { api, dispatchOnSuccess } from './api';

export const PRICE_POLLING_INTERVAL_MS = 10_000;

const pricesApi = api.injectEndpoints({
  endpoints: (build) => ({
    getPrices: build.query({
      query: () => ({ url: '/prices' }),
      onQueryStarted: dispatchOnSuccess(({ items }) => pricesReceived(items.map(addDeadline))),
    }),
    getPriceHistory: build.query({
      query: ({ asset, range }) => ({ url: `/prices/${asset}/history`, params: { range } }),
    }),
    getPlatformPriceLimits: build.query({
      query: () => ({ url: '/operator/prices/EPT/limits' }),
      providesTags: ['Operator'],
    }),
    setPlatformPrice: build.mutation({
      query: (data) => ({ method: 'PUT', url: '/operator/prices/EPT', data }),
      invalidatesTags: ['Operator'],
    }),
  }),
});

export const {
  useGetPlatformPriceLimitsQuery,
  useGetPriceHistoryQuery,
  useGetPricesQuery,
  useSetPlatformPriceMutation,
} = pricesApi;
export const { useQueryState: usePricesState, useQuerySubscription: usePricesSubscription } =
  pricesApi.endpoints.getPrices;
