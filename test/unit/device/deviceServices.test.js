import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';
import { browserDeviceServices } from '../../../dev/standIns/browserDeviceServices';
import { deviceServices } from '../../../src/device/deviceServices';
import { createFakeDeviceServices } from '../../support/fakeDeviceServices';

// These modules need their native side, or start timers, when they are imported.
jest.mock('@sentry/react-native', () => ({}));
jest.mock('expo-contacts/legacy', () => ({}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

const listMembers = (services) =>
  [...Object.keys(services), ...Object.keys(services.notifications)].sort();

describe('the device services of a phone', () => {
  it.each([
    ['browser stand-ins', browserDeviceServices],
    ['test fakes', createFakeDeviceServices()],
  ])('have the same members as the %s', (_name, services) => {
    expect(listMembers(services)).toEqual(listMembers(deviceServices));
  });

  it('blur the iOS app switcher fully, and leave screenshots allowed', () => {
    deviceServices.protectAppSwitcher();

    expect(enableAppSwitcherProtectionAsync).toHaveBeenCalledWith(1);
    expect(preventScreenCaptureAsync).not.toHaveBeenCalled();
  });

  it('protect each Android activity under a new key', () => {
    const replacedPlatform = jest.replaceProperty(Platform, 'OS', 'android');

    deviceServices.protectAppSwitcher();
    deviceServices.protectAppSwitcher();
    replacedPlatform.restore();

    expect(new Set(preventScreenCaptureAsync.mock.calls.flat()).size).toBe(2);
  });
});
