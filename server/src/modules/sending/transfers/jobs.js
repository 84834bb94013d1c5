import { subMinutes } from 'date-fns/subMinutes';
import { SUBMIT_PAYOUT_JOB } from './settlement.js';
import { advancePayout, advancePayoutsSince } from './payouts.js';

// A sender watches a new transfer, so it is polled more often than an older one.
const RECENT_MINUTES = 2;

export const payoutJobs = [
  {
    name: SUBMIT_PAYOUT_JOB,
    run: (context, { transferId }) => advancePayout(context, transferId),
  },
  {
    name: 'poll_recent_payouts',
    intervalMs: 3000,
    run: (context) => advancePayoutsSince(context, subMinutes(context.clock.now(), RECENT_MINUTES)),
  },
  {
    name: 'poll_all_payouts',
    intervalMs: 30_000,
    run: (context) => advancePayoutsSince(context, new Date(0)),
  },
];
