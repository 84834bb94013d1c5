import { Contact, requestPermissionsAsync } from 'expo-contacts';
import { pickContact } from '../../../src/device/pickContact';

jest.mock('expo-contacts', () => ({
  Contact: { presentPicker: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));

const CONTACT = {
  getFullName: async () => 'Grace Wanjiru',
  getPhones: async () => [{ number: '0712 345 678' }],
};

beforeEach(() => requestPermissionsAsync.mockResolvedValue({ granted: true }));

describe('pickContact', () => {
  it('returns the name and numbers of the picked contact', async () => {
    Contact.presentPicker.mockResolvedValue(CONTACT);

    expect(await pickContact()).toEqual({
      status: 'picked',
      name: 'Grace Wanjiru',
      phoneNumbers: ['0712 345 678'],
    });
  });

  it('reports a denied permission', async () => {
    requestPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await pickContact()).toEqual({ status: 'denied' });
  });

  it('reports a contact outside limited access as denied', async () => {
    const getPhones = () => Promise.reject(new Error('Contact not found'));
    Contact.presentPicker.mockResolvedValue({ ...CONTACT, getPhones });

    expect(await pickContact()).toEqual({ status: 'denied' });
  });
});
