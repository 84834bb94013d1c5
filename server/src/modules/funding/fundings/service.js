import { addSeconds } from 'date-fns/addSeconds';
import { subHours } from 'date-fns/subHours';
import { createCommonError } from '../../../errors.js';
import { enqueueJob } from '../../../jobs/queue.js';
import { Big, formatAmount } from '../../../utils/amounts.js';
import { insertWithUniqueReference } from '../../../utils/references.js';
import { recordActivities } from '../../core/activity/service.js';
import { findDebt } from '../../core/ledger/debts.js';
import { runMoneyAction } from '../../identity/moneyActions/service.js';
import { createUserError } from '../../identity/users/errors.js';
import { cancelUnpaidPayment, openCheckout } from './checkout.js';
import { createFundingError } from './errors.js';
import { ADVANCE_FUNDING_JOB, CHECK_FUNDING_JOB } from './jobNames.js';
import { applyPaymentResult } from './polling.js';
import {
  insertFunding,
  selectAttemptCounts,
  selectFunding,
  selectFundingByProcessorRef,
} from './repository.js';
import { formatFunding } from './responses.js';
import {
  CHECKOUT_CREATION_TIMEOUT_SECONDS,
  DECLINE_WINDOW_HOURS,
  MAXIMUM_DECLINED_COUNT,
  MAXIMUM_FUNDING_AUD,
  MAXIMUM_PENDING_COUNT,
  MINIMUM_FUNDING_AUD,
} from './rules.js';
import { failFunding, withPendingFunding } from './settlement.js';

export { openCheckout } from './checkout.js';
export {
  selectCreditedFundings as listCreditedFundings,
  selectDeclineWindow as listDeclineWindow,
  selectFunding as findFunding,
  selectFundingByProcessorRef as findFundingByProcessorRef,
  selectFundings as listFundings,
} from './repository.js';

/** Commits the funding before the processor is called, so that no payment can lack its record. */
export async function startFunding(context, attempt, { amountAud, returnUrl }) {
  const options = { ...attempt, isKycRequired: false, isFrozenAllowed: true };
  const funding = await runMoneyAction(context, options, async (transaction, user) => {
    const fields = { userId: user.id, amountAud: new Big(amountAud), returnUrl };
    if (user.isFrozen) await assertRepayment(transaction, fields);
    return createFunding(transaction, fields);
  });
  return { ...funding, ...(await openCheckout(context, funding.id)) };
}

/**
 * Call `openCheckout` once the transaction has committed. With `holdId`, the credit joins that hold
 * and APPLY_CARD_PAYMENT_JOB reports the outcome to its owner.
 */
export async function createFunding(transaction, { userId, amountAud, returnUrl, holdId }) {
  assertAmountInRange(amountAud);
  await assertWithinAttemptLimits(transaction, userId);

  const funding = await insertWithUniqueReference((reference) =>
    insertFunding(transaction, { userId, reference, amountAud, returnUrl, holdId }),
  );
  await recordActivities(transaction, [
    {
      userId,
      type: 'funding',
      subtype: holdId ? 'transfer_payment' : null,
      direction: 'in',
      resourceId: funding.id,
      reference: funding.reference,
      status: funding.status,
      amount: amountAud,
      currency: 'AUD',
      valueAud: amountAud,
    },
  ]);
  // `openCheckout` makes the job due, so the worker creates the checkout only if the API could not.
  const dueAt = addSeconds(funding.createdAt, CHECKOUT_CREATION_TIMEOUT_SECONDS);
  await enqueueJob(transaction, ADVANCE_FUNDING_JOB, { subjectId: funding.id, dueAt });
  return formatFunding(funding);
}

export async function getFunding(context, { userId, fundingId }) {
  const funding = await loadOwnFunding(context, { userId, fundingId });
  await requestCheck(context, funding);
  return formatFunding(funding);
}

/** Anyone can send `processorRef`, so it only prompts a poll of the processor. */
export async function recordCheckoutReturn(context, processorRef) {
  await requestCheck(context, await selectFundingByProcessorRef(context, processorRef));
}

/** Returns the ended funding, which has succeeded if the customer had already paid. */
export async function cancelFunding(context, { userId, fundingId }) {
  const funding = await loadOwnFunding(context, { userId, fundingId });
  if (funding.status === 'pending') await cancelCheckout(context, funding);

  const latestFunding = await selectFunding(context, fundingId);
  if (latestFunding.status === 'pending') throw createFundingError('funding_not_cancellable');
  return formatFunding(latestFunding);
}

async function cancelCheckout(context, funding) {
  if (!funding.processorRef) {
    return withPendingFunding(context, funding, (transaction, lockedFunding) =>
      failFunding(transaction, lockedFunding, { failureCause: 'cancelled' }),
    );
  }

  const result = await cancelUnpaidPayment(context, funding).catch((error) => {
    context.logger.warn({ err: error, fundingId: funding.id }, 'Failed to cancel the checkout');
    throw createFundingError('checkout_unavailable');
  });
  return applyPaymentResult(context, funding, result);
}

async function requestCheck(context, funding) {
  if (funding?.status !== 'pending') return;
  await enqueueJob(context, CHECK_FUNDING_JOB, { subjectId: funding.id });
}

async function loadOwnFunding(context, { userId, fundingId }) {
  const funding = await selectFunding(context, fundingId);
  if (funding?.userId !== userId) throw createCommonError('not_found');
  return funding;
}

/** A frozen account can pay in only what it owes, or the minimum if that is more. */
async function assertRepayment(context, { userId, amountAud }) {
  const debt = await findDebt(context, userId);
  if (!debt) throw createUserError('account_frozen');
  if (amountAud.gt(debt.amount) && amountAud.gt(MINIMUM_FUNDING_AUD)) {
    throw createFundingError('repayment_too_large', { owedAud: formatAmount(debt.amount, 'AUD') });
  }
}

function assertAmountInRange(amountAud) {
  if (amountAud.gte(MINIMUM_FUNDING_AUD) && amountAud.lte(MAXIMUM_FUNDING_AUD)) return;
  throw createFundingError('funding_amount_out_of_range', {
    minimumAud: MINIMUM_FUNDING_AUD,
    maximumAud: MAXIMUM_FUNDING_AUD,
  });
}

async function assertWithinAttemptLimits(context, userId) {
  const windowStart = subHours(context.clock.now(), DECLINE_WINDOW_HOURS);
  const { pendingCount, declinedCount } = await selectAttemptCounts(context, {
    userId,
    windowStart,
  });

  if (declinedCount >= MAXIMUM_DECLINED_COUNT) {
    throw createFundingError('too_many_declined_fundings', { hourCount: DECLINE_WINDOW_HOURS });
  }
  if (pendingCount >= MAXIMUM_PENDING_COUNT) {
    throw createFundingError('too_many_pending_fundings', { maximumCount: MAXIMUM_PENDING_COUNT });
  }
}
