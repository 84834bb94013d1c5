import Big from 'big.js';

const SIGNIFICANT_DIGITS = 5;
const MINIMUM_DECIMALS = 2;

/** Keeps five significant digits and at least two decimals, so that two amounts fit in one row. */
export function abbreviateAmount(value) {
  const amount = new Big(value);
  return amount.round(Math.max(MINIMUM_DECIMALS, SIGNIFICANT_DIGITS - 1 - amount.e), Big.roundDown);
}
