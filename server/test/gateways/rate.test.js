import { subHours } from 'date-fns/subHours';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createFixedRateGateway } from '../../dev/gateways/fixedRateGateway.js';
import { BASELINE_MID_RATES } from '../../dev/gateways/marketData.js';
import { createSimulatedRateGateway } from '../../dev/gateways/simulatedRateGateway.js';
import { REPLY_FAULTS } from './mocks/mockServer.js';
import { clock, SHORT_TIMEOUT, startAdapters } from './setup.js';

const ASSETS = ['BTC', 'ETH', 'XRP', 'BCH', 'USDT'];
const DECIMAL_STRING = expect.stringMatching(/^\d+(\.\d+)?$/);

async function listPricedAssets(gateway) {
  return (await gateway.getAssetPrices()).map(({ asset }) => asset);
}

async function createAdapter(exchangeId) {
  return (await startAdapters({ exchangeId })).gateways.rate;
}

describe.each([
  ['fixed fake', () => createFixedRateGateway({ clock })],
  ['simulated fake', () => createSimulatedRateGateway({ clock })],
  ['Frankfurter and Kraken', () => createAdapter('kraken')],
  ['Frankfurter and BTC Markets', () => createAdapter('btcmarkets')],
])('RateGateway contract: %s', (_name, createGateway) => {
  it('returns a dated mid rate for every payout currency', async () => {
    const gateway = await createGateway();

    const rates = await gateway.getCurrencyRates();

    expect(rates.toSorted((left, right) => left.currency.localeCompare(right.currency))).toEqual(
      Object.keys(BASELINE_MID_RATES).map((currency) => ({
        currency,
        midRate: DECIMAL_STRING,
        date: '2026-03-02',
      })),
    );
  });

  it('returns the daily rates since a date', async () => {
    const gateway = await createGateway();

    const rates = await gateway.getCurrencyHistory({ sinceDate: '2026-02-28' });

    expect(rates.filter(({ currency }) => currency === 'KES')).toEqual(
      ['2026-02-28', '2026-03-01', '2026-03-02'].map((date) => ({
        currency: 'KES',
        midRate: DECIMAL_STRING,
        date,
      })),
    );
  });

  it('returns an AUD price for every asset with an exchange feed', async () => {
    const gateway = await createGateway();

    expect(await gateway.getAssetPrices()).toEqual(
      ASSETS.map((asset) => ({ asset, aud: DECIMAL_STRING })),
    );
  });

  it('returns a month of hourly history, oldest first', async () => {
    const gateway = await createGateway();

    const history = await gateway.getAssetHistory({
      asset: 'BTC',
      since: subHours(clock.now(), 720),
    });

    expect(history).toHaveLength(720);
    expect(history[0]).toEqual({ aud: DECIMAL_STRING, at: new Date('2026-01-31T05:00:00Z') });
    expect(history.at(-1).at).toEqual(new Date('2026-03-02T04:00:00Z'));
  });

  it('returns a year of daily history', async () => {
    const gateway = await createGateway();
    const since = subHours(clock.now(), 365 * 24);

    const history = await gateway.getAssetHistory({ asset: 'BTC', since, stepHours: 24 });

    expect(history).toHaveLength(365);
    expect(history.at(-1).at).toEqual(new Date('2026-03-02T00:00:00Z'));
  });
});

describe('simulated rate gateway', () => {
  it('reports in its history the price that it quoted at that time', async () => {
    const since = new Date('2026-02-27T00:00:00Z');
    const [quoted] = await createSimulatedRateGateway({
      clock: { now: () => since },
    }).getAssetPrices();

    const history = await createSimulatedRateGateway({ clock }).getAssetHistory({
      asset: 'BTC',
      since,
    });

    expect(history[0].aud).toBe(quoted.aud);
    expect(history[1].aud).not.toBe(quoted.aud);
  });
});

describe('Frankfurter adapter', () => {
  it.each([{ rate: 0 }, { rate: null }, { date: 'yesterday' }, { base: 'EUR' }])(
    'omits a row with %j',
    async (fields) => {
      const { gateways, mocks } = await startAdapters();
      mocks.frankfurter.overrideRow('KES', fields);

      const rates = await gateways.rate.getCurrencyRates();

      expect(rates).toHaveLength(10);
      expect(rates).not.toContainEqual(expect.objectContaining({ currency: 'KES' }));
    },
  );

  it.each([...REPLY_FAULTS, 'lost_response'])('throws on %s', async (fault) => {
    const { gateways, mocks } = await startAdapters();
    mocks.frankfurter.injectFault(fault);

    await expect(gateways.rate.getCurrencyRates()).rejects.toThrow();
  });

  it('times out without a response', async () => {
    const { gateways, mocks } = await startAdapters(SHORT_TIMEOUT);
    mocks.frankfurter.injectFault('no_response');

    await expect(gateways.rate.getCurrencyRates()).rejects.toThrow('timeout');
  });
});

describe('exchange adapter', () => {
  it('prices an asset midway between the bid and the ask', async () => {
    const { gateways } = await startAdapters();

    expect(await gateways.rate.getAssetPrices()).toContainEqual({ asset: 'XRP', aud: '3.2' });
  });

  it.each([
    ['wider than 2%', { bid: '1', ask: '100010' }],
    ['just wider than 2%', { bid: '99000', ask: '101001' }],
    ['crossed', { bid: '110000', ask: '100000' }],
  ])('omits an asset whose order book is %s', async (_description, orderBook) => {
    const { gateways, mocks } = await startAdapters();
    mocks.exchange.setOrderBook('BTC', orderBook);

    expect(await listPricedAssets(gateways.rate)).toEqual(['ETH', 'XRP', 'BCH', 'USDT']);
  });

  it('prices an order book that is exactly 2% wide', async () => {
    const { gateways, mocks } = await startAdapters();
    mocks.exchange.setOrderBook('BTC', { bid: '99000', ask: '101000' });

    expect(await gateways.rate.getAssetPrices()).toContainEqual({ asset: 'BTC', aud: '100000' });
  });

  it('omits a halted market until it resumes', async () => {
    const { gateways, mocks } = await startAdapters();
    mocks.exchange.haltMarket('BCH');
    expect(await listPricedAssets(gateways.rate)).toEqual(['BTC', 'ETH', 'XRP', 'USDT']);

    mocks.exchange.resumeMarket('BCH');

    expect(await listPricedAssets(gateways.rate)).toEqual(ASSETS);
  });

  it('omits a market within a minute of its halt', async () => {
    const { gateways, mocks } = await startAdapters();
    await gateways.rate.getAssetPrices();
    mocks.exchange.haltMarket('BCH');

    vi.setSystemTime(Date.now() + 60_000);
    onTestFinished(() => vi.useRealTimers());

    expect(await listPricedAssets(gateways.rate)).not.toContain('BCH');
  });

  it('prices the other assets when the request for one ticker fails', async () => {
    const { gateways, mocks } = await startAdapters({ exchangeId: 'btcmarkets' });
    mocks.exchange.injectFault('server_error', /BCH-AUD\/ticker/);

    expect(await listPricedAssets(gateways.rate)).toEqual(['BTC', 'ETH', 'XRP', 'USDT']);
  });

  it.each([...REPLY_FAULTS, 'lost_response'])(
    'recovers from %s while loading markets',
    async (fault) => {
      const { gateways, mocks } = await startAdapters();
      mocks.exchange.injectFault(fault, /AssetPairs/);
      await expect(gateways.rate.getAssetPrices()).rejects.toThrow();

      expect(await listPricedAssets(gateways.rate)).toEqual(ASSETS);
    },
  );

  it.each(REPLY_FAULTS)('throws on %s while reading tickers', async (fault) => {
    const { gateways, mocks } = await startAdapters();
    mocks.exchange.injectFault(fault, /Ticker/);

    await expect(gateways.rate.getAssetPrices()).rejects.toThrow('kraken');
  });

  it('times out without a response', async () => {
    const { gateways, mocks } = await startAdapters(SHORT_TIMEOUT);
    mocks.exchange.injectFault('no_response');

    await expect(gateways.rate.getAssetPrices()).rejects.toThrow('timed out');
  });
});
