import * as system from '../../src/device/system';
import { DatePicker } from './DatePicker';
import { showSystemDialog } from './showSystemDialog';

const SAMPLE_CONTACT = { name: 'Wanjiku Kamau', phoneNumbers: ['+254 722 000 111'] };

const secureStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

async function authenticate({ promptMessage }) {
  const { isConfirmed } = await showSystemDialog({
    title: 'Biometric check',
    message: promptMessage,
    confirmLabel: 'Authenticate',
  });
  return isConfirmed ? 'succeeded' : 'cancelled';
}

async function pickContact() {
  const { isConfirmed } = await showSystemDialog({
    title: 'Contacts',
    message: `${SAMPLE_CONTACT.name}, ${SAMPLE_CONTACT.phoneNumbers[0]}`,
    confirmLabel: 'Choose',
  });
  return isConfirmed ? { status: 'picked', ...SAMPLE_CONTACT } : { status: 'cancelled' };
}

async function downloadFile({ fileName, content }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content]));
  link.download = fileName;
  link.click();
}

function subscribeToNetwork({ onChange }) {
  const notifyListener = () => onChange(navigator.onLine);
  const controller = new AbortController();
  window.addEventListener('online', notifyListener, { signal: controller.signal });
  window.addEventListener('offline', notifyListener, { signal: controller.signal });
  return () => controller.abort();
}

const notifications = {
  getPermission: async () => localStorage.getItem('notificationPermission') ?? 'undetermined',
  async requestPermission() {
    localStorage.setItem('notificationPermission', 'granted');
    return 'granted';
  },
  getPushToken: async () => null,
  unregister: () => {},
  subscribe: () => () => {},
};

/** Implements the interface of src/device/deviceServices.js with browser APIs. */
export const browserDeviceServices = {
  ...system,
  secureStorage,
  authenticate,
  pickContact,
  notifications,
  subscribeToNetwork,
  DatePicker,
  getDeviceModel: () => 'Browser preview',
  sharePdf: ({ fileName, html }) => downloadFile({ fileName: `${fileName}.html`, content: html }),
  shareCsv: downloadFile,
  shareText: (message) => showSystemDialog({ title: 'Share', message, confirmLabel: 'OK' }),
  openCheckout: async (checkoutUrl) =>
    void window.open(checkoutUrl, 'checkout', 'width=420,height=720'),
  openSystemSettings: () =>
    showSystemDialog({
      title: 'Settings',
      message: 'A phone opens its settings here.',
      confirmLabel: 'OK',
    }),
  deleteSharedFiles: () => {},
  playHaptic: async () => {},
  protectAppSwitcher: async () => {},
  setSystemAppearance: async () => {},
  reportCrash: (error) => console.error(error),
};
