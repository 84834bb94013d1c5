import { sessionEnded, sessionStarted, selectToken } from '../features/sessionSlice';
import { api, dispatchOnSuccess } from './api';

/** @typedef {import('./api').Schemas['Session']} Session */

const authApi = api.injectEndpoints({
  endpoints: (build) => ({
    signUp: build.mutation({
      query: (data) => ({ method: 'POST', url: '/auth/signup', data }),
      onQueryStarted: dispatchOnSuccess((session) =>
        sessionStarted({ ...session, isNewAccount: true }),
      ),
    }),
    signIn: build.mutation({
      query: (data) => ({ method: 'POST', url: '/auth/login', data }),
      onQueryStarted: dispatchOnSuccess(sessionStarted),
    }),
  }),
});

export const { useSignUpMutation, useSignInMutation } = authApi;

/** Ends the session on the phone at once, then revokes its token on the server. */
export function signOut() {
  return async (dispatch, getState, { httpClient }) => {
    const headers = { Authorization: `Bearer ${selectToken(getState())}` };
    dispatch(sessionEnded());
    // If the server is unreachable, the discarded token expires there after its idle timeout.
    await httpClient.post('/auth/logout', {}, { headers }).catch(() => {});
  };
}
