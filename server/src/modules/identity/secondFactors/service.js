import { withUserLock } from '../users/service.js';
import { findTimeStep, generateRecoveryCodes, generateSecret, hashRecoveryCode } from './codes.js';
import { createSecondFactorError } from './errors.js';
import {
  deleteFactors,
  insertActiveFactor,
  selectFactor,
  updateActiveFactor,
  upsertPendingFactor,
} from './repository.js';

export { deleteFactors as removeSecondFactor } from './repository.js';

// Only someone who has the password or a session reaches this limit, so a stranger cannot use it up.
const CODES_PER_USER = { name: 'second_factor', points: 5, durationSeconds: 900 };

export const findActiveFactor = (context, userId) =>
  selectFactor(context, { userId, isActive: true });
export const findPendingFactor = (context, userId) =>
  selectFactor(context, { userId, isActive: false });

/**
 * Calls `action(transaction, user)` under the user's lock. If the user has a second factor, `code`
 * must be an unused authenticator or recovery code, which is used up unless `action` throws.
 */
export async function withSecondFactor(context, { userId, code = '' }, action) {
  await context.rateLimiter.consumePoint(CODES_PER_USER, userId);
  const result = await withUserLock(context, userId, async (transaction, user) => {
    const factor = await findActiveFactor(transaction, userId);
    if (factor) await consumeCode(transaction, { userId, factor, code });
    return action(transaction, user);
  });
  await context.rateLimiter.resetPoints(CODES_PER_USER, userId);
  return result;
}

export async function assertHasSecondFactor(context, userId) {
  if (!(await findActiveFactor(context, userId)))
    throw createSecondFactorError('second_factor_not_set_up');
}

/** Returns `{ secret, uri, recoveryCodes }`, which take effect with `activatePendingFactor`. */
export async function createPendingFactor(transaction, { id: userId, email }) {
  const { secret, uri, encryptedSecret } = generateSecret(transaction, email);
  const { recoveryCodes, recoveryCodeHashes } = generateRecoveryCodes(transaction);
  await upsertPendingFactor(transaction, { userId, encryptedSecret, recoveryCodeHashes });
  return { secret, uri, recoveryCodes };
}

/** Replaces any active factor, once `code` shows that the authenticator has the new secret. */
export async function activatePendingFactor(transaction, { userId, code }) {
  const factor = await findPendingFactor(transaction, userId);
  if (!factor) throw createSecondFactorError('second_factor_not_set_up');
  const lastUsedStep = findTimeStep(transaction, factor, code);
  if (lastUsedStep === null) throw createSecondFactorError('incorrect_code');

  await deleteFactors(transaction, userId);
  await insertActiveFactor(transaction, { ...factor, userId, lastUsedStep });
}

export async function replaceRecoveryCodes(transaction, userId) {
  await assertHasSecondFactor(transaction, userId);
  const { recoveryCodes, recoveryCodeHashes } = generateRecoveryCodes(transaction);
  await updateActiveFactor(transaction, { userId, recoveryCodeHashes });
  return recoveryCodes;
}

async function consumeCode(transaction, { userId, factor, code }) {
  const step = findTimeStep(transaction, factor, code);
  if (step === null) return consumeRecoveryCode(transaction, { userId, factor, code });
  if (step <= factor.lastUsedStep) throw createSecondFactorError('code_already_used');
  await updateActiveFactor(transaction, { userId, lastUsedStep: step });
}

async function consumeRecoveryCode(transaction, { userId, factor, code }) {
  const codeHash = hashRecoveryCode(transaction, code);
  const recoveryCodeHashes = factor.recoveryCodeHashes.filter((hash) => !hash.equals(codeHash));
  if (recoveryCodeHashes.length === factor.recoveryCodeHashes.length) {
    throw createSecondFactorError('incorrect_code');
  }
  await updateActiveFactor(transaction, { userId, recoveryCodeHashes });
}
