import { Big } from '../../src/utils/amounts.js';
import { createCheckoutRouter, getCheckoutPath } from './checkoutRouter.js';

const UNPAID_RESULT = { status: 'unpaid', receivedAud: null, failureReason: null };

export function createFakeFundingGateway() {
  const payments = new Map();
  const refunds = new Map();
  const disputes = new Map();
  let refundOutcome = 'succeeded';
  let isAvailable = true;

  function assertAvailable() {
    if (!isAvailable) throw new Error('Fake funding gateway is unavailable');
  }

  function completePayment(processorRef, result) {
    const payment = payments.get(processorRef);
    if (payment) Object.assign(payment, { receivedAud: null, failureReason: null, ...result });
  }

  function approvePayment(processorRef, receivedAud = payments.get(processorRef)?.amountAud) {
    completePayment(processorRef, { status: 'succeeded', receivedAud });
  }

  function declinePayment(processorRef, failureReason = null) {
    completePayment(processorRef, { status: 'declined', failureReason });
  }

  function isRefundable({ processorRef, amountAud }) {
    const payment = payments.get(processorRef);
    // The dev database outlives this process, so a payment from before a restart stays refundable.
    if (!payment) return true;

    const totalAud = [...refunds.values()]
      .filter((refund) => refund.processorRef === processorRef && refund.status !== 'failed')
      .reduce((sum, refund) => sum.plus(refund.amountAud), new Big(amountAud));
    return payment.status === 'succeeded' && totalAud.lte(payment.receivedAud);
  }

  async function findRefund({ refundId }) {
    assertAvailable();
    if (refundOutcome === 'timeout') throw new Error(`Refund ${refundId} timed out`);

    const refund = refunds.get(refundId);
    if (!refund) return null;
    if (refund.status === 'pending') refund.status = refundOutcome;
    return { status: refund.status, summary: refund.status };
  }

  return {
    async create({ fundingId, amountAud, returnUrl }) {
      assertAvailable();
      const processorRef = `pay_${fundingId}`;
      if (!payments.has(processorRef)) {
        payments.set(processorRef, { amountAud, returnUrl, ...UNPAID_RESULT });
      }
      const checkoutUrl = new URL(getCheckoutPath(processorRef), returnUrl).href;
      return { processorRef, checkoutUrl };
    },

    async getStatus({ processorRef, amountAud }) {
      assertAvailable();
      // A checkout from before a restart can no longer be paid.
      const payment = payments.get(processorRef) ?? { ...UNPAID_RESULT, status: 'cancelled' };
      const { status, receivedAud, failureReason } = payment;
      const isMismatched = receivedAud !== null && !new Big(receivedAud).eq(amountAud);
      return {
        status: isMismatched ? 'mismatched' : status,
        receivedAud,
        failureReason,
        summary: receivedAud ? `${status}: AUD ${receivedAud}` : status,
      };
    },

    async cancel({ processorRef }) {
      assertAvailable();
      const payment = payments.get(processorRef);
      if (payment?.status === 'unpaid') payment.status = 'cancelled';
    },

    async refund({ refundId, processorRef, amountAud }) {
      assertAvailable();
      if (!refunds.has(refundId)) {
        const status = isRefundable({ processorRef, amountAud }) ? 'pending' : 'failed';
        refunds.set(refundId, { refundId, processorRef, amountAud, status });
      }
      return findRefund({ refundId });
    },

    findRefund,

    async listDisputes() {
      assertAvailable();
      return [...disputes.values()];
    },

    checkoutRouter: createCheckoutRouter({
      findPayment: (processorRef) => payments.get(processorRef),
      approvePayment,
      declinePayment,
    }),
    approvePayment,
    declinePayment,
    challengePayment: (processorRef) => completePayment(processorRef, { status: 'processing' }),
    disputePayment(processorRef, status) {
      const amountAud = payments.get(processorRef)?.receivedAud ?? null;
      const disputeRef = `dp_${processorRef}`;
      disputes.set(disputeRef, {
        disputeRef,
        processorRef,
        amountAud,
        status,
        reason: 'fraudulent',
      });
    },
    listRefunds: () => [...refunds.values()],
    setRefundOutcome(outcome) {
      refundOutcome = outcome;
    },
    setAvailable(value) {
      isAvailable = value;
    },
  };
}
