import { formatAmount } from '../../../utils/amounts.js';

export function formatBlocker({
  type,
  action,
  currency,
  amount,
  valueAud,
  resourceType,
  resourceId,
}) {
  return {
    type,
    action,
    currency: currency ?? null,
    amount: amount ? formatAmount(amount, currency) : null,
    valueAud: valueAud ? formatAmount(valueAud, 'AUD') : null,
    resourceType,
    resourceId: resourceId ?? null,
  };
}
