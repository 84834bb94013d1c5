import { formatAmount } from '../../../utils/amounts.js';
import { getSecondsUntil } from '../../../utils/dates.js';

export function formatTradeQuote({ id, expiresAt, ...terms }, now) {
  return {
    id,
    ...formatTerms(terms),
    expiresAt,
    expiresInSeconds: getSecondsUntil(expiresAt, now),
  };
}

export function formatTrade({ id, userId, reference, createdAt, ...terms }) {
  return { id, userId, reference, ...formatTerms(terms), createdAt };
}

function formatTerms(terms) {
  const { base, quote, side, spreadBps } = terms;
  return {
    base,
    quote,
    side,
    baseAmount: formatAmount(terms.baseAmount, base),
    quoteAmount: formatAmount(terms.quoteAmount, quote),
    price: terms.price.toFixed(),
    referencePrice: terms.referencePrice.toFixed(),
    spreadBps,
    feeQuote: formatAmount(terms.feeQuote, quote),
    valueAud: formatAmount(terms.valueAud, 'AUD'),
  };
}
