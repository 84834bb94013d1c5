import { millisecondsInHour } from 'date-fns/constants';
import { deleteExpiredKnownClients } from './clientRepository.js';
import { deleteExpiredSessions } from './repository.js';

export const sessionJobs = [
  { name: 'prune_sessions', intervalMs: millisecondsInHour, run: deleteExpiredSessions },
  { name: 'prune_known_clients', intervalMs: millisecondsInHour, run: deleteExpiredKnownClients },
];
