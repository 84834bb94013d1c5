import { addMinutes } from 'date-fns/addMinutes';
import { hashText } from '../../../utils/hashing.js';
import { DIGITS, generateCode } from '../../../utils/randomCodes.js';
import { normalizeIdentifier } from '../../../utils/text.js';
import { sendEmail } from '../../core/emails/service.js';
import { hashPassword, verifyPassword } from '../sessions/passwordHashing.js';
import { findOpenUserByEmail, withUserLock } from '../users/service.js';
import { createPasswordError } from './errors.js';
import {
  deleteBackupCodes,
  deletePasswordReset,
  incrementAttemptCount,
  insertBackupCode,
  selectBackupCode,
  selectPasswordReset,
  upsertPasswordReset,
} from './repository.js';

// Anyone can replace the short code or use up its attempts, so each email also has a backup code.
// It outlasts the limit on requests: while that refuses the owner, their inbox has a valid one.

const CODE_LENGTH = 8;
const CODE_TTL_MINUTES = 15;
const MAXIMUM_ATTEMPT_COUNT = 5;
const BACKUP_CODE_LENGTH = 20;
const BACKUP_CODE_TTL_MINUTES = 60;

export async function sendResetCode(context, { email }) {
  const user = await findOpenUserByEmail(context, email);
  if (!user) return;

  const userId = user.id;
  const code = generateCode(CODE_LENGTH, DIGITS);
  const backupCode = generateCode(BACKUP_CODE_LENGTH, DIGITS);
  const hashes = { codeHash: await hashPassword(code), backupCodeHash: hashText(backupCode) };

  await withUserLock(context, userId, async (transaction, lockedUser) => {
    // A code for an address that has just been replaced must not work.
    if (lockedUser.email === email) await storeCodes(transaction, { userId, ...hashes });
  });
  const codes = { code, backupCode: backupCode.match(/\d{4}/g).join(' ') };
  await sendEmail(context, { userId, type: 'password_reset', to: email, ...codes });
}

/** Returns `{ userId, codeHash }` if the typed `code` is a valid code of either kind. */
export async function verifyResetCode(context, { email, code }) {
  const digits = normalizeIdentifier(code);
  const reset =
    digits.length === BACKUP_CODE_LENGTH
      ? await selectBackupCode(context, { email, codeHash: hashText(digits) })
      : await findShortCode(context, { email, code: digits });
  if (!reset) throw createPasswordError('invalid_reset_code');
  return reset;
}

/** A verified code may have been used or replaced before the user was locked. */
export async function assertCodeUnused(transaction, { id: userId, email }, codeHash) {
  const reset = await selectPasswordReset(transaction, userId);
  if (reset?.codeHash === codeHash) return;
  if (await selectBackupCode(transaction, { email, codeHash })) return;
  throw createPasswordError('invalid_reset_code');
}

export async function revokeResetCodes(transaction, userId) {
  await deletePasswordReset(transaction, userId);
  await deleteBackupCodes(transaction, userId);
}

async function storeCodes(transaction, { userId, codeHash, backupCodeHash }) {
  const now = transaction.clock.now();
  await upsertPasswordReset(transaction, {
    userId,
    codeHash,
    expiresAt: addMinutes(now, CODE_TTL_MINUTES),
  });
  await insertBackupCode(transaction, {
    userId,
    codeHash: backupCodeHash,
    expiresAt: addMinutes(now, BACKUP_CODE_TTL_MINUTES),
  });
}

async function findShortCode(context, { email, code }) {
  const reset = await incrementAttemptCount(context, {
    email,
    maximumAttemptCount: MAXIMUM_ATTEMPT_COUNT,
  });
  if (reset && (await verifyPassword(reset.codeHash, code))) return reset;

  // An address without a code costs one hash too, so the response time does not reveal it.
  if (!reset) await hashPassword(code);
}
