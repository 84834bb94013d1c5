import { formatAmount } from '../../../utils/amounts.js';
import { describeAccount } from './accounts.js';

export function formatRecipient(recipient) {
  const { lastSendAud, lastReceiveAmount, payoutCurrency } = recipient;
  return {
    ...recipient,
    ...describeAccount(recipient),
    lastSendAud: lastSendAud && formatAmount(lastSendAud, 'AUD'),
    lastReceiveAmount: lastReceiveAmount && formatAmount(lastReceiveAmount, payoutCurrency),
  };
}
