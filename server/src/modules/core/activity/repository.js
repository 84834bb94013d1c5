import { executeStatement, queryRows, sql } from '../../../db/sql.js';

const EVENT_COLUMNS = sql`
  type, direction, resource_id, status, amount, currency, counter_amount, counter_currency,
  counterparty_name, counterparty_country_code, value_aud, created_at`;

export function insertActivities(context, activities) {
  return executeStatement(
    context,
    sql`INSERT INTO activities (user_id, ${EVENT_COLUMNS})
        SELECT *, ${context.clock.now()}::timestamptz
        FROM json_to_recordset(${JSON.stringify(activities)}) AS activity (
          "userId" uuid, type text, direction text, "resourceId" uuid, status text,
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

export function selectActivities(context, { userId, type, beforeSequence, rowLimit }) {
  return queryRows(
    context,
    sql`SELECT id, sequence, ${EVENT_COLUMNS} FROM activities
        WHERE user_id = ${userId} AND sequence < ${beforeSequence}
          ${type ? sql`AND type = ${type}` : sql``}
        ORDER BY sequence DESC LIMIT ${rowLimit}`,
  );
}
