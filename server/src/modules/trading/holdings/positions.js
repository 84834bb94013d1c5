import { roundDown, sumAmounts, ZERO } from '../../../utils/amounts.js';
import { ASSETS } from '../../../utils/currencies.js';
import { findBalance, listBalances } from '../../core/ledger/balances.js';
import { getPricesAud } from '../prices/service.js';
import { selectTotals } from './eventRepository.js';

export const EMPTY_TOTALS = {
  netAmount: ZERO,
  purchasesAud: ZERO,
  salesAud: ZERO,
  interestAud: ZERO,
  realisedGainAud: ZERO,
  openAmount: ZERO,
  costAud: ZERO,
};

/**
 * Returns the user's position in each asset that they hold or have held: its amounts, value and
 * totals. `unrecordedAmount` is the part of the balance that no event explains.
 */
export async function listPositions(context, userId) {
  const balances = await listBalances(context, userId);
  const pricesAud = await getPricesAud(context);
  const allTotals = await selectTotals(context, userId);

  return ASSETS.map((asset) => {
    const totals = allTotals.find((candidate) => candidate.asset === asset) ?? EMPTY_TOTALS;
    return buildPosition(asset, { balances, totals, priceAud: pricesAud[asset] ?? ZERO });
  }).filter(({ amount, hasEvents }) => hasEvents || amount.gt(ZERO));
}

function buildPosition(asset, { balances, totals, priceAud }) {
  // Only an open order locks an asset, and its units are still the user's.
  const [walletAmount, vaultAmount, orderAmount] = ['available', 'vault', 'locked'].map(
    (account) => findBalance(balances, account, asset).amount,
  );
  const amount = sumAmounts([walletAmount, vaultAmount, orderAmount]);
  const getValueAud = (units) => roundDown(units.times(priceAud), 'AUD');
  const [valueAud, vaultValueAud, orderValueAud] = [amount, vaultAmount, orderAmount].map(
    getValueAud,
  );

  return {
    ...totals,
    asset,
    hasEvents: totals !== EMPTY_TOTALS,
    amount,
    walletAmount,
    vaultAmount,
    orderAmount,
    unrecordedAmount: amount.minus(totals.netAmount),
    valueAud,
    // The remainder, so that the three rounded parts add up to `valueAud`.
    walletValueAud: valueAud.minus(vaultValueAud).minus(orderValueAud),
    vaultValueAud,
    orderValueAud,
    unrealisedGainAud: getValueAud(totals.openAmount).minus(totals.costAud),
  };
}
