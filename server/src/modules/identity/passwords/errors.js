import { defineErrors } from '../../../errors.js';

export const createPasswordError = defineErrors({
  // Not 401, which tells the app that its session has ended.
  incorrect_password: {
    status: 422,
    field: 'currentPassword',
    message: "That isn't your current password.",
  },
  unchanged_password: {
    status: 422,
    field: 'newPassword',
    message: "That's your current password. Choose a different one.",
  },
  dob_required: {
    status: 422,
    field: 'dob',
    message: 'Enter your date of birth to show that this account is yours.',
  },
  incorrect_dob: {
    status: 422,
    field: 'dob',
    message: "That isn't the date of birth on this account.",
  },
  invalid_reset_code: {
    status: 422,
    field: 'code',
    message: 'That code is incorrect or no longer valid. Check it, or request a new one.',
  },
});
