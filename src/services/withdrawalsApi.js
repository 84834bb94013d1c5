import { api } from './api';

const withdrawalsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getWithdrawalAccount: build.query({
      query: () => ({ url: '/withdrawals/account' }),
      transformResponse: ({ account }) => account,
      providesTags: ['Ledger'],
    }),
  }),
});

export const { useGetWithdrawalAccountQuery } = withdrawalsApi;

/**
 * @param {import('./api').Schemas['WithdrawalRequest']} data
 * @returns {import('./moneyActions').MoneyRequest}
 */
export function buildWithdrawalRequest(data, { isClosing }) {
  return { kind: 'transfer', url: isClosing ? '/me/closing-withdrawal' : '/withdrawals', data };
}
