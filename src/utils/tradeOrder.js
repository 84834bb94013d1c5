import Big from 'big.js';
import { ASSET_CODES, isKnownAsset } from '../constants/currencies';

/**
 * @typedef {object} Selection The ticket's choices, without the amount.
 * @property {'buy' | 'sell'} side
 * @property {string} base
 * @property {'AUD' | 'USDT'} quote
 * @property {'base' | 'quote'} inputLeg The side of the pair in which the amount is typed.
 */

export const getPaidLeg = (side) => (side === 'buy' ? 'quote' : 'base');

export const getPaidCurrency = (selection) => selection[getPaidLeg(selection.side)];

export const getOtherLeg = (leg) => (leg === 'base' ? 'quote' : 'base');

/** Reads `baseAmount` or `quoteAmount` from an order, a trade quote or a trade. */
export const getLegAmount = (terms, leg) => terms?.[`${leg}Amount`];

export const listQuoteCurrencies = (base) =>
  ['AUD', 'USDT'].filter((currency) => currency !== base);

/**
 * Replaces any invalid choice, such as one from a deep link, by its default.
 *
 * @returns {Selection}
 */
export function createSelection({ side: requestedSide, base: requestedBase, quote }) {
  const side = requestedSide === 'sell' ? 'sell' : 'buy';
  const base = isKnownAsset(requestedBase) ? requestedBase : ASSET_CODES[0];
  return {
    side,
    base,
    quote: listQuoteCurrencies(base).includes(quote) ? quote : 'AUD',
    inputLeg: getPaidLeg(side),
  };
}

/** Builds the body of POST /trades/quotes, or null without a positive `amount`. */
export function buildOrder({ inputLeg, ...pair }, amount) {
  return amount && new Big(amount).gt(0) ? { ...pair, [`${inputLeg}Amount`]: amount } : null;
}

export function isQuoteForOrder(tradeQuote, order) {
  const inputLeg = order.baseAmount ? 'base' : 'quote';
  return (
    ['side', 'base', 'quote'].every((key) => tradeQuote[key] === order[key]) &&
    new Big(getLegAmount(tradeQuote, inputLeg)).eq(getLegAmount(order, inputLeg))
  );
}

/**
 * Returns the `{ currency, amount }` that `balances` lack to pay for an order or a quote, or null if
 * that is nothing or not yet known.
 */
export function calculateShortfall(terms, balances) {
  const paidLeg = getPaidLeg(terms?.side);
  const paidAmount = getLegAmount(terms, paidLeg);
  if (!paidAmount) return null;

  const currency = terms[paidLeg];
  const amount = new Big(paidAmount).minus(balances[currency]);
  return amount.gt(0) ? { currency, amount: amount.toFixed() } : null;
}
