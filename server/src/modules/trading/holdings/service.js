import { roundDown, ZERO } from '../../../utils/amounts.js';
import { findBalance, listBalances } from '../../core/ledger/balances.js';
import { getPricesWithDailyHistory } from '../prices/service.js';
import { selectCostBases, upsertCostBasis } from './repository.js';
import { formatHoldingList } from './responses.js';

export { reduceCostBasis } from './repository.js';

const EMPTY_COST_BASIS = { amount: ZERO, averagePriceAud: ZERO };

export async function listHoldings(context, userId) {
  const [prices, balances, costBases] = await Promise.all([
    getPricesWithDailyHistory(context),
    listBalances(context, userId),
    selectCostBases(context, userId),
  ]);

  const holdings = prices
    .map((price) => buildHolding(price, { balances, costBases }))
    .filter(({ amount }) => amount.gt(ZERO));
  return formatHoldingList({ holdings, hasTraded: costBases.length > 0 });
}

/** Folds `amount` units bought at `priceAud` into the average buy price. Needs the user's lock. */
export async function increaseCostBasis(context, { userId, asset, amount, priceAud }) {
  if (amount.eq(ZERO)) return;

  const previous = findCostBasis(await selectCostBases(context, userId), asset) ?? EMPTY_COST_BASIS;
  const totalAmount = previous.amount.plus(amount);
  const totalCostAud = previous.amount.times(previous.averagePriceAud).plus(amount.times(priceAud));

  const averagePriceAud = totalCostAud.div(totalAmount);
  await upsertCostBasis(context, { userId, asset, amount: totalAmount, averagePriceAud });
}

function buildHolding({ asset, aud, history }, { balances, costBases }) {
  // Only an open order locks an asset, and its units are still the user's.
  const { amount: lockedAmount } = findBalance(balances, 'locked', asset);
  const amount = findBalance(balances, 'available', asset).amount.plus(lockedAmount);
  return {
    asset,
    amount,
    priceAud: aud,
    valueAud: roundDown(amount.times(aud), 'AUD'),
    openingValueAud: roundDown(amount.times(history[0].aud), 'AUD'),
    averagePriceAud: findCostBasis(costBases, asset)?.averagePriceAud,
  };
}

function findCostBasis(costBases, asset) {
  return costBases.find((costBasis) => costBasis.asset === asset);
}
