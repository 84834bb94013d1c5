import { defineErrors } from '../../../errors.js';

export const createTradeError = defineErrors({
  invalid_pair: { status: 422, field: 'quote', message: "{base} can't be traded against itself." },
  trade_below_minimum: { status: 422, message: 'The minimum trade is AUD {minimumAud}.' },
  price_moved: { status: 409, message: 'The market has moved since this quote. Get a new one.' },
  otc_required: {
    status: 422,
    message: 'Trades of AUD {thresholdAud} or more go through our OTC desk.',
  },
});
