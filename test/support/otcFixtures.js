import { NOW } from './fixtures';

export function buildOtcRequest(overrides) {
  return {
    id: 'otc-1',
    userId: 'user-1',
    base: 'BTC',
    quote: 'AUD',
    side: 'buy',
    fixedLeg: 'quote',
    amount: '60060.00',
    status: 'requested',
    quotedPrice: null,
    baseAmount: null,
    quoteExpiresAt: null,
    expiresInSeconds: null,
    declinedBy: null,
    tradeId: null,
    createdAt: NOW,
    updatedAt: NOW,
    ...overrides,
  };
}

export function buildQuotedRequest(overrides) {
  return buildOtcRequest({
    status: 'quoted',
    quotedPrice: '100100',
    baseAmount: '0.60000000',
    quoteExpiresAt: '2027-01-09T22:46:00.000Z',
    expiresInSeconds: 300,
    ...overrides,
  });
}

/** Adds the fields that only an operator receives. */
export function toOperatorRequest(request) {
  const customer = {
    id: 'user-2',
    email: 'kofi@boab.test',
    handle: 'kofi',
    legalName: 'Kofi Mensah',
    language: 'en',
  };
  return { ...request, userId: customer.id, customer, referencePrice: '100000', ageSeconds: 720 };
}
