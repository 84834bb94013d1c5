import { defineErrors } from '../../../errors.js';

export const createAuthError = defineErrors({
  weak_password: {
    status: 400,
    message: 'That password is too easy to guess. Try a few unrelated words.',
  },
  invalid_credentials: { status: 401, message: 'That email or password is incorrect.' },
  second_factor_required: { status: 401, message: 'Enter the code from your authenticator app.' },
  sign_in_expired: { status: 401, message: 'That took too long. Enter your password again.' },
  email_taken: {
    status: 409,
    field: 'email',
    message: 'An account with this email already exists. Sign in instead.',
  },
});
