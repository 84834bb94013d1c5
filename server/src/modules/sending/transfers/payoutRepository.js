import { queryRow, queryRows, sql } from '../../../db/sql.js';
import { TRANSFER_COLUMNS } from './repository.js';

/**
 * Counts a payout attempt and leases the transfer until `leasedUntil`. Returns it with its
 * `payoutAttemptCount`, or undefined if it is not processing or is already leased.
 */
export function claimPayout(context, { transferId, leasedUntil }) {
  return queryRow(
    context,
    sql`UPDATE transfers
        SET payout_attempt_count = payout_attempt_count + 1, payout_leased_until = ${leasedUntil}
        WHERE id = ${transferId} AND status = 'processing'
          AND (payout_leased_until IS NULL OR payout_leased_until <= ${context.clock.now()})
        RETURNING ${TRANSFER_COLUMNS}, payout_attempt_count`,
  );
}

/** Ends the lease of `claim` and returns the transfer, or undefined if a later claim replaced it. */
export function finishAttempt(context, claim, { payoutRef, collectionCode }) {
  return queryRow(
    context,
    sql`UPDATE transfers
        SET payout_leased_until = NULL,
            payout_ref = coalesce(${payoutRef}, payout_ref),
            collection_code = coalesce(${collectionCode}, collection_code)
        WHERE id = ${claim.id} AND payout_attempt_count = ${claim.payoutAttemptCount}
        RETURNING ${TRANSFER_COLUMNS}`,
  );
}

export function selectProcessingTransfers(context, { since, afterSequence, rowLimit }) {
  return queryRows(
    context,
    sql`SELECT id, sequence FROM transfers
        WHERE status = 'processing' AND updated_at >= ${since} AND sequence > ${afterSequence}
        ORDER BY sequence LIMIT ${rowLimit}`,
  );
}
