import { addMinutes } from 'date-fns/addMinutes';
import { enqueueJob } from '../../../jobs/queue.js';
import { DIGITS, generateCode } from '../../../utils/randomCodes.js';
import { normalizeIdentifier } from '../../../utils/text.js';
import { sendEmail } from '../../core/emails/service.js';
import { hashPassword, verifyPassword } from '../sessions/passwordHashing.js';
import { assertStrongPassword } from '../sessions/passwordStrength.js';
import { endUserSessions, LOGINS_PER_EMAIL } from '../sessions/service.js';
import { normalizeEmail } from '../users/identifiers.js';
import { findOpenUserByEmail, setPasswordHash, withUserLock } from '../users/service.js';
import { createPasswordError } from './errors.js';
import {
  deletePasswordReset,
  incrementAttemptCount,
  selectPasswordReset,
  upsertPasswordReset,
} from './repository.js';

export const SEND_RESET_CODE_JOB = 'send_reset_code';

const CODE_LENGTH = 8;
const CODE_TTL_MINUTES = 15;
const MAXIMUM_ATTEMPT_COUNT = 5;

const RESETS_PER_IP_ADDRESS = { name: 'reset_ip', points: 30, durationSeconds: 900 };
const RESETS_PER_EMAIL = { name: 'reset_email', points: 5, durationSeconds: 3600 };
const CONFIRMATIONS_PER_IP_ADDRESS = { name: 'reset_code_ip', points: 50, durationSeconds: 900 };
const CHANGES_PER_USER = { name: 'password_change', points: 10, durationSeconds: 900 };

/** The job looks up the address, so neither the response nor its timing reveals an account. */
export async function requestPasswordReset(context, { fields, ipAddress }) {
  const email = normalizeEmail(fields.email);
  await context.rateLimiter.consumePoint(RESETS_PER_IP_ADDRESS, ipAddress);
  await context.rateLimiter.consumePoint(RESETS_PER_EMAIL, email);
  await enqueueJob(context, SEND_RESET_CODE_JOB, { payload: { email } });
}

export async function sendResetCode(context, { email }) {
  const user = await findOpenUserByEmail(context, email);
  if (!user) return;

  const code = generateCode(CODE_LENGTH, DIGITS);
  await upsertPasswordReset(context, {
    userId: user.id,
    codeHash: await hashPassword(code),
    expiresAt: addMinutes(context.clock.now(), CODE_TTL_MINUTES),
  });
  await sendEmail(context, { userId: user.id, type: 'password_reset', to: email, code });
}

export async function confirmPasswordReset(context, { fields, ipAddress }) {
  const email = normalizeEmail(fields.email);
  await context.rateLimiter.consumePoint(CONFIRMATIONS_PER_IP_ADDRESS, ipAddress);
  assertStrongPassword(fields.newPassword, { email, field: 'newPassword' });

  const code = normalizeIdentifier(fields.code);
  const { userId, codeHash } = await verifyResetCode(context, { email, code });
  const passwordHash = await hashPassword(fields.newPassword);

  await withUserLock(context, userId, async (transaction) => {
    // The code may have been used or replaced while its hash was being checked.
    const reset = await selectPasswordReset(transaction, userId);
    if (reset?.codeHash !== codeHash) throw createPasswordError('invalid_reset_code');
    await replacePassword(transaction, { userId, passwordHash });
  });
  await context.rateLimiter.resetPoints(LOGINS_PER_EMAIL, email);
}

export async function changePassword(context, { user, sessionId, fields }) {
  await context.rateLimiter.consumePoint(CHANGES_PER_USER, user.id);

  const currentHash = await findPasswordHash(context, user.email);
  const isCorrect = currentHash && (await verifyPassword(currentHash, fields.currentPassword));
  if (!isCorrect) throw createPasswordError('incorrect_password');
  if (await verifyPassword(currentHash, fields.newPassword)) {
    throw createPasswordError('unchanged_password');
  }
  assertStrongPassword(fields.newPassword, { email: user.email, field: 'newPassword' });
  const passwordHash = await hashPassword(fields.newPassword);

  await withUserLock(context, user.id, async (transaction) => {
    // A reset may have committed while the hash was being checked, and must not be overwritten.
    const latestHash = await findPasswordHash(transaction, user.email);
    if (latestHash !== currentHash) throw createPasswordError('incorrect_password');
    await replacePassword(transaction, { userId: user.id, passwordHash, keptSessionId: sessionId });
  });
}

async function verifyResetCode(context, { email, code }) {
  const reset = await incrementAttemptCount(context, {
    email,
    maximumAttemptCount: MAXIMUM_ATTEMPT_COUNT,
  });
  if (reset && (await verifyPassword(reset.codeHash, code))) return reset;

  // An address without a code costs one hash too, so the response time does not reveal it.
  if (!reset) await hashPassword(code);
  throw createPasswordError('invalid_reset_code');
}

async function findPasswordHash(context, email) {
  return (await findOpenUserByEmail(context, email))?.passwordHash;
}

async function replacePassword(context, { userId, passwordHash, keptSessionId }) {
  await setPasswordHash(context, { userId, passwordHash });
  await deletePasswordReset(context, userId);
  await endUserSessions(context, { userId, keptSessionId, reason: 'password_changed' });
}
