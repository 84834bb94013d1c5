import { api, buildDeleteRequest, definePagedQuery } from './api';

const recipientsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getRecipients: build.query({
      query: () => ({ url: '/recipients' }),
      transformResponse: (recipientList) => recipientList.items,
      providesTags: ['Recipients'],
    }),
    getRecipient: build.query({
      query: (recipientId) => ({ url: getRecipientUrl(recipientId) }),
      providesTags: ['Recipients'],
    }),
    getRecipientTotal: build.query({
      query: (recipientId) => ({ url: `${getRecipientUrl(recipientId)}/total` }),
      providesTags: ['Ledger'],
    }),
    listRecipientTransfers: definePagedQuery(build, {
      url: (recipientId) => `${getRecipientUrl(recipientId)}/transfers`,
      providesTags: ['Ledger'],
    }),
    checkRecipientName: build.mutation({
      query: (data) => ({ method: 'POST', url: '/recipients/name-checks', data }),
    }),
    saveRecipient: build.mutation({
      query: ({ recipientId, data }) =>
        recipientId
          ? { method: 'PUT', url: getRecipientUrl(recipientId), data }
          : { method: 'POST', url: '/recipients', data },
      invalidatesTags: ['Recipients'],
    }),
    deleteRecipient: build.mutation({
      query: (recipientId) => buildDeleteRequest(getRecipientUrl(recipientId)),
      invalidatesTags: ['Recipients'],
    }),
  }),
});

function getRecipientUrl(recipientId) {
  return `/recipients/${encodeURIComponent(recipientId)}`;
}

export const {
  useCheckRecipientNameMutation,
  useDeleteRecipientMutation,
  useGetRecipientQuery,
  useGetRecipientsQuery,
  useGetRecipientTotalQuery,
  useListRecipientTransfersInfiniteQuery,
  useSaveRecipientMutation,
} = recipientsApi;
