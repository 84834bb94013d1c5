import { api, definePagedQuery } from './api';
import { restoreByteOrderMark } from './statementsApi';

const TAGS = ['Operator'];
const REPORTS_URL = '/operator/transfer-reports';

// As a mutation, a file is neither cached nor refetched.
const defineDownload = (build, query) =>
  build.mutation({ query, transformResponse: restoreByteOrderMark });

const reportsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listUnreportedTransfers: definePagedQuery(build, {
      url: '/operator/unreported-transfers',
      providesTags: TAGS,
      isQueue: true,
    }),
    listTransferReports: definePagedQuery(build, { url: REPORTS_URL, providesTags: TAGS }),
    createTransferReport: build.mutation({
      query: () => ({ method: 'POST', url: REPORTS_URL }),
      invalidatesTags: TAGS,
    }),
    downloadTransferReport: defineDownload(build, (id) => ({ url: `${REPORTS_URL}/${id}/file` })),

    getReconciliation: build.query({
      query: (params) => ({ url: '/operator/reconciliation', params }),
      providesTags: TAGS,
    }),
    downloadReconciliation: defineDownload(build, (params) => ({
      url: '/operator/reconciliation/file',
      params,
    })),
  }),
});

export const {
  useListUnreportedTransfersInfiniteQuery,
  useListTransferReportsInfiniteQuery,
  useCreateTransferReportMutation,
  useDownloadTransferReportMutation,
  useGetReconciliationQuery,
  useDownloadReconciliationMutation,
} = reportsApi;
