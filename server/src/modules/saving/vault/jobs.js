import { millisecondsInMinute } from 'date-fns/constants';
import { settleAllDueInterest } from './interestService.js';

export const vaultJobs = [
  { name: 'settle_vault_interest', intervalMs: millisecondsInMinute, run: settleAllDueInterest },
];
