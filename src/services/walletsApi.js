import { api } from './api';

/** @param {import('./api').Schemas['WalletList']} walletList */
function toBalancesByCurrency(walletList) {
  return Object.fromEntries(walletList.items.map((wallet) => [wallet.currency, wallet.available]));
}

const walletsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getAvailableBalances: build.query({
      query: () => ({ url: '/wallets' }),
      transformResponse: toBalancesByCurrency,
      providesTags: ['Ledger'],
    }),
  }),
});

export const { useGetAvailableBalancesQuery } = walletsApi;
