import { formatAmount } from '../../../utils/amounts.js';
import { ASSETS } from '../../../utils/currencies.js';
import { findBalance } from '../../core/ledger/balances.js';

export function formatVaultBalances(balances) {
  return ASSETS.map((asset) => {
    const { amount } = findBalance(balances, 'vault', asset);
    return { asset, balance: formatAmount(amount, asset) };
  });
}

export function omitSequence({ sequence, ...fields }) {
  return fields;
}
