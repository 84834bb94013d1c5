import { createResponseError } from '../http.js';
import { createGsmaClient } from './client.js';
import {
  describeError,
  getFailureCause,
  getRequestStateError,
  isDuplicateRequest,
  isPermanentRejection,
  isRejection,
} from './errors.js';
import {
  buildAccountNamePath,
  buildRoutingHeaders,
  buildTransaction,
  buildTransactionPath,
} from './requests.js';
import { formatRequestStateRef, parseRequestStateRef } from './requestStateRefs.js';

/** PayoutGateway over the GSMA Mobile Money API 1.2. `payoutId` is the client correlation ID. */
export function createGsmaGateway({
  debitAccountId,
  agentNetwork = null,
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
    return createResult(status, {
      payoutRef,
      ...(oneTimeCode && { collectionCode: oneTimeCode, agentNetwork }),
    });
  }

  async function getTransaction(reference) {
    const path = `/transactions/${encodeURIComponent(reference)}`;
    return readTransaction(await client.sendRequest('transaction read', path));
  }

  function readRequestState(response) {
    const { serverCorrelationId, objectReference, pollLimit } = response.body;
    const status = response.body.status?.toLowerCase();
    const payoutRef = formatRequestStateRef({ id: serverCorrelationId, pollCount: pollLimit });
    const error = getRequestStateError(response.body);

    if (status === 'pending') return createResult('pending', { payoutRef });
    if (status === 'completed' && objectReference) return getTransaction(objectReference);
    if (status === 'failed' && !isDuplicateRequest(error)) {
      return createFailure(error);
    }
    throw createResponseError(response, `request state ${status}, error code ${error?.errorCode}`);
  }

  /** The provider chooses between responding with a request state and with the transaction. */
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

  /** Polls while the provider allows it, and looks the response up after that or on an error. */
  async function pollRequestState(payoutId, { id, pollCount }) {
    if (pollCount === 0) return findByCorrelationId(payoutId);
    try {
      return await readPayout(
        await client.sendRequest('request state read', `/requeststates/${id}`),
      );
    } catch (error) {
      if (!error.responseStatus) throw error;
      return findByCorrelationId(payoutId);
    }
  }

  async function readCreation(response, { payoutId, isResubmission }) {
    if (response.status !== 400 && response.status !== 404) return readPayout(response);

    const { body: error } = response;
    if (isRejection(error) && !isResubmission) return createFailure(error);

    const original = await findByCorrelationId(payoutId);
    if (original.status !== 'not_found') return original;
    if (isRejection(error) && isPermanentRejection(error)) return createFailure(error);
    throw Object.assign(createUnexpectedResponseError(response), { isRefusal: isRejection(error) });
  }

  return {
    async submit(payout) {
      const path = buildTransactionPath(payout.recipient);
      const response = await client.sendRequest('transaction creation', path, {
        method: 'POST',
        headers: { 'X-CorrelationID': payout.payoutId, ...buildRoutingHeaders(payout.recipient) },
        json: buildTransaction(payout, debitAccountId),
      });
      try {
        return await readCreation(response, payout);
      } catch (error) {
        // The payout was sent, even if a lookup after it was not.
        throw Object.assign(error, { isUnsent: false });
      }
    },

    async getStatus({ payoutId, payoutRef }) {
      if (!payoutRef) return findByCorrelationId(payoutId);
      const requestState = parseRequestStateRef(payoutRef);
      if (!requestState) return getTransaction(payoutRef);

      const result = await pollRequestState(payoutId, requestState);
      const isTransactionKnown = result.payoutRef && !parseRequestStateRef(result.payoutRef);
      if (isTransactionKnown || result.status === 'failed') return result;

      // The provider accepted this request, so it stays pending even if the lookup finds nothing.
      const { id, pollCount } = requestState;
      const nextRef = formatRequestStateRef({ id, pollCount: pollCount && pollCount - 1 });
      return createResult('pending', { payoutRef: nextRef });
    },

    async findAccountName(account) {
      if (account.method === 'cash') return null;

      const response = await client.sendRequest(
        'account name read',
        buildAccountNamePath(account),
        { headers: buildRoutingHeaders(account) },
      );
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

function createFailure(error) {
  const details = { failureReason: describeError(error), failureCause: getFailureCause(error) };
  return createResult('failed', details);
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
