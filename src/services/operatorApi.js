import { api, definePagedQuery, dispatchOnSuccess } from './api';

/**
 * @typedef {import('./api').Schemas['AuditEntry']} AuditEntry
 * @typedef {import('./api').Schemas['OperatorKycSubmission']} OperatorKycSubmission
 * @typedef {import('./api').Schemas['OperatorTransfer']} OperatorTransfer
 * @typedef {import('./api').Schemas['Position']} Position
 * @typedef {import('./api').Schemas['Queue']} Queue
 */

const TAGS = ['Operator'];

const SUBMISSIONS = { url: '/operator/kyc', itemQueryName: 'getKycSubmission' };
const TRANSFERS = { url: '/operator/transfers', itemQueryName: 'getOperatorTransfer' };
const CASES = { url: '/operator/cases', itemQueryName: 'getCase' };
const CUSTOMERS = { url: '/operator/customers' };

const getItemUrl = (resource, id) => `${resource.url}/${encodeURIComponent(id)}`;

const defineQuery = (build, query) => build.query({ query, providesTags: TAGS });

const defineQueue = (build, { url }) =>
  definePagedQuery(build, { url, providesTags: TAGS, isQueue: true });

/** Defines a mutation of `{ id, ...body }` whose response replaces the cached item of `resource`. */
function defineAction(build, resource, actionName) {
  return build.mutation({
    query: ({ id, ...data }) => ({
      method: 'POST',
      url: `${getItemUrl(resource, id)}/${actionName}`,
      data,
    }),
    onQueryStarted: dispatchOnSuccess((item) =>
      api.util.updateQueryData(resource.itemQueryName, item.id, () => item),
    ),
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
