import { browserDeviceServices } from '../../../dev/standIns/browserDeviceServices';
import { deviceServices } from '../../../src/device/deviceServices';
import { createFakeDeviceServices } from '../../support/fakeDeviceServices';

// These modules need their native side, or start timers, when they are imported.
jest.mock('@sentry/react-native', () => ({}));
jest.mock('expo-contacts', () => ({}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));

const listMembers = (services) =>
  [...Object.keys(services), ...Object.keys(services.notifications)].sort();

describe('the device services of a phone', () => {
  it.each([
    ['browser stand-ins', browserDeviceServices],
    ['test fakes', createFakeDeviceServices()],
  ])('have the same members as the %s', (_name, services) => {
    expect(listMembers(services)).toEqual(listMembers(deviceServices));
  });
});
