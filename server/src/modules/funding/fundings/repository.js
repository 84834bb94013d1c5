import { executeStatement, queryRow, queryRows, sql } from '../../../db/sql.js';

const COLUMNS = sql`id, sequence, user_id, reference, amount_aud, status, stage, return_url,
  processor_ref, checkout_url, processor_response, failure_cause, failure_reason,
  is_resolved_by_staff, hold_id, repaid_aud, created_at, updated_at`;

/** Returns undefined if `reference` is in use. */
export function insertFunding(context, { userId, reference, amountAud, returnUrl, holdId }) {
  const now = context.clock.now();
  return queryRow(
    context,
    sql`INSERT INTO fundings (user_id, reference, amount_aud, return_url, hold_id, created_at,
                              updated_at)
        VALUES (${userId}, ${reference}, ${amountAud}, ${returnUrl}, ${holdId}, ${now}, ${now})
        ON CONFLICT (reference) DO NOTHING
        RETURNING ${COLUMNS}`,
  );
}

export function selectFunding(context, fundingId) {
  return queryRow(context, sql`SELECT ${COLUMNS} FROM fundings WHERE id = ${fundingId}`);
}

export function selectFundingByProcessorRef(context, processorRef) {
  return queryRow(
    context,
    sql`SELECT ${COLUMNS} FROM fundings WHERE processor_ref = ${processorRef}`,
  );
}

/** Returns the user's fundings that have `status`, oldest first. */
export function selectFundings(context, { userId, status }) {
  return queryRows(
    context,
    sql`SELECT ${COLUMNS} FROM fundings WHERE user_id = ${userId} AND status = ${status}
        ORDER BY sequence`,
  );
}

/** Returns a range of the user's credited fundings, newest first. */
export function selectCreditedFundings(context, { userId, beforeSequence, rowLimit }) {
  return queryRows(
    context,
    sql`SELECT ${COLUMNS} FROM fundings
        WHERE user_id = ${userId} AND status = 'succeeded' AND sequence < ${beforeSequence}
        ORDER BY sequence DESC LIMIT ${rowLimit}`,
  );
}

/** Returns `{ pendingCount, declinedCount }`, counting the declines after `windowStart`. */
export function selectAttemptCounts(context, { userId, windowStart }) {
  return queryRow(
    context,
    sql`SELECT (SELECT count(*) FROM fundings
                WHERE user_id = ${userId} AND status = 'pending') AS pending_count,
               (SELECT count(*) FROM fundings
                WHERE user_id = ${userId} AND failure_cause = 'declined'
                  AND updated_at > ${windowStart}) AS declined_count`,
  );
}

/** Returns `{ id, amountAud, createdAt }` of the user's declines, with the time of the decline. */
export function selectDeclineWindow(context, { userId }, { after, until, rowLimit }) {
  return queryRows(
    context,
    sql`SELECT id, amount_aud, updated_at AS created_at FROM fundings
        WHERE user_id = ${userId} AND failure_cause = 'declined'
          AND updated_at > ${after} AND updated_at <= ${until}
        ORDER BY updated_at DESC LIMIT ${rowLimit}`,
  );
}

/** Stores the first checkout of a pending funding, and ignores any later one. */
export function updateCheckout(context, { fundingId, processorRef, checkoutUrl }) {
  return executeStatement(
    context,
    sql`UPDATE fundings
        SET processor_ref = ${processorRef}, checkout_url = ${checkoutUrl}, stage = 'awaiting_payment'
        WHERE id = ${fundingId} AND status = 'pending' AND processor_ref IS NULL`,
  );
}

export function updateStage(context, { fundingId, stage }) {
  return executeStatement(
    context,
    sql`UPDATE fundings SET stage = ${stage} WHERE id = ${fundingId}`,
  );
}

export function updateProcessorResponse(context, fundingId, result) {
  const response = JSON.stringify({ ...result, receivedAt: context.clock.now() });
  return executeStatement(
    context,
    sql`UPDATE fundings SET processor_response = ${response} WHERE id = ${fundingId}`,
  );
}

/** Records an operator's decision, and the amount that it accepts. */
export function updateStaffResolution(context, { fundingId, amountAud }) {
  return queryRow(
    context,
    sql`UPDATE fundings SET is_resolved_by_staff = true, amount_aud = ${amountAud}
        WHERE id = ${fundingId} RETURNING ${COLUMNS}`,
  );
}

export function updateFundingStatus(context, { fundingId, status, failureCause, failureReason }) {
  return executeStatement(
    context,
    sql`UPDATE fundings
        SET status = ${status}, failure_cause = ${failureCause}, failure_reason = ${failureReason},
            updated_at = ${context.clock.now()}
        WHERE id = ${fundingId}`,
  );
}

export function updateRepaidAmount(context, { fundingId, repaidAud }) {
  return executeStatement(
    context,
    sql`UPDATE fundings SET repaid_aud = ${repaidAud} WHERE id = ${fundingId}`,
  );
}
