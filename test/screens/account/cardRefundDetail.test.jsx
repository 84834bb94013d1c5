import { screen } from '@testing-library/react-native';
import { buildCardRefund } from '../../support/accountFixtures';
import { buildHome, buildPage } from '../../support/fixtures';
import { advanceTime, createTestApp, pressButton } from '../../support/testApp';

const setRefundStatus = (app, status) =>
  app.api.onGet('/activity').reply(200, buildPage([buildCardRefund(status)]));

async function openRefund(status) {
  const app = createTestApp();
  app.api.onGet('/home').reply(200, buildHome({ recentActivity: [buildCardRefund(status)] }));
  setRefundStatus(app, status);
  await app.open('Home');
  await pressButton(/Card refund/);
  return app;
}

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

    expect(app.listRequests('get', '/activity')).toEqual([]);
  });
});
