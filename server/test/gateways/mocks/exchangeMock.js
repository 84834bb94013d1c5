import { Router } from 'express';
import { BASELINE_PRICES, listWholeHours } from '../../../dev/gateways/marketData.js';
import { Big } from '../../../src/utils/amounts.js';
import { startMockServer } from './mockServer.js';

const HALF_SPREAD_AUD = '0.01';
const KRAKEN_MAX_CANDLES = 720;
const BTC_MARKETS_MAX_CANDLES = 1000;
const BTC_MARKETS_STEP_HOURS = { '1h': 1, '1d': 24 };
const KRAKEN_PAIRS = {
  XBTAUD: { asset: 'BTC', base: 'XXBT' },
  ETHAUD: { asset: 'ETH', base: 'XETH' },
  XRPAUD: { asset: 'XRP', base: 'XXRP' },
  BCHAUD: { asset: 'BCH', base: 'BCH' },
  USDTAUD: { asset: 'USDT', base: 'USDT' },
};

/** `exchangeId` is `kraken`, which has batch tickers, or `btcmarkets`, which has none. */
export async function startExchangeMock({ clock, exchangeId = 'kraken' }) {
  const haltedAssets = new Set();
  const orderBooks = new Map();
  const getOrderBook = (asset) => orderBooks.get(asset) ?? buildOrderBook(asset);
  const createRouter = { kraken: createKrakenRouter, btcmarkets: createBtcMarketsRouter }[
    exchangeId
  ];
  const server = await startMockServer(createRouter({ clock, haltedAssets, getOrderBook }));

  return {
    ...server,
    environment: { EXCHANGE_ID: exchangeId, EXCHANGE_API_URL: server.url },
    haltMarket: (asset) => haltedAssets.add(asset),
    resumeMarket: (asset) => haltedAssets.delete(asset),
    setOrderBook: (asset, orderBook) => orderBooks.set(asset, orderBook),
  };
}

function createKrakenRouter({ clock, haltedAssets, getOrderBook }) {
  const mapPairs = (pairs, getValue) =>
    Object.fromEntries(pairs.map((pair) => [pair, getValue(KRAKEN_PAIRS[pair], pair)]));

  const endpoints = {
    Assets: () => ({}),
    AssetPairs: () =>
      mapPairs(Object.keys(KRAKEN_PAIRS), ({ asset, base }, altname) => {
        const status = haltedAssets.has(asset) ? 'cancel_only' : 'online';
        return { altname, base, quote: 'ZAUD', status };
      }),
    Ticker: ({ pair }) =>
      mapPairs(pair.split(','), ({ asset }) => {
        const { bid, ask } = getOrderBook(asset);
        return { a: [ask], b: [bid], c: [ask], o: bid };
      }),
    OHLC: ({ pair, since, interval }) =>
      mapPairs([pair], ({ asset }) =>
        listWholeHours(new Date(since * 1000), clock.now(), interval / 60)
          .slice(-KRAKEN_MAX_CANDLES)
          .map((at) => [at / 1000, ...Array(5).fill(BASELINE_PRICES[asset]), '1', 1]),
      ),
  };
  return Router().get('/0/public/:endpoint', ({ params, query }, response) =>
    response.json({ error: [], result: endpoints[params.endpoint](query) }),
  );
}

function createBtcMarketsRouter({ clock, haltedAssets, getOrderBook }) {
  const router = Router();
  router.get('/v3/markets', (_request, response) =>
    response.json(
      Object.keys(BASELINE_PRICES).map((asset) => ({
        marketId: `${asset}-AUD`,
        baseAssetName: asset,
        quoteAssetName: 'AUD',
        status: haltedAssets.has(asset) ? 'Offline' : 'Online',
      })),
    ),
  );
  router.get('/v3/markets/:asset-AUD/ticker', ({ params: { asset } }, response) => {
    const { bid, ask } = getOrderBook(asset);
    const timestamp = clock.now();
    response.json({
      marketId: `${asset}-AUD`,
      bestBid: bid,
      bestAsk: ask,
      lastPrice: ask,
      timestamp,
    });
  });
  router.get('/v3/markets/:asset-AUD/candles', ({ params: { asset }, query }, response) => {
    if (query.from && query.limit) {
      response.status(400).json({ code: 'BadRequest', message: 'from cannot be used with limit' });
      return;
    }
    response.json(
      listWholeHours(new Date(query.from), clock.now(), BTC_MARKETS_STEP_HOURS[query.timeWindow])
        .slice(0, BTC_MARKETS_MAX_CANDLES)
        .map((at) => [at, ...Array(4).fill(BASELINE_PRICES[asset]), '1']),
    );
  });
  return router;
}

function buildOrderBook(asset) {
  const midPrice = new Big(BASELINE_PRICES[asset]);
  return {
    bid: midPrice.minus(HALF_SPREAD_AUD).toFixed(),
    ask: midPrice.plus(HALF_SPREAD_AUD).toFixed(),
  };
}
