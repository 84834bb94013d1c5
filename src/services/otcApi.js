import { addDeadline } from '../utils/deadlines';
import { api, definePagedQuery } from './api';

/** @typedef {import('./api').Schemas['OtcRequest']} OtcRequest */

const otcApi = api.injectEndpoints({
  endpoints: (build) => ({
    listOtcRequests: definePagedQuery(build, { url: '/otc', providesTags: ['Ledger'] }),
    getOtcRequest: build.query({
      query: (id) => ({ url: `/otc/${encodeURIComponent(id)}` }),
      transformResponse: addDeadline,
      providesTags: ['Ledger'],
    }),
    declineOtcRequest: build.mutation({
      query: (id) => ({ method: 'POST', url: `/otc/${id}/decline`, data: {} }),
      invalidatesTags: ['Ledger'],
    }),
    listOtcQueue: definePagedQuery(build, {
      url: '/operator/otc',
      providesTags: ['Operator'],
      isQueue: true,
    }),
    getOperatorOtcRequest: build.query({ query: (id) => ({ url: `/operator/otc/${id}` }) }),
    quoteOtcRequest: build.mutation({
      query: ({ id, ...data }) => ({ method: 'POST', url: `/operator/otc/${id}/quote`, data }),
      invalidatesTags: ['Operator'],
    }),
    declineUnpricedRequest: build.mutation({
      query: (id) => ({ method: 'POST', url: `/operator/otc/${id}/decline`, data: {} }),
      invalidatesTags: ['Operator'],
    }),
  }),
});

export const {
  useDeclineOtcRequestMutation,
  useDeclineUnpricedRequestMutation,
  useGetOtcRequestQuery,
  useLazyGetOperatorOtcRequestQuery,
  useListOtcQueueInfiniteQuery,
  useListOtcRequestsInfiniteQuery,
  useQuoteOtcRequestMutation,
} = otcApi;
export const useOtcRequestState = otcApi.endpoints.getOtcRequest.useQueryState;
export const useOtcRequestsState = otcApi.endpoints.listOtcRequests.useInfiniteQueryState;

/** @returns {import('./moneyActions').MoneyRequest} */
export const buildOtcCreationRequest = ({ quoteAmount, ...order }) => ({
  kind: 'request',
  url: '/otc',
  data: { ...order, amount: quoteAmount },
});

/** @returns {import('./moneyActions').MoneyRequest} */
export const buildOtcAcceptanceRequest = (id) => ({ kind: 'trade', url: `/otc/${id}/accept` });
