import { generateCode } from './randomCodes.js';
import { normalizeIdentifier } from './text.js';

const TYPED_REFERENCE_PATTERN = /^(?:BOAB)?([A-Z\d]{4})([A-Z\d]{4})$/;

/**
 * Calls `insertRow` with a random reference, such as BOAB-7K2M-Q9XW, until it returns a row.
 * `insertRow` returns undefined if the reference is in use.
 */
export async function insertWithUniqueReference(insertRow) {
  const row = await insertRow(formatReference(generateCode(4), generateCode(4)));
  return row ?? insertWithUniqueReference(insertRow);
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
