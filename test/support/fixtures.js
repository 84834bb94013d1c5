/** 10 January 2027, 09:41 in Sydney. */
export const NOW = '2027-01-09T22:41:00.000Z';

export const APP_CONFIG = {
  apiUrl: 'https://api.boab.test',
  supportPhone: '1800 160 401',
  supportEmail: 'help@boab.test',
  supportHours: { en: 'Every day, 8 am to 8 pm', fr: 'Tous les jours de 8 h à 20 h' },
  version: '1.0.0',
};

export const SERVER_CONFIG = {
  transfers: {
    fixedFeeAud: '3.00',
    feePct: '1',
    rateMarginPct: '1.5',
    minimumAud: '10.00',
    maximumAud: '10000.00',
    rollingLimitAud: '20000.00',
    rollingLimitDays: 30,
    quoteTtlSeconds: 60,
  },
  fundings: { minimumAud: '10.00', maximumAud: '10000.00' },
  trades: {
    minimumAud: '1.00',
    spreadBps: { BTC: 30, ETH: 30, XRP: 30, BCH: 30, USDT: 30, EPT: 50 },
    quoteTtlSeconds: 15,
    maximumPriceAgeSeconds: 60,
  },
  orders: { ttlDays: 30, maximumOpenCount: 50 },
  otc: {
    thresholdAud: '50000.00',
    maximumPriceDeviationPct: '5',
    maximumQuoteTtlSeconds: 300,
    requestTtlHours: 24,
  },
  app: {
    minimumVersion: '1.0.0',
    appStoreUrl: 'https://apps.example.com/boab',
    playStoreUrl: 'https://play.example.com/boab',
  },
  legal: {
    privacyPolicyUrl: 'https://boab.test/privacy',
    termsUrl: 'https://boab.test/terms',
    termsVersion: '1',
    austracRegistrationNumber: 'IND123',
    custodianName: 'Example Custody',
    insuranceStatement: 'Insured against theft.',
  },
};

export const buildPage = (items, fields) => ({ items, nextCursor: null, ...fields });

export const buildApiError = (code, params = {}) => ({ code, message: code, params });

export function buildUser(overrides) {
  return {
    id: 'user-1',
    authSubject: 'subject-1',
    email: 'amina@boab.test',
    role: 'customer',
    kycStatus: 'approved',
    kycRejectReason: null,
    handle: 'amina',
    walletId: '482177301956',
    legalName: 'Amina Okello',
    language: 'en',
    isPushEnabled: true,
    isEmailConfirmed: true,
    isEmailEnabled: true,
    isFrozen: false,
    createdAt: NOW,
    ...overrides,
  };
}

export function buildActivity(overrides) {
  return {
    id: 'activity-1',
    type: 'transfer',
    direction: 'out',
    resourceId: 'transfer-1',
    status: 'paid_out',
    amount: '100.00',
    currency: 'AUD',
    counterAmount: '8038',
    counterCurrency: 'KES',
    counterpartyName: 'Grace Wanjiru',
    counterpartyCountryCode: 'KE',
    valueAud: '100.00',
    createdAt: NOW,
    ...overrides,
  };
}

export function buildHome(overrides) {
  return {
    user: buildUser(),
    audAvailable: '0.00',
    audLocked: '0.00',
    audInOrders: '0.00',
    totalValueAud: '0.00',
    recentRecipients: [],
    recentActivity: [],
    usualCountryCode: null,
    hasTransfers: true,
    unreadNotificationCount: 0,
    ...overrides,
  };
}

/** Builds the response of GET /wallets from available balances by currency. */
export function buildWallets(balances = {}) {
  return buildPage(
    ['AUD', 'BTC', 'ETH', 'XRP', 'BCH', 'USDT', 'EPT'].map((currency) => {
      const zero = currency === 'AUD' ? '0.00' : '0.00000000';
      return {
        id: `wallet-${currency}`,
        userId: 'user-1',
        currency,
        available: balances[currency] ?? zero,
        locked: zero,
      };
    }),
  );
}
