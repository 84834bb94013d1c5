import { randomBytes } from 'node:crypto';
import { addHours } from 'date-fns/addHours';
import { millisecondsInHour } from 'date-fns/constants';
import { subHours } from 'date-fns/subHours';
import { createCommonError } from '../../../errors.js';
import { hashText } from '../../../utils/hashing.js';
import {
  insertSession,
  selectEndedSession,
  selectSessionUser,
  updateSessionExpiry,
} from './repository.js';

const IDLE_TIMEOUT_HOURS = 30 * 24;
const EXTENSION_INTERVAL_MS = millisecondsInHour;

/** Creates a session and returns its token, of which only the hash is stored. */
export async function createSession(context, userId, { deviceModel, secondFactorVerifiedAt } = {}) {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = getSessionExpiry(context);
  await insertSession(context, {
    userId,
    tokenHash: hashText(token),
    expiresAt,
    deviceModel,
    secondFactorVerifiedAt,
  });
  return token;
}

/**
 * Returns `{ id, user, secondFactorVerifiedAt }` for a valid `token`, and extends its session at most
 * once an hour. The error for a revoked token has the `reason`.
 */
export async function getSession(context, token) {
  const tokenHash = hashText(token);
  const row = await selectSessionUser(context, tokenHash);
  if (!row) {
    const endedSession = await selectEndedSession(context, tokenHash);
    throw createCommonError('unauthenticated', { reason: endedSession?.reason });
  }

  const { sessionId, sessionExpiresAt, secondFactorVerifiedAt, ...user } = row;
  const expiresAt = getSessionExpiry(context);
  if (expiresAt - sessionExpiresAt >= EXTENSION_INTERVAL_MS) {
    await updateSessionExpiry(context, { sessionId, expiresAt });
  }
  return { id: sessionId, user, secondFactorVerifiedAt };
}

/** Returns the last use of a session, to within the extension interval. */
export function getLastUse(expiresAt) {
  return subHours(expiresAt, IDLE_TIMEOUT_HOURS);
}

function getSessionExpiry({ clock }) {
  return addHours(clock.now(), IDLE_TIMEOUT_HOURS);
}
