import { addMilliseconds } from 'date-fns/addMilliseconds';
import { executeStatement, queryRows, sql } from '../db/sql.js';

/**
 * Queues the job `name`, due now unless `dueAt` is given. In a transaction, the job exists only once
 * that commits. A subject has at most one job of each name, so queueing it again makes that one due.
 */
export function enqueueJob(context, name, { subjectId, payload = {}, dueAt }) {
  return executeStatement(
    context,
    sql`INSERT INTO queued_jobs (name, subject_id, payload, due_at)
        VALUES (${name}, ${subjectId}, ${JSON.stringify(payload)}, ${dueAt ?? context.clock.now()})
        ON CONFLICT (subject_id, name) DO UPDATE
        SET payload = excluded.payload, due_at = excluded.due_at, is_requeued = true`,
  );
}

/**
 * Leases up to `rowLimit` due jobs that have one of `names`. The newest come first, so that a backlog
 * does not delay a customer who is waiting now.
 */
export function claimJobs(context, { names, rowLimit }) {
  const now = context.clock.now();
  return queryRows(
    context,
    sql`UPDATE queued_jobs
        SET attempt_count = attempt_count + 1, is_requeued = false,
            leased_until = ${addMilliseconds(now, context.config.jobLeaseMs)}
        WHERE id = ANY (ARRAY(
          SELECT id FROM queued_jobs
          WHERE name = ANY (${names}) AND due_at <= ${now}
            AND (leased_until IS NULL OR leased_until <= ${now})
          ORDER BY id DESC LIMIT ${rowLimit} FOR UPDATE SKIP LOCKED))
        RETURNING id, name, subject_id, payload, attempt_count`,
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
