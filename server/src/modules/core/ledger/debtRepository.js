import { executeStatement, queryRow, queryRows, sql } from '../../../db/sql.js';

/** Returns `{ referenceId, amount }`, or undefined if the user owes nothing. */
export function selectDebt(context, userId) {
  return queryRow(
    context,
    sql`SELECT reference_id, amount FROM debts WHERE user_id = ${userId} AND amount > 0`,
  );
}

/** Returns `{ userId }` of each user who owes AUD and has some available. */
export function selectSolventDebtors(context) {
  return queryRows(
    context,
    sql`SELECT user_id FROM debts
        WHERE amount > 0 AND (
          SELECT amount > 0 FROM balances
          WHERE user_id = debts.user_id AND account = 'available' AND currency = 'AUD')`,
  );
}

export function increaseDebt(context, { userId, referenceId, amount }) {
  return executeStatement(
    context,
    sql`INSERT INTO debts (user_id, reference_id, amount) VALUES (${userId}, ${referenceId}, ${amount})
        ON CONFLICT (user_id) DO UPDATE
        SET reference_id = excluded.reference_id, amount = debts.amount + excluded.amount`,
  );
}

export function decreaseDebt(context, { userId, amount }) {
  return executeStatement(
    context,
    sql`UPDATE debts SET amount = amount - ${amount} WHERE user_id = ${userId}`,
  );
}
