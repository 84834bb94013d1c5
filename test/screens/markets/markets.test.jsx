import { screen } from '@testing-library/react-native';
import { buildApiError, NOW } from '../../support/fixtures';
import {
  buildHolding,
  buildHoldings,
  buildPortfolio,
  buildPrices,
  mockMarket,
} from '../../support/marketFixtures';
import {
  advanceTime,
  createTestApp,
  flushUpdates,
  pressButton,
  pressControl,
} from '../../support/testApp';

let app;

beforeEach(() => {
  app = createTestApp();
  mockMarket(app.api);
});

async function waitForNextPoll() {
  await advanceTime(10_000);
  await flushUpdates();
}

describe('Markets', () => {
  it('lists the six assets with their AUD price and 24-hour change', async () => {
    app.api.onGet('/prices').reply(200, buildPrices({ XRP: { change24hPct: '-1.92' } }));

    await app.open('Markets');

    expect(screen.getAllByRole('button', { name: /in 24 hours$/ })).toHaveLength(6);
    expect(screen.getByLabelText('XRP, $3.2000, −1.92% in 24 hours')).toBeOnTheScreen();
  });

  it('shows the gain in the chosen range', async () => {
    const point = { time: NOW, valueAud: '6831.68', gainAud: '-3.00', gainPct: '-0.30' };
    const portfolios = {
      '1D': buildPortfolio(),
      ALL: buildPortfolio({ range: 'ALL', points: [point] }),
    };
    app.api.onGet('/portfolio').reply(({ params }) => [200, portfolios[params.range]]);
    await app.open('Markets');
    expect(screen.getByText('+$31.68 (0.47%) past 24 hours')).toBeOnTheScreen();

    await pressControl('radio', 'All');

    expect(screen.getByText('−$3.00 (−0.30%) all time')).toBeOnTheScreen();
  });

  it('names the start of a gain that does not cover its range', async () => {
    app.api
      .onGet('/portfolio')
      .reply(200, buildPortfolio({ range: '1Y', measuredSince: '2027-01-02T00:00:00Z' }));

    await app.open('Markets');

    expect(screen.getByText('+$31.68 (0.47%) since 2 Jan')).toBeOnTheScreen();
  });

  it('opens the parts of the total return, and the allocation', async () => {
    const items = [
      buildHolding({ allocationPct: '28.00' }),
      buildHolding({ asset: 'ETH', allocationPct: '72.00' }),
    ];
    app.api.onGet('/holdings').reply(200, buildHoldings(items));
    app.api.onGet('/portfolio').reply(200, buildPortfolio());
    await app.open('Markets');

    await pressButton(/Total return/);

    expect(screen.getByText('+$700.00')).toBeOnTheScreen();
    expect(screen.getByText('+$18.20')).toBeOnTheScreen();
    expect(screen.getByText('72% of portfolio')).toBeOnTheScreen();
  });

  it('masks the holdings, also on Asset detail, while balances are hidden', async () => {
    app.api
      .onGet('/holdings')
      .reply(200, buildHoldings([buildHolding()], { totalValueAud: '1912.00' }));
    app.api.onGet('/portfolio').reply(200, buildPortfolio());
    await app.open('Home');
    await pressButton(/^Hide balance/);

    await pressControl('tab', 'Markets');
    expect(screen.getByText('•••••• (0.47%) past 24 hours')).toBeOnTheScreen();
    expect(screen.queryByText(/1,912|6,831|0\.01912/)).not.toBeOnTheScreen();

    await pressButton(/^Bitcoin,/);
    expect(screen.getByText('•••••• (4.60%)')).toBeOnTheScreen();
    expect(screen.queryByText(/1,912|0\.01912/)).not.toBeOnTheScreen();
  });

  it('marks an asset that has no price', async () => {
    app.api.onGet('/prices').reply(200, buildPrices({ EPT: null }));

    await app.open('Markets');

    expect(screen.getByText('No price yet')).toBeOnTheScreen();
  });

  it('offers Retry when no prices are cached and the request fails', async () => {
    app.api.onGet('/prices').reply(500, buildApiError('internal_error'));
    await app.open('Markets');
    mockMarket(app.api);

    await pressButton('Retry');

    expect(screen.getByText('$100,000.00')).toBeOnTheScreen();
  });

  it('acceptance check 10: shows cached prices with "Last updated" offline, and disables Buy', async () => {
    await app.open('Markets');
    await app.setOnline(false);
    screen.unmount();

    await app.open('Markets');

    expect(screen.getByText("You're offline · Last updated 09:41")).toBeOnTheScreen();
    await pressButton(/^Bitcoin, \$100,000.00/);
    expect(screen.getByRole('button', { name: 'Buy' })).toBeDisabled();
  });

  it('has prices offline for a user who opened only Home', async () => {
    await app.open('Home');
    await app.setOnline(false);

    await pressControl('tab', 'Markets');

    expect(screen.getByText('$100,000.00')).toBeOnTheScreen();
  });

  it('adds the date to prices cached on an earlier day', async () => {
    app.api
      .onGet('/prices')
      .reply(200, buildPrices({ BTC: { fetchedAt: '2027-01-07T22:38:00Z' } }));
    await app.open('Markets');

    await app.setOnline(false);

    expect(screen.getByText(/Last updated 09:38 on 8 January/)).toBeOnTheScreen();
  });

  it('shows "Last updated" once refreshes have failed for 60 seconds', async () => {
    await app.open('Markets');
    app.api.onGet('/prices').reply(500, buildApiError('internal_error'));

    await advanceTime(61_000);

    expect(screen.getByText('Prices delayed · Last updated 09:41')).toBeOnTheScreen();
  });

  it("does not treat prices as stale when the phone's clock is 5 minutes ahead", async () => {
    jest.setSystemTime(Date.parse(NOW) + 5 * 60_000);

    await app.open('Markets');

    expect(screen.getByText('$100,000.00')).toBeOnTheScreen();
    expect(screen.queryByText(/Last updated/)).not.toBeOnTheScreen();
  });

  it('re-renders only the row whose price changed', async () => {
    await app.open('Markets');
    const unchangedRowProps = screen.getByText('Ethereum').props;
    app.api.onGet('/prices').reply(200, buildPrices({ BTC: { aud: '100250' } }));

    await waitForNextPoll();

    expect(screen.getByText('$100,250.00')).toBeOnTheScreen();
    expect(screen.getByText('Ethereum').props).toBe(unchangedRowProps);
  });

  it('stops polling on another tab', async () => {
    await app.open('Markets');
    await pressControl('tab', 'Home');
    app.api.resetHistory();

    await waitForNextPoll();

    expect(app.listRequests('get', '/prices')).toEqual([]);
    expect(app.listRequests('get', '/holdings')).toEqual([]);
  });
});
