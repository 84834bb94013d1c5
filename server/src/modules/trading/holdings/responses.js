import { toSinglePage } from '../../../db/paging.js';
import { formatAmount, sumAmounts, sumField, ZERO } from '../../../utils/amounts.js';
import { formatPercentage } from '../prices/valuation.js';

const VALUE_KEYS = ['valueAud', 'walletValueAud', 'vaultValueAud', 'orderValueAud'];
const RETURN_KEYS = ['realisedGainAud', 'unrealisedGainAud', 'interestAud'];

export function formatHoldingList({ holdings, performance, hasTraded }) {
  const totalValueAud = sumField(holdings, 'valueAud');
  const { gainAud, gainPct } = formatPoint(performance.points.at(-1));
  return {
    ...toSinglePage(holdings.map((holding) => formatHolding(holding, totalValueAud))),
    totalValueAud: formatAmount(totalValueAud, 'AUD'),
    change24hAud: gainAud,
    change24hPct: gainPct,
    hasTraded,
  };
}

export function formatPortfolio({ range, positions, performance }) {
  const totals = [...VALUE_KEYS, ...RETURN_KEYS].map((key) => [
    key,
    formatAmount(sumField(positions, key), 'AUD'),
  ]);
  const totalReturnAud = sumAmounts(RETURN_KEYS.map((key) => sumField(positions, key)));
  return {
    range,
    hasHeldAssets: positions.length > 0,
    ...Object.fromEntries(totals),
    totalReturnAud: formatAmount(totalReturnAud, 'AUD'),
    points: performance.points.map(formatPoint),
    measuredSince: performance.measuredSince,
  };
}

function formatPoint({ time, valueAud, investedAud, gainAud }) {
  return {
    time,
    valueAud: formatAmount(valueAud, 'AUD'),
    gainAud: formatAmount(gainAud, 'AUD'),
    gainPct: formatPercentage(gainAud, investedAud),
  };
}

function formatHolding(holding, totalValueAud) {
  const { asset, valueAud } = holding;
  return {
    asset,
    amount: formatAmount(holding.amount, asset),
    walletAmount: formatAmount(holding.walletAmount, asset),
    vaultAmount: formatAmount(holding.vaultAmount, asset),
    orderAmount: formatAmount(holding.orderAmount, asset),
    valueAud: formatAmount(valueAud, 'AUD'),
    allocationPct: formatPercentage(valueAud, totalValueAud),
    averageBuyPriceAud: holding.averagePriceAud?.toFixed() ?? null,
    realisedGainAud: formatAmount(holding.realisedGainAud, 'AUD'),
    ...formatUnrealisedGain(holding),
  };
}

function formatUnrealisedGain({ openAmount, costAud, unrealisedGainAud }) {
  if (openAmount.eq(ZERO)) return { costAud: null, gainAud: null, gainPct: null };

  return {
    costAud: formatAmount(costAud, 'AUD'),
    gainAud: formatAmount(unrealisedGainAud, 'AUD'),
    gainPct: formatPercentage(unrealisedGainAud, costAud),
  };
}
