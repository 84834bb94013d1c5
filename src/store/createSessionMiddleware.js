import { createListenerMiddleware, isRejectedWithValue } from '@reduxjs/toolkit';
import { MONEY_ACTION_STORAGE_KEY, SESSION_STORAGE_KEY } from '../constants/storageKeys';
import { selectIsSignedIn, sessionEnded } from '../features/sessionSlice';
import { api } from '../services/api';
import { usersApi } from '../services/usersApi';

const LOST_CONSOLE_ACCESS_CODES = ['operator_required', 'operator_frozen'];

/** Mirrors the session to secure storage, and erases the user's data when the session ends. */
export function createSessionMiddleware({ deviceServices }) {
  const { secureStorage } = deviceServices;
  const { middleware, startListening } = createListenerMiddleware();

  startListening({
    predicate: (_action, state, previousState) =>
      selectIsSignedIn(state) && state.session !== previousState.session,
    async effect(_action, { getState }) {
      const { token, user } = getState().session;
      await secureStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify({ token, user }));
    },
  });

  startListening({
    actionCreator: sessionEnded,
    async effect(_action, { dispatch }) {
      dispatch(api.util.resetApiState());
      await secureStorage.removeItem(SESSION_STORAGE_KEY);
      await secureStorage.removeItem(MONEY_ACTION_STORAGE_KEY);
      deviceServices.deleteSharedFiles();
    },
  });

  // The stored user is out of date, and the console's gate reads it.
  startListening({
    predicate: (action) =>
      isRejectedWithValue(action) && LOST_CONSOLE_ACCESS_CODES.includes(action.payload.code),
    effect(_action, { dispatch }) {
      dispatch(
        usersApi.endpoints.getMe.initiate(undefined, { subscribe: false, forceRefetch: true }),
      );
    },
  });

  return middleware;
}
