import BigConstructor from 'big.js';
import { createCommonError } from '../errors.js';
import { getDecimals } from './currencies.js';

/** big.js that refuses JavaScript numbers and never prints exponent notation. */
export const Big = BigConstructor();
Big.strict = true;
Big.DP = 30;
Big.NE = -100;
Big.PE = 100;

export const ZERO = new Big('0');

export function roundDown(amount, currency) {
  return amount.round(getDecimals(currency), Big.roundDown);
}

export function roundUp(amount, currency) {
  return amount.round(getDecimals(currency), Big.roundUp);
}

export function roundHalfUp(amount, currency) {
  return amount.round(getDecimals(currency), Big.roundHalfUp);
}

export function sumAmounts(amounts) {
  return amounts.reduce((total, amount) => total.plus(amount), ZERO);
}

export function sumField(rows, key) {
  return sumAmounts(rows.map((row) => row[key]));
}

/** Whether `value` differs from `reference` by at most `tolerancePct` percent of `reference`. */
export function isWithinPercent(value, reference, tolerancePct) {
  return value.minus(reference).abs().times('100').lte(reference.times(tolerancePct));
}

/** Whether `amount` is a whole number of the minor unit of `currency`. */
export function isWholeMinorUnits(amount, currency) {
  return roundDown(amount, currency).eq(amount);
}

/** Returns `amount` as a decimal string with the decimals of `currency`, never rounded up. */
export function formatAmount(amount, currency) {
  return amount.toFixed(getDecimals(currency), Big.roundDown);
}

/** Parses the decimal string in request field `field`, refusing more decimals than `currency` has. */
export function parseAmount(text, { currency, field }) {
  const amount = new Big(text);
  if (!isWholeMinorUnits(amount, currency)) {
    const decimals = getDecimals(currency);
    throw createCommonError('too_many_decimals', { field, currency, decimals });
  }
  return amount;
}

export function getSmallerAmount(firstAmount, secondAmount) {
  return firstAmount.lt(secondAmount) ? firstAmount : secondAmount;
}
