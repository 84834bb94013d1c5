import { executeStatement, queryRow, queryRows, sql } from '../../../db/sql.js';

/** Returns `{ referenceType, referenceId, amount }`, or undefined if the user owes nothing. */
export function selectDebt(context, userId) {
  return queryRow(
    context,
    sql`SELECT reference_type, reference_id, amount FROM debts WHERE user_id = ${userId} AND amount > 0`,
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

/** `reviewAt` applies only if the user owed nothing. */
export function increaseDebt(context, { userId, referenceType, referenceId, amount, reviewAt }) {
  return executeStatement(
    context,
    sql`INSERT INTO debts (user_id, reference_type, reference_id, amount, review_at)
        VALUES (${userId}, ${referenceType}, ${referenceId}, ${amount}, ${reviewAt})
        ON CONFLICT (user_id) DO UPDATE
        SET reference_type = excluded.reference_type, reference_id = excluded.reference_id,
            amount = debts.amount + excluded.amount,
            review_at = CASE debts.amount WHEN 0 THEN excluded.review_at ELSE debts.review_at END`,
  );
}

export function decreaseDebt(context, { userId, amount }) {
  return executeStatement(
    context,
    sql`UPDATE debts SET amount = amount - ${amount} WHERE user_id = ${userId}`,
  );
}

/** Clears the review time of each debt that is due for review, and returns `{ userId, amount }`. */
export function claimDueDebts(context) {
  return queryRows(
    context,
    sql`UPDATE debts SET review_at = NULL
        WHERE user_id = ANY (ARRAY(
          SELECT user_id FROM debts WHERE amount > 0 AND review_at <= ${context.clock.now()}
          FOR UPDATE SKIP LOCKED))
        RETURNING user_id, amount`,
  );
}

export function updateReviewTime(context, { userId, reviewAt }) {
  return executeStatement(
    context,
    sql`UPDATE debts SET review_at = ${reviewAt} WHERE user_id = ${userId}`,
  );
}

export function insertWriteOff(context, { userId, amount }) {
  return queryRow(
    context,
    sql`INSERT INTO write_offs (user_id, amount, created_at)
        VALUES (${userId}, ${amount}, ${context.clock.now()}) RETURNING id`,
  );
}

/** Returns `{ id, remainingAmount }` of the user's write-offs since the Date `since`, oldest first. */
export function selectWriteOffs(context, { userId, since }) {
  return queryRows(
    context,
    sql`SELECT id, amount - recovered_amount AS remaining_amount FROM write_offs
        WHERE user_id = ${userId} AND created_at >= ${since} ORDER BY created_at`,
  );
}

export function increaseRecoveredAmount(context, { writeOffId, amount }) {
  return executeStatement(
    context,
    sql`UPDATE write_offs SET recovered_amount = recovered_amount + ${amount}
        WHERE id = ${writeOffId}`,
  );
}
