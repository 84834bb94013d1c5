import { enqueueJob } from '../../../jobs/queue.js';
import { findUser } from '../../identity/users/service.js';
import { createTransferError } from './errors.js';
import { openTransferCase } from './escalation.js';
import { readPayoutStatus } from './payouts.js';
import { selectTransfer } from './repository.js';
import {
  assertNotHeld,
  completeTransfer,
  refundReturnedTransfer,
  refundTransfer,
} from './settlement.js';

export const WATCH_RESOLVED_PAYOUT_JOB = 'watch_resolved_payout';

const TRANSFER_STATUS_BY_PAYOUT_STATUS = { paid_out: 'paid_out', failed: 'refunded' };

/** Settles a processing transfer on an operator's finding. `transaction` has locked its sender. */
export async function resolvePayout(transaction, transfer, { outcome, reason }) {
  const { status } = transfer;
  if (status !== 'processing') throw createTransferError('transfer_not_processing', { status });

  // Recording that the provider has paid moves no held money.
  const isPaidByProvider = outcome === 'paid_out' && transfer.payoutAttemptCount > 0;
  if (!isPaidByProvider) await assertNotHeld(transaction, transfer);

  const { id, payoutAttemptCount } =
    outcome === 'paid_out'
      ? await completeTransfer(transaction, transfer)
      : await refundTransfer(transaction, transfer, reason);
  if (payoutAttemptCount > 0) {
    await enqueueJob(transaction, WATCH_RESOLVED_PAYOUT_JOB, { subjectId: id });
  }
}

/** Refunds a paid-out transfer that the provider has returned. `transaction` has locked its sender. */
export async function returnPayout(transaction, transfer, { reason }) {
  const { status, userId, toUserId } = transfer;
  if (status !== 'paid_out' || toUserId) {
    throw createTransferError('transfer_not_returnable', { status });
  }
  const sender = await findUser(transaction, userId);
  if (sender.closedAt) throw createTransferError('sender_closed');

  await refundReturnedTransfer(transaction, transfer, reason);
}

/** Waits for the provider's final status of a resolved payout, and opens a case if it differs. */
export async function watchResolvedPayout(context, transferId) {
  const transfer = await selectTransfer(context, transferId);
  const result = await readPayoutStatus(context, transfer);
  const confirmedStatus = TRANSFER_STATUS_BY_PAYOUT_STATUS[result.status];
  if (!confirmedStatus) return { isPending: true };

  if (confirmedStatus !== transfer.status) {
    const waitingSince = context.clock.now();
    await openTransferCase(context, 'contradicted_payout', {
      ...transfer,
      updatedAt: waitingSince,
    });
  }
  return { isPending: false };
}
