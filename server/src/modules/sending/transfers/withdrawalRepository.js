import { executeStatement, queryRow, sql } from '../../../db/sql.js';

// A withdrawal is a transfer without a quote.

export function selectLatestUnrefundedWithdrawal(context, userId) {
  return queryRow(
    context,
    sql`SELECT recipient FROM transfers
        WHERE user_id = ${userId} AND quote_id IS NULL AND status <> 'refunded'
        ORDER BY sequence DESC LIMIT 1`,
  );
}

/** Returns a withdrawal to the account that has passed review and has not failed. */
export function selectReleasedWithdrawal(context, { userId, providerCode, accountNumber }) {
  return queryRow(
    context,
    sql`SELECT id FROM transfers
        WHERE user_id = ${userId} AND quote_id IS NULL AND status IN ('processing', 'paid_out')
          AND recipient ->> 'providerCode' = ${providerCode}
          AND recipient ->> 'accountNumber' = ${accountNumber}
        LIMIT 1`,
  );
}

export function updateAccountHolderName(context, { transferId, name }) {
  return executeStatement(
    context,
    sql`UPDATE transfers SET account_holder_name = ${name} WHERE id = ${transferId}`,
  );
}
