import { getSmallerAmount, ZERO } from '../../../utils/amounts.js';
import { getAvailableAccount, PLATFORM_ACCOUNTS } from './accounts.js';
import { getBalance } from './balances.js';
import { getFirstReviewTime, updateDebtCase } from './debtCases.js';
import {
  decreaseDebt,
  increaseDebt,
  increaseRecoveredAmount,
  insertWriteOff,
  selectDebt,
  selectWriteOffs,
} from './debtRepository.js';
import { postToLedger } from './postings.js';

export {
  selectDebt as findDebt,
  selectSolventDebtors as listSolventDebtors,
} from './debtRepository.js';

// Amounts are in AUD. Each function runs in a transaction that has locked the user.

const { losses, receivable } = PLATFORM_ACCOUNTS;

/**
 * Pays `amount` to the account `to`: from the available balance, and the rest as a debt. `type` is
 * the type of the resource `referenceId`. Returns what left the available balance.
 */
export async function chargeUser(transaction, { type, referenceId, userId, to, amount }) {
  const wallet = getAvailableAccount(userId);
  const takenAmount = getSmallerAmount(amount, await getBalance(transaction, wallet, 'AUD'));
  const owedAmount = amount.minus(takenAmount);

  await postAud(transaction, { type, referenceId }, [
    { from: wallet, to, amount: takenAmount },
    { from: receivable, to, amount: owedAmount },
  ]);
  if (owedAmount.gt(ZERO)) {
    const reviewAt = getFirstReviewTime(transaction);
    const debt = { userId, referenceType: type, referenceId, amount: owedAmount, reviewAt };
    await increaseDebt(transaction, debt);
    await updateDebtCase(transaction, userId);
  }
  return takenAmount;
}

/**
 * Pays `amount` from the account `from`: towards the debt, then towards what was written off since
 * the optional Date `chargedAt`, and the rest to the available balance. Returns that rest.
 */
export async function creditUser(transaction, { type, referenceId, userId, from, ...credit }) {
  const { amount, chargedAt } = credit;
  const debt = await selectDebt(transaction, userId);
  const clearedAmount = getSmallerAmount(amount, debt?.amount ?? ZERO);
  const recoveredAmount = await recoverWriteOffs(transaction, {
    userId,
    since: chargedAt,
    maximumAmount: amount.minus(clearedAmount),
  });
  const returnedAmount = amount.minus(clearedAmount).minus(recoveredAmount);

  await postAud(transaction, { type, referenceId }, [
    { from, to: receivable, amount: clearedAmount },
    { from, to: losses, amount: recoveredAmount },
    { from, to: getAvailableAccount(userId), amount: returnedAmount },
  ]);
  await reduceDebt(transaction, userId, clearedAmount);
  return returnedAmount;
}

/** Repays as much of `debt` as the available balance allows, and returns that amount. */
export async function repayDebt(transaction, userId, debt) {
  const wallet = getAvailableAccount(userId);
  const amount = getSmallerAmount(debt.amount, await getBalance(transaction, wallet, 'AUD'));

  await postAud(transaction, { type: 'repayment', referenceId: debt.referenceId }, [
    { from: wallet, to: receivable, amount },
  ]);
  await reduceDebt(transaction, userId, amount);
  return amount;
}

/** Moves all of `debt` to the platform's losses. */
export async function writeOffDebt(transaction, userId, { amount }) {
  const { id } = await insertWriteOff(transaction, { userId, amount });

  await postAud(transaction, { type: 'write_off', referenceId: id }, [
    { from: losses, to: receivable, amount },
  ]);
  await reduceDebt(transaction, userId, amount);
}

/**
 * Returns the amount fields of the activity of a charge or a credit of `totalAmount`, which changed
 * the available balance by `walletAmount`. The counter amount is the change to the debt.
 */
export function getActivityAmounts({ totalAmount, walletAmount }) {
  const amounts = { amount: walletAmount, currency: 'AUD', valueAud: walletAmount };
  if (walletAmount.eq(totalAmount)) return amounts;
  return { ...amounts, counterAmount: totalAmount.minus(walletAmount), counterCurrency: 'AUD' };
}

/** Without this, the user would get back the part of a charge that they never paid. */
async function recoverWriteOffs(transaction, { userId, since, maximumAmount }) {
  let totalAmount = ZERO;
  for (const { id, remainingAmount } of await selectWriteOffs(transaction, { userId, since })) {
    const amount = getSmallerAmount(remainingAmount, maximumAmount.minus(totalAmount));
    await increaseRecoveredAmount(transaction, { writeOffId: id, amount });
    totalAmount = totalAmount.plus(amount);
  }
  return totalAmount;
}

async function reduceDebt(transaction, userId, amount) {
  await decreaseDebt(transaction, { userId, amount });
  await updateDebtCase(transaction, userId);
}

function postAud(transaction, posting, movements) {
  const audMovements = movements.map((movement) => ({ ...movement, currency: 'AUD' }));
  return postToLedger(transaction, [{ ...posting, movements: audMovements }]);
}
