import { api, dispatchOnSuccess } from './api';

/** @typedef {'granted' | 'undetermined' | 'denied'} PushPermission */

const pushApi = api.injectEndpoints({
  endpoints: (build) => ({
    // As a query, the permission is read again when the user returns from the system settings.
    getPushPermission: build.query({
      queryFn: async (_argument, { extra }) => ({
        data: await extra.deviceServices.notifications.getPermission(),
      }),
    }),
    requestPushPermission: build.mutation({
      queryFn: async (_argument, { extra }) => ({
        data: await extra.deviceServices.notifications.requestPermission(),
      }),
      onQueryStarted: dispatchOnSuccess((permission) =>
        api.util.upsertQueryData('getPushPermission', undefined, permission),
      ),
    }),
    registerPushToken: build.mutation({
      async queryFn(language, { extra }, _options, sendRequest) {
        // getPushToken rejects when the push service is unreachable; the next start tries again.
        const token = await extra.deviceServices.notifications.getPushToken().catch(() => null);
        if (!token) return { data: null };
        return sendRequest({ method: 'PUT', url: '/me/push-token', data: { token, language } });
      },
    }),
  }),
});

export const {
  useGetPushPermissionQuery,
  useRequestPushPermissionMutation,
  useRegisterPushTokenMutation,
} = pushApi;
