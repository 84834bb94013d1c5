import { formatAmount } from '../../../utils/amounts.js';

export function formatFunding(funding) {
  const isPending = funding.status === 'pending';
  return {
    id: funding.id,
    userId: funding.userId,
    transferId: funding.holdId,
    reference: funding.reference,
    amountAud: formatAmount(funding.amountAud, 'AUD'),
    repaidAud: funding.repaidAud && formatAmount(funding.repaidAud, 'AUD'),
    processorRef: funding.processorRef,
    status: funding.status,
    stage: isPending ? funding.stage : null,
    failureCause: funding.failureCause,
    failureReason: funding.failureReason,
    checkoutUrl: isPending ? funding.checkoutUrl : null,
    createdAt: funding.createdAt,
    updatedAt: funding.updatedAt,
  };
}

/** The subject of a case. Staff never get the customer's checkout. */
export function formatOperatorFunding(funding) {
  const { checkoutUrl, ...fields } = formatFunding(funding);
  return { ...fields, processorResponse: funding.processorResponse };
}
