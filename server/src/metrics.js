import express from 'express';
import { collectDefaultMetrics, Counter, Gauge, Histogram, register } from 'prom-client';
import { startHttpServer, stopHttpServer } from './httpServer.js';
import { listQueues } from './modules/operations/cases/service.js';

const requestDuration = new Histogram({
  name: 'boab_http_request_duration_seconds',
  help: 'Time from receiving a request to sending its response',
  labelNames: ['method', 'route', 'status'],
});

const jobRuns = new Counter({
  name: 'boab_job_runs_total',
  help: 'Finished runs of periodic and queued jobs',
  labelNames: ['name', 'outcome'],
});

export function measureRequest(request, response) {
  const stopTimer = requestDuration.startTimer();
  response.on('finish', () => {
    const route = request.route?.path ?? 'unknown';
    stopTimer({ method: request.method, route, status: response.statusCode });
  });
}

export function countJobRun({ name, outcome }) {
  jobRuns.inc({ name, outcome });
}

export function registerTransferQueueGauge(context) {
  return new Gauge({
    name: 'boab_transfer_queue_size',
    help: 'Transfers that are flagged, or stuck in processing',
    labelNames: ['queue'],
    async collect() {
      try {
        const { items } = await listQueues(context);
        for (const queue of ['flagged', 'stuck']) {
          this.set({ queue }, items.find(({ name }) => name === `${queue}_transfers`).count);
        }
      } catch (error) {
        // The other metrics are needed most during an outage, so only this one is left out.
        this.reset();
        context.logger.warn({ err: error }, 'Failed to count the queues');
      }
    },
  });
}

/** Serves `/metrics` on its own port, away from the public API. Does nothing without METRICS_PORT. */
export async function startMetricsServer(context, { METRICS_HOST: host, METRICS_PORT: port }) {
  if (port === undefined) return undefined;
  collectDefaultMetrics();
  registerPoolGauge(context.pool);

  const app = express().get('/metrics', async (_request, response) => {
    response.type(register.contentType).send(await register.metrics());
  });
  const server = await startHttpServer(app, { port, host });
  return { port: server.address().port, stop: () => stopHttpServer(server) };
}

function registerPoolGauge(pool) {
  return new Gauge({
    name: 'boab_database_pool_waiting',
    help: 'Callers waiting for a database connection',
    collect() {
      this.set(pool.waitingCount);
    },
  });
}
