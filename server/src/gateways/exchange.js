import ccxt from 'ccxt';
import { millisecondsInHour } from 'date-fns/constants';
import { systemClock } from '../clock.js';
import { Big, ZERO } from '../utils/amounts.js';
import { toPositiveDecimal } from './decimal.js';

const MAXIMUM_BOOK_WIDTH_PCT = '2';
// A halted market can keep its last bid and ask, so only the market list shows the halt.
const MARKET_LIST_TTL_MS = 60_000;
const TIMEFRAMES = { 1: '1h', 24: '1d' };

export const EXCHANGE_IDS = ccxt.exchanges;

/** The asset half of RateGateway, from the public API of any exchange that ccxt supports. */
export function createExchangeGateway({ exchangeId, apiUrl, assets, timeoutMs }) {
  const exchange = new ccxt[exchangeId]({
    timeout: timeoutMs,
    // ccxt spaces its requests for the exchange's own limits, which do not apply at another address.
    ...(apiUrl && { urls: { api: { public: apiUrl } }, enableRateLimit: false }),
  });
  let marketListExpiresAtMs = 0;

  async function listTradedAssets() {
    const nowMs = systemClock.now().getTime();
    if (nowMs < marketListExpiresAtMs) return assets;

    // Without `reload`, ccxt returns its first result, even a failure.
    const markets = await exchange.loadMarkets(true);
    const tradedAssets = assets.filter((asset) => {
      const market = markets[toSymbol(asset)];
      return market && market.active !== false;
    });
    if (tradedAssets.length === 0) {
      throw new Error(`Exchange ${exchangeId} has no AUD market for ${assets.join(', ')}`);
    }
    if (tradedAssets.length === assets.length) marketListExpiresAtMs = nowMs + MARKET_LIST_TTL_MS;
    return tradedAssets;
  }

  async function fetchTickers(symbols) {
    if (exchange.has.fetchTickers) return exchange.fetchTickers(symbols);

    const results = await Promise.allSettled(symbols.map((symbol) => exchange.fetchTicker(symbol)));
    if (results.every(({ status }) => status === 'rejected')) throw results[0].reason;
    return Object.fromEntries(symbols.map((symbol, index) => [symbol, results[index].value]));
  }

  async function fetchCandles(symbol, { sinceMs, stepHours }) {
    // ccxt sends `since` as `from`, which BTC Markets refuses together with `limit`.
    const candles = await exchange.fetchOHLCV(symbol, TIMEFRAMES[stepHours], sinceMs);
    if (candles.length === 0) return [];

    const [lastOpenedAtMs] = candles.at(-1);
    const nextOpensAtMs = lastOpenedAtMs + stepHours * millisecondsInHour;
    if (nextOpensAtMs > systemClock.now().getTime()) return candles;
    return [...candles, ...(await fetchCandles(symbol, { sinceMs: nextOpensAtMs, stepHours }))];
  }

  return {
    async getAssetPrices() {
      const tickers = await fetchTickers((await listTradedAssets()).map(toSymbol));
      const prices = assets
        .map((asset) => ({ asset, aud: getMidPrice(tickers[toSymbol(asset)]) }))
        .filter(({ aud }) => aud !== null);
      if (prices.length === 0)
        throw new Error(`Exchange ${exchangeId} returned no usable order book`);
      return prices;
    },

    async getAssetHistory({ asset, since, stepHours = 1 }) {
      const isTraded = (await listTradedAssets()).includes(asset);
      if (!isTraded || !exchange.has.fetchOHLCV) return [];

      const candles = await fetchCandles(toSymbol(asset), { sinceMs: since.getTime(), stepHours });
      return candles
        .map(([openedAtMs, open]) => ({ aud: toPositiveDecimal(open), at: new Date(openedAtMs) }))
        .filter(({ aud }) => aud !== null);
    },
  };
}

function toSymbol(asset) {
  return `${asset}/AUD`;
}

/**
 * The last trade can be hours old in a thin AUD market, whereas the order book is current. Returns
 * null for a book that is one-sided, crossed or wider than MAXIMUM_BOOK_WIDTH_PCT.
 */
function getMidPrice(ticker) {
  const bid = toPositiveDecimal(ticker?.bid);
  const ask = toPositiveDecimal(ticker?.ask);
  if (!bid || !ask) return null;

  const midPrice = new Big(bid).plus(ask).div('2');
  const widthPct = new Big(ask).minus(bid).times('100').div(midPrice);
  return widthPct.gte(ZERO) && widthPct.lte(MAXIMUM_BOOK_WIDTH_PCT) ? midPrice.toFixed() : null;
}
