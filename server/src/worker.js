import { startJobs } from './jobs/runner.js';
import { countJobRun, registerTransferQueueGauge, startMetricsServer } from './metrics.js';
import { jobs } from './modules/jobs.js';
import { closeContext, initializeProcess, waitForShutdownSignal } from './process.js';

const { settings, context } = await initializeProcess();
const shutdownSignal = waitForShutdownSignal(context, settings);

registerTransferQueueGauge(context);
const metricsServer = await startMetricsServer(context, settings);
const runner = startJobs(context, {
  jobs,
  concurrency: settings.WORKER_CONCURRENCY,
  onRunEnd: countJobRun,
});
context.logger.info({ metricsPort: metricsServer?.port }, 'Started');

await shutdownSignal;
await Promise.all([runner.stop(), metricsServer?.stop()]);
await closeContext(context);
