import { createCaseError } from '../../core/cases/errors.js';
import { deferDebtReview, openDueDebtCases } from '../../core/ledger/debtCases.js';
import { findDebt, writeOffDebt } from '../../core/ledger/debts.js';
import { recordNotifications } from '../../core/notifications/service.js';

// The case also closes when the customer owes nothing any more.
export const debtCaseTypes = {
  unpaid_debt: {
    queue: 'chargebacks',
    openDueCases: openDueDebtCases,
    outcomes: {
      deferred: (transaction, { customerId }) => deferDebtReview(transaction, customerId),
      written_off: resolveAsWrittenOff,
    },
  },
};

async function resolveAsWrittenOff(transaction, { customerId: userId, details }) {
  const debt = await findDebt(transaction, userId);
  // The audit entry has the amount of the case, which was read before the customer was locked.
  if (!debt.amount.eq(details.amountAud)) throw createCaseError('case_changed');

  await writeOffDebt(transaction, userId, debt);
  await recordNotifications(transaction, [
    { userId, type: `${debt.referenceType}_written_off`, resourceId: debt.referenceId },
  ]);
}
