import { formatAmount } from '../../../utils/amounts.js';
import { recordActivities } from '../../core/activity/service.js';
import { closeCases, openCase } from '../../core/cases/service.js';
import { getAvailableAccount, PLATFORM_ACCOUNTS } from '../../core/ledger/accounts.js';
import { postToLedger } from '../../core/ledger/postings.js';
import { recordNotifications } from '../../core/notifications/service.js';
import { absorbCorrection, postCorrection } from '../corrections/service.js';
import { collectDebt } from '../repayments/service.js';
import { createDepositError } from './errors.js';
import { depositLifecycle } from './lifecycle.js';
import { updateDepositStatus } from './repository.js';

const CASE_TYPES = [
  'unmatched_deposit',
  'foreign_deposit',
  'reversed_deposit',
  'unmatched_reversal',
];

/** `transaction` has locked the user. */
export async function creditDeposit(transaction, uncreditedDeposit, userId) {
  const deposit = await changeStatus(transaction, uncreditedDeposit, {
    status: 'credited',
    userId,
  });
  const { id, amount } = deposit;
  const accounts = { from: PLATFORM_ACCOUNTS.bank, to: getAvailableAccount(userId) };
  const movements = [{ ...accounts, currency: 'AUD', amount }];

  await postToLedger(transaction, [{ type: 'bank_deposit', referenceId: id, movements }]);
  await recordActivityAndNotification(transaction, deposit, {
    type: 'deposit_credited',
    activityFields: { direction: 'in', amount, currency: 'AUD', valueAud: amount },
    details: { creditAud: amount },
  });
  await collectDebt(transaction, userId);
}

/** Takes a credited deposit back: from the wallet, and the rest as a debt. */
export async function reverseDeposit(transaction, creditedDeposit) {
  const deposit = await changeStatus(transaction, creditedDeposit, { status: 'reversed' });

  const { activityAmounts } = await postCorrection(transaction, toCorrectionFields(deposit));
  await recordActivityAndNotification(transaction, deposit, {
    type: 'deposit_reversed',
    activityFields: { direction: 'out', ...activityAmounts },
    details: { debitAud: activityAmounts.amount, owedAud: activityAmounts.counterAmount },
  });
}

/** Books the reversal of a credited deposit as the platform's loss. The customer keeps the money. */
export function absorbReversal(transaction, deposit) {
  return absorbCorrection(transaction, toCorrectionFields(deposit));
}

export async function sendToReview(transaction, deposit, { type, customerId, ...changes }) {
  const { id, amount, currency, payerName } = deposit;
  await changeStatus(transaction, deposit, { status: 'in_review', ...changes });

  const amountAud = currency === 'AUD' ? formatAmount(amount, currency) : undefined;
  const details = { amountAud, payerName };
  await openCase(transaction, { type, subjectId: id, customerId, details });
}

/** Ends a deposit, and any case about it, without an operator's decision. */
export async function withdrawFromReview(transaction, deposit, status) {
  // A decision also changes the case before the deposit, so the two cannot deadlock.
  await closeCases(transaction, { types: CASE_TYPES, subjectId: deposit.id, outcome: status });
  await changeStatus(transaction, deposit, { status });
}

export async function changeStatus(transaction, { id, status: fromStatus }, changes) {
  const deposit =
    depositLifecycle.canTransition(fromStatus, changes.status) &&
    (await updateDepositStatus(transaction, { depositId: id, fromStatus, ...changes }));
  if (!deposit) throw createDepositError('deposit_changed');
  return deposit;
}

function toCorrectionFields({ id, userId, reference, amount }) {
  return { userId, cause: 'reversed_deposit', resourceId: id, reference, amountAud: amount };
}

async function recordActivityAndNotification(transaction, deposit, event) {
  const { id: resourceId, userId, reference, payerName } = deposit;
  await recordActivities(transaction, [
    {
      userId,
      type: 'funding',
      subtype: 'bank_deposit',
      resourceId,
      reference,
      counterpartyName: payerName,
      ...event.activityFields,
    },
  ]);

  const details = { ...event.details, payerName, reference, time: transaction.clock.now() };
  await recordNotifications(transaction, [{ userId, type: event.type, resourceId, details }]);
}
