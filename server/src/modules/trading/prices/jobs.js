import { millisecondsInHour } from 'date-fns/constants';
import { backfillHistory, pruneHistory } from './history.js';
import { refreshExchangePrices, republishPlatformPrice } from './service.js';

const REFRESH_INTERVAL_MS = 10_000;

export const priceJobs = [
  {
    name: 'republish_platform_price',
    intervalMs: REFRESH_INTERVAL_MS,
    run: republishPlatformPrice,
  },
  { name: 'refresh_exchange_prices', intervalMs: REFRESH_INTERVAL_MS, run: refreshExchangePrices },
  { name: 'backfill_price_history', intervalMs: millisecondsInHour, run: backfillHistory },
  { name: 'prune_price_history', intervalMs: millisecondsInHour, run: pruneHistory },
];
