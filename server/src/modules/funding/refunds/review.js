import { withTransaction } from '../../../db/transaction.js';
import { enqueueJob } from '../../../jobs/queue.js';
import { openPaymentCase } from '../../core/cases/service.js';
import { createUserError } from '../../identity/users/errors.js';
import { findUser } from '../../identity/users/service.js';
import { correctWallet } from '../corrections/service.js';
import { scheduleRecheck } from '../fundings/rechecks.js';
import { findFunding } from '../fundings/service.js';
import { selectRefund, updateProcessorResponse, updateRefundStatus } from './repository.js';
import { formatOperatorRefund } from './responses.js';
import { settleRefund } from './settlement.js';

export const RECHECK_REFUND_JOB = 'recheck_card_refund';

export async function getOperatorRefund(context, refundId) {
  const refund = await selectRefund(context, refundId);
  return formatOperatorRefund(refund, await findFunding(context, refund.fundingId));
}

export async function resolveRefund(transaction, { subjectId }, { outcome }) {
  const status = outcome === 'sent_to_card' ? 'succeeded' : 'failed';
  await settleRefund(transaction, await selectRefund(transaction, subjectId), status);
  await enqueueJob(transaction, RECHECK_REFUND_JOB, { subjectId });
}

/** Returns the correction of a refund that the processor has ended the other way than staff did. */
export async function loadRefundCorrection(transaction, refundId) {
  const { id, userId, fundingId, status, amountAud } = await selectRefund(transaction, refundId);
  const { reference } = await findFunding(transaction, fundingId);
  const cause = status === 'failed' ? 'paid_card_refund' : 'failed_card_refund';
  return { userId, cause, resourceId: id, reference, amountAud };
}

/** The refund's activity stays completed, since the correction has an activity of its own. */
export async function returnFailedRefund(transaction, { subjectId, customerId }) {
  const { closedAt } = await findUser(transaction, customerId);
  if (closedAt) throw createUserError('account_closed');
  await correctWallet(transaction, await loadRefundCorrection(transaction, subjectId));
  // Its funding can be refunded again only after this.
  await updateRefundStatus(transaction, { refundId: subjectId, status: 'failed' });
}

/** Reads a staff-resolved refund until the processor has ended it, and reports a contradiction. */
export async function recheckRefund(context, refundId) {
  const refund = await selectRefund(context, refundId);
  const result = await context.gateways.funding.findRefund({ refundId });
  if (!result || result.status === 'pending')
    return scheduleRecheck(context, RECHECK_REFUND_JOB, refund);

  return withTransaction(context, async (transaction) => {
    await updateProcessorResponse(transaction, refundId, result);
    if (result.status !== refund.status) {
      await openPaymentCase(transaction, 'contradicted_card_refund', refund);
    }
  });
}
