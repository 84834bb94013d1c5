import { api } from './api';

/** @typedef {import('./api').Schemas} Schemas */

const passwordsApi = api.injectEndpoints({
  endpoints: (build) => ({
    requestPasswordReset: build.mutation({
      /** @param {Schemas['PasswordResetRequest']} data */
      query: (data) => ({ method: 'POST', url: '/auth/password-resets', data }),
    }),
    confirmPasswordReset: build.mutation({
      /** @param {Schemas['PasswordResetConfirmation']} data */
      query: (data) => ({ method: 'POST', url: '/auth/password-resets/confirm', data }),
    }),
    changePassword: build.mutation({
      /** @param {Schemas['PasswordChangeRequest']} data */
      query: (data) => ({ method: 'PUT', url: '/me/password', data }),
    }),
  }),
});

export const {
  useRequestPasswordResetMutation,
  useConfirmPasswordResetMutation,
  useChangePasswordMutation,
} = passwordsApi;
