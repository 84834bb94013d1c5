import { advancePayout } from './payouts.js';
import { ADVANCE_PAYOUT_JOB } from './settlement.js';

export const transferJobs = [
  {
    name: ADVANCE_PAYOUT_JOB,
    provider: 'payout',
    run: (context, { subjectId }) => advancePayout(context, subjectId),
  },
];
