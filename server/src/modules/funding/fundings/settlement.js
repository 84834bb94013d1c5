import { enqueueJob } from '../../../jobs/queue.js';
import { updateActivityStatus } from '../../core/activity/service.js';
import { closeCases } from '../../core/cases/service.js';
import { queueEmail } from '../../core/emails/service.js';
import { getAvailableAccount, PLATFORM_ACCOUNTS } from '../../core/ledger/accounts.js';
import { increaseHold } from '../../core/ledger/holds.js';
import { postToLedger } from '../../core/ledger/postings.js';
import { recordNotifications } from '../../core/notifications/service.js';
import { withUserLock } from '../../identity/users/service.js';
import { collectDebt } from '../repayments/service.js';
import { APPLY_CARD_PAYMENT_JOB, MONITOR_DECLINE_JOB, RECHECK_FUNDING_JOB } from './jobNames.js';
import { fundingLifecycle } from './lifecycle.js';
import { selectFunding, updateFundingStatus, updateRepaidAmount } from './repository.js';

const WAITING_CASE_TYPES = ['unconfirmed_funding', 'mismatched_funding', 'late_funding'];

/** Calls `action(transaction, funding)` under the user's lock, if the funding is still pending. */
export function withPendingFunding(context, { id, userId }, action) {
  return withUserLock(context, userId, async (transaction) => {
    const funding = await selectFunding(transaction, id);
    if (funding.status === 'pending') await action(transaction, funding);
  });
}

export async function creditFunding(transaction, funding) {
  const { id, userId, amountAud } = funding;
  await changeStatus(transaction, funding, { status: 'succeeded' });

  const movement = {
    from: PLATFORM_ACCOUNTS.funding,
    to: getAvailableAccount(userId),
    currency: 'AUD',
    amount: amountAud,
  };
  await postToLedger(transaction, [{ type: 'funding', referenceId: id, movements: [movement] }]);

  if (funding.holdId) return reserveCredit(transaction, funding);

  const repaidAud = await collectDebt(transaction, userId);
  if (repaidAud) await updateRepaidAmount(transaction, { fundingId: id, repaidAud });
  return sendCreditNotification(transaction, funding);
}

/** Locks the credit in the transaction that posts it, so that the customer cannot spend it first. */
async function reserveCredit(transaction, { holdId, userId, amountAud }) {
  await increaseHold(transaction, {
    type: 'funding_reserved',
    referenceId: holdId,
    userId,
    currency: 'AUD',
    amount: amountAud,
  });
  await enqueueJob(transaction, APPLY_CARD_PAYMENT_JOB, { subjectId: holdId });
}

async function sendCreditNotification(transaction, funding) {
  const { id, userId, amountAud, status, stage } = funding;
  const isLate = status === 'failed' || ['unconfirmed', 'under_review'].includes(stage);
  const details = {
    creditAud: amountAud,
    reference: funding.reference,
    time: transaction.clock.now(),
  };
  const event = { userId, type: 'funding_credited', resourceId: id, details };
  if (isLate) await recordNotifications(transaction, [event]);
  else await queueEmail(transaction, event);
}

export async function failFunding(transaction, funding, { failureCause, failureReason }) {
  await changeStatus(transaction, funding, { status: 'failed', failureCause, failureReason });

  if (funding.holdId) {
    await enqueueJob(transaction, APPLY_CARD_PAYMENT_JOB, { subjectId: funding.holdId });
  } else if (funding.stage === 'under_review') {
    await recordNotifications(transaction, [
      { userId: funding.userId, type: 'funding_failed', resourceId: funding.id },
    ]);
  }
  if (failureCause === 'declined') {
    await enqueueJob(transaction, MONITOR_DECLINE_JOB, { subjectId: funding.id });
  }
  if (funding.processorRef) {
    await enqueueJob(transaction, RECHECK_FUNDING_JOB, { subjectId: funding.id });
  }
}

async function changeStatus(transaction, { id, status: previousStatus }, changes) {
  const { status } = changes;
  fundingLifecycle.assertTransition(previousStatus, status);

  await updateFundingStatus(transaction, { fundingId: id, ...changes });
  await updateActivityStatus(transaction, { resourceId: id, direction: 'in', status });
  const outcome = status === 'succeeded' ? 'credited' : 'failed';
  await closeCases(transaction, { types: WAITING_CASE_TYPES, subjectId: id, outcome });
}
