import { formatAmount } from '../../../utils/amounts.js';

export function formatFunding(funding) {
  return {
    id: funding.id,
    userId: funding.userId,
    amountAud: formatAmount(funding.amountAud, 'AUD'),
    processorRef: funding.processorRef,
    status: funding.status,
    failureReason: funding.failureReason,
    checkoutUrl: funding.status === 'pending' ? funding.checkoutUrl : null,
    createdAt: funding.createdAt,
    updatedAt: funding.updatedAt,
  };
}
