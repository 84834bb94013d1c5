import { millisecondsInMinute } from 'date-fns/constants';
import { SEND_PUSH_JOB } from '../../core/notifications/service.js';
import { checkPushReceipts, sendPushes } from './service.js';

export const pushJobs = [
  { name: SEND_PUSH_JOB, provider: 'push', maximumAttemptCount: 40, run: sendPushes },
  { name: 'check_push_receipts', intervalMs: 15 * millisecondsInMinute, run: checkPushReceipts },
];
