import { describe, expect, it, vi } from 'vitest';
import { executeStatement, sql } from '../../src/db/sql.js';
import { createLogger } from '../../src/logger.js';
import { startIsolatedServer } from '../support/testServer.js';

const logger = createLogger({ level: 'silent' });

describe('the probes', () => {
  it.each(['/health', '/ready'])('GET %s responds without a session', async (path) => {
    const { anonymousClient } = await startIsolatedServer();

    expect((await anonymousClient.get(path)).body).toEqual({ status: 'ok' });
  });

  it('are healthy but not ready while the database fails', async () => {
    const { context, anonymousClient } = await startIsolatedServer({ logger });
    vi.spyOn(context.pool, 'query').mockRejectedValue(new Error('Connection terminated'));

    expect((await anonymousClient.get('/health')).status).toBe(200);
    expect((await anonymousClient.get('/ready')).status).toBe(503);
  });

  it('are not ready while a migration is pending', async () => {
    const { context, anonymousClient } = await startIsolatedServer({ logger });
    await executeStatement(context, sql`DELETE FROM migrations WHERE name = '220_transfers'`);

    expect((await anonymousClient.get('/ready')).status).toBe(503);
  });
});
