import { createCommonError } from '../../../errors.js';
import { cancelFunding } from '../../funding/fundings/service.js';
import { runMoneyAction } from '../../identity/moneyActions/service.js';
import { isHeldForSanctions } from '../../identity/sanctions/service.js';
import { findUser } from '../../identity/users/service.js';
import { createTransferError } from './errors.js';
import { CANCELLABLE_STATUSES } from './lifecycle.js';
import { markTransferCancelled, selectTransfer } from './repository.js';
import { assertNotHeld, endUnpaidTransfer, refundTransfer } from './settlement.js';

const CANCELLED_REASON = 'Cancelled by the sender';
const OPEN_CHECKOUT_CODES = ['funding_not_cancellable', 'checkout_unavailable'];

export async function isCancellable(context, transfer) {
  if (!CANCELLABLE_STATUSES.includes(transfer.status)) return false;
  const { isFrozen } = await findUser(context, transfer.userId);
  return !isFrozen && !(await isHeldForSanctions(context, transfer));
}

/** Refunds a transfer that is unpaid or under review. Repeating it changes nothing. */
export async function cancelTransfer(context, { userId, transferId }) {
  const { fundingId } = await runMoneyAction(
    context,
    { userId, isKycRequired: false },
    async (transaction) => {
      const transfer = await selectTransfer(transaction, transferId);
      if (transfer?.userId !== userId) throw createCommonError('not_found');
      return transfer.isCancelled ? transfer : endCancelledTransfer(transaction, transfer);
    },
  );
  if (fundingId) await closeCheckout(context, { userId, fundingId });
}

async function endCancelledTransfer(transaction, transfer) {
  const { status } = transfer;
  if (!CANCELLABLE_STATUSES.includes(status)) {
    throw createTransferError('transfer_not_cancellable', { status });
  }
  return cancelUnsentTransfer(transaction, transfer);
}

/** Whether no payout was submitted. A submission starts under the sender's lock. */
export function isUnsent({ status, payoutAttemptCount }) {
  return status === 'processing' ? payoutAttemptCount === 0 : CANCELLABLE_STATUSES.includes(status);
}

export async function cancelUnsentTransfer(transaction, transfer) {
  const { id, status } = transfer;
  await assertNotHeld(transaction, transfer);

  await markTransferCancelled(transaction, id);
  return status === 'created'
    ? endUnpaidTransfer(transaction, transfer, 'refunded', CANCELLED_REASON)
    : refundTransfer(transaction, { ...transfer, isCancelled: true }, CANCELLED_REASON);
}

/** A checkout that stays open either expires, or its payment goes to the wallet. */
async function closeCheckout(context, request) {
  await cancelFunding(context, request).catch((error) => {
    if (!OPEN_CHECKOUT_CODES.includes(error.code)) throw error;
  });
}
