import { screen } from '@testing-library/react-native';
import { buildApiError, buildUser, NOW } from '../../support/fixtures';
import { createTestApp, pressButton, typeText } from '../../support/testApp';

const CURRENT_DEVICE = {
  id: 'session-1',
  deviceModel: 'iPhone 15',
  isCurrent: true,
  createdAt: NOW,
  lastUsedAt: NOW,
};
const OTHER_DEVICE = {
  ...CURRENT_DEVICE,
  id: 'session-2',
  deviceModel: 'Pixel 8',
  isCurrent: false,
};

describe('after a lost response', () => {
  it('a new handle is confirmed', async () => {
    const app = createTestApp();
    await app.open('ChangeHandle');
    const user = buildUser({ handle: 'amina.o' });
    app.api.onPatch('/me').timeoutOnce().onPatch('/me').reply(200, user);
    app.api.onGet('/me').reply(200, user);

    await typeText('Handle', 'amina.o');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: /@amina\.o/ })).toBeOnTheScreen();
  });

  it('a freeze is confirmed', async () => {
    const app = createTestApp();
    await app.open('Settings');
    const frozenUser = buildUser({ isFrozen: true });
    app.api.onPost('/me/freeze').timeoutOnce().onPost('/me/freeze').reply(200, frozenUser);
    app.api.onGet('/me').reply(200, frozenUser);

    await pressButton(/Freeze my account/);
    await pressButton('Freeze now');

    expect(screen.getByText('Account frozen')).toBeOnTheScreen();
  });

  it('the freeze sheet closes once the account is known to be frozen', async () => {
    const app = createTestApp();
    await app.open('Settings');
    app.api.onPost('/me/freeze').timeout();
    app.api.onGet('/me').reply(200, buildUser({ isFrozen: true }));

    await pressButton(/Freeze my account/);
    await pressButton('Freeze now');

    expect(screen.getByText('Call us to unfreeze it')).toBeOnTheScreen();
    expect(screen.queryByText('Freeze your account?')).not.toBeOnTheScreen();
  });

  it('a closure is confirmed without waiting for its screen to reload', async () => {
    const app = createTestApp();
    app.api.onGet('/me/closure').reply(200, { canClose: true, blockers: [] });
    await app.open('CloseAccount');
    const error = buildApiError('unauthenticated', { reason: 'account_closed' });
    app.api.onDelete('/me').timeoutOnce().onDelete('/me').reply(401, error);
    app.api.onGet('/me/closure').reply(() => new Promise(() => {}));

    await pressButton('Close my account');
    await pressButton('Yes, close my account');

    expect(screen.getByText(/Your account is closed/)).toBeOnTheScreen();
  });

  it('a device that the first request signed out leaves the list', async () => {
    const app = createTestApp();
    app.api.onGet('/me/sessions').reply(200, { items: [CURRENT_DEVICE, OTHER_DEVICE] });
    await app.open('Devices');
    const url = '/me/sessions/session-2';
    app.api.onDelete(url).timeoutOnce().onDelete(url).reply(404, buildApiError('not_found'));
    app.api.onGet('/me/sessions').reply(200, { items: [CURRENT_DEVICE] });

    await pressButton(/Pixel 8/);
    await pressButton('Sign out');

    expect(screen.getByText('Device signed out')).toBeOnTheScreen();
    expect(screen.getByText('No other devices')).toBeOnTheScreen();
  });
});
