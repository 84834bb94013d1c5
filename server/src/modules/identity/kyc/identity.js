import { normalizeFields } from '../../../errors.js';
import { normalizeIdentifier, normalizeText } from '../../../utils/text.js';
import { normalizeAddress } from './address.js';
import { createKycError } from './errors.js';

const MINIMUM_AGE = 18;
const MAXIMUM_AGE = 120;
const LEGAL_NAME_PATTERN = /^['’‘]?\p{L}[\p{L}\p{M}\p{Pd} '’‘`´.,/]*$/u;
const DOC_NUMBER_PATTERN = /^[\dA-Z]{4,20}$/;

/** Validates the typed fields of a KYC request on the date `today`, and returns their stored form. */
export function normalizeIdentity(fields, today) {
  const { legalName, dob, address, docType, docNumber, docIssuer = '' } = fields;
  return normalizeFields({
    legalName: () => normalizeLegalName(legalName),
    dob: () => validateDob(dob, today),
    address: () => normalizeAddress(address),
    docType: () => docType,
    docNumber: () => normalizeDocNumber(docNumber),
    docIssuer: () => normalizeText(docIssuer) || null,
  });
}

export function normalizeLegalName(text) {
  const legalName = normalizeText(text);
  if (!LEGAL_NAME_PATTERN.test(legalName)) throw createKycError('invalid_legal_name');
  return legalName;
}

function validateDob(dob, today) {
  const age = getAge(dob, today);
  if (age < 0 || age > MAXIMUM_AGE) throw createKycError('invalid_dob');
  if (age < MINIMUM_AGE) throw createKycError('underage', { minimumAge: MINIMUM_AGE });
  return dob;
}

/** Returns the whole years from `dob` to `today`; both are YYYY-MM-DD. */
function getAge(dob, today) {
  const yearCount = Number(today.slice(0, 4)) - Number(dob.slice(0, 4));
  const isBeforeBirthday = today.slice(5) < dob.slice(5);
  return isBeforeBirthday ? yearCount - 1 : yearCount;
}

export function normalizeDocNumber(text) {
  const docNumber = normalizeIdentifier(text);
  if (!DOC_NUMBER_PATTERN.test(docNumber)) throw createKycError('invalid_doc_number');
  return docNumber;
}
