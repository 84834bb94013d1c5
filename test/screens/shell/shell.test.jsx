import { act, screen } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';
import { DeviceEventEmitter, Keyboard } from 'react-native';
import { buildHome } from '../../support/fixtures';
import { advanceTime, createTestApp, mountFirstScreen, pressButton } from '../../support/testApp';

const MINUTE_MS = 60_000;
const LOCK_TITLE = 'Boab is locked';

async function startWithAuthentication(result) {
  const app = createTestApp();
  app.device.authenticate.mockResolvedValueOnce(result);
  await app.open('Home');
  return app;
}

async function leaveAndReturn({ state = 'background', durationMs }) {
  const app = await startWithAuthentication('succeeded');
  app.device.authenticate.mockResolvedValue('cancelled');
  await app.setAppState(state);
  jest.setSystemTime(Date.now() + durationMs);
  await app.setAppState('active');
}

mountFirstScreen();

describe('app lock', () => {
  it('hides the balance at a cold start', async () => {
    await startWithAuthentication('cancelled');

    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText('AUD wallet')).not.toBeOnTheScreen();
  });

  it('unlocks after a second attempt succeeds', async () => {
    await startWithAuthentication('failed');

    await pressButton('Unlock');

    expect(screen.getByText('AUD wallet')).toBeOnTheScreen();
  });

  it('does not lock out a phone without a passcode', async () => {
    await startWithAuthentication('noPasscode');

    expect(screen.getByText('AUD wallet')).toBeOnTheScreen();
  });

  it('lets a locked user sign out', async () => {
    await startWithAuthentication('cancelled');

    await pressButton('Sign out');

    expect(screen.getByRole('button', { name: 'Create account' })).toBeOnTheScreen();
  });

  it('locks after 5 minutes in the background', async () => {
    await leaveAndReturn({ durationMs: 5 * MINUTE_MS });

    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  });

  it('locks when the activity is recreated after 5 minutes in the background', async () => {
    const app = await startWithAuthentication('succeeded');
    app.device.authenticate.mockResolvedValue('cancelled');
    await app.setAppState('background');
    screen.unmount();
    jest.setSystemTime(Date.now() + 5 * MINUTE_MS);
    await app.setAppState('active');

    await app.remount();

    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  });

  it('stays unlocked after 4 minutes in the background', async () => {
    await leaveAndReturn({ durationMs: 4 * MINUTE_MS });

    expect(screen.getByText('AUD wallet')).toBeOnTheScreen();
    expect(screen.queryByText(LOCK_TITLE)).not.toBeOnTheScreen();
  });

  it('ignores the inactive state that a biometric prompt causes', async () => {
    await leaveAndReturn({ state: 'inactive', durationMs: 10 * MINUTE_MS });

    expect(screen.getByText('AUD wallet')).toBeOnTheScreen();
    expect(screen.queryByText(LOCK_TITLE)).not.toBeOnTheScreen();
  });

  it('locks when the clock was set back in the background', async () => {
    await leaveAndReturn({ durationMs: -MINUTE_MS });

    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  });

  it('prompts only once a launching app has become active', async () => {
    const app = createTestApp({ appState: 'inactive' });
    await app.open('Home');
    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();

    await app.setAppState('active');

    expect(screen.getByText('AUD wallet')).toBeOnTheScreen();
  });

  it('does not prompt again when a cancelled prompt makes the app active', async () => {
    const app = await startWithAuthentication('cancelled');

    await app.setAppState('active');

    expect(app.device.authenticate).not.toHaveBeenCalled();
  });

  it('dismisses a keyboard that the screen behind it opens', async () => {
    await startWithAuthentication('cancelled');
    const dismissSpy = jest.spyOn(Keyboard, 'dismiss');

    act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }));

    expect(dismissSpy).toHaveBeenCalled();
  });

  it('keeps the status bar readable on its dark background', async () => {
    await startWithAuthentication('cancelled');

    expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe('light');
  });

  it('protects the app switcher preview', async () => {
    const app = await startWithAuthentication('succeeded');

    expect(app.device.protectAppSwitcher).toHaveBeenCalled();
  });
});

describe('a return to the active state', () => {
  it.each([
    ['background', 1],
    ['inactive', 0],
  ])('from %s causes %i refetch', async (state, expectedCount) => {
    const app = await startWithAuthentication('succeeded');
    app.api.resetHistory();

    await app.setAppState(state);
    await app.setAppState('active');

    expect(app.listRequests('get', '/home')).toHaveLength(expectedCount);
  });
});

describe('an unreachable server', () => {
  async function openWithUnreachableServer() {
    const app = createTestApp();
    app.api.onGet('/home').networkError();
    app.api.onGet('/health').networkError();
    await app.open('Home');
    return app;
  }

  it('shows "You\'re offline"', async () => {
    await openWithUnreachableServer();

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });

  it('loads the screen without a tap once it responds again', async () => {
    const app = await openWithUnreachableServer();
    app.api.onGet('/health').reply(200, { status: 'ok' });
    app.api.onGet('/home').reply(200, buildHome({ audAvailable: '12.00' }));

    await advanceTime(3000);

    expect(await screen.findByText('$12.00')).toBeOnTheScreen();
  });
});

describe('a render error', () => {
  async function openWithRenderError() {
    const app = createTestApp();
    app.api.onGet('/home').reply(200, buildHome({ audAvailable: 'not a number' }));
    app.device.reportCrash.mockImplementation(() => {});
    // React logs every error that a boundary catches.
    const consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
    await app.open('Home');
    consoleSpy.mockRestore();
    return app;
  }

  it('is reported', async () => {
    const app = await openWithRenderError();

    expect(app.device.reportCrash).toHaveBeenCalledWith(expect.any(Error));
  });

  it('shows a screen that restarts the app', async () => {
    const app = await openWithRenderError();
    app.api.onGet('/home').reply(200, buildHome({ audAvailable: '12.00' }));

    await pressButton('Restart Boab');

    expect(screen.getByText('$12.00')).toBeOnTheScreen();
  });
});
