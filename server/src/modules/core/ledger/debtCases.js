import { addHours } from 'date-fns/addHours';
import { withTransaction } from '../../../db/transaction.js';
import { formatAmount } from '../../../utils/amounts.js';
import { closeCases, lockOpenCase, openCase, updateCaseDetails } from '../cases/service.js';
import { claimDueDebts, selectDebt, updateReviewTime } from './debtRepository.js';

const CASE_TYPE = 'unpaid_debt';
const FIRST_REVIEW_DAYS = 7;
const NEXT_REVIEW_DAYS = 30;

export function getFirstReviewTime({ clock }) {
  return addHours(clock.now(), FIRST_REVIEW_DAYS * 24);
}

export function deferDebtReview(transaction, userId) {
  const reviewAt = addHours(transaction.clock.now(), NEXT_REVIEW_DAYS * 24);
  return updateReviewTime(transaction, { userId, reviewAt });
}

export function openDueDebtCases(context) {
  return withTransaction(context, async (transaction) => {
    for (const { userId, amount } of await claimDueDebts(transaction)) {
      const subject = { type: CASE_TYPE, subjectId: userId, customerId: userId };
      await openCase(transaction, { ...subject, details: formatDetails(amount) });
    }
  });
}

/** Gives the user's open debt case the current amount, or closes it if they owe nothing. */
export async function updateDebtCase(transaction, userId) {
  const staffCase = await lockOpenCase(transaction, { type: CASE_TYPE, subjectId: userId });
  if (!staffCase) return;

  const debt = await selectDebt(transaction, userId);
  if (debt) await updateCaseDetails(transaction, staffCase.id, formatDetails(debt.amount));
  else await closeCases(transaction, { types: [CASE_TYPE], subjectId: userId, outcome: 'repaid' });
}

function formatDetails(amount) {
  return { amountAud: formatAmount(amount, 'AUD') };
}
