// Text pasted from a chat carries invisible direction marks (category Cf).
const FORMAT_CHARACTERS = /\p{Cf}/gu;
const SEPARATORS = /[\s\p{Dash}./()]/gu;

/** Removes invisible format characters from `text`, trims it and collapses its white space. */
export function normalizeText(text) {
  return text.normalize('NFC').replace(FORMAT_CHARACTERS, '').replace(/\s+/g, ' ').trim();
}

/** Returns a typed phone, account or document number in upper case, without its separators. */
export function normalizeIdentifier(text) {
  return normalizeText(text).normalize('NFKC').replace(SEPARATORS, '').toUpperCase();
}
