import { createCommonError } from '../../../errors.js';
import { enqueueJob } from '../../../jobs/queue.js';
import { recordActivities } from '../../core/activity/service.js';
import { createHold } from '../../core/ledger/holds.js';
import { hasUnresolvedMatch } from '../../identity/sanctions/service.js';
import { findFunding } from '../fundings/service.js';
import { createRefundError } from './errors.js';
import { planRefunds } from './planning.js';
import { insertRefund, selectRefund } from './repository.js';
import { formatRefund } from './responses.js';

export { planRefunds };
export {
  selectExpectedHolds as listExpectedRefundHolds,
  selectRefunds as listRefunds,
} from './repository.js';

export const ADVANCE_REFUND_JOB = 'advance_card_refund';

export async function getRefund(context, { userId, refundId }) {
  const refund = await selectRefund(context, refundId);
  if (refund?.userId !== userId) throw createCommonError('not_found');
  return formatRefund(refund, await findFunding(context, refund.fundingId));
}

/** Divides `amountAud` between the user's fundings, holds it, and queues each refund. */
export async function refundToCards(transaction, { userId, amountAud }) {
  // The error sends the customer to support without naming sanctions.
  if (await hasUnresolvedMatch(transaction, userId))
    throw createRefundError('no_refundable_funding');

  const plannedRefunds = await planRefunds(transaction, { userId, amountAud });
  if (plannedRefunds.length === 0) throw createRefundError('no_refundable_funding');

  for (const refund of plannedRefunds) await openRefund(transaction, { userId, ...refund });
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
