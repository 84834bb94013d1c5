import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { notifications } from '../../../src/device/notifications';

jest.mock('expo-constants', () => ({ expoConfig: { extra: { eas: { projectId: 'project-1' } } } }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getExpoPushTokenAsync: async () => ({ data: 'ExponentPushToken[test]' }),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

describe('notifications', () => {
  it('reports the tap that launched the app', () => {
    const data = { type: 'transfer_paid_out', resourceId: 'transfer-1' };
    Notifications.getLastNotificationResponse.mockReturnValue({
      notification: { request: { content: { data } } },
    });
    const onTap = jest.fn();

    notifications.subscribe({ onTap });

    expect(onTap).toHaveBeenCalledWith(data);
  });

  it('creates the Android channel when the permission needed no prompt', async () => {
    const replacedPlatform = jest.replaceProperty(Platform, 'OS', 'android');

    await notifications.getPushToken();
    replacedPlatform.restore();

    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
      'default',
      expect.anything(),
    );
  });

  it('gets the push token without a channel on iOS', async () => {
    expect(await notifications.getPushToken()).toBe('ExponentPushToken[test]');
    expect(Notifications.setNotificationChannelAsync).not.toHaveBeenCalled();
  });

  it.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'undetermined'],
    [{ granted: false, canAskAgain: false }, 'denied'],
  ])('maps the permission %j to %s', async (permission, expectedStatus) => {
    Notifications.getPermissionsAsync.mockResolvedValue(permission);

    expect(await notifications.getPermission()).toBe(expectedStatus);
  });
});
