import { toSinglePage } from '../../../db/paging.js';
import { formatAmount } from '../../../utils/amounts.js';
import { WALLET_CURRENCIES } from '../../../utils/currencies.js';
import { findBalance, listBalances } from '../../core/ledger/balances.js';

export async function listWallets(context, userId) {
  const balances = await listBalances(context, userId);

  const wallets = WALLET_CURRENCIES.map((currency) => {
    const available = findBalance(balances, 'available', currency);
    return {
      id: available.id,
      userId,
      currency,
      available: formatAmount(available.amount, currency),
      locked: formatAmount(findBalance(balances, 'locked', currency).amount, currency),
    };
  });
  return toSinglePage(wallets);
}
