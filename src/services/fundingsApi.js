import { api, mergeOnSuccess } from './api';

/** @typedef {import('./api').Schemas['Funding']} Funding */

const fundingsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getFunding: build.query({
      query: (fundingId) => ({ url: `/fundings/${encodeURIComponent(fundingId)}` }),
      providesTags: ['Ledger'],
    }),
    cancelFunding: build.mutation({
      query: (fundingId) => ({ method: 'POST', url: `/fundings/${fundingId}/cancel` }),
      onQueryStarted: mergeOnSuccess('getFunding'),
      invalidatesTags: ['Ledger'],
    }),
    getChargeback: build.query({
      query: (chargebackId) => ({ url: `/chargebacks/${encodeURIComponent(chargebackId)}` }),
      providesTags: ['Ledger'],
    }),
    getCorrection: build.query({
      query: (correctionId) => ({ url: `/corrections/${encodeURIComponent(correctionId)}` }),
      providesTags: ['Ledger'],
    }),
    getCardRefund: build.query({
      query: (refundId) => ({ url: `/card-refunds/${encodeURIComponent(refundId)}` }),
    }),
  }),
});

/** @returns {import('./moneyActions').MoneyRequest} */
export const buildFundingRequest = (amountAud) => ({
  kind: 'funding',
  url: '/fundings',
  data: { amountAud },
});

export const {
  useGetFundingQuery,
  useCancelFundingMutation,
  useGetCardRefundQuery,
  useGetChargebackQuery,
  useGetCorrectionQuery,
} = fundingsApi;
export const { useQueryState: useFundingState } = fundingsApi.endpoints.getFunding;
export const { useQueryState: useCardRefundState } = fundingsApi.endpoints.getCardRefund;
