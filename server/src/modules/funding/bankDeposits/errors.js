import { defineErrors } from '../../../errors.js';

export const createDepositError = defineErrors({
  bank_deposits_unavailable: { status: 404, message: "Bank deposits aren't available." },
  deposit_not_assignable: {
    status: 422,
    message: 'Choose a verified customer whose account is open.',
  },
  deposit_changed: { status: 409, message: 'This deposit has already been dealt with.' },
});
