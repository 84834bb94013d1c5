import { millisecondsInMinute } from 'date-fns/constants';
import { mergePlatformSubtotals } from './repository.js';

export const ledgerJobs = [
  {
    name: 'merge_platform_subtotals',
    intervalMs: millisecondsInMinute,
    run: mergePlatformSubtotals,
  },
];
