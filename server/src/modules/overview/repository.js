import { executeStatement, queryRow, queryRows, sql } from '../../db/sql.js';

/** Returns `{ count, oldestAt }` for the pending KYC submissions of open accounts. */
export function selectKycQueueSummary(context) {
  return queryRow(
    context,
    sql`SELECT count(*), min(submitted_at) AS oldest_at
        FROM kyc_submissions JOIN users ON users.id = user_id
        WHERE status = 'pending' AND closed_at IS NULL`,
  );
}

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
