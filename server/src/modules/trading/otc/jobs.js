import { millisecondsInMinute } from 'date-fns/constants';
import { expireOverdueRequests } from './service.js';

export const otcJobs = [
  { name: 'expire_otc_requests', intervalMs: millisecondsInMinute, run: expireOverdueRequests },
];
