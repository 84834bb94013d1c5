import { formatAmount } from '../../../utils/amounts.js';
import { getSecondsSince } from '../../../utils/dates.js';
import { formatPayee } from '../payees/responses.js';
import { formatTerms } from '../quotes/responses.js';

/** The sender's view. It never includes the flag reason or the failure reason. */
export function formatSentTransfer(transfer) {
  const { typedReceiveAmount, recipient } = transfer;
  return {
    id: transfer.id,
    ...formatTerms(transfer),
    typedReceiveAmount:
      typedReceiveAmount && formatAmount(typedReceiveAmount, recipient.payoutCurrency),
    quoteId: transfer.quoteId,
    toUserId: transfer.toUserId,
    direction: 'out',
    status: transfer.status,
    reference: transfer.reference,
    paymentReference: transfer.paymentReference,
    payoutRef: transfer.payoutRef,
    collectionCode: transfer.status === 'refunded' ? null : transfer.collectionCode,
    agentNetwork: transfer.agentNetwork,
    failureCause: getFailureCause(transfer),
    timeline: transfer.timeline,
    createdAt: transfer.createdAt,
    updatedAt: transfer.updatedAt,
  };
}

/** The payee's view. It starts when the money arrived, so it shows nothing of a review. */
export function formatReceivedTransfer(transfer) {
  return {
    ...formatSentTransfer(transfer),
    quoteId: null,
    direction: 'in',
    sender: formatPayee(transfer.customer),
    timeline: transfer.timeline.slice(-1),
    createdAt: transfer.updatedAt,
  };
}

export function formatOperatorTransfer(transfer, now) {
  return {
    ...formatSentTransfer(transfer),
    customer: transfer.customer,
    flagReason: transfer.flagReason,
    failureReason: transfer.failureReason,
    providerResponse: transfer.providerResponse,
    ageSeconds: getSecondsSince(transfer.updatedAt, now),
  };
}

/** The values of a receipt or a refund email that is sent at `time`. */
export function formatEmailDetails(transfer, time) {
  const { reference, recipient, sendAud, feeAud, rate, receiveAmount } = transfer;
  const currency = recipient.payoutCurrency;
  return {
    reference,
    time,
    recipientName: recipient.name,
    providerName: recipient.providerName,
    sendAud,
    feeAud,
    refundAud: sendAud,
    rate: currency === 'AUD' ? null : { amount: rate, currency },
    payout: { amount: receiveAmount, currency },
  };
}

/** Returns null unless the payout failed, so a refund after a review has no cause. */
function getFailureCause({ timeline, failureCause, collectionCode }) {
  if (!timeline.some(({ status }) => status === 'failed')) return null;
  return failureCause ?? (collectionCode ? 'not_collected' : 'other');
}
