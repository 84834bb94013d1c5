import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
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

  it('is claimed before the older jobs of a backlog', async () => {
    const { job, claimJob } = await queueJob();
    const subjectId = randomUUID();

    await enqueueJob(context, job.name, { subjectId });

    expect(await claimJob()).toMatchObject({ subjectId });
  });
});
