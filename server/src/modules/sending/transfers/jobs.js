import { millisecondsInHour } from 'date-fns/constants';
import { APPLY_CARD_PAYMENT_JOB } from '../../funding/fundings/jobNames.js';
import { applyCardPayment } from './cardPayments.js';
import { advancePayout } from './payouts.js';
import { WATCH_RESOLVED_PAYOUT_JOB, watchResolvedPayout } from './resolution.js';
import { ADVANCE_PAYOUT_JOB } from './settlement.js';

export const transferJobs = [
  {
    name: APPLY_CARD_PAYMENT_JOB,
    provider: 'funding',
    run: (context, { subjectId }) => applyCardPayment(context, subjectId),
  },
  {
    name: ADVANCE_PAYOUT_JOB,
    provider: 'payout',
    run: (context, { subjectId }) => advancePayout(context, subjectId),
  },
  {
    name: WATCH_RESOLVED_PAYOUT_JOB,
    provider: 'payout',
    // Together, these keep it going for about three months.
    maximumDelayMs: 6 * millisecondsInHour,
    maximumAttemptCount: 400,
    run: (context, { subjectId }) => watchResolvedPayout(context, subjectId),
  },
];
