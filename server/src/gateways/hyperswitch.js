import { createHash } from 'node:crypto';
import { Big } from '../utils/amounts.js';
import { createJsonRequester, createResponseError, joinUrl } from './http.js';

const CURRENCY = 'AUD';
const ID_LENGTH = 30;
const DUPLICATE_ID_CODE = 'HE_01';
const NOT_CANCELLABLE_CODE = 'IR_16';
// The payment is too old, has too many refunds, is smaller than the refund, or is not refundable.
const REFUND_REFUSAL_CODES = ['IR_05', 'IR_12', 'IR_13', 'IR_14'];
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

/** FundingGateway over the Hyperswitch v1 API. */
export function createHyperswitchGateway({ baseUrl, apiKey, profileId, timeoutMs }) {
  const requestJson = createJsonRequester({ timeoutMs });

  function sendRequest(method, path, json) {
    return requestJson(`Hyperswitch ${method} ${path}`, joinUrl(baseUrl, path), {
      method,
      json,
      headers: { 'api-key': apiKey },
    });
  }

  async function getPayment(processorRef) {
    return readResource(await sendRequest('GET', `/payments/${processorRef}?force_sync=true`));
  }

  async function getExistingCheckout(processorRef) {
    const payment = await getPayment(processorRef);
    // Only the creation response carries the link, so it is rebuilt in Hyperswitch's format.
    const checkoutUrl = joinUrl(baseUrl, `/payment_link/${payment.merchant_id}/${processorRef}`);
    return { processorRef, checkoutUrl };
  }

  async function findRefund({ refundId }) {
    const response = await sendRequest(
      'GET',
      `/refunds/${deriveId('ref', refundId)}?force_sync=true`,
    );
    return response.status === 404 ? null : toRefundResult(response);
  }

  return {
    async create({ fundingId, amountAud, returnUrl }) {
      const processorRef = deriveId('pay', fundingId);
      const response = await sendRequest('POST', '/payments', {
        payment_id: processorRef,
        amount: toCents(amountAud),
        currency: CURRENCY,
        capture_method: 'automatic',
        authentication_type: 'three_ds',
        payment_link: true,
        return_url: returnUrl,
        profile_id: profileId,
      });
      if (hasErrorCode(response, DUPLICATE_ID_CODE)) return getExistingCheckout(processorRef);

      const checkoutUrl = readResource(response).payment_link?.link;
      if (!checkoutUrl) throw createResponseError(response, 'payment_link.link is missing');
      return { processorRef, checkoutUrl };
    },

    async getStatus({ processorRef, amountAud }) {
      return toPaymentResult(await getPayment(processorRef), amountAud);
    },

    async cancel({ processorRef }) {
      const response = await sendRequest('POST', `/payments/${processorRef}/cancel`, {
        cancellation_reason: 'abandoned',
      });
      if (!hasErrorCode(response, NOT_CANCELLABLE_CODE)) readResource(response);
    },

    async refund({ refundId, processorRef, amountAud }) {
      // The read comes first: repeating a full refund can be refused as exceeding the payment.
      const existing = await findRefund({ refundId });
      if (existing) return existing;

      const created = await sendRequest('POST', '/refunds', {
        refund_id: deriveId('ref', refundId),
        payment_id: processorRef,
        amount: toCents(amountAud),
      });
      if (![400, 422].includes(created.status)) return toRefundResult(created);

      // A concurrent call with the same refundId may have caused the refusal.
      const concurrent = await findRefund({ refundId });
      if (concurrent) return concurrent;

      const { code, message } = created.body.error ?? {};
      if (!REFUND_REFUSAL_CODES.includes(code)) return toRefundResult(created);
      return { status: 'failed', summary: `${code}: ${message}` };
    },

    findRefund,
  };
}

/** Hyperswitch IDs have 30 characters, too few for a UUID, so they are cut from its hash. */
function deriveId(prefix, uuid) {
  return `${prefix}_${createHash('sha256').update(uuid).digest('hex')}`.slice(0, ID_LENGTH);
}

function toCents(amountAud) {
  return new Big(amountAud).times('100').toNumber();
}

function formatCents(cents) {
  return new Big(String(cents)).div('100').toFixed(2);
}

function hasErrorCode(response, code) {
  return response.status === 400 && response.body.error?.code === code;
}

function readResource(response) {
  const { status, body } = response;
  if (status !== 200) throw createResponseError(response, `error code ${body.error?.code}`);
  if (typeof body.status !== 'string') throw createResponseError(response, 'status is missing');
  return body;
}

function toPaymentResult(payment, amountAud) {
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

function toRefundResult(response) {
  const { status, error_message: errorMessage } = readResource(response);
  return {
    status: FINAL_REFUND_STATUSES.includes(status) ? status : 'pending',
    summary: [status, errorMessage].filter(Boolean).join(': '),
  };
}
