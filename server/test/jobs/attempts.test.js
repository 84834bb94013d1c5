import { randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { queryRow, sql } from '../../src/db/sql.js';
import { runAttempt } from '../../src/jobs/attempts.js';
import { claimJobs, enqueueJob } from '../../src/jobs/queue.js';
import { createLogger } from '../../src/logger.js';
import { startTestServer } from '../support/testServer.js';

const { context, clock } = await startTestServer({ logger: createLogger({ level: 'silent' }) });

/** Queues a job of its own name, so that tests do not claim each other's. */
async function queueJob(definition) {
  const job = { name: randomUUID(), ...definition };
  const subjectId = randomUUID();
  const enqueue = () => enqueueJob(context, job.name, { subjectId });
  const claimJob = async () => (await claimJobs(context, { names: [job.name], rowLimit: 1 }))[0];
  await enqueue();
  return {
    job,
    enqueue,
    claimJob,
    runOnce: async () => runAttempt(context, job, await claimJob()),
  };
}

function isLeased({ name }) {
  return queryRow(
    context,
    sql`SELECT id FROM queued_jobs WHERE name = ${name} AND leased_until > ${clock.now()}`,
  );
}

const returnPending = () => ({ isPending: true });

describe('a queued job', () => {
  it('ends when it succeeds', async () => {
    const { claimJob, runOnce } = await queueJob({ run: () => {} });
    await runOnce();

    clock.advanceBy({ hours: 1 });

    expect(await claimJob()).toBeUndefined();
  });

  it('waits longer after each pending run', async () => {
    const { claimJob, runOnce } = await queueJob({ run: returnPending });
    for (let runCount = 0; runCount < 10; runCount += 1) {
      clock.advanceBy({ minutes: 1 });
      await runOnce();
    }

    clock.advanceBy({ seconds: 7 });
    expect(await claimJob()).toBeUndefined();

    clock.advanceBy({ seconds: 2 });
    expect(await claimJob()).toMatchObject({ attemptCount: 11 });
  });

  it("waits for the provider's Retry-After", async () => {
    const error = Object.assign(new Error('Too many requests'), { retryAfterMs: 60_000 });
    const { claimJob, runOnce } = await queueJob({ run: () => Promise.reject(error) });
    await runOnce();

    clock.advanceBy({ seconds: 59 });
    expect(await claimJob()).toBeUndefined();

    clock.advanceBy({ seconds: 14 });
    expect(await claimJob()).toBeDefined();
  });

  it('ends after its last attempt', async () => {
    const { claimJob, runOnce } = await queueJob({ maximumAttemptCount: 1, run: returnPending });
    await runOnce();

    clock.advanceBy({ hours: 1 });

    expect(await claimJob()).toBeUndefined();
  });

  it('resumes within a minute when its worker is killed', async () => {
    const { claimJob } = await queueJob();
    await claimJob();
    expect(await claimJob()).toBeUndefined();

    clock.advanceBy({ minutes: 1 });

    expect(await claimJob()).toMatchObject({ attemptCount: 2 });
  });

  it('runs again if it is queued during its run', async () => {
    const { job, enqueue, claimJob, runOnce } = await queueJob();
    job.run = enqueue;

    await runOnce();

    expect(await claimJob()).toBeDefined();
  });

  it('keeps its lease for as long as it runs', async () => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    onTestFinished(() => vi.useRealTimers());
    const { job, claimJob } = await queueJob();
    let competingClaim;
    job.run = async () => {
      clock.advanceBy({ minutes: 5 });
      vi.advanceTimersByTime(context.config.jobLeaseMs);
      await vi.waitUntil(() => isLeased(job), { timeout: 30_000 });
      competingClaim = await claimJob();
    };

    const outcome = await runAttempt(context, job, await claimJob());

    expect(outcome).toBe('succeeded');
    expect(competingClaim).toBeUndefined();
  });
});
