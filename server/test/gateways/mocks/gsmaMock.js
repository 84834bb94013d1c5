import { randomUUID } from 'node:crypto';
import { Router } from 'express';
import { ACCOUNT_NAMES, FAILING_ACCOUNT_NUMBER } from '../../../dev/gateways/fakePayoutGateway.js';
import { startMockServer } from './mockServer.js';

const BASE_PATH = '/v1.2/mm';
const CLIENT_ID = 'boab';
const CLIENT_SECRET = 'gsma-test-secret';
const AMOUNT_PATTERN = /^(0|[1-9]\d{0,17})(\.\d{1,4})?$/;
const ERRORS = {
  unauthorised: { errorCategory: 'authorisation', errorCode: 'clientAuthorisationError' },
  invalid: { errorCategory: 'validation', errorCode: 'formatError' },
  duplicate: { errorCategory: 'businessRule', errorCode: 'duplicateRequest' },
  notFound: { errorCategory: 'identification', errorCode: 'identifierError' },
  rateLimit: { errorCategory: 'businessRule', errorCode: 'rateLimitError' },
  closedAccount: {
    errorCategory: 'businessRule',
    errorCode: 'incorrectState',
    errordescription: 'The recipient account is closed',
  },
};

/** With `isAsynchronous`, a creation responds with 202 and a request state, not 201 and a transaction. */
export async function startGsmaMock({ isAsynchronous = false } = {}) {
  const payouts = new Map();
  const accessTokens = new Set();
  let outcome = 'paid_out';
  let nextRejection = null;
  let linkPrefix = '';
  let pollLimit;

  function issueToken(request, response) {
    const isAuthorised =
      request.get('Authorization') === `Basic ${btoa(`${CLIENT_ID}:${CLIENT_SECRET}`)}` &&
      request.body.grant_type === 'client_credentials';
    if (!isAuthorised) return response.status(401).json({ error: 'invalid_client' });

    const accessToken = randomUUID();
    accessTokens.add(`Bearer ${accessToken}`);
    return response.json({ access_token: accessToken, expires_in: 3600 });
  }

  function requireToken(request, response, next) {
    if (accessTokens.has(request.get('Authorization'))) return next();
    return response.status(401).json(ERRORS.unauthorised);
  }

  function settlePayout(payout) {
    if (payout.status !== 'pending' || outcome === 'pending') return;
    const isFailingAccount = payout.request.creditParty[0].value === FAILING_ACCOUNT_NUMBER;
    payout.status = isFailingAccount ? 'failed' : outcome;
  }

  function createTransaction(request, response) {
    const payoutId = request.get('X-CorrelationID');
    const rejection = nextRejection ?? findRejection(payoutId, request.body);
    nextRejection = null;
    if (rejection) return response.status(400).json(rejection);

    const payout = {
      payoutId,
      reference: request.body.requestingOrganisationTransactionReference,
      serverCorrelationId: randomUUID(),
      transactionReference: `REF-${payouts.size + 1}`,
      type: request.params.type,
      request: request.body,
      walletProvider: request.get('X-Account-Holding-Institution-Identifier'),
      status: 'pending',
      pollLimit,
      pollCount: 0,
    };
    payouts.set(payoutId, payout);
    settlePayout(payout);
    return isAsynchronous
      ? response.status(202).json(toRequestState(payout))
      : response.status(201).json(toTransaction(payout));
  }

  function findRejection(payoutId, { amount, currency, creditParty }) {
    const isValid =
      payoutId &&
      typeof amount === 'string' &&
      AMOUNT_PATTERN.test(amount) &&
      currency &&
      creditParty?.every(({ key, value }) => key && value);
    if (!isValid) return ERRORS.invalid;
    return payouts.has(payoutId) ? ERRORS.duplicate : null;
  }

  function createReadHandler(idField, toResource) {
    return ({ params }, response) => {
      const payout = [...payouts.values()].find((candidate) => candidate[idField] === params.id);
      if (!payout) return response.status(404).json(ERRORS.notFound);

      settlePayout(payout);
      return response.json(toResource(payout));
    };
  }

  function countPoll({ params }, response, next) {
    const payout = [...payouts.values()].find(
      ({ serverCorrelationId }) => serverCorrelationId === params.id,
    );
    if (!payout) return next();
    payout.pollCount += 1;
    return payout.pollCount > payout.pollLimit
      ? response.status(400).json(ERRORS.rateLimit)
      : next();
  }

  function toLink({ serverCorrelationId, transactionReference, pollCount }) {
    const isPollLimitReached = pollCount >= pollLimit;
    const path =
      isAsynchronous && !isPollLimitReached
        ? `/requeststates/${serverCorrelationId}`
        : `/transactions/${transactionReference}`;
    return { link: linkPrefix + path };
  }

  const api = Router();
  api.post('/transactions/type/:type', createTransaction);
  api.get('/transactions/:id', createReadHandler('transactionReference', toTransaction));
  api.get(
    '/requeststates/:id',
    countPoll,
    createReadHandler('serverCorrelationId', toRequestState),
  );
  api.get('/responses/:id', createReadHandler('payoutId', toLink));
  api.get('/accounts/msisdn/:msisdn/accountname', getAccountName);
  api.use((_request, response) => response.status(404).json(ERRORS.notFound));
  const server = await startMockServer(
    Router().post('/token', issueToken).use(BASE_PATH, requireToken, api),
  );

  return {
    ...server,
    environment: {
      GSMA_URL: server.url + BASE_PATH,
      GSMA_TOKEN_URL: `${server.url}/token`,
      GSMA_CLIENT_ID: CLIENT_ID,
      GSMA_CLIENT_SECRET: CLIENT_SECRET,
      GSMA_DEBIT_ACCOUNT_ID: 'boab-settlement',
    },
    listPayouts: () => [...payouts.values()],
    listPaidPayouts: () => [...payouts.values()].filter(({ status }) => status === 'paid_out'),
    countTokens: () => accessTokens.size,
    revokeTokens: () => accessTokens.clear(),
    setOutcome(value) {
      outcome = value;
    },
    rejectNextTransaction(error) {
      nextRejection = error;
    },
    setPollLimit(value) {
      pollLimit = value;
    },
    setLinkPrefix(value) {
      linkPrefix = value;
    },
  };
}

function getAccountName({ params }, response) {
  const fullName = ACCOUNT_NAMES.get(params.msisdn);
  if (!fullName) return response.status(404).json(ERRORS.notFound);

  const [firstName, lastName] = fullName.split(' ');
  return response.json({ name: { firstName, lastName } });
}

function toProtocolStatus(status) {
  return status === 'paid_out' ? 'completed' : status;
}

function toTransaction({ request, type, transactionReference, status }) {
  const isCashPickup = request.internationalTransferInformation?.deliveryMethod === 'agent';
  return {
    ...request,
    type,
    transactionReference,
    transactionStatus: toProtocolStatus(status),
    ...(isCashPickup && { oneTimeCode: '48213907' }),
  };
}

function toRequestState({ serverCorrelationId, transactionReference, status, pollLimit }) {
  return {
    serverCorrelationId,
    status: toProtocolStatus(status),
    notificationMethod: 'polling',
    pollLimit,
    ...(status === 'paid_out' && { objectReference: transactionReference }),
    ...(status === 'failed' && { error: ERRORS.closedAccount }),
  };
}
