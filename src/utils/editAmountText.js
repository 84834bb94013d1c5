import { createNumberFormatters } from './numberFormatters';
import { splitAmount } from './parseAmount';

const GROUP_LENGTH = 3;
const KEYPAD_INPUT = /^(\d*|[.,])$/;
// "1,25" is a fraction on a keypad whose only separator is the comma, or the start of "1,250".
const AMBIGUOUS_COMMA = /^[1-9]\d{0,2},\d{0,2}$/;

/**
 * Returns the text that an amount field shows, with thousands separators, after the user changed
 * `previousText` to `newText`. `options` are those of parseAmount.
 */
export function editAmountText(previousText, newText, options) {
  const edit = findKeypadEdit(previousText, newText);
  const isKeypadEdit = edit && previousText === formatText(previousText, options);
  const text = isKeypadEdit ? applyEdit(edit, options) : newText;
  return hasAmbiguousComma(text, options) ? text : formatText(text, options);
}

function hasAmbiguousComma(text, { language, decimals }) {
  return language === 'en' && decimals < GROUP_LENGTH && AMBIGUOUS_COMMA.test(text);
}

function formatText(text, options) {
  const parts = splitAmount(text, options);
  if (!parts) return text;

  const { integer, fraction } = parts;
  const { formatAmountInput } = createNumberFormatters(options.language);
  return formatAmountInput(fraction === undefined ? integer : `${integer}.${fraction}`);
}

/** Returns null unless the change is one deletion, or one insertion of digits or a separator. */
function findKeypadEdit(previousText, newText) {
  const shorterLength = Math.min(previousText.length, newText.length);
  let index = 0;
  while (index < shorterLength && previousText[index] === newText[index]) index += 1;

  const suffixLength = shorterLength - index;
  const suffix = newText.slice(newText.length - suffixLength);
  const inserted = newText.slice(index, newText.length - suffixLength);
  const deleted = previousText.slice(index, previousText.length - suffixLength);
  if (!previousText.endsWith(suffix) || !KEYPAD_INPUT.test(inserted)) return null;
  return { prefix: newText.slice(0, index), inserted, deleted, suffix };
}

/** Returns the edited text. An edit of the integer removes the field's thousands separators. */
function applyEdit({ prefix, inserted, deleted, suffix }, { language, decimals }) {
  const { groupSeparator, decimalSeparator } = createNumberFormatters(language);
  const isInFraction = prefix.includes(decimalSeparator);
  if (isInFraction) return prefix + inserted + suffix;

  const removeGroups = (text) => text.replaceAll(groupSeparator, '');
  // A deleted thousands separator would come back, so Backspace takes the digit before it.
  const keptPrefix = deleted === groupSeparator ? prefix.slice(0, -1) : prefix;
  const keys = decimals < GROUP_LENGTH ? inserted : inserted.replace(/[.,]/, decimalSeparator);
  return removeGroups(keptPrefix) + keys + removeGroups(suffix);
}
