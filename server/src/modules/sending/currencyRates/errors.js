import { defineErrors } from '../../../errors.js';

export const createCurrencyRateError = defineErrors({
  rate_unavailable: {
    status: 409,
    message: "We don't have a current {currency} rate. Try again later.",
  },
});
