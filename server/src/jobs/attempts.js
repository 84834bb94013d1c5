import { addMilliseconds } from 'date-fns/addMilliseconds';
import { millisecondsInMinute } from 'date-fns/constants';
import { completeJob, renewLease, rescheduleJob } from './queue.js';

const INITIAL_DELAY_MS = 1000;
const DELAY_FACTOR = 1.25;
const DEFAULT_MAXIMUM_DELAY_MS = 5 * millisecondsInMinute;
const JITTER_RATIO = 0.2;
const RENEWALS_PER_LEASE = 3;

/**
 * Runs the queued `job` for `claim`, and stores the result. A run that throws or returns
 * `{ isPending: true }` is repeated after a backoff, up to the job's `maximumAttemptCount`.
 * Returns `succeeded` or `failed`.
 */
export async function runAttempt(context, job, claim) {
  const { isPending, error } = await callJob(context, job, claim);
  const isLastAttempt = claim.attemptCount >= (job.maximumAttemptCount ?? Infinity);

  if (error) {
    const details = { err: error, job: job.name, subjectId: claim.subjectId };
    if (isLastAttempt) context.logger.error(details, 'Queued job failed on its last attempt');
    else context.logger.warn(details, 'Queued job failed');
  }

  if (isPending && !isLastAttempt) {
    const delayMs = getDelayMs(job, { ...claim, retryAfterMs: error?.retryAfterMs });
    await rescheduleJob(context, claim, addMilliseconds(context.clock.now(), delayMs));
  } else {
    await completeJob(context, claim);
  }
  return error ? 'failed' : 'succeeded';
}

/** Renews the lease during the run, so the lease can be short however slow the provider is. */
async function callJob(context, job, claim) {
  const { subjectId, payload } = claim;
  const renewalTimer = setInterval(() => {
    renewLease(context, claim).catch((error) =>
      context.logger.warn({ err: error, job: job.name, subjectId }, 'Failed to renew a lease'),
    );
  }, context.config.jobLeaseMs / RENEWALS_PER_LEASE);

  try {
    const result = await job.run(context, { subjectId, ...payload });
    return { isPending: result?.isPending === true };
  } catch (error) {
    return { isPending: true, error };
  } finally {
    clearInterval(renewalTimer);
  }
}

/** `retryAfterMs` is the provider's own minimum, from its Retry-After header. */
function getDelayMs(job, { attemptCount, retryAfterMs = 0 }) {
  const { maximumDelayMs = DEFAULT_MAXIMUM_DELAY_MS } = job;
  const backoffMs = Math.min(INITIAL_DELAY_MS * DELAY_FACTOR ** (attemptCount - 1), maximumDelayMs);
  return Math.max(backoffMs, retryAfterMs) * (1 + Math.random() * JITTER_RATIO);
}
