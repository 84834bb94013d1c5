import { enqueueJob, enqueueJobs } from '../../../jobs/queue.js';
import { updateActivityStatus } from '../../core/activity/service.js';
import { getAvailableAccount, PLATFORM_ACCOUNTS } from '../../core/ledger/accounts.js';
import { releaseHold, releaseHoldIfOpen, settleHold } from '../../core/ledger/holds.js';
import { postToLedger } from '../../core/ledger/postings.js';
import { recordNotifications } from '../../core/notifications/service.js';
import { isHeldForSanctions } from '../../identity/sanctions/service.js';
import { findUser } from '../../identity/users/service.js';
import { canReceiveMoney } from '../payees/service.js';
import { recordReceivedActivity } from './activities.js';
import { createTransferError } from './errors.js';
import { closeTransferCases, deescalatePayout, openTransferCase } from './escalation.js';
import { transferLifecycle } from './lifecycle.js';
import { updateTransferStatus } from './repository.js';
import { formatEmailDetails } from './responses.js';

// Each status change runs in a transaction that has locked the sender and any payee, and returns the
// transfer in its new status.

export const ADVANCE_PAYOUT_JOB = 'advance_payout';
export const MONITOR_TRANSFER_JOB = 'monitor_transfer';
export const PAYEE_CLOSED_REASON = 'The payee closed their account';

const WITHDRAWAL_NOTIFICATION_TYPES = {
  transfer_paid_out: 'withdrawal_paid_out',
  transfer_refunded: 'withdrawal_refunded',
};

/** Dispatches a newly paid transfer if it is `processing`, and otherwise opens its review case. */
export async function routeTransfer(context, transfer) {
  const isFlagged = transfer.status === 'flagged';
  const payoutJobs = isFlagged || transfer.toUserId ? [] : [ADVANCE_PAYOUT_JOB];
  await enqueueJobs(context, [MONITOR_TRANSFER_JOB, ...payoutJobs], { subjectId: transfer.id });

  if (isFlagged) await openTransferCase(context, 'flagged_transfer', transfer);
  else if (transfer.toUserId) return payToWallet(context, transfer);
  return transfer;
}

/** Continues a created transfer whose hold now has the whole amount. */
export async function continueTransfer(context, transfer, flagReason) {
  const statuses = [flagReason ? 'flagged' : 'processing'];
  return routeTransfer(context, await changeStatus(context, transfer, statuses, { flagReason }));
}

/** Ends a created transfer as `status`, and returns whatever it holds to the wallet. */
export async function endUnpaidTransfer(context, transfer, status, failureReason) {
  await releaseHoldIfOpen(context, { type: 'transfer_released', referenceId: transfer.id });
  return changeStatus(context, transfer, [status], { failureReason });
}

/** Takes a processing transfer that was never submitted back to review. */
export async function flagTransfer(context, transfer, flagReason) {
  await deescalatePayout(
    context,
    transfer,
    ['stuck_payout', 'held_payout', 'refused_payout'],
    'flagged',
  );
  const flaggedTransfer = await changeStatus(context, transfer, ['flagged'], { flagReason });
  await openTransferCase(context, 'flagged_transfer', flaggedTransfer);
  return flaggedTransfer;
}

export async function releaseFlaggedTransfer(context, transfer) {
  await assertNotHeld(context, transfer);
  const releasedTransfer = await changeStatus(context, transfer, ['processing']);
  if (transfer.toUserId) return payToWallet(context, releasedTransfer);

  await enqueueJob(context, ADVANCE_PAYOUT_JOB, { subjectId: transfer.id });
  return releasedTransfer;
}

export async function completeTransfer(context, transfer) {
  const { id, toUserId, sendAud, feeAud } = transfer;
  const payeeAccount = toUserId ? getAvailableAccount(toUserId) : PLATFORM_ACCOUNTS.payout;
  const payments = [
    { to: payeeAccount, amount: sendAud.minus(feeAud) },
    { to: PLATFORM_ACCOUNTS.fees, amount: feeAud },
  ];

  await settleHold(context, { type: 'transfer_paid_out', referenceId: id, payments });
  await notifyUser(context, transfer.userId, 'transfer_paid_out', transfer);
  return changeStatus(context, transfer, ['paid_out']);
}

/** Returns the whole amount, fee included. Unless cancelled, a processing one is first recorded as failed. */
export async function refundTransfer(context, transfer, failureReason) {
  // A payout that fails at the provider comes back regardless, to a wallet that can be frozen.
  if (transfer.payoutAttemptCount === 0) await assertNotHeld(context, transfer);

  await releaseHold(context, { type: 'transfer_refunded', referenceId: transfer.id });
  await notifyUser(context, transfer.userId, 'transfer_refunded', transfer);

  const hasFailed = transfer.status === 'processing' && !transfer.isCancelled;
  const statuses = hasFailed ? ['failed', 'refunded'] : ['refunded'];
  return changeStatus(context, transfer, statuses, { failureReason });
}

/** Reverses the posting of a paid-out transfer whose money has come back, fee included. */
export async function refundReturnedTransfer(context, transfer, failureReason) {
  const { id, userId, sendAud, feeAud } = transfer;
  const to = getAvailableAccount(userId);
  const movements = [
    { from: PLATFORM_ACCOUNTS.payout, to, currency: 'AUD', amount: sendAud.minus(feeAud) },
    { from: PLATFORM_ACCOUNTS.fees, to, currency: 'AUD', amount: feeAud },
  ];

  await postToLedger(context, [{ type: 'transfer_returned', referenceId: id, movements }]);
  await notifyUser(context, userId, 'transfer_refunded', transfer);
  return changeStatus(context, transfer, ['failed', 'refunded'], { failureReason });
}

/** A payee can close their account while a transfer to them waits. */
export async function isPayeeClosed(context, { toUserId }) {
  return toUserId !== null && !canReceiveMoney(await findUser(context, toUserId));
}

export async function assertNotHeld(context, transfer) {
  if (await isHeldForSanctions(context, transfer)) throw createTransferError('transfer_held');
}

async function payToWallet(context, transfer) {
  if (await isPayeeClosed(context, transfer)) {
    return refundTransfer(context, transfer, PAYEE_CLOSED_REASON);
  }

  await recordReceivedActivity(context, transfer);
  await notifyUser(context, transfer.toUserId, 'transfer_received', transfer);
  return completeTransfer(context, transfer);
}

async function changeStatus(context, { id, status: fromStatus }, statuses, reasons) {
  const path = [fromStatus, ...statuses];
  statuses.forEach((status, index) => transferLifecycle.assertTransition(path[index], status));

  const change = { transferId: id, fromStatus, statuses, ...reasons };
  const transfer = await updateTransferStatus(context, change);
  if (!transfer) throw new Error(`Transfer ${id} no longer has status ${fromStatus}`);

  if (fromStatus === 'flagged' || transfer.isEscalated) {
    await closeTransferCases(context, transfer, { outcome: transfer.status });
  }
  // Nothing was taken for an unpaid transfer, so the activity does not show a refund.
  const isCancelledUnpaid = fromStatus === 'created' && transfer.isCancelled;
  await updateActivityStatus(context, {
    resourceId: id,
    direction: 'out',
    status: isCancelledUnpaid ? 'cancelled' : transfer.status,
  });
  return transfer;
}

function notifyUser(context, userId, transferType, transfer) {
  const details = formatEmailDetails(transfer, context.clock.now());
  const type = transfer.isWithdrawal ? WITHDRAWAL_NOTIFICATION_TYPES[transferType] : transferType;
  return recordNotifications(context, [{ userId, type, resourceId: transfer.id, details }]);
}
