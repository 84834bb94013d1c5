import { executeStatement, queryRow, queryRows, sql } from '../../../db/sql.js';
import { ASSETS } from '../../../utils/currencies.js';

const COLUMNS = sql`
  asset, aud, fetched_at, asset IN (SELECT asset FROM unconfirmed_prices) AS is_paused`;

export function selectPrices(context) {
  return queryRows(
    context,
    sql`SELECT ${COLUMNS} FROM prices ORDER BY array_position(${ASSETS}::text[], asset)`,
  );
}

export function selectPrice(context, asset) {
  return queryRow(context, sql`SELECT ${COLUMNS} FROM prices WHERE asset = ${asset}`);
}

/** Locks the prices of `assets` until the transaction ends, so that they change one at a time. */
export function lockPrices(context, assets) {
  return queryRows(
    context,
    sql`SELECT asset, aud FROM prices WHERE asset = ANY(${assets}) ORDER BY asset FOR UPDATE`,
  );
}

export function upsertPrices(context, prices) {
  return executeStatement(
    context,
    sql`INSERT INTO prices (asset, aud, fetched_at)
        SELECT asset, aud, "fetchedAt" FROM ${toPriceRows(prices)} ORDER BY asset
        ON CONFLICT (asset) DO UPDATE SET aud = excluded.aud, fetched_at = excluded.fetched_at`,
  );
}

/** Marks the stored price of `asset` as current. Returns it, or undefined if it has none. */
export function updateFetchedAt(context, asset) {
  return queryRow(
    context,
    sql`UPDATE prices SET fetched_at = ${context.clock.now()} WHERE asset = ${asset}
        RETURNING asset, aud, fetched_at`,
  );
}

export function insertHistory(context, prices) {
  return executeStatement(
    context,
    sql`INSERT INTO price_history (asset, interval_start, aud)
        SELECT asset, date_bin('15 minutes', "fetchedAt", 'epoch'), aud
        FROM ${toPriceRows(prices)} ORDER BY asset, "fetchedAt"
        ON CONFLICT DO NOTHING`,
  );
}

/** Returns the first price of every `stepMinutes` since the Date `since`, oldest first per asset. */
export function selectHistory(context, { assets, since, stepMinutes }) {
  return queryRows(
    context,
    sql`SELECT DISTINCT ON (asset, step_start) asset, aud, interval_start AS fetched_at
        FROM price_history,
             date_bin(make_interval(mins => ${stepMinutes}), interval_start, 'epoch') AS step_start
        WHERE asset = ANY(${assets}) AND interval_start BETWEEN ${since} AND ${context.clock.now()}
        ORDER BY asset, step_start, interval_start`,
  );
}

/** Returns `{ asset, firstMissingHour }` for each asset whose hourly history has a gap. */
export function selectHistoryGaps(context, { assets, since }) {
  return queryRows(
    context,
    sql`SELECT expected.asset, min(hour) AS first_missing_hour
        FROM unnest(${assets}::text[]) AS expected (asset),
             generate_series(date_bin('1 hour', ${since}::timestamptz, 'epoch') + '1 hour',
                             ${context.clock.now()}, '1 hour') AS hour
        WHERE NOT EXISTS (
          SELECT FROM price_history WHERE asset = expected.asset AND interval_start = hour)
        GROUP BY expected.asset`,
  );
}

export function deleteHistoryBefore(context, instant) {
  return executeStatement(
    context,
    sql`DELETE FROM price_history WHERE interval_start < ${instant}`,
  );
}

function toPriceRows(prices) {
  return sql`json_to_recordset(${JSON.stringify(prices)})
             AS price (asset text, aud numeric, "fetchedAt" timestamptz)`;
}
