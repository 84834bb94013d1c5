import { createResponseError } from '../http.js';
import { createGsmaClient } from './client.js';
import { describeError, getRequestStateError, isDuplicateRequest, isRejection } from './errors.js';
import { buildAccountNamePath, buildTransaction, buildTransactionPath } from './requests.js';

/** Marks a payoutRef that names a request state, because no transaction exists yet. */
const REQUEST_STATE_PREFIX = 'request:';

/** PayoutGateway over the GSMA Mobile Money API 1.2. `payoutId` is the client correlation ID. */
export function createGsmaGateway({
  debitAccountId,
  successStatuses,
  failureStatuses,
  ...options
}) {
  const client = createGsmaClient(options);

  function readTransaction(response) {
    const { transactionReference: payoutRef, transactionStatus, oneTimeCode } = response.body;
    if (!payoutRef || !transactionStatus) throw createUnexpectedResponseError(response);

    if (includesStatus(failureStatuses, transactionStatus)) {
      return createResult('failed', { payoutRef, failureReason: transactionStatus });
    }
    const status = includesStatus(successStatuses, transactionStatus) ? 'paid_out' : 'pending';
    return createResult(status, { payoutRef, collectionCode: oneTimeCode || null });
  }

  async function getTransaction(reference) {
    const path = `/transactions/${encodeURIComponent(reference)}`;
    return readTransaction(await client.sendRequest('transaction read', path));
  }

  function readRequestState(response) {
    const { serverCorrelationId, objectReference } = response.body;
    const status = response.body.status?.toLowerCase();
    const payoutRef = REQUEST_STATE_PREFIX + serverCorrelationId;
    const error = getRequestStateError(response.body);

    if (status === 'pending') return createResult('pending', { payoutRef });
    if (status === 'completed' && objectReference) return getTransaction(objectReference);
    if (status === 'failed' && !isDuplicateRequest(error)) {
      return createResult('failed', { payoutRef, failureReason: describeError(error) });
    }
    throw createResponseError(response, `request state ${status}, error code ${error?.errorCode}`);
  }

  /** The provider chooses between answering with a request state and with the transaction. */
  function readPayout(response) {
    return response.body.serverCorrelationId
      ? readRequestState(response)
      : readTransaction(response);
  }

  async function findByCorrelationId(payoutId) {
    const response = await client.sendRequest('response lookup', `/responses/${payoutId}`);
    if (response.status === 404) return createResult('not_found');
    if (!response.body.link) throw createUnexpectedResponseError(response);

    const path = client.resolveLink(response.body.link);
    return readPayout(await client.sendRequest('linked resource read', path));
  }

  return {
    async submit(payout) {
      const path = buildTransactionPath(payout.recipient);
      const response = await client.sendRequest('transaction creation', path, {
        method: 'POST',
        headers: { 'X-CorrelationID': payout.payoutId },
        json: buildTransaction(payout, debitAccountId),
      });
      if (response.status !== 400 && response.status !== 404) return readPayout(response);

      if (isRejection(response.body) && !payout.isResubmission) {
        return createResult('failed', { failureReason: describeError(response.body) });
      }
      const original = await findByCorrelationId(payout.payoutId);
      if (original.status === 'not_found') throw createUnexpectedResponseError(response);
      return original;
    },

    async getStatus({ payoutId, payoutRef }) {
      if (!payoutRef) return findByCorrelationId(payoutId);
      if (!payoutRef.startsWith(REQUEST_STATE_PREFIX)) return getTransaction(payoutRef);

      const path = `/requeststates/${payoutRef.slice(REQUEST_STATE_PREFIX.length)}`;
      return readPayout(await client.sendRequest('request state read', path));
    },

    async findAccountName(account) {
      if (account.method === 'cash') return null;

      const response = await client.sendRequest('account name read', buildAccountNamePath(account));
      if (response.status === 404) return null;
      if (response.status !== 200) throw createUnexpectedResponseError(response);

      const { fullName, firstName, middleName, lastName } = response.body.name ?? {};
      return fullName || [firstName, middleName, lastName].filter(Boolean).join(' ') || null;
    },
  };
}

function createResult(status, details) {
  return { status, payoutRef: null, failureReason: null, collectionCode: null, ...details };
}

function createUnexpectedResponseError(response) {
  const { errorCode } = response.body;
  return createResponseError(
    response,
    errorCode ? `error code ${errorCode}` : 'a field is missing',
  );
}

function includesStatus(statuses, transactionStatus) {
  return statuses.some((status) => status.toLowerCase() === transactionStatus.toLowerCase());
}
