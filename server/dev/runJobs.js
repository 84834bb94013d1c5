import { executeStatement, sql } from '../src/db/sql.js';
import { runAttempt } from '../src/jobs/attempts.js';
import { claimJobs } from '../src/jobs/queue.js';
import { isPeriodic, isQueued } from '../src/jobs/runner.js';
import { jobs as allJobs } from '../src/modules/jobs.js';

const CLAIM_COUNT = 4;

/**
 * Runs the queued jobs, each periodic job of `jobs` once, and then the queued jobs again. It skips
 * every backoff, so that a frozen clock does not stop a retry, and each run is a new price reading.
 */
export async function runAllJobs(context, jobs = allJobs) {
  await skipBackoffs(context);
  await runQueuedJobs(context);
  await skipReadingInterval(context);
  for (const job of jobs.filter(isPeriodic)) await job.run(context);
  await skipBackoffs(context);
  await runQueuedJobs(context);
}

/** Runs queued jobs until none is due. */
export async function runQueuedJobs(context) {
  const jobsByName = new Map(allJobs.filter(isQueued).map((job) => [job.name, job]));
  const names = [...jobsByName.keys()];

  while (true) {
    const claims = await claimJobs(context, { names, rowLimit: CLAIM_COUNT });
    if (claims.length === 0) return;
    await Promise.all(
      claims.map((claim) => runAttempt(context, jobsByName.get(claim.name), claim)),
    );
  }
}

function skipBackoffs(context) {
  return executeStatement(
    context,
    sql`UPDATE queued_jobs SET due_at = ${context.clock.now()} WHERE attempt_count > 0`,
  );
}

function skipReadingInterval(context) {
  return executeStatement(
    context,
    sql`UPDATE unconfirmed_prices SET next_reading_at = ${context.clock.now()}`,
  );
}
