import { Router } from 'express';
import { startMockServer } from './mockServer.js';

const API_KEY = 'hyperswitch-test-key';
const MERCHANT_ID = 'merchant_boab';
const CANCELLABLE_STATUSES = ['requires_payment_method', 'requires_customer_action'];

export async function startHyperswitchMock() {
  const payments = new Map();
  const refunds = new Map();
  const disputes = new Map();
  let refundStatus = 'succeeded';
  let refundRefusal;

  function createPayment({ body }, response) {
    const isValid =
      /^[\w-]{30}$/.test(body.payment_id) &&
      Number.isInteger(body.amount) &&
      body.payment_link === true &&
      URL.canParse(body.return_url);
    if (!isValid) return sendError(response, 422, 'IR_06');
    if (payments.has(body.payment_id)) return sendError(response, 400, 'HE_01');

    const payment = {
      ...body,
      merchant_id: MERCHANT_ID,
      status: 'requires_payment_method',
      amount_received: null,
      error_message: null,
      payment_link: null,
    };
    payments.set(payment.payment_id, payment);
    const link = `${server.url}/payment_link/${MERCHANT_ID}/${payment.payment_id}`;
    return response.json({ ...payment, payment_link: { link, payment_link_id: 'plink_1' } });
  }

  function cancelPayment({ params }, response) {
    const payment = payments.get(params.id);
    if (!payment) return sendError(response, 404, 'HE_02');
    if (!CANCELLABLE_STATUSES.includes(payment.status)) return sendError(response, 400, 'IR_16');

    payment.status = 'cancelled';
    return response.json(payment);
  }

  function createRefund({ body }, response) {
    const payment = payments.get(body.payment_id);
    if (!payment) return sendError(response, 404, 'HE_02');
    if (refundRefusal) return sendError(response, refundRefusal.status, refundRefusal.code);

    const totalCents = [...refunds.values()]
      .filter((refund) => refund.payment_id === body.payment_id && refund.status !== 'failed')
      .reduce((sum, refund) => sum + refund.amount, body.amount);
    if (totalCents > payment.amount_received) return sendError(response, 400, 'IR_13');
    if (refunds.has(body.refund_id)) return sendError(response, 400, 'HE_01');

    refunds.set(body.refund_id, { ...body, status: refundStatus });
    return response.json(refunds.get(body.refund_id));
  }

  function getRefund({ params }, response) {
    const refund = refunds.get(params.id);
    if (refund?.status === 'pending') refund.status = refundStatus;
    return sendResource(response, refund);
  }

  function listDisputes({ query: { limit = 10, offset = 0 } }, response) {
    const newestDisputes = [...disputes.values()].reverse();
    response.json(newestDisputes.slice(Number(offset), Number(offset) + Number(limit)));
  }

  /** Creates or replaces the dispute of a payment. */
  function setDispute(paymentId, fields) {
    disputes.set(paymentId, {
      dispute_id: `dp_${paymentId}`,
      payment_id: paymentId,
      amount: String(payments.get(paymentId)?.amount ?? 1000),
      currency: 'AUD',
      dispute_stage: 'dispute',
      dispute_status: 'dispute_opened',
      connector_reason: 'fraudulent',
      created_at: new Date().toISOString(),
      ...fields,
    });
  }

  function completePayment(paymentId, changes) {
    Object.assign(payments.get(paymentId), changes);
  }

  const router = Router();
  router.use((request, response, next) =>
    request.get('api-key') === API_KEY ? next() : sendError(response, 401, 'IR_01'),
  );
  router.post('/payments', createPayment);
  router.get('/payments/:id', ({ params }, response) =>
    sendResource(response, payments.get(params.id)),
  );
  router.post('/payments/:id/cancel', cancelPayment);
  router.post('/refunds', createRefund);
  router.get('/refunds/:id', getRefund);
  router.get('/disputes/list', listDisputes);
  const server = await startMockServer(router);

  return {
    ...server,
    environment: { HYPERSWITCH_URL: server.url, HYPERSWITCH_API_KEY: API_KEY },
    listPayments: () => [...payments.values()],
    listRefunds: () => [...refunds.values()],
    completePayment,
    setDispute,
    approvePayment(paymentId) {
      const { amount } = payments.get(paymentId);
      completePayment(paymentId, { status: 'succeeded', amount_received: amount });
    },
    declinePayment(paymentId, failureReason) {
      completePayment(paymentId, { status: 'failed', error_message: failureReason });
    },
    challengePayment(paymentId) {
      completePayment(paymentId, { status: 'requires_customer_action' });
    },
    refuseRefunds(status, code) {
      refundRefusal = { status, code };
    },
    setRefundOutcome(status) {
      refundStatus = status;
    },
  };
}

function sendResource(response, resource) {
  return resource ? response.json(resource) : sendError(response, 404, 'HE_02');
}

function sendError(response, status, code) {
  return response.status(status).json({ error: { type: 'invalid_request', code, message: code } });
}
