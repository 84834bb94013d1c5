import { formatAmount } from '../../../utils/amounts.js';
import { getSecondsUntil } from '../../../utils/dates.js';
import { DELIVERY_ESTIMATES } from './rules.js';

/** Formats the fields that a transfer takes from its quote. */
export function formatTerms({
  userId,
  recipientId,
  recipient,
  sendAud,
  feeAud,
  rate,
  receiveAmount,
}) {
  const { payoutCurrency, method } = recipient;
  return {
    userId,
    recipientId,
    recipient,
    sendAud: formatAmount(sendAud, 'AUD'),
    feeAud: formatAmount(feeAud, 'AUD'),
    rate: rate.toFixed(),
    receiveAmount: formatAmount(receiveAmount, payoutCurrency),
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
    convertedAud: formatAmount(quote.convertedAud, 'AUD'),
    midRate: quote.midRate.toFixed(),
    totalCostAud: formatAmount(quote.totalCostAud, 'AUD'),
    remainingLimitAud: formatAmount(quote.remainingLimitAud, 'AUD'),
    exceededTypicalMaxAmount: quote.exceededTypicalMaxAmount,
    expiresAt: quote.expiresAt,
    expiresInSeconds: getSecondsUntil(quote.expiresAt, now),
  };
}
