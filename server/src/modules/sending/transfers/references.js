import { generateCode } from '../../../utils/randomCodes.js';
import { normalizeIdentifier } from '../../../utils/text.js';

const TYPED_REFERENCE_PATTERN = /^(?:BOAB)?([A-Z\d]{4})([A-Z\d]{4})$/;

/** Returns a random reference such as BOAB-7K2M-Q9XW, which can already be in use. */
export function generateReference() {
  return formatReference(generateCode(4), generateCode(4));
}

/**
 * Returns the stored form of a reference typed in any case, with or without its separators and
 * prefix, or null if `text` cannot be one.
 */
export function parseReference(text) {
  const match = normalizeIdentifier(text).match(TYPED_REFERENCE_PATTERN);
  return match && formatReference(match[1], match[2]);
}

function formatReference(firstGroup, secondGroup) {
  return `BOAB-${firstGroup}-${secondGroup}`;
}
