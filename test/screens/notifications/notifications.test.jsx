import { screen } from '@testing-library/react-native';
import { buildPage, NOW } from '../../support/fixtures';
import { advanceTime, createTestApp, flushUpdates, pressButton } from '../../support/testApp';

function buildNotification(overrides) {
  return {
    id: 'notification-1',
    type: 'transfer_paid_out',
    resourceId: 'id-1',
    title: 'Transfer paid out',
    body: 'Your money has arrived.',
    counterpartyName: 'Grace Wanjiru',
    amount: '100.00',
    currency: 'AUD',
    isRead: false,
    createdAt: NOW,
    ...overrides,
  };
}

function createNotificationsApp(notifications) {
  const app = createTestApp();
  app.api.onGet('/notifications').reply(200, buildPage(notifications));
  app.api.onPost('/notifications/read').reply(() => {
    const readNotifications = notifications.map((item) => ({ ...item, isRead: true }));
    app.api.onGet('/notifications').reply(200, buildPage(readNotifications));
    return [204];
  });
  return app;
}

async function openNotifications(notifications) {
  const app = createNotificationsApp(notifications);
  await app.open('Notifications');
  await flushUpdates();
  return app;
}

const listReadRequests = (app) => app.listRequests('post', '/notifications/read');

describe('Notifications', () => {
  it('shows one that arrives while it is open', async () => {
    const app = await openNotifications([]);
    app.api.onGet('/notifications').reply(200, buildPage([buildNotification({ isRead: true })]));

    await advanceTime(10_500);

    expect(screen.getByText('Transfer paid out')).toBeOnTheScreen();
  });

  it('shows the amount and name of a transfer', async () => {
    await openNotifications([buildNotification()]);

    expect(screen.getByText('$100.00 · Grace Wanjiru')).toBeOnTheScreen();
  });

  it('has an empty state', async () => {
    await openNotifications([]);

    expect(screen.getByText('No notifications yet')).toBeOnTheScreen();
  });

  it.each([
    ['transfer_paid_out', '/transfers/id-1'],
    ['transfer_refunded', '/transfers/id-1'],
    ['transfer_received', '/transfers/id-1'],
    ['withdrawal_paid_out', '/transfers/id-1'],
    ['correction_debited', '/corrections/id-1'],
    ['kyc_approved', '/me'],
    ['kyc_rejected', '/me'],
    ['otc_quoted', '/otc/id-1'],
    ['interest_paid', '/vault/interest-payments/id-1'],
  ])('opens %s at %s', async (type, url) => {
    const app = await openNotifications([buildNotification({ type, title: 'An update' })]);

    await pressButton(/An update/);

    expect(app.listRequests('get', url)).not.toHaveLength(0);
  });
});

describe('reading notifications', () => {
  it('marks up to the newest one shown', async () => {
    const app = await openNotifications([buildNotification({ id: 'newest' }), buildNotification()]);

    expect(listReadRequests(app)).toMatchObject([{ body: { lastNotificationId: 'newest' } }]);
  });

  it('keeps them under "New" for the rest of the visit', async () => {
    await openNotifications([buildNotification(), buildNotification({ id: 'old', isRead: true })]);

    const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);

    expect(headings).toEqual(['Notifications', 'New', 'Earlier']);
  });

  it('sends no request when all are read', async () => {
    const app = await openNotifications([buildNotification({ isRead: true })]);

    expect(listReadRequests(app)).toEqual([]);
  });

  it('marks nothing while the app is locked', async () => {
    const app = createNotificationsApp([buildNotification()]);
    app.device.authenticate.mockResolvedValue('cancelled');

    await app.open('Notifications');
    await flushUpdates();

    expect(listReadRequests(app)).toEqual([]);
  });

  it('does not repeat a failed request', async () => {
    const app = createNotificationsApp([buildNotification()]);
    app.api.onPost('/notifications/read').reply(500);

    await app.open('Notifications');
    await advanceTime(5000);

    expect(listReadRequests(app)).toHaveLength(1);
  });
});
