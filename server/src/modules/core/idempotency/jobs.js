import { millisecondsInHour } from 'date-fns/constants';
import { pruneStoredResults } from './service.js';

export const idempotencyJobs = [
  { name: 'prune_idempotency_keys', intervalMs: millisecondsInHour, run: pruneStoredResults },
];
