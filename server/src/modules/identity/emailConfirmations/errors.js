import { defineErrors } from '../../../errors.js';

export const createConfirmationError = defineErrors({
  invalid_confirmation_code: {
    status: 422,
    field: 'code',
    message: 'That code is incorrect or no longer valid. Check it, or request a new one.',
  },
});
