import { createHash } from 'node:crypto';
import { Big } from '../utils/amounts.js';
import { createJsonRequester, createResponseError, joinUrl } from './http.js';

const CURRENCY = 'AUD';
const ID_LENGTH = 30;
const DUPLICATE_ID_CODE = 'HE_01';
const NOT_CANCELLABLE_CODE = 'IR_16';
const REFUND_TOO_LARGE_CODE = 'IR_13';
const FAILED_PAYMENT_STATUSES = ['failed', 'cancelled', 'cancelled_post_capture', 'expired'];
const FINAL_REFUND_STATUSES = ['succeeded', 'failed'];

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

  async function getExistingCheckout(processorRef, amountAud) {
    const payment = await getPayment(processorRef);
    // Only the creation response carries the link, so it is rebuilt in Hyperswitch's format.
    const checkoutUrl = joinUrl(baseUrl, `/payment_link/${payment.merchant_id}/${processorRef}`);
    return { processorRef, status: toFundingStatus(payment, amountAud), checkoutUrl };
  }

  return {
    async create({ fundingId, amountAud, returnUrl }) {
      const processorRef = deriveId('pay', fundingId);
      const response = await sendRequest('POST', '/payments', {
        payment_id: processorRef,
        amount: toCents(amountAud),
        currency: CURRENCY,
        capture_method: 'automatic',
        payment_link: true,
        return_url: returnUrl,
        profile_id: profileId,
      });
      if (hasErrorCode(response, DUPLICATE_ID_CODE)) {
        return getExistingCheckout(processorRef, amountAud);
      }
      const payment = readResource(response);
      const checkoutUrl = payment.payment_link?.link;
      if (!checkoutUrl) throw createResponseError(response, 'payment_link.link is missing');
      return { processorRef, status: toFundingStatus(payment, amountAud), checkoutUrl };
    },

    async getStatus({ processorRef, amountAud }) {
      const payment = await getPayment(processorRef);
      const status = toFundingStatus(payment, amountAud);
      const errorMessage = payment.error_message ?? payment.unified_message ?? null;
      return { status, failureReason: status === 'failed' ? errorMessage : null };
    },

    async cancel({ processorRef }) {
      const response = await sendRequest('POST', `/payments/${processorRef}/cancel`, {
        cancellation_reason: 'abandoned',
      });
      if (!hasErrorCode(response, NOT_CANCELLABLE_CODE)) readResource(response);
    },

    async refund({ refundId, processorRef, amountAud }) {
      const refundRef = deriveId('ref', refundId);
      // The read comes first: repeating a full refund can be refused as exceeding the payment.
      const existing = await sendRequest('GET', `/refunds/${refundRef}?force_sync=true`);
      if (existing.status !== 404) return toRefundResult(existing);

      const created = await sendRequest('POST', '/refunds', {
        refund_id: refundRef,
        payment_id: processorRef,
        amount: toCents(amountAud),
      });
      if (created.status !== 400) return toRefundResult(created);

      // A concurrent call with the same refundId may have caused the refusal.
      const concurrent = await sendRequest('GET', `/refunds/${refundRef}`);
      const isRefused = concurrent.status === 404 && hasErrorCode(created, REFUND_TOO_LARGE_CODE);
      if (isRefused) return { status: 'failed' };
      return toRefundResult(concurrent.status === 404 ? created : concurrent);
    },
  };
}

/** Hyperswitch IDs have 30 characters, too few for a UUID, so they are cut from its hash. */
function deriveId(prefix, uuid) {
  return `${prefix}_${createHash('sha256').update(uuid).digest('hex')}`.slice(0, ID_LENGTH);
}

function toCents(amountAud) {
  return new Big(amountAud).times('100').toNumber();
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

function toFundingStatus(payment, amountAud) {
  if (FAILED_PAYMENT_STATUSES.includes(payment.status)) return 'failed';
  if (payment.status !== 'succeeded' && payment.status !== 'partially_captured') return 'pending';

  const receivedCents = payment.amount_received ?? payment.amount;
  const isExactAmount = payment.currency === CURRENCY && receivedCents === toCents(amountAud);
  if (payment.status === 'succeeded' && isExactAmount) return 'succeeded';
  throw new Error(
    `Hyperswitch payment ${payment.payment_id} is ${payment.status} for ${receivedCents} ` +
      `${payment.currency} cents, expected AUD ${amountAud}`,
  );
}

function toRefundResult(response) {
  const { status } = readResource(response);
  return { status: FINAL_REFUND_STATUSES.includes(status) ? status : 'pending' };
}
