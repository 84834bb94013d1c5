import { millisecondsInMinute } from 'date-fns/constants';
import { checkPushReceipts, SEND_PUSH_JOB, sendPushes } from './service.js';

export const notificationJobs = [
  { name: SEND_PUSH_JOB, run: sendPushes },
  { name: 'check_push_receipts', intervalMs: 15 * millisecondsInMinute, run: checkPushReceipts },
];
