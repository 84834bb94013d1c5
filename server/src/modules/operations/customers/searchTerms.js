import { parseReference } from '../../../utils/references.js';
import { normalizeIdentifier, normalizeText } from '../../../utils/text.js';
import { normalizeHandle } from '../../identity/users/identifiers.js';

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
  const address = joinSpokenWords(text.toLowerCase().split(' '));

  return {
    namePrefix: text || null,
    emailPrefix: address || null,
    handlePrefix: normalizeHandle(address) || null,
    walletId: normalizeIdentifier(text) || null,
    reference: parseReference(text),
  };
}

function joinSpokenWords(words) {
  // A single word such as "dash" is a handle, not a symbol.
  if (words.length === 1) return words[0];
  return words.map((word) => SPOKEN_SYMBOLS.get(word) ?? word).join('');
}
