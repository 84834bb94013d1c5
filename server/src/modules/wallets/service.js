import { toSinglePage } from '../../db/paging.js';
import { selectBalances } from '../../ledger/repository.js';
import { formatAmount } from '../../utils/amounts.js';
import { WALLET_CURRENCIES } from '../../utils/currencies.js';

export async function listWallets(context, userId) {
  const balances = await selectBalances(context, userId);
  const findBalance = (account, currency) =>
    balances.find((balance) => balance.account === account && balance.currency === currency);

  const wallets = WALLET_CURRENCIES.map((currency) => {
    const available = findBalance('available', currency);
    return {
      id: available.id,
      userId,
      currency,
      available: formatAmount(available.amount, currency),
      locked: formatAmount(findBalance('locked', currency).amount, currency),
    };
  });
  return toSinglePage(wallets);
}
