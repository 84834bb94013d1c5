import { executeStatement, queryRow, queryRows, sql } from '../../../db/sql.js';

const COLUMNS = sql`id, user_id, funding_id, dispute_ref, amount_aud, status, reason, created_at,
  updated_at`;

export function insertChargeback(
  context,
  { userId, fundingId, disputeRef, amountAud, status, reason },
) {
  const now = context.clock.now();
  return queryRow(
    context,
    sql`INSERT INTO chargebacks
          (user_id, funding_id, dispute_ref, amount_aud, status, reason, created_at, updated_at)
        VALUES (${userId}, ${fundingId}, ${disputeRef}, ${amountAud}, ${status}, ${reason}, ${now},
                ${now})
        RETURNING ${COLUMNS}`,
  );
}

export function selectChargeback(context, chargebackId) {
  return queryRow(context, sql`SELECT ${COLUMNS} FROM chargebacks WHERE id = ${chargebackId}`);
}

export function selectChargebacksByDispute(context, disputeRefs) {
  return queryRows(
    context,
    sql`SELECT ${COLUMNS} FROM chargebacks WHERE dispute_ref = ANY (${disputeRefs})`,
  );
}

/** Returns the user's open and lost chargebacks, oldest first. */
export function selectActiveChargebacks(context, userId) {
  return queryRows(
    context,
    sql`SELECT ${COLUMNS} FROM chargebacks WHERE user_id = ${userId} AND status <> 'won'
        ORDER BY sequence`,
  );
}

export function updateChargebackStatus(context, { chargebackId, status }) {
  return executeStatement(
    context,
    sql`UPDATE chargebacks SET status = ${status}, updated_at = ${context.clock.now()}
        WHERE id = ${chargebackId}`,
  );
}
