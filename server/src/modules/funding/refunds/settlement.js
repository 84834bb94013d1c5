import { addHours } from 'date-fns/addHours';
import { formatAmount } from '../../../utils/amounts.js';
import { isExpired } from '../../../utils/dates.js';
import { updateActivityStatus } from '../../core/activity/service.js';
import { closeCases, openPaymentCase } from '../../core/cases/service.js';
import { PLATFORM_ACCOUNTS } from '../../core/ledger/accounts.js';
import { releaseHold, settleHold } from '../../core/ledger/holds.js';
import { recordNotifications } from '../../core/notifications/service.js';
import { hasUnresolvedMatch } from '../../identity/sanctions/service.js';
import { findUser, withUserLock } from '../../identity/users/service.js';
import { findFunding } from '../fundings/service.js';
import { refundLifecycle } from './lifecycle.js';
import { selectRefund, updateProcessorResponse, updateRefundStatus } from './repository.js';

const UNCONFIRMED_REFUND_HOURS = 24;
const HELD_RESULT = {
  status: 'pending',
  summary: 'No record. Not sent while the account is held.',
};

/** Submits or polls a refund, and settles it on a final status. The gateway deduplicates on its ID. */
export async function advanceRefund(context, refundId) {
  const refund = await selectRefund(context, refundId);
  if (refund.status !== 'pending') return { isPending: false };

  try {
    const result = await requestRefund(context, refund);
    await withPendingRefund(context, refund, (transaction) =>
      applyResult(transaction, refund, result),
    );
    return { isPending: result.status === 'pending' };
  } catch (error) {
    await withPendingRefund(context, refund, (transaction) =>
      escalateIfOverdue(transaction, refund),
    );
    throw error;
  }
}

/** A freeze or a sanctions match holds a refund that the processor does not have. */
async function requestRefund(context, { id: refundId, userId, fundingId, amountAud }) {
  const gateway = context.gateways.funding;
  const { isFrozen } = await findUser(context, userId);
  if (isFrozen || (await hasUnresolvedMatch(context, userId))) {
    return (await gateway.findRefund({ refundId })) ?? HELD_RESULT;
  }

  const { processorRef } = await findFunding(context, fundingId);
  return gateway.refund({ refundId, processorRef, amountAud: formatAmount(amountAud, 'AUD') });
}

export async function settleRefund(transaction, refund, status) {
  const { id, userId, amountAud } = refund;
  refundLifecycle.assertTransition(refund.status, status);

  const hold = { type: `card_refund_${status}`, referenceId: id };
  if (status === 'succeeded') {
    const payments = [{ to: PLATFORM_ACCOUNTS.funding, amount: amountAud }];
    await settleHold(transaction, { ...hold, payments });
  } else {
    await releaseHold(transaction, hold);
    await recordNotifications(transaction, [
      { userId, type: 'card_refund_failed', resourceId: id },
    ]);
  }

  await updateRefundStatus(transaction, { refundId: id, status });
  await updateActivityStatus(transaction, { resourceId: id, direction: 'out', status });
  const outcome = status === 'succeeded' ? 'sent_to_card' : 'returned_to_wallet';
  await closeCases(transaction, { types: ['unconfirmed_card_refund'], subjectId: id, outcome });
}

async function applyResult(transaction, refund, result) {
  await updateProcessorResponse(transaction, refund.id, result);
  if (result.status === 'pending') await escalateIfOverdue(transaction, refund);
  else await settleRefund(transaction, refund, result.status);
}

async function escalateIfOverdue(transaction, refund) {
  if (isExpired(addHours(refund.createdAt, UNCONFIRMED_REFUND_HOURS), transaction.clock.now())) {
    await openPaymentCase(transaction, 'unconfirmed_card_refund', refund);
  }
}

function withPendingRefund(context, { id, userId }, action) {
  return withUserLock(context, userId, async (transaction) => {
    const { status } = await selectRefund(transaction, id);
    if (status === 'pending') await action(transaction);
  });
}
