import { millisecondsInMinute } from 'date-fns/constants';
import { enqueueJob } from '../../../jobs/queue.js';
import { readDisputes } from './disputes.js';

const READ_DISPUTES_JOB = 'read_card_disputes';
// With one subject for every read, reads cannot pile up in the queue.
const SUBJECT_ID = '00000000-0000-0000-0000-000000000000';

export const chargebackJobs = [
  {
    name: 'queue_card_dispute_read',
    intervalMs: millisecondsInMinute,
    run: (context) => enqueueJob(context, READ_DISPUTES_JOB, { subjectId: SUBJECT_ID }),
  },
  { name: READ_DISPUTES_JOB, provider: 'funding', maximumAttemptCount: 1, run: readDisputes },
];
