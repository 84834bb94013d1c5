import { UNREVOKED_TOKENS_STORAGE_KEY } from '../constants/storageKeys';
import { selectToken, sessionEnded } from '../features/sessionSlice';

async function readUnrevokedTokens(secureStorage) {
  const json = await secureStorage.getItem(UNREVOKED_TOKENS_STORAGE_KEY).catch(() => null);
  return JSON.parse(json) ?? [];
}

async function updateUnrevokedTokens(secureStorage, updateTokens) {
  const tokens = updateTokens(await readUnrevokedTokens(secureStorage));
  if (tokens.length === 0) await secureStorage.removeItem(UNREVOKED_TOKENS_STORAGE_KEY);
  else await secureStorage.setItem(UNREVOKED_TOKENS_STORAGE_KEY, JSON.stringify(tokens));
}

/** Resolves to true once the server has no session for `token`. */
function revokeToken(httpClient, token) {
  const headers = { Authorization: `Bearer ${token}` };
  return httpClient.post('/auth/logout', {}, { headers }).then(
    () => true,
    ({ response }) => response?.status === 401,
  );
}

/** Revokes each session that has ended on this phone. A token stays stored until that succeeds. */
export function revokeEndedSessions() {
  return async (_dispatch, _getState, { httpClient, deviceServices: { secureStorage } }) => {
    for (const token of await readUnrevokedTokens(secureStorage)) {
      if (!(await revokeToken(httpClient, token))) return;
      await updateUnrevokedTokens(secureStorage, (tokens) =>
        tokens.filter((storedToken) => storedToken !== token),
      );
    }
  };
}

/** Ends the session on the phone at once, then on the server, which also deletes its push token. */
export function signOut() {
  return async (dispatch, getState, { deviceServices: { notifications, secureStorage } }) => {
    const token = selectToken(getState());
    dispatch(sessionEnded());
    notifications.unregister();
    await updateUnrevokedTokens(secureStorage, (tokens) => [...tokens, token]);
    await dispatch(revokeEndedSessions());
  };
}
