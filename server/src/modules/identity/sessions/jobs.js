import { millisecondsInHour } from 'date-fns/constants';
import { deleteExpiredSessions } from './repository.js';

export const sessionJobs = [
  { name: 'prune_sessions', intervalMs: millisecondsInHour, run: deleteExpiredSessions },
];
