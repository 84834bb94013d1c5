import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** @returns {'granted' | 'undetermined' | 'denied'} `denied` means that the system will not prompt. */
function toPermissionStatus({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function getPermission() {
  return toPermissionStatus(await Notifications.getPermissionsAsync());
}

/** Creates the channel that the server names in each message. */
async function createAndroidChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync('default', {
    name: 'Boab',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function requestPermission() {
  // Android 13 and later shows the permission prompt only after a channel exists.
  await createAndroidChannel();
  return toPermissionStatus(await Notifications.requestPermissionsAsync());
}

/** Resolves to null in a build without EAS_PROJECT_ID, where push is off. */
async function getPushToken() {
  const projectId = Constants.expoConfig.extra.eas?.projectId;
  if (!projectId) return null;
  // Before Android 13, the permission is granted without a call to requestPermission.
  await createAndroidChannel();
  return (await Notifications.getExpoPushTokenAsync({ projectId })).data;
}

/** Stops pushes to this phone until the next getPushToken. Android can do so only while online. */
function unregister() {
  Notifications.unregisterForNotificationsAsync().catch(() => {});
}

/** Calls `onTap` with the data of each tapped notification, including one that launched the app. */
function subscribe({ onTap, onReceive }) {
  function handleResponse(response) {
    Notifications.clearLastNotificationResponse();
    onTap(response.notification.request.content.data);
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);

  const subscriptions = [
    Notifications.addNotificationResponseReceivedListener(handleResponse),
    Notifications.addNotificationReceivedListener(() => onReceive()),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export const notifications = {
  getPermission,
  requestPermission,
  getPushToken,
  unregister,
  subscribe,
};
