import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { withTransaction } from '../../src/db/transaction.js';
import { enqueueJob } from '../../src/jobs/queue.js';
import { startJobs } from '../../src/jobs/runner.js';
import { createLogger } from '../../src/logger.js';
import { startTestServer } from '../support/testServer.js';

const { context, clock } = await startTestServer({ logger: createLogger({ level: 'silent' }) });

const WAIT_OPTIONS = { timeout: 30_000 };

function startRunner(otherJobs = []) {
  const payloads = [];
  const runs = [];
  const queuedJob = {
    name: 'record_payload',
    provider: 'mail',
    run: (_context, { id }) => payloads.push({ id }),
  };
  const runner = startJobs(context, {
    jobs: [queuedJob, ...otherJobs],
    concurrency: 1,
    onRunEnd: (run) => runs.push(run),
  });
  onTestFinished(() => runner.stop());
  return { payloads, runs };
}

describe('startJobs', () => {
  it('runs only the queued jobs whose transaction committed', async () => {
    const { payloads } = startRunner();
    const rollback = withTransaction(context, async (transaction) => {
      await enqueueJob(transaction, 'record_payload', { payload: { id: 'rolled back' } });
      throw new Error('Rule failed');
    });
    await expect(rollback).rejects.toThrow();

    await enqueueJob(context, 'record_payload', { payload: { id: 'committed' } });

    await vi.waitUntil(() => payloads.length > 0, WAIT_OPTIONS);
    expect(payloads).toEqual([{ id: 'committed' }]);
  });

  it("runs one provider's jobs while another provider hangs", async () => {
    let endPayout;
    const submitPayout = vi.fn(() => new Promise((resolve) => (endPayout = resolve)));
    const { payloads } = startRunner([{ name: 'submit', provider: 'payout', run: submitPayout }]);
    await enqueueJob(context, 'submit', {});
    await vi.waitUntil(() => endPayout, WAIT_OPTIONS);

    await enqueueJob(context, 'record_payload', { payload: { id: 'reset email' } });

    await vi.waitUntil(() => payloads.length > 0, WAIT_OPTIONS);
    endPayout();
    expect(payloads).toEqual([{ id: 'reset email' }]);
  });

  it('runs the newest and the most overdue job of a backlog in turn', async () => {
    for (let id = 1; id <= 5; id += 1) {
      clock.advanceBy({ seconds: 1 });
      await enqueueJob(context, 'record_payload', { payload: { id } });
    }

    const { payloads } = startRunner();

    await vi.waitUntil(() => payloads.length === 5, WAIT_OPTIONS);
    expect(payloads.map(({ id }) => id)).toEqual([5, 1, 4, 2, 3]);
  });

  it('repeats a periodic job after it has failed', async () => {
    const run = vi.fn().mockRejectedValueOnce(new Error('Gateway failed'));

    const { runs } = startRunner([{ name: 'refresh', intervalMs: 1, run }]);

    await vi.waitUntil(() => runs.length >= 2, WAIT_OPTIONS);
    expect(runs.slice(0, 2).map(({ outcome }) => outcome)).toEqual(['failed', 'succeeded']);
  });
});
