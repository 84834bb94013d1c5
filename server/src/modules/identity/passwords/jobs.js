import { millisecondsInHour } from 'date-fns/constants';
import { deleteExpiredPasswordResets } from './repository.js';
import { sendResetCode } from './resetCodes.js';
import { SEND_RESET_CODE_JOB } from './service.js';

export const passwordJobs = [
  { name: SEND_RESET_CODE_JOB, provider: 'mail', maximumAttemptCount: 25, run: sendResetCode },
  {
    name: 'prune_password_resets',
    intervalMs: millisecondsInHour,
    run: deleteExpiredPasswordResets,
  },
];
