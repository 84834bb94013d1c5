import { ZERO } from '../../../utils/amounts.js';
import { ASSETS } from '../../../utils/currencies.js';
import { findBalance, listAccountBalances, listBalances } from '../../core/ledger/balances.js';
import { selectAccruals, selectDueAccruals } from './positionRepository.js';

// A position is the ledger's vault balance in one asset, with the interest that it has accrued.

/** Returns the user's position in every asset, including the empty ones. */
export async function listVaultPositions(context, userId) {
  const balances = await listBalances(context, userId);
  const accruals = await selectAccruals(context, userId);

  return ASSETS.map((asset) => {
    const { id, amount: balance } = findBalance(balances, 'vault', asset);
    const accrual = accruals.find((candidate) => candidate.asset === asset);
    const walletAmount = findBalance(balances, 'available', asset).amount;
    return {
      id,
      userId,
      asset,
      balance,
      walletAmount,
      accruedInterest: accrual?.accruedInterest ?? ZERO,
    };
  });
}

/** Returns the positions of `userIds` with a date before `today` to accrue, earliest first. */
export async function listDuePositions(context, { userIds, today }) {
  const accruals = await selectDueAccruals(context, { userIds, today });
  if (accruals.length === 0) return [];

  const balances = await listAccountBalances(context, { userIds, account: 'vault' });
  const amountsByPosition = new Map(
    balances.map(({ userId, currency, amount }) => [`${userId} ${currency}`, amount]),
  );
  return accruals.map((accrual) => ({
    ...accrual,
    balance: amountsByPosition.get(`${accrual.userId} ${accrual.asset}`),
  }));
}
