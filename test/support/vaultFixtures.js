import { buildPage, NOW } from './fixtures';
import { mockMarket } from './marketFixtures';

const APR_PCT = { BTC: '2.50', ETH: '4.00', XRP: '2.00', BCH: '1.50', USDT: '6.50', EPT: '8.00' };
const ETH_POSITION = {
  balance: '0.88000000',
  accruedThisMonth: '0.00108400',
  accruedThisMonthAud: '5.42',
  valueAud: '4400.00',
};

/** Builds the response of GET /vault for a customer who has deposited 0.88 ETH. */
export function buildVault(overridesByAsset = {}) {
  const positions = Object.entries(APR_PCT).map(([asset, aprPct]) => ({
    id: `position-${asset}`,
    userId: 'user-1',
    asset,
    aprPct,
    balance: '0.00000000',
    accruedThisMonth: '0.00000000',
    accruedThisMonthAud: '0.00',
    valueAud: '0.00',
    walletAmount: '0.00000000',
    walletYearlyInterestAud: '0.00',
    ...(asset === 'ETH' && ETH_POSITION),
    ...overridesByAsset[asset],
  }));
  return buildPage(positions, {
    totalValueAud: '4400.00',
    accruedThisMonthAud: '5.42',
    nextPaymentDate: '2027-02-01',
    monthlyInterest: [{ month: '2026-12', valueAud: '14.34' }],
  });
}

export function buildVaultMove(overrides) {
  return {
    id: 'move-1',
    userId: 'user-1',
    type: 'deposit',
    asset: 'ETH',
    amount: '0.12000000',
    valueAud: '600.00',
    createdAt: NOW,
    ...overrides,
  };
}

export function buildInterestPayment(overrides) {
  return {
    id: 'payment-1',
    userId: 'user-1',
    asset: 'ETH',
    amount: '0.00298000',
    valueAud: '14.34',
    periodMonth: '2026-12',
    paidAt: '2026-12-31T13:00:30.000Z',
    ...overrides,
  };
}

export function mockVault(api) {
  mockMarket(api);
  api.onGet('/vault').reply(200, buildVault());
  api.onGet('/vault/interest-payments').reply(200, buildPage([buildInterestPayment()]));
}
