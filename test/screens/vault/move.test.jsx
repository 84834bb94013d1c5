import { screen } from '@testing-library/react-native';
import { buildApiError } from '../../support/fixtures';
import {
  createTestApp,
  flushUpdates,
  pressButton,
  pressControl,
  typeText,
} from '../../support/testApp';
import { buildVault, buildVaultMove, mockVault } from '../../support/vaultFixtures';

async function openForm(params = { direction: 'deposit', asset: 'ETH' }, user) {
  const app = createTestApp({ user, balances: { ETH: '1.20000000', USDT: '0.00997008' } });
  mockVault(app.api);
  app.api.onPost('/vault/deposits').reply(201, buildVaultMove());
  app.api.onPost('/vault/withdrawals').reply(201, buildVaultMove({ type: 'withdrawal' }));
  await app.open('VaultMove', params);
  return app;
}

const listBodies = (app, url) => app.listRequests('post', url).map((request) => request.body);
const getDepositButton = () => screen.getByRole('button', { name: 'Deposit ETH' });

describe('Deposit', () => {
  it('projects the monthly interest of the new vault balance', async () => {
    await openForm();

    await typeText('You deposit', '0.12');

    expect(screen.getByText('+0.00328767 ETH')).toBeOnTheScreen();
    expect(screen.getByText("About $16.43 at today's price")).toBeOnTheScreen();
  });

  it('shows a spinner on the Vault tab until its balance includes the deposit', async () => {
    const app = createTestApp({ balances: { ETH: '1.20000000' } });
    mockVault(app.api);
    app.api.onPost('/vault/deposits').reply(201, buildVaultMove());
    await app.open('Vault');
    await pressButton('Deposit');
    await typeText('You deposit', '0.12');
    let respond;
    const slowResponse = new Promise((resolve) => (respond = resolve));
    app.api.onGet('/vault').reply(() => slowResponse);

    await pressButton('Deposit ETH');
    await pressButton('Done');
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();

    respond([200, { ...buildVault(), totalValueAud: '5000.00' }]);
    await flushUpdates();
    expect(screen.getByText('$5,000.00')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Loading')).not.toBeOnTheScreen();
  });

  it('states the risk before a first deposit', async () => {
    const app = createTestApp({ balances: { BTC: '1.00000000' } });
    mockVault(app.api);
    app.api.onGet('/vault').reply(200, { ...buildVault(), totalValueAud: '0.00' });

    await app.open('VaultMove', { direction: 'deposit', asset: 'BTC' });

    expect(screen.getByText('Know the risk')).toBeOnTheScreen();
  });

  it('sends the typed amount and shows the result', async () => {
    const app = await openForm();
    await typeText('You deposit', '0,12');

    await pressButton('Deposit ETH');

    expect(listBodies(app, '/vault/deposits')).toEqual([{ asset: 'ETH', amount: '0.12' }]);
    expect(screen.getByText("It's in your vault")).toBeOnTheScreen();
  });

  it.each([
    ['en', 'Deposit USDT'],
    ['fr', 'Déposer des USDT'],
  ])('sends the exact wallet balance for Max in %s', async (language, submitLabel) => {
    const app = await openForm({ direction: 'deposit', asset: 'USDT' }, { language });
    await pressButton('Max');

    await pressButton(submitLabel);

    expect(listBodies(app, '/vault/deposits')).toEqual([{ asset: 'USDT', amount: '0.00997008' }]);
  });

  it('clears the amount when the asset changes', async () => {
    await openForm();
    await pressButton('Max');

    await pressButton('Change asset, Ethereum');
    await pressControl('radio', /Tether/);

    expect(screen.getByLabelText('You deposit')).toHaveDisplayValue('');
  });

  it('clears the amount when the direction changes', async () => {
    await openForm();
    await pressButton('Max');

    await pressControl('radio', 'Withdraw');

    expect(screen.getByLabelText('You withdraw')).toHaveDisplayValue('');
  });

  it.each([
    ['0', 'Enter an amount'],
    ['1.20000001', 'Insufficient balance'],
    ['0.123456789', 'ETH allows up to 8 decimal places'],
  ])('is disabled for %s with "%s"', async (text, reason) => {
    await openForm();

    await typeText('You deposit', text);

    expect(getDepositButton()).toBeDisabled();
    expect(screen.getByText(reason)).toBeOnTheScreen();
  });

  it('is disabled while offline', async () => {
    const app = await openForm();
    await typeText('You deposit', '1');

    await app.setOnline(false);

    expect(getDepositButton()).toBeDisabled();
  });

  it('is disabled for an operator', async () => {
    await openForm(undefined, { role: 'operator' });

    await typeText('You deposit', '1');

    expect(getDepositButton()).toBeDisabled();
  });

  it('shows a refusal and keeps the amount', async () => {
    const app = await openForm();
    app.api.onPost('/vault/deposits').reply(422, buildApiError('insufficient_balance'));
    await typeText('You deposit', '1');

    await pressButton('Deposit ETH');

    expect(screen.getByRole('alert')).toHaveTextContent(/Insufficient balance/);
    expect(screen.getByLabelText('You deposit')).toHaveDisplayValue('1');
  });

  it('clears a refusal when the amount changes', async () => {
    const app = await openForm();
    app.api.onPost('/vault/deposits').reply(422, buildApiError('insufficient_balance'));
    await typeText('You deposit', '1');
    await pressButton('Deposit ETH');

    await typeText('You deposit', '0.5');

    expect(screen.getByDisplayValue('0.5')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('offers to buy an asset that the wallet lacks', async () => {
    await openForm({ direction: 'deposit', asset: 'BTC' });

    expect(screen.getByRole('button', { name: /Buy Bitcoin/ })).toBeOnTheScreen();
  });

  it('falls back to a deposit of a held asset for an invalid link', async () => {
    await openForm({ direction: 'sideways', asset: 'DOGE' });

    expect(getDepositButton()).toBeOnTheScreen();
  });
});

describe('Withdraw', () => {
  it('sends the whole vault balance for Max', async () => {
    const app = await openForm({ direction: 'withdrawal' });
    await pressButton('Max');

    await pressButton('Withdraw ETH');

    expect(listBodies(app, '/vault/withdrawals')).toEqual([{ asset: 'ETH', amount: '0.88' }]);
    expect(screen.getByText("It's back in your wallet")).toBeOnTheScreen();
  });

  it('is enabled for an operator', async () => {
    await openForm({ direction: 'withdrawal' }, { role: 'operator' });

    await pressButton('Max');

    expect(screen.getByRole('button', { name: 'Withdraw ETH' })).toBeEnabled();
  });

  it('says that the vault has none of the asset', async () => {
    await openForm({ direction: 'withdrawal', asset: 'BTC' });

    expect(screen.getByText('You have no BTC to withdraw')).toBeOnTheScreen();
  });

  it('is limited by the vault balance', async () => {
    await openForm({ direction: 'withdrawal' });

    await typeText('You withdraw', '1');

    expect(screen.getByRole('button', { name: 'Withdraw ETH' })).toBeDisabled();
  });
});
