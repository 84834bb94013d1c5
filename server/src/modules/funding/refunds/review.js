import { withTransaction } from '../../../db/transaction.js';
import { enqueueJob } from '../../../jobs/queue.js';
import { openPaymentCase } from '../../core/cases/service.js';
import { scheduleRecheck } from '../fundings/rechecks.js';
import { findFunding } from '../fundings/service.js';
import { selectRefund, updateProcessorResponse } from './repository.js';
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
