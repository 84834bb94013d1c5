import { formatAmount } from '../../../utils/amounts.js';
import { getSecondsSince, getSecondsUntil } from '../../../utils/dates.js';
import { applyExpiry } from './lifecycle.js';
import { calculateQuotedTerms } from './pricing.js';

const NO_QUOTE = { quotedPrice: null, baseAmount: null, quoteExpiresAt: null };

export function formatOtcRequest(request, now) {
  const { id, userId, base, side, declinedBy, tradeId, createdAt } = request;
  const { status, updatedAt } = applyExpiry(request, now);
  return {
    id,
    userId,
    base,
    side,
    amount: formatAmount(request.amountAud, 'AUD'),
    status,
    ...(request.quotedPrice ? formatQuote(request) : NO_QUOTE),
    expiresInSeconds: status === 'quoted' ? getSecondsUntil(request.expiresAt, now) : null,
    declinedBy,
    tradeId,
    createdAt,
    updatedAt,
  };
}

export function formatOperatorOtcRequest(request, { now, pricesAud }) {
  return {
    ...formatOtcRequest(request, now),
    customer: request.customer,
    referencePrice: pricesAud[request.base]?.toFixed() ?? null,
    ageSeconds: getSecondsSince(request.createdAt, now),
  };
}

function formatQuote(request) {
  return {
    quotedPrice: request.quotedPrice.toFixed(),
    baseAmount: formatAmount(calculateQuotedTerms(request).baseAmount, request.base),
    quoteExpiresAt: request.expiresAt,
  };
}
