import { defineErrors } from '../../../errors.js';

export const createRefundError = defineErrors({
  no_refundable_funding: {
    status: 422,
    message: "We can't return this balance to a card. Contact support.",
  },
});
