import { createApp } from './app.js';
import { startHttpServer, stopHttpServer } from './httpServer.js';
import { measureRequest, startMetricsServer } from './metrics.js';
import { closeContext, initializeProcess, waitForShutdownSignal } from './process.js';

const { settings, context } = await initializeProcess();
const shutdownSignal = waitForShutdownSignal(context, settings);

const metricsServer = await startMetricsServer(context, settings);
const server = await startHttpServer(createApp(context), {
  port: settings.PORT,
  host: settings.HOST,
});
server.prependListener('request', measureRequest);
context.logger.info({ port: server.address().port, metricsPort: metricsServer?.port }, 'Started');

await shutdownSignal;
await Promise.all([stopHttpServer(server), metricsServer?.stop()]);
await closeContext(context);
