import { screen } from '@testing-library/react-native';
import { buildHome } from '../support/fixtures';
import { KENYAN_RECIPIENT } from '../support/recipientFixtures';
import { createTestApp, pressButton } from '../support/testApp';

async function openHome({ user, ...homeOverrides } = {}) {
  const app = createTestApp({ user });
  const home = buildHome({ user: app.user, hasTransfers: false, ...homeOverrides });
  app.api.onGet('/home').reply(200, home);
  await app.open('Home');
  return app;
}

describe('the steps to a first transfer', () => {
  it('start with verification, and include the unconfirmed email once', async () => {
    await openHome({ user: { kycStatus: 'none', isEmailConfirmed: false } });

    expect(screen.getByText('3 steps left')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Verify your identity/ })).toBeEnabled();
    expect(screen.getAllByText('Confirm your email')).toHaveLength(1);
    expect(screen.getAllByRole('button', { name: 'Fund Wallet' })).toHaveLength(1);
  });

  it('end with a quote for the saved recipient', async () => {
    const app = await openHome({ recentRecipients: [KENYAN_RECIPIENT] });

    await pressButton(/Send money/);

    expect(app.listRequests('get', `/recipients/${KENYAN_RECIPIENT.id}`)).toHaveLength(1);
  });

  it('can be hidden by a verified customer, who is still asked to confirm their email', async () => {
    await openHome({ user: { isEmailConfirmed: false } });

    await pressButton('Hide these steps');

    expect(screen.getByText('Confirm your email')).toBeOnTheScreen();
    expect(screen.queryByText('Your first transfer')).not.toBeOnTheScreen();
  });

  it('are gone after a transfer', async () => {
    await openHome({ hasTransfers: true });

    expect(screen.getByText('AUD wallet')).toBeOnTheScreen();
    expect(screen.queryByText('Your first transfer')).not.toBeOnTheScreen();
  });
});
