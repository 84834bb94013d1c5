import * as Notifications from 'expo-notifications';
import { notifications } from '../../../src/device/notifications';

jest.mock('expo-notifications', () => ({
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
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

  it.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'undetermined'],
    [{ granted: false, canAskAgain: false }, 'denied'],
  ])('maps the permission %j to %s', async (permission, expectedStatus) => {
    Notifications.getPermissionsAsync.mockResolvedValue(permission);

    expect(await notifications.getPermission()).toBe(expectedStatus);
  });
});
