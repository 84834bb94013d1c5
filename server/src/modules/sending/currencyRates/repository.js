import { executeStatement, queryRow, queryRows, sql } from '../../../db/sql.js';

const COLUMNS = sql`currency, mid_rate, date, unconfirmed_mid_rate, unconfirmed_date`;

export function selectRate(context, currency) {
  return queryRow(context, sql`SELECT ${COLUMNS} FROM currency_rates WHERE currency = ${currency}`);
}

/** Locks every rate until the transaction ends, so that refreshes and decisions run one at a time. */
export function lockRates(context) {
  return queryRows(
    context,
    sql`SELECT ${COLUMNS} FROM currency_rates ORDER BY currency FOR UPDATE`,
  );
}

/** Makes `midRate` the accepted rate of `currency`, which ends a pause. */
export function upsertRate(context, { currency, midRate, date }) {
  return executeStatement(
    context,
    sql`INSERT INTO currency_rates (currency, mid_rate, date)
        VALUES (${currency}, ${midRate}, ${date})
        ON CONFLICT (currency) DO UPDATE
        SET mid_rate = excluded.mid_rate, date = excluded.date,
            unconfirmed_mid_rate = NULL, unconfirmed_date = NULL`,
  );
}

export function updateUnconfirmedRate(context, { currency, midRate, date }) {
  return executeStatement(
    context,
    sql`UPDATE currency_rates SET unconfirmed_mid_rate = ${midRate}, unconfirmed_date = ${date}
        WHERE currency = ${currency}`,
  );
}
