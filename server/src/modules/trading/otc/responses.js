import { formatAmount } from '../../../utils/amounts.js';
import { getSecondsSince, getSecondsUntil } from '../../../utils/dates.js';
import { calculateReferencePrice } from '../trades/pricing.js';
import { applyExpiry } from './lifecycle.js';
import { calculateQuotedTerms } from './pricing.js';

export function formatOtcRequest(request, now) {
  const { id, userId, base, quote, side, quotedPrice, declinedBy, tradeId, createdAt } = request;
  const { status, updatedAt } = applyExpiry(request, now);
  const { baseAmount, quoteAmount } = quotedPrice ? calculateQuotedTerms(request) : request;
  return {
    id,
    userId,
    base,
    quote,
    side,
    fixedLeg: request.baseAmount ? 'base' : 'quote',
    amount: quoteAmount && formatAmount(quoteAmount, quote),
    baseAmount: baseAmount && formatAmount(baseAmount, base),
    status,
    quotedPrice: quotedPrice && quotedPrice.toFixed(),
    quoteExpiresAt: quotedPrice && request.expiresAt,
    expiresInSeconds: status === 'quoted' ? getSecondsUntil(request.expiresAt, now) : null,
    declinedBy,
    tradeId,
    createdAt,
    updatedAt,
  };
}

export function formatOperatorOtcRequest(request, { now, pricesAud }) {
  const prices = { basePriceAud: pricesAud[request.base], quotePriceAud: pricesAud[request.quote] };
  const hasPrices = prices.basePriceAud && prices.quotePriceAud;
  return {
    ...formatOtcRequest(request, now),
    customer: request.customer,
    referencePrice: hasPrices ? calculateReferencePrice(prices).toFixed() : null,
    ageSeconds: getSecondsSince(request.createdAt, now),
  };
}
