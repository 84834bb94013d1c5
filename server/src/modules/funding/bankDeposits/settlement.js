import { formatAmount } from '../../../utils/amounts.js';
import { recordActivities } from '../../core/activity/service.js';
import { closeCases, openCase } from '../../core/cases/service.js';
import { getAvailableAccount, PLATFORM_ACCOUNTS } from '../../core/ledger/accounts.js';
import { postToLedger } from '../../core/ledger/postings.js';
import { recordNotifications } from '../../core/notifications/service.js';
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
  const accounts = { from: PLATFORM_ACCOUNTS.bank, to: getAvailableAccount(userId) };

  await postDeposit(transaction, deposit, { type: 'bank_deposit', accounts });
  await recordActivityAndNotification(transaction, deposit, {
    type: 'deposit_credited',
    direction: 'in',
  });
  await collectDebt(transaction, userId);
}

/** Takes a credited deposit back from the wallet. Throws if the wallet no longer has the amount. */
export async function reverseDeposit(transaction, creditedDeposit) {
  const deposit = await changeStatus(transaction, creditedDeposit, { status: 'reversed' });
  const accounts = { from: getAvailableAccount(deposit.userId), to: PLATFORM_ACCOUNTS.bank };

  await postDeposit(transaction, deposit, { type: 'bank_deposit_reversal', accounts });
  await recordActivityAndNotification(transaction, deposit, {
    type: 'deposit_reversed',
    direction: 'out',
  });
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

function postDeposit(transaction, { id, amount }, { type, accounts }) {
  const movements = [{ ...accounts, currency: 'AUD', amount }];
  return postToLedger(transaction, [{ type, referenceId: id, movements }]);
}

async function recordActivityAndNotification(transaction, deposit, { type, direction }) {
  const { id: resourceId, userId, amount, reference, payerName } = deposit;
  await recordActivities(transaction, [
    {
      userId,
      type: 'funding',
      subtype: 'bank_deposit',
      direction,
      resourceId,
      reference,
      amount,
      currency: 'AUD',
      counterpartyName: payerName,
      valueAud: amount,
    },
  ]);

  const amounts = direction === 'in' ? { creditAud: amount } : { debitAud: amount };
  const details = { ...amounts, payerName, reference, time: transaction.clock.now() };
  await recordNotifications(transaction, [{ userId, type, resourceId, details }]);
}
