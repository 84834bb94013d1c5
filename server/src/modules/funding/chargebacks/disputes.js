import { subYears } from 'date-fns/subYears';
import { processEach } from '../../../jobs/processEach.js';
import { Big, getSmallerAmount } from '../../../utils/amounts.js';
import { recordActivities } from '../../core/activity/service.js';
import { closeCases, openPaymentCase } from '../../core/cases/service.js';
import { PLATFORM_ACCOUNTS } from '../../core/ledger/accounts.js';
import { chargeUser, creditUser, getActivityAmounts } from '../../core/ledger/debts.js';
import { recordNotifications } from '../../core/notifications/service.js';
import { liftFreeze, setFrozenState, withUserLock } from '../../identity/users/service.js';
import { endContradiction } from '../fundings/review.js';
import { findFundingByProcessorRef } from '../fundings/service.js';
import { chargebackLifecycle } from './lifecycle.js';
import {
  insertChargeback,
  selectActiveChargebacks,
  selectChargebacksByDispute,
  updateChargebackStatus,
} from './repository.js';

const FREEZE_CAUSE = 'chargeback';

/** Applies the changes to the past year's disputes. The work does not depend on the number of fundings. */
export async function readDisputes(context) {
  const since = subYears(context.clock.now(), 1);
  const disputes = await context.gateways.funding.listDisputes({ since });
  const chargebacks = await selectChargebacksByDispute(
    context,
    disputes.map(({ disputeRef }) => disputeRef),
  );
  const chargebacksByRef = new Map(
    chargebacks.map((chargeback) => [chargeback.disputeRef, chargeback]),
  );

  const changedDisputes = disputes.filter((dispute) =>
    hasChanged(dispute, chargebacksByRef.get(dispute.disputeRef)),
  );
  await processEach(context, changedDisputes, applyDispute);
}

/** A dispute that was won before it was first read has moved no money. */
function hasChanged({ status }, chargeback) {
  return chargeback
    ? chargebackLifecycle.canTransition(chargeback.status, status)
    : status !== 'won';
}

async function applyDispute(context, dispute) {
  const funding = await findFundingByProcessorRef(context, dispute.processorRef);
  // The wallet has nothing to give back. If the funding is credited later, the next read applies it.
  if (funding?.status !== 'succeeded') return;

  await withUserLock(context, funding.userId, async (transaction, user) => {
    const [chargeback] = await selectChargebacksByDispute(transaction, [dispute.disputeRef]);
    if (!hasChanged(dispute, chargeback)) return;

    if (chargeback) await endDispute(transaction, { user, chargeback, status: dispute.status });
    else await createChargeback(transaction, { user, funding, dispute });
  });
}

async function createChargeback(transaction, { user, funding, dispute }) {
  // Only a paid funding can be disputed, so a correction of it as unpaid would charge it twice.
  await endContradiction(transaction, funding.id);

  const userId = user.id;
  const amountAud = getSmallerAmount(
    new Big(dispute.amountAud ?? funding.amountAud),
    funding.amountAud,
  );
  const chargeback = await insertChargeback(transaction, {
    ...dispute,
    userId,
    fundingId: funding.id,
    amountAud,
  });

  const amount = await chargeUser(transaction, {
    type: 'chargeback',
    referenceId: chargeback.id,
    userId,
    to: PLATFORM_ACCOUNTS.funding,
    amount: amountAud,
  });
  await recordActivityAndNotification(transaction, chargeback, {
    direction: 'out',
    amount,
    type: 'chargeback_opened',
  });
  if (!user.isFrozen)
    await setFrozenState(transaction, { userId, isFrozen: true, cause: FREEZE_CAUSE });
  await openPaymentCase(transaction, 'chargeback', chargeback);
}

async function endDispute(transaction, { user, chargeback, status }) {
  const { id, userId, amountAud } = chargeback;
  await updateChargebackStatus(transaction, { chargebackId: id, status });
  if (status !== 'won') return;

  const amount = await creditUser(transaction, {
    type: 'chargeback_reversal',
    referenceId: id,
    userId,
    from: PLATFORM_ACCOUNTS.funding,
    amount: amountAud,
    chargedAt: chargeback.createdAt,
  });
  await recordActivityAndNotification(transaction, chargeback, {
    direction: 'in',
    amount,
    type: 'chargeback_reversed',
  });

  const otherChargebacks = await selectActiveChargebacks(transaction, userId);
  if (otherChargebacks.length === 0) await liftFreeze(transaction, { userId, cause: FREEZE_CAUSE });

  // Only staff can pass money on from a closed account.
  if (user.closedAt) await openPaymentCase(transaction, 'chargeback', chargeback);
  else await closeCases(transaction, { types: ['chargeback'], subjectId: id, outcome: 'won' });
}

/** `amount` is the change to the wallet. */
async function recordActivityAndNotification(
  transaction,
  { id: resourceId, userId, amountAud },
  { direction, amount, type },
) {
  const amounts = getActivityAmounts({ totalAmount: amountAud, walletAmount: amount });
  await recordActivities(transaction, [
    { userId, type: 'chargeback', direction, resourceId, ...amounts },
  ]);
  await recordNotifications(transaction, [{ userId, type, resourceId }]);
}
