import { api, definePagedQuery, dispatchOnSuccess } from './api';

/**
 * @typedef {import('./api').Schemas['AuditEntry']} AuditEntry
 * @typedef {import('./api').Schemas['OperatorKycSubmission']} OperatorKycSubmission
 * @typedef {import('./api').Schemas['OperatorTransfer']} OperatorTransfer
 * @typedef {import('./api').Schemas['Position']} Position
 * @typedef {import('./api').Schemas['Queue']} Queue
 */

const TAGS = ['Operator'];

// An item waits in the query `getQueue(item)`, a name and an argument, while it has `queuedStatus`.
const SUBMISSIONS = {
  url: '/operator/kyc',
  itemQueryName: 'getKycSubmission',
  queuedStatus: 'pending',
  getQueue: () => ['listKycSubmissions', undefined],
};
const TRANSFERS = {
  url: '/operator/transfers',
  itemQueryName: 'getOperatorTransfer',
  queuedStatus: 'flagged',
  getQueue: () => ['listOperatorTransfers', { status: 'flagged' }],
};
const CASES = {
  url: '/operator/cases',
  itemQueryName: 'getCase',
  queuedStatus: 'open',
  getQueue: ({ queue }) => ['listCases', { queue }],
};
const CUSTOMERS = { url: '/operator/customers' };

const getItemUrl = (resource, id) => `${resource.url}/${encodeURIComponent(id)}`;

const defineQuery = (build, query) => build.query({ query, providesTags: TAGS });

const defineQueue = (build, { url }) =>
  definePagedQuery(build, { url, providesTags: TAGS, isQueue: true });

/** Creates a thunk that replaces the cached `item`, and takes it out of its queue once decided. */
function storeItem({ itemQueryName, queuedStatus, getQueue }, item) {
  return (dispatch) => {
    dispatch(api.util.updateQueryData(itemQueryName, item.id, () => item));
    if (item.status === queuedStatus) return;
    dispatch(
      api.util.updateQueryData(...getQueue(item), ({ pages }) => {
        for (const page of pages) page.items = page.items.filter(({ id }) => id !== item.id);
      }),
    );
  };
}

/** Defines a mutation of `{ id, ...body }` whose response is the changed item of `resource`. */
function defineAction(build, resource, actionName) {
  return build.mutation({
    query: ({ id, ...data }) => ({
      method: 'POST',
      url: `${getItemUrl(resource, id)}/${actionName}`,
      data,
    }),
    onQueryStarted: dispatchOnSuccess((item) => storeItem(resource, item)),
    invalidatesTags: TAGS,
  });
}

const operatorApi = api.injectEndpoints({
  endpoints: (build) => ({
    listQueues: defineQuery(build, () => ({ url: '/operator/queues' })),
    listPositions: defineQuery(build, () => ({ url: '/operator/positions' })),
    listAuditEntries: definePagedQuery(build, { url: '/operator/audit-log', providesTags: TAGS }),

    listCases: defineQueue(build, CASES),
    getCase: defineQuery(build, (id) => ({ url: getItemUrl(CASES, id) })),
    addCaseNote: defineAction(build, CASES, 'notes'),
    replyToCase: defineAction(build, CASES, 'replies'),
    resolveCase: defineAction(build, CASES, 'resolve'),
    openSuspiciousMatter: build.mutation({
      query: (data) => ({ method: 'POST', url: '/operator/suspicious-matters', data }),
      invalidatesTags: TAGS,
    }),

    listKycSubmissions: defineQueue(build, SUBMISSIONS),
    getKycSubmission: defineQuery(build, (id) => ({ url: getItemUrl(SUBMISSIONS, id) })),
    approveKycSubmission: defineAction(build, SUBMISSIONS, 'approve'),
    rejectKycSubmission: defineAction(build, SUBMISSIONS, 'reject'),

    listOperatorTransfers: defineQueue(build, TRANSFERS),
    getOperatorTransfer: defineQuery(build, (id) => ({ url: getItemUrl(TRANSFERS, id) })),
    releaseTransfer: defineAction(build, TRANSFERS, 'release'),
    refundTransfer: defineAction(build, TRANSFERS, 'refund'),
    resolveTransfer: defineAction(build, TRANSFERS, 'resolve'),
    returnTransfer: defineAction(build, TRANSFERS, 'return'),
    recheckTransfer: defineAction(build, TRANSFERS, 'recheck'),

    searchCustomers: definePagedQuery(build, { url: CUSTOMERS.url, providesTags: TAGS }),
    getCustomer: defineQuery(build, (id) => ({ url: getItemUrl(CUSTOMERS, id) })),
  }),
});

export const {
  useListQueuesQuery,
  useListPositionsQuery,
  useListAuditEntriesInfiniteQuery,
  useListCasesInfiniteQuery,
  useGetCaseQuery,
  useAddCaseNoteMutation,
  useReplyToCaseMutation,
  useResolveCaseMutation,
  useOpenSuspiciousMatterMutation,
  useListKycSubmissionsInfiniteQuery,
  useGetKycSubmissionQuery,
  useApproveKycSubmissionMutation,
  useRejectKycSubmissionMutation,
  useListOperatorTransfersInfiniteQuery,
  useGetOperatorTransferQuery,
  useReleaseTransferMutation,
  useRefundTransferMutation,
  useResolveTransferMutation,
  useReturnTransferMutation,
  useRecheckTransferMutation,
  useSearchCustomersInfiniteQuery,
  useGetCustomerQuery,
} = operatorApi;
