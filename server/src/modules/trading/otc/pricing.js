import { isWithinPercent } from '../../../utils/amounts.js';
import { AUD_PRICE, getFreshPriceAud } from '../prices/service.js';
import { calculateMarketTerms, calculateNegotiatedTerms } from '../trades/pricing.js';
import { createOtcError } from './errors.js';
import { OTC_RULES } from './rules.js';

/** Returns the terms of the trade that accepting a priced request executes. */
export function calculateQuotedTerms(request) {
  return calculateNegotiatedTerms({ ...request, price: request.quotedPrice });
}

/** Counts the spread of a buy as the trade ticket does, so that no size is refused by both. */
export async function estimateValueAud(context, order) {
  const { base, quote, side, baseAmount, quoteAmount } = order;
  if (quoteAmount) return quoteAmount.times(await getFreshPriceAud(context, quote));

  const basePriceAud = await getFreshPriceAud(context, base);
  if (side === 'sell') return baseAmount.times(basePriceAud);
  return calculateMarketTerms({ ...order, quote: 'AUD', basePriceAud, quotePriceAud: AUD_PRICE })
    .valueAud;
}

export function assertPriceInRange({ quotedPrice, referencePrice }) {
  const maximumDeviationPct = OTC_RULES.maximumPriceDeviationPct;
  if (!isWithinPercent(quotedPrice, referencePrice, maximumDeviationPct)) {
    throw createOtcError('otc_price_out_of_range', {
      maximumDeviationPct,
      referencePrice: referencePrice.toFixed(),
    });
  }
}
