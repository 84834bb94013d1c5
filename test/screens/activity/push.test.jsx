import { act, screen } from '@testing-library/react-native';
import { buildHome, buildPage } from '../../support/fixtures';
import { buildTransfer } from '../../support/sendFixtures';
import { createTestApp, flushUpdates, mountFirstScreen, pressButton } from '../../support/testApp';

const TRANSFER = buildTransfer();
const PUSH_DATA = { type: 'transfer_paid_out', resourceId: TRANSFER.id };
const TOKEN_REQUEST = { body: { token: 'ExponentPushToken[test]' } };
const ENABLE_LABEL = 'Turn on notifications';

function createPushApp(permission, options) {
  const app = createTestApp(options);
  app.device.notifications.getPermission.mockResolvedValue(permission);
  app.api.onPut('/me/push-token').reply(204);
  app.api.onGet(`/transfers/${TRANSFER.id}`).reply(200, TRANSFER);
  return app;
}

async function openHome(permission) {
  const app = createPushApp(permission);
  await app.open('Home');
  return app;
}

async function openTransferResult(permission, options) {
  const app = createPushApp(permission, options);
  await app.open('TransferResult', { transfer: TRANSFER });
  return app;
}

async function emitPushEvent(app, listenerName, data) {
  const [listeners] = app.device.notifications.subscribe.mock.lastCall;
  act(() => void listeners[listenerName](data));
  await flushUpdates();
}

const listTokenRequests = (app) => app.listRequests('put', '/me/push-token');

mountFirstScreen();

describe('the push token', () => {
  it('is refreshed at a start with permission', async () => {
    const app = await openHome('granted');

    expect(listTokenRequests(app)).toMatchObject([TOKEN_REQUEST]);
  });

  it.each(['undetermined', 'denied'])(
    'adds no prompt or request to a start while %s',
    async (permission) => {
      const app = await openHome(permission);

      expect(app.device.notifications.requestPermission).not.toHaveBeenCalled();
      expect(listTokenRequests(app)).toEqual([]);
    },
  );

  it('is registered after a grant in the system settings', async () => {
    const app = await openHome('denied');
    await app.setAppState('background');
    app.device.notifications.getPermission.mockResolvedValue('granted');

    await app.setAppState('active');

    expect(listTokenRequests(app)).toMatchObject([TOKEN_REQUEST]);
  });

  it('is registered on reconnection if the push service was unreachable', async () => {
    const app = createPushApp('granted');
    app.device.notifications.getPushToken.mockRejectedValueOnce(new Error('Network Error'));
    await app.open('Home');
    await app.setOnline(false);

    await app.setOnline(true);

    expect(listTokenRequests(app)).toMatchObject([TOKEN_REQUEST]);
  });

  it('is not sent by a build without push', async () => {
    const app = createPushApp('granted');
    app.device.notifications.getPushToken.mockResolvedValue(null);

    await app.open('Home');

    expect(listTokenRequests(app)).toEqual([]);
  });
});

describe('the permission card after a transfer', () => {
  it('registers the token once the user allows notifications', async () => {
    const app = await openTransferResult('undetermined');

    await pressButton(ENABLE_LABEL);

    expect(listTokenRequests(app)).toMatchObject([TOKEN_REQUEST]);
  });

  it.each(['granted', 'denied', 'undetermined'])(
    'closes once the permission is %s',
    async (permission) => {
      const app = await openTransferResult('undetermined');
      app.device.notifications.requestPermission.mockResolvedValue(permission);

      await pressButton(ENABLE_LABEL);

      expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
      expect(screen.queryByText(ENABLE_LABEL)).not.toBeOnTheScreen();
    },
  );

  it.each(['granted', 'denied'])('is absent when the permission is %s', async (permission) => {
    await openTransferResult(permission);

    expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
    expect(screen.queryByText(ENABLE_LABEL)).not.toBeOnTheScreen();
  });

  it('is absent for a user who has turned notifications off', async () => {
    await openTransferResult('undetermined', { user: { isPushEnabled: false } });

    expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
    expect(screen.queryByText(ENABLE_LABEL)).not.toBeOnTheScreen();
  });
});

describe('a push', () => {
  it('refreshes the balance on arrival', async () => {
    const app = await openHome('granted');
    app.api.onGet('/home').reply(200, buildHome({ audAvailable: '96.00' }));

    await emitPushEvent(app, 'onReceive');

    expect(screen.getByText('$96.00')).toBeOnTheScreen();
  });

  it('opens its item on a tap', async () => {
    const app = await openHome('granted');

    await emitPushEvent(app, 'onTap', PUSH_DATA);

    expect(screen.getByText(TRANSFER.reference)).toBeOnTheScreen();
  });

  it('opens its item from a cold start', async () => {
    const app = createPushApp('granted');
    app.device.notifications.subscribe.mockImplementationOnce(({ onTap }) => {
      onTap(PUSH_DATA);
      return () => {};
    });

    await app.open();

    expect(await screen.findByText(TRANSFER.reference)).toBeOnTheScreen();
  });

  it('shows its item only after the app is unlocked', async () => {
    const app = createPushApp('granted');
    app.device.authenticate.mockResolvedValueOnce('cancelled');
    await app.open('Home');
    await emitPushEvent(app, 'onTap', PUSH_DATA);
    expect(screen.queryByText(TRANSFER.reference)).not.toBeOnTheScreen();

    await pressButton('Unlock');

    expect(screen.getByText(TRANSFER.reference)).toBeOnTheScreen();
  });

  it('opens the list if its type is unknown', async () => {
    const app = await openHome('granted');
    app.api.onGet('/notifications').reply(200, buildPage([]));

    await emitPushEvent(app, 'onTap', { type: 'price_alert' });

    expect(screen.getByRole('heading', { name: 'Notifications' })).toBeOnTheScreen();
  });
});
