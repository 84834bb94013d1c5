import { enqueueJob } from '../../../jobs/queue.js';
import { queueEmail } from '../../core/emails/service.js';
import { findIdentity } from '../kyc/service.js';
import { getAccountLimitKey, resetKnownClients } from '../sessions/clients.js';
import { hashPassword, verifyPassword } from '../sessions/passwordHashing.js';
import { assertStrongPassword } from '../sessions/passwordStrength.js';
import { endUserSessions, LOGINS_PER_EMAIL } from '../sessions/service.js';
import { normalizeEmail } from '../users/identifiers.js';
import { findOpenUserByEmail, findUser, setPasswordHash, withUserLock } from '../users/service.js';
import { createPasswordError } from './errors.js';
import { assertCodeUnused, revokeResetCodes, verifyResetCode } from './resetCodes.js';

export const SEND_RESET_CODE_JOB = 'send_reset_code';

const RESETS_PER_IP_ADDRESS = { name: 'reset_ip', points: 30, durationSeconds: 900 };
const RESETS_PER_EMAIL = { name: 'reset_email', points: 5, durationSeconds: 3600 };
const CONFIRMATIONS_PER_IP_ADDRESS = { name: 'reset_code_ip', points: 50, durationSeconds: 900 };
const BIRTH_DATES_PER_USER = { name: 'reset_dob', points: 5, durationSeconds: 86_400 };
const PASSWORD_CHECKS_PER_USER = { name: 'password_change', points: 10, durationSeconds: 900 };

/** The job looks up the address, so neither the response nor its timing reveals an account. */
export async function requestPasswordReset(context, { fields, client }) {
  const email = normalizeEmail(fields.email);
  await context.rateLimiter.consumePoint(RESETS_PER_IP_ADDRESS, client.ipAddress);
  const limitKey = await getAccountLimitKey(context, { email, client });
  await context.rateLimiter.consumePoint(RESETS_PER_EMAIL, limitKey);
  await enqueueJob(context, SEND_RESET_CODE_JOB, { payload: { email } });
}

export async function confirmPasswordReset(context, { fields, client }) {
  const email = normalizeEmail(fields.email);
  await context.rateLimiter.consumePoint(CONFIRMATIONS_PER_IP_ADDRESS, client.ipAddress);
  assertStrongPassword(fields.newPassword, { email, field: 'newPassword' });

  const { userId, codeHash } = await verifyResetCode(context, { email, code: fields.code });
  await verifyDateOfBirth(context, { userId, dob: fields.dob });
  const passwordHash = await hashPassword(fields.newPassword);

  await withUserLock(context, userId, async (transaction, user) => {
    await assertCodeUnused(transaction, user, codeHash);
    await replacePassword(transaction, { userId, passwordHash, client });
  });
  const limitKey = await getAccountLimitKey(context, { email, client });
  await context.rateLimiter.resetPoints(LOGINS_PER_EMAIL, limitKey);
}

export async function changePassword(context, { user, sessionId, fields, client }) {
  const currentHash = await verifyCurrentPassword(context, user, fields.currentPassword);
  if (await verifyPassword(currentHash, fields.newPassword)) {
    throw createPasswordError('unchanged_password');
  }
  assertStrongPassword(fields.newPassword, { email: user.email, field: 'newPassword' });
  const passwordHash = await hashPassword(fields.newPassword);

  await withUserLock(context, user.id, async (transaction) => {
    await assertPasswordUnchanged(transaction, user, currentHash);
    await replacePassword(transaction, {
      userId: user.id,
      passwordHash,
      client,
      keptSessionId: sessionId,
    });
  });
}

/** Returns the stored hash, for `assertPasswordUnchanged`, if `password` is the user's. */
export async function verifyCurrentPassword(context, user, password) {
  await context.rateLimiter.consumePoint(PASSWORD_CHECKS_PER_USER, user.id);
  const passwordHash = await findPasswordHash(context, user.email);
  const isCorrect = passwordHash && (await verifyPassword(passwordHash, password));
  if (!isCorrect) throw createPasswordError('incorrect_password');
  return passwordHash;
}

/** A reset may have committed while the hash was being checked, before the user was locked. */
export async function assertPasswordUnchanged(transaction, user, passwordHash) {
  const latestHash = await findPasswordHash(transaction, user.email);
  if (latestHash !== passwordHash) throw createPasswordError('incorrect_password');
}

/** An unconfirmed address can be a stranger's, so its code alone does not open a known identity. */
async function verifyDateOfBirth(context, { userId, dob }) {
  const { isEmailConfirmed } = await findUser(context, userId);
  const identity = await findIdentity(context, userId);
  if (isEmailConfirmed || !identity) return;

  if (!dob) throw createPasswordError('dob_required');
  await context.rateLimiter.consumePoint(BIRTH_DATES_PER_USER, userId);
  if (dob !== identity.dob) throw createPasswordError('incorrect_dob');
}

async function findPasswordHash(context, email) {
  return (await findOpenUserByEmail(context, email))?.passwordHash;
}

async function replacePassword(transaction, { userId, passwordHash, client, keptSessionId }) {
  await setPasswordHash(transaction, { userId, passwordHash });
  await revokeResetCodes(transaction, userId);
  await endUserSessions(transaction, { userId, keptSessionId, reason: 'password_changed' });
  await resetKnownClients(transaction, { userId, client });

  const details = { deviceModel: client.deviceModel, time: transaction.clock.now() };
  await queueEmail(transaction, { userId, type: 'password_changed', details });
}
