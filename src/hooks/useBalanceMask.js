import { useSelector } from 'react-redux';
import { selectIsBalanceHidden } from '../features/preferencesSlice';
import { useFormatters } from './useFormatters';

const MASKED_AMOUNT = '••••••';

/** Returns a function that replaces a formatted amount while the user has hidden their balances. */
export function useBalanceMask() {
  const isBalanceHidden = useSelector(selectIsBalanceHidden);
  return (amountText) => (isBalanceHidden ? MASKED_AMOUNT : amountText);
}

/** Returns formatAmount with the mask, for a balance or for an amount in a list of past events. */
export function useBalanceFormatter() {
  const { formatAmount } = useFormatters();
  const maskBalance = useBalanceMask();
  return (value, currency, options) => maskBalance(formatAmount(value, currency, options));
}
