import { screen } from '@testing-library/react-native';
import { buildActivity, buildHome } from '../support/fixtures';
import { createTestApp, pressButton } from '../support/testApp';

async function hideBalance() {
  const app = createTestApp({ balances: { AUD: '2480.50' } });
  const recentActivity = [buildActivity({ type: 'funding', direction: 'in', amount: '2480.50' })];
  app.api.onGet('/home').reply(200, buildHome({ recentActivity }));
  await app.open('Home');
  await pressButton('Hide balance');
}

describe('Hide balance', () => {
  it('masks the amount of a past event', async () => {
    await hideBalance();

    expect(screen.getByRole('button', { name: /Card top-up/ })).toHaveTextContent(/••••••/);
    expect(screen.queryByText(/2,480/)).not.toBeOnTheScreen();
  });

  it('masks the balance in Fund wallet', async () => {
    await hideBalance();

    await pressButton('Fund Wallet');

    expect(screen.getByText('Balance ••••••')).toBeOnTheScreen();
    expect(screen.queryByText(/2,480/)).not.toBeOnTheScreen();
  });
});
