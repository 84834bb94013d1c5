import { screen } from '@testing-library/react-native';
import { buildActivity, buildHome } from '../../support/fixtures';
import { createTestApp, pressButton } from '../../support/testApp';

describe('Card refund detail', () => {
  it.each([
    ['pending', 'Sending to your card'],
    ['succeeded', 'Sent to your card'],
    ['failed', 'Refund declined'],
  ])('opens from the activity row of a %s refund', async (status, expectedStep) => {
    const app = createTestApp();
    const refund = buildActivity({ type: 'funding', direction: 'out', status });
    app.api.onGet('/home').reply(200, buildHome({ recentActivity: [refund] }));
    await app.open('Home');

    await pressButton(/Card refund/);

    expect(screen.getByText(expectedStep)).toBeOnTheScreen();
  });
});
