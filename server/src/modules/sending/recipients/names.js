import { normalizeText } from '../../../utils/text.js';
import { createRecipientError } from './errors.js';

// Digits, & and # are allowed because a recipient can be a school or a business.
const RECIPIENT_NAME_PATTERN = /^(?=.*\p{L})[\p{L}\d'’‘][\p{L}\p{M}\p{Pd}\d '’‘`´.,&#°+()/]*$/u;

export function normalizeRecipientName(text) {
  const name = normalizeText(text);
  if (!RECIPIENT_NAME_PATTERN.test(name)) throw createRecipientError('invalid_recipient_name');
  return name;
}

/**
 * Whether two names plausibly denote one person. Order, case, accents and a missing middle name are
 * ignored, but one shared word is enough only when it is the whole of both names.
 */
export function isSameName(firstName, secondName) {
  const [shorterWords, longerWords] = [firstName, secondName]
    .map(getComparableWords)
    .sort((left, right) => left.length - right.length);

  const hasEnoughWords = shorterWords.length >= Math.min(2, longerWords.length);
  return hasEnoughWords && shorterWords.every((word) => longerWords.includes(word));
}

function getComparableWords(name) {
  const plainName = name.normalize('NFD').replace(/[\p{M}'’‘ʼ`´]/gu, '');
  return plainName.toLowerCase().match(/[\p{L}\d]+/gu) ?? [];
}
