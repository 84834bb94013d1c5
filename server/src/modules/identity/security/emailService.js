import { queueEmail } from '../../core/emails/service.js';
import {
  findEmailConfirmation,
  requestEmailConfirmation,
  withConfirmedEmail,
} from '../emailConfirmations/service.js';
import { revokeResetCodes } from '../passwords/resetCodes.js';
import { assertCanChangeDetails } from '../users/guards.js';
import { normalizeEmail } from '../users/identifiers.js';
import { formatUser } from '../users/responses.js';
import { findOpenUserByEmail, setEmail, withUserLock } from '../users/service.js';
import { createSecurityError } from './errors.js';
import { withReauthentication } from './reauthentication.js';

const CONFIRMATIONS_PER_USER = { name: 'email_confirmation', points: 5, durationSeconds: 3600 };

export async function getPendingEmail(context, userId) {
  const confirmation = await findEmailConfirmation(context, userId);
  return { pendingEmail: confirmation?.email ?? null };
}

/** A confirmed address stays until the new one is confirmed. An unconfirmed one goes at once. */
export async function changeEmail(context, { user, fields }) {
  const email = normalizeEmail(fields.email);

  await context.rateLimiter.consumePoint(CONFIRMATIONS_PER_USER, user.id);
  return withReauthentication(context, { user, fields }, async (transaction, lockedUser) => {
    assertCanChangeDetails(lockedUser, { isKycRequired: false });
    if (!lockedUser.isEmailConfirmed) {
      return formatUser(await correctEmail(transaction, lockedUser, email));
    }

    await assertAvailable(transaction, lockedUser, email);
    await requestEmailConfirmation(transaction, { userId: user.id, email });
    return formatUser(lockedUser);
  });
}

/** Replaces the address of the locked `user` with an unconfirmed one, and returns the user. */
export async function correctEmail(transaction, user, typedEmail) {
  const email = normalizeEmail(typedEmail);
  await assertAvailable(transaction, user, email);
  await requestEmailConfirmation(transaction, { userId: user.id, email });
  return saveEmail(transaction, user, { email, isEmailConfirmed: false });
}

export async function resendConfirmationCode(context, userId) {
  await context.rateLimiter.consumePoint(CONFIRMATIONS_PER_USER, userId);
  await withUserLock(context, userId, async (transaction, user) => {
    const target = user.isEmailConfirmed ? await findEmailConfirmation(transaction, userId) : user;
    if (!target) throw createSecurityError('no_email_to_confirm');
    await requestEmailConfirmation(transaction, { userId, email: target.email });
  });
}

export function confirmEmail(context, { userId, code }) {
  return withConfirmedEmail(context, { userId, code }, async (transaction, user, email) => {
    if (email !== user.email) assertCanChangeDetails(user, { isKycRequired: false });
    return formatUser(await saveEmail(transaction, user, { email, isEmailConfirmed: true }));
  });
}

async function assertAvailable(transaction, user, email) {
  if (email === user.email) throw createSecurityError('unchanged_email');
  if (await findOpenUserByEmail(transaction, email)) throw createSecurityError('email_in_use');
}

async function saveEmail(transaction, { id: userId, email: previousEmail }, fields) {
  if (fields.email !== previousEmail) {
    await revokeResetCodes(transaction, userId);
    await queueEmail(transaction, { userId, type: 'email_changed', to: previousEmail });
  }
  try {
    return await setEmail(transaction, { userId, ...fields });
  } catch (error) {
    throw error.constraint === 'users_open_email' ? createSecurityError('email_in_use') : error;
  }
}
