import { millisecondsInHour } from 'date-fns/constants';
import { pruneTradeQuotes } from './service.js';

export const tradeJobs = [
  { name: 'prune_trade_quotes', intervalMs: millisecondsInHour, run: pruneTradeQuotes },
];
