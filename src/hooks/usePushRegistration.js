import { useGetPushPermissionQuery, useRequestPushPermissionMutation } from '../services/pushApi';

/** @typedef {import('../services/pushApi').PushPermission} PushPermission */

/**
 * `enablePush` shows the system prompt and resolves to the permission status. Once the permission is granted,
 * by any route, shell/PushNotifications registers the token.
 *
 * @returns {{ permission: PushPermission | undefined, enablePush: () => Promise<PushPermission> }}
 */
export function usePushRegistration() {
  const { data: permission } = useGetPushPermissionQuery();
  const [requestPermission] = useRequestPushPermissionMutation();
  return { permission, enablePush: () => requestPermission().unwrap() };
}
