import { run, runOnce } from 'graphile-worker';
import { jobs } from '../modules/jobs.js';
import { createQueueLogger } from './queueLogger.js';

const periodicJobs = jobs.filter((job) => job.intervalMs);
const queuedJobs = jobs.filter((job) => !job.intervalMs);

/** Runs queued and periodic jobs until `stop` is called, which waits for those in progress. */
export async function startJobs(context, { concurrency }) {
  const queueRunner = await run({ ...getQueueOptions(context), concurrency });
  const stopFunctions = periodicJobs.map((job) => startPeriodicJob(context, job));

  return {
    async stop() {
      await Promise.all([queueRunner.stop(), ...stopFunctions.map((stopJob) => stopJob())]);
    },
  };
}

/** Runs the queued jobs, every periodic job once, and then the jobs that those have queued. */
export async function runAllJobs(context) {
  await runQueuedJobs(context);
  for (const job of periodicJobs) await job.run(context);
  await runQueuedJobs(context);
}

export function runQueuedJobs(context) {
  return runOnce(getQueueOptions(context));
}

function getQueueOptions(context) {
  const tasks = queuedJobs.map((job) => [job.name, (payload) => job.run(context, payload)]);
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
