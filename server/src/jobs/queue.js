import { addMilliseconds } from 'date-fns/addMilliseconds';
import { executeStatement, queryRows, sql } from '../db/sql.js';

const CLAIM_ORDERS = { newest: sql`id DESC`, mostOverdue: sql`due_at` };

/**
 * Queues the job `name`, due now unless `dueAt` is given. In a transaction, the job exists only once
 * that commits. A subject has at most one job of each name, so queueing it again makes that one due.
 */
export function enqueueJob(context, name, options) {
  return enqueueJobs(context, [name], options);
}

/** Like `enqueueJob`, for several jobs of one subject. */
export function enqueueJobs(context, names, { subjectId, payload = {}, dueAt }) {
  return executeStatement(
    context,
    sql`INSERT INTO queued_jobs (name, subject_id, payload, due_at)
        VALUES (unnest(${names}::text[]), ${subjectId}, ${JSON.stringify(payload)},
                ${dueAt ?? context.clock.now()})
        ON CONFLICT (subject_id, name) DO UPDATE
        SET payload = excluded.payload, due_at = excluded.due_at, is_requeued = true`,
  );
}

/** Leases up to `rowLimit` due jobs that have one of `names`. `order` is a key of CLAIM_ORDERS. */
export function claimJobs(context, { names, rowLimit, order = 'newest' }) {
  const now = context.clock.now();
  return queryRows(
    context,
    sql`UPDATE queued_jobs
        SET attempt_count = attempt_count + 1, is_requeued = false,
            leased_until = ${getLeaseEnd(context)}
        WHERE id = ANY (ARRAY(
          SELECT id FROM queued_jobs
          WHERE name = ANY (${names}) AND due_at <= ${now}
            AND (leased_until IS NULL OR leased_until <= ${now})
          ORDER BY ${CLAIM_ORDERS[order]} LIMIT ${rowLimit} FOR UPDATE SKIP LOCKED))
        RETURNING id, name, subject_id, payload, attempt_count`,
  );
}

/** Restarts the lease of `claim`, unless its attempt has ended or a later claim has replaced it. */
export async function renewLease(context, claim) {
  await executeStatement(
    context,
    sql`UPDATE queued_jobs SET leased_until = ${getLeaseEnd(context)}
        WHERE id = ${claim.id} AND attempt_count = ${claim.attemptCount}
          AND leased_until IS NOT NULL`,
  );
}

/** Ends the lease of `claim`, unless a later claim has replaced it. The job is next due at `dueAt`. */
export function rescheduleJob(context, claim, dueAt) {
  return executeStatement(
    context,
    sql`UPDATE queued_jobs
        SET leased_until = NULL, due_at = CASE WHEN is_requeued THEN due_at ELSE ${dueAt} END
        WHERE id = ${claim.id} AND attempt_count = ${claim.attemptCount}`,
  );
}

/** Deletes the job of `claim`, unless it has been claimed or queued again since. */
export async function completeJob(context, claim) {
  const rowCount = await executeStatement(
    context,
    sql`DELETE FROM queued_jobs
        WHERE id = ${claim.id} AND attempt_count = ${claim.attemptCount} AND NOT is_requeued`,
  );
  if (rowCount === 0) await rescheduleJob(context, claim, context.clock.now());
}

/** Returns the subject of each job `name` that has not ended. */
export async function listQueuedSubjectIds(context, name) {
  const jobs = await queryRows(
    context,
    sql`SELECT subject_id FROM queued_jobs WHERE name = ${name}`,
  );
  return jobs.map(({ subjectId }) => subjectId);
}

function getLeaseEnd({ clock, config }) {
  return addMilliseconds(clock.now(), config.jobLeaseMs);
}
