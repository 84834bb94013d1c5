import Big from 'big.js';
import { ASSET_DECIMALS, AUD_DECIMALS, isKnownAsset } from '../constants/currencies';

const NO_BREAK_SPACE = '\u00A0';
const MINUS_SIGN = '−';
const MAXIMUM_PAYOUT_DECIMALS = 2;
const SMALL_PRICE_LIMIT = 10;
const SMALL_PRICE_DECIMALS = 4;
const MARKET_PRICE_DIGITS = 4;
// With this many, price × quantity gives any trade's total to within a cent.
const TRADE_PRICE_DIGITS = 8;
const ABBREVIATED_DIGITS = 4;
const ABBREVIATED_MINIMUM_DECIMALS = 2;

// Intl.NumberFormat on Hermes converts its input to a float, so decimal strings are formatted here.
const CONVENTIONS = {
  en: {
    groupSeparator: ',',
    decimalSeparator: '.',
    addDollarSign: (number) => `$${number}`,
    addCurrencyCode: (number, code, space) => `${code}${space}${number}`,
    addPercentSign: (number) => `${number}%`,
  },
  fr: {
    groupSeparator: NO_BREAK_SPACE,
    decimalSeparator: ',',
    addDollarSign: (number) => `${number}${NO_BREAK_SPACE}$`,
    addCurrencyCode: (number, code, space) => `${number}${space}${code}`,
    addPercentSign: (number) => `${number}${NO_BREAK_SPACE}%`,
  },
};

/** Counts the decimals that keep `digitCount` significant digits, without adding trailing zeros. */
function countPriceDecimals(value, digitCount) {
  const price = new Big(value).prec(digitCount);
  const minimumDecimals = price.lt(SMALL_PRICE_LIMIT) ? SMALL_PRICE_DECIMALS : AUD_DECIMALS;
  return Math.max(minimumDecimals, price.toFixed().split('.')[1]?.length ?? 0);
}

function countAbbreviatedDecimals(value) {
  const decimals = ABBREVIATED_DIGITS - 1 - new Big(value).e;
  return Math.min(Math.max(decimals, ABBREVIATED_MINIMUM_DECIMALS), ASSET_DECIMALS);
}

function getSign(value, { isSigned = false } = {}) {
  if (value.lt(0)) return MINUS_SIGN;
  return isSigned && value.gt(0) ? '+' : '';
}

/**
 * Creates formatters that take decimal strings or Big values. Amounts are truncated, so a balance
 * is never displayed rounded up. The option `isSigned` adds "+" to a positive value. `isAbbreviated`,
 * for lists, keeps four significant digits of an asset amount, and at least two decimals.
 */
export function createNumberFormatters(language, { isLargeText } = {}) {
  const conventions = CONVENTIONS[language];
  const { groupSeparator, decimalSeparator } = conventions;
  // With large text, an amount and its code can be wider than a line, which would split the code.
  const codeSpace = isLargeText ? ' ' : NO_BREAK_SPACE;

  /** Formats the magnitude of `value`; without `decimals`, trailing zeros are dropped. */
  function formatNumber(value, decimals) {
    return formatAmountInput(new Big(value).abs().toFixed(decimals));
  }

  function formatAud(value, options) {
    const amount = new Big(value).round(AUD_DECIMALS, Big.roundDown);
    return getSign(amount, options) + conventions.addDollarSign(formatNumber(amount, AUD_DECIMALS));
  }

  function formatAssetAmount(value, asset, options) {
    const decimals = options?.isAbbreviated ? countAbbreviatedDecimals(value) : ASSET_DECIMALS;
    const amount = new Big(value).round(decimals, Big.roundDown);
    return `${getSign(amount, options)}${formatNumber(amount)}${codeSpace}${asset}`;
  }

  /** A payout amount keeps the decimals of `value`, which the server sets by currency. */
  function formatAmount(value, currency, options) {
    if (currency === 'AUD') return formatAud(value, options);

    const decimals = String(value).split('.')[1]?.length ?? 0;
    const isAsset = isKnownAsset(currency) || decimals > MAXIMUM_PAYOUT_DECIMALS;
    if (isAsset) return formatAssetAmount(value, currency, options);

    const number = formatNumber(value, decimals);
    return (
      getSign(new Big(value), options) + conventions.addCurrencyCode(number, currency, codeSpace)
    );
  }

  /** Formats the price at which one unit of an asset trades, in AUD or USDT. */
  function formatPrice(value, currency = 'AUD') {
    const number = formatNumber(value, countPriceDecimals(value, TRADE_PRICE_DIGITS));
    if (currency === 'AUD') return conventions.addDollarSign(number);
    return `${number}${codeSpace}${currency}`;
  }

  /** Formats an AUD price that is only for information, more briefly than formatPrice. */
  function formatMarketPrice(value) {
    const decimals = countPriceDecimals(value, MARKET_PRICE_DIGITS);
    return conventions.addDollarSign(formatNumber(value, decimals));
  }

  function formatPercent(value, { decimals = 2, isSigned } = {}) {
    const percentage = new Big(value).round(decimals);
    const sign = getSign(percentage, { isSigned });
    return sign + conventions.addPercentSign(formatNumber(percentage, decimals));
  }

  /** Returns text that parseAmount reads back as exactly the decimal string `value`. */
  function formatAmountInput(value) {
    // An integer with a leading zero stays ungrouped, since "0,500" reads as a fraction.
    const groupInteger = (digits) => digits.replace(/\B(?=(\d{3})+$)/g, groupSeparator);
    return value.replace('.', decimalSeparator).replace(/^[1-9]\d*/, groupInteger);
  }

  return {
    groupSeparator,
    decimalSeparator,
    formatNumber,
    formatAud,
    formatAmount,
    formatPrice,
    formatMarketPrice,
    formatPercent,
    formatAmountInput,
  };
}
