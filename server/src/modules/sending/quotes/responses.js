import { formatAmount } from '../../../utils/amounts.js';
import { getSecondsUntil } from '../../../utils/dates.js';
import { DELIVERY_ESTIMATES } from './rules.js';

/** Formats the fields that a transfer takes from its quote. */
export function formatTerms({ userId, recipientId, recipient, ...amounts }) {
  const { payoutCurrency, method } = recipient;
  return {
    userId,
    recipientId,
    recipient,
    ...formatAmounts(amounts, payoutCurrency),
    payoutCurrency,
    deliveryEstimate: DELIVERY_ESTIMATES[method],
  };
}

/** Formats the sale of a holding that pays for a quote or a transfer. */
export function formatSource({ sourceAsset, sourceAmount }) {
  if (!sourceAsset) return { sourceAsset: null, sourceAmount: null };
  return { sourceAsset, sourceAmount: formatAmount(sourceAmount, sourceAsset) };
}

export function formatQuote(quote, now) {
  return {
    id: quote.id,
    ...formatTerms(quote),
    ...formatSource(quote),
    ...formatPrice(quote, quote.recipient.payoutCurrency),
    remainingLimitAud: formatAmount(quote.remainingLimitAud, 'AUD'),
    exceededTypicalMaxAmount: quote.exceededTypicalMaxAmount,
    expiresAt: quote.expiresAt,
    expiresInSeconds: getSecondsUntil(quote.expiresAt, now),
  };
}

/** Formats the result of `priceTransfer`. */
export function formatPrice(price, payoutCurrency) {
  return {
    ...formatAmounts(price, payoutCurrency),
    convertedAud: formatAmount(price.convertedAud, 'AUD'),
    midRate: price.midRate.toFixed(),
    totalCostAud: formatAmount(price.totalCostAud, 'AUD'),
  };
}

function formatAmounts({ sendAud, feeAud, rate, receiveAmount }, payoutCurrency) {
  return {
    sendAud: formatAmount(sendAud, 'AUD'),
    feeAud: formatAmount(feeAud, 'AUD'),
    rate: rate.toFixed(),
    receiveAmount: formatAmount(receiveAmount, payoutCurrency),
  };
}
