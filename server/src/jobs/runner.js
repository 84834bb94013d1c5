import { run, runOnce } from 'graphile-worker';
import { jobs as allJobs } from '../modules/jobs.js';
import { createQueueLogger } from './queueLogger.js';

/**
 * Runs `jobs` until `stop` is called, which waits for the runs in progress. After each run,
 * `onRunEnd` receives `{ name, outcome }`, where `outcome` is `succeeded` or `failed`.
 */
export async function startJobs(context, { jobs = allJobs, concurrency, onRunEnd }) {
  const observedJobs = onRunEnd ? jobs.map((job) => observeJob(job, onRunEnd)) : jobs;
  const queueRunner = await run({ ...getQueueOptions(context, observedJobs), concurrency });
  const stopFunctions = observedJobs
    .filter(isPeriodic)
    .map((job) => startPeriodicJob(context, job));

  // The queue can end by itself after database errors. The rejection then ends the process, so that
  // its supervisor restarts it.
  let isStopRequested = false;
  queueRunner.promise.finally(() => {
    if (!isStopRequested) throw new Error('The job queue stopped unexpectedly');
  });

  return {
    async stop() {
      isStopRequested = true;
      await Promise.all([queueRunner.stop(), ...stopFunctions.map((stopJob) => stopJob())]);
    },
  };
}

/** Runs the queued jobs, each periodic job of `jobs` once, and then the jobs that those queued. */
export async function runAllJobs(context, jobs = allJobs) {
  await runQueuedJobs(context);
  for (const job of jobs.filter(isPeriodic)) await job.run(context);
  await runQueuedJobs(context);
}

export function runQueuedJobs(context) {
  return runOnce(getQueueOptions(context, allJobs));
}

function isPeriodic(job) {
  return job.intervalMs !== undefined;
}

function observeJob(job, onRunEnd) {
  async function runAndReport(context, payload) {
    let outcome = 'failed';
    try {
      await job.run(context, payload);
      outcome = 'succeeded';
    } finally {
      onRunEnd({ name: job.name, outcome });
    }
  }
  return { ...job, run: runAndReport };
}

function getQueueOptions(context, jobs) {
  const tasks = jobs
    .filter((job) => !isPeriodic(job))
    .map((job) => [job.name, (payload) => job.run(context, payload)]);

  return {
    pgPool: context.pool,
    logger: createQueueLogger(context.logger),
    taskList: Object.fromEntries(tasks),
    parsedCronItems: [],
    noHandleSignals: true,
  };
}

/** Runs `job` now and `job.intervalMs` after each run ends. Returns the function that stops it. */
function startPeriodicJob(context, job) {
  let timer;
  let currentRun = runAndReschedule();

  async function runAndReschedule() {
    try {
      await job.run(context);
    } catch (error) {
      context.logger.error({ err: error, job: job.name }, 'Periodic job failed');
    }
    timer = setTimeout(() => (currentRun = runAndReschedule()), job.intervalMs);
  }

  return async () => {
    await currentRun;
    clearTimeout(timer);
  };
}
