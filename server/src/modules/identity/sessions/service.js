import { withTransaction } from '../../../db/transaction.js';
import { recordTermsAcceptance } from '../legal/service.js';
import { requestEmailConfirmation } from '../emailConfirmations/service.js';
import { findActiveFactor, withSecondFactor } from '../secondFactors/service.js';
import { normalizeEmail } from '../users/identifiers.js';
import { formatUser } from '../users/responses.js';
import { createUser, findOpenUserByEmail, withUserLock } from '../users/service.js';
import { createChallenge, getChallengedUser } from './challenges.js';
import { getAccountLimitKey, recordSignIn, reportNewDevice } from './clients.js';
import { createAuthError } from './errors.js';
import { hashPassword, verifyPassword } from './passwordHashing.js';
import { assertStrongPassword } from './passwordStrength.js';
import { deleteSession } from './repository.js';
import { createSession } from './tokens.js';

export {
  clearVerifiedAt as clearSessionVerifications,
  deleteUserSessions as endUserSessions,
  updateVerifiedAt as markSessionVerified,
} from './repository.js';

const SIGN_UPS_PER_IP_ADDRESS = { name: 'sign_up', points: 20, durationSeconds: 3600 };
const LOGINS_PER_IP_ADDRESS = { name: 'login_ip', points: 100, durationSeconds: 900 };
export const LOGINS_PER_EMAIL = { name: 'login_email', points: 10, durationSeconds: 900 };

export async function signUp(context, { credentials, client }) {
  await context.rateLimiter.consumePoint(SIGN_UPS_PER_IP_ADDRESS, client.ipAddress);
  const email = normalizeEmail(credentials.email);
  assertStrongPassword(credentials.password, { email, field: 'password' });
  const passwordHash = await hashPassword(credentials.password);
  const { language } = credentials;

  return withTransaction(context, async (transaction) => {
    const user = await createUser(transaction, { email, passwordHash, language });
    if (!user) throw createAuthError('email_taken');
    await recordTermsAcceptance(transaction, user.id);
    await requestEmailConfirmation(transaction, { userId: user.id, email });
    return startSession(transaction, user, { client });
  });
}

export async function logIn(context, { credentials, client }) {
  const email = normalizeEmail(credentials.email);
  await context.rateLimiter.consumePoint(LOGINS_PER_IP_ADDRESS, client.ipAddress);
  const limitKey = await getAccountLimitKey(context, { email, client });
  await context.rateLimiter.consumePoint(LOGINS_PER_EMAIL, limitKey);

  const { id, passwordHash } = await verifyCredentials(context, email, credentials.password);
  await context.rateLimiter.resetPoints(LOGINS_PER_EMAIL, limitKey);

  return withUserLock(context, id, async (transaction) => {
    // A password reset or account closure may have committed while the hash was being checked.
    const user = await findOpenUserByEmail(transaction, email);
    if (user?.passwordHash !== passwordHash) throw createAuthError('invalid_credentials');
    if (await findActiveFactor(transaction, id)) {
      throw createAuthError('second_factor_required', {
        challenge: createChallenge(context, user),
      });
    }

    await reportNewDevice(transaction, { userId: id, client });
    return startSession(transaction, user, { client });
  });
}

/** The second step, for the `challenge` of a `second_factor_required` error. */
export async function completeLogIn(context, { challenge, code, client }) {
  const { id: userId } = await getChallengedUser(context, challenge);

  return withSecondFactor(context, { userId, code }, async (transaction) => {
    // The password or the second factor may have changed before the user was locked.
    const user = await getChallengedUser(transaction, challenge);
    if (!(await findActiveFactor(transaction, userId))) throw createAuthError('sign_in_expired');

    await reportNewDevice(transaction, { userId, client });
    return startSession(transaction, user, { client, secondFactorVerifiedAt: context.clock.now() });
  });
}

export async function logOut(context, sessionId) {
  await deleteSession(context, sessionId);
}

export async function startSession(transaction, user, { client, secondFactorVerifiedAt }) {
  const { deviceModel } = client;
  await recordSignIn(transaction, { userId: user.id, client });
  const token = await createSession(transaction, user.id, { deviceModel, secondFactorVerifiedAt });
  return { token, user: formatUser(user) };
}

async function verifyCredentials(context, email, password) {
  const user = await findOpenUserByEmail(context, email);
  if (user && (await verifyPassword(user.passwordHash, password))) return user;

  // An unknown address costs one hash too, so the response time does not reveal it.
  if (!user) await hashPassword(password);
  throw createAuthError('invalid_credentials');
}
