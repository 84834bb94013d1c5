import { formatAmount } from '../../../utils/amounts.js';

export function formatRefund({ id, amountAud, status, createdAt }, { reference }) {
  return { id, reference, amountAud: formatAmount(amountAud, 'AUD'), status, createdAt };
}

export function formatOperatorRefund(refund, funding) {
  return {
    ...formatRefund(refund, funding),
    processorRef: funding.processorRef,
    processorResponse: refund.processorResponse,
  };
}
