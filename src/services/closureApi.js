import { api } from './api';

/** @typedef {import('./api').Schemas['ClosureBlocker']} ClosureBlocker */

const closureApi = api.injectEndpoints({
  endpoints: (build) => ({
    getClosure: build.query({ query: () => ({ url: '/me/closure' }), providesTags: ['Ledger'] }),
    closeAccount: build.mutation({
      query: () => ({ method: 'DELETE', url: '/me' }),
      // A refusal means that a blocker has appeared since the list was read. After a lost
      // response, any request gets a 401 with the reason `account_closed` if the account is closed.
      invalidatesTags: (_result, error) => (error ? ['Ledger'] : []),
    }),
  }),
});

export const { useGetClosureQuery, useCloseAccountMutation } = closureApi;

/** Builds the money request of each blocker action that needs no form, from its blockers. */
export const CLOSURE_REQUEST_BUILDERS = {
  close_vault: () => ({ kind: 'request', url: '/me/vault-closure' }),
  forfeit: () => ({ kind: 'request', url: '/me/forfeitures' }),
  refund: ([{ amount }]) => ({
    kind: 'request',
    url: '/fundings/refunds',
    data: { amountAud: amount },
  }),
};
