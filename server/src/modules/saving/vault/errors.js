import { defineErrors } from '../../../errors.js';

export const createVaultError = defineErrors({
  effective_date_in_past: {
    status: 422,
    field: 'effectiveFrom',
    message: "A new rate can't start in the past.",
  },
  interest_rate_started: {
    status: 409,
    message: 'This rate has already started. Set a new rate instead.',
  },
});
