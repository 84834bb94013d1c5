import { FIND_ACCOUNT_HOLDER_JOB, recordAccountHolder } from './service.js';

export const withdrawalJobs = [
  {
    name: FIND_ACCOUNT_HOLDER_JOB,
    provider: 'payout',
    maximumAttemptCount: 20,
    run: (context, { subjectId }) => recordAccountHolder(context, subjectId),
  },
];
