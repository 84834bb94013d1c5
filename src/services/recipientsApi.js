import { api } from './api';

/** @typedef {import('./api').Schemas['Recipient']} Recipient */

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
      query: (recipientId) => ({
        method: 'DELETE',
        url: getRecipientUrl(recipientId),
        // A 404 means that another phone, or a request whose response was lost, has deleted it.
        validateStatus: (status) => status === 204 || status === 404,
      }),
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
  useSaveRecipientMutation,
} = recipientsApi;
