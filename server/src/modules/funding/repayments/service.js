import { processEach } from '../../../jobs/processEach.js';
import { formatAmount, ZERO } from '../../../utils/amounts.js';
import { recordActivities } from '../../core/activity/service.js';
import { findDebt, listSolventDebtors, repayDebt } from '../../core/ledger/debts.js';
import { withUserLock } from '../../identity/users/service.js';

/** Returns the contract's Debt, or undefined if the user owes nothing. */
export async function describeDebt(context, userId) {
  const debt = await findDebt(context, userId);
  if (!debt) return undefined;

  const { amount, referenceType, referenceId } = debt;
  return {
    owedAud: formatAmount(amount, 'AUD'),
    chargebackId: referenceType === 'chargeback' ? referenceId : null,
    correctionId: referenceType === 'correction' ? referenceId : null,
  };
}

/** Repays what the user owes from their available AUD. Returns the amount, or null if it is none. */
export async function collectDebt(transaction, userId) {
  const debt = await findDebt(transaction, userId);
  const amount = debt ? await repayDebt(transaction, userId, debt) : ZERO;
  if (amount.eq(ZERO)) return null;

  const subtype = debt.referenceType === 'correction' ? 'correction_repayment' : null;
  const event = { type: 'repayment', subtype, direction: 'out', resourceId: debt.referenceId };
  await recordActivities(transaction, [
    { userId, ...event, amount, currency: 'AUD', valueAud: amount },
  ]);
  return amount;
}

/** Collects the AUD that has reached a debtor in any way, such as a transfer or its refund. */
export async function collectDebts(context) {
  await processEach(context, await listSolventDebtors(context), collectUserDebt);
}

function collectUserDebt(context, { userId }) {
  return withUserLock(context, userId, (transaction) => collectDebt(transaction, userId));
}
