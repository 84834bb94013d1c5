import { api, definePagedQuery } from './api';

/**
 * @typedef {import('./api').Schemas['TimelineEvent']} TimelineEvent
 * @typedef {import('./api').Schemas['TimelineRecord']} TimelineRecord
 */

const TAGS = ['Operator'];

const getUrl = (customerId, path) =>
  `/operator/customers/${encodeURIComponent(customerId)}/${path}`;

const defineList = (build, path) =>
  definePagedQuery(build, { url: (id) => getUrl(id, path), providesTags: TAGS });

const customersApi = api.injectEndpoints({
  endpoints: (build) => ({
    // Each request is audited, so other operator actions do not refetch it.
    getCallerIdentity: build.query({
      query: (id) => ({ url: getUrl(id, 'identity') }),
      providesTags: ['CallerIdentity'],
    }),
    listTimelineEvents: defineList(build, 'timeline'),
    getTimelineRecord: build.query({
      query: ({ customerId, eventId }) => ({
        url: getUrl(customerId, `timeline/${encodeURIComponent(eventId)}`),
      }),
      providesTags: TAGS,
    }),
    listCustomerDevices: defineList(build, 'devices'),
    listCustomerNotes: defineList(build, 'notes'),
    addCustomerNote: build.mutation({
      query: ({ id, text }) => ({ method: 'POST', url: getUrl(id, 'notes'), data: { text } }),
      invalidatesTags: TAGS,
    }),
    runStaffAction: build.mutation({
      query: ({ id, action, ...data }) => ({ method: 'POST', url: getUrl(id, action), data }),
      invalidatesTags: (_result, _error, { address }) =>
        address ? [...TAGS, 'CallerIdentity'] : TAGS,
    }),
    recallTransfer: build.mutation({
      query: ({ id, reason }) => ({
        method: 'POST',
        url: `/operator/transfers/${id}/recall`,
        data: { reason },
      }),
      invalidatesTags: TAGS,
    }),
    recheckFunding: build.mutation({
      query: (id) => ({ method: 'POST', url: `/operator/fundings/${id}/recheck`, data: {} }),
      invalidatesTags: TAGS,
    }),
  }),
});

export const {
  useAddCustomerNoteMutation,
  useGetCallerIdentityQuery,
  useGetTimelineRecordQuery,
  useListCustomerDevicesInfiniteQuery,
  useListCustomerNotesInfiniteQuery,
  useListTimelineEventsInfiniteQuery,
  useRecallTransferMutation,
  useRecheckFundingMutation,
  useRunStaffActionMutation,
} = customersApi;
