import { millisecondsInHour } from 'date-fns/constants';
import { pruneQuotes } from './service.js';

export const quoteJobs = [
  { name: 'prune_quotes', intervalMs: millisecondsInHour, run: pruneQuotes },
];
