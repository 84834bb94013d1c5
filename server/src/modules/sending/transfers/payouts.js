import { formatAmount } from '../../../utils/amounts.js';
import { findApprovedIdentity } from '../../identity/kyc/service.js';
import { withUserLock } from '../../identity/users/service.js';
import { incrementAttemptCount, updatePayoutDetails } from './payoutRepository.js';
import { selectTransfer } from './repository.js';
import { completeTransfer, refundTransfer } from './settlement.js';

// The transfer's ID is the payout ID, so the provider pays it at most once.

/** Submits or polls the payout of a processing transfer, and settles it on a final status. */
export async function advancePayout(context, transferId) {
  const transfer = await selectTransfer(context, transferId);
  if (transfer.status !== 'processing') return { isPending: false };

  const status = await checkPayout(context, transfer);
  if (status === 'not_found') await submitPayout(context, transferId);

  const latestTransfer = await selectTransfer(context, transferId);
  return { isPending: latestTransfer.status === 'processing' };
}

/** Applies and returns the provider's status of a processing transfer. It never submits the payout. */
async function checkPayout(context, transfer) {
  if (transfer.payoutAttemptCount === 0) return 'not_found';

  const { id: payoutId, payoutRef } = transfer;
  const result = await context.gateways.payout.getStatus({ payoutId, payoutRef });
  if (result.status !== 'not_found') await applyPayoutResult(context, transfer, result);
  return result.status;
}

async function submitPayout(context, transferId) {
  const transfer = await incrementAttemptCount(context, transferId);
  if (!transfer) return;

  const { name, countryCode, payoutCurrency, method, accountNumber, providerCode } =
    transfer.recipient;
  const result = await context.gateways.payout.submit({
    payoutId: transfer.id,
    isResubmission: transfer.payoutAttemptCount > 1,
    reference: transfer.reference,
    amount: formatAmount(transfer.receiveAmount, payoutCurrency),
    currency: payoutCurrency,
    recipient: { name, countryCode, method, accountNumber, providerCode },
    sender: await findApprovedIdentity(context, transfer.userId),
  });
  await applyPayoutResult(context, transfer, result);
}

function applyPayoutResult(context, transfer, result) {
  return withUserLock(context, transfer.userId, async (transaction) => {
    // The result of a superseded submission is discarded: its successor may have been paid since.
    const currentTransfer = await updatePayoutDetails(transaction, transfer, result);
    if (!currentTransfer) return;

    if (result.status === 'paid_out') await completeTransfer(transaction, currentTransfer);
    if (result.status === 'failed') {
      await refundTransfer(transaction, currentTransfer, result.failureReason);
    }
  });
}
