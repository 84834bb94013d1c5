import { pollPendingFundings } from './settlement.js';

export const fundingJobs = [{ name: 'poll_fundings', intervalMs: 2000, run: pollPendingFundings }];
