import { normalizeIdentifier, normalizeText } from '../../utils/text.js';
import { normalizeHandle } from '../users/identifiers.js';

// The English and French words that a caller says for the symbols of an email address or handle.
const SPOKEN_SYMBOLS = new Map([
  ['at', '@'],
  ['arobase', '@'],
  ['dot', '.'],
  ['point', '.'],
  ['dash', '-'],
  ['hyphen', '-'],
  ['tiret', '-'],
  ['underscore', '_'],
  ['plus', '+'],
]);

/**
 * Returns `query` in the stored form of each identifier that it could be. A term is null if nothing
 * of `query` remains in that form.
 */
export function parseSearchTerms(query) {
  const text = normalizeText(query);
  const address = text
    .toLowerCase()
    .split(' ')
    .map((word) => SPOKEN_SYMBOLS.get(word) ?? word)
    .join('');

  return {
    namePrefix: text || null,
    emailPrefix: address || null,
    handlePrefix: normalizeHandle(address) || null,
    /** A wallet ID or a transfer reference. */
    code: normalizeIdentifier(text) || null,
  };
}
