import { defineErrors } from '../../../errors.js';

export const createSecondFactorError = defineErrors({
  incorrect_code: {
    status: 422,
    field: 'code',
    message: "That code isn't right. Check it and try again.",
  },
  code_already_used: {
    status: 422,
    field: 'code',
    message: 'That code has already been used. Wait for the next one.',
  },
  second_factor_not_set_up: { status: 409, message: "Two-step sign-in isn't set up. Start again." },
});
