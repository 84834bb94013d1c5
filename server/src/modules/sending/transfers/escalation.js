import { withTransaction } from '../../../db/transaction.js';
import { closeCases, openCase } from '../../core/cases/service.js';
import { markOverduePayoutsEscalated, updateEscalation } from './payoutRepository.js';

const WAITING_CASE_TYPES = [
  'flagged_transfer',
  'stuck_payout',
  'refused_payout',
  'held_payout',
  'uncollected_cash',
];

export function openTransferCase(context, type, { id, userId, sendAud, updatedAt }) {
  const details = { amountAud: sendAud };
  return openCase(context, {
    type,
    subjectId: id,
    customerId: userId,
    details,
    createdAt: updatedAt,
  });
}

/** Closes the cases that waited for `transfer` to leave its previous status. */
export function closeTransferCases(context, transfer, resolution) {
  return closeCases(context, { types: WAITING_CASE_TYPES, subjectId: transfer.id, ...resolution });
}

/** Opens a case for each payout that has been processing for too long. */
export function escalateOverduePayouts(context) {
  return withTransaction(context, async (transaction) => {
    for (const transfer of await markOverduePayoutsEscalated(transaction)) {
      const type = transfer.collectionCode ? 'uncollected_cash' : 'stuck_payout';
      await openTransferCase(transaction, type, transfer);
    }
  });
}

/** Opens a case of `type` about a processing transfer, unless it already has one. */
export async function escalatePayout(transaction, { id }, type) {
  const transfer = await updateEscalation(transaction, id, true);
  if (transfer) await openTransferCase(transaction, type, transfer);
}

/** Closes the case of a transfer that is still processing, if that case has one of `types`. */
export async function deescalatePayout(
  transaction,
  { id, isEscalated },
  types,
  outcome = 'processing',
) {
  if (!isEscalated) return;
  const rowCount = await closeCases(transaction, { types, subjectId: id, outcome });
  if (rowCount > 0) await updateEscalation(transaction, id, false);
}
