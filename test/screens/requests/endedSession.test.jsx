import { screen } from '@testing-library/react-native';
import { buildApiError } from '../../support/fixtures';
import { createTestApp, pressButton } from '../../support/testApp';

describe('a session that the server has ended', () => {
  it.each([
    [undefined, /Your session has ended/],
    ['password_changed', /your password was changed/],
  ])('with the reason %s is explained on Welcome', async (reason, expectedText) => {
    const app = createTestApp();
    app.api.onGet('/home').reply(401, buildApiError('unauthenticated', { reason }));

    await app.open('Home');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('a sign-out that does not reach the server', () => {
  async function signOutOffline() {
    const app = createTestApp();
    app.api.onPost('/auth/logout').reply(204);
    app.device.authenticate.mockResolvedValue('cancelled');
    await app.open();
    await app.setOnline(false);
    await pressButton('Sign out');
    return app;
  }

  async function restartApp(app) {
    screen.unmount();
    await app.open();
  }

  const listRevocations = (app) =>
    app.listRequests('post', '/auth/logout').map(({ headers }) => headers.Authorization);

  it('stops pushes on the phone', async () => {
    const app = await signOutOffline();

    expect(app.device.notifications.unregister).toHaveBeenCalled();
  });

  it('is revoked when the connection returns, also after a restart', async () => {
    const app = await signOutOffline();
    await restartApp(app);
    await app.setOnline(false);

    await app.setOnline(true);

    expect(listRevocations(app)).toEqual(['Bearer token-1']);
  });

  it('is not repeated once the server has no such session', async () => {
    const app = await signOutOffline();
    app.api.onPost('/auth/logout').reply(401, buildApiError('unauthenticated'));
    await app.setOnline(true);

    await restartApp(app);

    expect(listRevocations(app)).toEqual(['Bearer token-1']);
  });
});
