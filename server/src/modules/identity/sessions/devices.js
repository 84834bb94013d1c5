import { toSinglePage } from '../../../db/paging.js';
import { createCommonError } from '../../../errors.js';
import { deleteUserSessions, selectUserSessions } from './repository.js';
import { getLastUse } from './tokens.js';

const MAXIMUM_DEVICE_COUNT = 100;

/** Lists the user's sessions: the optional `currentSessionId` first, then by last use. */
export async function listDevices(context, { userId, currentSessionId }) {
  const sessions = await selectUserSessions(context, {
    userId,
    currentSessionId,
    rowLimit: MAXIMUM_DEVICE_COUNT,
  });
  return toSinglePage(
    sessions.map(({ expiresAt, ...session }) => ({
      ...session,
      lastUsedAt: getLastUse(expiresAt),
    })),
  );
}

export async function signOutDevice(context, { userId, sessionId }) {
  const rowCount = await deleteUserSessions(context, {
    userId,
    sessionId,
    reason: 'signed_out_remotely',
  });
  if (rowCount === 0) throw createCommonError('not_found');
}

/** Ends every session of the user, except the optional `keptSessionId`. */
export async function signOutDevices(context, { userId, keptSessionId }) {
  await deleteUserSessions(context, { userId, keptSessionId, reason: 'signed_out_remotely' });
}
