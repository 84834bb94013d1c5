import { executeStatement, queryRow, queryRows, sql } from '../../../db/sql.js';

export const EVENT_COLUMNS = sql`
  type, subtype, direction, resource_id, status, amount, currency, counter_amount, counter_currency,
  counterparty_name, counterparty_country_code, value_aud, created_at`;

export function insertActivities(context, activities) {
  return executeStatement(
    context,
    sql`INSERT INTO activities (user_id, reference, payment_reference, ${EVENT_COLUMNS})
        SELECT *, ${context.clock.now()}::timestamptz
        FROM json_to_recordset(${JSON.stringify(activities)}) AS activity (
          "userId" uuid, reference text, "paymentReference" text,
          type text, subtype text, direction text, "resourceId" uuid, status text,
          amount numeric, currency text, "counterAmount" numeric, "counterCurrency" text,
          "counterpartyName" text, "counterpartyCountryCode" text, "valueAud" numeric)`,
  );
}

export function updateActivityStatus(context, { resourceId, direction, status }) {
  const refundedAt = status === 'refunded' ? context.clock.now() : null;
  return executeStatement(
    context,
    sql`UPDATE activities SET status = ${status}, refunded_at = ${refundedAt}
        WHERE resource_id = ${resourceId} AND direction = ${direction}`,
  );
}

export function updateActivityAmount(context, { resourceId, amountAud }) {
  return executeStatement(
    context,
    sql`UPDATE activities SET amount = ${amountAud}, value_aud = ${amountAud}
        WHERE resource_id = ${resourceId}`,
  );
}

export function selectActivities(context, { userId, type, beforeSequence, rowLimit }) {
  return queryRows(
    context,
    sql`SELECT id, sequence, ${EVENT_COLUMNS} FROM activities
        WHERE user_id = ${userId} AND sequence < ${beforeSequence}
          ${type ? sql`AND type = ${type}` : sql``}
        ORDER BY sequence DESC LIMIT ${rowLimit}`,
  );
}

export function selectReceivedTransferActivities(context, { userId, beforeSequence, rowLimit }) {
  return queryRows(
    context,
    sql`SELECT resource_id, sequence FROM activities
        WHERE user_id = ${userId} AND type = 'transfer' AND direction = 'in'
          AND sequence < ${beforeSequence}
        ORDER BY sequence DESC LIMIT ${rowLimit}`,
  );
}

/** Chargebacks and corrections are omitted, since no event of one needs to have its whole amount. */
export function selectResourceActivities(context, { userId, resourceIds }) {
  return queryRows(
    context,
    sql`SELECT activity.* FROM unnest(${resourceIds}::uuid[]) AS resources (id), LATERAL (
          SELECT ${EVENT_COLUMNS} FROM activities
          WHERE resource_id = resources.id AND user_id = ${userId}
            AND type NOT IN ('chargeback', 'correction', 'repayment') LIMIT 1) AS activity`,
  );
}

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
export function selectEventsByTime(context, { userId, after, before, rowLimit }) {
  const selectEvents = (timeColumn, isRefund) => sql`
    SELECT ${timeColumn} AS occurred_at, sequence, ${isRefund} AS is_refund, type, direction,
           resource_id, status, amount, currency, counter_amount, counter_currency,
           counterparty_name, value_aud, subtype, reference
    FROM activities
    WHERE user_id = ${userId} AND ${timeColumn} < ${before}
      AND (${timeColumn}, sequence, ${isRefund})
        > (${after.occurredAt}, ${after.sequence}, ${after.isRefund})
    ORDER BY ${timeColumn}, sequence LIMIT ${rowLimit}`;

  return queryRows(
    context,
    sql`SELECT events.*,
               (occurred_at AT TIME ZONE 'Australia/Sydney')::date AS date,
               to_char(occurred_at AT TIME ZONE 'Australia/Sydney', 'HH24:MI:SS') AS time
        FROM ((${selectEvents(sql`created_at`, sql`false`)})
              UNION ALL (${selectEvents(sql`refunded_at`, sql`true`)})) AS events
        ORDER BY occurred_at, sequence, is_refund LIMIT ${rowLimit}`,
  );
}
