import { executeStatement, queryRow, queryRows, sql } from '../../../db/sql.js';

const COLUMNS = sql`
  id, reference, entry_reference, bank_reference, is_reversal, amount, currency, payer_name,
  payment_reference, status, review_reason, user_id, original_id, created_at, credited_at,
  reversed_at`;

/** Makes workers record one entry at a time, so that each sees what the others have recorded. */
export function lockImports(transaction) {
  return executeStatement(
    transaction,
    sql`SELECT pg_advisory_xact_lock(hashtext('bank_deposits'))`,
  );
}

/** Returns undefined if `reference` is in use. */
export function insertDeposit(context, deposit) {
  return queryRow(
    context,
    sql`INSERT INTO bank_deposits (reference, entry_reference, bank_reference, is_reversal, amount,
                                   currency, payer_name, payment_reference, status, review_reason,
                                   created_at)
        VALUES (${deposit.reference}, ${deposit.entryReference}, ${deposit.bankReference},
                ${deposit.isReversal}, ${deposit.amount}, ${deposit.currency}, ${deposit.payerName},
                ${deposit.paymentReference}, 'received', ${deposit.reviewReason},
                ${context.clock.now()})
        ON CONFLICT (reference) DO NOTHING
        RETURNING id`,
  );
}

/** Returns undefined unless the deposit's status was `fromStatus`. */
export function updateDepositStatus(context, { depositId, fromStatus, status, ...changes }) {
  const getTime = (eventStatus) => (status === eventStatus ? context.clock.now() : null);
  return queryRow(
    context,
    sql`UPDATE bank_deposits
        SET status = ${status}, user_id = coalesce(${changes.userId}, user_id),
            review_reason = coalesce(${changes.reviewReason}, review_reason),
            original_id = coalesce(${changes.originalId}, original_id),
            credited_at = coalesce(credited_at, ${getTime('credited')}),
            reversed_at = ${getTime('reversed')}
        WHERE id = ${depositId} AND status = ${fromStatus}
        RETURNING ${COLUMNS}`,
  );
}

export function selectDeposit(context, depositId) {
  return queryRow(context, sql`SELECT ${COLUMNS} FROM bank_deposits WHERE id = ${depositId}`);
}

export function selectReceivedDeposits(context) {
  return queryRows(
    context,
    sql`SELECT ${COLUMNS} FROM bank_deposits WHERE status = 'received' ORDER BY sequence`,
  );
}

/** Returns the deposits, or the reversals, whose entry or payment has one of `references`. */
export function selectDepositsByBankReference(context, { references, isReversal }) {
  return queryRows(
    context,
    sql`SELECT ${COLUMNS} FROM bank_deposits
        WHERE (entry_reference = ANY (${references}) OR bank_reference = ANY (${references}))
          AND is_reversal = ${isReversal} AND status <> 'superseded'
        ORDER BY sequence`,
  );
}

/** Omits a deposit that already has a reversal, whether that is undecided or absorbed. */
export function selectLatestCreditedDeposit(context, { userId, amount }) {
  return queryRow(
    context,
    sql`SELECT ${COLUMNS} FROM bank_deposits
        WHERE user_id = ${userId} AND amount = ${amount} AND status = 'credited'
          AND NOT EXISTS (
            SELECT FROM bank_deposits AS reversals
            WHERE reversals.original_id = bank_deposits.id
              AND reversals.status IN ('in_review', 'returned'))
        ORDER BY sequence DESC LIMIT 1`,
  );
}
