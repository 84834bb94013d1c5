import { executeStatement, queryRows, sql } from '../../../db/sql.js';

export function selectUnconfirmedPrices(context) {
  return queryRows(
    context,
    sql`SELECT asset, aud, reading_count, next_reading_at FROM unconfirmed_prices`,
  );
}

export function upsertUnconfirmedPrice(context, { asset, aud, readingCount, nextReadingAt }) {
  return executeStatement(
    context,
    sql`INSERT INTO unconfirmed_prices (asset, aud, reading_count, next_reading_at)
        VALUES (${asset}, ${aud}, ${readingCount}, ${nextReadingAt})
        ON CONFLICT (asset) DO UPDATE
        SET aud = excluded.aud, reading_count = excluded.reading_count,
            next_reading_at = excluded.next_reading_at`,
  );
}

export function deleteUnconfirmedPrices(context, assets) {
  return executeStatement(
    context,
    sql`DELETE FROM unconfirmed_prices WHERE asset = ANY(${assets})`,
  );
}

export function selectPricesReplacedAfter(context, instant) {
  return queryRows(
    context,
    sql`SELECT aud FROM replaced_platform_prices WHERE replaced_at > ${instant}`,
  );
}

export function insertReplacedPrice(context, aud) {
  return executeStatement(
    context,
    sql`INSERT INTO replaced_platform_prices (aud, replaced_at)
        VALUES (${aud}, ${context.clock.now()})`,
  );
}

export function deletePricesReplacedUntil(context, instant) {
  return executeStatement(
    context,
    sql`DELETE FROM replaced_platform_prices WHERE replaced_at <= ${instant}`,
  );
}
