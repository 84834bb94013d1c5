import { secondsInMinute } from 'date-fns/constants';
import { getSecondsSince } from '../../../utils/dates.js';
import { openPaymentCase } from '../../core/cases/service.js';
import { cancelUnpaidPayment, ensureCheckout, readPayment } from './checkout.js';
import { selectFunding, updateProcessorResponse, updateStage } from './repository.js';
import {
  CHECKOUT_CREATION_TIMEOUT_SECONDS,
  CHECKOUT_TTL_MINUTES,
  UNCONFIRMED_FUNDING_MINUTES,
} from './rules.js';
import { creditFunding, failFunding, withPendingFunding } from './settlement.js';

const STAGES_BY_PAYMENT_STATUS = { unpaid: 'awaiting_payment', processing: 'processing' };

/** Reads the processor's status of a pending funding, and settles it if the payment has ended. */
export async function advanceFunding(context, fundingId) {
  const storedFunding = await selectFunding(context, fundingId);
  try {
    const funding = await ensureCheckout(context, storedFunding);
    if (funding.status !== 'pending') return { isPending: false };

    const result = isCheckoutExpired(context, funding)
      ? await cancelUnpaidPayment(context, funding)
      : await readPayment(context, funding);
    await applyPaymentResult(context, funding, result);
  } catch (error) {
    await withPendingFunding(context, storedFunding, recordFailedPoll);
    throw error;
  }
  return { isPending: (await selectFunding(context, fundingId)).status === 'pending' };
}

export function applyPaymentResult(context, storedFunding, result) {
  return withPendingFunding(context, storedFunding, async (transaction, funding) => {
    const { status, failureReason, summary } = result;
    if (summary !== funding.processorResponse?.summary) {
      await updateProcessorResponse(transaction, funding.id, result);
    }

    if (status === 'succeeded') return creditFunding(transaction, funding);
    if (status === 'mismatched') return escalateFunding(transaction, funding, 'mismatched_funding');
    if (status === 'declined') {
      return failFunding(transaction, funding, { failureCause: 'declined', failureReason });
    }
    if (status === 'cancelled') {
      const failureCause = isCheckoutExpired(transaction, funding) ? 'expired' : 'cancelled';
      return failFunding(transaction, funding, { failureCause });
    }
    return recordStage(transaction, funding, STAGES_BY_PAYMENT_STATUS[status]);
  });
}

async function recordFailedPoll(transaction, funding) {
  if (funding.processorRef) return recordStage(transaction, funding, 'unconfirmed');

  // Nobody has had the address of a checkout, so the card cannot have been charged.
  if (getAgeSeconds(transaction, funding) >= CHECKOUT_CREATION_TIMEOUT_SECONDS) {
    await failFunding(transaction, funding, { failureCause: 'unavailable' });
  }
}

async function recordStage(transaction, funding, stage) {
  if (funding.stage === 'under_review') return;

  if (getAgeSeconds(transaction, funding) >= UNCONFIRMED_FUNDING_MINUTES * secondsInMinute) {
    await escalateFunding(transaction, funding, 'unconfirmed_funding');
  } else if (stage !== funding.stage) {
    await updateStage(transaction, { fundingId: funding.id, stage });
  }
}

async function escalateFunding(transaction, funding, caseType) {
  if (funding.stage === 'under_review') return;
  await updateStage(transaction, { fundingId: funding.id, stage: 'under_review' });
  await openPaymentCase(transaction, caseType, funding);
}

function isCheckoutExpired(context, funding) {
  return getAgeSeconds(context, funding) >= CHECKOUT_TTL_MINUTES * secondsInMinute;
}

function getAgeSeconds({ clock }, { createdAt }) {
  return getSecondsSince(createdAt, clock.now());
}
