import { normalizeIdentifier } from '../../../utils/text.js';
import { createRecipientError } from './errors.js';

const CHARACTER_RULES = {
  digits: { pattern: /^\d+$/, errorCode: 'invalid_account_digits' },
  alphanumeric: { pattern: /^[\dA-Z]+$/, errorCode: 'invalid_account_characters' },
};
const ONLY_ZEROS = /^0+$/;
// The RIB key maps A to I, J to R and S to Z onto 1 to 9, 1 to 9 and 2 to 9.
const RIB_LETTER_DIGITS = '12345678912345678923456789';
// An IBAN is a country code and two check digits, followed by the RIB.
const IBAN_HEADER_LENGTH = 4;

/** Returns `text` as a bank account number in the format of `corridor`, or throws the cause. */
export function normalizeBankAccountNumber(text, corridor) {
  const { type, minimumLength, maximumLength } = corridor.bankAccountFormat;
  const accountNumber = normalizeIdentifier(text);
  if (ONLY_ZEROS.test(accountNumber)) throw createRecipientError('zero_account_number');
  if (type === 'rib') return extractRib(accountNumber, corridor);

  const { pattern, errorCode } = CHARACTER_RULES[type];
  const { length } = accountNumber;
  if (!pattern.test(accountNumber) || length < minimumLength || length > maximumLength) {
    const { countryCode, name: countryName } = corridor;
    throw createRecipientError(errorCode, {
      countryCode,
      countryName,
      minimumLength,
      maximumLength,
    });
  }
  return accountNumber;
}

export function normalizeBsb(text) {
  const bsb = normalizeIdentifier(text);
  if (!/^\d{6}$/.test(bsb)) throw createRecipientError('invalid_bsb');
  // The first two digits are the bank's code, and no bank has 00.
  if (bsb.startsWith('00')) throw createRecipientError('unknown_bsb');
  return bsb;
}

function extractRib(accountNumber, { countryCode, name: countryName, bankAccountFormat }) {
  const { maximumLength: length, prefix = '' } = bankAccountFormat;
  const pattern = new RegExp(
    `^(${countryCode}\\d\\d)?(${prefix}[\\dA-Z]{${length - prefix.length}})$`,
  );
  const [, ibanHeader, rib] = accountNumber.match(pattern) ?? [];

  if (!rib) throw createRecipientError('invalid_rib', { countryCode, countryName, length });
  if (!hasValidRibKey(rib) || (ibanHeader && !hasValidIbanKey(accountNumber))) {
    throw createRecipientError('invalid_rib_key');
  }
  return rib;
}

function hasValidRibKey(rib) {
  const digits = rib.replace(/[A-Z]/g, (letter) => RIB_LETTER_DIGITS[parseInt(letter, 36) - 10]);
  return BigInt(digits) % 97n === 0n;
}

function hasValidIbanKey(iban) {
  const rotatedIban = iban.slice(IBAN_HEADER_LENGTH) + iban.slice(0, IBAN_HEADER_LENGTH);
  const digits = rotatedIban.replace(/[A-Z]/g, (letter) => parseInt(letter, 36));
  return BigInt(digits) % 97n === 1n;
}
