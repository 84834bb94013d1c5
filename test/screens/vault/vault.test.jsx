import { fireEvent, screen } from '@testing-library/react-native';
import { buildApiError, buildPage } from '../../support/fixtures';
import { createTestApp, flushUpdates, pressButton, pressControl } from '../../support/testApp';
import {
  buildInterestPayment,
  buildVault,
  buildVaultMove,
  mockVault,
} from '../../support/vaultFixtures';

let app;

beforeEach(() => {
  app = createTestApp();
  mockVault(app.api);
});

describe('Vault', () => {
  it("shows the total, this month's interest and the next payment date", async () => {
    await app.open('Vault');

    expect(screen.getByText('$4,400.00')).toBeOnTheScreen();
    expect(screen.getByText('$5.42')).toBeOnTheScreen();
    expect(screen.getByText('1 February')).toBeOnTheScreen();
  });

  it('lists deposited assets first, and then the others by APR', async () => {
    await app.open('Vault');

    const rates = screen.getAllByText(/% APR$/).map((text) => parseFloat(text.props.children));

    expect(rates).toEqual([4, 8, 6.5, 2.5, 2, 1.5]);
  });

  it('shows a tiny accrual as a plain decimal', async () => {
    await app.open('Vault');

    expect(screen.getByText('+0.00000009 ETH')).toBeOnTheScreen();
  });

  it('masks the balances, accruals and payments while balances are hidden', async () => {
    await app.open('Home');
    await pressButton(/^Hide balance/);

    await pressControl('tab', 'Vault');

    expect(screen.getAllByText('••••••')).toHaveLength(6);
  });

  it('opens a deposit of the tapped asset', async () => {
    await app.open('Vault');

    await pressButton(/Tether/);

    expect(screen.getByRole('button', { name: 'Deposit USDT' })).toBeOnTheScreen();
  });

  it('offers Retry when the vault fails to load', async () => {
    app.api.onGet('/vault').reply(500, buildApiError('internal_error'));
    await app.open('Vault');
    app.api.onGet('/vault').reply(200, buildVault());

    await pressButton('Retry');

    expect(screen.getByText('$4,400.00')).toBeOnTheScreen();
  });

  it('disables Deposit and Withdraw while offline', async () => {
    await app.open('Vault');

    await app.setOnline(false);

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Deposit' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Withdraw' })).toBeDisabled();
  });
});

describe('the history of payments', () => {
  it('explains itself while it is empty', async () => {
    app.api.onGet('/vault/interest-payments').reply(200, buildPage([]));

    await app.open('Vault');

    expect(screen.getByText('No interest paid yet')).toBeOnTheScreen();
  });

  it('loads the next page at the end of the list', async () => {
    const olderPayment = buildInterestPayment({ id: 'payment-0', periodMonth: '2026-11' });
    app.api
      .onGet('/vault/interest-payments')
      .reply(({ params }) => [
        200,
        params.cursor === '7'
          ? buildPage([olderPayment])
          : buildPage([buildInterestPayment()], { nextCursor: '7' }),
      ]);
    await app.open('Vault');

    fireEvent(screen.getByText('December'), 'endReached');
    await flushUpdates();

    expect(screen.getByText('November')).toBeOnTheScreen();
  });

  it('opens a payment', async () => {
    app.api.onGet('/vault/interest-payments/payment-1').reply(200, buildInterestPayment());
    await app.open('Vault');

    await pressButton(/December/);

    expect(screen.getByText('Interest on your Ethereum')).toBeOnTheScreen();
    expect(screen.getByText('1 Jan 2027, 00:00')).toBeOnTheScreen();
  });
});

describe('Vault move detail', () => {
  beforeEach(async () => {
    app.api.onGet('/vault/moves/move-1').reply(200, buildVaultMove({ type: 'withdrawal' }));
    await app.open('VaultMoveDetail', { moveId: 'move-1' });
  });

  it('leads to the vault', async () => {
    await pressButton('View your vault');

    expect(screen.getByText('In your vault')).toBeOnTheScreen();
  });

  it('shows the direction, the amount and its value at the time', () => {
    expect(screen.getByText('Moved to your wallet')).toBeOnTheScreen();
    expect(screen.getByText('0.12 ETH')).toBeOnTheScreen();
    expect(screen.getByText('$600.00')).toBeOnTheScreen();
  });
});
