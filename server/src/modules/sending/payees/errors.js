import { defineErrors } from '../../../errors.js';

export const createPayeeError = defineErrors({
  payee_not_found: {
    status: 404,
    field: 'handle',
    message: 'No verified Boab account has that handle or wallet ID.',
  },
  payee_is_sender: { status: 422, field: 'handle', message: "You can't send money to yourself." },
  payee_unavailable: { status: 409, message: 'That account can no longer receive money.' },
});
