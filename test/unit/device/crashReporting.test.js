import * as Sentry from '@sentry/react-native';
import { startCrashReporting } from '../../../src/device/crashReporting';

jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));

const SENSITIVE_TEXT = 'Amina Okello, passport PA1234567, balance 2480.50';
const FRAME = { filename: 'app:///main.jsbundle', function: 'HomeScreen', lineno: 1, colno: 99 };

const CRASH_EVENT = {
  event_id: 'event-1',
  message: SENSITIVE_TEXT,
  user: { username: SENSITIVE_TEXT },
  request: { data: SENSITIVE_TEXT },
  extra: { response: SENSITIVE_TEXT },
  tags: { note: SENSITIVE_TEXT },
  breadcrumbs: [{ message: SENSITIVE_TEXT }],
  contexts: { state: { home: SENSITIVE_TEXT }, device: { name: SENSITIVE_TEXT } },
  exception: {
    values: [
      {
        type: 'TypeError',
        value: SENSITIVE_TEXT,
        mechanism: { type: 'onerror', handled: false, data: { argument: SENSITIVE_TEXT } },
        stacktrace: { frames: [{ ...FRAME, vars: { user: SENSITIVE_TEXT } }] },
      },
    ],
  },
};

function applyBeforeSend(event) {
  startCrashReporting({ dsn: 'https://key@sentry.boab.test/1' });
  return Sentry.init.mock.lastCall[0].beforeSend(event);
}

beforeEach(() => Sentry.init.mockClear());

describe('crash reporting', () => {
  it('is off without a DSN', () => {
    startCrashReporting({ dsn: undefined });

    expect(Sentry.init).not.toHaveBeenCalled();
  });

  it('sends no KYC or balance data', () => {
    expect(JSON.stringify(applyBeforeSend(CRASH_EVENT))).not.toMatch(/Amina|PA1234567|2480/);
  });

  it('keeps the error type and stack trace', () => {
    expect(applyBeforeSend(CRASH_EVENT).exception.values).toMatchObject([
      { type: 'TypeError', stacktrace: { frames: [FRAME] } },
    ]);
  });

  it('drops an event that is not an error', () => {
    expect(applyBeforeSend({ message: SENSITIVE_TEXT })).toBeNull();
  });
});
