import { toSinglePage } from '../../../db/paging.js';
import { formatAmount, roundHalfUp, sumAmounts } from '../../../utils/amounts.js';
import { formatPercentage } from '../prices/valuation.js';

export function formatHoldingList({ holdings, hasTraded }) {
  const totalValueAud = sumAmounts(holdings.map(({ valueAud }) => valueAud));
  const totalOpeningValueAud = sumAmounts(holdings.map(({ openingValueAud }) => openingValueAud));
  const changeAud = totalValueAud.minus(totalOpeningValueAud);
  return {
    ...toSinglePage(holdings.map((holding) => formatHolding(holding, totalValueAud))),
    totalValueAud: formatAmount(totalValueAud, 'AUD'),
    change24hAud: formatAmount(changeAud, 'AUD'),
    change24hPct: formatPercentage(changeAud, totalOpeningValueAud),
    hasTraded,
  };
}

function formatHolding(holding, totalValueAud) {
  const { asset, amount, valueAud } = holding;
  return {
    asset,
    amount: formatAmount(amount, asset),
    valueAud: formatAmount(valueAud, 'AUD'),
    allocationPct: formatPercentage(valueAud, totalValueAud),
    ...formatGain(holding),
  };
}

function formatGain({ amount, priceAud, averagePriceAud }) {
  if (!averagePriceAud) return { averageBuyPriceAud: null, gainAud: null, gainPct: null };

  const unitGainAud = priceAud.minus(averagePriceAud);
  return {
    averageBuyPriceAud: averagePriceAud.toFixed(),
    gainAud: formatAmount(roundHalfUp(unitGainAud.times(amount), 'AUD'), 'AUD'),
    gainPct: formatPercentage(unitGainAud, averagePriceAud),
  };
}
