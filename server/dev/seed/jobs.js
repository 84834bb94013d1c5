import { jobs } from '../../src/modules/jobs.js';
import { publishPrices } from '../../src/modules/trading/prices/service.js';
import { runAllJobs } from '../runJobs.js';

// The slowest job. No step needs past prices, so it runs once, after the last step.
const REPLAY_JOBS = jobs.filter(({ name }) => name !== 'backfill_price_history');

/** Runs the jobs that a seed step depends on. */
export async function runReplayJobs(context) {
  // Steps are days apart, so a price can move far enough between two to pause its asset.
  const fetchedAt = context.clock.now();
  const prices = await context.gateways.rate.getAssetPrices();
  await publishPrices(
    context,
    prices.map((price) => ({ ...price, fetchedAt })),
  );
  return runAllJobs(context, REPLAY_JOBS);
}
