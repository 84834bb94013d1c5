import { executeStatement, sql } from '../db/sql.js';

const MAX_ATTEMPTS = 10;

/** Queues the task `taskName`. In a transaction, the job exists only once that commits. */
export function enqueueJob(context, taskName, payload) {
  return executeStatement(
    context,
    sql`SELECT FROM graphile_worker.add_job(
          ${taskName}, ${JSON.stringify(payload)}, max_attempts => ${MAX_ATTEMPTS})`,
  );
}
