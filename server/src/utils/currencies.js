export const ASSETS = ['BTC', 'ETH', 'XRP', 'BCH', 'USDT', 'EPT'];
export const WALLET_CURRENCIES = ['AUD', ...ASSETS];

// KES has cents in ISO 4217, but is paid out in whole shillings.
const ZERO_DECIMAL_CURRENCIES = ['XOF', 'XAF', 'GNF', 'RWF', 'UGX', 'TZS', 'KES'];

export function getDecimals(currency) {
  if (ASSETS.includes(currency)) return 8;
  return ZERO_DECIMAL_CURRENCIES.includes(currency) ? 0 : 2;
}
