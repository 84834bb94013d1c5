import Big from 'big.js';

const MAXIMUM_INTEGER_DIGITS = 12;
const INVISIBLE_CHARACTERS = /[\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
const ENGLISH_THOUSANDS = /^[1-9]\d{0,2},\d{3}$/;
const UNGROUPED_NUMBER = /^(\d*)(?:[.,](\d*))?$/;
// One separator groups the integer digits in threes; a different one starts the fraction.
const GROUPED_NUMBER = /^([1-9]\d{0,2}([ ,.'’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

function removeCurrency(text, currency) {
  const symbols =
    { AUD: 'AUD ?\\$?|AU?\\$|\\$(?: ?AUD?)?', USD: 'USD|US\\$|\\$' }[currency] ?? currency;
  return text.replace(new RegExp(`^(?:${symbols})|(?:${symbols})$`, 'gi'), '').trim();
}

function splitNumber(text, language) {
  const isEnglishThousands = language === 'en' && ENGLISH_THOUSANDS.test(text);
  const ungroupedMatch = !isEnglishThousands && UNGROUPED_NUMBER.exec(text);
  if (ungroupedMatch) return { integer: ungroupedMatch[1], fraction: ungroupedMatch[2] ?? '' };

  const groupedMatch = GROUPED_NUMBER.exec(text);
  if (!groupedMatch) return null;
  return { integer: groupedMatch[1].replace(/\D/g, ''), fraction: groupedMatch[3] ?? '' };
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
export function parseAmount(text, { language, currency, decimals }) {
  const visibleText = text.normalize('NFKC').replace(INVISIBLE_CHARACTERS, '').trim();
  const parts = splitNumber(removeCurrency(visibleText, currency), language);
  if (!parts) return { value: null, error: 'invalid' };

  const { integer, fraction } = parts;
  if (!integer && !fraction) return { value: null, error: null };
  if (integer.length > MAXIMUM_INTEGER_DIGITS) return { value: null, error: 'tooLarge' };
  if (countDecimals(fraction) > decimals) return { value: null, error: 'tooManyDecimals' };
  return { value: new Big(`${integer || 0}.${fraction || 0}`).toFixed(), error: null };
}
