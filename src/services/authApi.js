import { sessionStarted } from '../features/sessionSlice';
import { api, dispatchOnSuccess } from './api';
import { createDeviceQuery } from './deviceIdentity';

/** @typedef {import('./api').Schemas['Session']} Session */

const sendCredentials = createDeviceQuery('POST', '/auth/login');

/** Resolves to a Session, or to `{ challenge }` if the account needs a second step. */
async function signIn(credentials, queryApi, options, sendRequest) {
  const outcome = await sendCredentials(credentials, queryApi, options, sendRequest);
  const { code, params } = outcome.error ?? {};
  return code === 'second_factor_required' ? { data: { challenge: params.challenge } } : outcome;
}

const authApi = api.injectEndpoints({
  endpoints: (build) => ({
    signUp: build.mutation({
      queryFn: createDeviceQuery('POST', '/auth/signup'),
      onQueryStarted: dispatchOnSuccess((session) =>
        sessionStarted({ ...session, isNewAccount: true }),
      ),
    }),
    signIn: build.mutation({
      queryFn: signIn,
      onQueryStarted: dispatchOnSuccess((result) => result.token && sessionStarted(result)),
    }),
    // After a sign-up's response is lost, signing in shows whether the account exists.
    findSignUp: build.mutation({
      queryFn: signIn,
      onQueryStarted: dispatchOnSuccess(
        ({ token, user }) =>
          token && sessionStarted({ token, user, isNewAccount: user.kycStatus === 'none' }),
      ),
    }),
    completeSignIn: build.mutation({
      queryFn: createDeviceQuery('POST', '/auth/login/second-factor'),
      onQueryStarted: dispatchOnSuccess(sessionStarted),
    }),
  }),
});

export const {
  useSignUpMutation,
  useSignInMutation,
  useFindSignUpMutation,
  useCompleteSignInMutation,
} = authApi;
