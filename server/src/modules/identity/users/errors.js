import { defineErrors } from '../../../errors.js';

export const createUserError = defineErrors({
  account_closed: { status: 409, message: 'This account is closed.' },
  account_frozen: { status: 409, message: 'Your account is on hold. Contact support.' },
  kyc_required: { status: 422, message: 'Verify your identity first.' },
  customers_only: { status: 422, message: "Staff accounts can't trade or use the vault." },
  handle_taken: { status: 409, field: 'handle', message: 'That handle is taken.' },
  invalid_handle: {
    status: 400,
    field: 'handle',
    message: 'Use 3 to 30 letters, numbers, dots or underscores, starting with a letter.',
  },
});
