import { pruneRows } from '../../../db/pruning.js';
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

/** Returns the highest and lowest price of `asset` since the Date `since`, with its current one. */
export function selectPriceExtremes(context, { asset, since }) {
  return queryRow(
    context,
    sql`SELECT max(aud) AS high_aud, min(aud) AS low_aud FROM (
          SELECT aud FROM prices WHERE asset = ${asset}
          UNION ALL SELECT aud FROM price_history
          WHERE asset = ${asset} AND interval_start BETWEEN ${since} AND ${context.clock.now()}
        ) AS points`,
  );
}

/** Returns `{ asset, time, aud }` for those of the Dates `times` at which a price is stored. */
export function selectPricesAt(context, { assets, times }) {
  return queryRows(
    context,
    sql`SELECT asset, interval_start AS time, aud FROM price_history
        WHERE asset = ANY(${assets}) AND interval_start = ANY(${times}::timestamptz[])`,
  );
}

/** Returns `{ asset, firstMissingTime }` for each asset that lacks a price every `stepHours`. */
export function selectHistoryGaps(context, { assets, since, stepHours }) {
  return queryRows(
    context,
    sql`SELECT expected.asset, min(time) AS first_missing_time
        FROM unnest(${assets}::text[]) AS expected (asset),
             make_interval(hours => ${stepHours}) AS step,
             generate_series(date_bin(step, ${since}::timestamptz, 'epoch') + step,
                             ${context.clock.now()}, step) AS time
        WHERE NOT EXISTS (
          SELECT FROM price_history WHERE asset = expected.asset AND interval_start = time)
        GROUP BY expected.asset`,
  );
}

/** Deletes the prices before the Date `instant`, except the first of each UTC day. */
export function deleteIntradayHistoryBefore(context, instant) {
  const condition = sql`
    interval_start < ${instant} AND interval_start > (
      SELECT min(interval_start) FROM price_history
      WHERE asset = later.asset
        AND interval_start >= date_bin('1 day', later.interval_start, 'epoch'))`;
  return pruneRows(context, sql`price_history AS later`, condition);
}

function toPriceRows(prices) {
  return sql`json_to_recordset(${JSON.stringify(prices)})
             AS price (asset text, aud numeric, "fetchedAt" timestamptz)`;
}
