import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createApiClient } from '../../dev/apiClient.js';
import { generateDatabaseUrl } from '../../dev/database.js';
import { systemClock } from '../../src/clock.js';
import { executeStatement, sql } from '../../src/db/sql.js';
import { enqueueJob } from '../../src/jobs/queue.js';
import { SEND_RESET_CODE_JOB } from '../../src/modules/identity/passwords/service.js';
import { startProviderMocks } from '../gateways/mocks/index.js';
import { createProductionEnvironment, runScript, startProcess } from '../support/processes.js';
import { startIsolatedServer, startTestServer } from '../support/testServer.js';

const { databaseUrl } = await startTestServer();
const mocks = await startProviderMocks({ clock: systemClock });
const environment = { ...createProductionEnvironment({ databaseUrl, mocks }), METRICS_PORT: '0' };

afterAll(() => mocks.close());

async function startEntry(entryPath, settings) {
  const entry = await startProcess(entryPath, { ...environment, ...settings });
  onTestFinished(() => entry.stop('SIGKILL'));
  return entry;
}

function runApiWith(settings) {
  return runScript('src/server.js', { environment: { ...environment, ...settings } });
}

async function readMetrics({ metricsUrl }) {
  return (await fetch(metricsUrl)).text();
}

describe('start-up', () => {
  it('stops and names every missing setting', async () => {
    const result = await runApiWith({ DATABASE_URL: undefined, GSMA_URL: undefined });

    expect(result).toEqual({
      exitCode: 1,
      output: expect.stringMatching(/DATABASE_URL.*GSMA_URL/s),
    });
  });

  it('stops and names an invalid setting without its value', async () => {
    const result = await runApiWith({ DOCUMENT_ENCRYPTION_KEY: 'short-secret' });

    expect(result).toEqual({
      exitCode: 1,
      output: expect.stringContaining('DOCUMENT_ENCRYPTION_KEY'),
    });
    expect(result.output).not.toContain('short-secret');
  });

  it('stops and names DATABASE_URL when it cannot connect', async () => {
    const result = await runApiWith({ DATABASE_URL: generateDatabaseUrl('boab_missing') });

    expect(result).toEqual({
      exitCode: 1,
      output: expect.stringMatching(/Cannot connect to PostgreSQL at .*DATABASE_URL/),
    });
  });
});

describe('the API', () => {
  let api;

  beforeAll(async () => {
    api = await startProcess('src/server.js', environment);
    return () => api.stop('SIGKILL');
  });

  it('serves no metrics, test routes or fake checkout on its public port', async () => {
    const client = createApiClient(api.url);

    for (const path of ['/metrics', '/test/emails', '/dev/checkout/1']) {
      expect((await client.get(path)).body.code).toBe('not_found');
    }
  });

  it('reports request durations by route on its metrics port', async () => {
    await createApiClient(api.url).get('/ready').expect(200);

    expect(await readMetrics(api)).toContain(
      'boab_http_request_duration_seconds_count{method="GET",route="/ready",status="200"} 1',
    );
  });
});

describe('the worker', () => {
  it('reports job runs on its metrics port', async () => {
    const worker = await startEntry('src/worker.js');
    const sample = 'boab_job_runs_total{name="refresh_currency_rates",outcome="succeeded"} 1';

    await vi.waitFor(async () => expect(await readMetrics(worker)).toContain(sample), 30_000);
  });

  it('exits with code 0 on SIGTERM during a backlog at a provider that hangs', async () => {
    const server = await startIsolatedServer();
    const { email } = await server.createUser();
    for (let index = 0; index < 20; index += 1) {
      await enqueueJob(server.context, SEND_RESET_CODE_JOB, { payload: { email } });
    }
    mocks.smtp.setFault('no_response');
    onTestFinished(() => mocks.smtp.setFault(null));
    const worker = await startEntry('src/worker.js', {
      DATABASE_URL: server.databaseUrl,
      GATEWAY_TIMEOUT_MS: '600000',
      SHUTDOWN_TIMEOUT_MS: '200',
    });
    const leasedJobs = sql`SELECT FROM queued_jobs WHERE leased_until IS NOT NULL`;
    await vi.waitUntil(() => executeStatement(server.context, leasedJobs), 30_000);

    expect(await worker.stop('SIGTERM')).toBe(0);
  });
});

describe("with a clock that is a year ahead of the database's", () => {
  /** Returns the settings of a database whose `clock_timestamp` is a year behind. */
  async function createLaggingDatabase() {
    const server = await startIsolatedServer();
    await executeStatement(
      server.context,
      sql`CREATE FUNCTION public.clock_timestamp() RETURNS timestamptz
          RETURN now() - interval '1 year'`,
    );
    return { DATABASE_URL: server.databaseUrl, PGOPTIONS: '-c search_path=public,pg_catalog' };
  }

  it('the API is alive, and refuses every other request', async () => {
    const api = await startEntry('src/server.js', await createLaggingDatabase());
    const client = createApiClient(api.url);

    expect((await client.get('/health')).status).toBe(200);
    expect((await client.get('/ready')).status).toBe(503);
    expect((await client.get('/config')).status).toBe(503);
  });

  it('the worker neither pays interest nor prunes idempotency keys', async () => {
    const worker = await startEntry('src/worker.js', await createLaggingDatabase());

    await vi.waitFor(async () => {
      const metrics = await readMetrics(worker);
      expect(metrics).toContain('{name="settle_vault_interest",outcome="failed"} 1');
      expect(metrics).toContain('{name="prune_idempotency_keys",outcome="failed"} 1');
    }, 30_000);
  });
});

describe.each(['src/server.js', 'src/worker.js'])('%s', (entryPath) => {
  it('exits with code 0 on SIGTERM', async () => {
    const entry = await startEntry(entryPath);

    expect(await entry.stop('SIGTERM')).toBe(0);
  });
});
