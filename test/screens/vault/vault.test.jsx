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

    expect(screen.getAllByText('$4,400.00')).toHaveLength(2);
    expect(screen.getByText('$5.42 · paid 1 February')).toBeOnTheScreen();
  });

  it('separates what earns, what could earn and what has no rate', async () => {
    const bitcoin = { walletAmount: '0.012', walletYearlyInterestAud: '30.00' };
    app.api.onGet('/vault').reply(200, buildVault({ BTC: bitcoin, EPT: { aprPct: '0.00' } }));

    await app.open('Vault');

    const texts = screen.getAllByText(
      /^(Earning now|Earn on more|Not earning|Ethereum|Bitcoin|Tether|EPT|Yours.*)$/,
    );
    expect(texts.map(({ props }) => props.children).slice(0, 8)).toEqual([
      'Earning now',
      'Ethereum',
      'Earn on more',
      'Bitcoin',
      'Yours could earn $30.00 a year',
      'Tether',
      'Not earning',
      'EPT',
    ]);
  });

  it('promises no interest on a deposit at a rate of 0%', async () => {
    app.api.onGet('/vault').reply(200, buildVault({ EPT: { aprPct: '0.00' } }));
    await app.open('Vault');

    await pressButton(/EPT/);

    expect(screen.getByText(/^The EPT rate is 0% for now/)).toBeOnTheScreen();
    expect(screen.queryByText('Projected monthly interest')).not.toBeOnTheScreen();
  });

  it('masks the balances, accruals and payments while balances are hidden', async () => {
    await app.open('Home');
    await pressButton(/^Hide balance/);

    await pressControl('tab', 'Vault');

    expect(screen.getByText('December 2026 · ••••••')).toBeOnTheScreen();
    expect(screen.queryByText(/\$|\d\sETH/)).not.toBeOnTheScreen();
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

    expect(screen.getByText('In your vault')).toBeOnTheScreen();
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

    fireEvent(screen.getByText('December 2026 · $14.34'), 'endReached');
    await flushUpdates();

    expect(screen.getByText('November 2026')).toBeOnTheScreen();
  });

  it('opens a payment', async () => {
    app.api.onGet('/vault/interest-payments/payment-1').reply(200, buildInterestPayment());
    await app.open('Vault');

    await pressButton(/Paid 1 Jan/);

    expect(screen.getByText('Interest on your Ethereum')).toBeOnTheScreen();
    expect(screen.getByText('1 Jan 2027, 00:00 (GMT+11)')).toBeOnTheScreen();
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
