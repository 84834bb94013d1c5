import { screen } from '@testing-library/react-native';
import { createTestApp, pressButton, pressControl } from '../../support/testApp';

const getSwitch = (name) => screen.getByRole('switch', { name });

async function openSettings({ user, permission = 'granted' } = {}) {
  const app = createTestApp({ user });
  app.device.notifications.getPermission.mockResolvedValue(permission);
  app.api.onPatch('/me').reply(({ data }) => [200, Object.assign(app.user, JSON.parse(data))]);
  await app.open('Settings');
  return app;
}

describe('Settings', () => {
  it('shows the profile', async () => {
    await openSettings();

    expect(screen.getByText('Amina Okello')).toBeOnTheScreen();
    expect(screen.getByText('amina@boab.test')).toBeOnTheScreen();
    expect(screen.getByText('@amina')).toBeOnTheScreen();
  });

  it.each([
    ['none', 'Not verified yet'],
    ['pending', 'Under review'],
    ['approved', 'Identity verified'],
    ['rejected', 'Not approved. Tap to see why.'],
  ])('describes the verification status %s', async (kycStatus, expectedText) => {
    await openSettings({ user: { kycStatus } });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each(['Statements', 'Support', 'About', 'Close account'])('links to %s', async (title) => {
    await openSettings();
    const name = new RegExp(`^${title}`);

    await pressButton(name);

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });

  it('changes the language of the app and the account', async () => {
    const app = await openSettings();

    await pressButton(/Language/);
    await pressControl('radio', 'Français');

    expect(screen.getByText('Réglages')).toBeOnTheScreen();
    expect(app.listRequests('patch', '/me')).toMatchObject([{ body: { language: 'fr' } }]);
  });

  it('asks before signing out', async () => {
    const app = await openSettings();

    await pressButton('Sign out');
    await pressButton('Cancel');

    expect(app.listRequests('post', '/auth/logout')).toEqual([]);
  });

  it('returns to Welcome after signing out', async () => {
    await openSettings();

    await pressButton('Sign out');
    await pressButton('Yes, sign out');

    expect(screen.getByRole('button', { name: 'Create account' })).toBeOnTheScreen();
  });
});

describe('the biometric lock switch', () => {
  async function toggleLock(app, authenticationResult) {
    app.device.authenticate.mockResolvedValue(authenticationResult);
    await pressControl('switch', 'Biometric lock');
  }

  it.each(['succeeded', 'noPasscode'])('turns off after the result %s', async (result) => {
    await toggleLock(await openSettings(), result);

    expect(getSwitch('Biometric lock')).not.toBeChecked();
  });

  it.each(['cancelled', 'failed'])('stays on after the result %s', async (result) => {
    await toggleLock(await openSettings(), result);

    expect(getSwitch('Biometric lock')).toBeChecked();
  });

  it('turns on again', async () => {
    const app = await openSettings();
    await toggleLock(app, 'succeeded');

    await toggleLock(app, 'succeeded');

    expect(getSwitch('Biometric lock')).toBeChecked();
  });

  it('needs a passcode on the phone to turn on', async () => {
    const app = await openSettings();
    await toggleLock(app, 'succeeded');

    await toggleLock(app, 'noPasscode');

    expect(getSwitch('Biometric lock')).not.toBeChecked();
    expect(screen.getByText(/Set a passcode/)).toBeOnTheScreen();
  });
});

describe('the notifications switch', () => {
  const toggleNotifications = () => pressControl('switch', 'Notifications');

  it('turns notifications off for the account', async () => {
    const app = await openSettings();

    await toggleNotifications();

    expect(app.listRequests('patch', '/me')).toMatchObject([{ body: { isPushEnabled: false } }]);
    expect(getSwitch('Notifications')).not.toBeChecked();
  });

  it('stays on, with a message, when the change fails', async () => {
    const app = await openSettings();
    app.api.onPatch('/me').timeout();

    await toggleNotifications();

    expect(getSwitch('Notifications')).toBeChecked();
    expect(screen.getByText(/taking too long/)).toBeOnTheScreen();
  });

  it('turns on when the user accepts the system prompt', async () => {
    await openSettings({ permission: 'undetermined' });

    await toggleNotifications();

    expect(getSwitch('Notifications')).toBeChecked();
  });

  it('stays off, with the reason, when the user denies the system prompt', async () => {
    const app = await openSettings({ permission: 'undetermined' });
    app.device.notifications.requestPermission.mockResolvedValue('denied');

    await toggleNotifications();

    expect(getSwitch('Notifications')).not.toBeChecked();
    expect(screen.getByText("Blocked in your phone's settings")).toBeOnTheScreen();
  });

  it('leads to the system settings when the permission is denied', async () => {
    const app = await openSettings({ permission: 'denied' });

    await toggleNotifications();
    await pressButton('Open phone settings');

    expect(app.device.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('turns on when the user returns from granting the permission', async () => {
    const app = await openSettings({ user: { isPushEnabled: false }, permission: 'denied' });
    await toggleNotifications();
    await pressButton('Open phone settings');

    await app.setAppState('background');
    app.device.notifications.getPermission.mockResolvedValue('granted');
    await app.setAppState('active');

    expect(getSwitch('Notifications')).toBeChecked();
  });
});
