import { millisecondsInHour } from 'date-fns/constants';
import { refreshExchangePrices } from './exchangePrices.js';
import { backfillHistory, pruneHistory } from './history.js';
import { republishPlatformPrice } from './platformPrice.js';
import { REFRESH_INTERVAL_SECONDS } from './rules.js';

const REFRESH_INTERVAL_MS = REFRESH_INTERVAL_SECONDS * 1000;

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
