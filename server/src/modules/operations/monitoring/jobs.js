import { MONITOR_DECLINE_JOB } from '../../funding/fundings/jobNames.js';
import { MONITOR_TRANSFER_JOB } from '../../sending/transfers/settlement.js';
import { monitorDecline, monitorTransfer } from './service.js';

// These call no provider. Their own queue keeps them from delaying a payout.
export const monitoringJobs = [
  {
    name: MONITOR_TRANSFER_JOB,
    provider: 'monitoring',
    run: (context, { subjectId }) => monitorTransfer(context, subjectId),
  },
  {
    name: MONITOR_DECLINE_JOB,
    provider: 'monitoring',
    run: (context, { subjectId }) => monitorDecline(context, subjectId),
  },
];
