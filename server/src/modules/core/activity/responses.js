import { formatAmount } from '../../../utils/amounts.js';

export function formatActivity({ sequence, ...activity }) {
  const { amount, currency, counterAmount, counterCurrency, valueAud } = activity;
  return {
    ...activity,
    amount: formatAmount(amount, currency),
    counterAmount: counterAmount && formatAmount(counterAmount, counterCurrency),
    valueAud: formatAmount(valueAud, 'AUD'),
  };
}
