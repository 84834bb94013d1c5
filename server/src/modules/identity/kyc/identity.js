import { createCommonError } from '../../../errors.js';
import { normalizeIdentifier, normalizeText } from '../../../utils/text.js';
import { createKycError } from './errors.js';

const MINIMUM_AGE = 18;
const MAXIMUM_AGE = 120;
const LEGAL_NAME_PATTERN = /^['’‘]?\p{L}[\p{L}\p{M}\p{Pd} '’‘`´.,/]*$/u;
const DOC_NUMBER_PATTERN = /^[\dA-Z]{4,20}$/;
const POSTAL_ADDRESS_PATTERNS = [
  /\b[gl]?p\W*[o0]\W*(bo?x|bag)(?![a-z])/i,
  /\bpost(al|\W*office)?\W*box\W*(no\W*)?\d/i,
  /\b(locked|private)\W*(mail\W*)?(bag|box)(?![a-z])/i,
  /\bparcel\W*(locker|collect)/i,
  /\bp\W*[om]\W*b\W*\d/i,
  /^box\W*\d/i,
  /\bpost office$/i,
];

/** Validates the typed fields of a KYC request on the date `today`, and returns their stored form. */
export function normalizeIdentity({ legalName, dob, address, docType, docNumber }, today) {
  assertAdult(dob, today);
  return {
    legalName: normalizeLegalName(legalName),
    dob,
    address: normalizeAddress(address),
    docType,
    docNumber: normalizeDocNumber(docNumber),
  };
}

function normalizeLegalName(text) {
  const legalName = normalizeText(text);
  if (!LEGAL_NAME_PATTERN.test(legalName)) throw createKycError('invalid_legal_name');
  return legalName;
}

function assertAdult(dob, today) {
  const age = getAge(dob, today);
  if (age < 0 || age > MAXIMUM_AGE) throw createKycError('invalid_dob');
  if (age < MINIMUM_AGE) throw createKycError('underage', { minimumAge: MINIMUM_AGE });
}

/** Returns the whole years from `dob` to `today`; both are YYYY-MM-DD. */
function getAge(dob, today) {
  const yearCount = Number(today.slice(0, 4)) - Number(dob.slice(0, 4));
  const isBeforeBirthday = today.slice(5) < dob.slice(5);
  return isBeforeBirthday ? yearCount - 1 : yearCount;
}

function normalizeAddress({ line1, suburb, state, postcode }) {
  const address = {
    line1: normalizeText(line1),
    suburb: normalizeText(suburb),
    state,
    postcode: postcode.trim(),
  };
  for (const key of ['line1', 'suburb']) {
    if (!/\p{L}/u.test(address[key])) {
      throw createCommonError('invalid_request', { field: `address.${key}` });
    }
  }
  if (POSTAL_ADDRESS_PATTERNS.some((pattern) => pattern.test(address.line1))) {
    throw createKycError('street_address_required');
  }
  return address;
}

function normalizeDocNumber(text) {
  const docNumber = normalizeIdentifier(text);
  if (!DOC_NUMBER_PATTERN.test(docNumber)) throw createKycError('invalid_doc_number');
  return docNumber;
}
