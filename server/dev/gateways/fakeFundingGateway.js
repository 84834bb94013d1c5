import { Big } from '../../src/utils/amounts.js';
import { createCheckoutRouter, getCheckoutPath } from './checkoutRouter.js';

export function createFakeFundingGateway() {
  const payments = new Map();
  const refunds = new Map();
  let refundOutcome = 'succeeded';
  let isAvailable = true;

  function assertAvailable() {
    if (!isAvailable) throw new Error('Fake funding gateway is unavailable');
  }

  function completePayment(processorRef, result) {
    const payment = payments.get(processorRef);
    if (payment?.status === 'pending') Object.assign(payment, result);
  }

  function approvePayment(processorRef) {
    completePayment(processorRef, { status: 'succeeded' });
  }

  function declinePayment(processorRef, failureReason) {
    completePayment(processorRef, { status: 'failed', failureReason });
  }

  function isRefundable({ processorRef, amountAud }) {
    const payment = payments.get(processorRef);
    // The dev database outlives this process, so a payment from before a restart stays refundable.
    if (!payment) return true;

    const totalAud = [...refunds.values()]
      .filter((refund) => refund.processorRef === processorRef && refund.status !== 'failed')
      .reduce((sum, refund) => sum.plus(refund.amountAud), new Big(amountAud));
    return payment.status === 'succeeded' && totalAud.lte(payment.amountAud);
  }

  return {
    async create({ fundingId, amountAud, returnUrl }) {
      assertAvailable();
      const processorRef = `pay_${fundingId}`;
      if (!payments.has(processorRef)) {
        payments.set(processorRef, {
          amountAud,
          returnUrl,
          status: 'pending',
          failureReason: null,
        });
      }
      const checkoutUrl = new URL(getCheckoutPath(processorRef), returnUrl).href;
      return { processorRef, status: payments.get(processorRef).status, checkoutUrl };
    },

    async getStatus({ processorRef, amountAud }) {
      assertAvailable();
      const payment = payments.get(processorRef);
      // A checkout from before a restart can no longer be paid.
      if (!payment) return { status: 'failed', failureReason: null };

      if (payment.status === 'succeeded' && !new Big(amountAud).eq(payment.amountAud)) {
        throw new Error(
          `Payment ${processorRef} took AUD ${payment.amountAud}, expected AUD ${amountAud}`,
        );
      }
      return { status: payment.status, failureReason: payment.failureReason };
    },

    async cancel({ processorRef }) {
      assertAvailable();
      declinePayment(processorRef, null);
    },

    async refund({ refundId, processorRef, amountAud }) {
      assertAvailable();
      if (!refunds.has(refundId)) {
        const status = isRefundable({ processorRef, amountAud }) ? 'pending' : 'failed';
        refunds.set(refundId, { refundId, processorRef, amountAud, status });
      }
      if (refundOutcome === 'timeout') throw new Error(`Refund ${refundId} timed out`);

      const refund = refunds.get(refundId);
      if (refund.status === 'pending') refund.status = refundOutcome;
      return { status: refund.status };
    },

    checkoutRouter: createCheckoutRouter({
      findPayment: (processorRef) => payments.get(processorRef),
      approvePayment,
      declinePayment,
    }),
    approvePayment,
    declinePayment,
    listRefunds: () => [...refunds.values()],
    setRefundOutcome(outcome) {
      refundOutcome = outcome;
    },
    setAvailable(value) {
      isAvailable = value;
    },
  };
}
