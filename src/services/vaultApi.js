import { api, buildDeleteRequest, definePagedQuery } from './api';

/**
 * @typedef {import('./api').Schemas['VaultPositionList']} Vault
 * @typedef {import('./api').Schemas['VaultMove']} VaultMove
 */

const vaultApi = api.injectEndpoints({
  endpoints: (build) => ({
    getVault: build.query({ query: () => ({ url: '/vault' }), providesTags: ['Ledger'] }),
    getVaultMove: build.query({
      query: (moveId) => ({ url: `/vault/moves/${encodeURIComponent(moveId)}` }),
    }),
    listInterestPayments: definePagedQuery(build, {
      url: '/vault/interest-payments',
      providesTags: ['Ledger'],
    }),
    getInterestPayment: build.query({
      query: (paymentId) => ({ url: `/vault/interest-payments/${encodeURIComponent(paymentId)}` }),
    }),
    listInterestRates: build.query({
      query: () => ({ url: '/operator/interest-rates' }),
      providesTags: ['Operator'],
    }),
    deleteInterestRate: build.mutation({
      query: ({ asset, effectiveFrom }) =>
        buildDeleteRequest(`/operator/interest-rates/${asset}/${effectiveFrom}`),
      invalidatesTags: ['Operator'],
    }),
    setInterestRate: build.mutation({
      query: (data) => ({ method: 'POST', url: '/operator/interest-rates', data }),
      invalidatesTags: ['Operator'],
    }),
  }),
});

export const {
  useDeleteInterestRateMutation,
  useGetInterestPaymentQuery,
  useGetVaultMoveQuery,
  useGetVaultQuery,
  useListInterestPaymentsInfiniteQuery,
  useListInterestRatesQuery,
  useSetInterestRateMutation,
} = vaultApi;

const MOVE_URLS = { deposit: '/vault/deposits', withdrawal: '/vault/withdrawals' };

/** @returns {import('./moneyActions').MoneyRequest} */
export const buildVaultMoveRequest = ({ direction, asset, amount }) => ({
  kind: 'request',
  url: MOVE_URLS[direction],
  data: { asset, amount },
});
