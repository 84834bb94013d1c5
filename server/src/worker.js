import { startJobs } from './jobs/runner.js';
import { initializeProcess, waitForShutdownSignal } from './process.js';
import { countJobRun, registerTransferQueueGauge, startMetricsServer } from './metrics.js';

const { settings, context } = await initializeProcess();
const shutdownSignal = waitForShutdownSignal(context.logger);

registerTransferQueueGauge(context);
const metricsServer = await startMetricsServer(context, settings);
const jobs = await startJobs(context, {
  concurrency: settings.WORKER_CONCURRENCY,
  onRunEnd: countJobRun,
});
context.logger.info({ metricsPort: metricsServer?.port }, 'Started');

await shutdownSignal;
await Promise.all([jobs.stop(), metricsServer?.stop()]);
await context.pool.end();
