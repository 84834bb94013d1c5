import { createCommonError } from '../../../errors.js';
import { enqueueJob } from '../../../jobs/queue.js';
import { Big, formatAmount } from '../../../utils/amounts.js';
import { recordActivities } from '../../core/activity/service.js';
import { runMoneyAction } from '../../identity/moneyActions/service.js';
import { createFundingError } from './errors.js';
import { insertFunding, selectFunding, updateCheckout } from './repository.js';
import { formatFunding } from './responses.js';
import { MAXIMUM_FUNDING_AUD, MINIMUM_FUNDING_AUD } from './rules.js';

export { selectFunding as findFunding, selectFundings as listFundings } from './repository.js';

export const ADVANCE_FUNDING_JOB = 'advance_funding';

/** Commits the funding before the processor is called, so that no payment can lack its record. */
export async function startFunding(context, attempt, { amountAud, returnUrl }) {
  const funding = await runMoneyAction(
    context,
    { ...attempt, isKycRequired: false },
    (transaction, user) =>
      createFunding(transaction, { userId: user.id, amountAud: new Big(amountAud), returnUrl }),
  );
  return { ...funding, ...(await openCheckout(context, funding.id)) };
}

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
  await enqueueJob(context, ADVANCE_FUNDING_JOB, { subjectId: funding.id });
  return formatFunding(funding);
}

export async function getFunding(context, { userId, fundingId }) {
  const funding = await selectFunding(context, fundingId);
  if (funding?.userId !== userId) throw createCommonError('not_found');
  return formatFunding(funding);
}

/** Returns `{ processorRef, checkoutUrl }` of a committed funding. */
export async function openCheckout(context, fundingId) {
  const funding = await selectFunding(context, fundingId);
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
