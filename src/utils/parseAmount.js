import Big from 'big.js';

const MAXIMUM_INTEGER_DIGITS = 12;
const INVISIBLE_CHARACTERS = /[\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
const ENGLISH_THOUSANDS = /^[1-9]\d{0,2},\d{3}$/;
const UNGROUPED_NUMBER = /^(\d*)(?:[.,](\d*))?$/;
// One separator groups the integer digits in threes; a different one starts the fraction.
const GROUPED_NUMBER = /^([1-9]\d{0,2}([ ,.'’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const WHOLE_THOUSANDS = /^[1-9]\d{0,2}(?:[ ,.]\d{3})+$/;

const SHILLING_SUFFIX = '/[=-]';
const CFA_FRANC = 'F ?CFA|CFA|F';
// Only before the digits, since "5k" means 5,000.
const KWACHA = 'K(?= ?\\d)';
const SYMBOL_PATTERNS = {
  AUD: 'AUD ?\\$?|AU?\\$|\\$(?: ?AUD?)?',
  USD: 'USD|US\\$|\\$(?: ?US)?',
  KES: `KES|K?Shs?\\.?|${SHILLING_SUFFIX}`,
  TZS: `TZS|T?Shs?\\.?|${SHILLING_SUFFIX}`,
  UGX: `UGX|U?Shs?\\.?|${SHILLING_SUFFIX}`,
  XOF: `XOF|${CFA_FRANC}`,
  XAF: `XAF|${CFA_FRANC}`,
  GNF: 'GNF|FG|F',
  RWF: 'RWF|FRw|RF',
  GHS: 'GH[SC]|(?:GH)?[₵¢]',
  MWK: `MWK|MK|${KWACHA}`,
  ZMW: `ZMW|ZK|${KWACHA}`,
};

function removeCurrency(text, currency) {
  const symbols = SYMBOL_PATTERNS[currency] ?? currency;
  return text.replace(new RegExp(`^(?:${symbols})|(?:${symbols})$`, 'gi'), '').trim();
}

/**
 * Returns the digits of `text` as `{ integer, fraction }`, or null if it is not a number.
 * `fraction` is undefined without a decimal separator.
 */
export function splitAmount(text, { language, currency, decimals }) {
  const visibleText = text.normalize('NFKC').replace(INVISIBLE_CHARACTERS, '').trim();
  const number = removeCurrency(visibleText, currency);

  const isThousands =
    (language === 'en' && ENGLISH_THOUSANDS.test(number)) ||
    (decimals === 0 && WHOLE_THOUSANDS.test(number));
  if (isThousands) return { integer: number.replace(/\D/g, '') };

  const ungroupedMatch = UNGROUPED_NUMBER.exec(number);
  if (ungroupedMatch) return { integer: ungroupedMatch[1], fraction: ungroupedMatch[2] };

  const groupedMatch = GROUPED_NUMBER.exec(number);
  return groupedMatch && { integer: groupedMatch[1].replace(/\D/g, ''), fraction: groupedMatch[3] };
}

function countDecimals(fraction) {
  // Exactly three digits may be a thousands group ("10.000"), so their zeros are significant.
  return fraction.length === 3 ? 3 : fraction.replace(/0+$/, '').length;
}

/**
 * Converts typed or pasted text to the plain decimal string that the API accepts.
 *
 * @param {string} text
 * @param {{ language: string, currency: string, decimals: number }} options
 * @returns {{ value: string | null, error: 'invalid' | 'tooManyDecimals' | 'tooLarge' | null }}
 *   Both are null while `text` has no digits.
 */
export function parseAmount(text, options) {
  const parts = splitAmount(text, options);
  if (!parts) return { value: null, error: 'invalid' };

  const { integer, fraction = '' } = parts;
  if (!integer && !fraction) return { value: null, error: null };
  if (integer.length > MAXIMUM_INTEGER_DIGITS) return { value: null, error: 'tooLarge' };
  if (countDecimals(fraction) > options.decimals) return { value: null, error: 'tooManyDecimals' };
  return { value: new Big(`${integer || 0}.${fraction || 0}`).toFixed(), error: null };
}
