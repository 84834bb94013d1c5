import { userReceived } from '../features/sessionSlice';
import { api, definePagedQuery, dispatchOnSuccess } from './api';

/** @typedef {import('./api').Schemas['CustomerCase']} CustomerCase */

const TAGS = ['Cases'];

const getCaseUrl = (caseId) => `/cases/${encodeURIComponent(caseId)}`;

const storeCase = dispatchOnSuccess((helpCase) =>
  api.util.upsertQueryEntries([
    { endpointName: 'getCustomerCase', arg: helpCase.id, value: helpCase },
  ]),
);

// Every mutation here is safe to repeat.
const helpApi = api.injectEndpoints({
  endpoints: (build) => ({
    listCustomerCases: definePagedQuery(build, { url: '/cases', providesTags: TAGS }),
    getCustomerCase: build.query({
      query: (caseId) => ({ url: getCaseUrl(caseId) }),
      providesTags: TAGS,
    }),
    submitCase: build.mutation({
      query: (data) => ({ method: 'POST', url: '/cases', data }),
      onQueryStarted: storeCase,
      invalidatesTags: TAGS,
    }),
    sendCaseMessage: build.mutation({
      query: ({ caseId, text }) => ({
        method: 'POST',
        url: `${getCaseUrl(caseId)}/messages`,
        data: { text },
      }),
      onQueryStarted: storeCase,
      invalidatesTags: TAGS,
    }),
    freezeOwnAccount: build.mutation({
      query: () => ({ method: 'POST', url: '/me/freeze', data: {} }),
      onQueryStarted: dispatchOnSuccess(userReceived),
      invalidatesTags: ['User'],
    }),
  }),
});

export const {
  useFreezeOwnAccountMutation,
  useGetCustomerCaseQuery,
  useListCustomerCasesInfiniteQuery,
  useSendCaseMessageMutation,
  useSubmitCaseMutation,
} = helpApi;
