import { defineErrors } from '../../../errors.js';

export const createIdempotencyError = defineErrors({
  idempotency_key_cancelled: {
    status: 409,
    message: 'This request was cancelled, and no money has moved.',
  },
  idempotency_key_reused: {
    status: 422,
    message: 'This request was already sent with different details.',
  },
});
