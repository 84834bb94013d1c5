import { formatAmount } from '../../../utils/amounts.js';

/** The customer's view of a deposit that was credited to them. */
export function formatDeposit(deposit) {
  const { id, status, reference, amount, payerName, creditedAt, reversedAt } = deposit;
  const amountAud = formatAmount(amount, 'AUD');
  return { id, status, reference, amountAud, payerName, creditedAt, reversedAt };
}

export function formatOperatorDeposit(deposit) {
  const { id, status, amount, currency, payerName, paymentReference, bankReference } = deposit;
  return {
    id,
    status,
    amount: currency === 'AUD' ? formatAmount(amount, currency) : amount.toFixed(),
    currency,
    payerName,
    paymentReference,
    bankReference,
    reviewReason: deposit.reviewReason,
    createdAt: deposit.createdAt,
  };
}
