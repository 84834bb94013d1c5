import { defineErrors } from '../../../errors.js';

export const createFundingError = defineErrors({
  funding_amount_out_of_range: {
    status: 422,
    field: 'amountAud',
    message: 'Enter an amount from AUD {minimumAud} to AUD {maximumAud}.',
  },
  checkout_unavailable: {
    status: 503,
    message: 'Card payments are unavailable right now. Try again soon.',
  },
});
