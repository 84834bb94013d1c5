import { Big } from '../../utils/amounts.js';

export const CURRENCY = 'AUD';

const FINAL_REFUND_STATUSES = ['succeeded', 'failed'];

/** Every other status of a payment is `processing`. */
const PAYMENT_STATUSES = {
  requires_payment_method: 'unpaid',
  requires_confirmation: 'unpaid',
  succeeded: 'succeeded',
  partially_captured: 'mismatched',
  failed: 'declined',
  cancelled: 'cancelled',
  cancelled_post_capture: 'cancelled',
  expired: 'cancelled',
};

/** Every other status of a dispute is `open`. */
const DISPUTE_STATUSES = {
  dispute_won: 'won',
  dispute_cancelled: 'won',
  dispute_lost: 'lost',
  dispute_accepted: 'lost',
  dispute_expired: 'lost',
};

export function toPaymentResult(payment, amountAud) {
  const status = PAYMENT_STATUSES[payment.status] ?? 'processing';
  if (status === 'succeeded' || status === 'mismatched') return toPaidResult(payment, amountAud);

  const errorMessage = payment.error_message ?? payment.unified_message ?? null;
  return {
    status,
    receivedAud: null,
    failureReason: status === 'declined' ? errorMessage : null,
    summary: [payment.status, errorMessage].filter(Boolean).join(': '),
  };
}

function toPaidResult(payment, amountAud) {
  const receivedAmount = formatCents(payment.amount_received ?? payment.amount);
  const receivedAud = payment.currency === CURRENCY ? receivedAmount : null;
  const isExactAmount = receivedAud !== null && new Big(receivedAud).eq(amountAud);
  return {
    status: payment.status === 'succeeded' && isExactAmount ? 'succeeded' : 'mismatched',
    receivedAud,
    failureReason: null,
    summary: `${payment.status}: ${payment.currency} ${receivedAmount}`,
  };
}

export function toRefundResult({ status, error_message: errorMessage }) {
  return {
    status: FINAL_REFUND_STATUSES.includes(status) ? status : 'pending',
    summary: [status, errorMessage].filter(Boolean).join(': '),
  };
}

/** A pre-dispute is the issuer's inquiry, which takes no money unless it is accepted or lost. */
export function isChargeback({ dispute_stage: stage, dispute_status: status }) {
  return stage !== 'pre_dispute' || ['dispute_accepted', 'dispute_lost'].includes(status);
}

export function toDispute(dispute) {
  return {
    disputeRef: dispute.dispute_id,
    processorRef: dispute.payment_id,
    amountAud: dispute.currency === CURRENCY ? formatCents(dispute.amount) : null,
    status: DISPUTE_STATUSES[dispute.dispute_status] ?? 'open',
    reason: dispute.connector_reason ?? null,
  };
}

function formatCents(cents) {
  return new Big(String(cents)).div('100').toFixed(2);
}
