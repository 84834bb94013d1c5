import { millisecondsInMinute } from 'date-fns/constants';
import { expireOtcRequests } from './repository.js';

export const otcJobs = [
  { name: 'expire_otc_requests', intervalMs: millisecondsInMinute, run: expireOtcRequests },
];
