import Big from 'big.js';
import { useGetAvailableBalancesQuery } from '../../services/walletsApi';

/** Returns what the wallet lacks to accept a quote, or null if that is nothing or unknown. */
export function useShortfall({ side, base, amount, baseAmount }) {
  const { data: balances } = useGetAvailableBalancesQuery();
  if (!balances) return null;

  const [currency, cost] = side === 'buy' ? ['AUD', amount] : [base, baseAmount];
  const missingAmount = new Big(cost).minus(balances[currency]);
  return missingAmount.gt(0) ? { currency, amount: missingAmount } : null;
}
