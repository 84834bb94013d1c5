import { describe, expect, it, vi } from 'vitest';
import { executeStatement, queryRow, sql } from '../../src/db/sql.js';
import { createLogger } from '../../src/logger.js';
import { MAXIMUM_POOL_WAITING_COUNT } from '../../src/middleware/availability.js';
import { withUserLock } from '../../src/modules/identity/users/service.js';
import { startTestServer } from '../support/testServer.js';
import { confirmQuote, createQuote } from '../support/transfers.js';

const { context, anonymousClient, createApprovedUser } = await startTestServer({
  logger: createLogger({ level: 'silent' }),
});

const WAIT_TIMEOUT_MS = 30_000;
const LOCK_WAITERS = sql`
  SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;

function runConcurrently(count, action) {
  return Promise.all(Array.from({ length: count }, (_, index) => action(index)));
}

describe('another user gets Home', () => {
  it("while 200 of one user's requests wait for a provider", async () => {
    const [user, otherUser] = await runConcurrently(2, () => createApprovedUser());
    let resumeProvider;
    const providerDelay = new Promise((resolve) => (resumeProvider = resolve));
    const createCheckout = vi.spyOn(context.gateways.funding, 'create');
    createCheckout.mockImplementation(() => providerDelay);
    const responses = runConcurrently(200, () => user.post('/fundings', { amountAud: '10' }));
    await vi.waitUntil(() => createCheckout.mock.calls.length >= 3, WAIT_TIMEOUT_MS);

    await otherUser.get('/home').expect(200);

    expect(createCheckout.mock.calls.length).toBeLessThanOrEqual(4);
    createCheckout.mockRestore();
    resumeProvider();
    await responses;
  });

  it("while 16 senders wait for one payee's lock", async () => {
    const [payee, otherUser] = await runConcurrently(2, () => createApprovedUser());
    const drafts = await runConcurrently(16, async () => {
      const sender = await createApprovedUser({ balances: { AUD: '100' } });
      return [sender, await createQuote(sender, { handle: payee.handle, sendAud: '10' })];
    });
    let responses;

    const waiterCount = await withUserLock(context, payee.id, async () => {
      responses = Promise.all(drafts.map((draft) => confirmQuote(...draft)));
      await vi.waitUntil(
        async () => (await executeStatement(context, LOCK_WAITERS)) >= 2,
        WAIT_TIMEOUT_MS,
      );
      await otherUser.get('/home').expect(200);
      return executeStatement(context, LOCK_WAITERS);
    });

    expect(waiterCount).toBe(2);
    expect((await responses).map(({ status }) => status)).toEqual(Array(16).fill(201));
  });
});

describe('an API whose database backlog is full', () => {
  it('responds with 503 without joining it, and recovers', async () => {
    const { pool } = context;
    const clients = await runConcurrently(pool.options.max, () => pool.connect());
    const backlog = runConcurrently(MAXIMUM_POOL_WAITING_COUNT, () =>
      queryRow(context, sql`SELECT 1`),
    );

    const response = await anonymousClient.get('/config');
    for (const client of clients) client.release();
    await backlog;

    expect(response.body.code).toBe('service_unavailable');
    expect((await anonymousClient.get('/config')).status).toBe(200);
  });
});
