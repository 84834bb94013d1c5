import { getSmallerAmount, ZERO } from '../../../utils/amounts.js';
import { getAvailableAccount, PLATFORM_ACCOUNTS } from './accounts.js';
import { decreaseDebt, increaseDebt, selectDebt } from './debtRepository.js';
import { postToLedger } from './postings.js';
import { getBalance } from './repository.js';

export {
  selectDebt as findDebt,
  selectSolventDebtors as listSolventDebtors,
} from './debtRepository.js';

// Amounts are in AUD. Each function runs in a transaction that has locked the user, and returns the
// amount by which it changed the available balance.

const { receivable } = PLATFORM_ACCOUNTS;

/** Pays `amount` to the account `to`: from the available balance, and the rest as a debt. */
export async function chargeUser(transaction, { type, referenceId, userId, to, amount }) {
  const wallet = getAvailableAccount(userId);
  const takenAmount = getSmallerAmount(amount, await getBalance(transaction, wallet, 'AUD'));
  const owedAmount = amount.minus(takenAmount);

  await postAud(transaction, { type, referenceId }, [
    { from: wallet, to, amount: takenAmount },
    { from: receivable, to, amount: owedAmount },
  ]);
  if (owedAmount.gt(ZERO))
    await increaseDebt(transaction, { userId, referenceId, amount: owedAmount });
  return takenAmount;
}

/** Pays `amount` from the account `from`: towards the debt, and the rest to the available balance. */
export async function reverseCharge(transaction, { type, referenceId, userId, from, amount }) {
  const debt = await selectDebt(transaction, userId);
  const clearedAmount = getSmallerAmount(amount, debt?.amount ?? ZERO);
  const returnedAmount = amount.minus(clearedAmount);

  await postAud(transaction, { type, referenceId }, [
    { from, to: receivable, amount: clearedAmount },
    { from, to: getAvailableAccount(userId), amount: returnedAmount },
  ]);
  await decreaseDebt(transaction, { userId, amount: clearedAmount });
  return returnedAmount;
}

/** Repays as much of `debt` as the available balance allows. */
export async function repayDebt(transaction, userId, debt) {
  const wallet = getAvailableAccount(userId);
  const amount = getSmallerAmount(debt.amount, await getBalance(transaction, wallet, 'AUD'));

  await postAud(transaction, { type: 'repayment', referenceId: debt.referenceId }, [
    { from: wallet, to: receivable, amount },
  ]);
  await decreaseDebt(transaction, { userId, amount });
  return amount;
}

function postAud(transaction, posting, movements) {
  const audMovements = movements.map((movement) => ({ ...movement, currency: 'AUD' }));
  return postToLedger(transaction, [{ ...posting, movements: audMovements }]);
}
