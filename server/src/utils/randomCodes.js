import { randomInt } from 'node:crypto';

// No vowels, so a code spells no word, and none of 0, 1 and L, which are misread.
const READABLE_CHARACTERS = '23456789BCDFGHJKMNPQRSTVWXYZ';

export const DIGITS = '0123456789';

/** Returns `length` cryptographically random characters of `alphabet`. */
export function generateCode(length, alphabet = READABLE_CHARACTERS) {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
}
