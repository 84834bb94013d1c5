import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { runAttempt } from './attempts.js';
import { claimJobs } from './queue.js';

const QUEUE_POLL_INTERVAL_MS = 50;
const QUEUE_FAILURE_DELAY_MS = 1000;
const MAXIMUM_PERIODIC_RETRY_DELAY_MS = 60_000;

/**
 * Runs `jobs` until `stop` is called, which waits for the runs in progress. Each provider has its own
 * queue, which runs `concurrency` jobs at once, so a slow provider delays only its own work. After
 * each run, `onRunEnd` receives `{ name, outcome }`, where `outcome` is `succeeded` or `failed`.
 */
export function startJobs(context, { jobs, concurrency, onRunEnd = () => {} }) {
  const stopController = new AbortController();
  // Every sleeping loop listens to the signal.
  setMaxListeners(jobs.length, stopController.signal);
  const options = { concurrency, onRunEnd, signal: stopController.signal };
  const providers = new Set(jobs.filter(isQueued).map((job) => job.provider));
  const listProviderJobs = (provider) => jobs.filter((job) => job.provider === provider);

  const loops = [
    ...jobs.filter(isPeriodic).map((job) => repeatPeriodicJob(context, job, options)),
    ...[...providers].map((provider) => consumeQueue(context, listProviderJobs(provider), options)),
  ];

  return {
    async stop() {
      stopController.abort();
      await Promise.all(loops);
    },
  };
}

export function isPeriodic(job) {
  return job.intervalMs !== undefined;
}

export function isQueued(job) {
  return job.provider !== undefined;
}

async function repeatPeriodicJob(context, job, { onRunEnd, signal }) {
  while (!signal.aborted) {
    let delayMs = job.intervalMs;
    try {
      await job.run(context);
      onRunEnd({ name: job.name, outcome: 'succeeded' });
    } catch (error) {
      context.logger.error({ err: error, job: job.name }, 'Periodic job failed');
      onRunEnd({ name: job.name, outcome: 'failed' });
      delayMs = Math.min(delayMs, MAXIMUM_PERIODIC_RETRY_DELAY_MS);
    }
    await sleepUnlessStopped(delayMs, signal);
  }
}

async function consumeQueue(context, jobs, { concurrency, onRunEnd, signal }) {
  const names = jobs.map((job) => job.name);
  const attempts = new Set();
  let order;

  function startAttempt(claim) {
    const job = jobs.find(({ name }) => name === claim.name);
    const attempt = runAttempt(context, job, claim)
      .then((outcome) => onRunEnd({ name: job.name, outcome }))
      // The job runs again when its lease ends.
      .catch((error) => context.logger.error({ err: error }, "Failed to store a job's result"))
      .finally(() => attempts.delete(attempt));
    attempts.add(attempt);
  }

  while (!signal.aborted) {
    try {
      // The orders alternate, so that a backlog neither delays new work nor is starved by it.
      order = order === 'newest' ? 'mostOverdue' : 'newest';
      const rowLimit = concurrency - attempts.size;
      const claims = await claimJobs(context, { names, rowLimit, order });
      claims.forEach(startAttempt);

      if (claims.length < rowLimit) await sleepUnlessStopped(QUEUE_POLL_INTERVAL_MS, signal);
      else if (attempts.size === concurrency) await Promise.race(attempts);
    } catch (error) {
      context.logger.error({ err: error, names }, 'Failed to claim queued jobs');
      await sleepUnlessStopped(QUEUE_FAILURE_DELAY_MS, signal);
    }
  }
  await Promise.all(attempts);
}

function sleepUnlessStopped(durationMs, signal) {
  // The timer rejects only when `signal` aborts, which the caller's loop then reads.
  return sleep(durationMs, undefined, { signal }).catch(() => {});
}
