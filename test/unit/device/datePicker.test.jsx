/** @jest-environment ./test/support/timeZoneEnvironment.js */
import '@react-native-community/datetimepicker';
import {
  mockAndroidDialogDateChange,
  mockAndroidDialogDismissal,
} from '@react-native-community/datetimepicker/jest';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DatePicker } from '../../../src/device/DatePicker';
import { createTestApp, pressButton } from '../../support/testApp';

jest.mock('@react-native-community/datetimepicker', () => {
  const { NativeModules } = require('react-native');
  for (const name of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
    NativeModules[`RNC${name}Picker`] = { dismiss: async () => true };
  }
  return jest.requireActual('@react-native-community/datetimepicker');
});

const PICKER_DRIVERS = {
  ios: {
    async pickDate(date) {
      await pressButton('Date of birth');
      fireEvent(screen.UNSAFE_getByType('RNDateTimePicker'), 'change', {
        nativeEvent: { timestamp: date.getTime() },
      });
      await pressButton('Done');
    },
    async cancelPicker() {
      await pressButton('Date of birth');
      await pressButton('Close');
    },
  },
  android: {
    async pickDate(date) {
      mockAndroidDialogDateChange(date);
      await pressButton('Date of birth');
    },
    async cancelPicker() {
      mockAndroidDialogDismissal();
      await pressButton('Date of birth');
    },
  },
};

const { pickDate, cancelPicker } = PICKER_DRIVERS[Platform.OS];

async function openVerification() {
  const app = createTestApp({ user: { kycStatus: 'none' } });
  app.device.DatePicker = DatePicker;
  await app.open('Verification');
}

describe('the system date picker', () => {
  it.each([
    ['Australia/Sydney', '1990-01-01T00:00+11:00'],
    ['Australia/Sydney', '1990-01-01T23:59+11:00'],
    ['America/Los_Angeles', '1990-01-01T00:00-08:00'],
    ['America/Los_Angeles', '1990-01-01T23:59-08:00'],
  ])('gives 1 January 1990 in %s for %s', async (timeZone, pickedTime) => {
    global.setTimeZone(timeZone);
    await openVerification();

    await pickDate(new Date(pickedTime));

    expect(screen.getByRole('button', { name: 'Date of birth, 1 January 1990' })).toBeOnTheScreen();
  });

  it('leaves the field empty when it is cancelled', async () => {
    await openVerification();

    await cancelPicker();

    expect(screen.getByRole('button', { name: 'Date of birth' })).toHaveTextContent(/Choose/);
  });
});
