import { executeStatement, queryRow, queryRows, sql } from '../../../db/sql.js';

const COLUMNS = sql`id, user_id, funding_id, amount_aud, status, processor_response,
  created_at, updated_at`;

export function insertRefund(context, { userId, fundingId, amountAud }) {
  const now = context.clock.now();
  return queryRow(
    context,
    sql`INSERT INTO card_refunds (user_id, funding_id, amount_aud, created_at, updated_at)
        VALUES (${userId}, ${fundingId}, ${amountAud}, ${now}, ${now})
        RETURNING ${COLUMNS}`,
  );
}

export function selectRefund(context, refundId) {
  return queryRow(context, sql`SELECT ${COLUMNS} FROM card_refunds WHERE id = ${refundId}`);
}

/** Returns the user's refunds that have `status`, oldest first. */
export function selectRefunds(context, { userId, status }) {
  return queryRows(
    context,
    sql`SELECT ${COLUMNS} FROM card_refunds WHERE user_id = ${userId} AND status = ${status}
        ORDER BY sequence`,
  );
}

/** Returns `{ fundingId, status }` of each refund of `fundingIds`. */
export function selectFundingRefunds(context, fundingIds) {
  return queryRows(
    context,
    sql`SELECT funding_id, status FROM card_refunds WHERE funding_id = ANY (${fundingIds})`,
  );
}

/** Returns the hold of each pending refund. */
export function selectExpectedHolds(context) {
  return queryRows(
    context,
    sql`SELECT id AS reference_id, user_id, 'AUD' AS currency, amount_aud AS amount
        FROM card_refunds WHERE status = 'pending'`,
  );
}

export function updateRefundStatus(context, { refundId, status }) {
  return executeStatement(
    context,
    sql`UPDATE card_refunds SET status = ${status}, updated_at = ${context.clock.now()}
        WHERE id = ${refundId}`,
  );
}

export function updateProcessorResponse(context, refundId, result) {
  const response = JSON.stringify({ ...result, receivedAt: context.clock.now() });
  return executeStatement(
    context,
    sql`UPDATE card_refunds SET processor_response = ${response} WHERE id = ${refundId}`,
  );
}
