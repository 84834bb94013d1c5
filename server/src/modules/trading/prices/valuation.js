import { roundDown, ZERO } from '../../../utils/amounts.js';

/** Returns the AUD value of `amount`, rounded down to cents. An asset without a price is worth 0. */
export function getValueAud(pricesAud, { currency, amount }) {
  return roundDown(amount.times(pricesAud[currency] ?? ZERO), 'AUD');
}

/** Returns `part` as a percentage of `whole` with two decimals, or 0.00 if `whole` is zero. */
export function formatPercentage(part, whole) {
  return (whole.eq(ZERO) ? ZERO : part.times('100').div(whole)).round(2).toFixed(2);
}
