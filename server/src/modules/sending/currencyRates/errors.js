import { defineErrors } from '../../../errors.js';

export const createCurrencyRateError = defineErrors({
  rate_paused: {
    status: 409,
    message: 'Transfers in {currency} are paused while we check a sharp move in its rate.',
  },
  rate_unavailable: {
    status: 409,
    message: "We don't have a current {currency} rate. Try again later.",
  },
});
