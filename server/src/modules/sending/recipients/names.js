import { normalizeText } from '../../../utils/text.js';
import { createRecipientError } from './errors.js';

// Digits, & and # are allowed because a recipient can be a school or a business.
const RECIPIENT_NAME_PATTERN = /^(?=.*\p{L})[\p{L}\d'’‘][\p{L}\p{M}\p{Pd}\d '’‘`´.,&#°+()/]*$/u;

export function normalizeRecipientName(text) {
  const name = normalizeText(text);
  if (!RECIPIENT_NAME_PATTERN.test(name)) throw createRecipientError('invalid_recipient_name');
  return name;
}
