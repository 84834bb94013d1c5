import { api } from './api';
import { createDeviceQuery } from './deviceIdentity';

const passwordsApi = api.injectEndpoints({
  endpoints: (build) => ({
    requestPasswordReset: build.mutation({
      queryFn: createDeviceQuery('POST', '/auth/password-resets'),
    }),
    confirmPasswordReset: build.mutation({
      queryFn: createDeviceQuery('POST', '/auth/password-resets/confirm'),
    }),
    changePassword: build.mutation({
      queryFn: createDeviceQuery('PUT', '/me/password'),
    }),
  }),
});

export const {
  useRequestPasswordResetMutation,
  useConfirmPasswordResetMutation,
  useChangePasswordMutation,
} = passwordsApi;
