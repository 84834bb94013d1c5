import { executeStatement, queryRow, queryRows, sql } from '../../../db/sql.js';

const COLUMNS = sql`id, sequence, user_id, amount_aud, status, return_url, processor_ref,
  checkout_url, failure_reason, created_at, updated_at`;

export function insertFunding(context, { userId, amountAud, returnUrl }) {
  const now = context.clock.now();
  return queryRow(
    context,
    sql`INSERT INTO fundings (user_id, amount_aud, return_url, created_at, updated_at)
        VALUES (${userId}, ${amountAud}, ${returnUrl}, ${now}, ${now})
        RETURNING ${COLUMNS}`,
  );
}

export function selectFunding(context, fundingId) {
  return queryRow(context, sql`SELECT ${COLUMNS} FROM fundings WHERE id = ${fundingId}`);
}

/** Returns the user's fundings that have `status`, oldest first. */
export function selectFundings(context, { userId, status }) {
  return queryRows(
    context,
    sql`SELECT ${COLUMNS} FROM fundings WHERE user_id = ${userId} AND status = ${status}
        ORDER BY sequence`,
  );
}

export function updateCheckout(context, { fundingId, processorRef, checkoutUrl }) {
  return queryRow(
    context,
    sql`UPDATE fundings SET processor_ref = ${processorRef}, checkout_url = ${checkoutUrl}
        WHERE id = ${fundingId} RETURNING ${COLUMNS}`,
  );
}

export function updateFundingStatus(context, { fundingId, status, failureReason }) {
  return executeStatement(
    context,
    sql`UPDATE fundings
        SET status = ${status}, failure_reason = ${failureReason},
            updated_at = ${context.clock.now()}
        WHERE id = ${fundingId}`,
  );
}
