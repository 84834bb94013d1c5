import { SEND_EMAIL_JOB, sendEmail } from './service.js';

export const emailJobs = [
  { name: SEND_EMAIL_JOB, provider: 'mail', maximumAttemptCount: 100, run: sendEmail },
];
