import { buildPage, NOW } from './fixtures';

const PRICES_AUD = { BTC: '100000', ETH: '5000', XRP: '3.2', BCH: '750', USDT: '1.5', EPT: '0.42' };

const TRADE_TERMS = {
  base: 'BTC',
  quote: 'AUD',
  side: 'buy',
  baseAmount: '0.00997008',
  quoteAmount: '1000.00',
  price: '100300',
  referencePrice: '100000',
  spreadBps: 30,
  feeQuote: '2.99',
  valueAud: '1000.00',
};

/** Builds the response of GET /prices. An override of null omits that asset. */
export function buildPrices(overridesByAsset = {}) {
  return buildPage(
    Object.entries(PRICES_AUD)
      .filter(([asset]) => overridesByAsset[asset] !== null)
      .map(([asset, aud]) => ({
        asset,
        aud,
        change24hAud: '0',
        change24hPct: '0.00',
        spreadBps: asset === 'EPT' ? 50 : 30,
        sparkline: [aud, aud],
        fetchedAt: NOW,
        isPaused: false,
        expiresInSeconds: 60,
        ...overridesByAsset[asset],
      })),
  );
}

export function buildHolding(overrides) {
  return {
    asset: 'BTC',
    amount: '0.01912000',
    walletAmount: '0.01912000',
    vaultAmount: '0.00000000',
    orderAmount: '0.00000000',
    valueAud: '1912.00',
    costAud: '1827.90',
    realisedGainAud: '0.00',
    allocationPct: '100.00',
    averageBuyPriceAud: '95601.46',
    gainAud: '84.10',
    gainPct: '4.60',
    ...overrides,
  };
}

export function buildHoldings(items = [], overrides) {
  const totals = { totalValueAud: '0.00', change24hAud: '0.00', change24hPct: '0.00' };
  return buildPage(items, { ...totals, hasTraded: items.length > 0, ...overrides });
}

export function buildPortfolio(overrides) {
  return {
    range: '1D',
    hasHeldAssets: true,
    valueAud: '6831.68',
    walletValueAud: '1912.00',
    vaultValueAud: '4919.68',
    orderValueAud: '0.00',
    totalReturnAud: '731.00',
    realisedGainAud: '18.20',
    unrealisedGainAud: '700.00',
    interestAud: '12.80',
    points: [
      { time: '2027-01-08T23:00:00.000Z', valueAud: '6800.00', gainAud: '0.00', gainPct: '0.00' },
      { time: NOW, valueAud: '6831.68', gainAud: '31.68', gainPct: '0.47' },
    ],
    measuredSince: null,
    ...overrides,
  };
}

export function buildTradeQuote(overrides) {
  return {
    id: 'trade-quote-1',
    ...TRADE_TERMS,
    expiresAt: NOW,
    expiresInSeconds: 15,
    ...overrides,
  };
}

export function buildTrade(overrides) {
  return {
    id: 'trade-1',
    userId: 'user-1',
    reference: 'BOAB-7K2M-Q9XW',
    ...TRADE_TERMS,
    createdAt: NOW,
    ...overrides,
  };
}

export function buildOrder(overrides) {
  return {
    id: 'order-1',
    userId: 'user-1',
    base: 'BTC',
    side: 'buy',
    type: 'limit',
    price: '90000',
    baseAmount: null,
    quoteAmount: '1000.00',
    status: 'open',
    tradeId: null,
    expiresAt: NOW,
    createdAt: NOW,
    updatedAt: NOW,
    ...overrides,
  };
}

/** Mocks the market reads for a customer without holdings. */
export function mockMarket(api) {
  api.onGet('/prices').reply(200, buildPrices());
  api.onGet('/holdings').reply(200, buildHoldings());
  api.onGet('/portfolio').reply(200, buildPortfolio({ hasHeldAssets: false, valueAud: '0.00' }));
  api.onGet('/trades').reply(200, buildPage([]));
  api.onGet('/orders').reply(200, buildPage([]));
}
