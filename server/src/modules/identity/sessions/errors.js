import { defineErrors } from '../../../errors.js';

export const createAuthError = defineErrors({
  invalid_credentials: { status: 401, message: 'That email or password is incorrect.' },
  email_taken: {
    status: 409,
    field: 'email',
    message: 'An account with this email already exists. Sign in instead.',
  },
});
