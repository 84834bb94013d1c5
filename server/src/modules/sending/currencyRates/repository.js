import { executeStatement, queryRow, sql } from '../../../db/sql.js';

export function upsertRates(context, rates) {
  return executeStatement(
    context,
    sql`INSERT INTO currency_rates (currency, mid_rate, date)
        SELECT * FROM json_to_recordset(${JSON.stringify(rates)})
          AS rate (currency text, "midRate" numeric, date date)
        ORDER BY currency
        ON CONFLICT (currency) DO UPDATE SET mid_rate = excluded.mid_rate, date = excluded.date`,
  );
}

export function selectRate(context, { currency, earliestDate }) {
  return queryRow(
    context,
    sql`SELECT mid_rate FROM currency_rates
        WHERE currency = ${currency} AND date >= ${earliestDate}`,
  );
}
