import { presentContactPickerAsync, requestPermissionsAsync } from 'expo-contacts/legacy';
import { Platform } from 'react-native';
import { pickContact } from '../../../src/device/pickContact';

jest.mock('expo-contacts/legacy', () => ({
  presentContactPickerAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

const CONTACT = { name: 'Grace Wanjiru', phoneNumbers: [{ number: '0712 345 678' }] };
const PICKED_CONTACT = { status: 'picked', name: 'Grace Wanjiru', phoneNumbers: ['0712 345 678'] };

beforeEach(() => presentContactPickerAsync.mockResolvedValue(CONTACT));

describe('pickContact', () => {
  it.each([
    ['ios', false, PICKED_CONTACT],
    ['android', true, PICKED_CONTACT],
    ['android', false, { status: 'denied' }],
  ])('on %s with granted: %s resolves to %j', async (platform, granted, expectedResult) => {
    const replacedPlatform = jest.replaceProperty(Platform, 'OS', platform);
    requestPermissionsAsync.mockResolvedValue({ granted });

    const result = await pickContact();
    replacedPlatform.restore();

    expect(result).toEqual(expectedResult);
  });

  it('returns no numbers for a contact without any', async () => {
    requestPermissionsAsync.mockResolvedValue({ granted: true });
    presentContactPickerAsync.mockResolvedValue({ name: 'Grace Wanjiru' });

    expect(await pickContact()).toEqual({ ...PICKED_CONTACT, phoneNumbers: [] });
  });
});
