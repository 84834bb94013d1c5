const FUND_WALLET = { routeName: 'FundWallet', labelKey: 'common.fundWallet' };
const OPEN_VAULT = { routeName: 'Vault', labelKey: 'activity.actions.openVault' };

/** The filters in display order, each with the illustration and action of its empty state. */
export const ACTIVITY_FILTERS = {
  all: { icon: 'time', badges: ['KE', 'BTC', 'AU'], action: FUND_WALLET },
  transfer: {
    icon: 'paper-plane',
    badges: ['KE', 'SN', 'GH'],
    action: { routeName: 'Recipients', labelKey: 'activity.actions.sendMoney' },
  },
  funding: { icon: 'card', badges: ['AU'], action: FUND_WALLET },
  trade: {
    icon: 'swap-horizontal',
    badges: ['BTC', 'ETH', 'USDT'],
    action: { routeName: 'Markets', labelKey: 'activity.actions.openMarkets' },
  },
  vault: { icon: 'lock-closed', badges: ['ETH', 'USDT', 'BTC'], action: OPEN_VAULT },
  interest: { icon: 'sparkles', badges: ['USDT', 'BTC', 'ETH'], action: OPEN_VAULT },
};
