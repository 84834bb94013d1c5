import { executeStatement, queryRows, sql } from '../../../db/sql.js';

/** Returns `{ account, currency, amount }` for each platform account and currency with entries. */
export function selectPlatformBalances(context) {
  return queryRows(
    context,
    sql`SELECT account, currency, sum(amount) AS amount FROM platform_subtotals
        GROUP BY account, currency`,
  );
}

/**
 * Replaces the committed subtotals with one row per account and currency. It is one statement that
 * inserts only what it deleted, so no sum changes under a concurrent posting, read or merge.
 */
export function mergePlatformSubtotals(context) {
  return executeStatement(
    context,
    sql`WITH deleted AS (DELETE FROM platform_subtotals RETURNING account, currency, amount)
        INSERT INTO platform_subtotals (account, currency, amount)
        SELECT account, currency, sum(amount) FROM deleted GROUP BY account, currency`,
  );
}
