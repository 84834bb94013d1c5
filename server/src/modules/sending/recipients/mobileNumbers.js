import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { normalizeIdentifier } from '../../../utils/text.js';
import { createRecipientError } from './errors.js';

// 0011 is Australia's international call prefix, and 00 that of most other countries.
const INTERNATIONAL_PREFIX = /^\+?(0011|00)\+?/;
const LINK_SCHEME = /^(TEL|SMS|CALLTO):/;
const MOBILE_TYPES = ['MOBILE', 'FIXED_LINE_OR_MOBILE'];

// These countries moved from 8 digits. Benin put 01 before every number; elsewhere the added
// digits depend on the operator or the type of line, so the sender has to confirm them.
const OLD_DIGIT_COUNT = 8;
const NEW_DIGIT_COUNTS = { CI: 10, CM: 9, GN: 9 };
const BENIN_PREFIX = '01';

// These countries have no trunk prefix, and none of their numbers starts with 0.
const COUNTRIES_WITHOUT_LEADING_ZERO = ['SN', 'CM', 'GN'];

const countryNames = new Intl.DisplayNames('en', { type: 'region' });

/** Returns `text` as an E.164 mobile number in the country of `corridor`, or throws the cause. */
export function normalizeMobileNumber(text, corridor) {
  const { countryCode, name: countryName, exampleMobile } = corridor;
  const params = { countryCode, countryName };
  const phoneNumber = parseTypedNumber(text, countryCode);

  if (phoneNumber?.country && phoneNumber.country !== countryCode) {
    throw createRecipientError('foreign_mobile_number', {
      ...params,
      actualCountryCode: phoneNumber.country,
      actualCountryName: countryNames.of(phoneNumber.country),
    });
  }
  const digitCount = NEW_DIGIT_COUNTS[countryCode];
  if (digitCount && isOldNumber(phoneNumber, countryCode)) {
    throw createRecipientError('outdated_mobile_number', { ...params, digitCount });
  }
  if (!phoneNumber?.country || !MOBILE_TYPES.includes(phoneNumber.getType())) {
    throw createRecipientError('invalid_mobile_number', { ...params, exampleMobile });
  }
  return phoneNumber.number;
}

export function formatMobileNumber(e164Number) {
  return parsePhoneNumberFromString(e164Number).formatInternational();
}

function parseTypedNumber(text, defaultCountry) {
  const digits = normalizeIdentifier(text)
    .replace(LINK_SCHEME, '')
    .replace(INTERNATIONAL_PREFIX, '+');
  if (!/^\+?\d+$/.test(digits)) return undefined;

  const phoneNumber = parsePhoneNumberFromString(digits, defaultCountry);
  if (!phoneNumber?.country) return undefined;
  return parsePhoneNumberFromString(correctNationalNumber(phoneNumber), phoneNumber.country);
}

function correctNationalNumber(phoneNumber) {
  const { country, nationalNumber } = phoneNumber;
  if (isOldNumber(phoneNumber, 'BJ')) return BENIN_PREFIX + nationalNumber;
  if (COUNTRIES_WITHOUT_LEADING_ZERO.includes(country)) return nationalNumber.replace(/^0/, '');
  return nationalNumber;
}

function isOldNumber(phoneNumber, countryCode) {
  return (
    phoneNumber?.country === countryCode && phoneNumber.nationalNumber.length === OLD_DIGIT_COUNT
  );
}
