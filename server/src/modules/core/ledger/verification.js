import { queryRows, sql } from '../../../db/sql.js';

// Each check is one statement, so it sees one snapshot and can run while the API takes traffic.

const UNBALANCED_POSTINGS = sql`
  SELECT posting_id, currency, 0::numeric AS expected, sum(amount) AS actual
  FROM ledger_entries GROUP BY posting_id, currency HAVING sum(amount) <> 0`;

const BALANCES_THAT_DIFFER_FROM_ENTRIES = sql`
  SELECT user_id, account, currency,
         coalesce(entries.amount, 0) AS expected, coalesce(balances.amount, 0) AS actual
  FROM balances
  FULL JOIN (
    SELECT user_id, account, currency, sum(amount) AS amount
    FROM ledger_entries WHERE user_id IS NOT NULL GROUP BY user_id, account, currency
  ) AS entries USING (user_id, account, currency)
  WHERE coalesce(entries.amount, 0) <> coalesce(balances.amount, 0)`;

const PLATFORM_TOTALS_THAT_DIFFER_FROM_ENTRIES = sql`
  SELECT account, currency, sum(expected) AS expected, sum(actual) AS actual
  FROM (
    SELECT account, currency, amount AS expected, 0 AS actual
    FROM ledger_entries WHERE user_id IS NULL
    UNION ALL
    SELECT account, currency, 0, amount FROM platform_subtotals
  ) AS amounts
  GROUP BY account, currency HAVING sum(expected) <> sum(actual)`;

const LOCKED_BALANCES_THAT_DIFFER_FROM_HOLDS = sql`
  SELECT user_id, currency, coalesce(held.amount, 0) AS expected, balances.amount AS actual
  FROM balances
  LEFT JOIN (
    SELECT user_id, currency, sum(amount) AS amount FROM holds GROUP BY user_id, currency
  ) AS held USING (user_id, currency)
  WHERE account = 'locked' AND coalesce(held.amount, 0) <> balances.amount`;

const DEBTS_THAT_DIFFER_FROM_ENTRIES = sql`
  SELECT expected, actual
  FROM (SELECT coalesce(-sum(amount), 0) AS expected FROM ledger_entries
        WHERE user_id IS NULL AND account = 'receivable') AS entries,
       (SELECT coalesce(sum(amount), 0) AS actual FROM debts) AS owed
  WHERE expected <> actual`;

const CHECKS = {
  posting_sum: UNBALANCED_POSTINGS,
  balance: BALANCES_THAT_DIFFER_FROM_ENTRIES,
  platform_total: PLATFORM_TOTALS_THAT_DIFFER_FROM_ENTRIES,
  locked_funds: LOCKED_BALANCES_THAT_DIFFER_FROM_HOLDS,
  debt_total: DEBTS_THAT_DIFFER_FROM_ENTRIES,
};

/** Returns `{ check, expected, actual }` and the identifying columns of each incorrect total. */
export async function findTotalDifferences(context) {
  const differences = [];
  for (const [check, statement] of Object.entries(CHECKS)) {
    for (const row of await queryRows(context, statement)) differences.push({ check, ...row });
  }
  return differences;
}

export function listAllHolds(context) {
  return queryRows(context, sql`SELECT reference_id, user_id, currency, amount FROM holds`);
}
