import { enqueueJob } from '../../../jobs/queue.js';
import { formatAmount, ZERO } from '../../../utils/amounts.js';
import { recordActivities, updateActivityStatus } from '../../core/activity/service.js';
import { PLATFORM_ACCOUNTS } from '../../core/ledger/accounts.js';
import { createHold, releaseHold, settleHold } from '../../core/ledger/holds.js';
import { withUserLock } from '../../identity/users/service.js';
import { findFunding, listFundings } from '../fundings/service.js';
import { createRefundError } from './errors.js';
import { refundLifecycle } from './lifecycle.js';
import { insertRefund, selectRefund, selectRefunds, updateRefundStatus } from './repository.js';

export { selectRefunds as listRefunds } from './repository.js';

export const ADVANCE_REFUND_JOB = 'advance_card_refund';

/** Returns the user's credited fundings without a pending or completed refund, newest first. */
export async function listRefundableFundings(context, userId) {
  const fundings = await listFundings(context, { userId, status: 'succeeded' });
  const refunds = await selectRefunds(context, userId);
  const refundedIds = refunds
    .filter(({ status }) => status !== 'failed')
    .map(({ fundingId }) => fundingId);
  return fundings.filter(({ id }) => !refundedIds.includes(id)).reverse();
}

/** Divides `amountAud` between the user's fundings, holds it, and queues each refund. */
export async function refundToCards(transaction, { userId, amountAud }) {
  const fundings = await listRefundableFundings(transaction, userId);
  if (fundings.length === 0) throw createRefundError('no_refundable_funding');

  let remainingAud = amountAud;
  for (const funding of fundings) {
    if (remainingAud.eq(ZERO)) return;
    const refundAud = funding.amountAud.lt(remainingAud) ? funding.amountAud : remainingAud;
    await openRefund(transaction, { userId, fundingId: funding.id, amountAud: refundAud });
    remainingAud = remainingAud.minus(refundAud);
  }
}

/** Submits or polls a refund, and settles it on a final status. The gateway deduplicates on its ID. */
export async function advanceRefund(context, refundId) {
  const refund = await selectRefund(context, refundId);
  if (!refundLifecycle.isOpen(refund.status)) return { isPending: false };

  const { processorRef } = await findFunding(context, refund.fundingId);
  const amountAud = formatAmount(refund.amountAud, 'AUD');
  const { status } = await context.gateways.funding.refund({ refundId, processorRef, amountAud });

  const isPending = status === 'pending';
  if (!isPending) {
    await withUserLock(context, refund.userId, (transaction) =>
      settleRefund(transaction, { refundId, status }),
    );
  }
  return { isPending };
}

async function openRefund(transaction, { userId, fundingId, amountAud }) {
  const { id, status } = await insertRefund(transaction, { userId, fundingId, amountAud });
  const funds = { userId, currency: 'AUD', amount: amountAud };

  await createHold(transaction, { type: 'card_refund_pending', referenceId: id, ...funds });
  await recordActivities(transaction, [
    { type: 'funding', direction: 'out', resourceId: id, status, ...funds, valueAud: amountAud },
  ]);
  await enqueueJob(transaction, ADVANCE_REFUND_JOB, { subjectId: id });
}

async function settleRefund(transaction, { refundId, status }) {
  const refund = await selectRefund(transaction, refundId);
  if (!refundLifecycle.isOpen(refund.status)) return;
  refundLifecycle.assertTransition(refund.status, status);

  const hold = { type: `card_refund_${status}`, referenceId: refundId };
  const payments = [{ to: PLATFORM_ACCOUNTS.funding, amount: refund.amountAud }];
  if (status === 'succeeded') await settleHold(transaction, { ...hold, payments });
  else await releaseHold(transaction, hold);

  await updateRefundStatus(transaction, { refundId, status });
  await updateActivityStatus(transaction, { resourceId: refundId, direction: 'out', status });
}
