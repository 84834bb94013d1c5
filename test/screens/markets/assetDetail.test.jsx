import { screen } from '@testing-library/react-native';
import { buildApiError, buildPage } from '../../support/fixtures';
import {
  buildHolding,
  buildHoldings,
  buildOrder,
  buildPrices,
  buildTrade,
  mockMarket,
} from '../../support/marketFixtures';
import {
  advanceTime,
  createTestApp,
  flushUpdates,
  pressButton,
  pressControl,
} from '../../support/testApp';

const OPENING_POINTS = {
  '1D': { aud: '80000', fetchedAt: '2027-01-08T23:00:00.000Z' },
  '1W': { aud: '125000', fetchedAt: '2027-01-02T23:00:00.000Z' },
};

const EXTREMES = { lowAud: '79000', highAud: '99000' };

let app;

function mockHistory() {
  app.api
    .onGet('/prices/BTC/history')
    .reply(({ params }) => [200, buildPage([OPENING_POINTS[params.range]], EXTREMES)]);
}

const openBitcoin = () => app.open('AssetDetail', { asset: 'BTC' });

beforeEach(() => {
  app = createTestApp();
  mockMarket(app.api);
  mockHistory();
});

describe('Asset detail', () => {
  it('describes the chart of the last 24 hours', async () => {
    await openBitcoin();

    expect(
      screen.getByLabelText('Price chart, past 24 hours: from $80,000.00 to $100,000.00'),
    ).toBeOnTheScreen();
  });

  it('shows the change over the chosen range', async () => {
    await openBitcoin();

    await pressControl('radio', '1W');

    expect(screen.getByText('−$25,000.00 (−20.00%) past week')).toBeOnTheScreen();
  });

  it('retries a chart that failed to load', async () => {
    app.api.onGet('/prices/BTC/history').reply(500, buildApiError('internal_error'));
    await openBitcoin();
    mockHistory();

    await pressButton('Retry');

    expect(screen.getByLabelText(/^Price chart/)).toBeOnTheScreen();
  });

  it('shows the holding with its average buy price and gain', async () => {
    app.api.onGet('/holdings').reply(200, buildHoldings([buildHolding()]));

    await openBitcoin();

    expect(screen.getByText('0.01912 BTC')).toBeOnTheScreen();
    expect(screen.getByText('$95,601.46')).toBeOnTheScreen();
    expect(screen.getByText('+$84.10 (4.60%)')).toBeOnTheScreen();
  });

  it('opens the detail of a recent trade', async () => {
    app.api.onGet('/trades').reply(200, buildPage([buildTrade()]));
    app.api.onGet('/trades/trade-1').reply(200, buildTrade());
    await openBitcoin();

    await pressButton(/Bought Bitcoin/);

    expect(screen.getByText('10 Jan 2027, 09:41 (GMT+11)')).toBeOnTheScreen();
  });

  it('extends the 24-hour range to the latest price', async () => {
    await openBitcoin();

    expect(
      screen.getByLabelText('24-hour range: from $79,000.00 to $100,000.00'),
    ).toBeOnTheScreen();
  });

  it("marks the asset's orders and average price on the chart, or points to them", async () => {
    app.api.onGet('/holdings').reply(200, buildHoldings([buildHolding()]));
    const orders = [
      buildOrder(),
      buildOrder({ id: 'order-2', price: '40000' }),
      buildOrder({ id: 'order-3', base: 'ETH' }),
    ];
    app.api.onGet('/orders').reply(200, buildPage(orders));

    await openBitcoin();

    expect(
      screen.getAllByText(/Limit buy|Your average/).map(({ props }) => props.children),
    ).toEqual(['Limit buy $90,000.00', 'Your average $95,601.46', '↓ Limit buy $40,000.00']);
  });

  it.each([
    [[], 'You have no BTC to sell'],
    [
      [buildHolding({ walletAmount: '0', vaultAmount: '1' })],
      'To sell, withdraw your BTC from the vault',
    ],
    [
      [buildHolding({ walletAmount: '0', orderAmount: '1' })],
      'To sell, cancel an order that holds your BTC',
    ],
  ])('disables Sell with the reason, case %#', async (items, reason) => {
    app.api.onGet('/holdings').reply(200, buildHoldings(items));

    await openBitcoin();

    expect(screen.getByRole('button', { name: 'Sell' })).toBeDisabled();
    expect(screen.getByText(reason)).toBeOnTheScreen();
  });

  it('opens the ticket on the chosen side', async () => {
    app.api.onGet('/holdings').reply(200, buildHoldings([buildHolding()]));
    await openBitcoin();

    await pressButton('Sell');

    expect(screen.getByRole('heading', { name: 'Sell Bitcoin' })).toBeOnTheScreen();
  });

  it('disables Buy on a stale price until it refreshes', async () => {
    app.api.onGet('/prices').reply(200, buildPrices({ BTC: { expiresInSeconds: 0 } }));
    await openBitcoin();
    expect(screen.getByRole('button', { name: 'Buy' })).toBeDisabled();
    mockMarket(app.api);

    await advanceTime(10_000);
    await flushUpdates();

    expect(screen.getByRole('button', { name: 'Buy' })).toBeEnabled();
  });

  it("keeps Buy enabled while only another asset's price is stale", async () => {
    app.api.onGet('/prices').reply(200, buildPrices({ ETH: { expiresInSeconds: 0 } }));

    await openBitcoin();

    expect(screen.getByRole('button', { name: 'Buy' })).toBeEnabled();
  });

  it('leads from a link to an unknown asset back to Markets', async () => {
    await app.open('AssetDetail', { asset: 'DOGE' });

    await pressButton('See all assets');

    expect(screen.getByText('Your portfolio')).toBeOnTheScreen();
  });
});
