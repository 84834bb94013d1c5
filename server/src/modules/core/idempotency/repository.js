import { pruneRows } from '../../../db/pruning.js';
import { executeStatement, queryRow, sql } from '../../../db/sql.js';

export function selectResult(context, { userId, key }) {
  return queryRow(
    context,
    sql`SELECT request_hash, status_code, body, is_cancelled FROM idempotency_keys
        WHERE user_id = ${userId} AND key = ${key}`,
  );
}

export function insertResult(context, { userId, key, requestHash, statusCode, body }) {
  return executeStatement(
    context,
    sql`INSERT INTO idempotency_keys (user_id, key, request_hash, status_code, body, created_at)
        VALUES (${userId}, ${key}, ${requestHash}, ${statusCode}, ${JSON.stringify(body)},
                ${context.clock.now()})`,
  );
}

/** Does nothing if `key` already has a result or is cancelled. */
export function insertCancellation(context, { userId, key }) {
  return executeStatement(
    context,
    sql`INSERT INTO idempotency_keys (user_id, key, is_cancelled, created_at)
        VALUES (${userId}, ${key}, true, ${context.clock.now()})
        ON CONFLICT DO NOTHING`,
  );
}

export function deleteResultsBefore(context, cutoffTime) {
  return pruneRows(
    context,
    sql`idempotency_keys`,
    sql`created_at < ${cutoffTime} AND NOT is_cancelled`,
  );
}
