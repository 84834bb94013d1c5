import { ADVANCE_FUNDING_JOB, CHECK_FUNDING_JOB, RECHECK_FUNDING_JOB } from './jobNames.js';
import { advanceFunding } from './polling.js';
import { recheckFunding } from './review.js';

export const fundingJobs = [
  {
    name: ADVANCE_FUNDING_JOB,
    provider: 'funding',
    maximumDelayMs: 15_000,
    run: (context, { subjectId }) => advanceFunding(context, subjectId),
  },
  // One poll for a customer who is waiting. As a new job, it runs ahead of any backlog.
  {
    name: CHECK_FUNDING_JOB,
    provider: 'funding',
    maximumAttemptCount: 1,
    run: (context, { subjectId }) => advanceFunding(context, subjectId),
  },
  {
    name: RECHECK_FUNDING_JOB,
    provider: 'funding',
    run: (context, { subjectId }) => recheckFunding(context, subjectId),
  },
];
