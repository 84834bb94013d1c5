import { executeStatement, queryRow, queryRows, sql } from '../../../db/sql.js';
import { WALLET_CURRENCIES } from '../../../utils/currencies.js';

/** Creates every balance row of a new user, so that a posting only ever updates them. */
export function insertBalances(context, userId) {
  return executeStatement(
    context,
    sql`INSERT INTO balances (user_id, account, currency)
        SELECT ${userId}, account, currency
        FROM unnest(ARRAY['available', 'locked', 'vault']) AS account,
             unnest(${WALLET_CURRENCIES}::text[]) AS currency`,
  );
}

/** Returns `{ id, account, currency, amount }` for each account and currency of the user. */
export function selectBalances(context, userId) {
  return queryRows(
    context,
    sql`SELECT id, account, currency, amount FROM balances WHERE user_id = ${userId}`,
  );
}

/** Returns the balance of the customer account `account` in `currency`. */
export async function getBalance(context, account, currency) {
  const { amount } = await queryRow(
    context,
    sql`SELECT amount FROM balances
        WHERE user_id = ${account.userId} AND account = ${account.name} AND currency = ${currency}`,
  );
  return amount;
}

/**
 * Inserts `entries` and adds them to their customer balances. Those rows exist, so the second insert
 * always conflicts. It replaces UPDATE with a join, whose cached plan can scan all of `balances`.
 */
export function insertEntries(context, entries) {
  const getColumn = (key) => entries.map((entry) => entry[key]);
  return executeStatement(
    context,
    sql`WITH entries AS (
          INSERT INTO ledger_entries
            (posting_id, type, reference_id, user_id, account, currency, amount, created_at)
          SELECT *, ${context.clock.now()}::timestamptz FROM unnest(
            ${getColumn('postingId')}::uuid[], ${getColumn('type')}::text[],
            ${getColumn('referenceId')}::uuid[], ${getColumn('userId')}::uuid[],
            ${getColumn('account')}::text[], ${getColumn('currency')}::text[],
            ${getColumn('amount')}::numeric[])
          RETURNING user_id, account, currency, amount
        )
        INSERT INTO balances (user_id, account, currency)
        SELECT DISTINCT user_id, account, currency FROM entries WHERE user_id IS NOT NULL
        ON CONFLICT (user_id, account, currency) DO UPDATE SET amount = balances.amount + (
          SELECT sum(entries.amount) FROM entries
          WHERE (entries.user_id, entries.account, entries.currency)
              = (balances.user_id, balances.account, balances.currency))`,
  );
}

export function insertHold(context, { referenceId, userId, currency, amount }) {
  return executeStatement(
    context,
    sql`INSERT INTO holds (reference_id, user_id, currency, amount, created_at)
        VALUES (${referenceId}, ${userId}, ${currency}, ${amount}, ${context.clock.now()})`,
  );
}

export function upsertHold(context, { referenceId, userId, currency, amount }) {
  return executeStatement(
    context,
    sql`INSERT INTO holds (reference_id, user_id, currency, amount, created_at)
        VALUES (${referenceId}, ${userId}, ${currency}, ${amount}, ${context.clock.now()})
        ON CONFLICT (reference_id) DO UPDATE SET amount = holds.amount + excluded.amount`,
  );
}

export function selectHold(context, referenceId) {
  return queryRow(context, sql`SELECT amount FROM holds WHERE reference_id = ${referenceId}`);
}

/** Returns `{ referenceId, currency, amount }` of each open hold of the user. */
export function selectHolds(context, userId) {
  return queryRows(
    context,
    sql`SELECT reference_id, currency, amount FROM holds WHERE user_id = ${userId}`,
  );
}

/** Returns the deleted hold, or undefined if there was none. */
export function deleteHold(context, referenceId) {
  return queryRow(
    context,
    sql`DELETE FROM holds WHERE reference_id = ${referenceId} RETURNING user_id, currency, amount`,
  );
}

/** Returns `{ userId, currency, amount }` for each currency in the `account` of each of `userIds`. */
export function selectAccountBalances(context, { userIds, account }) {
  return queryRows(
    context,
    sql`SELECT user_id, currency, amount FROM balances
        WHERE user_id = ANY (${userIds}) AND account = ${account}`,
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
 * Returns `{ account, currency, debit, credit, closingBalance }` of each platform account on the
 * Sydney `date`. It works back from the current balances, so it reads no earlier date.
 */
export function selectPlatformDay(context, date) {
  return queryRows(
    context,
    sql`SELECT account, currency,
               coalesce(sum(debit) FILTER (WHERE date = ${date}), 0) AS debit,
               coalesce(sum(credit) FILTER (WHERE date = ${date}), 0) AS credit,
               sum(amount) - coalesce(sum(credit - debit) FILTER (WHERE date > ${date}), 0)
                 AS closing_balance
        FROM (SELECT date, account, currency, debit, credit, 0 AS amount
              FROM platform_daily_totals WHERE date >= ${date}
              UNION ALL
              SELECT date, account, currency, greatest(-amount, 0), greatest(amount, 0), amount
              FROM platform_subtotals) AS totals
        GROUP BY account, currency`,
  );
}

/**
 * Replaces the committed subtotals with one row per account and currency, and adds the new ones to
 * the daily totals. It is one statement that inserts only what it deleted, so no sum changes under a
 * concurrent posting, read or merge.
 */
export function mergePlatformSubtotals(context) {
  return executeStatement(
    context,
    sql`WITH deleted AS (DELETE FROM platform_subtotals RETURNING account, currency, amount, date),
        daily AS (
          INSERT INTO platform_daily_totals AS totals (date, account, currency, debit, credit)
          SELECT date, account, currency, sum(greatest(-amount, 0)), sum(greatest(amount, 0))
          FROM deleted WHERE date IS NOT NULL GROUP BY 1, 2, 3 ORDER BY 1, 2, 3
          ON CONFLICT (date, account, currency) DO UPDATE
          SET debit = totals.debit + excluded.debit, credit = totals.credit + excluded.credit)
        INSERT INTO platform_subtotals (account, currency, amount)
        SELECT account, currency, sum(amount) FROM deleted GROUP BY account, currency`,
  );
}
