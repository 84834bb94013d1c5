import { createCommonError } from '../../../errors.js';
import { formatAmount } from '../../../utils/amounts.js';
import { recordActivities } from '../../core/activity/service.js';
import { createFundingError } from './errors.js';
import { insertFunding, selectFunding, updateCheckout } from './repository.js';
import { formatFunding } from './responses.js';
import { MAXIMUM_FUNDING_AUD, MINIMUM_FUNDING_AUD } from './rules.js';

export async function createFunding(context, { userId, amountAud, returnUrl }) {
  if (amountAud.lt(MINIMUM_FUNDING_AUD) || amountAud.gt(MAXIMUM_FUNDING_AUD)) {
    throw createFundingError('funding_amount_out_of_range', {
      minimumAud: MINIMUM_FUNDING_AUD,
      maximumAud: MAXIMUM_FUNDING_AUD,
    });
  }

  const funding = await insertFunding(context, { userId, amountAud, returnUrl });
  await recordActivities(context, [
    {
      userId,
      type: 'funding',
      direction: 'in',
      resourceId: funding.id,
      status: funding.status,
      amount: amountAud,
      currency: 'AUD',
      valueAud: amountAud,
    },
  ]);
  return formatFunding(funding);
}

export async function getFunding(context, { userId, fundingId }) {
  const funding = await selectFunding(context, { userId, fundingId });
  if (!funding) throw createCommonError('not_found');
  return formatFunding(funding);
}

/** Returns `{ processorRef, checkoutUrl }` of a committed funding. */
export async function openCheckout(context, { userId, fundingId }) {
  const funding = await selectFunding(context, { userId, fundingId });
  try {
    const { processorRef, checkoutUrl } = await ensureCheckout(context, funding);
    return { processorRef, checkoutUrl };
  } catch (error) {
    context.logger.warn({ err: error, fundingId }, 'Failed to create the checkout');
    throw createFundingError('checkout_unavailable');
  }
}

/** Returns `funding` with its checkout, first creating the processor's payment if it has none. */
export async function ensureCheckout(context, funding) {
  if (funding.processorRef) return funding;

  const { processorRef, checkoutUrl } = await context.gateways.funding.create({
    fundingId: funding.id,
    amountAud: formatAmount(funding.amountAud, 'AUD'),
    returnUrl: funding.returnUrl,
  });
  return updateCheckout(context, { fundingId: funding.id, processorRef, checkoutUrl });
}
