import { api, definePagedQuery, dispatchOnSuccess } from './api';

/** @typedef {import('./api').Schemas['Transfer']} Transfer */

const transfersApi = api.injectEndpoints({
  endpoints: (build) => ({
    getTransfer: build.query({
      query: (transferId) => ({ url: `/transfers/${encodeURIComponent(transferId)}` }),
      providesTags: ['Ledger'],
    }),
    cancelTransfer: build.mutation({
      query: (transferId) => ({ method: 'POST', url: `/transfers/${transferId}/cancel` }),
      // A merge would keep `isCancellable`, which the response omits.
      onQueryStarted: dispatchOnSuccess((transfer) =>
        api.util.updateQueryData('getTransfer', transfer.id, () => transfer),
      ),
      invalidatesTags: ['Ledger'],
    }),
    listTransfers: definePagedQuery(build, { url: '/transfers', providesTags: ['Ledger'] }),
  }),
});

export const { useCancelTransferMutation, useGetTransferQuery, useListTransfersInfiniteQuery } =
  transfersApi;
export const { useQueryState: useTransferState } = transfersApi.endpoints.getTransfer;

/**
 * @param {import('./api').Schemas['TransferRequest']} data
 * @returns {import('./moneyActions').MoneyRequest}
 */
export function buildTransferRequest(data) {
  return { kind: 'transfer', url: '/transfers', data };
}
