import { sessionStarted } from '../features/sessionSlice';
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
