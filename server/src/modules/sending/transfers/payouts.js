import { withTransaction } from '../../../db/transaction.js';
import { formatAmount } from '../../../utils/amounts.js';
import { recordNotifications } from '../../core/notifications/service.js';
import { findIdentity } from '../../identity/kyc/service.js';
import { screenPayment } from '../../identity/sanctions/service.js';
import { withUserLock } from '../../identity/users/service.js';
import { deescalatePayout, escalatePayout } from './escalation.js';
import {
  decrementAttemptCount,
  incrementAttemptCount,
  updateCollectionCode,
  updatePayoutDetails,
  updateProviderResponse,
} from './payoutRepository.js';
import { selectTransfer } from './repository.js';
import { completeTransfer, flagTransfer, refundTransfer } from './settlement.js';

// The transfer's ID is the payout ID, so the provider pays it at most once.

/**
 * Submits or polls the payout of a processing transfer, and settles it on a final status. A refused
 * resubmission goes to staff, and is not pending: only their recheck sends it again.
 */
export async function advancePayout(context, transferId) {
  const transfer = await selectTransfer(context, transferId);
  if (transfer.status !== 'processing') return { isPending: false };

  try {
    if ((await checkPayout(context, transfer)) === 'not_found') await sendPayout(context, transfer);
  } catch (error) {
    if (!error.isRefusal) throw error;
    await withTransaction(context, (transaction) =>
      escalatePayout(transaction, transfer, 'refused_payout'),
    );
    return { isPending: false };
  }

  const latestTransfer = await selectTransfer(context, transferId);
  return { isPending: latestTransfer.status === 'processing' };
}

/** Reads and stores the provider's status of the payout of `transfer`. */
export function readPayoutStatus(context, { id, payoutRef }) {
  return callProvider(context, id, (gateway) => gateway.getStatus({ payoutId: id, payoutRef }));
}

/** Returns the result of `sendRequest(payoutGateway)`, and keeps it or its error for staff to see. */
async function callProvider(context, transferId, sendRequest) {
  const result = await sendRequest(context.gateways.payout).catch(async (error) => {
    const status = error.isRefusal ? 'refused' : 'no_response';
    await updateProviderResponse(context, transferId, { status, detail: error.message });
    throw error;
  });
  const response = { status: result.status, detail: result.failureReason };
  await updateProviderResponse(context, transferId, response);
  return result;
}

/** Applies and returns the provider's status of a processing transfer. It never submits the payout. */
async function checkPayout(context, transfer) {
  if (transfer.payoutAttemptCount === 0) return 'not_found';

  const result = await readPayoutStatus(context, transfer);
  if (result.status !== 'not_found') await applyPayoutResult(context, transfer, result);
  return result.status;
}

/** Submits a payout that the provider does not have, unless screening or a freeze stops it. */
async function sendPayout(context, { id, userId }) {
  const sender = await findIdentity(context, userId);
  const attempt = await withUserLock(context, userId, (transaction, user) =>
    startSubmission(transaction, id, user),
  );
  if (!attempt) return;

  await applyPayoutResult(context, attempt, await submitPayout(context, attempt, sender));
}

/** Returns the transfer with the submission counted, or undefined if it must not be sent. */
async function startSubmission(transaction, transferId, { isFrozen }) {
  const transfer = await selectTransfer(transaction, transferId);
  if (transfer.status !== 'processing') return undefined;

  // The list can change while a payout waits.
  const flagReason = await screenPayment(transaction, transfer);
  if (!flagReason && !isFrozen) return incrementAttemptCount(transaction, transferId);

  // A flagged transfer can be cancelled, so one that the provider may yet receive stays processing.
  const isFlaggable = flagReason && transfer.payoutAttemptCount === 0;
  if (isFlaggable) await flagTransfer(transaction, transfer, flagReason);
  else await escalatePayout(transaction, transfer, 'held_payout');
  return undefined;
}

async function submitPayout(context, transfer, sender) {
  const { name, countryCode, payoutCurrency, method, accountNumber, providerCode } =
    transfer.recipient;
  const payout = {
    payoutId: transfer.id,
    isResubmission: transfer.payoutAttemptCount > 1,
    paymentReference: transfer.paymentReference,
    reference: transfer.reference,
    amount: formatAmount(transfer.receiveAmount, payoutCurrency),
    currency: payoutCurrency,
    recipient: { name, countryCode, method, accountNumber, providerCode },
    sender,
  };
  try {
    return await callProvider(context, transfer.id, (gateway) => gateway.submit(payout));
  } catch (error) {
    if (error.isUnsent) await decrementAttemptCount(context, transfer);
    throw error;
  }
}

function applyPayoutResult(context, transfer, result) {
  return withUserLock(context, transfer.userId, async (transaction) => {
    // The result of a superseded submission is discarded: its successor may have been paid since.
    const currentTransfer = await updatePayoutDetails(transaction, transfer, result);
    if (!currentTransfer) return;

    const isCodeNew =
      result.collectionCode && result.collectionCode !== currentTransfer.collectionCode;
    if (isCodeNew) await updateCollectionCode(transaction, transfer.id, result);

    if (result.status === 'paid_out') await completeTransfer(transaction, currentTransfer);
    else if (result.status === 'failed')
      await refundTransfer(transaction, currentTransfer, result.failureReason);
    else await recordProgress(transaction, currentTransfer, { isCodeNew });
  });
}

/** The provider has the payout, so it is no longer held or refused. With a code, it is not stuck. */
async function recordProgress(transaction, transfer, { isCodeNew }) {
  await deescalatePayout(transaction, transfer, ['held_payout', 'refused_payout']);
  if (!isCodeNew) return;

  await deescalatePayout(transaction, transfer, ['stuck_payout']);
  await recordNotifications(transaction, [
    { userId: transfer.userId, type: 'cash_ready', resourceId: transfer.id },
  ]);
}
