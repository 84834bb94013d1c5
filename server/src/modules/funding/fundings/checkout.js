import { enqueueJob } from '../../../jobs/queue.js';
import { formatAmount } from '../../../utils/amounts.js';
import { withUserLock } from '../../identity/users/service.js';
import { createFundingError } from './errors.js';
import { ADVANCE_FUNDING_JOB } from './jobNames.js';
import { selectFunding, updateCheckout } from './repository.js';

/** Returns `{ processorRef, checkoutUrl, stage }` of a committed funding, and starts polling it. */
export async function openCheckout(context, fundingId) {
  const funding = await selectFunding(context, fundingId);
  const { processorRef, checkoutUrl, stage } = await ensureCheckout(context, funding).catch(
    (error) => {
      context.logger.warn({ err: error, fundingId }, 'Failed to create the checkout');
      return funding;
    },
  );

  await enqueueJob(context, ADVANCE_FUNDING_JOB, { subjectId: fundingId });
  if (!checkoutUrl) throw createFundingError('checkout_unavailable');
  return { processorRef, checkoutUrl, stage };
}

/** Returns the funding, first creating the processor's payment if it is pending without one. */
export async function ensureCheckout(context, funding) {
  if (funding.processorRef || funding.status !== 'pending') return funding;

  const checkout = await context.gateways.funding.create({
    fundingId: funding.id,
    amountAud: formatAmount(funding.amountAud, 'AUD'),
    returnUrl: funding.returnUrl,
  });
  return withUserLock(context, funding.userId, async (transaction) => {
    await updateCheckout(transaction, { fundingId: funding.id, ...checkout });
    return selectFunding(transaction, funding.id);
  });
}

export function readPayment({ gateways }, { processorRef, amountAud }) {
  return gateways.funding.getStatus({ processorRef, amountAud: formatAmount(amountAud, 'AUD') });
}

/**
 * Cancels the payment if the customer has not submitted a card, and returns its status. During the
 * bank's challenge, the processor accepts a cancellation without passing it on to the bank.
 */
export async function cancelUnpaidPayment(context, funding) {
  const result = await readPayment(context, funding);
  if (result.status !== 'unpaid') return result;

  await context.gateways.funding.cancel({ processorRef: funding.processorRef });
  // The customer may have paid just before the cancellation.
  return readPayment(context, funding);
}
