import { Big } from '../../../utils/amounts.js';
import { getAvailableAccount } from '../../core/ledger/accounts.js';
import { getBalance } from '../../core/ledger/balances.js';
import { releaseHoldIfOpen } from '../../core/ledger/holds.js';
import { recordNotifications } from '../../core/notifications/service.js';
import { MINIMUM_FUNDING_AUD } from '../../funding/fundings/rules.js';
import { findFunding } from '../../funding/fundings/service.js';
import { screenPayment } from '../../identity/sanctions/service.js';
import { withUserLocks } from '../../identity/users/service.js';
import { findSenderFlagReason } from './limits.js';
import { selectTransfer } from './repository.js';
import { continueTransfer, endUnpaidTransfer } from './settlement.js';

/** Returns what the wallet lacks of `sendAud`, but at least the minimum card payment. */
export async function calculateCardAud(transaction, { userId, sendAud }) {
  const availableAud = await getBalance(transaction, getAvailableAccount(userId), 'AUD');
  const shortfallAud = sendAud.minus(availableAud);
  return shortfallAud.gt(MINIMUM_FUNDING_AUD) ? shortfallAud : new Big(MINIMUM_FUNDING_AUD);
}

/** Applies the outcome of a transfer's card payment, whose credit is already in the transfer's hold. */
export async function applyCardPayment(context, transferId) {
  const { userId, toUserId } = await selectTransfer(context, transferId);

  await withUserLocks(context, [userId, toUserId], async (transaction, [sender]) => {
    const transfer = await selectTransfer(transaction, transferId);
    if (transfer.status === 'created') await settleCreatedTransfer(transaction, transfer, sender);
    else if (transfer.status === 'failed' || transfer.isCancelled) {
      await returnLatePayment(transaction, transfer);
    }
  });
}

async function settleCreatedTransfer(transaction, transfer, sender) {
  const { status, amountAud } = await findFunding(transaction, transfer.fundingId);
  // Staff can credit another amount than the checkout asked for.
  if (status === 'succeeded' && amountAud.eq(transfer.cardAud)) {
    const flagReason = await findReviewReason(transaction, transfer, sender);
    return continueTransfer(transaction, transfer, flagReason);
  }

  await recordNotifications(transaction, [
    { userId: sender.id, type: 'transfer_failed', resourceId: transfer.id },
  ]);
  return endUnpaidTransfer(transaction, transfer, 'failed', 'The card payment did not cover it');
}

/** The sanctions list and the sender's account can both change during the checkout. */
async function findReviewReason(transaction, transfer, sender) {
  const flagReason = (await screenPayment(transaction, transfer)) ?? transfer.flagReason;
  return (
    flagReason ?? (sender.isFrozen ? 'sender_frozen' : findSenderFlagReason(transaction, sender))
  );
}

async function returnLatePayment(transaction, { id, userId, fundingId }) {
  if (!(await releaseHoldIfOpen(transaction, { type: 'transfer_released', referenceId: id })))
    return;

  await recordNotifications(transaction, [
    { userId, type: 'transfer_payment_late', resourceId: fundingId },
  ]);
}
