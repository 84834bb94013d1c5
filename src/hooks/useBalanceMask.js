import { useSelector } from 'react-redux';
import { selectIsBalanceHidden } from '../features/preferencesSlice';

const MASKED_AMOUNT = '••••••';

/** Returns a function that replaces a formatted amount while the user has hidden their balances. */
export function useBalanceMask() {
  const isBalanceHidden = useSelector(selectIsBalanceHidden);
  return (amountText) => (isBalanceHidden ? MASKED_AMOUNT : amountText);
}
