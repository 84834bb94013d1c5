import { millisecondsInHour } from 'date-fns/constants';
import { deleteExpiredConfirmations } from './repository.js';
import { SEND_CONFIRMATION_CODE_JOB, sendConfirmationCode } from './service.js';

export const emailConfirmationJobs = [
  {
    name: SEND_CONFIRMATION_CODE_JOB,
    provider: 'mail',
    maximumAttemptCount: 25,
    run: sendConfirmationCode,
  },
  {
    name: 'prune_email_confirmations',
    intervalMs: millisecondsInHour,
    run: deleteExpiredConfirmations,
  },
];
