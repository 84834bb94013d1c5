import { NOW } from './fixtures';
import { KENYAN_ACCOUNT, KENYAN_RECIPIENT } from './recipientFixtures';

export const KENYAN_SNAPSHOT = { ...KENYAN_ACCOUNT, handle: null };

export const PAYEE = { handle: 'kofi', name: 'Kofi B.' };

const KENYAN_TERMS = {
  userId: 'user-1',
  recipientId: KENYAN_RECIPIENT.id,
  recipient: KENYAN_SNAPSHOT,
  sendAud: '100.00',
  feeAud: '4.00',
  rate: '83.725',
  receiveAmount: '8038',
  payoutCurrency: 'KES',
  deliveryEstimate: 'minutes',
};

/** Overrides that turn a quote or a transfer into one that pays PAYEE. */
export const LOCAL_TERMS = {
  recipientId: null,
  toUserId: 'user-2',
  recipient: {
    ...PAYEE,
    countryCode: 'AU',
    payoutCurrency: 'AUD',
    method: 'wallet',
    accountNumber: null,
    formattedAccountNumber: null,
    providerCode: null,
    providerName: null,
  },
  rate: '1',
  receiveAmount: '96.00',
  payoutCurrency: 'AUD',
  deliveryEstimate: 'instant',
};

export function buildQuote(overrides) {
  return {
    id: 'quote-1',
    ...KENYAN_TERMS,
    convertedAud: '96.00',
    midRate: '85',
    totalCostAud: '5.44',
    remainingLimitAud: '18650.00',
    exceededTypicalMaxAmount: null,
    expiresAt: new Date(Date.parse(NOW) + 60_000).toISOString(),
    expiresInSeconds: 60,
    ...overrides,
  };
}

/** `statuses` lists the timeline; the last one is the current status. */
export function buildTransfer({ statuses = ['created', 'processing'], ...overrides } = {}) {
  return {
    id: 'transfer-1',
    ...KENYAN_TERMS,
    quoteId: 'quote-1',
    toUserId: null,
    direction: 'out',
    status: statuses.at(-1),
    reference: 'BOAB-7K2M-9QXD',
    payoutRef: null,
    collectionCode: null,
    timeline: statuses.map((status) => ({ status, createdAt: NOW })),
    createdAt: NOW,
    updatedAt: NOW,
    ...overrides,
  };
}

export function buildReceivedTransfer(overrides) {
  return buildTransfer({
    ...LOCAL_TERMS,
    recipient: { ...LOCAL_TERMS.recipient, handle: 'amina', name: 'Amina O.' },
    direction: 'in',
    sender: PAYEE,
    statuses: ['paid_out'],
    ...overrides,
  });
}

export const PAID_OUT = { statuses: ['created', 'processing', 'paid_out'] };
export const REFUNDED = { statuses: ['created', 'processing', 'failed', 'refunded'] };
export const CASH_PICKUP = {
  recipient: { ...KENYAN_SNAPSHOT, method: 'cash', providerCode: null, providerName: null },
  deliveryEstimate: 'same_day',
  collectionCode: '48217730',
  agentNetwork: 'Baraka Cash',
};
