import { persistStore } from 'redux-persist';
import { MONEY_ACTION_STORAGE_KEY, SESSION_STORAGE_KEY } from '../constants/storageKeys';
import { appLocked } from '../features/appLockSlice';
import { moneyActionRestored } from '../features/moneyActionSlice';
import { selectIsAppLockEnabled } from '../features/preferencesSlice';
import { sessionStarted } from '../features/sessionSlice';

async function readJson(secureStorage, key) {
  // The read rejects if the keystore can no longer decrypt the value; the user then signs in again.
  return JSON.parse(await secureStorage.getItem(key).catch(() => null));
}

/** Loads the preferences, public caches, session and unresolved money action at a cold start. */
export async function restoreState(store, { secureStorage }) {
  await new Promise((resolve) => persistStore(store, null, resolve));

  const session = await readJson(secureStorage, SESSION_STORAGE_KEY);
  if (!session) return;
  if (selectIsAppLockEnabled(store.getState())) store.dispatch(appLocked());
  store.dispatch(sessionStarted(session));

  const moneyRequest = await readJson(secureStorage, MONEY_ACTION_STORAGE_KEY);
  if (moneyRequest) store.dispatch(moneyActionRestored(moneyRequest));
}
