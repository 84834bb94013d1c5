import { ADVANCE_FUNDING_JOB } from './service.js';
import { advanceFunding } from './settlement.js';

export const fundingJobs = [
  {
    name: ADVANCE_FUNDING_JOB,
    provider: 'funding',
    maximumDelayMs: 15_000,
    run: (context, { subjectId }) => advanceFunding(context, subjectId),
  },
];
