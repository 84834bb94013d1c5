import { withSnapshot } from '../../../db/transaction.js';
import { ZERO } from '../../../utils/amounts.js';
import { measurePerformance } from './performance.js';
import { listPositions } from './positions.js';
import { selectCostBases, upsertCostBasis } from './repository.js';
import { formatHoldingList, formatPortfolio } from './responses.js';

export {
  insertEvents as recordHoldingEvents,
  selectEvents as listHoldingEvents,
} from './eventRepository.js';
export { reduceCostBasis } from './repository.js';

const EMPTY_COST_BASIS = { amount: ZERO, averagePriceAud: ZERO };

export function listHoldings(context, user) {
  return withSnapshot(context, async (snapshot) => {
    const positions = await listPositions(snapshot, user.id);
    const performance = await measurePerformance(snapshot, { user, positions, range: '1D' });
    const costBases = await selectCostBases(snapshot, user.id);

    const holdings = positions
      .filter(({ amount }) => amount.gt(ZERO))
      .map((position) => ({
        ...position,
        averagePriceAud: findCostBasis(costBases, position.asset)?.averagePriceAud,
      }));
    return formatHoldingList({ holdings, performance, hasTraded: costBases.length > 0 });
  });
}

export function getPortfolio(context, { user, range }) {
  return withSnapshot(context, async (snapshot) => {
    const positions = await listPositions(snapshot, user.id);
    const performance = await measurePerformance(snapshot, { user, positions, range });
    return formatPortfolio({ range, positions, performance });
  });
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

function findCostBasis(costBases, asset) {
  return costBases.find((costBasis) => costBasis.asset === asset);
}
