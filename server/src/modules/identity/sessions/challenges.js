import { addMinutes } from 'date-fns/addMinutes';
import { isExpired } from '../../../utils/dates.js';
import { hashText } from '../../../utils/hashing.js';
import { decryptText, deriveKey, encryptText } from '../../../utils/secrets.js';
import { findOpenUserByEmail } from '../users/service.js';
import { createAuthError } from './errors.js';

const CHALLENGE_TTL_MINUTES = 10;

const getKey = ({ config }) => deriveKey(config.documentEncryptionKey, 'sign_in_challenge');

/** Returns the proof of a correct password, which the second step of a sign-in presents. */
export function createChallenge(context, { email, passwordHash }) {
  const expiresAt = addMinutes(context.clock.now(), CHALLENGE_TTL_MINUTES);
  const claims = { email, passwordVersion: hashText(passwordHash), expiresAt };
  return encryptText(getKey(context), JSON.stringify(claims)).toString('base64url');
}

/** Returns the user of `challenge`, unless it has expired or the password has changed since. */
export async function getChallengedUser(context, challenge) {
  const { email, passwordVersion, expiresAt } = decryptChallenge(context, challenge);
  const user = await findOpenUserByEmail(context, email);
  const isCurrent = user && hashText(user.passwordHash) === passwordVersion;
  if (!isCurrent || isExpired(new Date(expiresAt), context.clock.now())) {
    throw createAuthError('sign_in_expired');
  }
  return user;
}

function decryptChallenge(context, challenge) {
  try {
    return JSON.parse(decryptText(getKey(context), Buffer.from(challenge, 'base64url')));
  } catch {
    throw createAuthError('sign_in_expired');
  }
}
