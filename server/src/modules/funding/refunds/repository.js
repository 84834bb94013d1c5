import { executeStatement, queryRow, queryRows, sql } from '../../../db/sql.js';

const SELECT_PENDING_REFUNDS = sql`
  SELECT refund.id, refund.sequence, refund.user_id, refund.amount_aud, fundings.processor_ref
  FROM card_refunds AS refund JOIN fundings ON fundings.id = refund.funding_id
  WHERE refund.status = 'pending'`;

/** Returns the user's newest credited funding without a pending or completed refund. */
export function selectRefundableFunding(context, userId) {
  return queryRow(
    context,
    sql`SELECT id, amount_aud FROM fundings
        WHERE user_id = ${userId} AND status = 'succeeded' AND NOT EXISTS (
          SELECT FROM card_refunds WHERE funding_id = fundings.id AND status <> 'failed')
        ORDER BY sequence DESC LIMIT 1`,
  );
}

export async function hasFailedRefund(context, userId) {
  const { exists } = await queryRow(
    context,
    sql`SELECT EXISTS (SELECT FROM card_refunds WHERE user_id = ${userId} AND status = 'failed')`,
  );
  return exists;
}

export function insertRefund(context, { userId, fundingId, amountAud }) {
  const now = context.clock.now();
  return queryRow(
    context,
    sql`INSERT INTO card_refunds (user_id, funding_id, amount_aud, created_at, updated_at)
        VALUES (${userId}, ${fundingId}, ${amountAud}, ${now}, ${now})
        RETURNING id, user_id, amount_aud, status`,
  );
}

export function selectPendingRefund(context, refundId) {
  return queryRow(context, sql`${SELECT_PENDING_REFUNDS} AND refund.id = ${refundId}`);
}

export function selectPendingRefunds(context, { afterSequence, rowLimit }) {
  return queryRows(
    context,
    sql`${SELECT_PENDING_REFUNDS} AND refund.sequence > ${afterSequence}
        ORDER BY refund.sequence
        LIMIT ${rowLimit}`,
  );
}

/** Returns false if the refund is no longer pending. */
export async function updatePendingRefund(context, { refundId, status }) {
  const rowCount = await executeStatement(
    context,
    sql`UPDATE card_refunds SET status = ${status}, updated_at = ${context.clock.now()}
        WHERE id = ${refundId} AND status = 'pending'`,
  );
  return rowCount === 1;
}
