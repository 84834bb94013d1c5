import { createCommonError } from '../../../errors.js';
import { enqueueJob } from '../../../jobs/queue.js';
import { Big, ZERO } from '../../../utils/amounts.js';
import { updateActivityAmount } from '../../core/activity/service.js';
import { recordAuditEntry } from '../../core/audit/service.js';
import { assertNotOwnCase, closeCases, openPaymentCase } from '../../core/cases/service.js';
import { createUserError } from '../../identity/users/errors.js';
import { findUser, withUserLock } from '../../identity/users/service.js';
import { absorbCorrection, correctWallet, findCorrection } from '../corrections/service.js';
import { readPayment } from './checkout.js';
import { createFundingError } from './errors.js';
import { RECHECK_FUNDING_JOB } from './jobNames.js';
import { advanceFunding } from './polling.js';
import { scheduleRecheck } from './rechecks.js';
import { selectFunding, updateProcessorResponse, updateStaffResolution } from './repository.js';
import { formatOperatorFunding } from './responses.js';
import { creditFunding, failFunding } from './settlement.js';

const PAID_STATUSES = ['succeeded', 'mismatched'];
const UNPAID_STATUSES = ['declined', 'cancelled'];

export async function getOperatorFunding(context, fundingId) {
  return formatOperatorFunding(await selectFunding(context, fundingId));
}

/** Reads a payment from the processor now, and applies its status as the funding's job would. */
export async function recheckForOperator(context, { operatorId, fundingId }) {
  const funding = await selectFunding(context, fundingId);
  if (!funding) throw createCommonError('not_found');
  assertNotOwnCase(operatorId, funding.userId);

  const { userId, reference, amountAud } = formatOperatorFunding(funding);
  await recordAuditEntry(context, {
    operatorId,
    action: 'funding_rechecked',
    customerId: userId,
    resourceId: funding.id,
    details: { reference, amountAud },
  });
  try {
    if (funding.status === 'pending') await advanceFunding(context, funding.id);
    else if (funding.processorRef) await recheckFunding(context, funding.id);
  } catch (error) {
    context.logger.warn({ err: error, fundingId }, 'Card payment outcome is unknown');
    throw createFundingError('card_processor_unavailable');
  }
  return getOperatorFunding(context, funding.id);
}

/** Credits what the processor took, or without a response from it, what the customer asked for. */
export async function resolveAsCredited(transaction, { subjectId: fundingId }) {
  const funding = await selectFunding(transaction, fundingId);
  const { closedAt } = await findUser(transaction, funding.userId);
  if (closedAt) throw createUserError('account_closed');

  const { status, receivedAud } = funding.processorResponse ?? {};
  if (status === 'mismatched' && !receivedAud) throw createFundingError('funding_not_in_aud');

  const amountAud = receivedAud ? new Big(receivedAud) : funding.amountAud;
  await updateActivityAmount(transaction, { resourceId: fundingId, amountAud });
  await creditFunding(
    transaction,
    await updateStaffResolution(transaction, { fundingId, amountAud }),
  );
  await enqueueJob(transaction, RECHECK_FUNDING_JOB, { subjectId: fundingId });
}

export async function resolveAsFailed(transaction, { subjectId: fundingId }) {
  const { amountAud } = await selectFunding(transaction, fundingId);
  const funding = await updateStaffResolution(transaction, { fundingId, amountAud });
  if (funding.status === 'pending')
    await failFunding(transaction, funding, { failureCause: 'reviewed' });
}

export async function loadUnpaidFundingCorrection(transaction, fundingId) {
  const { id, userId, reference, amountAud } = await selectFunding(transaction, fundingId);
  return { userId, cause: 'unpaid_funding', resourceId: id, reference, amountAud };
}

/** Reads the payment of a failed or staff-resolved funding, in case it has changed since. */
export async function recheckFunding(context, fundingId) {
  const storedFunding = await selectFunding(context, fundingId);
  if (storedFunding.status === 'succeeded' && !storedFunding.isResolvedByStaff) return;

  const result = await readPayment(context, storedFunding);
  await withUserLock(context, storedFunding.userId, async (transaction, user) => {
    const funding = await selectFunding(transaction, fundingId);
    await scheduleRecheck(transaction, RECHECK_FUNDING_JOB, funding);
    if (result.status === funding.processorResponse?.status) return;

    await updateProcessorResponse(transaction, fundingId, result);
    await applyLateResult(transaction, { user, funding, status: result.status });
  });
}

async function applyLateResult(transaction, { user, funding, status }) {
  if (funding.status === 'succeeded' && UNPAID_STATUSES.includes(status)) {
    await openPaymentCase(transaction, 'contradicted_funding', funding);
  }
  if (funding.status === 'succeeded' && status === 'succeeded') {
    const amountAud = await endContradiction(transaction, funding.id);
    // Only staff can pass money on from a closed account.
    if (user.closedAt && amountAud.gt(ZERO)) {
      await openPaymentCase(transaction, 'late_funding', { ...funding, amountAud });
    }
  }
  if (funding.status === 'failed' && PAID_STATUSES.includes(status)) {
    // Staff may already have returned the money of a funding that they resolved.
    const needsStaff = status === 'mismatched' || funding.isResolvedByStaff || user.closedAt;
    if (needsStaff) await openPaymentCase(transaction, 'late_funding', funding);
    else await creditFunding(transaction, funding);
  }
}

/**
 * The bank has approved a credited payment after all, so any correction of it is reversed once.
 * Returns the amount that this added to the wallet.
 */
export async function endContradiction(transaction, resourceId) {
  const resolution = {
    types: ['contradicted_funding'],
    subjectId: resourceId,
    outcome: 'credited',
  };
  await closeCases(transaction, resolution);

  const charge = await findCorrection(transaction, { resourceId, cause: 'unpaid_funding' });
  const credit = { resourceId, cause: 'paid_funding' };
  if (!charge || (await findCorrection(transaction, credit))) return ZERO;

  const fields = { ...charge, ...credit, chargedAt: charge.createdAt };
  if (!charge.isAbsorbed) return correctWallet(transaction, fields);

  await absorbCorrection(transaction, fields);
  return ZERO;
}
