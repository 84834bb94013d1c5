import { formatAmount } from '../../../utils/amounts.js';
import { getMessage } from './messages.js';

export function formatNotification({ sequence, ...notification }, language) {
  const { type, amount, currency } = notification;
  return {
    ...notification,
    ...getMessage(type, language),
    amount: amount && formatAmount(amount, currency),
  };
}
