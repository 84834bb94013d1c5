import { screen } from '@testing-library/react-native';
import { buildCardRefund } from '../../support/accountFixtures';
import { buildActivity, buildHome } from '../../support/fixtures';
import { advanceTime, createTestApp, mountFirstScreen, pressButton } from '../../support/testApp';

const REFUND_URL = '/card-refunds/refund-1';

const setRefundStatus = (app, status) =>
  app.api.onGet(REFUND_URL).reply(200, buildCardRefund(status));

async function openRefund(status) {
  const app = createTestApp();
  const activity = buildActivity({ type: 'funding', resourceId: 'refund-1', status });
  app.api.onGet('/home').reply(200, buildHome({ recentActivity: [activity] }));
  setRefundStatus(app, status);
  await app.open('Home');
  await pressButton(/Card refund/);
  return app;
}

mountFirstScreen();

describe('Card refund detail', () => {
  it.each([
    ['pending', 'Sending to your card'],
    ['succeeded', 'Sent to your card'],
    ['failed', 'Refund declined'],
  ])('opens from the activity row of a %s refund', async (status, expectedStep) => {
    await openRefund(status);

    expect(screen.getByText(expectedStep)).toBeOnTheScreen();
  });

  it('shows the outcome of a refund that settles while it is open', async () => {
    const app = await openRefund('pending');
    setRefundStatus(app, 'succeeded');

    await advanceTime(5500);

    expect(screen.getByText('Sent to your card')).toBeOnTheScreen();
  });

  it('does not poll a settled refund', async () => {
    const app = await openRefund('succeeded');

    await advanceTime(30_000);

    expect(app.listRequests('get', REFUND_URL)).toHaveLength(1);
  });
});
