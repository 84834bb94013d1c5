import { consoleUnlocked } from '../features/consoleLockSlice';
import { userReceived } from '../features/sessionSlice';
import { api, buildDeleteRequest, dispatchOnSuccess } from './api';

export const normalizeEmail = (email) => email.trim().toLowerCase();

const createPostQuery = (url) => (data) => ({ method: 'POST', url, data });

/** Creates the action that keeps the listed devices for which `isKept` is true. */
const filterDevices = (isKept) =>
  api.util.updateQueryData('listDevices', undefined, (page) => {
    page.items = page.items.filter(isKept);
  });

const securityApi = api.injectEndpoints({
  endpoints: (build) => ({
    getPendingEmail: build.query({
      query: () => ({ url: '/me/email' }),
      providesTags: ['PendingEmail'],
    }),
    changeEmail: build.mutation({
      query: (data) => ({ method: 'PUT', url: '/me/email', data }),
      // The change may have been saved although its response was lost.
      invalidatesTags: (_user, error) => (error ? ['User'] : []),
      async onQueryStarted({ email }, { dispatch, queryFulfilled }) {
        const result = await queryFulfilled.catch(() => null);
        if (!result) return;
        dispatch(userReceived(result.data));
        // ConfirmEmail opens next, and must not name the previous address.
        const value = { pendingEmail: normalizeEmail(email) };
        dispatch(api.util.upsertQueryEntries([{ endpointName: 'getPendingEmail', value }]));
      },
    }),
    sendConfirmationCode: build.mutation({
      query: createPostQuery('/me/email/codes'),
      invalidatesTags: ['PendingEmail'],
    }),
    confirmEmail: build.mutation({
      query: createPostQuery('/me/email/confirm'),
      onQueryStarted: dispatchOnSuccess(userReceived),
    }),

    getSecondFactor: build.query({
      query: () => ({ url: '/me/second-factor' }),
      providesTags: ['SecondFactor'],
    }),
    setUpSecondFactor: build.mutation({
      query: createPostQuery('/me/second-factor/setup'),
      invalidatesTags: ['SecondFactor'],
    }),
    enableSecondFactor: build.mutation({
      query: createPostQuery('/me/second-factor/enable'),
      invalidatesTags: ['SecondFactor', 'Operator'],
    }),
    disableSecondFactor: build.mutation({
      query: createPostQuery('/me/second-factor/disable'),
      onQueryStarted: dispatchOnSuccess(() =>
        api.util.updateQueryData('getSecondFactor', undefined, (factor) => {
          factor.isEnabled = false;
        }),
      ),
      invalidatesTags: ['SecondFactor'],
    }),
    verifySecondFactor: build.mutation({
      query: createPostQuery('/me/second-factor/verify'),
      invalidatesTags: (_result, error) => (error ? [] : ['Operator']),
      onQueryStarted: dispatchOnSuccess(consoleUnlocked),
    }),
    replaceRecoveryCodes: build.mutation({
      query: createPostQuery('/me/recovery-codes'),
      invalidatesTags: ['SecondFactor'],
    }),

    listDevices: build.query({ query: () => ({ url: '/me/sessions' }), providesTags: ['Devices'] }),
    signOutDevice: build.mutation({
      query: (sessionId) => buildDeleteRequest(`/me/sessions/${sessionId}`),
      onQueryStarted: dispatchOnSuccess((_data, sessionId) =>
        filterDevices(({ id }) => id !== sessionId),
      ),
      invalidatesTags: ['Devices'],
    }),
    signOutOtherDevices: build.mutation({
      query: () => buildDeleteRequest('/me/sessions'),
      onQueryStarted: dispatchOnSuccess(() => filterDevices(({ isCurrent }) => isCurrent)),
      invalidatesTags: ['Devices'],
    }),
  }),
});

export const {
  useGetPendingEmailQuery,
  useChangeEmailMutation,
  useSendConfirmationCodeMutation,
  useConfirmEmailMutation,
  useGetSecondFactorQuery,
  useSetUpSecondFactorMutation,
  useEnableSecondFactorMutation,
  useDisableSecondFactorMutation,
  useVerifySecondFactorMutation,
  useReplaceRecoveryCodesMutation,
  useListDevicesQuery,
  useSignOutDeviceMutation,
  useSignOutOtherDevicesMutation,
} = securityApi;
