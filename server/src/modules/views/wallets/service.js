import { toSinglePage } from '../../../db/paging.js';
import { findBalance } from '../../core/ledger/balances.js';
import { selectBalances } from '../../core/ledger/repository.js';
import { formatAmount } from '../../../utils/amounts.js';
import { WALLET_CURRENCIES } from '../../../utils/currencies.js';

export async function listWallets(context, userId) {
  const balances = await selectBalances(context, userId);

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
