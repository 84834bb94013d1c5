import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createApiClient } from '../../dev/apiClient.js';
import { generateDatabaseUrl } from '../../dev/database.js';
import { systemClock } from '../../src/clock.js';
import { startProviderMocks } from '../gateways/mocks/index.js';
import { createProductionEnvironment, runScript, startProcess } from '../support/processes.js';
import { startTestServer } from '../support/testServer.js';

const { databaseUrl } = await startTestServer();
const mocks = await startProviderMocks({ clock: systemClock });
const environment = { ...createProductionEnvironment({ databaseUrl, mocks }), METRICS_PORT: '0' };

afterAll(() => mocks.close());

async function startEntry(entryPath) {
  const entry = await startProcess(entryPath, environment);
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
  it('serves no metrics, test routes or fake checkout on its public port', async () => {
    const client = createApiClient((await startEntry('src/server.js')).url);

    for (const path of ['/metrics', '/test/emails', '/dev/checkout/1']) {
      expect((await client.get(path)).body.code).toBe('not_found');
    }
  });

  it('reports request durations by route on its metrics port', async () => {
    const api = await startEntry('src/server.js');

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
});

describe.each(['src/server.js', 'src/worker.js'])('%s', (entryPath) => {
  it('exits with code 0 on SIGTERM', async () => {
    const entry = await startEntry(entryPath);

    expect(await entry.stop('SIGTERM')).toBe(0);
  });
});
