import { screen } from '@testing-library/react-native';
import { buildPage } from '../../support/fixtures';
import { buildHolding, buildHoldings, buildOrder, buildTrade } from '../../support/marketFixtures';
import { buildOtcRequest } from '../../support/otcFixtures';
import { createTestApp, pressButton } from '../../support/testApp';
import { buildVault, mockVault } from '../../support/vaultFixtures';

let app;

beforeEach(() => {
  app = createTestApp();
  mockVault(app.api);
  const vault = buildVault({ ETH: { asset: 'SOL' } });
  const wallets = vault.items.map(({ asset }) => ({ currency: asset, available: '0.00000000' }));
  app.api.onGet('/vault').reply(200, vault);
  app.api.onGet('/wallets').reply(200, buildPage(wallets));
  app.api.onGet('/holdings').reply(200, buildHoldings([buildHolding({ asset: 'SOL' })]));
  app.api.onGet('/trades/trade-1').reply(200, buildTrade({ base: 'SOL' }));
  app.api.onGet('/orders/order-1').reply(200, buildOrder({ base: 'SOL' }));
  app.api.onGet('/otc/otc-1').reply(200, buildOtcRequest({ base: 'SOL' }));
});

describe('An asset that only the server knows', () => {
  it.each([
    ['Portfolio', undefined, 'SOL'],
    ['TradeDetail', { tradeId: 'trade-1' }, 'Bought SOL'],
    ['OrderDetail', { orderId: 'order-1' }, 'Limit buy · SOL'],
    ['OtcDetail', { otcRequestId: 'otc-1' }, 'Buy SOL'],
    ['Vault', undefined, '0.88 SOL · 4.00%'],
  ])('is named by its code on %s', async (routeName, params, expectedText) => {
    await app.open(routeName, params);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('can be withdrawn from the vault', async () => {
    await app.open('Vault');

    await pressButton('Withdraw');

    expect(screen.getByText('In your vault: 0.88 SOL')).toBeOnTheScreen();
  });
});
