import {
  api,
  buildDeleteRequest,
  definePagedQuery,
  dispatchOnSuccess,
  removeOnSuccess,
} from './api';

const recipientsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listRecipients: build.query({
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
      onQueryStarted: dispatchOnSuccess(storeRecipient),
      invalidatesTags: ['Recipients'],
    }),
    deleteRecipient: build.mutation({
      query: (recipientId) => buildDeleteRequest(getRecipientUrl(recipientId)),
      onQueryStarted: removeOnSuccess('listRecipients'),
      invalidatesTags: ['Recipients'],
    }),
  }),
});

/** Shows `recipient` on its page and in the list, which is sorted by name, before they refetch. */
function storeRecipient(recipient) {
  const storeInList = (recipients) =>
    [...recipients.filter(({ id }) => id !== recipient.id), recipient].sort((left, right) =>
      left.name.localeCompare(right.name, 'en'),
    );
  return (dispatch) => {
    dispatch(api.util.updateQueryData('getRecipient', recipient.id, () => recipient));
    dispatch(api.util.updateQueryData('listRecipients', undefined, storeInList));
  };
}

function getRecipientUrl(recipientId) {
  return `/recipients/${encodeURIComponent(recipientId)}`;
}

export const {
  useCheckRecipientNameMutation,
  useDeleteRecipientMutation,
  useGetRecipientQuery,
  useGetRecipientTotalQuery,
  useListRecipientTransfersInfiniteQuery,
  useListRecipientsQuery,
  useSaveRecipientMutation,
} = recipientsApi;
