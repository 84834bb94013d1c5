import { createCommonError } from '../../../errors.js';
import { enqueueJob } from '../../../jobs/queue.js';
import { getSmallerAmount, ZERO } from '../../../utils/amounts.js';
import { recordActivities } from '../../core/activity/service.js';
import { createHold } from '../../core/ledger/holds.js';
import { listActiveChargebacks } from '../chargebacks/service.js';
import { findFunding, listFundings } from '../fundings/service.js';
import { hasUnresolvedMatch } from '../../identity/sanctions/service.js';
import { createRefundError } from './errors.js';
import { insertRefund, selectRefund, selectRefunds } from './repository.js';
import { formatRefund } from './responses.js';

export { selectRefunds as listRefunds } from './repository.js';

export const ADVANCE_REFUND_JOB = 'advance_card_refund';

export async function getRefund(context, { userId, refundId }) {
  const refund = await selectRefund(context, refundId);
  if (refund?.userId !== userId) throw createCommonError('not_found');
  return formatRefund(refund, await findFunding(context, refund.fundingId));
}

/** Returns the user's credited fundings that are neither refunded nor charged back, newest first. */
export async function listRefundableFundings(context, userId) {
  const fundings = await listFundings(context, { userId, status: 'succeeded' });
  const refunds = (await selectRefunds(context, userId)).filter(
    ({ status }) => status !== 'failed',
  );
  const chargebacks = await listActiveChargebacks(context, userId);
  const returnedIds = [...refunds, ...chargebacks].map(({ fundingId }) => fundingId);
  return fundings.filter(({ id }) => !returnedIds.includes(id)).reverse();
}

/** Whether the refund of a funding has failed, and has not been repeated since. */
export async function hasDeclinedRefund(context, userId) {
  const fundingIds = (await listRefundableFundings(context, userId)).map(({ id }) => id);
  const refunds = await selectRefunds(context, userId);
  return refunds.some(({ fundingId }) => fundingIds.includes(fundingId));
}

/** Divides `amountAud` between the user's fundings, holds it, and queues each refund. */
export async function refundToCards(transaction, { userId, amountAud }) {
  // The error sends the customer to support without naming sanctions.
  if (await hasUnresolvedMatch(transaction, userId))
    throw createRefundError('no_refundable_funding');

  const fundings = await listRefundableFundings(transaction, userId);
  if (fundings.length === 0) throw createRefundError('no_refundable_funding');

  let remainingAud = amountAud;
  for (const funding of fundings) {
    if (remainingAud.eq(ZERO)) return;
    const refundAud = getSmallerAmount(funding.amountAud, remainingAud);
    await openRefund(transaction, { userId, fundingId: funding.id, amountAud: refundAud });
    remainingAud = remainingAud.minus(refundAud);
  }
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
