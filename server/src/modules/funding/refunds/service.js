import { processInBatches } from '../../../jobs/batches.js';
import { enqueueJob } from '../../../jobs/queue.js';
import {
  getAvailableAccount,
  getLockedAccount,
  PLATFORM_ACCOUNTS,
} from '../../core/ledger/accounts.js';
import { postToLedger } from '../../core/ledger/postings.js';
import { getBalance } from '../../core/ledger/repository.js';
import { formatAmount, ZERO } from '../../../utils/amounts.js';
import { updateActivityStatus } from '../../core/activity/repository.js';
import { recordActivities } from '../../core/activity/service.js';
import { withUserLock } from '../../identity/users/service.js';
import { createClosureError } from '../../views/closure/errors.js';
import {
  insertRefund,
  selectPendingRefund,
  selectPendingRefunds,
  selectRefundableFunding,
  updatePendingRefund,
} from './repository.js';

export const SUBMIT_REFUND_JOB = 'submit_card_refund';

/** Divides the AUD balance between the user's fundings, locks it, and queues each refund. */
export async function refundFundings(context, { id: userId, kycStatus }) {
  if (kycStatus === 'approved') throw createClosureError('closing_withdrawal_required');

  let remainingAud = await getBalance(context, getAvailableAccount(userId), 'AUD');
  if (remainingAud.eq(ZERO)) throw createClosureError('no_aud_balance');
  let funding = await selectRefundableFunding(context, userId);
  if (!funding) throw createClosureError('no_refundable_funding');

  while (funding && remainingAud.gt(ZERO)) {
    const amountAud = funding.amountAud.lt(remainingAud) ? funding.amountAud : remainingAud;
    await openRefund(context, { userId, fundingId: funding.id, amountAud });
    remainingAud = remainingAud.minus(amountAud);
    funding = await selectRefundableFunding(context, userId);
  }
}

export async function submitRefund(context, { refundId }) {
  const refund = await selectPendingRefund(context, refundId);
  if (refund) await sendRefund(context, refund);
}

export function pollPendingRefunds(context) {
  return processInBatches(
    context,
    (range) => selectPendingRefunds(context, range),
    (refund) => sendRefund(context, refund),
  );
}

async function openRefund(context, { userId, fundingId, amountAud }) {
  const refund = await insertRefund(context, { userId, fundingId, amountAud });
  await postRefund(context, refund);
  await recordActivities(context, [
    {
      userId,
      type: 'funding',
      direction: 'out',
      resourceId: refund.id,
      status: refund.status,
      amount: amountAud,
      currency: 'AUD',
      valueAud: amountAud,
    },
  ]);
  await enqueueJob(context, SUBMIT_REFUND_JOB, { refundId: refund.id });
}

/** The gateway is idempotent on the refund ID. An unknown outcome leaves the AUD locked. */
async function sendRefund(context, refund) {
  try {
    const { status } = await context.gateways.funding.refund({
      refundId: refund.id,
      processorRef: refund.processorRef,
      amountAud: formatAmount(refund.amountAud, 'AUD'),
    });
    if (status !== 'pending') await settleRefund(context, { ...refund, status });
  } catch (error) {
    context.logger.warn({ err: error, refundId: refund.id }, 'Card refund has an unknown outcome');
  }
}

function settleRefund(context, refund) {
  const { id: refundId, userId, status } = refund;
  return withUserLock(context, userId, async (transaction) => {
    const wasPending = await updatePendingRefund(transaction, { refundId, status });
    if (!wasPending) return;

    await postRefund(transaction, refund);
    await updateActivityStatus(transaction, { resourceId: refundId, direction: 'out', status });
  });
}

/** Posts the movement that accompanies the refund's change to `status`. */
function postRefund(context, { id, userId, amountAud, status }) {
  const [available, locked] = [getAvailableAccount(userId), getLockedAccount(userId)];
  const accountsByStatus = {
    pending: { from: available, to: locked },
    succeeded: { from: locked, to: PLATFORM_ACCOUNTS.funding },
    failed: { from: locked, to: available },
  };
  const movement = { ...accountsByStatus[status], currency: 'AUD', amount: amountAud };
  return postToLedger(context, [
    { type: `card_refund_${status}`, referenceId: id, movements: [movement] },
  ]);
}
