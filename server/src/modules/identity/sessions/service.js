import { withTransaction } from '../../../db/transaction.js';
import { recordTermsAcceptance } from '../legal/service.js';
import { normalizeEmail } from '../users/identifiers.js';
import { formatUser } from '../users/responses.js';
import { createUser, findOpenUserByEmail, withUserLock } from '../users/service.js';
import { createAuthError } from './errors.js';
import { hashPassword, verifyPassword } from './passwordHashing.js';
import { assertStrongPassword } from './passwordStrength.js';
import { deleteSession } from './repository.js';
import { createSession } from './tokens.js';

export { deleteUserSessions as endUserSessions } from './repository.js';

const SIGN_UPS_PER_IP_ADDRESS = { name: 'sign_up', points: 20, durationSeconds: 3600 };
const LOGINS_PER_IP_ADDRESS = { name: 'login_ip', points: 100, durationSeconds: 900 };
export const LOGINS_PER_EMAIL = { name: 'login_email', points: 10, durationSeconds: 900 };

export async function signUp(context, { credentials, ipAddress }) {
  await context.rateLimiter.consumePoint(SIGN_UPS_PER_IP_ADDRESS, ipAddress);
  const email = normalizeEmail(credentials.email);
  assertStrongPassword(credentials.password, { email, field: 'password' });
  const passwordHash = await hashPassword(credentials.password);
  const { language } = credentials;

  return withTransaction(context, async (transaction) => {
    const user = await createUser(transaction, { email, passwordHash, language });
    if (!user) throw createAuthError('email_taken');
    await recordTermsAcceptance(transaction, user.id);
    return startSession(transaction, user);
  });
}

export async function logIn(context, { credentials, ipAddress }) {
  const email = normalizeEmail(credentials.email);
  await context.rateLimiter.consumePoint(LOGINS_PER_IP_ADDRESS, ipAddress);
  await context.rateLimiter.consumePoint(LOGINS_PER_EMAIL, email);

  const { id, passwordHash } = await verifyCredentials(context, email, credentials.password);
  await context.rateLimiter.resetPoints(LOGINS_PER_EMAIL, email);

  return withUserLock(context, id, async (transaction) => {
    // A password reset or account closure may have committed while the hash was being checked.
    const user = await findOpenUserByEmail(transaction, email);
    if (user?.passwordHash !== passwordHash) throw createAuthError('invalid_credentials');
    return startSession(transaction, user);
  });
}

export async function logOut(context, sessionId) {
  await deleteSession(context, sessionId);
}

export async function startSession(context, user) {
  return { token: await createSession(context, user.id), user: formatUser(user) };
}

async function verifyCredentials(context, email, password) {
  const user = await findOpenUserByEmail(context, email);
  if (user && (await verifyPassword(user.passwordHash, password))) return user;

  // An unknown address costs one hash too, so the response time does not reveal it.
  if (!user) await hashPassword(password);
  throw createAuthError('invalid_credentials');
}
