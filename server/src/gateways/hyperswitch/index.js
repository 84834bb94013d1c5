import { createHash } from 'node:crypto';
import { Big } from '../../utils/amounts.js';
import { createJsonRequester, createResponseError, joinUrl } from '../http.js';
import { CURRENCY, isChargeback, toDispute, toPaymentResult, toRefundResult } from './results.js';

const ID_LENGTH = 30;
const DUPLICATE_ID_CODE = 'HE_01';
const NOT_CANCELLABLE_CODE = 'IR_16';
// The payment is too old, has too many refunds, is smaller than the refund, or is not refundable.
const REFUND_REFUSAL_CODES = ['IR_05', 'IR_12', 'IR_13', 'IR_14'];
const DISPUTE_PAGE_SIZE = 100;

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

  async function getDisputePage(offset) {
    const response = await sendRequest(
      'GET',
      `/disputes/list?limit=${DISPUTE_PAGE_SIZE}&offset=${offset}`,
    );
    if (Array.isArray(response.body)) return response.body;
    throw createResponseError(response, `error code ${response.body.error?.code}`);
  }

  async function findRefund({ refundId }) {
    const response = await sendRequest(
      'GET',
      `/refunds/${deriveId('ref', refundId)}?force_sync=true`,
    );
    return response.status === 404 ? null : toRefundResult(readResource(response));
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
      if (![400, 422].includes(created.status)) return toRefundResult(readResource(created));

      // A concurrent call with the same refundId may have caused the refusal.
      const concurrent = await findRefund({ refundId });
      if (concurrent) return concurrent;

      const { code, message } = created.body.error ?? {};
      if (!REFUND_REFUSAL_CODES.includes(code)) return toRefundResult(readResource(created));
      return { status: 'failed', summary: `${code}: ${message}` };
    },

    findRefund,

    // Hyperswitch lists the newest first.
    async listDisputes({ since }) {
      const disputes = [];
      for (let offset = 0; ; offset += DISPUTE_PAGE_SIZE) {
        const page = await getDisputePage(offset);
        const recentDisputes = page.filter((dispute) => new Date(dispute.created_at) >= since);
        disputes.push(...recentDisputes.filter(isChargeback).map(toDispute));
        if (recentDisputes.length < DISPUTE_PAGE_SIZE) return disputes;
      }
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
