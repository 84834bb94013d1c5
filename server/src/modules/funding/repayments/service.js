import { ZERO } from '../../../utils/amounts.js';
import { recordActivities } from '../../core/activity/service.js';
import { findDebt, listSolventDebtors, repayDebt } from '../../core/ledger/debts.js';
import { withUserLock } from '../../identity/users/service.js';

/** Repays what the user owes from their available AUD. Returns the amount, or null if it is none. */
export async function collectDebt(transaction, userId) {
  const debt = await findDebt(transaction, userId);
  const amount = debt ? await repayDebt(transaction, userId, debt) : ZERO;
  if (amount.eq(ZERO)) return null;

  const event = { type: 'repayment', direction: 'out', resourceId: debt.referenceId };
  await recordActivities(transaction, [
    { userId, ...event, amount, currency: 'AUD', valueAud: amount },
  ]);
  return amount;
}

/** Collects the AUD that has reached a debtor in any way, such as a transfer or its refund. */
export async function collectDebts(context) {
  for (const { userId } of await listSolventDebtors(context)) {
    await withUserLock(context, userId, (transaction) => collectDebt(transaction, userId));
  }
}
