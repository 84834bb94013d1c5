import { toSinglePage } from '../../../db/paging.js';
import { formatAmount, sumField } from '../../../utils/amounts.js';
import { WALLET_CURRENCIES } from '../../../utils/currencies.js';
import { PLATFORM_ACCOUNTS } from '../../core/ledger/accounts.js';
import { listPlatformBalances } from '../../core/ledger/balances.js';
import { getPricesAud } from '../../trading/prices/service.js';
import { getValueAud } from '../../trading/prices/valuation.js';

// These record customers' money as it enters and leaves, so none of it is the platform's own.
const CLEARING_ACCOUNT_NAMES = [
  PLATFORM_ACCOUNTS.funding.name,
  PLATFORM_ACCOUNTS.bank.name,
  PLATFORM_ACCOUNTS.payout.name,
];

export async function listPositions(context) {
  const platformBalances = await listPlatformBalances(context);
  const pricesAud = await getPricesAud(context);
  return toSinglePage(
    WALLET_CURRENCIES.map((currency) =>
      formatPosition(calculatePosition(platformBalances, currency), pricesAud),
    ),
  );
}

function calculatePosition(platformBalances, currency) {
  const balances = platformBalances.filter((balance) => balance.currency === currency);
  const ownBalances = balances.filter(({ account }) => !CLEARING_ACCOUNT_NAMES.includes(account));
  return {
    currency,
    // Each currency sums to zero, so the customers hold the negative of the platform's total.
    customerLiabilities: sumField(balances, 'amount').neg(),
    netPosition: sumField(ownBalances, 'amount'),
  };
}

function formatPosition({ currency, customerLiabilities, netPosition }, pricesAud) {
  const formatValueAud = (amount) =>
    pricesAud[currency] ? formatAmount(getValueAud(pricesAud, { currency, amount }), 'AUD') : null;

  return {
    currency,
    customerLiabilities: formatAmount(customerLiabilities, currency),
    netPosition: formatAmount(netPosition, currency),
    customerLiabilitiesAud: formatValueAud(customerLiabilities),
    netPositionAud: formatValueAud(netPosition),
  };
}
