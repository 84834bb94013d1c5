import { queryRow, sql } from '../../../db/sql.js';
import { TRANSFER_COLUMNS } from './repository.js';

/** Counts a submission before it is sent. Returns undefined unless the transfer is processing. */
export function incrementAttemptCount(context, transferId) {
  return queryRow(
    context,
    sql`UPDATE transfers SET payout_attempt_count = payout_attempt_count + 1
        WHERE id = ${transferId} AND status = 'processing'
        RETURNING ${TRANSFER_COLUMNS}`,
  );
}

/**
 * Stores what the provider reported, and returns the transfer. Returns undefined if it has been
 * settled or submitted again since `transfer` was read.
 */
export function updatePayoutDetails(context, transfer, { payoutRef, collectionCode }) {
  return queryRow(
    context,
    sql`UPDATE transfers
        SET payout_ref = coalesce(${payoutRef}, payout_ref),
            collection_code = coalesce(${collectionCode}, collection_code)
        WHERE id = ${transfer.id} AND status = 'processing'
          AND payout_attempt_count = ${transfer.payoutAttemptCount}
        RETURNING ${TRANSFER_COLUMNS}`,
  );
}
