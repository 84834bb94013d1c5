const FUND_WALLET = { routeName: 'FundWallet', labelKey: 'common.fundWallet' };
const OPEN_VAULT = { routeName: 'Vault', labelKey: 'activity.actions.openVault' };

/** The filters in display order, each with the illustration and action of its empty state. */
export const ACTIVITY_FILTERS = {
  all: { illustration: 'activity', action: FUND_WALLET },
  transfer: {
    illustration: 'transfer',
    action: { routeName: 'Recipients', labelKey: 'activity.actions.sendMoney' },
  },
  funding: { illustration: 'wallet', action: FUND_WALLET },
  trade: {
    illustration: 'market',
    action: { routeName: 'Markets', labelKey: 'activity.actions.openMarkets' },
  },
  vault: { illustration: 'vault', action: OPEN_VAULT },
  interest: { illustration: 'vault', action: OPEN_VAULT },
};
