import { defineErrors } from '../../../errors.js';

export const createFundingError = defineErrors({
  funding_amount_out_of_range: {
    status: 422,
    field: 'amountAud',
    message: 'Enter an amount from AUD {minimumAud} to AUD {maximumAud}.',
  },
  too_many_pending_fundings: {
    status: 409,
    message: 'You have {maximumCount} unfinished card payments. Finish or cancel one in Activity.',
  },
  too_many_declined_fundings: {
    status: 422,
    message: 'Too many card payments were declined. Try again in {hourCount} hours.',
  },
  repayment_too_large: {
    status: 422,
    field: 'amountAud',
    message: 'While your account is frozen, you can add only the AUD {owedAud} that you owe.',
  },
  funding_not_cancellable: {
    status: 409,
    message: "This payment has reached your bank, so it can't be cancelled.",
  },
  funding_not_in_aud: {
    status: 422,
    message: "This payment wasn't in AUD. Refund it at the card processor, and mark it as failed.",
  },
  card_processor_unavailable: {
    status: 503,
    message: "The card processor didn't answer. Try again in a moment.",
  },
  checkout_unavailable: {
    status: 503,
    message: 'Card payments are unavailable right now. Try again soon.',
  },
});
