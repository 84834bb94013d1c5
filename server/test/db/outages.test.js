import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createApiClient } from '../../dev/apiClient.js';
import { createApp } from '../../src/app.js';
import { createContext } from '../../src/context.js';
import { createPool } from '../../src/db/pool.js';
import { queryRow, queryRows, sql } from '../../src/db/sql.js';
import { UnavailableError } from '../../src/errors.js';
import { enqueueJob } from '../../src/jobs/queue.js';
import { startJobs } from '../../src/jobs/runner.js';
import { createLogger } from '../../src/logger.js';
import { withUserLock } from '../../src/modules/identity/users/service.js';
import { startDatabaseProxy } from '../support/databaseProxy.js';
import { startTestServer } from '../support/testServer.js';

const logger = createLogger({ level: 'silent' });
const { context, databaseUrl, createUser } = await startTestServer({ logger });

const WAIT_TIMEOUT_MS = 30_000;

/** Returns a proxy, and a context with short timeouts whose one connection goes through it. */
async function connectThroughProxy() {
  const proxy = await startDatabaseProxy(databaseUrl);
  const pool = createPool({ databaseUrl: proxy.databaseUrl, poolSize: 1, timeoutMs: 900, logger });
  onTestFinished(() => Promise.all([pool.end(), proxy.close()]));

  const proxiedContext = createContext({ ...context, pool });
  await vi.waitFor(() => queryRow(proxiedContext, sql`SELECT 1`), WAIT_TIMEOUT_MS);
  return { proxy, proxiedContext };
}

describe('the database timeouts', () => {
  it('are not startup parameters, which PgBouncer refuses', async () => {
    const settings = await queryRows(
      context,
      sql`SELECT name, source FROM pg_settings
          WHERE name LIKE '%timeout' AND source IN ('client', 'session') ORDER BY name`,
    );

    expect(settings).toEqual([
      { name: 'idle_in_transaction_session_timeout', source: 'session' },
      { name: 'lock_timeout', source: 'session' },
      { name: 'statement_timeout', source: 'session' },
    ]);
  });

  it('end a slow statement', async () => {
    const { proxiedContext } = await connectThroughProxy();

    const result = queryRow(proxiedContext, sql`SELECT pg_sleep(600)`);

    await expect(result).rejects.toThrow(UnavailableError);
  });

  it('end a wait for a row lock', async () => {
    const { proxiedContext } = await connectThroughProxy();
    const { id } = await createUser();

    const result = withUserLock(context, id, () => withUserLock(proxiedContext, id, () => {}));

    await expect(result).rejects.toThrow(UnavailableError);
  });

  it('free the locks of a transaction whose connection hangs', async () => {
    const { proxy, proxiedContext } = await connectThroughProxy();
    const { id } = await createUser();
    const result = withUserLock(proxiedContext, id, () => proxy.hangConnections());
    await expect(result).rejects.toThrow(UnavailableError);

    expect(await withUserLock(context, id, (_transaction, user) => user.id)).toBe(id);
  });
});

describe.each(['hangConnections', 'dropConnections'])('after %s', (fault) => {
  it('the API responds with 503, and then recovers', async () => {
    const { proxy, proxiedContext } = await connectThroughProxy();
    const client = createApiClient(createApp(proxiedContext), (await createUser()).token);
    proxiedContext.pool.once('acquire', proxy[fault]);

    expect((await client.get('/me')).body.code).toBe('service_unavailable');
    await vi.waitFor(() => client.get('/me').expect(200), WAIT_TIMEOUT_MS);
  });

  it('the worker runs the next job', async () => {
    const { proxy, proxiedContext } = await connectThroughProxy();
    const job = { name: fault, provider: 'mail', run: vi.fn() };
    proxiedContext.pool.once('acquire', proxy[fault]);
    const runner = startJobs(proxiedContext, { jobs: [job], concurrency: 1 });
    onTestFinished(() => runner.stop());

    await enqueueJob(context, job.name, {});

    await vi.waitFor(() => expect(job.run).toHaveBeenCalled(), WAIT_TIMEOUT_MS);
  });
});
