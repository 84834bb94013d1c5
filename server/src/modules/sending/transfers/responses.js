import { formatAmount } from '../../../utils/amounts.js';
import { getSecondsSince } from '../../../utils/dates.js';
import { isSameName } from '../../../utils/names/comparison.js';
import { formatPayee } from '../payees/responses.js';
import { formatSource, formatTerms } from '../quotes/responses.js';

export const TRACKING_PATH = '/track';

/**
 * The sender's view. It never includes the flag reason or the failure reason, and has a `trackingUrl`
 * only with `publicUrl`. A withdrawal has no one to share one with.
 */
export function formatSentTransfer(transfer, publicUrl) {
  const { fundingId, cardAud, tradeId, trackingToken } = transfer;
  return {
    ...formatSharedFields(transfer),
    ...formatSource(transfer),
    tradeId,
    fundingId,
    cardAud: cardAud && formatAmount(cardAud, 'AUD'),
    trackingUrl:
      publicUrl && !transfer.isWithdrawal ? `${publicUrl}${TRACKING_PATH}/${trackingToken}` : null,
  };
}

/** What both the sender and the payee see. */
function formatSharedFields(transfer) {
  const { typedReceiveAmount, recipient } = transfer;
  return {
    id: transfer.id,
    ...formatTerms(transfer),
    typedReceiveAmount:
      typedReceiveAmount && formatAmount(typedReceiveAmount, recipient.payoutCurrency),
    quoteId: transfer.quoteId,
    toUserId: transfer.toUserId,
    direction: 'out',
    isWithdrawal: transfer.isWithdrawal,
    status: transfer.status,
    isCancelled: transfer.isCancelled,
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
    ...formatSharedFields(transfer),
    quoteId: null,
    direction: 'in',
    sender: formatPayee(transfer.customer),
    timeline: transfer.timeline.slice(-1),
    createdAt: transfer.updatedAt,
  };
}

/** Staff never get the collection code, with which anyone could collect the cash. */
export function formatOperatorTransfer(transfer, now) {
  return {
    ...formatSentTransfer(transfer),
    collectionCode: null,
    hasCollectionCode: transfer.collectionCode !== null,
    customer: transfer.customer,
    flagReason: transfer.flagReason,
    accountHolder: formatAccountHolder(transfer),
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
    bankAccount: transfer.isWithdrawal ? describeBankAccount(recipient) : null,
    sendAud,
    feeAud,
    debitAud: sendAud,
    refundAud: sendAud,
    rate: currency === 'AUD' ? null : { amount: rate, currency },
    payout: { amount: receiveAmount, currency },
  };
}

function describeBankAccount({ providerName, accountNumber }) {
  return `${providerName}, •••• ${accountNumber.slice(-4)}`;
}

/** Returns null unless the payout failed, so a refund after a review has no cause. */
function getFailureCause({ status, timeline, failureCause, collectionCode }) {
  if (status !== 'refunded' || !timeline.some((event) => event.status === 'failed')) return null;
  if (timeline.some((event) => event.status === 'paid_out')) return 'other';
  return failureCause ?? (collectionCode ? 'not_collected' : 'other');
}

function formatAccountHolder({ accountHolderName: name, recipient }) {
  return name ? { name, isMatch: isSameName(name, recipient.name) } : null;
}
