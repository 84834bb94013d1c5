import { queryRow, queryRows, sql } from '../../../db/sql.js';

export function selectFirstActivity(context, userId) {
  return queryRow(
    context,
    sql`SELECT created_at FROM activities WHERE user_id = ${userId} ORDER BY created_at LIMIT 1`,
  );
}

/**
 * Returns the events that follow the event `after` and precede the Date `before`, oldest first. A
 * refunded transfer is two events: one when it was sent, and one with `isRefund` when it came back.
 */
export function selectStatementEvents(context, { userId, after, before, rowLimit }) {
  const selectEvents = (timeColumn, isRefund) => sql`
    SELECT ${timeColumn} AS occurred_at, sequence, ${isRefund} AS is_refund, type, direction,
           resource_id, status, amount, currency, counter_amount, counter_currency,
           counterparty_name, value_aud
    FROM activities
    WHERE user_id = ${userId} AND ${timeColumn} < ${before}
      AND (${timeColumn}, sequence, ${isRefund})
        > (${after.occurredAt}, ${after.sequence}, ${after.isRefund})
    ORDER BY ${timeColumn}, sequence LIMIT ${rowLimit}`;

  // The lateral join's LIMIT keeps it an index lookup, instead of a table scan for each batch.
  return queryRows(
    context,
    sql`SELECT events.*, reference, fee_aud,
               (occurred_at AT TIME ZONE 'Australia/Sydney')::date AS date,
               to_char(occurred_at AT TIME ZONE 'Australia/Sydney', 'HH24:MI:SS') AS time
        FROM ((${selectEvents(sql`created_at`, sql`false`)})
              UNION ALL (${selectEvents(sql`refunded_at`, sql`true`)})) AS events
        LEFT JOIN LATERAL (
          SELECT reference, CASE WHEN direction = 'out' THEN fee_aud END AS fee_aud
          FROM transfers WHERE type = 'transfer' AND id = resource_id LIMIT 1) AS transfer ON true
        ORDER BY occurred_at, sequence, is_refund LIMIT ${rowLimit}`,
  );
}
