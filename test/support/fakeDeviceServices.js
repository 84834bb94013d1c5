import { randomUUID } from 'node:crypto';

const createAsyncMock = (result) => jest.fn(async () => result);

function createSecureStorage() {
  const values = new Map();
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

/** Creates Jest mocks with the interface of src/device/deviceServices.js. */
export function createFakeDeviceServices() {
  return {
    authenticate: createAsyncMock('succeeded'),
    copyText: createAsyncMock(),
    createUuid: randomUUID,
    DatePicker: jest.fn(() => null),
    deleteSharedFiles: jest.fn(),
    getDeviceLanguage: jest.fn(() => 'en'),
    getDeviceModel: () => 'iPhone 15',
    notifications: {
      getPermission: createAsyncMock('undetermined'),
      requestPermission: createAsyncMock('granted'),
      getPushToken: createAsyncMock('ExponentPushToken[test]'),
      unregister: jest.fn(),
      subscribe: jest.fn(() => () => {}),
    },
    openCheckout: createAsyncMock(),
    openSystemSettings: createAsyncMock(),
    openUrl: createAsyncMock(),
    pickContact: createAsyncMock({ status: 'cancelled' }),
    playHaptic: createAsyncMock(),
    protectAppSwitcher: createAsyncMock(),
    reportCrash: jest.fn(),
    secureStorage: createSecureStorage(),
    setSystemAppearance: createAsyncMock(),
    shareCsv: createAsyncMock(),
    sharePdf: createAsyncMock(),
    shareText: createAsyncMock(),
    subscribeToNetwork: jest.fn(() => () => {}),
  };
}
