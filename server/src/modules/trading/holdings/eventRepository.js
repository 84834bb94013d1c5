import { executeStatement, queryRow, queryRows, sql } from '../../../db/sql.js';
import { ASSETS } from '../../../utils/currencies.js';

const EVENT_COLUMNS = sql`
  sequence, asset, type, resource_id, amount, value_aud, occurred_at,
  (occurred_at AT TIME ZONE 'Australia/Sydney')::date AS date`;
const ASSET_ROWS = sql`unnest(${ASSETS}::text[]) AS assets (asset)`;

/**
 * Each of `events` is `{ userId, asset, type, resourceId, amount, valueAud }`, and the `amount` of a
 * disposal is negative. The caller holds the users' locks. A trigger sets the running totals.
 */
export function insertEvents(context, events) {
  return executeStatement(
    context,
    sql`INSERT INTO holding_events (user_id, asset, type, resource_id, amount, value_aud, occurred_at)
        SELECT *, ${context.clock.now()}::timestamptz
        FROM json_to_recordset(${JSON.stringify(events)}) AS event (
          "userId" uuid, asset text, type text, "resourceId" uuid, amount numeric, "valueAud" numeric)
        WHERE amount <> 0`,
  );
}

/** Returns the current totals of each asset in which the user has an event. */
export function selectTotals(context, userId) {
  return queryRows(
    context,
    sql`SELECT latest.* FROM ${ASSET_ROWS}, LATERAL (
          SELECT asset, net_amount, purchases_aud, sales_aud, interest_aud, realised_gain_aud,
                 acquired_amount - matched_amount AS open_amount,
                 acquired_cost_aud - matched_cost_aud AS cost_aud
          FROM holding_events WHERE user_id = ${userId} AND asset = assets.asset
          ORDER BY sequence DESC LIMIT 1) AS latest`,
  );
}

/** Returns the totals of `assets` just before each of the Dates `times`, where there are any. */
export function selectTotalsBefore(context, { userId, assets, times }) {
  return queryRows(
    context,
    sql`SELECT time, latest.*
        FROM unnest(${assets}::text[]) AS assets (asset), unnest(${times}::timestamptz[]) AS time,
        LATERAL (
          SELECT asset, net_amount, purchases_aud, sales_aud FROM holding_events
          WHERE user_id = ${userId} AND asset = assets.asset AND occurred_at < time
          ORDER BY occurred_at DESC, sequence DESC LIMIT 1) AS latest`,
  );
}

/** Returns the Date of the user's first event, or null. */
export async function selectFirstEventTime(context, userId) {
  const { occurredAt } = await queryRow(
    context,
    sql`SELECT min(occurred_at) AS occurred_at FROM ${ASSET_ROWS}, LATERAL (
          SELECT occurred_at FROM holding_events WHERE user_id = ${userId} AND asset = assets.asset
          ORDER BY occurred_at LIMIT 1) AS first`,
  );
  return occurredAt;
}

/** Returns the events from the Date `since` to just before the Date `before`, oldest first. */
export function selectEvents(context, { userId, since, before }) {
  return queryRows(
    context,
    sql`SELECT ${EVENT_COLUMNS}, previous_matched_amount, matched_amount FROM holding_events
        WHERE user_id = ${userId} AND asset = ANY(${ASSETS})
          AND occurred_at >= ${since} AND occurred_at < ${before}
        ORDER BY sequence`,
  );
}

/** Returns the acquisitions that hold the units from `startAmount` to `endAmount`, oldest first. */
export function selectAcquisitions(context, { userId, asset, startAmount, endAmount }) {
  return queryRows(
    context,
    sql`SELECT ${EVENT_COLUMNS}, acquired_amount FROM holding_events
        WHERE user_id = ${userId} AND asset = ${asset} AND amount > 0
          AND acquired_amount > ${startAmount} AND acquired_amount - amount < ${endAmount}
        ORDER BY acquired_amount`,
  );
}
