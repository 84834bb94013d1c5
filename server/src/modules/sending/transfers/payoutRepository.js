import { subHours } from 'date-fns/subHours';
import { subMinutes } from 'date-fns/subMinutes';
import { executeStatement, queryRow, queryRows, sql } from '../../../db/sql.js';
import { TRANSFER_COLUMNS } from './repository.js';

const STUCK_AFTER_MINUTES = 15;
const UNCOLLECTED_AFTER_DAYS = 30;

/** A transfer with a collection code is waiting for its recipient, so it has longer. */
export function getOverdueCondition({ clock }) {
  const stuckBefore = subMinutes(clock.now(), STUCK_AFTER_MINUTES);
  const uncollectedBefore = subHours(clock.now(), UNCOLLECTED_AFTER_DAYS * 24);
  return sql`(updated_at <= ${uncollectedBefore}
              OR collection_code IS NULL AND updated_at <= ${stuckBefore})`;
}

/** Returns the transfers that it marked. It skips one that is being settled. */
export function markOverduePayoutsEscalated(context) {
  return queryRows(
    context,
    sql`UPDATE transfers SET is_escalated = true
        WHERE id = ANY (ARRAY(
          SELECT id FROM transfers
          WHERE status = 'processing' AND NOT is_escalated AND ${getOverdueCondition(context)}
          FOR NO KEY UPDATE SKIP LOCKED))
        RETURNING ${TRANSFER_COLUMNS}`,
  );
}

/** Returns undefined unless the transfer is processing and `isEscalated` changes it. */
export function updateEscalation(context, transferId, isEscalated) {
  return queryRow(
    context,
    sql`UPDATE transfers SET is_escalated = ${isEscalated}
        WHERE id = ${transferId} AND status = 'processing' AND is_escalated <> ${isEscalated}
        RETURNING ${TRANSFER_COLUMNS}`,
  );
}

/** Counts a submission before it is sent. Returns undefined unless the transfer is processing. */
export function incrementAttemptCount(context, transferId) {
  return queryRow(
    context,
    sql`UPDATE transfers SET payout_attempt_count = payout_attempt_count + 1
        WHERE id = ${transferId} AND status = 'processing'
        RETURNING ${TRANSFER_COLUMNS}`,
  );
}

/** Takes back the count of a submission that was never sent, unless another has followed it. */
export function decrementAttemptCount(context, { id, payoutAttemptCount }) {
  return executeStatement(
    context,
    sql`UPDATE transfers SET payout_attempt_count = payout_attempt_count - 1
        WHERE id = ${id} AND payout_attempt_count = ${payoutAttemptCount}`,
  );
}

export function updateProviderResponse(context, transferId, { status, detail = null }) {
  const response = JSON.stringify({ status, detail, receivedAt: context.clock.now() });
  return executeStatement(
    context,
    sql`UPDATE transfers SET provider_response = ${response} WHERE id = ${transferId}`,
  );
}

export function updateCollectionCode(context, transferId, { collectionCode, agentNetwork }) {
  return executeStatement(
    context,
    sql`UPDATE transfers SET collection_code = ${collectionCode}, agent_network = ${agentNetwork}
        WHERE id = ${transferId}`,
  );
}

/**
 * Stores what the provider reported, and returns the transfer. Returns undefined if it has been
 * settled or submitted again since `transfer` was read.
 */
export function updatePayoutDetails(context, transfer, { payoutRef, failureCause }) {
  return queryRow(
    context,
    sql`UPDATE transfers
        SET payout_ref = coalesce(${payoutRef}, payout_ref), failure_cause = ${failureCause}
        WHERE id = ${transfer.id} AND status = 'processing'
          AND payout_attempt_count = ${transfer.payoutAttemptCount}
        RETURNING ${TRANSFER_COLUMNS}`,
  );
}
