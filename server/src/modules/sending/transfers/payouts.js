import { addMilliseconds } from 'date-fns/addMilliseconds';
import { processInBatches } from '../../../jobs/batches.js';
import { formatAmount } from '../../../utils/amounts.js';
import { selectApprovedIdentity } from '../../identity/kyc/repository.js';
import { completeTransfer, refundTransfer } from './settlement.js';
import { withUserLock } from '../../identity/users/service.js';
import { claimPayout, finishAttempt, selectProcessingTransfers } from './payoutRepository.js';

/**
 * Submits or polls the payout of a processing transfer, and settles it on a final answer. Returns
 * `paid_out`, `failed`, `pending` or `unknown`, or undefined if there was nothing to claim.
 *
 * The transfer's ID is the payout ID, so the provider pays it at most once.
 */
export async function advancePayout(context, transferId) {
  const leasedUntil = addMilliseconds(context.clock.now(), context.config.payoutLeaseMs);
  const claim = await claimPayout(context, { transferId, leasedUntil });
  if (!claim) return undefined;

  const result = await requestPayoutResult(context, claim).catch((error) => {
    context.logger.warn({ err: error, transferId }, 'Payout outcome is unknown');
    return { status: 'unknown' };
  });
  await applyPayoutResult(context, claim, result);
  return result.status;
}

/** Advances every transfer that became processing at or after the Date `since`. */
export function advancePayoutsSince(context, since) {
  return processInBatches(
    context,
    (range) => selectProcessingTransfers(context, { since, ...range }),
    (transfer) => advancePayout(context, transfer.id),
  );
}

async function requestPayoutResult(context, claim) {
  if (claim.payoutAttemptCount === 1)
    return submitPayout(context, claim, { isResubmission: false });

  const { id: payoutId, payoutRef } = claim;
  const result = await context.gateways.payout.getStatus({ payoutId, payoutRef });
  if (result.status !== 'not_found') return result;
  return submitPayout(context, claim, { isResubmission: true });
}

async function submitPayout(context, transfer, { isResubmission }) {
  const { name, countryCode, payoutCurrency, method, accountNumber, providerCode } =
    transfer.recipient;

  return context.gateways.payout.submit({
    payoutId: transfer.id,
    isResubmission,
    reference: transfer.reference,
    amount: formatAmount(transfer.receiveAmount, payoutCurrency),
    currency: payoutCurrency,
    recipient: { name, countryCode, method, accountNumber, providerCode },
    sender: await selectApprovedIdentity(context, transfer.userId),
  });
}

function applyPayoutResult(context, claim, result) {
  return withUserLock(context, claim.userId, async (transaction) => {
    // An attempt that outlived its lease is discarded: its successor may have been paid since.
    const transfer = await finishAttempt(transaction, claim, result);
    if (!transfer) return;

    if (result.status === 'paid_out') await completeTransfer(transaction, transfer);
    if (result.status === 'failed')
      await refundTransfer(transaction, transfer, result.failureReason);
  });
}
