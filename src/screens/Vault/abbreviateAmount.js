import Big from 'big.js';

const SIGNIFICANT_DIGITS = 5;

/** Drops the decimals after five significant digits, so that two amounts fit in one list row. */
export function abbreviateAmount(value) {
  const amount = new Big(value);
  return amount.round(Math.max(0, SIGNIFICANT_DIGITS - 1 - amount.e), Big.roundDown);
}
