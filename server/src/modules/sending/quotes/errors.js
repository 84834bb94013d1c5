import { defineErrors } from '../../../errors.js';

export const createQuoteError = defineErrors({
  transfer_below_minimum: { status: 422, message: 'The least you can send is AUD {minimumAud}.' },
  transfer_above_maximum: {
    status: 422,
    message: 'The most you can send in one transfer is AUD {maximumAud}.',
  },
  quote_invalidated: { status: 409, message: 'The recipient has changed. Get a new quote.' },
});
