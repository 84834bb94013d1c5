import { DIGITS, generateCode } from '../../../utils/randomCodes.js';
import { normalizeText } from '../../../utils/text.js';
import { createUserError } from './errors.js';

// A handle starts with a letter and a wallet ID has only digits, so neither can pass as the other.
const HANDLE_PATTERN = /^[a-z][a-z\d._]{2,29}$/;
const RESERVED_HANDLE_PATTERN =
  /^(boab|(admin|administrator|support)(boab|team|desk|staff)?(?![a-z]))/;
const WALLET_ID_LENGTH = 12;

export function normalizeEmail(email) {
  return normalizeText(email).toLowerCase();
}

/** Removes the letter case, leading @, outer spaces and invisible characters of a typed handle. */
export function normalizeHandle(text) {
  return normalizeText(text).replace(/^@ ?/, '').toLowerCase();
}

export function parseHandle(text) {
  const handle = normalizeHandle(text);
  if (!HANDLE_PATTERN.test(handle)) throw createUserError('invalid_handle');
  if (RESERVED_HANDLE_PATTERN.test(handle)) throw createUserError('handle_taken');
  return handle;
}

/** Returns the first word of the normalised `email`, followed by random digits. */
export function generateHandle(email) {
  const word = email.match(/^[a-z]{1,12}/)?.[0];
  const prefix = word && !RESERVED_HANDLE_PATTERN.test(word) ? word : 'user';
  return prefix + generateCode(6, DIGITS);
}

export function generateWalletId() {
  return generateCode(WALLET_ID_LENGTH, DIGITS);
}
