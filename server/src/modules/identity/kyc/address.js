import { normalizeFields } from '../../../errors.js';
import { normalizeText } from '../../../utils/text.js';
import { createKycError } from './errors.js';

const POSTAL_ADDRESS_PATTERNS = [
  /\b[gl]?p\W*[o0]\W*(bo?x|bag)(?![a-z])/i,
  /\bpost(al|\W*office)?\W*box\W*(no\W*)?\d/i,
  /\b(locked|private)\W*(mail\W*)?(bag|box)(?![a-z])/i,
  /\bparcel\W*(locker|collect)/i,
  /\bp\W*[om]\W*b\W*\d/i,
  /^box\W*\d/i,
  /\bpost office$/i,
];

// The postcodes of street addresses. The other ranges serve only PO boxes and large mail users.
const POSTCODE_PATTERNS = {
  ACT: /^2(60\d|61[0-8]|9[01]\d|920)$/,
  NSW: /^(?!2(60\d|61[0-8]|9[01]\d|920))2/,
  NT: /^08/,
  QLD: /^4/,
  SA: /^5[0-7]/,
  TAS: /^7[0-7]/,
  VIC: /^3/,
  WA: /^6[0-7]/,
};
// The postcodes of a neighbouring state that reach across the border.
const BORDER_POSTCODES = {
  ACT: ['2540', '2620'],
  NSW: [
    '2611',
    '2618',
    '3500',
    '3585',
    '3586',
    '3644',
    '3691',
    '3707',
    '4375',
    '4377',
    '4380',
    '4383',
    '4385',
  ],
  NT: ['4825'],
  QLD: ['2406'],
  SA: ['0872'],
  WA: ['0872'],
};

/** Validates a typed Australian home address, and returns its stored form. */
export function normalizeAddress({ line1, suburb, state, postcode }) {
  return normalizeFields({
    line1: () => normalizeStreetAddress(line1),
    suburb: () => normalizeSuburb(suburb),
    state: () => state,
    postcode: () => normalizePostcode(postcode, state),
  });
}

function normalizeStreetAddress(text) {
  const line1 = normalizeText(text);
  if (!/\p{L}/u.test(line1)) throw createKycError('street_name_required');
  if (POSTAL_ADDRESS_PATTERNS.some((pattern) => pattern.test(line1))) {
    throw createKycError('street_address_required');
  }
  return line1;
}

function normalizeSuburb(text) {
  const suburb = normalizeText(text);
  if (!/\p{L}/u.test(suburb)) throw createKycError('suburb_required');
  return suburb;
}

function normalizePostcode(text, state) {
  const postcode = text.trim();
  const isInState =
    POSTCODE_PATTERNS[state].test(postcode) || BORDER_POSTCODES[state]?.includes(postcode);
  if (!isInState) throw createKycError('invalid_postcode', { postcode, state });
  return postcode;
}
