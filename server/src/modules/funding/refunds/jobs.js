import { pollPendingRefunds, SUBMIT_REFUND_JOB, submitRefund } from './service.js';

export const closureJobs = [
  { name: SUBMIT_REFUND_JOB, run: submitRefund },
  { name: 'poll_card_refunds', intervalMs: 30_000, run: pollPendingRefunds },
];
