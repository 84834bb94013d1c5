import { queueEmail } from '../../core/emails/service.js';
import {
  activatePendingFactor,
  assertHasSecondFactor,
  createPendingFactor,
  findActiveFactor,
  findPendingFactor,
  removeSecondFactor,
  replaceRecoveryCodes,
  withSecondFactor,
} from '../secondFactors/service.js';
import { clearSessionVerifications, markSessionVerified } from '../sessions/service.js';
import { withUserLock } from '../users/service.js';
import { createSecurityError } from './errors.js';
import { withReauthentication } from './reauthentication.js';

export async function getSecondFactor(context, user) {
  const factor = await findActiveFactor(context, user.id);
  return {
    isEnabled: Boolean(factor),
    isRequired: isSecondFactorRequired(context, user),
    isSetupPending: Boolean(await findPendingFactor(context, user.id)),
    recoveryCodeCount: factor?.recoveryCodeHashes.length ?? 0,
  };
}

export function startSetup(context, request) {
  return withReauthentication(context, request, createPendingFactor);
}

export function completeSetup(context, { userId, sessionId, code }) {
  return withUserLock(context, userId, async (transaction, user) => {
    await activatePendingFactor(transaction, { userId, code });
    await clearSessionVerifications(transaction, userId);
    await markSessionVerified(transaction, sessionId);
    await reportChange(transaction, userId, 'second_factor_enabled');
    return getSecondFactor(transaction, user);
  });
}

export function renewRecoveryCodes(context, request) {
  return withReauthentication(context, request, async (transaction, user) => {
    const recoveryCodes = await replaceRecoveryCodes(transaction, user.id);
    await reportChange(transaction, user.id, 'recovery_codes_replaced');
    return { recoveryCodes };
  });
}

export function turnOffSecondFactor(context, request) {
  if (isSecondFactorRequired(context, request.user))
    throw createSecurityError('second_factor_mandatory');

  return withReauthentication(context, request, async (transaction, user) => {
    await disableSecondFactor(transaction, user.id);
    return getSecondFactor(transaction, user);
  });
}

/** Throws `second_factor_not_set_up` if the locked user has none. */
export async function disableSecondFactor(transaction, userId) {
  await assertHasSecondFactor(transaction, userId);
  await removeSecondFactor(transaction, userId);
  await clearSessionVerifications(transaction, userId);
  await reportChange(transaction, userId, 'second_factor_disabled');
}

/** Renews the session's access to the console. */
export function verifySession(context, { userId, sessionId, code }) {
  return withSecondFactor(context, { userId, code }, async (transaction) => {
    await assertHasSecondFactor(transaction, userId);
    await markSessionVerified(transaction, sessionId);
  });
}

function isSecondFactorRequired({ config }, { role }) {
  return role === 'operator' && config.isStaffSecondFactorRequired;
}

function reportChange(transaction, userId, type) {
  return queueEmail(transaction, { userId, type, details: { time: transaction.clock.now() } });
}
