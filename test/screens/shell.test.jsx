import { screen } from '@testing-library/react-native';
import { buildHome } from '../support/fixtures';
import { advanceTime, createTestApp, pressButton } from '../support/testApp';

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

  it('stays unlocked after 4 minutes in the background', async () => {
    await leaveAndReturn({ durationMs: 4 * MINUTE_MS });

    expect(screen.queryByText(LOCK_TITLE)).not.toBeOnTheScreen();
  });

  it('ignores the inactive state that a biometric prompt causes', async () => {
    await leaveAndReturn({ state: 'inactive', durationMs: 10 * MINUTE_MS });

    expect(screen.queryByText(LOCK_TITLE)).not.toBeOnTheScreen();
  });

  it('locks when the clock was set back in the background', async () => {
    await leaveAndReturn({ durationMs: -MINUTE_MS });

    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  });

  it('protects the app switcher preview', async () => {
    const app = await startWithAuthentication('succeeded');

    expect(app.device.protectAppSwitcher).toHaveBeenCalled();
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

  it('loads the screen without a tap once it answers again', async () => {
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
