import { RECHECK_REFUND_JOB, recheckRefund } from './review.js';
import { ADVANCE_REFUND_JOB } from './service.js';
import { advanceRefund } from './settlement.js';

export const refundJobs = [
  {
    name: ADVANCE_REFUND_JOB,
    provider: 'funding',
    run: (context, { subjectId }) => advanceRefund(context, subjectId),
  },
  {
    name: RECHECK_REFUND_JOB,
    provider: 'funding',
    run: (context, { subjectId }) => recheckRefund(context, subjectId),
  },
];
