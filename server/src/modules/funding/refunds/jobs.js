import { ADVANCE_REFUND_JOB, advanceRefund } from './service.js';

export const refundJobs = [
  {
    name: ADVANCE_REFUND_JOB,
    provider: 'funding',
    run: (context, { subjectId }) => advanceRefund(context, subjectId),
  },
];
