import { millisecondsInHour } from 'date-fns/constants';
import { deleteExpiredSessions } from './repository.js';

export const authJobs = [
  { name: 'prune_sessions', intervalMs: millisecondsInHour, run: deleteExpiredSessions },
];
