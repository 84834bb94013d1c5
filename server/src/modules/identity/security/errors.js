import { defineErrors } from '../../../errors.js';

export const createSecurityError = defineErrors({
  unchanged_email: { status: 422, field: 'email', message: "That's already your email address." },
  email_in_use: {
    status: 409,
    field: 'email',
    message: 'Another Boab account uses this email address.',
  },
  no_email_to_confirm: {
    status: 409,
    message: 'No email address is waiting for a code. Enter the address again.',
  },
  second_factor_mandatory: { status: 409, message: "Staff can't turn off two-step sign-in." },
});
