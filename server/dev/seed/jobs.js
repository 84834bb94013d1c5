import { jobs } from '../../src/modules/jobs.js';
import { runAllJobs } from '../runJobs.js';

// The slowest job. Only the last 30 days of prices are kept, so it runs once, after the last step.
const REPLAY_JOBS = jobs.filter(({ name }) => name !== 'backfill_price_history');

/** Runs the jobs that a seed step depends on. */
export function runReplayJobs(context) {
  return runAllJobs(context, REPLAY_JOBS);
}
