import { executeStatement, queryRow, queryRows, sql } from '../../../db/sql.js';

const COLUMNS = sql`currency, mid_rate, date, unconfirmed_mid_rate, unconfirmed_date`;

export function selectRate(context, currency) {
  return queryRow(context, sql`SELECT ${COLUMNS} FROM currency_rates WHERE currency = ${currency}`);
}

export function selectRates(context) {
  return queryRows(context, sql`SELECT ${COLUMNS} FROM currency_rates`);
}

/** Locks every rate until the transaction ends, so that refreshes and decisions run one at a time. */
export function lockRates(context) {
  return queryRows(
    context,
    sql`SELECT ${COLUMNS} FROM currency_rates ORDER BY currency FOR UPDATE`,
  );
}

/** Makes `midRate` the accepted rate of `currency`, which ends a pause, and adds it to the history. */
export function upsertRate(context, { currency, midRate, date }) {
  return executeStatement(
    context,
    sql`WITH point AS (
          INSERT INTO currency_rate_history (currency, mid_rate, date)
          VALUES (${currency}, ${midRate}, ${date})
          ON CONFLICT (currency, date) DO UPDATE SET mid_rate = excluded.mid_rate
        )
        INSERT INTO currency_rates (currency, mid_rate, date)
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

/** Adds the missing points before each accepted rate's date. A later one may be unconfirmed. */
export function insertPastRates(context, rates) {
  return executeStatement(
    context,
    sql`INSERT INTO currency_rate_history (currency, date, mid_rate)
        SELECT currency, past.date, past."midRate"
        FROM json_to_recordset(${JSON.stringify(rates)})
          AS past (currency text, date date, "midRate" numeric)
        JOIN currency_rates USING (currency)
        WHERE past.date < currency_rates.date
        ORDER BY currency, past.date
        ON CONFLICT DO NOTHING`,
  );
}

export function selectRateHistory(context, { currency, sinceDate }) {
  return queryRows(
    context,
    sql`SELECT date, mid_rate FROM currency_rate_history
        WHERE currency = ${currency} AND date >= ${sinceDate} ORDER BY date`,
  );
}
