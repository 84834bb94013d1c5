import { isWithinPercent } from '../../../utils/amounts.js';
import { calculateNegotiatedTerms } from '../trades/pricing.js';
import { createOtcError } from './errors.js';
import { OTC_RULES } from './rules.js';

/** Returns the terms of the trade that accepting a priced request executes. */
export function calculateQuotedTerms({ base, side, amountAud, quotedPrice, referencePrice }) {
  return calculateNegotiatedTerms({ base, side, amountAud, price: quotedPrice, referencePrice });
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
