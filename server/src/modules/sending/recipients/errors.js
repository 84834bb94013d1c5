import { defineErrors } from '../../../errors.js';

export const createRecipientError = defineErrors({
  invalid_recipient_name: {
    status: 400,
    field: 'name',
    message: 'Enter the name as it appears on their account, without symbols.',
  },
  unsupported_country: {
    status: 400,
    field: 'countryCode',
    message: "We don't send money to that country.",
  },
  unsupported_method: {
    status: 400,
    field: 'method',
    message: "That payout method isn't available in {countryName}.",
  },
  unknown_provider: {
    status: 400,
    field: 'providerCode',
    message: 'Choose one of the providers in {countryName}.',
  },
  invalid_bsb: { status: 400, field: 'providerCode', message: 'A BSB has 6 digits.' },
  unknown_bsb: { status: 400, field: 'providerCode', message: 'No bank has this BSB. Check it.' },
  zero_account_number: {
    status: 400,
    field: 'accountNumber',
    message: "An account number can't be all zeros. Check it.",
  },
  invalid_mobile_number: {
    status: 400,
    field: 'accountNumber',
    message: 'Enter a mobile number in {countryName}, such as {exampleMobile}.',
  },
  foreign_mobile_number: {
    status: 400,
    field: 'accountNumber',
    message: 'This number is from {actualCountryName}. Enter a mobile number in {countryName}.',
  },
  outdated_mobile_number: {
    status: 400,
    field: 'accountNumber',
    message: 'Mobile numbers in {countryName} have changed. Enter the {digitCount}-digit number.',
  },
  invalid_account_digits: {
    status: 400,
    field: 'accountNumber',
    message: 'An account number in {countryName} has {minimumLength} to {maximumLength} digits.',
  },
  invalid_account_characters: {
    status: 400,
    field: 'accountNumber',
    message:
      'An account number in {countryName} has {minimumLength} to {maximumLength} letters and digits.',
  },
  invalid_rib: {
    status: 400,
    field: 'accountNumber',
    message: 'Enter the {length}-character RIB or the IBAN of an account in {countryName}.',
  },
  invalid_rib_key: {
    status: 400,
    field: 'accountNumber',
    message: "This number doesn't match its check digits. Look for a typing mistake.",
  },
  recipient_changed: {
    status: 409,
    message: 'This recipient was changed on another phone. Check the details, then save again.',
  },
  too_many_recipients: {
    status: 422,
    message: 'You can save up to {maximumCount} recipients. Delete one to add another.',
  },
});
